import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildMatchReport } from './matchReport.js';
import { replayOperation } from './operations.js';
import { playSteps, repeatStep, TEST_SETUP } from './testFixtures.js';

const NO_BALL = { noBalls: 1 };
const BOWLED = { dismissal: 'bowled' };
// The quota is two overs.
const SETUP = { ...TEST_SETUP, overs: 6 };

const getLatestScore = (state) => buildMatchReport(state).innings.at(-1).score;

/** Treats the earlier `steps` as stored and the last as newly entered. Returns the score. */
function enterLastStep(steps, setup = SETUP) {
  const { events } = playSteps(steps, { setup });
  const operation = { action: 'add', event: events.at(-1) };
  return getLatestScore(replayOperation(setup, events.slice(0, -1), operation));
}

function correctLastStep(steps, changes) {
  const { events } = playSteps(steps, { setup: SETUP });
  const operation = { action: 'replace', event: { ...events.at(-1), ...changes } };
  return getLatestScore(replayOperation(SETUP, events, operation));
}

describe('a free hit', () => {
  for (const dismissal of ['bowled', 'caught', 'lbw', 'stumped', 'hit_wicket']) {
    test(`refuses ${dismissal}`, () => {
      const message = `A batter cannot be out ${dismissal.replace('_', ' ')} on a free hit.`;
      assert.throws(() => enterLastStep([NO_BALL, { dismissal }]), { message });
    });
  }

  for (const dismissal of ['run_out', 'obstructing', 'hit_twice']) {
    test(`allows ${dismissal}`, () => {
      assert.equal(enterLastStep([NO_BALL, { dismissal }]), '1/1 (0.1)');
    });
  }

  test('carries over a wide', () => {
    assert.throws(() => enterLastStep([NO_BALL, { wides: 1 }, BOWLED]), /free hit/);
  });

  test('carries over another no-ball', () => {
    assert.throws(() => enterLastStep([NO_BALL, NO_BALL, BOWLED]), /free hit/);
  });

  test('refuses a stumping off a wide', () => {
    assert.throws(() => enterLastStep([NO_BALL, { wides: 1, dismissal: 'stumped' }]), /free hit/);
  });

  test('ends with a legal ball', () => {
    assert.equal(enterLastStep([NO_BALL, 0, BOWLED]), '1/1 (0.2)');
  });

  test('ends with the innings', () => {
    assert.equal(enterLastStep([NO_BALL, { type: 'innings_end' }, BOWLED]), '0/1 (0.1)');
  });

  test('refuses a correction that adds a forbidden dismissal', () => {
    const wicket = { kind: 'bowled', batter: 'N1', fielders: [] };
    assert.throws(() => correctLastStep([NO_BALL, 0], { wicket }), /free hit/);
  });

  test('allows a correction that keeps a stored forbidden dismissal', () => {
    assert.equal(correctLastStep([NO_BALL, BOWLED], { penaltyRuns: 5 }), '6/1 (0.1)');
  });
});

describe('the bowling quota', () => {
  const bowlOvers = (...bowlers) => bowlers.flatMap((bowler) => repeatStep(6, { bowler }));
  const fourOvers = bowlOvers('O1', 'O2', 'O1', 'O2');

  test('refuses an over beyond it', () => {
    const message = 'O1 has finished the 2-over quota.';
    assert.throws(() => enterLastStep([...fourOvers, { bowler: 'O1' }]), { message });
  });

  test("refuses finishing another bowler's over beyond it", () => {
    assert.throws(() => enterLastStep([...fourOvers, { bowler: 'O3' }, { bowler: 'O1' }]), /quota/);
  });

  test('is rounded up', () => {
    assert.equal(enterLastStep([...bowlOvers('O1', 'O2'), { bowler: 'O1' }]), '0/0 (2.1)');
  });

  test('is not lowered by revised overs', () => {
    const steps = [...bowlOvers('O1', 'O2'), { type: 'revision', overs: 3 }, { bowler: 'O1' }];
    assert.equal(enterLastStep(steps), '0/0 (2.1)');
  });

  test('does not count a shared over', () => {
    const sharedOver = [{ bowler: 'O3' }, ...repeatStep(5, { bowler: 'O1' })];
    const steps = [...sharedOver, ...bowlOvers('O2', 'O1', 'O2'), { bowler: 'O1' }];
    assert.equal(enterLastStep(steps), '0/0 (4.1)');
  });

  test('lapses when nobody else can bowl', () => {
    const setup = { ...SETUP, squads: [SETUP.squads[0], ['O1', 'O2']] };
    assert.equal(enterLastStep([...fourOvers, { bowler: 'O1' }], setup), '0/0 (4.1)');
  });

  test('does not apply to a super over', () => {
    const tiedMatch = repeatStep(24, 0);
    assert.equal(enterLastStep([...tiedMatch, { bowler: 'N11' }], TEST_SETUP), '0/0 (0.1)');
  });

  test('lets a bowler finish a stored over that is beyond it', () => {
    assert.equal(enterLastStep([...fourOvers, { bowler: 'O1' }, { bowler: 'O1' }]), '0/0 (4.2)');
  });

  test('does not apply to a correction', () => {
    assert.equal(correctLastStep([...fourOvers, { bowler: 'O3' }], { bowler: 'O1' }), '0/0 (4.1)');
  });
});
