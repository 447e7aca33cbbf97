import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { routes } from '../../backend/src/routes/index.js';
import { useTestServer } from '../support/useTestServer.js';
import { waitUntil } from '../support/waitUntil.js';

describe('the server', () => {
  const server = useTestServer();
  const postRawJson = (text) => server.createGuest().post('/auth/code').type('json').send(text);

  it('reports that it is healthy', async () => {
    await server.createGuest().get('/health').expect(200, { status: 'ok' });
  });

  it('answers an unknown route in the error shape', async () => {
    await server
      .createGuest()
      .get('/nothing')
      .expect(404, { error: { code: 'not_found', message: 'Route not found.' } });
  });

  it('rejects a malformed URL', async () => {
    await server.createGuest().get('/stories/%E0%A4').expect(400);
  });

  it('rejects malformed JSON', async () => {
    await postRawJson('{"address":').expect(400, /Send valid JSON/);
  });

  it('rejects a body above the size limit', async () => {
    await postRawJson(JSON.stringify({ address: 'x'.repeat(300_000) })).expect(413);
  });

  it('rejects a body above the nesting limit', async () => {
    await postRawJson('['.repeat(50_000) + ']'.repeat(50_000)).expect(400, /Nest at most/);
  });

  it('describes every route in its OpenAPI document', async () => {
    const { body } = await server.createGuest().get('/openapi.json').expect(200);
    const operationCount = Object.values(body.paths).flatMap(Object.keys).length;
    assert.equal(operationCount, routes.length - 1);
  });

  it('logs requests without tokens or addresses', async () => {
    const member = await server.createUser();
    await member.post('/auth/code', { address: member.user.address });
    await member.get('/account', { address: member.user.address });
    await waitUntil(() => server.logLines.some((line) => line.includes('GET /account 200')));

    const log = server.logLines.join('');
    for (const secret of [member.token, member.user.address, '127.0.0.1'])
      assert.ok(!log.includes(secret));
  });
});
