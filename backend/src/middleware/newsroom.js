// Serves the newsroom's production build, a single-page app.
import { fileURLToPath } from 'node:url';
import express from 'express';

const BUILD_DIRECTORY = fileURLToPath(new URL('../../../newsroom/dist', import.meta.url));

export function serveNewsroom() {
  const router = express.Router();
  router.use(
    '/assets',
    express.static(`${BUILD_DIRECTORY}/assets`, {
      immutable: true,
      maxAge: '1y',
      fallthrough: false,
    }),
  );
  router.get('/{*screenPath}', (request, response) => {
    response.sendFile('index.html', { root: BUILD_DIRECTORY });
  });
  return router;
}
