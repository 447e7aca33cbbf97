import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { addDays, fromNepalTime } from '@sarsarti/rules/nepalTime.js';
import { TEST_DATE } from '../support/clock.js';
import { buildRss, buildRssItem } from '../support/feeds.js';
import { publishReadings } from '../support/horoscopes.js';
import { createFixture } from '../support/matches.js';
import { insertStreak } from '../support/packs.js';
import { insertPoll, sendVote } from '../support/polls.js';
import { insertPendingPost } from '../support/posts.js';
import { publishRates } from '../support/rates.js';
import { insertFailingSource } from '../support/sources.js';
import { insertStory } from '../support/stories.js';
import { useTestServer } from '../support/useTestServer.js';

const createEditor = (server) => server.createUser({ role: 'editor' });

async function fetchEditorial(server) {
  const editor = await createEditor(server);
  return (await editor.get('/desk/today').expect(200)).body.editorial;
}

describe('GET /desk/today', () => {
  const server = useTestServer();

  it('tells tomorrow from today', async () => {
    const { question } = await insertPoll(server, { date: addDays(TEST_DATE, 1) });
    const { today, tomorrow } = await fetchEditorial(server);
    assert.deepEqual([today.pollQuestion, tomorrow.pollQuestion], [null, question]);
  });

  it('counts a sign once however many languages it has', async () => {
    const readings = ['ne', 'en'].map((language) => ({
      sign: 'leo',
      language,
      text: 'Rest well.',
    }));
    await publishReadings(await createEditor(server), readings);
    assert.equal((await fetchEditorial(server)).today.horoscopeSignCount, 1);
  });

  it('reports each kind of rate separately', async () => {
    await publishRates(await createEditor(server), [{ code: 'petrol', price: '200' }]);
    const { rates } = (await fetchEditorial(server)).today;
    const confirmedKinds = rates.filter((rate) => rate.isConfirmed).map((rate) => rate.kind);
    assert.deepEqual(confirmedKinds, ['fuel']);
  });

  it('counts the stories published since midnight in Nepal', async () => {
    await insertStory(server, { publishedAt: fromNepalTime(addDays(TEST_DATE, -1), '23:59') });
    await insertStory(server, { publishedAt: fromNepalTime(TEST_DATE) });
    assert.equal((await fetchEditorial(server)).publishedStoryCount, 1);
  });

  it('counts the items on the wire', async () => {
    const editor = await createEditor(server);
    const feed = buildRss([buildRssItem('First'), buildRssItem('Second')]);
    await editor.upload('/desk/imports/feed', feed, 'feed.xml').expect(200);
    assert.equal((await fetchEditorial(server)).waitingWireItemCount, 2);
  });

  it('lists a failing source unless it is paused', async () => {
    const { id, kind, name } = await insertFailingSource(server);
    await insertFailingSource(server, { name: 'Paused', isEnabled: false });
    const { failingSources } = await fetchEditorial(server);
    assert.deepEqual(failingSources, [{ id, kind, name, lastSuccessAt: null }]);
  });

  it('lists only the matches that are live', async () => {
    const editor = await createEditor(server);
    await createFixture(editor);
    const { id } = await createFixture(editor);
    await editor.patch(`/desk/matches/${id}`, { status: 'live' }).expect(200);
    const liveIds = (await fetchEditorial(server)).liveMatches.map((match) => match.id);
    assert.deepEqual(liveIds, [id]);
  });

  it('gives a moderator only the waiting posts', async () => {
    await insertPendingPost(server, await server.createUser());
    const moderator = await server.createUser({ role: 'moderator' });
    const { body } = await moderator.get('/desk/today').expect(200);
    assert.deepEqual([body.waitingPostCount, body.editorial], [1, null]);
  });
});

describe('the calendar status', () => {
  const server = useTestServer();
  const NEW_YEAR_2084 = '2027-04-14';

  async function fetchCalendarOn(date) {
    server.clock.set(fromNepalTime(date));
    return (await fetchEditorial(server)).calendar;
  }

  it('is absent 31 days before the new year', async () => {
    assert.equal(await fetchCalendarOn(addDays(NEW_YEAR_2084, -31)), null);
  });

  it('names the next year 30 days before it starts', async () => {
    const { year, startsOn, isConfirmed } = await fetchCalendarOn(addDays(NEW_YEAR_2084, -30));
    assert.deepEqual([year, startsOn, isConfirmed], [2084, NEW_YEAR_2084, false]);
  });

  it('still names an unconfirmed year after it starts', async () => {
    assert.equal((await fetchCalendarOn(addDays(NEW_YEAR_2084, 10))).year, 2084);
  });
});

describe('the activity of the week', () => {
  const server = useTestServer();
  const fetchCounts = async (kind) =>
    (await fetchEditorial(server)).activity.map((day) => day[kind]);
  const sendReaction = (member, story, type) =>
    member.put(`/stories/${story.id}/reaction`, { type }).expect(200);

  it('counts concurrent reactions under their date in Nepal', async () => {
    server.clock.set(fromNepalTime(TEST_DATE, '00:05'));
    const story = await insertStory(server);
    const members = await Promise.all(Array.from({ length: 8 }, () => server.createUser()));
    await Promise.all(members.map((member) => sendReaction(member, story, 'like')));
    assert.deepEqual(await fetchCounts('reactions'), [0, 0, 0, 0, 0, 0, 8]);
  });

  it('does not count a reaction that was changed and then cleared', async () => {
    const expectedCounts = await fetchCounts('reactions');
    const [story, member] = [await insertStory(server), await server.createUser()];
    for (const type of ['like', 'haha', null]) await sendReaction(member, story, type);
    assert.deepEqual(await fetchCounts('reactions'), expectedCounts);
  });

  it('counts votes', async () => {
    await sendVote(server.createGuest(), await insertPoll(server), 0).expect(200);
    assert.deepEqual(await fetchCounts('votes'), [0, 0, 0, 0, 0, 0, 1]);
  });

  it('counts a completion under the date of its pack', async () => {
    await insertStreak(server, { deviceId: 'first' }, 2);
    assert.deepEqual(await fetchCounts('packCompletions'), [0, 0, 0, 0, 1, 1, 0]);
  });

  it('keeps only the counters of the charted days', async () => {
    await insertStreak(server, { deviceId: 'second' }, 10);
    await server.runJob('deleteExpiredActivity');
    const oldest = await server.db.activityCount.findFirst({ orderBy: { date: 'asc' } });
    assert.deepEqual(oldest.date, new Date(addDays(TEST_DATE, -6)));
  });
});
