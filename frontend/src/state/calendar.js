// The calendar on the device. Every published year is downloaded, so any month works offline.
import { useQuery } from '@tanstack/react-query';
import { convertAdToBs } from '@sarsarti/rules/bikramSambat.js';
import { buildMonthDays, getWeekdaysOff, listUpcomingHolidays } from '@sarsarti/rules/calendar.js';
import { HOUR_MS } from '@sarsarti/rules/nepalTime.js';
import { fetchCalendarIndex, fetchCalendarYear } from '../services/api/calendar.js';
import { useToday } from './clock.js';
import { queryClient } from './queryClient.js';

const YEAR_SYNC_INTERVAL_MS = 6 * HOUR_MS;

const indexQuery = {
  queryKey: ['calendar', 'index'],
  queryFn: fetchCalendarIndex,
  meta: { persist: true },
};
// Every story card observes this query, so it never fetches; calendarSubject.sync does.
const correctionsQuery = { ...indexQuery, enabled: false, select: (index) => index.corrections };

const createYearQuery = (year) => ({
  queryKey: ['calendar', 'year', year],
  queryFn: () => fetchCalendarYear(year),
  meta: { persist: true },
});

/**
 * Returns the editors' month lengths, the `corrections` argument of rules/bikramSambat.js. The
 * object keeps its identity until they change.
 */
export const useBsCorrections = () => useQuery(correctionsQuery, queryClient).data;

function getLoadStatus(query) {
  if (query.data) return 'loaded';
  return query.error ? 'error' : 'loading';
}

function useCalendarYear(year) {
  const index = useQuery(indexQuery);
  const isPublished = index.data?.publishedYears.includes(year) ?? false;
  const entries = useQuery({ ...createYearQuery(year), enabled: isPublished });
  return {
    calendar: { ...index.data, ...(isPublished && entries.data) },
    status:
      index.data && !isPublished ? 'unpublished' : getLoadStatus(isPublished ? entries : index),
  };
}

/**
 * `days` needs no download. `status` is that of their events: 'loaded', 'loading', 'error' or
 * 'unpublished'.
 */
export function useCalendarMonth(bsMonth) {
  const { calendar, status } = useCalendarYear(bsMonth.year);
  const days = buildMonthDays(bsMonth, calendar);
  const weekdaysOff = getWeekdaysOff(days.at(-1).adDate, calendar.dayOffRules ?? []);
  return { days, weekdaysOff, status };
}

/** Today in BS, or null when the device's clock is outside the table. */
export function useBsToday() {
  return convertAdToBs(useToday(), useBsCorrections());
}

export function useUpcomingHolidays() {
  const today = useToday();
  const year = useBsToday()?.year;
  const { events = [], corrections } = useCalendarYear(year).calendar;
  const { events: nextYearEvents = [] } = useCalendarYear(year + 1).calendar;
  return listUpcomingHolidays([...events, ...nextYearEvents], { today, corrections });
}

export const calendarSubject = {
  async sync() {
    const { publishedYears } = await queryClient.fetchQuery({ ...indexQuery, staleTime: 0 });
    await Promise.all(
      publishedYears.map((year) =>
        queryClient.prefetchQuery({ ...createYearQuery(year), staleTime: YEAR_SYNC_INTERVAL_MS }),
      ),
    );
  },
};
