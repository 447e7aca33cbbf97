// Forex, metal and fuel rates, cached for offline use, and the reader's pinned currencies.
import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { MINUTE_MS } from '@sarsarti/rules/nepalTime.js';
import { RATE_KINDS } from '@sarsarti/rules/rates/catalog.js';
import { fetchRateHistory, fetchRates } from '../services/api/rates.js';
import { createPersistedStore } from './persistedStore.js';
import { queryClient } from './queryClient.js';

const BACKGROUND_STALE_TIME_MS = 30 * MINUTE_MS;

const usePins = createPersistedStore('rates', z.object({ codes: z.array(z.string()).catch([]) }));

export const usePinnedCodes = () => usePins((pins) => pins.codes);

export function togglePin(code) {
  usePins.setState(({ codes }) => ({
    codes: codes.includes(code) ? codes.filter((other) => other !== code) : [...codes, code],
  }));
}

function buildRatesQuery(kind) {
  return { queryKey: ['rates', kind], queryFn: () => fetchRates(kind), meta: { persist: true } };
}

export const useRates = (kind) => useQuery(buildRatesQuery(kind));

/** Returns the recent prices of one rate, oldest first, or undefined until they have loaded. */
export function useRateHistory({ kind, code }) {
  const { data, error } = useQuery({
    queryKey: ['rates', kind, 'history'],
    queryFn: () => fetchRateHistory(kind),
    meta: { persist: true },
  });
  if (!data) return error ? [] : undefined;
  return data.items.filter((entry) => entry.code === code);
}

export const refreshRates = (kind) => queryClient.invalidateQueries({ queryKey: ['rates', kind] });

function prefetchRates(kind) {
  return queryClient.prefetchQuery({
    ...buildRatesQuery(kind),
    staleTime: BACKGROUND_STALE_TIME_MS,
  });
}

export const ratesSubject = {
  stores: [usePins],
  sync: () => Promise.all(RATE_KINDS.map(prefetchRates)),
};
