import assert from 'node:assert/strict';
import { before, beforeEach, describe, test } from 'node:test';
import { addDays, DAY_MS, HOUR_MS } from '@sarsarti/rules/nepalTime.js';
import { moveGuestCompletions } from '../../backend/src/lib/packs/guestCompletions.js';
import { TEST_DATE, TEST_START_TIME } from '../support/clock.js';
import { insertStreak } from '../support/packs.js';
import { insertStories } from '../support/stories.js';
import { useTestServer } from '../support/useTestServer.js';

const fetchStreak = async (client) => (await client.get('/streak').expect(200)).body;
const completePack = (client, date = TEST_DATE) =>
  client.put(`/packs/${date}/completion`, { completedAt: TEST_START_TIME });

describe('the streak', () => {
  const server = useTestServer();
  let guest;
  before(async () => {
    await insertStories(server, 5);
    await server.createGuest().get('/packs/today');
  });
  beforeEach(() => {
    server.clock.set(TEST_START_TIME);
    guest = server.createGuest();
  });

  const moveCompletionsTo = (member) =>
    moveGuestCompletions(server.services, { deviceId: guest.deviceId, userId: member.user.id });

  test('grows by one however often the pack is completed', async () => {
    await insertStreak(server, { deviceId: guest.deviceId }, 4);
    await Promise.all(Array.from({ length: 5 }, () => completePack(guest).expect(200)));
    const { current, best, lastCompletedDate } = await fetchStreak(guest);
    assert.deepEqual([current, best, lastCompletedDate], [5, 5, TEST_DATE]);
  });

  test('can be read by a suspended member', async () => {
    const member = await server.createUser({ status: 'suspended' });
    await insertStreak(server, { userId: member.user.id }, 4);
    assert.equal((await fetchStreak(member)).current, 4);
  });

  test('needs a device id from a guest', async () => {
    await guest
      .get('/streak')
      .unset('X-Device-Id')
      .expect(400, /X-Device-Id/);
  });

  test('shows 0 after a missed day and keeps the best', async () => {
    await insertStreak(server, { deviceId: guest.deviceId }, 4);
    server.clock.advance(DAY_MS);
    const { current, best } = await fetchStreak(guest);
    assert.deepEqual({ current, best }, { current: 0, best: 4 });
  });

  test('counts a completion that arrives 48 hours late for its own date', async () => {
    server.clock.advance(48 * HOUR_MS);
    const { body } = await completePack(guest).expect(200);
    assert.deepEqual(body.completedDates, [TEST_DATE]);
  });

  test('refuses a completion that arrives after 48 hours', async () => {
    server.clock.advance(48 * HOUR_MS + 1);
    const { body } = await completePack(guest).expect(400);
    assert.match(body.error.fields.date, /48 hours/);
  });

  test('refuses a future date', async () => {
    await completePack(guest, addDays(TEST_DATE, 1)).expect(400);
  });

  test('refuses a date that had no pack', async () => {
    await completePack(guest, addDays(TEST_DATE, -1)).expect(404);
  });

  test("joins the guest's days to the member's, overlapping or not", async () => {
    const member = await server.createUser();
    await insertStreak(server, { userId: member.user.id }, 3);
    await insertStreak(server, { deviceId: guest.deviceId }, 1);
    await completePack(guest);
    await moveCompletionsTo(member);
    assert.equal((await fetchStreak(member)).current, 4);
  });

  test('is not left on the device for the next member', async () => {
    await completePack(guest).expect(200);
    await moveCompletionsTo(await server.createUser());
    const nextMember = await server.createUser();
    await moveCompletionsTo(nextMember);
    assert.equal((await fetchStreak(nextMember)).best, 0);
  });
});
