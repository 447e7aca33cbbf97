// The scorer works on the server's events with its unsent operations laid over them, so the score
// on screen never waits for the network.
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { replayMatch } from '@sarsarti/rules/cricket/matchState.js';
import { applyOperation, replayOperation } from '@sarsarti/rules/cricket/operations.js';
import { ScoringError } from '@sarsarti/rules/cricket/scoringError.js';
import { fetchScorebook } from '../services/api/matches.js';
import { queryClient } from './queryClient.js';
import { enqueueOperation, flushOperations, getScorebookKey, useOutbox } from './scorerOutbox.js';

export function useScorebook(id) {
  return useQuery({
    queryKey: getScorebookKey(id),
    async queryFn({ queryKey }) {
      const fetched = await fetchScorebook(id);
      // A ball may have been confirmed while this request was under way.
      const cached = queryClient.getQueryData(queryKey);
      return cached?.version > fetched.version ? cached : fetched;
    },
  });
}

function overlayOperations({ setup, teams, events: savedEvents }, operations) {
  const replayEvents = (events) => ({ events, state: replayMatch({ ...setup, teams }, events) });
  try {
    return replayEvents(operations.reduce(applyOperation, savedEvents));
  } catch (error) {
    // The operations conflict with someone else's, and the server will refuse them too.
    if (error instanceof ScoringError) return replayEvents(savedEvents);
    throw error;
  }
}

/** Returns `{ events, state, outbox, submitOperation }` for a scorebook that has a setup. */
export function useScorer(loadedScorebook) {
  // The outbox notifies React at once and a query only on the next tick. Reading the cache directly
  // keeps a ball that has just been confirmed from being absent for one render.
  const scorebook =
    queryClient.getQueryData(getScorebookKey(loadedScorebook.id)) ?? loadedScorebook;
  const outbox = useOutbox(scorebook.id);
  const { events, state } = useMemo(
    () => overlayOperations(scorebook, outbox.operations),
    [scorebook, outbox.operations],
  );

  useEffect(() => {
    flushOperations(scorebook.id);
  }, [scorebook.id]);

  /** Queues `operation` and returns null, or returns the reason why it is impossible. */
  function submitOperation(operation) {
    try {
      replayOperation(state.setup, events, operation);
    } catch (error) {
      if (error instanceof ScoringError) return error.message;
      throw error;
    }
    enqueueOperation(scorebook.id, { ...operation, index: events.length });
    return null;
  }

  return { events, state, outbox, submitOperation };
}
