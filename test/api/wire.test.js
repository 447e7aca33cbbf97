import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { DAY_MS } from '@sarsarti/rules/nepalTime.js';
import { buildRss, buildRssItem, startLoopbackServer } from '../support/feeds.js';
import { createImage } from '../support/stories.js';
import { useTestServer } from '../support/useTestServer.js';

const outlet = await startLoopbackServer();
outlet.app.get('/text.jpg', (request, response) => response.send('Not a picture'));
outlet.app.get('/photo.:format', async (request, response) =>
  response.send(await createImage().toFormat(request.params.format).toBuffer()),
);

describe('the wire', () => {
  const server = useTestServer({ environment: { ALLOWED_PRIVATE_ORIGINS: outlet.origin } });
  let editor;
  after(() => outlet.stop());
  beforeEach(async () => {
    await server.db.wireItem.deleteMany();
    editor = await server.createUser({ role: 'editor' });
  });

  const uploadFeed = (content, query = '') =>
    editor.upload(`/desk/imports/feed${query}`, content, 'feed.xml');
  const importItems = async (items, query) =>
    (await uploadFeed(buildRss(items), query).expect(200)).body;
  const listItems = async () => (await editor.get('/desk/wire').expect(200)).body.items;
  const listTitles = async () => (await listItems()).map((item) => item.title);
  const acceptItem = ({ id }, edits) =>
    editor.post(`/desk/wire/${id}/story`, { status: 'published', ...edits });

  async function importItem(options) {
    await importItems([buildRssItem('Bridge opens', options)]);
    return (await listItems())[0];
  }

  async function downloadImage(imageUrl) {
    await importItem({ imageUrl });
    await server.runQueuedJobs();
    return (await listItems())[0];
  }

  it('lists imported items in the order of the feed', async () => {
    const titles = [...'ABCDEFGHIJ'];
    await importItems(titles.map((title) => buildRssItem(title)));
    assert.deepEqual(await listTitles(), titles);
  });

  it('stores nothing for a preview', async () => {
    const { items } = await importItems([buildRssItem('A')], '?preview=true');
    assert.deepEqual([items.length, await listTitles()], [1, []]);
  });

  it('imports the readable items and reports the others', async () => {
    const { problems } = await importItems(['<description>Text</description>', buildRssItem('B')]);
    assert.deepEqual(problems, [{ row: 1, column: null, message: 'The item has no headline.' }]);
    assert.deepEqual(await listTitles(), ['B']);
  });

  for (const [description, content] of [
    ['an empty file', ''],
    ['a spreadsheet', 'title,summary\nA,B'],
    ['a feed without items', buildRss([])],
  ]) {
    it(`rejects ${description} and names the file`, async () => {
      const { body } = await uploadFeed(content).expect(400);
      assert.deepEqual(Object.keys(body.error.fields), ['file']);
    });
  }

  for (const [description, first, second] of [
    ['guid', '<title>A</title><guid>7</guid>', '<title>Edited</title><guid>7</guid>'],
    [
      'link, apart from tracking',
      '<title>A</title><link>http://www.courier.example/a/</link>',
      '<title>Edited</title><link>https://courier.example/a?utm_source=rss</link>',
    ],
    ['text', '<title>A</title>', '<title> A</title>'],
  ]) {
    it(`recognizes a repeated item by its ${description}`, async () => {
      await importItems([first]);
      const { items } = await importItems([second]);
      assert.deepEqual([items[0].isDuplicate, await listTitles()], [true, ['A']]);
    });
  }

  it('keeps items of two sites that share a guid', async () => {
    const buildItem = (site) =>
      `<title>${site}</title><guid>7</guid><link>https://${site}.example/7</link>`;
    await importItems(['east', 'west'].map(buildItem));
    assert.deepEqual(await listTitles(), ['east', 'west']);
  });

  it('stores an item once when imports run concurrently', async () => {
    await Promise.all([1, 2, 3].map(() => importItems([buildRssItem('A'), buildRssItem('B')])));
    assert.deepEqual(await listTitles(), ['A', 'B']);
  });

  it('does not import a dismissed item again', async () => {
    const { id } = await importItem();
    await editor.put(`/desk/wire/${id}/dismissal`).expect(204);
    assert.equal(await importItem(), undefined);
  });

  it('restores a dismissed item', async () => {
    const { id } = await importItem();
    await editor.put(`/desk/wire/${id}/dismissal`);
    await editor.delete(`/desk/wire/${id}/dismissal`).expect(204);
    assert.deepEqual(await listTitles(), ['Bridge opens']);
  });

  it('expires an item after three days', async () => {
    await importItem();
    server.clock.advance(3 * DAY_MS + 1);
    await server.runJob('expireWireItems');
    assert.equal(await server.db.wireItem.count({ where: { status: 'pending' } }), 0);
  });

  it('publishes an item with its source and the edits', async () => {
    const item = await importItem();
    const edits = { title: 'पुल खुल्यो', summary: 'त्रिशूलीमा नयाँ पुल खुलेको छ ।' };
    const { id } = (await acceptItem(item, edits).expect(201)).body;
    const { body } = await server.createGuest().get(`/stories/${id}`).expect(200);
    assert.deepEqual(
      [body.title, body.language, body.sourceName, body.sourceUrl],
      [edits.title, 'ne', 'Hill Courier', item.sourceUrl],
    );
  });

  it('makes one story when two editors publish an item at once', async () => {
    const item = await importItem();
    const responses = await Promise.all([acceptItem(item), acceptItem(item)]);
    assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409]);
  });

  it('keeps an item that cannot be published without a summary', async () => {
    const { body } = await acceptItem(await importItem({ summary: '' })).expect(400);
    assert.deepEqual(body.error.fields, { summary: 'This is required.' });
    assert.deepEqual(await listTitles(), ['Bridge opens']);
  });

  for (const format of ['jpeg', 'png', 'webp']) {
    it(`serves its own copy of a ${format} picture`, async () => {
      const { storedImageUrl } = await downloadImage(`${outlet.origin}/photo.${format}`);
      await server.createGuest().get(storedImageUrl.replace(server.url, '')).expect(200);
    });
  }

  it('downloads the picture of an item that is published ahead of the queue', async () => {
    const item = await importItem({ imageUrl: `${outlet.origin}/photo.jpeg` });
    assert.equal((await acceptItem(item)).body.imageUrls.length, 1);
  });

  it('omits a picture that the editor excluded', async () => {
    const item = await downloadImage(`${outlet.origin}/photo.jpeg`);
    assert.deepEqual((await acceptItem(item, { includesImage: false })).body.imageUrls, []);
  });

  it('reports a picture that is not an image', async () => {
    const { imageError } = await downloadImage(`${outlet.origin}/text.jpg`);
    assert.match(imageError, /not a JPEG or PNG/);
  });

  it('refuses a picture on an unlisted private origin', async (context) => {
    const unlistedServer = await startLoopbackServer();
    context.after(() => unlistedServer.stop());
    const { imageError } = await downloadImage(`${unlistedServer.origin}/photo.jpeg`);
    assert.match(imageError, /private/);
  });
});
