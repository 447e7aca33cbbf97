// The scorer's three operations on a match's events. An operation is { action, event }.
import { replayMatch } from './matchState.js';
import { ScoringError } from './scoringError.js';

/** Returns the events after `operation`. Applying an operation twice equals applying it once. */
export function applyOperation(events, { action, event }) {
  if (action === 'remove') return events.filter(({ id }) => id !== event.id);
  if (action === 'replace') return events.map((other) => (other.id === event.id ? event : other));
  return events.some(({ id }) => id === event.id) ? events : [...events, event];
}

/** Returns the match state after `operation`, or throws a ScoringError. */
export function replayOperation(setup, events, operation) {
  try {
    return replayMatch(setup, applyOperation(events, operation));
  } catch (error) {
    if (error instanceof ScoringError && error.eventId !== operation.event.id) {
      throw new ScoringError(`That would make a later entry impossible: ${error.message}`);
    }
    throw error;
  }
}
