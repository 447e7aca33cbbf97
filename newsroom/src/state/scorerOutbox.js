// The scorer's unsent operations. They are kept in localStorage and sent one at a time, in order.
// The server ignores a repeat, so an operation whose answer was lost is simply sent again.
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { applyOperation } from '@sarsarti/rules/cricket/operations.js';
import { sendOperation } from '../services/api/matches.js';
import { useSessionStore } from '../services/sessionStore.js';
import { queryClient } from './queryClient.js';

const STORAGE_KEY = 'newsroom:scorer';
const RETRY_DELAY_MS = 2000;
const REFUSAL_STATUSES = [400, 403, 404, 409, 422];
const NO_OPERATIONS = [];

const useQueues = create(persist(() => ({ queues: {} }), { name: STORAGE_KEY }));
const useSendErrors = create(() => ({}));
const activeQueueKeys = new Set();
const retryTimers = new Map();

// Without this, a second tab would overwrite the queues with its own older copy.
window.addEventListener('storage', ({ key }) => {
  if (key === STORAGE_KEY) useQueues.persist.rehydrate();
});

export const getScorebookKey = (matchId) => ['scorebook', matchId];

const getQueueKey = (matchId) => `${useSessionStore.getState().user?.id}:${matchId}`;
const getQueue = (queueKey) => useQueues.getState().queues[queueKey] ?? NO_OPERATIONS;
const isRefusal = (error) => REFUSAL_STATUSES.includes(error?.status);

function setQueue(queueKey, operations) {
  const queue = operations.length > 0 ? operations : undefined;
  useQueues.setState(({ queues }) => ({ queues: { ...queues, [queueKey]: queue } }));
}

/** Moves a sent operation into the cached scorebook, which saves downloading it after each ball. */
function confirmOperation(match, operation) {
  const queryKey = getScorebookKey(match.id);
  const scorebook = queryClient.getQueryData(queryKey);
  if (!scorebook || scorebook.version >= match.version) return;
  const events = applyOperation(scorebook.events, operation);
  queryClient.setQueryData(queryKey, { ...scorebook, ...match, events });
  if (match.version > scorebook.version + 1) queryClient.invalidateQueries({ queryKey });
}

export async function flushOperations(matchId) {
  const queueKey = getQueueKey(matchId);
  const [operation] = getQueue(queueKey);
  if (!operation || activeQueueKeys.has(queueKey)) return;

  clearTimeout(retryTimers.get(queueKey));
  activeQueueKeys.add(queueKey);
  let sendError = null;
  try {
    confirmOperation(await sendOperation(matchId, operation), operation);
    setQueue(
      queueKey,
      getQueue(queueKey).filter(({ id }) => id !== operation.id),
    );
  } catch (error) {
    sendError = error;
  }
  activeQueueKeys.delete(queueKey);
  useSendErrors.setState({ [queueKey]: sendError });

  if (!isRefusal(sendError)) {
    retryTimers.set(queueKey, setTimeout(flushOperations, sendError ? RETRY_DELAY_MS : 0, matchId));
  }
}

export function enqueueOperation(matchId, operation) {
  const queueKey = getQueueKey(matchId);
  setQueue(queueKey, [...getQueue(queueKey), { ...operation, id: crypto.randomUUID() }]);
  flushOperations(matchId);
}

export function discardOperations(matchId) {
  setQueue(getQueueKey(matchId), NO_OPERATIONS);
  useSendErrors.setState({ [getQueueKey(matchId)]: null });
  queryClient.invalidateQueries({ queryKey: getScorebookKey(matchId) });
}

/** `refusal` is the error that stopped the queue. `isDelayed` means that a retry is due. */
export function useOutbox(matchId) {
  const queueKey = getQueueKey(matchId);
  const operations = useQueues(({ queues }) => queues[queueKey] ?? NO_OPERATIONS);
  const error = useSendErrors((errors) => operations.length > 0 && errors[queueKey]);
  return { operations, refusal: isRefusal(error) ? error : null, isDelayed: Boolean(error) };
}
