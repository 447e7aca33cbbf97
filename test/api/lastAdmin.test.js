import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { assignRole } from '../../backend/src/lib/staff.js';
import { useTestServer } from '../support/useTestServer.js';

describe('the last admin', () => {
  const server = useTestServer();
  let admin;

  beforeEach(async () => {
    await server.db.user.deleteMany();
    admin = await server.createUser({ role: 'admin' });
  });

  it('cannot delete the account', async () => {
    const { body } = await admin.delete('/account').expect(409);
    assert.equal(body.error.code, 'last_admin');
  });

  it('cannot be demoted', async () => {
    const demotion = assignRole(server.services, { address: admin.user.address, role: 'editor' });
    await assert.rejects(demotion, { code: 'last_admin' });
  });

  it('is still the last while the other admin is suspended', async () => {
    await server.createUser({ role: 'admin', status: 'suspended' });
    await admin.delete('/account').expect(409);
  });

  it('remains when two admins delete their accounts concurrently', async () => {
    const admins = [admin, await server.createUser({ role: 'admin' })];
    const responses = await Promise.all(admins.map((client) => client.delete('/account')));
    assert.deepEqual(responses.map((response) => response.status).sort(), [204, 409]);
  });
});
