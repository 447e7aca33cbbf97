import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { publishLiveMessage } from '../../backend/src/lib/liveMessages.js';
import { connectLiveClient } from '../support/liveClient.js';
import { startServerProcess } from '../support/serverProcess.js';
import { startTestServer } from '../support/testServer.js';
import { useTestServer } from '../support/useTestServer.js';
import { waitUntil } from '../support/waitUntil.js';

describe('the /live socket', () => {
  const server = useTestServer();
  const publishScore = (message) => publishLiveMessage(server.services, 'matches', message);

  it('delivers a message to a subscriber of another process', async (context) => {
    const otherProcess = await startServerProcess(server);
    context.after(otherProcess.stop);
    const { messages } = await connectLiveClient(otherProcess.url, 'matches');
    await publishScore({ id: 'match-1' });
    assert.deepEqual(await waitUntil(() => messages[0]), { id: 'match-1', channel: 'matches' });
  });

  it('delivers only the subscribed channel', async () => {
    const { messages } = await connectLiveClient(server.url, 'matches');
    await publishLiveMessage(server.services, 'notifications', { id: 'notification-1' });
    await publishScore({ id: 'match-1' });
    assert.equal((await waitUntil(() => messages[0])).id, 'match-1');
  });

  for (const message of ['{"subscribe":"secrets"}', 'null', 'not json']) {
    it(`closes a client that sends ${message}`, async () => {
      const { socket, closeCode } = await connectLiveClient(server.url, 'matches');
      socket.send(message);
      assert.equal(await closeCode, 1008);
    });
  }

  it('closes a client that sends more than 1 KB', async () => {
    const { socket, closeCode } = await connectLiveClient(server.url, 'matches');
    socket.send('x'.repeat(1025));
    assert.equal(await closeCode, 1009);
  });

  it('drops a client that exceeds the message rate', async () => {
    const { socket, closeCode } = await connectLiveClient(server.url, 'matches');
    for (let count = 0; count < 40; count += 1) socket.send('{"ping":true}');
    assert.equal(await closeCode, 1006);
  });

  it('drops a client that stops reading', async () => {
    const { socket, closeCode } = await connectLiveClient(server.url, 'notifications');
    socket.pause();
    // 28 MB, which is more than the kernel's socket buffers hold.
    await server.db.$executeRaw`
      SELECT pg_notify('live_message',
        json_build_object('channel', 'notifications', 'id', id, 'text', repeat('x', 7000))::text)
      FROM generate_series(1, 4000) id`;
    const observer = await connectLiveClient(server.url, 'matches');
    await publishScore({ id: 'last' });
    await waitUntil(() => observer.messages[0]);
    socket.resume();
    assert.equal(await closeCode, 1006);
  });

  it('disconnects clients when the database listener is lost, then recovers', async () => {
    const droppedClient = await connectLiveClient(server.url, 'matches');
    await server.db.$executeRaw`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND pid <> pg_backend_pid()`;
    await droppedClient.closeCode;

    const { messages } = await waitUntil(() =>
      connectLiveClient(server.url, 'matches').catch(() => null),
    );
    await publishScore({ id: 'match-2' });
    assert.equal((await waitUntil(() => messages[0])).id, 'match-2');
  });
});

describe('the /live heartbeat', () => {
  it('drops a client that does not answer a ping', async (context) => {
    context.mock.timers.enable({ apis: ['setInterval'] });
    const server = await startTestServer();
    context.after(server.stop);
    const { closeCode } = await connectLiveClient(server.url, 'matches', { autoPong: false });
    context.mock.timers.tick(30_000);
    context.mock.timers.tick(30_000);
    assert.equal(await closeCode, 1006);
  });
});
