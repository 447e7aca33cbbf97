// Serves the browser preview through Vite's dev server.
import { fileURLToPath } from 'node:url';
import { createServer } from 'vite';

const DEFAULT_PREVIEW_PORT = 5173;
const MAILBOX_MESSAGE_COUNT = 6;

/** `previewSettings` becomes `window.previewSettings`. Every option may be omitted. */
export async function startPreview(
  previewSettings,
  { mailbox, middleware, defaultPort = DEFAULT_PREVIEW_PORT },
) {
  const previewPlugin = {
    name: 'sarsarti-preview',
    transformIndexHtml: () => [
      { tag: 'script', children: `window.previewSettings = ${JSON.stringify(previewSettings)};` },
    ],
    configureServer({ middlewares }) {
      if (middleware) middlewares.use(middleware);
      middlewares.use('/mailbox', (request, response) => {
        response.setHeader('Content-Type', 'application/json; charset=utf-8');
        response.end(
          JSON.stringify(mailbox?.messages.slice(-MAILBOX_MESSAGE_COUNT).reverse() ?? []),
        );
      });
    },
  };
  const vite = await createServer({
    configFile: fileURLToPath(new URL('../browser/vite.config.js', import.meta.url)),
    logLevel: 'warn',
    plugins: [previewPlugin],
    server: { host: '127.0.0.1', port: Number(process.env.PREVIEW_PORT ?? defaultPort) },
  });
  await vite.listen();
  return { url: vite.resolvedUrls.local[0], stop: () => vite.close() };
}
