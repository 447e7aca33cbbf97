import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { addDays, DAY_MS, getDayEnd } from '@sarsarti/rules/nepalTime.js';
import { TEST_DATE, TEST_START_TIME } from '../support/clock.js';
import { getIds } from '../support/records.js';
import { insertStories, insertStory } from '../support/stories.js';
import { useTestServer } from '../support/useTestServer.js';

describe('the daily pack', () => {
  const server = useTestServer();
  let editor;
  beforeEach(async () => {
    server.clock.set(TEST_START_TIME);
    await server.db.pack.deleteMany();
    await server.db.story.deleteMany();
    editor = await server.createUser({ role: 'editor' });
  });

  const insertStoryIds = async (...args) => getIds(await insertStories(server, ...args));
  const publishPack = (storyIds, date = TEST_DATE) =>
    editor.put(`/desk/packs/${date}`, { storyIds });
  const withdrawStory = (id) =>
    server.db.story.update({ where: { id }, data: { status: 'withdrawn' } });

  async function fetchPackIds() {
    const { body } = await server.createGuest().get('/packs/today').expect(200);
    assert.deepEqual(getIds(body.items), body.storyIds);
    return body.storyIds;
  }

  test('defaults to the seven newest editorial stories', async () => {
    const storyIds = await insertStoryIds(9);
    await insertStory(server, { kind: 'community', authorId: editor.user.id });
    await insertStory(server, { status: 'draft' });
    assert.deepEqual(await fetchPackIds(), storyIds.slice(0, 7));
  });

  test('spreads the automatic choice over categories', async () => {
    const sportsStory = await insertStory(server, { category: 'sports' });
    await insertStoryIds(9);
    assert.equal((await fetchPackIds())[1], sportsStory.id);
  });

  test('is the same for concurrent first readers and for later ones', async () => {
    const storyIds = await insertStoryIds(7);
    const firstPacks = await Promise.all(Array.from({ length: 20 }, fetchPackIds));
    await insertStoryIds(3);
    for (const packIds of [...firstPacks, await fetchPackIds()])
      assert.deepEqual(packIds, storyIds);
  });

  test("prefers stories that yesterday's pack did not have", async () => {
    const storyIds = await insertStoryIds(14);
    await fetchPackIds();
    server.clock.advance(DAY_MS);
    assert.deepEqual(await fetchPackIds(), storyIds.slice(7));
  });

  test('is empty until there are five stories', async () => {
    await insertStoryIds(4);
    assert.deepEqual(await fetchPackIds(), []);
    await insertStory(server);
    assert.equal((await fetchPackIds()).length, 5);
  });

  test('omits a withdrawn story', async () => {
    const storyIds = await insertStoryIds(7);
    await fetchPackIds();
    await withdrawStory(storyIds[0]);
    assert.deepEqual(await fetchPackIds(), storyIds.slice(1));
  });

  test('is topped up to five after a withdrawal', async () => {
    const [replacementId, ...storyIds] = await insertStoryIds(6);
    await publishPack(storyIds).expect(200);
    await withdrawStory(storyIds[0]);
    assert.deepEqual(await fetchPackIds(), [...storyIds.slice(1), replacementId]);
  });

  test("an editor's pack replaces the automatic one, in the editor's order", async () => {
    const storyIds = (await insertStoryIds(8)).reverse();
    await fetchPackIds();
    const { body } = await publishPack(storyIds).expect(200);
    assert.equal(body.status, 'published');
    assert.deepEqual(await fetchPackIds(), storyIds);
  });

  test('a pack for tomorrow appears at midnight in Nepal', async () => {
    const storyIds = (await insertStoryIds(5)).reverse();
    await publishPack(storyIds, addDays(TEST_DATE, 1)).expect(200);
    server.clock.set(getDayEnd(TEST_DATE) - 1);
    assert.notDeepEqual(await fetchPackIds(), storyIds);
    server.clock.advance(1);
    assert.deepEqual(await fetchPackIds(), storyIds);
  });

  test('the desk gets a suggestion without a pack being created', async () => {
    const storyIds = await insertStoryIds(6);
    const { body } = await editor.get(`/desk/packs/${TEST_DATE}`).expect(200);
    assert.deepEqual(getIds(body.suggestedItems), storyIds);
    assert.equal(await server.db.pack.count(), 0);
  });

  test('publishing is audited', async () => {
    await publishPack(await insertStoryIds(5));
    const entry = await server.db.auditEntry.findFirst({ where: { actorId: editor.user.id } });
    assert.equal(entry.action, 'pack.publish');
  });

  const INVALID_SELECTIONS = {
    'four stories': (ids) => ids.slice(0, 4),
    'eleven stories': (ids) => ids,
    'a repeated story': (ids) => [...ids.slice(0, 5), ids[0]],
    'an unknown story': (ids) => [...ids.slice(0, 5), 'unknown'],
  };
  for (const [description, selectIds] of Object.entries(INVALID_SELECTIONS)) {
    test(`cannot be published with ${description}`, async () => {
      const { body } = await publishPack(selectIds(await insertStoryIds(11))).expect(400);
      assert.deepEqual(Object.keys(body.error.fields), ['storyIds']);
    });
  }

  test('cannot be published for a past date', async () => {
    const { body } = await publishPack(await insertStoryIds(5), addDays(TEST_DATE, -1)).expect(400);
    assert.deepEqual(Object.keys(body.error.fields), ['date']);
  });

  test('cannot be published by a moderator', async () => {
    const moderator = await server.createUser({ role: 'moderator' });
    await moderator
      .put(`/desk/packs/${TEST_DATE}`, { storyIds: await insertStoryIds(5) })
      .expect(403);
  });
});
