import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { playSteps, repeatStep, TEST_SETUP } from '@sarsarti/rules/cricket/testFixtures.js';
import { insertEvents } from '../../backend/src/lib/matches/scoring.js';
import { buildOpeningBall, createFixture, createScoredMatch } from '../support/matches.js';
import { useTestServer } from '../support/useTestServer.js';

describe('matches', () => {
  const server = useTestServer();
  let editor;
  before(async () => {
    editor = await server.createUser({ role: 'editor' });
  });

  const getMatch = async (id, query) =>
    (await server.createGuest().get(`/matches/${id}`, query).expect(200)).body;
  const patchMatch = (id, changes) => editor.patch(`/desk/matches/${id}`, changes);
  const postEvent = (id, event) => editor.post(`/desk/matches/${id}/events`, event);

  describe('the list', () => {
    test('has live matches, then fixtures by time, then results', async () => {
      const finished = await createFixture(editor, { startsAt: '2027-01-06T00:00:00Z' });
      const later = await createFixture(editor, { startsAt: '2027-02-02T00:00:00Z' });
      const earlier = await createFixture(editor, { startsAt: '2027-02-01T00:00:00Z' });
      const live = await createScoredMatch(editor, [1]);
      await patchMatch(finished.id, { status: 'finished' });

      const { body } = await server.createGuest().get('/matches').expect(200);
      assert.deepEqual(
        body.items.map(({ id }) => id),
        [live.id, earlier.id, later.id, finished.id],
      );
    });

    test('pages through every result', async () => {
      const row = { teams: ['A', 'B'], startsAt: new Date(0), status: 'finished' };
      await server.db.match.createMany({ data: repeatStep(25, row) });
      const { body: firstPage } = await editor.get('/matches');
      const { body: secondPage } = await editor.get('/matches', { cursor: firstPage.nextCursor });
      assert.equal(firstPage.items.length + secondPage.items.length, await server.db.match.count());
    });
  });

  describe('a fixture', () => {
    test('needs two different teams', async () => {
      const fields = { teams: ['Nepal', ' nepal'], startsAt: '2027-02-01T00:00:00Z' };
      const { body } = await editor.post('/desk/matches', fields).expect(400);
      assert.deepEqual(body.error.fields, { 'teams.1': 'A team cannot play itself.' });
    });

    test('cannot be changed by a moderator', async () => {
      const { id } = await createFixture(editor);
      const moderator = await server.createUser({ role: 'moderator' });
      await moderator.patch(`/desk/matches/${id}`, { status: 'live' }).expect(403);
    });

    test('is gone once deleted', async () => {
      const { id } = await createScoredMatch(editor, [1]);
      await editor.delete(`/desk/matches/${id}`).expect(204);
      await editor.get(`/matches/${id}`).expect(404);
    });
  });

  describe('quick entry', () => {
    test('changes only the given fields, and raises the version', async () => {
      const match = await createFixture(editor, { title: 'Final', venue: 'Kirtipur' });
      const changes = { scores: ['182/4 (18.2)', ''], status: 'live', statusText: 'Nepal batting' };
      const { body } = await patchMatch(match.id, changes).expect(200);
      assert.deepEqual(body, { ...match, ...changes, version: match.version + 1 });
    });

    for (const score of [
      '१८२/४ (१८.२)',
      '182-4 in 18.2 overs',
      ' 182 / 4 (18.2 ov) ',
      '182/4 18.2',
    ]) {
      test(`reads "${score}" as 182/4 (18.2)`, async () => {
        const { id } = await createFixture(editor);
        const { body } = await patchMatch(id, { scores: [score, ''] }).expect(200);
        assert.equal(body.scores[0], '182/4 (18.2)');
      });
    }

    for (const score of ['4/182 (18.2)', '182/4 (18.7)']) {
      test(`refuses ${score}`, async () => {
        const { id } = await createFixture(editor);
        const { body } = await patchMatch(id, { scores: ['', score] }).expect(400);
        assert.match(body.error.fields['scores.1'], /at most 10 wickets/);
      });
    }

    test('of a status text keeps the scorecard', async () => {
      const { id } = await createScoredMatch(editor, [4]);
      await patchMatch(id, { statusText: 'Rain stops play' });
      const { statusText, situation, innings } = await getMatch(id);
      assert.deepEqual([statusText, situation, innings.length], ['Rain stops play', null, 1]);
    });

    test('of a result keeps the scorecard', async () => {
      const { id, scores } = await createScoredMatch(editor, [4]);
      await patchMatch(id, { scores, status: 'finished', statusText: 'Abandoned' }).expect(200);
      assert.equal((await getMatch(id)).innings.length, 1);
    });

    test('lasts until the next ball', async () => {
      const { id } = await createScoredMatch(editor, [4]);
      await patchMatch(id, { scores: ['99/9', ''] });
      const { body } = await postEvent(id, buildOpeningBall('next', { runs: 2 }));
      assert.equal(body.scores[0], '6/0 (0.2)');
    });
  });

  describe('scoring', () => {
    test('needs squads and a toss', async () => {
      const { id } = await createFixture(editor);
      await postEvent(id, buildOpeningBall('first')).expect(409);
    });

    test('computes the result', async () => {
      const { status, statusText } = await createScoredMatch(editor, [...repeatStep(12, 0), 4]);
      assert.deepEqual([status, statusText], ['finished', 'Oman won by 10 wickets']);
    });

    test('counts a ball once, however many times it arrives', async () => {
      const { id } = await createScoredMatch(editor);
      const balls = repeatStep(5, buildOpeningBall('first', { runs: 4 }));
      await Promise.all(balls.map((ball) => postEvent(id, ball).expect(200)));
      assert.equal((await getMatch(id)).scores[0], '4/0 (0.1)');
    });

    test('refuses the second of two scorers who enter the same ball', async () => {
      const { id } = await createScoredMatch(editor);
      const postFirstBall = (eventId) =>
        postEvent(id, buildOpeningBall(eventId)).query({ index: 0 });
      const responses = await Promise.all([postFirstBall('a'), postFirstBall('b')]);
      assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
    });

    test('refuses an impossible ball with the cause, and changes nothing', async () => {
      const { id } = await createScoredMatch(editor, [4]);
      const { body: expected } = await editor.get(`/desk/matches/${id}`);
      const ball = buildOpeningBall('bad', { noBalls: 1, wicket: { kind: 'lbw', batter: 'N1' } });
      const { body } = await postEvent(id, ball).expect(422);
      assert.equal(body.error.message, 'A batter cannot be out lbw off a no-ball.');
      assert.deepEqual((await editor.get(`/desk/matches/${id}`)).body, expected);
    });

    test('refuses a dismissal that a free hit forbids', async () => {
      const { id } = await createScoredMatch(editor, [{ noBalls: 1 }]);
      const ball = buildOpeningBall('bad', { wicket: { kind: 'lbw', batter: 'N1' } });
      await postEvent(id, ball).expect(422, /A batter cannot be out lbw on a free hit/);
    });

    test('continues a stored match that has a batter bowled on a free hit', async () => {
      const { id } = await createScoredMatch(editor);
      const { events } = playSteps([{ noBalls: 1 }, { dismissal: 'bowled' }, 4]);
      await insertEvents(server.services, id, events.slice(0, -1));
      const { body } = await postEvent(id, events.at(-1)).expect(200);
      assert.equal(body.scores[0], '5/1 (0.2)');
    });

    test('undo restores everything but the version', async () => {
      const { id } = await createScoredMatch(editor, [4]);
      const expected = await getMatch(id);
      await postEvent(id, buildOpeningBall('six', { runs: 6 }));
      await editor.delete(`/desk/matches/${id}/events/six`).expect(200);
      assert.deepEqual(await getMatch(id), { ...expected, version: expected.version + 2 });
    });

    test('a delayed retry does not bring back an undone ball', async () => {
      const { id } = await createScoredMatch(editor, [4, 6]);
      await editor.delete(`/desk/matches/${id}/events/event-1`);
      const { body } = await postEvent(id, buildOpeningBall('event-1', { runs: 6 })).expect(200);
      assert.equal(body.scores[0], '4/0 (0.1)');
    });

    test('corrects an earlier ball', async () => {
      const { id } = await createScoredMatch(editor, [4, 2, 0]);
      const ball = buildOpeningBall('event-0', { runs: 6 });
      const { body } = await editor.put(`/desk/matches/${id}/events/event-0`, ball).expect(200);
      assert.deepEqual(
        body.liveSummary.recentBalls.map(({ label }) => label),
        ['6', '2', '0'],
      );
    });

    test('refuses a correction that makes a later ball impossible', async () => {
      const { id } = await createScoredMatch(editor, [0, 2]);
      const ball = buildOpeningBall('event-0', { wicket: { kind: 'bowled', batter: 'N1' } });
      const { body } = await editor.put(`/desk/matches/${id}/events/event-0`, ball).expect(422);
      assert.match(body.error.message, /later entry impossible: N1 is already out/);
    });

    test("correcting a name in the squad keeps that player's runs", async () => {
      const { id } = await createScoredMatch(editor, [4]);
      const squads = [TEST_SETUP.squads[0].with(0, 'Prabin'), TEST_SETUP.squads[1]];
      await editor.put(`/desk/matches/${id}/setup`, { ...TEST_SETUP, squads }).expect(200);
      await postEvent(id, buildOpeningBall('next', { striker: 'Prabin', runs: 2 })).expect(200);
      const { name, runs } = (await getMatch(id)).innings[0].batters[0];
      assert.deepEqual([name, runs], ['Prabin', 6]);
    });

    test('refuses a toss that contradicts the balls already scored', async () => {
      const { id } = await createScoredMatch(editor, [4]);
      const toss = { winnerIndex: 1, decision: 'bat' };
      await editor.put(`/desk/matches/${id}/setup`, { ...TEST_SETUP, toss }).expect(422);
    });
  });

  describe('a scorecard requested by version', () => {
    test('is served from memory the second time', async () => {
      const { id, version } = await createScoredMatch(editor, [4]);
      await getMatch(id, { version });
      await server.db.match.update({ where: { id }, data: { title: 'Changed in the database' } });
      assert.equal((await getMatch(id, { version })).title, null);
    });

    test('is read again for a newer version', async () => {
      const { id, version } = await createScoredMatch(editor, [4]);
      await getMatch(id, { version: version + 1 });
      await postEvent(id, buildOpeningBall('next', { runs: 2 }));
      assert.equal((await getMatch(id, { version: version + 1 })).innings[0].runs, 6);
    });

    test('is a 404 for an unknown match', async () => {
      await editor.get('/matches/unknown', { version: 1 }).expect(404);
    });
  });
});
