import { randomUUID } from 'node:crypto';
import { canBat, canBowl, getNextPlayers } from '@sarsarti/rules/cricket/innings.js';
import { getCurrentInnings } from '@sarsarti/rules/cricket/matchState.js';
import { isFreeHit } from '@sarsarti/rules/cricket/playingConditions.js';
import { matchEventSchema } from '@sarsarti/rules/schemas/matchEvent.js';

const BOWLER_COUNT = 5;

// Each outcome with its frequency in 200 balls.
const OUTCOMES = [
  [58, {}],
  [71, { runs: 1 }],
  [15, { runs: 2 }],
  [1, { runs: 3 }],
  [23, { runs: 4 }],
  [10, { runs: 6 }],
  [6, { wides: 1 }],
  [1, { noBalls: 1, runs: 1 }],
  [1, { byes: 1 }],
  [4, { legByes: 1 }],
  [6, { dismissal: 'caught', hasFielder: true }],
  [2, { dismissal: 'bowled' }],
  [1, { dismissal: 'lbw' }],
  [1, { dismissal: 'run_out', hasFielder: true }],
].flatMap(([frequency, outcome]) => Array(frequency).fill(outcome));
const FREE_HIT_OUTCOMES = OUTCOMES.filter((outcome) => !outcome.dismissal);

const pickRandomItem = (items) => items[Math.floor(Math.random() * items.length)];

/** Returns a plausible next ball for a match that has no result yet. */
export function simulateBall(state) {
  const innings = getCurrentInnings(state);
  const fielders = state.setup.squads[1 - innings.teamIndex];
  const waitingBatters = state.setup.squads[innings.teamIndex].filter(
    (name) => canBat(innings, name) && !innings.crease.includes(name),
  );
  const bowlerInTurn = fielders.at(-1 - (innings.overs.length % BOWLER_COUNT));

  const players = getNextPlayers(innings);
  players.striker ??= waitingBatters.shift();
  players.nonStriker ??= waitingBatters.shift();
  players.bowler ??= [bowlerInTurn, ...fielders].find((name) => canBowl(innings, name));

  const outcomes = isFreeHit(innings) ? FREE_HIT_OUTCOMES : OUTCOMES;
  const { dismissal, hasFielder, ...runs } = pickRandomItem(outcomes);
  const wicket = dismissal && {
    kind: dismissal,
    batter: players.striker,
    fielders: hasFielder ? [pickRandomItem(fielders)] : [],
  };
  return matchEventSchema.parse({ id: randomUUID(), type: 'ball', ...players, ...runs, wicket });
}
