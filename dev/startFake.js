// `npm run dev:fake`: the preview on the in-memory API, with no server or database.
import express from 'express';
import { renderIllustration } from './demo/illustrations/index.js';
import { startPreview } from './server/preview.js';

// Not the port of `npm run dev`, so that the two previews do not share browser storage.
const DEFAULT_PORT = 5174;

const illustrationServer = express().get('/media/:name/:fileName', async (request, response) => {
  response.type('jpeg').send(await renderIllustration(request.params.name));
});

const preview = await startPreview(
  {
    serverUrl: 'https://sarsarti.test',
    standIns: ['httpAdapter', 'createSocket', 'push', 'adSlot'],
  },
  { defaultPort: DEFAULT_PORT, middleware: illustrationServer },
);

console.log(`
  App  ${preview.url}  (any address and any six digits sign in)
`);
