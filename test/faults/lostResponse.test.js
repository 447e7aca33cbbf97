// Sends every write to one process, drops the response, and repeats the write on the other.
import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { Prisma } from '@prisma/client';
import { routes } from '../../backend/src/routes/index.js';
import { insertSharedRecords } from '../support/sampleRecords.js';
import { buildSampleRequest, sendSampleRequest } from '../support/sampleRequests.js';
import { startTcpProxy } from '../support/tcpProxy.js';
import { useCluster } from '../support/useCluster.js';

// These record each attempt. A second upload is never referred to, so the cleanup job deletes it.
const PER_ATTEMPT_TABLES = ['AuditEntry', 'Media', 'RateLimit'];

const ROW_COUNT_SQL = Object.values(Prisma.ModelName)
  .filter((table) => !PER_ATTEMPT_TABLES.includes(table))
  .map((table) => `(SELECT count(*)::int FROM "${table}") AS "${table}"`)
  .join();

// The writes whose repetition is refused with a message. Any other is answered as the first time,
// except that a DELETE may be a 404.
const REPETITION_STATUSES = {
  'POST /auth/signin': 401,
  'POST /auth/signout': 401,
  'DELETE /account': 401,
  'POST /delete-account/confirm': 401,
  'POST /reports': 409,
  'POST /desk/calendar/events': 409,
  'POST /desk/polls': 409,
  'POST /desk/posts/:id/decision': 409,
  'POST /desk/rates/held/:id/decision': 404,
  'POST /desk/sources': 409,
  'POST /desk/staff': 409,
  'POST /desk/wire/:id/story': 409,
  'POST /desk/words': 400,
};

describe('a write whose response is lost', () => {
  const { server, cluster } = useCluster();
  let lossyProxy;

  before(async () => {
    const target = { host: '127.0.0.1', port: cluster.processes[0].port };
    lossyProxy = await startTcpProxy(target, { dropsResponses: true });
    await insertSharedRecords(server);
  });
  after(() => lossyProxy.stop());

  const countRows = () => server.db.$queryRawUnsafe(`SELECT ${ROW_COUNT_SQL}`);

  async function sendWithoutResponse(route, request) {
    await assert.rejects(sendSampleRequest(`http://127.0.0.1:${lossyProxy.port}`, route, request));
    const lostResponse = lossyProxy.droppedResponses.at(-1);
    assert.match(lostResponse, /^HTTP\/1.1 2/);
    return Number(lostResponse.split(' ')[1]);
  }

  for (const route of routes.filter(({ method }) => method !== 'get')) {
    const routeName = `${route.method.toUpperCase()} ${route.path}`;

    it(`${routeName} takes effect once`, async () => {
      const request = await buildSampleRequest(server, route);
      const lostStatus = await sendWithoutResponse(route, request);
      const rowCounts = await countRows();

      const { status, text } = await sendSampleRequest(cluster.processes[1].url, route, request);

      assert.deepEqual(await countRows(), rowCounts);
      const expectedStatuses = [REPETITION_STATUSES[routeName] ?? lostStatus];
      if (route.method === 'delete') expectedStatuses.push(404);
      assert.ok(expectedStatuses.includes(status), `${status} ${text}`);
    });
  }
});
