import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { connectLiveClient } from '../support/liveClient.js';
import { createFixture } from '../support/matches.js';
import { useCluster } from '../support/useCluster.js';
import { waitUntil } from '../support/waitUntil.js';

const SOCKET_COUNT = 500;

describe('all sockets reconnecting at once', () => {
  const { cluster } = useCluster();

  // One probe waits for the processes, because the database proxy shares this event loop and a
  // crowd of retrying clients would starve it.
  async function connectClients(processes) {
    const connectClient = ({ url }) => connectLiveClient(url, 'matches');
    for (const child of processes) {
      const probe = await waitUntil(() => connectClient(child).catch(() => null));
      probe.socket.terminate();
    }
    return Promise.all(
      Array.from({ length: SOCKET_COUNT }, (_, index) =>
        connectClient(processes[index % processes.length]),
      ),
    );
  }

  async function assertScoresArriveOnce(clients) {
    const editor = await cluster.createEditor(1);
    const { id } = await createFixture(editor);
    const scores = ['4/0 (0.1)', '10/0 (0.2)'];
    for (const score of scores) {
      const changes = { scores: [score, ''], status: 'live' };
      await editor.patch(`/desk/matches/${id}`, changes).expect(200);
    }

    for (const { messages, socket } of clients) {
      await waitUntil(() => messages.at(-1)?.scores[0] === scores.at(-1));
      assert.deepEqual(
        messages.map((message) => message.scores[0]),
        ['', ...scores],
      );
      socket.terminate();
    }
  }

  it('accepts every reconnection after a database outage', async () => {
    const clients = await connectClients(cluster.processes);
    cluster.databaseProxy.stop();
    await Promise.all(clients.map((client) => client.closeCode));
    await cluster.databaseProxy.resume();

    await assertScoresArriveOnce(await connectClients(cluster.processes));
  });

  it('moves every client of a killed process to the other one', async () => {
    const clients = await connectClients([cluster.processes[0]]);
    await cluster.processes[0].kill();
    await Promise.all(clients.map((client) => client.closeCode));

    await assertScoresArriveOnce(await connectClients([cluster.processes[1]]));
  });
});
