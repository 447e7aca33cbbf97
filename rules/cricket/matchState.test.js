import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { sumBy } from './balls.js';
import { buildMatchReport } from './matchReport.js';
import { replayMatch } from './matchState.js';
import { applyOperation, replayOperation } from './operations.js';
import { renamePlayers } from './renaming.js';
import { playSteps, repeatStep, TEST_SETUP } from './testFixtures.js';

describe('an impossible event is refused with', () => {
  const cases = [
    ['A ball cannot be both a wide and a no-ball.', [{ wides: 1, noBalls: 1 }]],
    [
      'A ball can have only one of runs off the bat, wides, byes and leg byes.',
      [{ wides: 1, runs: 4 }],
    ],
    ['A batter cannot be out bowled off a no-ball.', [{ noBalls: 1, dismissal: 'bowled' }]],
    ['A batter cannot be out caught off a wide.', [{ wides: 1, dismissal: 'caught' }]],
    ['No runs count when a batter is out caught.', [{ runs: 2, dismissal: 'caught' }]],
    ['Only the striker can be out lbw.', [{ wicket: { kind: 'lbw', batter: 'N2' } }]],
    ['N5 is not batting.', [{ wicket: { kind: 'run_out', batter: 'N5' } }]],
    ['N1 cannot bat at both ends.', [{ nonStriker: 'N1' }]],
    ['O1 is not in the Nepal squad.', [{ striker: 'O1' }]],
    ['N3 is not in the Oman squad.', [{ bowler: 'N3' }]],
    ['N1 is already out.', [{ dismissal: 'bowled' }, { striker: 'N1' }]],
    ['N1 is still batting.', [0, { striker: 'N3' }]],
    ['O11 cannot bowl two overs in a row.', [...repeatStep(6, 0), { bowler: 'O11' }]],
    ['N1 has already batted.', [0, { type: 'retirement', kind: 'timed_out', batter: 'N1' }]],
    ['Only the side batting second has a target.', [{ type: 'revision', overs: 2, target: 9 }]],
    ['1.1 overs have already been bowled.', [...repeatStep(7, 0), { type: 'revision', overs: 1 }]],
    ['The match is over.', [...repeatStep(12, 0), 1, 0]],
    ['The result has been declared.', [{ type: 'result', kind: 'no_result' }, 0]],
  ];
  for (const [message, steps] of cases) {
    test(message, () => assert.throws(() => playSteps(steps), { message }));
  }
});

describe('in any match', () => {
  const setup = { ...TEST_SETUP, overs: 4 };
  const runs = fc.integer({ min: 1, max: 5 });
  const step = fc.oneof(
    { weight: 6, arbitrary: fc.integer({ min: 0, max: 6 }) },
    fc.record({ wides: runs }),
    fc.record({ noBalls: fc.constant(1), runs }),
    fc.record({ noBalls: fc.nat(1), byes: runs }),
    fc.record({ legByes: runs, penaltyRuns: fc.constantFrom(0, 5) }),
    fc.record({ dismissal: fc.constantFrom('bowled', 'caught', 'lbw', 'stumped', 'hit_wicket') }),
    fc.record({ dismissal: fc.constant('run_out'), runs }),
    fc.record({ type: fc.constant('penalty'), teamIndex: fc.nat(1), runs }),
  );
  const eventList = fc
    .array(step, { minLength: 1, maxLength: 90, size: 'max' })
    .map((steps) => playSteps(steps, { setup, stopsAtResult: true }).events);
  const checkMatches = (check) => fc.assert(fc.property(eventList, check), { seed: 2083 });
  const buildReport = (events) => buildMatchReport(replayMatch(setup, events));
  const checkInnings = (check) =>
    checkMatches((events) => buildReport(events).innings.forEach(check));

  test('a ball followed by undo changes nothing', () => {
    checkMatches((allEvents) => {
      const [events, event] = [allEvents.slice(0, -1), allEvents.at(-1)];
      const expected = buildReport(events);
      const eventsWithBall = applyOperation(events, { action: 'add', event });
      buildReport(eventsWithBall);
      const state = replayOperation(setup, eventsWithBall, { action: 'remove', event });
      assert.deepEqual(buildMatchReport(state), expected);
    });
  });

  test('adding a ball again changes nothing', () => {
    checkMatches((events) => {
      assert.deepEqual(applyOperation(events, { action: 'add', event: events[0] }), events);
    });
  });

  test("batters' runs and extras make the total", () => {
    checkInnings((innings) => {
      assert.equal(
        sumBy(innings.batters, (batter) => batter.runs) + innings.extras.total,
        innings.runs,
      );
    });
  });

  test("bowlers' runs, byes, leg byes and penalty runs make the total", () => {
    checkInnings(({ bowlers, extras, runs: total }) => {
      const fieldingExtras = extras.byes + extras.legByes + extras.penaltyRuns;
      assert.equal(sumBy(bowlers, (bowler) => bowler.runs) + fieldingExtras, total);
    });
  });
});

test("renaming a player leaves the other team's player of that name alone", () => {
  const setup = {
    ...TEST_SETUP,
    squads: [
      ['Khan', 'N2'],
      ['O1', 'Khan'],
    ],
  };
  const { events } = playSteps([0], { setup });
  const [ball] = renamePlayers(setup, events, [['A Khan', 'N2'], setup.squads[1]]);
  assert.deepEqual([ball.striker, ball.bowler], ['A Khan', 'Khan']);
});
