// Builders for the cricket tests. Nepal's players are N1 to N11 and Oman's are O1 to O11.
import { matchEventSchema } from '../schemas/matchEvent.js';
import { canBat, getNextPlayers } from './innings.js';
import { applyEvent, createMatchState, getCurrentInnings, getResult } from './matchState.js';
import { listAvailableBowlers } from './playingConditions.js';

const buildSquad = (prefix) => Array.from({ length: 11 }, (_, index) => `${prefix}${index + 1}`);

export const TEST_SETUP = {
  teams: ['Nepal', 'Oman'],
  squads: [buildSquad('N'), buildSquad('O')],
  overs: 2,
  toss: { winnerIndex: 0, decision: 'bat' },
};

export const repeatStep = (count, step) => Array(count).fill(step);

function completeBall(state, { dismissal, ...fields }) {
  const innings = getCurrentInnings(state);
  const { squads } = state.setup;
  const waitingBatters = squads[innings.teamIndex].filter(
    (name) => canBat(innings, name) && !innings.crease.includes(name),
  );
  const next = getNextPlayers(innings);
  const striker = next.striker ?? waitingBatters.shift();
  return {
    type: 'ball',
    striker,
    nonStriker: next.nonStriker ?? waitingBatters.shift(),
    bowler: next.bowler ?? listAvailableBowlers(state.setup, innings).at(-1),
    wicket: dismissal && { kind: dismissal, batter: striker },
    ...fields,
  };
}

/**
 * Plays `steps` and returns `{ state, events }`. A step is a number of runs, some fields of a ball
 * (`dismissal` dismisses the striker), or another event without its id.
 */
export function playSteps(steps, { setup = TEST_SETUP, stopsAtResult = false } = {}) {
  const state = createMatchState(setup);
  const events = [];
  for (const step of steps) {
    if (stopsAtResult && getResult(state)) break;
    const fields = typeof step === 'number' ? { runs: step } : step;
    const event = fields.type ? fields : completeBall(state, fields);
    events.push(matchEventSchema.parse({ id: `event-${events.length}`, ...event }));
    applyEvent(state, events.at(-1));
  }
  return { state, events };
}
