// The reader's sign, today's readings and the editors' compatibility overrides.
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';
import { SIGNS } from '@sarsarti/rules/signs.js';
import { fetchCompatibilityOverrides, fetchTodayReadings } from '../services/api/horoscope.js';
import { useToday } from './clock.js';
import { createPersistedStore } from './persistedStore.js';
import { queryClient } from './queryClient.js';

const readingsQuery = {
  queryKey: ['horoscope', 'readings'],
  queryFn: fetchTodayReadings,
  meta: { persist: true },
};
const overridesQuery = {
  queryKey: ['horoscope', 'overrides'],
  queryFn: fetchCompatibilityOverrides,
  meta: { persist: true },
};

const useHoroscopeStore = createPersistedStore(
  'horoscope',
  z.object({ ownSign: z.enum(SIGNS).nullable().catch(null) }),
);

export const useOwnSign = () => useHoroscopeStore((state) => state.ownSign);
export const setOwnSign = (ownSign) => useHoroscopeStore.setState({ ownSign });

/** A query whose `data` is today's readings. Cached readings of another date count as no data. */
export function useTodayReadings() {
  const today = useToday();
  const { data, error, refetch } = useQuery(readingsQuery);
  const isOutdated = data !== undefined && data.date !== today;

  useEffect(() => {
    if (isOutdated) refetch({ cancelRefetch: false });
  }, [isOutdated, refetch]);

  return { data: isOutdated ? undefined : data?.items, error, refetch };
}

export const useCompatibilityOverrides = () => useQuery(overridesQuery).data?.items;

export const horoscopeSubject = {
  stores: [useHoroscopeStore],
  sync: () =>
    Promise.all([
      queryClient.prefetchQuery({ ...readingsQuery, staleTime: 0 }),
      queryClient.prefetchQuery(overridesQuery),
    ]),
};
