import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { getIds } from '../support/records.js';
import { insertStories, insertStory } from '../support/stories.js';
import { useTestServer } from '../support/useTestServer.js';

describe('the feed', () => {
  const server = useTestServer();
  beforeEach(() => server.db.story.deleteMany());

  const getPage = async (query) =>
    (await server.createGuest().get('/feed', query).expect(200)).body;

  async function readAllIds(query, afterEachPage) {
    const ids = [];
    let cursor;
    do {
      const page = await getPage({ ...query, cursor });
      ids.push(...getIds(page.items));
      cursor = page.nextCursor;
      await afterEachPage?.();
    } while (cursor);
    return ids;
  }

  it('is an empty list when nothing is published', async () => {
    assert.deepEqual(await getPage(), { items: [], nextCursor: null });
  });

  it('pages without repeats or gaps while stories are published', async () => {
    const stories = await insertStories(server, 45);
    assert.deepEqual(await readAllIds({}, () => insertStory(server)), getIds(stories));
  });

  it('pages through stories published in the same millisecond', async () => {
    const stories = await insertStories(server, 45, { publishedAt: server.clock.now() });
    assert.deepEqual((await readAllIds()).sort(), getIds(stories).sort());
  });

  it('filters by category', async () => {
    const story = await insertStory(server, { category: 'sports' });
    await insertStory(server, { category: 'world' });
    assert.deepEqual(await readAllIds({ category: 'sports' }), [story.id]);
  });

  it('filters by language', async () => {
    const story = await insertStory(server, { language: 'ne' });
    await insertStory(server, { language: 'en' });
    assert.deepEqual(await readAllIds({ language: 'ne' }), [story.id]);
  });

  it('treats blank parameters as absent', async () => {
    await insertStory(server);
    assert.equal((await getPage({ category: '', cursor: '', language: '' })).items.length, 1);
  });

  it('counts the stories published after a time', async () => {
    const [, , thirdNewest] = await insertStories(server, 4);
    await server
      .createGuest()
      .get('/feed/new-count', { since: thirdNewest.publishedAt.toISOString() })
      .expect(200, { count: 2 });
  });

  for (const status of ['draft', 'scheduled', 'withdrawn']) {
    it(`hides a ${status} story from the feed, its id and its public page`, async () => {
      const { id } = await insertStory(server, { status });
      const guest = server.createGuest();
      assert.deepEqual(await readAllIds(), []);
      await guest.get('/stories', { ids: id }).expect(200, { items: [], nextCursor: null });
      await guest.get(`/stories/${id}`).expect(404);
      await guest.get(`/s/${id}`).expect(404, /No longer available/);
    });
  }

  const invalidParameters = [
    ['cursor', 'broken'],
    ['cursor', '1_\0'],
    ['category', 'gossip'],
    ['language', 'fr'],
  ];
  for (const [name, value] of invalidParameters) {
    it(`rejects ${name}=${JSON.stringify(value)} and names the field`, async () => {
      const { body } = await server
        .createGuest()
        .get('/feed', { [name]: value })
        .expect(400);
      assert.deepEqual(Object.keys(body.error.fields), [name]);
    });
  }
});
