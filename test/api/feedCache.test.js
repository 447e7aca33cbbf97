import assert from 'node:assert/strict';
import { once } from 'node:events';
import { describe, it } from 'node:test';
import { updateStoryRecord } from '../../backend/src/lib/stories/storyRecords.js';
import { createApiClient } from '../support/apiClient.js';
import { insertPublishedPost } from '../support/posts.js';
import { startServerProcess } from '../support/serverProcess.js';
import { insertStories, insertStory } from '../support/stories.js';
import { useTestServer } from '../support/useTestServer.js';
import { waitUntil } from '../support/waitUntil.js';

const readPage = async (client, query) => (await client.get('/feed', query).expect(200)).body;
const readFirstStory = async (client, query) => (await readPage(client, query)).items[0];

describe('the feed cache', () => {
  const server = useTestServer();
  const withdrawStory = ({ id }) => updateStoryRecord(server.services, id, { status: 'withdrawn' });

  it('drops a story from another process as soon as its withdrawal commits', async (context) => {
    const otherProcess = await startServerProcess(server);
    context.after(otherProcess.stop);
    const guest = createApiClient(otherProcess.url);
    for (const story of await insertStories(server, 10)) {
      assert.equal((await readFirstStory(guest)).id, story.id);
      await withdrawStory(story);
    }
  });

  it('drops a withdrawn story from a later page', async () => {
    const stories = await insertStories(server, 45);
    const guest = server.createGuest();
    const { nextCursor: cursor } = await readPage(guest);
    await withdrawStory(await readFirstStory(guest, { cursor }));
    assert.equal((await readFirstStory(guest, { cursor })).id, stories[21].id);
  });

  it('drops the posts of a deleted account', async () => {
    const author = await server.createUser();
    const { storyId } = await insertPublishedPost(server, author);
    const guest = server.createGuest();
    assert.equal((await readFirstStory(guest)).id, storyId);
    await author.delete('/account');
    assert.notEqual((await readFirstStory(guest)).id, storyId);
  });

  it("applies a block to the blocker's feed only", async () => {
    const [author, blocker] = await Promise.all([server.createUser(), server.createUser()]);
    const { storyId } = await insertPublishedPost(server, author);
    await blocker.put(`/blocks/${author.user.id}`);
    const firstStories = await Promise.all(
      [blocker, author, server.createGuest()].map((client) => readFirstStory(client)),
    );
    assert.deepEqual(
      firstStories.map((story) => story.id === storyId),
      [false, true, true],
    );
  });

  it('shows a new reaction count on a cached page', async () => {
    const { id } = await insertStory(server);
    const guest = server.createGuest();
    await readPage(guest);
    await (await server.createUser()).put(`/stories/${id}/reaction`, { type: 'love' });
    assert.equal((await readFirstStory(guest)).reactionCounts.love, 1);
  });

  it('drops a story that was withdrawn while the listener was disconnected', async () => {
    const { databaseListener } = server.services;
    const story = await insertStory(server);
    const guest = server.createGuest();
    await readPage(guest);
    const disconnection = once(databaseListener, 'disconnect');
    await server.db.$executeRaw`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND query = ';'`;
    await disconnection;
    await withdrawStory(story);

    assert.notEqual((await readFirstStory(guest)).id, story.id);
    await waitUntil(() => databaseListener.isConnected);
    assert.notEqual((await readFirstStory(guest)).id, story.id);
  });
});
