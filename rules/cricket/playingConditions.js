// The free hit and the bowling quota. They differ between eras and competitions, so they apply to
// what a scorer enters now, and never to a stored or an imported match.
import { DISMISSALS } from './balls.js';
import { canBowl, getNextPlayers, isOverComplete } from './innings.js';
import { listBalls } from './scorecard.js';
import { assertRule } from './scoringError.js';

const MIN_BOWLER_COUNT = 5;

/** Whether the next ball is a free hit, which follows a no-ball and carries over wides. */
export function isFreeHit(innings) {
  const previousBall = listBalls(innings).findLast((ball) => !ball.wides);
  return Boolean(previousBall?.noBalls);
}

/** A free hit allows only the dismissals that a no-ball does, even if it is a wide. */
export const isAllowedOnFreeHit = ({ wicket }) =>
  !wicket || Boolean(DISMISSALS[wicket.kind].allowsNoBall);

// Revised overs are ignored: a bowler may have passed the reduced quota before the rain.
const getBowlingQuota = (setup) => Math.ceil(setup.overs / MIN_BOWLER_COUNT);

/** An over that two bowlers shared counts for neither. */
function countFullOvers(innings, name) {
  const isOwnOver = (over) => over.balls.every((ball) => ball.bowler === name);
  return innings.overs.filter(isOverComplete).filter(isOwnOver).length;
}

/** Returns who may bowl the next ball. */
export function listAvailableBowlers(setup, innings) {
  const bowlers = setup.squads[1 - innings.teamIndex].filter((name) => canBowl(innings, name));
  const currentBowler = getNextPlayers(innings).bowler;
  const bowlersWithinQuota = bowlers.filter(
    (name) => name === currentBowler || countFullOvers(innings, name) < getBowlingQuota(setup),
  );
  // A small squad could otherwise not finish the innings.
  return bowlersWithinQuota.length > 0 ? bowlersWithinQuota : bowlers;
}

export function validateFreeHit(innings, ball) {
  if (isAllowedOnFreeHit(ball)) return;
  const { label } = DISMISSALS[ball.wicket.kind];
  assertRule(!isFreeHit(innings), `A batter cannot be out ${label} on a free hit.`);
}

export function validateBowlingQuota(setup, innings, { bowler }) {
  assertRule(
    listAvailableBowlers(setup, innings).includes(bowler),
    `${bowler} has finished the ${getBowlingQuota(setup)}-over quota.`,
  );
}
