import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY_MS } from '@sarsarti/rules/nepalTime.js';
import { postSignIn, requestCredential } from '../support/signInCodes.js';
import { useTestServer } from '../support/useTestServer.js';

describe('POST /auth/signin', () => {
  const server = useTestServer();

  it('creates a member without a name for an unknown address', async () => {
    const { body } = await postSignIn(server, await requestCredential(server)).expect(200);
    assert.deepEqual([body.user.role, body.user.displayName], ['member', '']);
  });

  it('returns a token that identifies the user', async () => {
    const { body } = await postSignIn(server, await requestCredential(server));
    await server.createGuest({ token: body.token }).get('/account').expect(200, body.user);
  });

  it('ignores letter case and spaces in the address', async () => {
    const { user } = await server.createUser({ address: 'sita@example.com' });
    const { body } = await postSignIn(
      server,
      await requestCredential(server, ' Sita @Example.COM '),
    );
    assert.equal(body.user.id, user.id);
  });

  it('requires the Terms to be accepted', async () => {
    const { body } = await postSignIn(server, await requestCredential(server), null).expect(400);
    assert.deepEqual(Object.keys(body.error.fields), ['termsAcceptedAt']);
  });

  it('never records an acceptance in the future', async () => {
    const { body } = await postSignIn(
      server,
      await requestCredential(server),
      '2099-01-01T00:00:00Z',
    );
    assert.equal(body.user.termsAcceptedAt, server.clock.now().toISOString());
  });

  it('does not lift a suspension', async () => {
    const { user } = await server.createUser({ status: 'suspended' });
    const { body } = await postSignIn(server, await requestCredential(server, user.address));
    assert.equal(body.user.status, 'suspended');
  });
});

describe('a session', () => {
  const server = useTestServer();

  it('is required for GET /account', async () => {
    const { body } = await server.createGuest().get('/account').expect(401);
    assert.equal(body.error.code, 'sign_in_required');
  });

  it('is not identified by a truncated token', async () => {
    const { token } = await server.createUser();
    const { body } = await server
      .createGuest({ token: token.slice(0, -4) })
      .get('/account')
      .expect(401);
    assert.equal(body.error.code, 'invalid_token');
  });

  it('ends at sign-out', async () => {
    const member = await server.createUser();
    await member.post('/auth/signout').expect(204);
    await member.get('/account').expect(401);
  });

  it('survives a sign-out on another device', async () => {
    const member = await server.createUser();
    const { body } = await postSignIn(server, await requestCredential(server, member.user.address));
    await server.createGuest({ token: body.token }).post('/auth/signout').expect(204);
    await member.get('/account').expect(200);
  });

  for (const [role, lifetimeDays] of Object.entries({ member: 180, editor: 14 })) {
    it(`lasts ${lifetimeDays} days for the ${role} role`, async () => {
      const client = await server.createUser({ role });
      server.clock.advance(lifetimeDays * DAY_MS - 1);
      await client.get('/account').expect(200);
      server.clock.advance(1);
      await client.get('/account').expect(401);
    });
  }

  it('is deleted by the cleanup job only once it has expired', async () => {
    await server.createUser();
    server.clock.advance(181 * DAY_MS);
    const { user } = await server.createUser();

    await server.runJob('deleteExpiredAuthRecords');

    assert.deepEqual(await server.db.session.findMany({ select: { userId: true } }), [
      { userId: user.id },
    ]);
  });
});
