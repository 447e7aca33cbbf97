// What one ball means, and which combinations of runs, extras and dismissals cannot happen.
import { assertRule } from './scoringError.js';

export const EXTRA_TYPES = ['wides', 'noBalls', 'byes', 'legByes', 'penaltyRuns'];

export const DISMISSALS = {
  bowled: { label: 'bowled', isBowlersWicket: true },
  caught: { label: 'caught', isBowlersWicket: true, hasFielder: true },
  lbw: { label: 'lbw', isBowlersWicket: true },
  run_out: {
    label: 'run out',
    hasFielder: true,
    allowsNonStriker: true,
    allowsWide: true,
    allowsNoBall: true,
  },
  stumped: { label: 'stumped', isBowlersWicket: true, hasFielder: true, allowsWide: true },
  hit_wicket: { label: 'hit wicket', isBowlersWicket: true, allowsWide: true },
  obstructing: {
    label: 'obstructing the field',
    allowsNonStriker: true,
    allowsWide: true,
    allowsNoBall: true,
  },
  hit_twice: { label: 'hit the ball twice', allowsNoBall: true },
};

/** The ways in which a batter's innings ends between two balls. */
export const RETIREMENTS = {
  retired_hurt: { label: 'retired hurt' },
  retired_out: { label: 'retired out', isWicket: true },
  timed_out: { label: 'timed out', isWicket: true, isBeforeBatting: true },
  absent_hurt: { label: 'absent hurt', isBeforeBatting: true },
};

export const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);

export const isLegalBall = (ball) => ball.wides === 0 && ball.noBalls === 0;
export const isBoundary = (ball) => (ball.runs === 4 || ball.runs === 6) && !ball.isAllRun;
export const countTotalRuns = (ball) => ball.runs + sumBy(EXTRA_TYPES, (type) => ball[type]);
export const countConcededRuns = (ball) => ball.runs + ball.wides + ball.noBalls;

export function hasChangedEnds(ball) {
  // The first run of a wide or a no-ball is awarded, not run.
  const awardedRuns = ball.penaltyRuns + (isLegalBall(ball) ? 0 : 1);
  return (countTotalRuns(ball) - awardedRuns) % 2 === 1;
}

function formatBallRuns(ball) {
  const runs = countTotalRuns(ball);
  if (ball.wides) return runs === 1 ? 'wd' : `${runs}wd`;
  if (ball.noBalls) return runs === 1 ? 'nb' : `${runs}nb`;
  if (ball.penaltyRuns) return `${runs}p`;
  if (ball.byes) return `${runs}b`;
  if (ball.legByes) return `${runs}lb`;
  return String(runs);
}

/** Returns a ball's scorebook notation, such as "4", "2wd" or "1W", and its kind. */
export function summarizeBall(ball) {
  if (ball.wicket) return { label: `${countTotalRuns(ball) || ''}W`, kind: 'wicket' };
  return { label: formatBallRuns(ball), kind: isBoundary(ball) ? 'boundary' : 'other' };
}

function validateWicket(ball) {
  const { kind, batter } = ball.wicket;
  const { label, isBowlersWicket, allowsNonStriker, allowsWide, allowsNoBall } = DISMISSALS[kind];
  assertRule([ball.striker, ball.nonStriker].includes(batter), `${batter} is not batting.`);
  assertRule(allowsNonStriker || batter === ball.striker, `Only the striker can be out ${label}.`);
  assertRule(allowsWide || !ball.wides, `A batter cannot be out ${label} off a wide.`);
  assertRule(allowsNoBall || !ball.noBalls, `A batter cannot be out ${label} off a no-ball.`);
  const hasRuns = ball.runs + ball.byes + ball.legByes > 0 || ball.wides > 1;
  assertRule(!(isBowlersWicket && hasRuns), `No runs count when a batter is out ${label}.`);
}

/** Throws a ScoringError if `ball` is impossible in any match. */
export function validateBall(ball) {
  const runSources = [ball.runs, ball.wides, ball.byes, ball.legByes].filter(Boolean);
  assertRule(ball.striker !== ball.nonStriker, `${ball.striker} cannot bat at both ends.`);
  assertRule(!(ball.wides && ball.noBalls), 'A ball cannot be both a wide and a no-ball.');
  assertRule(
    runSources.length <= 1,
    'A ball can have only one of runs off the bat, wides, byes and leg byes.',
  );
  if (ball.wicket) validateWicket(ball);
}
