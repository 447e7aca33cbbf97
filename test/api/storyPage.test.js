import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { insertEditorialImage, insertStory } from '../support/stories.js';
import { useTestServer } from '../support/useTestServer.js';

describe('the public page of a story', () => {
  const server = useTestServer();

  async function renderPage(columns) {
    const { id } = await insertStory(server, columns);
    return (await server.createGuest().get(`/s/${id}`).expect(200)).text;
  }

  it('has the preview tags that messaging apps unfurl', async () => {
    const mediaId = await insertEditorialImage(server);
    const html = await renderPage({
      title: 'नयाँ पुल',
      summary: 'बाटो छोटियो।',
      mediaIds: [mediaId],
    });
    assert.ok(html.includes('<meta property="og:title" content="नयाँ पुल">'));
    assert.ok(html.includes('<meta property="og:description" content="बाटो छोटियो।">'));
    assert.ok(html.includes(`"og:image" content="${server.url}/media/${mediaId}/full.jpg"`));
  });

  it('links to the story in the app', async () => {
    assert.ok((await renderPage({ id: 'bridge' })).includes('href="sarsarti://s/bridge"'));
  });

  it('ignores punctuation after the link', async () => {
    const { id } = await insertStory(server);
    await server
      .createGuest()
      .get(encodeURI(`/s/${id}।`))
      .expect(200);
  });

  it('escapes markup in every text field', async () => {
    const markup = '"><script>alert(1)</script>';
    const fieldNames = ['title', 'summary', 'body', 'sourceName', 'photoCredit', 'correctionNote'];
    const columns = Object.fromEntries(fieldNames.map((name) => [name, markup]));
    const html = await renderPage({ ...columns, correctedAt: server.clock.now() });
    assert.doesNotMatch(html, /<script/);
  });
});
