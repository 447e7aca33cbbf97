import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import fc from 'fast-check';
import { MINUTE_MS } from '@sarsarti/rules/nepalTime.js';
import { MAX_BOOKMARK_CHANGES, MAX_BOOKMARK_COUNT } from '@sarsarti/rules/schemas/bookmark.js';
import { MAX_TOMBSTONE_COUNT } from '../../backend/src/lib/bookmarks.js';
import { insertStory } from '../support/stories.js';
import { useTestServer } from '../support/useTestServer.js';

describe('bookmarks', () => {
  const server = useTestServer();
  let member;
  beforeEach(async () => {
    member = await server.createUser();
  });

  function buildSave(storyId, minutesAgo = 0) {
    const savedAt = new Date(server.clock.now() - minutesAgo * MINUTE_MS).toISOString();
    return { storyId, savedAt, changedAt: savedAt };
  }
  const buildUnsave = (...args) => ({ ...buildSave(...args), savedAt: null });
  const buildSaves = (count, prefix = 'story') =>
    Array.from({ length: count }, (_, index) => buildSave(`${prefix}${index}`));
  const sendChanges = (changes, client = member) => client.patch('/bookmarks', { changes });

  async function fetchSavedIds(client = member) {
    const { body } = await client.get('/bookmarks').expect(200);
    return body.items.map((bookmark) => bookmark.storyId);
  }

  test('are listed newest first', async () => {
    await sendChanges([buildSave('b', 2), buildSave('c', 1), buildSave('a', 3)]).expect(200);
    assert.deepEqual(await fetchSavedIds(), ['c', 'b', 'a']);
  });

  test('sending the same changes twice changes nothing', async () => {
    const changes = [buildSave('a', 2), buildUnsave('b', 1)];
    const first = await sendChanges(changes).expect(200);
    await sendChanges(changes).expect(200, first.body);
  });

  test('an older offline save does not restore a removed bookmark', async () => {
    await sendChanges([buildUnsave('a', 1)]);
    await sendChanges([buildSave('a', 2)]).expect(200);
    assert.deepEqual(await fetchSavedIds(), []);
  });

  test('the latest change to each story wins, in any order of arrival', async () => {
    const anyEdits = fc.uniqueArray(
      fc.record({
        storyId: fc.constantFrom('a', 'b', 'c'),
        isSaved: fc.boolean(),
        minutesAgo: fc.nat(99),
      }),
      { selector: (edit) => edit.minutesAgo, minLength: 4 },
    );
    const property = fc.asyncProperty(anyEdits, async (edits) => {
      const client = await server.createUser();
      const changes = edits.map((edit) =>
        (edit.isSaved ? buildSave : buildUnsave)(edit.storyId, edit.minutesAgo),
      );
      await Promise.all(changes.map((change) => sendChanges([change], client).expect(200)));

      const oldestFirst = [...edits].sort((left, right) => right.minutesAgo - left.minutesAgo);
      const finalStates = new Map(oldestFirst.map((edit) => [edit.storyId, edit.isSaved]));
      const expectedIds = ['a', 'b', 'c'].filter((id) => finalStates.get(id));
      assert.deepEqual((await fetchSavedIds(client)).sort(), expectedIds);
    });
    await fc.assert(property, { seed: 3, numRuns: 15 });
  });

  test('a device with a fast clock cannot override a later change', async () => {
    await sendChanges([buildSave('a', -600)]).expect(200);
    server.clock.advance(MINUTE_MS);
    await sendChanges([buildUnsave('a')]);
    assert.deepEqual(await fetchSavedIds(), []);
  });

  test('a bookmark outlives its story', async () => {
    const { id } = await insertStory(server);
    await sendChanges([buildSave(id)]);
    await server.db.story.delete({ where: { id } });
    assert.deepEqual(await fetchSavedIds(), [id]);
  });

  test("an author's stories are omitted only while the author is blocked", async () => {
    const author = await server.createUser();
    const { id } = await insertStory(server, { kind: 'community', authorId: author.user.id });
    await sendChanges([buildSave(id)]);
    const block = { blockerId: member.user.id, blockedId: author.user.id };

    await server.db.block.create({ data: { ...block, createdAt: server.clock.now() } });
    assert.deepEqual(await fetchSavedIds(), []);
    await server.db.block.deleteMany({ where: block });
    assert.deepEqual(await fetchSavedIds(), [id]);
  });

  test('a save that exceeds the limit is reported as rejected', async () => {
    await sendChanges(buildSaves(MAX_BOOKMARK_COUNT - 1));
    const { body } = await sendChanges([buildSave('last'), buildSave('excess')]);
    assert.deepEqual(body.rejectedStoryIds, ['excess']);
    assert.equal(body.items.length, MAX_BOOKMARK_COUNT);
  });

  test('an unsave makes room for a save in the same request', async () => {
    await sendChanges(buildSaves(MAX_BOOKMARK_COUNT));
    const { body } = await sendChanges([buildSave('new'), buildUnsave('story0')]);
    assert.deepEqual(body.rejectedStoryIds, []);
  });

  test('tombstones are limited in number', async () => {
    for (const prefix of ['a', 'b', 'c']) {
      await sendChanges(
        buildSaves(MAX_BOOKMARK_CHANGES, prefix).map(({ storyId }) => buildUnsave(storyId)),
      );
    }
    const rowCount = await server.db.bookmark.count({ where: { userId: member.user.id } });
    assert.equal(rowCount, MAX_TOMBSTONE_COUNT);
  });

  test('are private to their member', async () => {
    await sendChanges([buildSave('a')]).expect(200);
    assert.deepEqual(await fetchSavedIds(await server.createUser()), []);
  });

  test('require sign-in', async () => {
    await sendChanges([buildSave('a')], server.createGuest()).expect(401);
  });

  test('an invalid change is refused with its field', async () => {
    const { body } = await sendChanges([{ ...buildSave('a'), changedAt: 'soon' }]).expect(400);
    assert.deepEqual(Object.keys(body.error.fields), ['changes.0.changedAt']);
  });
});
