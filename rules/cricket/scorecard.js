// Builds the scorecard of an innings.
import { countConcededRuns, countTotalRuns, DISMISSALS, isLegalBall, sumBy } from './balls.js';
import { countBalls, findBatter, isOverComplete } from './innings.js';
import { BALLS_PER_OVER, computeRunRate, formatOvers, formatScore } from './scores.js';

export const listBalls = (innings) => innings.overs.flatMap((over) => over.balls);

export function formatInningsScore(innings) {
  const wickets = innings.fallOfWickets.length;
  const isAllOut = wickets === innings.wicketLimit && !innings.isSuperOver;
  const overs = formatOvers(countBalls(innings));
  return formatScore({ runs: innings.runs, wickets: isAllOut ? null : wickets, overs });
}

export function buildBowlingFigures(innings, name) {
  const isOwnBall = (ball) => ball.bowler === name;
  const isOwnOver = (over) => isOverComplete(over) && over.balls.every(isOwnBall);
  const isMaiden = (over) => sumBy(over.balls, countConcededRuns) === 0;
  const balls = listBalls(innings).filter(isOwnBall);
  const runs = sumBy(balls, countConcededRuns);
  const ballCount = sumBy(innings.overs, (over) =>
    isOwnOver(over) ? BALLS_PER_OVER : over.balls.filter(isOwnBall).filter(isLegalBall).length,
  );
  return {
    name,
    overs: formatOvers(ballCount),
    maidens: innings.overs.filter(isOwnOver).filter(isMaiden).length,
    runs,
    wickets: balls.filter(({ wicket }) => wicket && DISMISSALS[wicket.kind].isBowlersWicket).length,
    economy: computeRunRate(runs, ballCount),
  };
}

function buildBattingFigures(batter) {
  const strikeRate = batter.balls > 0 ? Math.round((1000 * batter.runs) / batter.balls) / 10 : null;
  return { ...batter, strikeRate };
}

export function buildInningsScorecard(setup, innings) {
  const bowlerNames = [...new Set(listBalls(innings).map((ball) => ball.bowler))];
  return {
    teamIndex: innings.teamIndex,
    isSuperOver: innings.isSuperOver,
    score: formatInningsScore(innings),
    runs: innings.runs,
    wickets: innings.fallOfWickets.length,
    overLimit: Math.ceil(innings.ballLimit / BALLS_PER_OVER),
    runRate: computeRunRate(innings.runs, countBalls(innings)),
    extras: { ...innings.extras, total: sumBy(Object.values(innings.extras), Number) },
    batters: innings.batters.map(buildBattingFigures),
    yetToBat: setup.squads[innings.teamIndex].filter((name) => !findBatter(innings, name)),
    bowlers: bowlerNames.map((name) => buildBowlingFigures(innings, name)),
    fallOfWickets: innings.fallOfWickets,
    partnerships: innings.partnerships,
    overs: innings.overs.map(({ balls }) => ({
      runs: sumBy(balls, countTotalRuns),
      wickets: balls.filter((ball) => ball.wicket).length,
    })),
  };
}
