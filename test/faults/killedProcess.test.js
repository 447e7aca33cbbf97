import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { insertPendingPost, insertPublishedPost, readPost } from '../support/posts.js';
import { insertStory, STORY_REQUEST } from '../support/stories.js';
import { lockTable } from '../support/tableLock.js';
import { useCluster } from '../support/useCluster.js';
import { waitUntil } from '../support/waitUntil.js';

const WRITE_COUNT = 24;

describe('a process that is killed', () => {
  const { server, cluster } = useCluster({ runsJobs: true });

  /**
   * Sends `sendWrite(client, index)` for every client, across both processes, and kills process 0
   * when it first answers. Only the writes that were not acknowledged are repeated, on process 1.
   */
  function writeDuringKill(clients, sendWrite) {
    const sendWithRetries = async (client, index) => {
      const response = await sendWrite(cluster.routeClient(client, index), index).catch(() => null);
      if (index % 2 === 0) await cluster.processes[0].kill();
      if (response?.ok) return;
      await waitUntil(async () => (await sendWrite(cluster.routeClient(client, 1), index)).ok);
    };
    return Promise.all(clients.map(sendWithRetries));
  }

  it('neither loses nor duplicates a story', async () => {
    const editor = await server.createUser({ role: 'editor' });
    const titles = Array.from({ length: WRITE_COUNT }, (_, index) => `Bulletin number ${index}`);

    await writeDuringKill(Array(WRITE_COUNT).fill(editor), (client, index) =>
      client
        .post('/desk/stories', { ...STORY_REQUEST, title: titles[index] })
        .set('Idempotency-Key', `bulletin-${index}`),
    );

    const stories = await server.db.story.findMany({ where: { title: { in: titles } } });
    assert.deepEqual(stories.map((story) => story.title).sort(), titles.toSorted());
    const auditFilter = { where: { actorId: editor.user.id } };
    assert.equal(await server.db.auditEntry.count(auditFilter), WRITE_COUNT);
  });

  it('keeps reaction counts exact', async () => {
    const { id } = await insertStory(server);
    const members = await Promise.all(Array.from({ length: WRITE_COUNT }, server.createUser));

    await writeDuringKill(members, (client) =>
      client.put(`/stories/${id}/reaction`, { type: 'love' }),
    );

    const { body } = await cluster.routeClient(members[0], 1).get(`/stories/${id}`);
    assert.equal(body.reactionCounts.love, WRITE_COUNT);
  });

  /** Kills both processes while one of them is publishing a post, and returns that post. */
  async function abandonPostCheck(title) {
    const author = await server.createUser();
    await insertPublishedPost(server, author, { type: 'congratulations' });
    const lock = await lockTable(server, 'Story');
    const post = await insertPendingPost(server, author, { fields: { title } });
    await lock.waitForWriter();
    await Promise.all(cluster.processes.map((child) => child.kill()));
    await lock.release();
    return post;
  }

  it('has its job run by another process after the lock timeout, once', async () => {
    const title = 'Footbridge repairs begin on Monday';
    await abandonPostCheck(title);

    await server.runJob('releaseAbandonedJobs', { lockTimeoutSeconds: 0 });
    await server.runQueuedJobs();

    assert.equal(await server.db.story.count({ where: { title, status: 'published' } }), 1);
  });

  it('keeps its job locked until the lock timeout', async () => {
    const post = await abandonPostCheck('Water supply resumes in ward four');

    await server.runJob('releaseAbandonedJobs', {});
    await server.runQueuedJobs();

    assert.equal((await readPost(server, post)).status, 'pending');
  });
});
