// Replays a match from its events (rules/schemas/matchEvent.js). Totals, the end of an innings and
// the result are all derived, so removing or replacing an event needs no logic of its own.
// `setup` is { teams, squads, overs, toss }. Innings come in pairs: a total, then its chase.
import {
  addPenaltyRuns,
  applyBall,
  applyRetirement,
  countBalls,
  countLegalBalls,
  createInnings,
  isInningsComplete,
} from './innings.js';
import { BALLS_PER_OVER, formatOvers, MAX_WICKETS } from './scores.js';
import { assertRule, ScoringError } from './scoringError.js';

const SUPER_OVER_WICKETS = 2;

export function createMatchState(setup) {
  return { setup, innings: [], pendingPenaltyRuns: [0, 0], declaredResult: null };
}

function getCompletedChase({ innings }) {
  const latest = innings.at(-1);
  return latest && latest.target !== null && isInningsComplete(latest) ? latest : null;
}

/** Level scores are not yet a result: the scorer starts a super over or declares a tie. */
export function areScoresLevel(state) {
  const chase = getCompletedChase(state);
  return chase !== null && chase.runs === chase.target - 1;
}

/** Returns `{ kind, winnerIndex, margin, method }`, or null while the match is undecided. */
export function getResult(state) {
  if (state.declaredResult) return state.declaredResult;
  const chase = getCompletedChase(state);
  if (!chase || areScoresLevel(state)) return null;

  const isTargetReached = chase.runs >= chase.target;
  const winnerIndex = isTargetReached ? chase.teamIndex : 1 - chase.teamIndex;
  const win = { winnerIndex, method: chase.isTargetRevised ? 'D/L' : null };
  if (chase.isSuperOver) return { ...win, kind: 'won_super_over', margin: null };
  return isTargetReached
    ? { ...win, kind: 'won_by_wickets', margin: chase.wicketLimit - chase.fallOfWickets.length }
    : { ...win, kind: 'won_by_runs', margin: chase.target - 1 - chase.runs };
}

function getNextConditions({ setup, innings }) {
  const previous = innings.at(-1);
  if (!previous) {
    const { winnerIndex, decision } = setup.toss;
    const teamIndex = decision === 'bat' ? winnerIndex : 1 - winnerIndex;
    return { teamIndex, ballLimit: setup.overs * BALLS_PER_OVER, target: null };
  }
  if (previous.target === null) {
    const { teamIndex, ballLimit, runs } = previous;
    return { teamIndex: 1 - teamIndex, ballLimit, target: runs + 1 };
  }
  // The side that chased bats first in the super over.
  return { teamIndex: previous.teamIndex, ballLimit: BALLS_PER_OVER, target: null };
}

/** Returns the innings of the next ball. During a break it is not yet in `state.innings`. */
export function getCurrentInnings(state) {
  const latest = state.innings.at(-1);
  if (latest && !isInningsComplete(latest)) return latest;

  const conditions = getNextConditions(state);
  const isSuperOver = state.innings.length >= 2;
  const wicketLimit = Math.min(
    isSuperOver ? SUPER_OVER_WICKETS : MAX_WICKETS,
    state.setup.squads[conditions.teamIndex].length - 1,
  );
  const innings = createInnings({ ...conditions, isSuperOver, wicketLimit });
  addPenaltyRuns(innings, state.pendingPenaltyRuns[innings.teamIndex]);
  return innings;
}

function openInnings(state) {
  assertRule(!getResult(state), 'The match is over.');
  const innings = getCurrentInnings(state);
  if (!state.innings.includes(innings)) {
    state.innings.push(innings);
    state.pendingPenaltyRuns[innings.teamIndex] = 0;
  }
  return innings;
}

/** A batter hurt by the last ball of an innings retires from that innings, not from the next. */
function getRetirementInnings(state, { kind, batter }) {
  const latest = state.innings.at(-1);
  return kind === 'retired_hurt' && latest?.crease.includes(batter) ? latest : openInnings(state);
}

function applyPenalty(state, { teamIndex, runs }) {
  const pair = state.innings.slice(state.innings.length % 2 === 0 ? -2 : -1);
  const innings = pair.find((candidate) => candidate.teamIndex === teamIndex);
  const chase = pair[1];
  if (innings) addPenaltyRuns(innings, runs);
  else state.pendingPenaltyRuns[teamIndex] += runs;
  if (chase && chase !== innings) chase.target += runs;
}

function reviseOversAndTarget(state, { overs, balls, target }) {
  const innings = openInnings(state);
  const bowledCount = countBalls(innings);
  innings.ballLimit = overs * BALLS_PER_OVER + balls;
  assertRule(!innings.isSuperOver, 'A super over cannot be revised.');
  assertRule(
    innings.ballLimit <= state.setup.overs * BALLS_PER_OVER,
    `The match has only ${state.setup.overs} overs a side.`,
  );
  assertRule(
    innings.ballLimit >= bowledCount,
    `${formatOvers(bowledCount)} overs have already been bowled.`,
  );
  if (target !== null && target !== innings.target) {
    assertRule(innings.target !== null, 'Only the side batting second has a target.');
    Object.assign(innings, { target, isTargetRevised: true });
  }
}

function applyMiscount(state, { ballCount }) {
  const over = state.innings.at(-1)?.overs.at(-1);
  assertRule(over, 'No over has started.');
  const bowledCount = countLegalBalls(over);
  assertRule(ballCount >= bowledCount, `This over already has ${bowledCount} legal balls.`);
  over.ballLimit = ballCount;
}

const EVENT_HANDLERS = {
  ball: (state, event) => applyBall(state.setup, openInnings(state), event),
  retirement: (state, event) =>
    applyRetirement(state.setup, getRetirementInnings(state, event), event),
  penalty: applyPenalty,
  revision: reviseOversAndTarget,
  miscount: applyMiscount,
  innings_end(state) {
    openInnings(state).isClosed = true;
  },
  result(state, { kind, winnerIndex, margin, method }) {
    state.declaredResult = { kind, winnerIndex, margin, method };
  },
};

/** Mutates `state`. After a ScoringError the state is unusable. */
export function applyEvent(state, event) {
  assertRule(!state.declaredResult, 'The result has been declared.');
  EVENT_HANDLERS[event.type](state, event);
}

/** Throws a ScoringError, with the `eventId` at fault, if any of `events` is impossible. */
export function replayMatch(setup, events) {
  const state = createMatchState(setup);
  for (const event of events) {
    try {
      applyEvent(state, event);
    } catch (error) {
      if (error instanceof ScoringError) error.eventId = event.id;
      throw error;
    }
  }
  return state;
}
