// The scorer's three operations on a match's events. An operation is { action, event }.
import { getCurrentInnings, replayMatch } from './matchState.js';
import { validateBowlingQuota, validateFreeHit } from './playingConditions.js';
import { ScoringError } from './scoringError.js';

/** Returns the events after `operation`. Applying an operation twice equals applying it once. */
export function applyOperation(events, { action, event }) {
  if (action === 'remove') return events.filter(({ id }) => id !== event.id);
  if (action === 'replace') return events.map((other) => (other.id === event.id ? event : other));
  return events.some(({ id }) => id === event.id) ? events : [...events, event];
}

function replayChangedEvents(setup, events, operation) {
  try {
    return replayMatch(setup, applyOperation(events, operation));
  } catch (error) {
    if (error instanceof ScoringError && error.eventId !== operation.event.id) {
      throw new ScoringError(`That would make a later entry impossible: ${error.message}`);
    }
    throw error;
  }
}

/** A correction is checked only for a dismissal that it changes, so any stored ball stays editable. */
function validatePlayingConditions(setup, events, ball) {
  const index = events.findIndex(({ id }) => id === ball.id);
  const storedBall = events[index];
  const earlierEvents = storedBall ? events.slice(0, index) : events;
  const innings = getCurrentInnings(replayMatch(setup, earlierEvents));
  if (ball.wicket?.kind !== storedBall?.wicket?.kind) validateFreeHit(innings, ball);
  if (!storedBall) validateBowlingQuota(setup, innings, ball);
}

/** Returns the match state after `operation`, or throws a ScoringError. */
export function replayOperation(setup, events, operation) {
  const state = replayChangedEvents(setup, events, operation);
  const { action, event } = operation;
  if (action !== 'remove' && event.type === 'ball') validatePlayingConditions(setup, events, event);
  return state;
}
