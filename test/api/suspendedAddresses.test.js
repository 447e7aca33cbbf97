import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { DAY_MS } from '@sarsarti/rules/nepalTime.js';
import { assignRole } from '../../backend/src/lib/staff.js';
import { postSignIn, requestCredential } from '../support/signInCodes.js';
import { useTestServer } from '../support/useTestServer.js';

const RETENTION_MS = 365 * DAY_MS;

describe('the address of an account that was deleted while suspended', () => {
  const server = useTestServer();
  let address;

  async function registerAgain() {
    const { body } = await postSignIn(server, await requestCredential(server, address)).expect(200);
    return server.createGuest(body);
  }

  async function reinstateMember({ user }) {
    const moderator = await server.createUser({ role: 'moderator' });
    await moderator.patch(`/desk/members/${user.id}`, { status: 'active' }).expect(200);
  }

  beforeEach(async () => {
    const member = await server.createUser({ status: 'suspended' });
    address = member.user.address;
    await member.delete('/account').expect(204);
    await server.runQueuedJobs();
  });

  it('gets a suspended account until the retention ends', async () => {
    server.clock.advance(RETENTION_MS - 1);
    assert.equal((await registerAgain()).user.status, 'suspended');
  });

  it('gets an active account after the retention', async () => {
    server.clock.advance(RETENTION_MS);
    assert.equal((await registerAgain()).user.status, 'active');
  });

  it('stays suspended after a second deletion', async () => {
    await (await registerAgain()).delete('/account').expect(204);
    assert.equal((await registerAgain()).user.status, 'suspended');
  });

  it('stays active at the next sign-in once it is reinstated', async () => {
    await reinstateMember(await registerAgain());
    assert.equal((await registerAgain()).user.status, 'active');
  });

  it('gets an active account after a reinstated one is deleted', async () => {
    const member = await registerAgain();
    await reinstateMember(member);
    await member.delete('/account').expect(204);
    assert.equal((await registerAgain()).user.status, 'active');
  });

  it('has its new suspension recorded in the audit log', async () => {
    const { user } = await registerAgain();
    const entry = await server.db.auditEntry.findFirst({ where: { targetId: user.id } });
    assert.equal(entry?.action, 'member.suspend');
  });

  it('cannot be added to the staff', async () => {
    const admin = await server.createUser({ role: 'admin' });
    const { body } = await admin.post('/desk/staff', { address, role: 'editor' }).expect(409);
    assert.equal(body.error.code, 'member_suspended');
  });

  it("is active if the operator's command adds it to the staff", async () => {
    await assignRole(server.services, { address, role: 'admin', actor: null });
    assert.equal((await registerAgain()).user.status, 'active');
  });

  it('is not stored as plain text', async () => {
    assert.ok(!JSON.stringify(await server.db.suspendedAddress.findMany()).includes(address));
  });

  it('has its hash deleted by the cleanup job after the retention', async () => {
    server.clock.advance(RETENTION_MS + 1);
    await server.runJob('deleteExpiredAuthRecords');
    assert.equal(await server.db.suspendedAddress.count(), 0);
  });
});

describe('a subaddress of a suspended account', () => {
  const server = useTestServer();
  let member;
  let subaddress;

  async function signInAndGetStatus(address) {
    const { body } = await postSignIn(server, await requestCredential(server, address)).expect(200);
    return body.user.status;
  }

  beforeEach(async () => {
    member = await server.createUser({ status: 'suspended' });
    subaddress = member.user.address.replace('@', '+news@');
  });

  it('gets a suspended account', async () => {
    assert.equal(await signInAndGetStatus(subaddress), 'suspended');
  });

  it('gets a suspended account after the first one is deleted', async () => {
    await member.delete('/account').expect(204);
    assert.equal(await signInAndGetStatus(subaddress), 'suspended');
  });

  it('stays active at the next sign-in once it is reinstated', async () => {
    await signInAndGetStatus(subaddress);
    await server.db.user.update({ where: { address: subaddress }, data: { status: 'active' } });
    assert.equal(await signInAndGetStatus(subaddress), 'active');
  });

  it('gets an active account at another domain', async () => {
    assert.equal(await signInAndGetStatus(subaddress.replace('.com', '.org')), 'active');
  });
});
