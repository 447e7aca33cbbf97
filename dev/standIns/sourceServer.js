// A news outlet and three rate sources on loopback, which the server polls like real ones.
import { once } from 'node:events';
import express from 'express';
import { toNepalDate } from '@sarsarti/rules/nepalTime.js';
import { systemClock } from '../../backend/src/adapters/clock.js';
import { ILLUSTRATION_NAMES, renderIllustration } from '../demo/illustrations/index.js';
import { DEMO_WIRE_ITEMS } from '../demo/wireItems.js';
import { RATE_BODY_BUILDERS } from './rateSources.js';

// Links carry the date, so the wire fills again each day.
function renderFeed(origin, now) {
  const today = toNepalDate(now);
  const renderItem = ({ title, teaser, section, illustration }, index) => `
    <item>
      <title>${title}</title>
      <link>${origin}/news/${today}/${index}</link>
      <category>${section}</category>
      <description><![CDATA[<p>${teaser} [&#8230;]</p>]]></description>
      ${illustration ? `<enclosure type="image/jpeg" url="${origin}/images/${illustration}"/>` : ''}
    </item>`;
  return `<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0">
  <channel><title>Demo Newswire</title>${DEMO_WIRE_ITEMS.map(renderItem).join('')}</channel>
</rss>`;
}

function createApp(clock) {
  const app = express();
  app.get('/feed.xml', (request, response) =>
    response.type('application/rss+xml').send(renderFeed(`http://${request.host}`, clock.now())),
  );
  for (const [index, { title, teaser }] of DEMO_WIRE_ITEMS.entries()) {
    app.get(`/news/:date/${index}`, (request, response) =>
      response.send(`<!doctype html><title>${title}</title><h1>${title}</h1><p>${teaser}…</p>`),
    );
  }
  for (const name of ILLUSTRATION_NAMES) {
    app.get(`/images/${name}`, async (request, response) =>
      response.type('jpeg').send(await renderIllustration(name)),
    );
  }
  for (const [path, buildBody] of Object.entries(RATE_BODY_BUILDERS)) {
    app.get(path, (request, response) => response.json(buildBody(clock.now())));
  }
  return app;
}

/** `environment` holds the setting that lets the server fetch from `origin`. */
export async function startSourceServer(clock = systemClock) {
  const server = createApp(clock).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  return { origin, environment: { ALLOWED_PRIVATE_ORIGINS: origin }, stop: () => server.close() };
}
