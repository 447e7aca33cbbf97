// Matches for tests: Nepal (N1 to N11) bat first against Oman (O1 to O11), two overs a side.
import { playSteps, TEST_SETUP } from '@sarsarti/rules/cricket/testFixtures.js';
import { TEST_START_TIME } from './clock.js';

export async function createFixture(editor, fields) {
  const body = { teams: TEST_SETUP.teams, startsAt: TEST_START_TIME, ...fields };
  return (await editor.post('/desk/matches', body).expect(201)).body;
}

/** Creates a match, scores `steps` (see playSteps) through the API and returns the match. */
export async function createScoredMatch(editor, steps = [], setup = TEST_SETUP) {
  const { id } = await createFixture(editor);
  let response = await editor.put(`/desk/matches/${id}/setup`, setup).expect(200);
  for (const event of playSteps(steps, { setup }).events) {
    response = await editor.post(`/desk/matches/${id}/events`, event).expect(200);
  }
  return response.body;
}

/** A ball of the first over, with the openers at their starting ends. */
export function buildOpeningBall(id, fields) {
  return { id, type: 'ball', striker: 'N1', nonStriker: 'N2', bowler: 'O11', ...fields };
}

/** Returns a Cricsheet innings of one over, with a delivery for each number in `runsByBall`. */
export function buildCricsheetInnings(team, runsByBall) {
  const deliveries = runsByBall.map((runs) => ({
    batter: `${team[0]}1`,
    non_striker: `${team[0]}2`,
    bowler: team === 'Nepal' ? 'O11' : 'N11',
    runs: { batter: runs, extras: 0, total: runs },
  }));
  return { team, overs: [{ over: 0, deliveries }] };
}

/** A one-over match in Cricsheet's format, which Nepal win by 6 runs. */
export function buildCricsheetFile() {
  return {
    info: {
      balls_per_over: 6,
      city: 'Kirtipur',
      dates: ['2026-11-02'],
      event: { name: 'Test Cup', match_number: 1 },
      match_type: 'T20',
      outcome: { winner: 'Nepal', by: { runs: 6 } },
      overs: 1,
      players: { Nepal: [...TEST_SETUP.squads[0]], Oman: [...TEST_SETUP.squads[1]] },
      teams: ['Nepal', 'Oman'],
      toss: { winner: 'Oman', decision: 'field' },
    },
    innings: [
      buildCricsheetInnings('Nepal', [4, 0, 6, 0, 2, 0]),
      { ...buildCricsheetInnings('Oman', [0, 2, 0, 4, 0, 0]), target: { overs: 1, runs: 13 } },
    ],
  };
}
