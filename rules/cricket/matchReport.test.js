import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildMatchReport } from './matchReport.js';
import { formatSituation } from './statusText.js';
import { playSteps, repeatStep, TEST_SETUP } from './testFixtures.js';

const BOWLED = { dismissal: 'bowled' };
const TWELVE_SINGLES = repeatStep(12, 1);
const TIED_MATCH = [...TWELVE_SINGLES, ...TWELVE_SINGLES];

const buildReport = (steps, options) => buildMatchReport(playSteps(steps, options).state);
const buildFirstInnings = (steps) => buildReport(steps).innings[0];
const getStriker = (steps) =>
  buildReport(steps).liveSummary.batters.find((batter) => batter.isOnStrike).name;
const retireBatter = (kind, batter = 'N1') => ({ type: 'retirement', kind, batter });

describe('the score', () => {
  const cases = [
    ['counts runs, wickets and overs', [4, 1, BOWLED], '5/1 (0.3)'],
    ['does not count a wide or a no-ball as a ball', [{ wides: 1 }, { noBalls: 1 }], '2/0 (0)'],
    ['counts a bye as a ball', [{ byes: 2 }], '2/0 (0.1)'],
    ['omits the wickets of a side that is all out', repeatStep(10, BOWLED), '0 (1.4)'],
    ['does not count retired hurt as a wicket', [0, retireBatter('retired_hurt')], '0/0 (0.1)'],
    ['counts retired out as a wicket', [0, retireBatter('retired_out')], '0/1 (0.1)'],
    [
      'counts a seven-ball over as one over',
      [...repeatStep(6, 1), { type: 'miscount', ballCount: 7 }, 1],
      '7/0 (1)',
    ],
    [
      'counts a five-ball over as one over',
      [...repeatStep(5, 1), { type: 'miscount', ballCount: 5 }],
      '5/0 (1)',
    ],
  ];
  for (const [title, steps, expected] of cases) {
    test(title, () => assert.equal(buildReport(steps).scores[0], expected));
  }

  test('goes to the other side when the toss winner fields', () => {
    const setup = { ...TEST_SETUP, toss: { winnerIndex: 0, decision: 'field' } };
    assert.deepEqual(buildReport([4], { setup }).scores, ['', '4/0 (0.1)']);
  });

  test('starts with the penalty runs awarded before a side batted', () => {
    const steps = [{ type: 'penalty', teamIndex: 1, runs: 5 }, ...TWELVE_SINGLES, 1];
    assert.equal(buildReport(steps).scores[1], '6/0 (0.1)');
  });
});

describe('the strike', () => {
  const cases = [
    ['changes on a single', [1], 'N2'],
    ['stays on a boundary', [4], 'N1'],
    ['stays on a wide', [{ wides: 1 }], 'N1'],
    ['changes on a wide with a run', [{ wides: 2 }], 'N2'],
    ['changes on a bye off a no-ball', [{ noBalls: 1, byes: 1 }], 'N2'],
    ['stays on penalty runs', [{ penaltyRuns: 5 }], 'N1'],
    ['changes at the end of an over', repeatStep(6, 0), 'N2'],
    ['stays after a single off the last ball', [...repeatStep(5, 0), 1], 'N1'],
  ];
  for (const [title, steps, expected] of cases) {
    test(title, () => assert.equal(getStriker(steps), expected));
  }
});

describe('the scorecard', () => {
  test('a batter faces a no-ball but not a wide', () => {
    assert.equal(buildFirstInnings([{ wides: 1 }, { noBalls: 1 }]).batters[0].balls, 1);
  });

  test('a four that was run is not a boundary', () => {
    assert.equal(buildFirstInnings([4, { runs: 4, isAllRun: true }]).batters[0].fours, 1);
  });

  test('a bowler concedes wides and no-balls, but not byes or penalty runs', () => {
    const steps = [{ wides: 2 }, { noBalls: 1, byes: 4 }, { legByes: 1 }, { penaltyRuns: 5 }];
    assert.equal(buildFirstInnings(steps).bowlers[0].runs, 3);
  });

  test("a run-out is not the bowler's wicket", () => {
    assert.equal(buildFirstInnings([{ dismissal: 'run_out' }, BOWLED]).bowlers[0].wickets, 1);
  });

  test('leg byes keep a maiden and a wide spoils one', () => {
    const steps = [{ legByes: 1 }, ...repeatStep(5, 0), { wides: 1 }, ...repeatStep(6, 0)];
    assert.deepEqual(
      buildFirstInnings(steps).bowlers.map(({ maidens }) => maidens),
      [1, 0],
    );
  });

  test("an over shared by two bowlers is nobody's maiden", () => {
    const { bowlers } = buildFirstInnings([0, 0, 0, { bowler: 'O1' }, 0, 0]);
    assert.deepEqual(
      bowlers.map(({ maidens }) => maidens),
      [0, 0],
    );
  });

  test('a wicket records the score at which it fell', () => {
    assert.deepEqual(buildFirstInnings([4, 1, BOWLED]).fallOfWickets, [
      { batter: 'N2', runs: 5, overs: '0.3' },
    ]);
  });

  test('a wicket starts a new partnership', () => {
    assert.deepEqual(buildFirstInnings([4, { wides: 1 }, BOWLED, 2]).partnerships, [
      { batters: ['N1', 'N2'], runs: 5, balls: 2 },
      { batters: ['N3', 'N2'], runs: 2, balls: 1 },
    ]);
  });

  test('a batter who retired hurt resumes the same innings', () => {
    const wicket = { kind: 'bowled', batter: 'N3' };
    const steps = [
      4,
      retireBatter('retired_hurt'),
      { striker: 'N3', wicket },
      { striker: 'N1', runs: 2 },
    ];
    const { runs, dismissal } = buildFirstInnings(steps).batters[0];
    assert.deepEqual({ runs, dismissal }, { runs: 6, dismissal: null });
  });
});

describe('the status', () => {
  const revision = { type: 'revision', overs: 1, target: 9 };
  const cases = [
    ['upcoming', 'Nepal won the toss and chose to bat', []],
    ['live', 'Oman need 13 from 12 balls', TWELVE_SINGLES],
    ['live', 'Oman need 2 from 1 ball', TIED_MATCH.slice(1)],
    [
      'live',
      'Oman need 1 from 12 balls',
      [retireBatter('absent_hurt', 'N11'), ...repeatStep(9, BOWLED)],
    ],
    [
      'live',
      'Oman need 17 from 11 balls',
      [...TWELVE_SINGLES, 1, { type: 'penalty', teamIndex: 0, runs: 5 }],
    ],
    ['live', 'Oman need 5 from 12 balls', [4, { type: 'innings_end' }]],
    ['live', 'Scores level', TIED_MATCH],
    ['live', 'Oman bat first in the super over', [...TIED_MATCH, 1]],
    ['live', 'Nepal bat first in the super over', [...TIED_MATCH, ...TWELVE_SINGLES, 1]],
    ['finished', 'Oman won by 9 wickets', [...TWELVE_SINGLES, BOWLED, 6, 6, { wides: 1 }]],
    ['finished', 'Nepal won by 1 run', [...TIED_MATCH.slice(1), 0]],
    ['finished', 'Nepal won by 2 runs (D/L)', [...TWELVE_SINGLES, revision, ...repeatStep(6, 1)]],
    ['finished', 'Match tied, Nepal won the super over', [...TIED_MATCH, BOWLED, BOWLED, 1]],
    ['finished', 'Match tied', [...TIED_MATCH, { type: 'result', kind: 'tie' }]],
    ['finished', 'No result', [1, { type: 'result', kind: 'no_result' }]],
  ];
  for (const [expectedStatus, expectedText, steps] of cases) {
    test(`is ${expectedStatus} with "${expectedText}"`, () => {
      const { status, statusText } = buildReport(steps);
      assert.deepEqual([status, statusText], [expectedStatus, expectedText]);
    });
  }

  test('reads in Nepali', () => {
    const { situation } = buildReport(TWELVE_SINGLES);
    assert.equal(
      formatSituation(situation, TEST_SETUP.teams, 'ne'),
      'ओमानलाई १२ बलमा १३ रन चाहिन्छ',
    );
  });
});
