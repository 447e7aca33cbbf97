// Serves the browser build of the app on loopback.
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import express from 'express';

const BUILD_DIRECTORY = fileURLToPath(new URL('../../../dev/browser/dist', import.meta.url));

export async function startAppHost() {
  const httpServer = express()
    .use(express.static(BUILD_DIRECTORY, { maxAge: '1h' }))
    .use((request, response) => response.sendFile('index.html', { root: BUILD_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  return { url: `http://127.0.0.1:${httpServer.address().port}`, stop: () => httpServer.close() };
}
