import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { uploadImage } from '../support/posts.js';
import { useTestServer } from '../support/useTestServer.js';

describe('PATCH /account', () => {
  const server = useTestServer();

  async function createMemberWithAvatar() {
    const member = await server.createUser();
    const avatarUrl = await uploadImage(member);
    const { body } = await member.patch('/account', { avatarUrl }).expect(200);
    return { member, avatarUrl: body.avatarUrl };
  }

  it('stores the name on one line, without extra spaces', async () => {
    const member = await server.createUser();
    await member.patch('/account', { displayName: '  सीता \n राई ' }).expect(200);
    assert.equal((await member.get('/account')).body.displayName, 'सीता राई');
  });

  it('names the field of an invalid name', async () => {
    const member = await server.createUser();
    for (const displayName of ['', '   ', '\u200b', '...', 'a'.repeat(41), 'a\u0000', 7, null]) {
      const { body } = await member.patch('/account', { displayName }).expect(400);
      assert.deepEqual(Object.keys(body.error.fields), ['displayName']);
    }
  });

  it('ignores fields that a member may not change', async () => {
    const member = await server.createUser();
    const { body: expectedUser } = await member.get('/account');
    await member
      .patch('/account', { role: 'admin', address: 'new@example.com' })
      .expect(200, expectedUser);
  });

  it('sets an avatar that loads without a token', async () => {
    const { avatarUrl } = await createMemberWithAvatar();
    assert.equal((await fetch(avatarUrl)).status, 200);
  });

  it('keeps the avatar when only the name changes', async () => {
    const { member, avatarUrl } = await createMemberWithAvatar();
    const { body } = await member.patch('/account', { displayName: 'Hari' });
    assert.equal(body.avatarUrl, avatarUrl);
  });

  it('removes the avatar when avatarUrl is null', async () => {
    const { member } = await createMemberWithAvatar();
    const { body } = await member.patch('/account', { avatarUrl: null });
    assert.equal(body.avatarUrl, null);
  });

  it('rejects an avatar that the member did not upload', async () => {
    const member = await server.createUser();
    const foreignUrl = await uploadImage(await server.createUser());
    for (const avatarUrl of [foreignUrl, 'photo.jpg', '']) {
      const { body } = await member.patch('/account', { avatarUrl }).expect(400);
      assert.deepEqual(Object.keys(body.error.fields), ['avatarUrl']);
    }
  });

  it('rejects a suspended member', async () => {
    const member = await server.createUser({ status: 'suspended' });
    await member.patch('/account', { displayName: 'Hari' }).expect(403);
  });
});
