import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { MINUTE_MS } from '@sarsarti/rules/nepalTime.js';
import { TEST_START_TIME } from '../support/clock.js';
import { connectLiveClient } from '../support/liveClient.js';
import { createFixture } from '../support/matches.js';
import { insertPendingPost, insertPublishedPost, readPost } from '../support/posts.js';
import { insertStory, STORY_REQUEST } from '../support/stories.js';
import { lockTable } from '../support/tableLock.js';
import { CLUSTER_POOL_SIZE, useCluster } from '../support/useCluster.js';
import { waitUntil } from '../support/waitUntil.js';

const OUTAGE_BODY = {
  error: {
    code: 'database_unavailable',
    message: 'Sarsarti is unavailable for a moment. Try again shortly.',
  },
};

describe('a database outage', () => {
  const { server, cluster } = useCluster({ runsJobs: true });

  /** Cuts the connections while a story's transaction is open, and returns the response. */
  async function interruptPublication(editor, title) {
    const lock = await lockTable(server, 'AuditEntry');
    const [response] = await Promise.all([
      editor.post('/desk/stories', { ...STORY_REQUEST, title }),
      lock.waitForWriter().then(cluster.databaseProxy.stop),
    ]);
    await Promise.all([lock.release(), cluster.databaseProxy.resume()]);
    return response;
  }

  it('answers reads and writes with a 503 and a plain message', async () => {
    const member = cluster.routeClient(await server.createUser(), 0);
    const guest = cluster.routeClient(server.createGuest(), 1);
    cluster.databaseProxy.stop();

    const requests = [
      guest.get('/health'),
      guest.get('/feed'),
      guest.get('/memes'),
      guest.post('/auth/code', { address: 'reader@example.com' }),
      member.get('/account'),
      member.patch('/account', { displayName: 'Maya' }),
    ];
    await Promise.all(
      requests.map((request) => request.expect(503, OUTAGE_BODY).expect('Retry-After', '5')),
    );
  });

  it('rolls back an interrupted transaction and answers it with a 503', async () => {
    const { status, body } = await interruptPublication(
      await cluster.createEditor(),
      'Interrupted story',
    );

    assert.deepEqual([status, body], [503, OUTAGE_BODY]);
    assert.equal(await server.db.story.count({ where: { title: 'Interrupted story' } }), 0);
  });

  it('leaks no pooled connection', async () => {
    const editor = await cluster.createEditor();
    for (let count = 0; count < CLUSTER_POOL_SIZE; count += 1) {
      await interruptPublication(editor, 'Interrupted story');
    }
    await editor.post('/desk/stories', STORY_REQUEST).expect(201);
  });

  it('does not serve a cached story that was withdrawn during the outage', async () => {
    const { id } = await insertStory(server);
    const guest = cluster.routeClient(server.createGuest(), 0);
    await guest.get('/feed').expect(200, new RegExp(id));

    cluster.databaseProxy.stop();
    await server.db.story.update({ where: { id }, data: { status: 'withdrawn' } });
    await cluster.databaseProxy.resume();

    const { text } = await guest.get('/feed').expect(200);
    assert.ok(!text.includes(id));
  });

  it('closes live sockets, and delivers scores again after they reconnect', async () => {
    const connectWithRetries = () =>
      waitUntil(() => connectLiveClient(cluster.processes[0].url, 'matches').catch(() => null));
    const { closeCode } = await connectWithRetries();
    cluster.databaseProxy.stop();
    await closeCode;
    await cluster.databaseProxy.resume();

    const { messages } = await connectWithRetries();
    const match = await createFixture(await server.createUser({ role: 'editor' }));
    await waitUntil(() => messages.some((message) => message.id === match.id));
  });

  it('runs an interrupted job again, without a restart', async () => {
    // With one process left, only its own recovery can run the job.
    await cluster.processes[1].kill();
    const author = await server.createUser();
    await insertPublishedPost(server, author, { type: 'congratulations' });
    const lock = await lockTable(server, 'Story');
    const post = await insertPendingPost(server, author);
    await lock.waitForWriter();

    cluster.databaseProxy.stop();
    await lock.release();
    await cluster.routeClient(author, 0).get('/health').expect(503);
    await cluster.databaseProxy.resume();
    await server.runJob('releaseAbandonedJobs', { lockTimeoutSeconds: 0 });

    await waitUntil(async () => (await readPost(server, post)).status === 'published');
  });

  // This waits for a real cron tick, because the test clock does not drive the scheduler.
  it('publishes a story that fell due during the outage, once', async () => {
    cluster.databaseProxy.stop();
    const columns = { status: 'scheduled', publishedAt: TEST_START_TIME, isBreaking: true };
    const { id } = await insertStory(server, columns);
    await cluster.databaseProxy.resume();

    const countPublications = () => server.db.auditEntry.count({ where: { targetId: id } });
    await waitUntil(countPublications, { timeoutMs: 3 * MINUTE_MS });
    assert.equal(await server.db.notification.count({ where: { targetId: id } }), 1);
    assert.equal(await countPublications(), 1);
  });
});
