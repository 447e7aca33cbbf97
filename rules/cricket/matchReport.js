// Turns a match state into everything that readers see of it.
import { summarizeBall } from './balls.js';
import { countBalls, findBatter, getNextPlayers, isInningsComplete } from './innings.js';
import { areScoresLevel, getCurrentInnings, getResult } from './matchState.js';
import {
  buildBowlingFigures,
  buildInningsScorecard,
  formatInningsScore,
  listBalls,
} from './scorecard.js';
import { computeRunRate } from './scores.js';
import { formatSituation } from './statusText.js';

const RECENT_BALL_COUNT = 6;

function getRequirement(chase) {
  return { runs: chase.target - chase.runs, balls: chase.ballLimit - countBalls(chase) };
}

function getSituation(state) {
  const result = getResult(state);
  if (result) {
    const { winnerIndex, ...details } = result;
    return { ...details, teamIndex: winnerIndex };
  }
  if (areScoresLevel(state)) return { kind: 'scores_level', teamIndex: null };

  const innings = getCurrentInnings(state);
  const { teamIndex } = innings;
  if (innings.target !== null) return { kind: 'chase', teamIndex, ...getRequirement(innings) };
  if (innings.isSuperOver) return { kind: 'super_over', teamIndex };
  const { winnerIndex, decision } = state.setup.toss;
  return { kind: `chose_to_${decision}`, teamIndex: winnerIndex };
}

function getStatus(state) {
  if (getResult(state)) return 'finished';
  return state.innings.length > 0 ? 'live' : 'upcoming';
}

function buildLiveSummary(innings) {
  const balls = listBalls(innings);
  const { striker, nonStriker } = getNextPlayers(innings);
  const requirement = innings.target !== null && getRequirement(innings);
  const batterNames = isInningsComplete(innings) ? [] : [striker, nonStriker].filter(Boolean);
  return {
    teamIndex: innings.teamIndex,
    runRate: computeRunRate(innings.runs, countBalls(innings)),
    requiredRate: requirement ? computeRunRate(requirement.runs, requirement.balls) : null,
    superOverScore: innings.isSuperOver ? formatInningsScore(innings) : null,
    recentBalls: balls.slice(-RECENT_BALL_COUNT).map(summarizeBall),
    batters: batterNames.map((name) => {
      const batter = findBatter(innings, name);
      return { name, runs: batter.runs, balls: batter.balls, isOnStrike: name === striker };
    }),
    bowler: balls.length > 0 ? buildBowlingFigures(innings, balls.at(-1).bowler) : null,
  };
}

/** Returns the derived fields of a match: see matchDetailSchema in rules/schemas/match.js. */
export function buildMatchReport(state) {
  const { setup, innings } = state;
  const status = getStatus(state);
  const situation = getSituation(state);
  return {
    status,
    situation,
    statusText: formatSituation(situation, setup.teams, 'en'),
    scores: [0, 1].map((teamIndex) => {
      const mainInnings = innings.find((candidate) => candidate.teamIndex === teamIndex);
      return mainInnings ? formatInningsScore(mainInnings) : '';
    }),
    liveSummary: status === 'live' ? buildLiveSummary(innings.at(-1)) : null,
    innings: innings.map((each) => buildInningsScorecard(setup, each)),
  };
}
