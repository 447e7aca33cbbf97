// RSS fixtures, and a loopback HTTP server to fetch them from.
import { once } from 'node:events';
import express from 'express';

/** `items` are the XML contents of <item> elements. */
export function buildRss(items, { title = 'Hill Courier' } = {}) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/"
  xmlns:content="http://purl.org/rss/1.0/modules/content/">
<channel><title>${title}</title><link>https://courier.example/</link>
${items.map((item) => `<item>${item}</item>`).join('\n')}
</channel></rss>`;
}

export function buildRssItem(title, { summary = `${title} was reported today.`, imageUrl } = {}) {
  return `<title>${title}</title><description><![CDATA[${summary}]]></description>
    <link>https://courier.example/news/${encodeURIComponent(title)}</link>
    ${imageUrl ? `<media:content url="${imageUrl}"/>` : ''}`;
}

/** Returns `{ app, origin, stop }`. A test adds its routes to the Express `app`. */
export async function startLoopbackServer() {
  const app = express();
  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    app,
    origin: `http://127.0.0.1:${server.address().port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
