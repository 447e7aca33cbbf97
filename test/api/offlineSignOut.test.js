import assert from 'node:assert/strict';
import { before, beforeEach, describe, it } from 'node:test';
import { insertPoll, sendVote } from '../support/polls.js';
import { requestCredential } from '../support/signInCodes.js';
import { useTestServer } from '../support/useTestServer.js';

const registerDevice = (client) => client.put('/device', { topics: [] }).expect(204);

describe('a sign-out that the server did not receive', () => {
  const server = useTestServer();
  let poll;
  // `guest` and `member` share a device. `otherDevice` is the same member elsewhere.
  let guest;
  let member;
  let otherDevice;

  async function signInOnDevice(client, address) {
    const credential = await requestCredential(server, address);
    const { body } = await client
      .post('/auth/signin', { credential, termsAcceptedAt: server.clock.now() })
      .expect(200);
    return server.createGuest({ ...body, deviceId: client.deviceId });
  }

  before(async () => {
    poll = await insertPoll(server);
  });

  beforeEach(async () => {
    guest = server.createGuest();
    member = await signInOnDevice(guest);
    otherDevice = await signInOnDevice(server.createGuest(), member.user.address);
    await registerDevice(member);
  });

  it('gives no second vote', async () => {
    await sendVote(otherDevice, poll, 0).expect(200);
    await registerDevice(guest);
    await sendVote(guest, poll, 1).expect(409);
  });

  it('gives no second vote after the session expired', async () => {
    await sendVote(otherDevice, poll, 0).expect(200);
    await server.db.session.deleteMany();
    await registerDevice(guest);
    await sendVote(guest, poll, 1).expect(409);
  });

  it('gives no second vote before the device registers again', async () => {
    await sendVote(otherDevice, poll, 0).expect(200);
    await sendVote(guest, poll, 1).expect(409);
  });

  it('shows the poll as voted before the device registers again', async () => {
    await sendVote(otherDevice, poll, 0).expect(200);
    const { body } = await guest.get('/polls/today');
    assert.deepEqual([body.hasVoted, body.myOptionId], [true, null]);
  });

  it('lets the guest vote if the member has not voted', async () => {
    await registerDevice(guest);
    await sendVote(guest, poll, 1).expect(200);
  });

  it('revokes the session when the device registers as a guest', async () => {
    await registerDevice(guest);
    await member.get('/account').expect(401);
  });

  it('revokes the session at the next sign-in on the device', async () => {
    await signInOnDevice(guest);
    await member.get('/account').expect(401);
  });

  it('keeps the sessions of other devices', async () => {
    await registerDevice(guest);
    await otherDevice.get('/account').expect(200);
  });

  it("keeps a new session when the guest's registration arrives after the sign-in", async () => {
    const newSession = await signInOnDevice(guest, member.user.address);
    await registerDevice(guest);
    await newSession.get('/account').expect(200);
  });
});
