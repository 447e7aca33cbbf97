import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { addDays, getDayEnd } from '@sarsarti/rules/nepalTime.js';
import { TEST_DATE, TEST_START_TIME } from '../support/clock.js';
import { insertPoll, sendVote } from '../support/polls.js';
import { createUniqueAddress } from '../support/testServer.js';
import { useTestServer } from '../support/useTestServer.js';

const getVoteCounts = (poll) => poll.options.map((option) => option.votes);
const fetchTodayPoll = async (client) => (await client.get('/polls/today').expect(200)).body;

describe('polls', () => {
  const server = useTestServer();
  let poll;
  let guest;

  async function readStoredCounts() {
    const options = await server.db.pollOption.findMany({
      where: { pollId: poll.id },
      orderBy: { position: 'asc' },
    });
    return options.map((option) => option.voteCount);
  }

  beforeEach(async () => {
    server.clock.set(TEST_START_TIME);
    await server.db.poll.deleteMany();
    poll = await insertPoll(server);
    guest = server.createGuest();
  });

  describe('results', () => {
    it('are withheld from a reader who has not voted', async () => {
      await sendVote(server.createGuest(), poll, 0).expect(200);
      const todayPoll = await fetchTodayPoll(guest);
      assert.deepEqual(
        [todayPoll.totalVotes, ...getVoteCounts(todayPoll)],
        [null, null, null, null],
      );
    });

    it('are returned with the vote', async () => {
      const { body } = await sendVote(guest, poll, 1).expect(200);
      assert.deepEqual(getVoteCounts(body), [0, 1, 0]);
      assert.equal(body.totalVotes, 1);
      assert.equal(body.myOptionId, poll.options[1].id);
    });

    it('become public at midnight in Nepal', async () => {
      await sendVote(server.createGuest(), poll, 2).expect(200);
      server.clock.set(getDayEnd(TEST_DATE) - 1);
      assert.deepEqual((await guest.get('/polls')).body.items, []);
      server.clock.advance(1);
      assert.deepEqual((await guest.get('/polls')).body.items.map(getVoteCounts), [[0, 0, 1]]);
    });

    it('of closed polls are paged, latest first', async () => {
      const dates = Array.from({ length: 22 }, (_, index) => addDays(TEST_DATE, -1 - index));
      for (const date of dates) await insertPoll(server, { date });
      const { body: firstPage } = await guest.get('/polls');
      const { body: lastPage } = await guest.get('/polls', { cursor: firstPage.nextCursor });
      assert.deepEqual(
        [...firstPage.items, ...lastPage.items].map((item) => item.date),
        dates,
      );
    });

    it('lose the vote of an erased account', async () => {
      const member = await server.createUser();
      await sendVote(member, poll, 0).expect(200);
      await sendVote(guest, poll, 0).expect(200);
      await server.db.user.delete({ where: { id: member.user.id } });
      assert.deepEqual(await readStoredCounts(), [1, 0, 0]);
    });
  });

  describe('voting', () => {
    it('counts 50 concurrent votes from one device once', async () => {
      const responses = await Promise.all(
        Array.from({ length: 50 }, (_, index) => sendVote(guest, poll, index % 3)),
      );
      assert.deepEqual(new Set(responses.map(({ status }) => status)), new Set([200, 409]));
      assert.equal((await fetchTodayPoll(guest)).totalVotes, 1);
    });

    it("counts a member's concurrent votes from many devices once", async () => {
      const member = await server.createUser();
      const devices = Array.from({ length: 20 }, () => server.createGuest({ token: member.token }));
      await Promise.all(devices.map((device, index) => sendVote(device, poll, index % 3)));
      assert.equal((await fetchTodayPoll(member)).totalVotes, 1);
    });

    it('counts every concurrent vote from different devices', async () => {
      const guests = Array.from({ length: 150 }, () => server.createGuest());
      await Promise.all(
        guests.map((client, index) => sendVote(client, poll, index % 3).expect(200)),
      );
      assert.deepEqual(await readStoredCounts(), [50, 50, 50]);
    });

    it('accepts a retry of the same vote', async () => {
      await sendVote(guest, poll, 0).expect(200);
      const { body } = await sendVote(guest, poll, 0).expect(200);
      assert.equal(body.totalVotes, 1);
    });

    it('rejects a change of vote', async () => {
      await sendVote(guest, poll, 0).expect(200);
      const { body } = await sendVote(guest, poll, 1).expect(409);
      assert.equal(body.error.code, 'already_voted');
      assert.deepEqual(await readStoredCounts(), [1, 0, 0]);
    });

    it('rejects a vote after the close', async () => {
      server.clock.set(getDayEnd(TEST_DATE));
      const { body } = await sendVote(guest, poll, 0).expect(409);
      assert.equal(body.error.code, 'poll_closed');
    });

    it("responds 404 for tomorrow's poll", async () => {
      const scheduledPoll = await insertPoll(server, { date: addDays(TEST_DATE, 1) });
      await sendVote(guest, scheduledPoll, 0).expect(404);
    });

    it("rejects another poll's option without using up the vote", async () => {
      const { options } = await insertPoll(server, { date: addDays(TEST_DATE, -1) });
      const { body } = await sendVote(guest, { id: poll.id, options }, 0).expect(400);
      assert.ok(body.error.fields.optionId);
      await sendVote(guest, poll, 0).expect(200);
    });

    it('rejects a guest without a device id', async () => {
      await sendVote(server.createGuest({ deviceId: '' }), poll, 0).expect(400);
    });

    it('accepts a member without a device id', async () => {
      await sendVote(await server.createUser({ deviceId: '' }), poll, 0).expect(200);
    });

    it('rejects a suspended member', async () => {
      await sendVote(await server.createUser({ status: 'suspended' }), poll, 0).expect(403);
    });
  });

  describe('signing in and out', () => {
    async function signInOnGuestDevice(address = createUniqueAddress()) {
      await guest.post('/auth/code', { address }).expect(200);
      const credential = { address, code: server.mailbox.getLatestCode(address) };
      const { body } = await guest
        .post('/auth/signin', { credential, termsAcceptedAt: TEST_START_TIME })
        .expect(200);
      return server.createGuest({ token: body.token, deviceId: guest.deviceId });
    }

    it("moves the guest's vote to the account", async () => {
      await sendVote(guest, poll, 1).expect(200);
      const { token } = await signInOnGuestDevice();
      const otherDevice = server.createGuest({ token });
      assert.equal((await fetchTodayPoll(otherDevice)).myOptionId, poll.options[1].id);
    });

    it('gives no second vote after signing in', async () => {
      await sendVote(guest, poll, 0).expect(200);
      await sendVote(await signInOnGuestDevice(), poll, 1).expect(409);
    });

    it('gives no second vote after signing out', async () => {
      await sendVote(await signInOnGuestDevice(), poll, 0).expect(200);
      await sendVote(guest, poll, 1).expect(409);
      assert.deepEqual(await readStoredCounts(), [1, 0, 0]);
    });

    it('gives no second vote after signing out on another device', async () => {
      const address = createUniqueAddress();
      await sendVote(await server.createUser({ address }), poll, 0).expect(200);
      const member = await signInOnGuestDevice(address);
      await member.post('/auth/signout').expect(204);
      await sendVote(guest, poll, 1).expect(409);
    });

    it('lets the guest vote after a member who has not voted signs out', async () => {
      const member = await signInOnGuestDevice();
      await member.post('/auth/signout').expect(204);
      await sendVote(guest, poll, 1).expect(200);
    });

    it("hides the member's choice after signing out", async () => {
      await sendVote(guest, poll, 0).expect(200);
      await signInOnGuestDevice();
      const { hasVoted, myOptionId } = await fetchTodayPoll(guest);
      assert.deepEqual({ hasVoted, myOptionId }, { hasVoted: true, myOptionId: null });
    });

    it('does not give the vote to the next member on the device', async () => {
      await sendVote(guest, poll, 0).expect(200);
      await signInOnGuestDevice();
      const nextMember = await signInOnGuestDevice();
      assert.equal((await fetchTodayPoll(nextMember)).hasVoted, false);
    });

    it("keeps only the account's vote when the guest voted too", async () => {
      const address = createUniqueAddress();
      await sendVote(await server.createUser({ address }), poll, 0).expect(200);
      await sendVote(guest, poll, 1).expect(200);
      await signInOnGuestDevice(address);
      assert.deepEqual(await readStoredCounts(), [1, 0, 0]);
    });
  });
});
