import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { DAY_MS } from '@sarsarti/rules/nepalTime.js';
import { useTestServer } from '../support/useTestServer.js';

describe('/desk/staff', () => {
  const server = useTestServer();
  let admin;

  const addStaffMember = (address, role = 'editor') => admin.post('/desk/staff', { address, role });
  const getStaffUrl = (client) => `/desk/staff/${client.user.id}`;

  beforeEach(async () => {
    await server.db.user.deleteMany();
    admin = await server.createUser({ role: 'admin', address: 'admin@example.com' });
  });

  it('lists a new editor under the normalized address, and no members', async () => {
    await server.createUser();
    await addStaffMember(' Sita@Example.com ').expect(201);
    const { body } = await admin.get('/desk/staff').expect(200);
    assert.deepEqual(
      body.items.map(({ address, role, hasSignedIn }) => [address, role, hasSignedIn]),
      [
        ['admin@example.com', 'admin', true],
        ['sita@example.com', 'editor', false],
      ],
    );
  });

  for (const [field, address, role] of [
    ['address', '9812345678', 'editor'],
    ['address', 'sita@', 'editor'],
    ['role', 'sita@example.com', 'member'],
  ]) {
    it(`names the ${field} when refusing ${address} as ${role}`, async () => {
      const { body } = await addStaffMember(address, role).expect(400);
      assert.deepEqual(Object.keys(body.error.fields), [field]);
    });
  }

  it('refuses to add someone twice', async () => {
    const { body } = await addStaffMember(admin.user.address).expect(409);
    assert.equal(body.error.code, 'already_staff');
  });

  it('refuses to promote a suspended member', async () => {
    const member = await server.createUser({ status: 'suspended' });
    const { body } = await addStaffMember(member.user.address).expect(409);
    assert.equal(body.error.code, 'member_suspended');
  });

  it("ends a promoted member's session after the staff lifetime", async () => {
    const member = await server.createUser();
    await addStaffMember(member.user.address).expect(201);
    server.clock.advance(14 * DAY_MS - 1);
    await member.get('/desk/today').expect(200);
    server.clock.advance(1);
    await member.get('/desk/today').expect(401);
  });

  it('does not extend a session on a change of role', async () => {
    const editor = await server.createUser({ role: 'editor' });
    server.clock.advance(13 * DAY_MS);
    await admin.patch(getStaffUrl(editor), { role: 'admin' }).expect(200);
    server.clock.advance(DAY_MS);
    await editor.get('/desk/today').expect(401);
  });

  it('applies a change of role to an open session', async () => {
    const editor = await server.createUser({ role: 'editor' });
    await admin.patch(getStaffUrl(editor), { role: 'moderator' }).expect(200);
    await editor.get('/desk/stories').expect(403);
  });

  it('makes a removed editor a member', async () => {
    const editor = await server.createUser({ role: 'editor' });
    await admin.delete(getStaffUrl(editor)).expect(204);
    assert.equal((await editor.get('/account').expect(200)).body.role, 'member');
  });

  it('answers 404 for a member', async () => {
    await admin.patch(getStaffUrl(await server.createUser()), { role: 'admin' }).expect(404);
  });

  it('refuses to remove the last admin', async () => {
    const { body } = await admin.delete(getStaffUrl(admin)).expect(409);
    assert.equal(body.error.code, 'last_admin');
  });

  it('keeps one admin when two remove each other concurrently', async () => {
    const other = await server.createUser({ role: 'admin' });
    await Promise.all([admin.delete(getStaffUrl(other)), other.delete(getStaffUrl(admin))]);
    assert.equal(await server.db.user.count({ where: { role: 'admin' } }), 1);
  });
});
