// Live scores. Queries say which matches exist; the newest copy of each, from the socket or from
// any request, is laid over them.
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { create } from 'zustand';
import { MINUTE_MS } from '@sarsarti/rules/nepalTime.js';
import { fetchMatch, fetchMatches } from '../services/api/matches.js';
import { subscribeToLiveChannel } from '../services/liveSocket.js';
import { mergeUpdate, overlayUpdate } from './matchVersions.js';
import { queryClient } from './queryClient.js';

const LIST_KEY = ['matches'];
const SCORECARD_KEY = ['scorecard'];
const POLL_INTERVAL_MS = 4000;
// Spreads out the requests of everyone who has the scorecard open when a ball is bowled.
const MIN_SCORECARD_DELAY_MS = 300;
const SCORECARD_JITTER_MS = 2500;
const SCORECARD_CACHE_MS = 30 * MINUTE_MS;

const useLatestMatches = create(() => ({}));
const useIsSocketConnected = create(() => false);

function recordMatch(match) {
  useLatestMatches.setState((latest) => ({ [match.id]: mergeUpdate(latest[match.id], match) }));
}

async function loadMatches(cursor) {
  const page = await fetchMatches(cursor);
  page.items.forEach(recordMatch);
  return page;
}

async function loadMatchDetail(id, version) {
  const { innings, ...match } = await fetchMatch(id, version);
  recordMatch(match);
  return { ...match, innings };
}

function findListedMatch(id) {
  return queryClient.getQueryData(LIST_KEY)?.items.find((match) => match.id === id);
}

function handleMessage(message) {
  const list = queryClient.getQueryData(LIST_KEY);
  const listedMatch = findListedMatch(message.id);
  if (listedMatch) recordMatch(listedMatch);
  // A deleted match that is imported again keeps its id, but its versions start again.
  if (useLatestMatches.getState()[message.id]?.isDeleted) {
    useLatestMatches.setState({ [message.id]: undefined });
  }
  recordMatch(message);

  // The server's message is a whole match. Writing it to the list adds a new match without a
  // request, and saves the score for a launch without a connection.
  const match = useLatestMatches.getState()[message.id];
  if (list && match.teams) {
    const items = [...list.items.filter((other) => other !== listedMatch), match];
    queryClient.setQueryData(LIST_KEY, { ...list, items });
  }
}

// A request that began before the socket connected may have missed a ball, so another follows it.
async function refreshQueries(queryKey) {
  await queryClient.refetchQueries({ queryKey, fetchStatus: 'fetching' }, { cancelRefetch: false });
  await queryClient.invalidateQueries({ queryKey });
}

function handleConnectionChange(isConnected) {
  useIsSocketConnected.setState(isConnected);
  if (isConnected) [LIST_KEY, SCORECARD_KEY].forEach(refreshQueries);
}

function useLatestCopies(matches) {
  const latest = useLatestMatches();
  return matches
    ?.map((match) => overlayUpdate(match, latest[match.id]))
    .filter((match) => !match.isDeleted);
}

/** Live, upcoming and recent matches. The list is polled while the socket is down. */
export function useMatches({ pollIntervalMs = POLL_INTERVAL_MS } = {}) {
  const isSocketConnected = useIsSocketConnected();
  const { data, error, refetch } = useQuery({
    queryKey: LIST_KEY,
    queryFn: () => loadMatches(),
    refetchInterval: !isSocketConnected && pollIntervalMs,
    meta: { persist: true },
  });
  return { data: useLatestCopies(data?.items), nextCursor: data?.nextCursor, error, refetch };
}

export function useHasLiveMatch() {
  const { data: matches = [] } = useMatches({ pollIntervalMs: MINUTE_MS });
  return matches.some((match) => match.status === 'live');
}

/** The results after `cursor`. Nothing is requested until `loadMore` is called. */
export function useOlderResults(cursor) {
  const { data, error, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: ['olderResults', cursor],
    queryFn: ({ pageParam }) => loadMatches(pageParam),
    initialPageParam: cursor,
    getNextPageParam: (page) => page.nextCursor,
    enabled: false,
  });
  return {
    matches: useLatestCopies(data?.pages.flatMap((page) => page.items) ?? []),
    hasMore: data ? hasNextPage : Boolean(cursor),
    isLoading: isFetching,
    error,
    loadMore: () => fetchNextPage(),
  };
}

/**
 * Returns `match`, which follows the socket at once and may come from the saved list, and its
 * innings as `data`, which follow shortly after.
 */
export function useScorecard(id) {
  const isSocketConnected = useIsSocketConnected();
  const latest = useLatestMatches((matches) => matches[id]);
  const queryKey = [...SCORECARD_KEY, id];
  const { data, error, isFetching, refetch } = useQuery({
    queryKey,
    queryFn() {
      const isCatchingUp = latest?.version > queryClient.getQueryData(queryKey)?.version;
      return loadMatchDetail(id, isCatchingUp ? latest.version : undefined);
    },
    refetchInterval: (query) =>
      !isSocketConnected && query.state.data?.status !== 'finished' && POLL_INTERVAL_MS,
    gcTime: SCORECARD_CACHE_MS,
  });

  const knownMatch = data ?? findListedMatch(id);
  const match = knownMatch && overlayUpdate(knownMatch, latest);
  const isDeleted = Boolean(match?.isDeleted) || error?.code === 'not_found';
  const isBehind = isSocketConnected && !isDeleted && latest?.version > data?.version;
  useEffect(() => {
    if (!isBehind || isFetching) return undefined;
    const timer = setTimeout(refetch, MIN_SCORECARD_DELAY_MS + Math.random() * SCORECARD_JITTER_MS);
    return () => clearTimeout(timer);
  }, [isBehind, isFetching, refetch]);

  return { match, data: data?.innings, isDeleted, error, refetch };
}

export const matchesSubject = {
  start() {
    subscribeToLiveChannel('matches', {
      onMessage: handleMessage,
      onConnectionChange: handleConnectionChange,
    });
  },
};
