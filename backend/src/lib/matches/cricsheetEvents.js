// Converts a parsed Cricsheet file to the events that a scorer would have entered, and checks each
// against the laws. A file that contradicts itself throws a ScoringError that says where.
import { RETIREMENTS, sumBy } from '@sarsarti/rules/cricket/balls.js';
import { countBalls, isInningsComplete } from '@sarsarti/rules/cricket/innings.js';
import {
  applyEvent,
  areScoresLevel,
  createMatchState,
  getCurrentInnings,
  getResult,
} from '@sarsarti/rules/cricket/matchState.js';
import { BALLS_PER_OVER, formatOvers } from '@sarsarti/rules/cricket/scores.js';
import { assertRule, ScoringError } from '@sarsarti/rules/cricket/scoringError.js';
import { matchEventSchema, MAX_MATCH_EVENTS } from '@sarsarti/rules/schemas/matchEvent.js';
import { parseInput } from '../validation.js';

function getTeamIndex(teams, name) {
  assertRule(teams.includes(name), `${name} is not one of info.teams.`);
  return teams.indexOf(name);
}

function buildSetup({ teams, players, overs, toss }) {
  const squads = teams.map((team) => {
    assertRule(Object.hasOwn(players, team), `info.players has no squad for ${team}.`);
    return players[team];
  });
  const winnerIndex = getTeamIndex(teams, toss.winner);
  return { overs, squads, toss: { winnerIndex, decision: toss.decision } };
}

function appendEvent({ state, events }, fields) {
  assertRule(events.length < MAX_MATCH_EVENTS, `A match holds ${MAX_MATCH_EVENTS} entries.`);
  const event = parseInput(matchEventSchema, { id: `import-${events.length}`, ...fields });
  applyEvent(state, event);
  events.push(event);
}

function runAtLocation(location, operation) {
  try {
    operation();
  } catch (error) {
    if (error instanceof ScoringError) error.message = `${location}: ${error.message}`;
    throw error;
  }
}

function appendDelivery(scorebook, delivery) {
  const { bowler, runs, extras, wickets } = delivery;
  // Cricsheet lists retirements among a delivery's wickets.
  const isRetirement = ({ kind }) => kind in RETIREMENTS;
  const [wicket, secondWicket] = wickets.filter((each) => !isRetirement(each));
  assertRule(!secondWicket, 'Only one batter can be out off one ball.');
  appendEvent(scorebook, {
    type: 'ball',
    striker: delivery.batter,
    nonStriker: delivery.non_striker,
    bowler,
    runs: runs.batter,
    isAllRun: runs.non_boundary,
    wides: extras.wides,
    noBalls: extras.noballs,
    byes: extras.byes,
    legByes: extras.legbyes,
    penaltyRuns: extras.penalty,
    wicket: wicket?.isCaughtByBowler ? { ...wicket, fielders: [bowler] } : wicket,
  });
  for (const { kind, batter } of wickets.filter(isRetirement)) {
    appendEvent(scorebook, { type: 'retirement', kind, batter });
  }
}

function appendOver(scorebook, { over, deliveries }, { inningsIndex, miscount }) {
  const { state } = scorebook;
  const innings = state.innings[inningsIndex];
  const ballCount = innings ? countBalls(innings) : 0;
  assertRule(
    ballCount === over * BALLS_PER_OVER,
    `It follows ${formatOvers(ballCount)} overs, so a delivery is missing or repeated.`,
  );
  for (const [index, delivery] of deliveries.entries()) {
    const latest = state.innings[inningsIndex];
    assertRule(!latest || !isInningsComplete(latest), 'A delivery follows the end of the innings.');
    appendDelivery(scorebook, delivery);
    if (miscount && index === 0) {
      appendEvent(scorebook, { type: 'miscount', ballCount: miscount.balls });
    }
  }
}

function appendRevision(scorebook, { target, overs }, outcome) {
  const innings = getCurrentInnings(scorebook.state);
  const deliveries = overs.flatMap((over) => over.deliveries);
  const runsBeforeLastBall = sumBy(deliveries.slice(0, -1), ({ runs }) => runs.total);
  // When rain ends a chase, the file gives the par score, which the side may have passed earlier.
  if (innings.isSuperOver || runsBeforeLastBall >= target.runs) return;

  const overCount = Math.floor(target.overs);
  const balls = Math.round((target.overs - overCount) * 10);
  const isShortened = overCount * BALLS_PER_OVER + balls !== innings.ballLimit;
  const isRainAffected = Boolean(outcome.method) || outcome.result === 'no result';
  const revisedTarget = isRainAffected && target.runs !== innings.target ? target.runs : null;
  if (isShortened || revisedTarget) {
    appendEvent(scorebook, { type: 'revision', overs: overCount, balls, target: revisedTarget });
  }
}

function closeInnings(scorebook, inningsIndex) {
  const innings = scorebook.state.innings[inningsIndex];
  if (!innings || !isInningsComplete(innings)) appendEvent(scorebook, { type: 'innings_end' });
}

function appendInnings(scorebook, innings, { inningsIndex, outcome }) {
  if (inningsIndex > 0) closeInnings(scorebook, inningsIndex - 1);
  const { teams } = scorebook.state.setup;
  const { teamIndex } = getCurrentInnings(scorebook.state);
  assertRule(innings.team === teams[teamIndex], `${teams[teamIndex]} should be batting.`);
  const appendPenalty = (runs) =>
    runs && appendEvent(scorebook, { type: 'penalty', teamIndex, runs });

  if (innings.target) appendRevision(scorebook, innings, outcome);
  for (const batter of innings.absent_hurt) {
    appendEvent(scorebook, { type: 'retirement', kind: 'absent_hurt', batter });
  }
  appendPenalty(innings.penalty_runs.pre);
  for (const over of innings.overs) {
    const miscount = innings.miscounted_overs[over.over];
    runAtLocation(`Over ${over.over + 1}`, () =>
      appendOver(scorebook, over, { inningsIndex, miscount }),
    );
  }
  appendPenalty(innings.penalty_runs.post);
}

function convertOutcome(
  teams,
  { winner, by, result, eliminator, bowl_out: bowlOutWinner, method },
) {
  const buildWin = (kind, team, details) => ({
    kind,
    winnerIndex: getTeamIndex(teams, team),
    ...details,
  });
  if (eliminator) return buildWin('won_super_over', eliminator);
  if (bowlOutWinner) return buildWin('awarded', bowlOutWinner, { method: 'bowl-out' });
  if (!winner) return { kind: result === 'tie' ? 'tie' : 'no_result', method };
  if (by.runs) return buildWin('won_by_runs', winner, { margin: by.runs, method });
  if (by.wickets) return buildWin('won_by_wickets', winner, { margin: by.wickets, method });
  return buildWin('awarded', winner);
}

/** Declares a result that the deliveries cannot give, and checks any other against them. */
function appendResult(scorebook, { info, innings }) {
  const { state } = scorebook;
  const stated = convertOutcome(info.teams, info.outcome);
  const isUmpiresDecision = stated.method || ['no_result', 'awarded'].includes(stated.kind);
  if (!isUmpiresDecision) closeInnings(scorebook, innings.length - 1);

  // A tied super over was once decided on boundaries.
  const isTie = areScoresLevel(state) && ['tie', 'won_super_over'].includes(stated.kind);
  if (isUmpiresDecision || isTie) {
    appendEvent(scorebook, { type: 'result', ...stated });
    return;
  }
  const computed = getResult(state);
  assertRule(
    ['kind', 'winnerIndex', 'margin'].every((name) => computed?.[name] === (stated[name] ?? null)),
    'The deliveries do not give the result in info.outcome. The file may be incomplete.',
  );
}

/** Returns `{ setup, events, state }`. */
export function convertCricsheet(file) {
  const { teams, outcome } = file.info;
  const setup = buildSetup(file.info);
  const scorebook = { state: createMatchState({ ...setup, teams }), events: [] };
  for (const [inningsIndex, innings] of file.innings.entries()) {
    runAtLocation(`Innings ${inningsIndex + 1}`, () =>
      appendInnings(scorebook, innings, { inningsIndex, outcome }),
    );
  }
  appendResult(scorebook, file);
  return { setup, ...scorebook };
}
