// One innings: its running totals, and the events that change them.
import {
  countTotalRuns,
  EXTRA_TYPES,
  hasChangedEnds,
  isBoundary,
  isLegalBall,
  RETIREMENTS,
  validateBall,
} from './balls.js';
import { BALLS_PER_OVER, formatOvers } from './scores.js';
import { assertRule } from './scoringError.js';

/** `conditions` holds teamIndex, isSuperOver, ballLimit, wicketLimit and target (or null). */
export function createInnings(conditions) {
  return {
    ...conditions,
    isTargetRevised: false,
    isClosed: false,
    runs: 0,
    extras: Object.fromEntries(EXTRA_TYPES.map((type) => [type, 0])),
    batters: [],
    // Who stands at the striker's and the bowler's end of the latest over; null is a vacancy.
    crease: [null, null],
    overs: [],
    fallOfWickets: [],
    partnerships: [],
  };
}

export const countLegalBalls = (over) => over.balls.filter(isLegalBall).length;
export const isOverComplete = (over) => countLegalBalls(over) >= over.ballLimit;
export const findBatter = (innings, name) => innings.batters.find((batter) => batter.name === name);

/** Counts the balls used of the innings' limit. A miscounted over still counts as one over. */
export function countBalls({ overs }) {
  const latestOver = overs.at(-1);
  if (!latestOver || isOverComplete(latestOver)) return overs.length * BALLS_PER_OVER;
  const ballsInOver = Math.min(countLegalBalls(latestOver), BALLS_PER_OVER - 1);
  return (overs.length - 1) * BALLS_PER_OVER + ballsInOver;
}

export function isInningsComplete(innings) {
  const absentBatters = innings.batters.filter(
    ({ dismissal }) => dismissal?.kind === 'absent_hurt',
  );
  return (
    innings.isClosed ||
    innings.fallOfWickets.length + absentBatters.length >= innings.wicketLimit ||
    (innings.target !== null && innings.runs >= innings.target) ||
    countBalls(innings) >= innings.ballLimit
  );
}

export function canBat(innings, name) {
  const dismissal = findBatter(innings, name)?.dismissal;
  return !dismissal || dismissal.kind === 'retired_hurt';
}

export function canBowl(innings, name) {
  const previousOver = innings.overs.findLast(isOverComplete);
  return !previousOver?.balls.some((ball) => ball.bowler === name);
}

/** Returns the players of the next ball. A null is a choice that the scorer has to make. */
export function getNextPlayers({ overs, crease }) {
  const over = overs.at(-1);
  if (!over || isOverComplete(over)) {
    return { striker: crease[1], nonStriker: crease[0], bowler: null };
  }
  return { striker: crease[0], nonStriker: crease[1], bowler: over.balls.at(-1).bowler };
}

function validateSquadMember({ teams, squads }, teamIndex, name) {
  assertRule(squads[teamIndex].includes(name), `${name} is not in the ${teams[teamIndex]} squad.`);
}

/** Returns the scorecard row of a batter who is new, is batting or resumes after an injury. */
function admitBatter(setup, innings, name) {
  validateSquadMember(setup, innings.teamIndex, name);
  assertRule(canBat(innings, name), `${name} is already out.`);
  if (!findBatter(innings, name)) {
    innings.batters.push({ name, runs: 0, balls: 0, fours: 0, sixes: 0 });
  }
  return Object.assign(findBatter(innings, name), { dismissal: null });
}

function dismissBatter(innings, name, dismissal) {
  findBatter(innings, name).dismissal = dismissal;
  innings.crease = innings.crease.map((batterName) => (batterName === name ? null : batterName));
}

function recordFallOfWicket(innings, batter) {
  const overs = formatOvers(countBalls(innings));
  innings.fallOfWickets.push({ batter, runs: innings.runs, overs });
}

function addToBatter(batter, ball) {
  batter.runs += ball.runs;
  if (!ball.wides) batter.balls += 1;
  if (isBoundary(ball)) batter[ball.runs === 4 ? 'fours' : 'sixes'] += 1;
}

function addToPartnership({ crease, partnerships }, ball) {
  if (crease.includes(null)) {
    partnerships.push({ batters: [ball.striker, ball.nonStriker], runs: 0, balls: 0 });
  }
  const partnership = partnerships.at(-1);
  partnership.runs += countTotalRuns(ball);
  if (isLegalBall(ball)) partnership.balls += 1;
}

function addToOver({ overs }, ball) {
  if (overs.length === 0 || isOverComplete(overs.at(-1))) {
    overs.push({ ballLimit: BALLS_PER_OVER, balls: [] });
  }
  overs.at(-1).balls.push(ball);
}

export function applyBall(setup, innings, ball) {
  const { striker, nonStriker, bowler, wicket } = ball;
  validateBall(ball);
  validateSquadMember(setup, 1 - innings.teamIndex, bowler);
  assertRule(canBowl(innings, bowler), `${bowler} cannot bowl two overs in a row.`);
  addToBatter(admitBatter(setup, innings, striker), ball);
  admitBatter(setup, innings, nonStriker);
  for (const name of innings.crease.filter(Boolean)) {
    assertRule(name === striker || name === nonStriker, `${name} is still batting.`);
  }

  addToPartnership(innings, ball);
  addToOver(innings, ball);
  innings.runs += countTotalRuns(ball);
  for (const type of EXTRA_TYPES) innings.extras[type] += ball[type];
  innings.crease = hasChangedEnds(ball) ? [nonStriker, striker] : [striker, nonStriker];
  if (wicket) {
    dismissBatter(innings, wicket.batter, { kind: wicket.kind, bowler, fielders: wicket.fielders });
    recordFallOfWicket(innings, wicket.batter);
  }
}

export function applyRetirement(setup, innings, { batter, kind }) {
  const { isWicket, isBeforeBatting } = RETIREMENTS[kind];
  if (isBeforeBatting) {
    assertRule(!findBatter(innings, batter), `${batter} has already batted.`);
  } else {
    // A vacancy may be filled by a batter who retires before the next ball.
    const isBatting = innings.crease.includes(batter) || innings.crease.includes(null);
    assertRule(isBatting, `${batter} is not batting.`);
  }
  admitBatter(setup, innings, batter);
  dismissBatter(innings, batter, { kind, bowler: null, fielders: [] });
  if (isWicket) recordFallOfWicket(innings, batter);
}

export function addPenaltyRuns(innings, runs) {
  innings.runs += runs;
  innings.extras.penaltyRuns += runs;
}
