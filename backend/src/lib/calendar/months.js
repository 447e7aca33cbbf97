import { convertAdToBs, isYearConfirmed } from '@sarsarti/rules/bikramSambat.js';
import { buildMonthDays, getEventName } from '@sarsarti/rules/calendar.js';
import { splitDate } from '@sarsarti/rules/dateFormats.js';
import { getToday } from '../currentDate.js';
import { loadBsCorrections } from './corrections.js';
import { listDayOffRules } from './dayOffRules.js';
import { getCalendarYear, listPublishedYears } from './years.js';

/** Returns what a client needs, besides each published year, to draw any month offline. */
export async function getCalendarIndex(services) {
  const [corrections, dayOffRules, publishedYears] = await Promise.all([
    loadBsCorrections(services),
    listDayOffRules(services),
    listPublishedYears(services),
  ]);
  return { corrections, dayOffRules, publishedYears };
}

/** `month` is a BS YYYY-MM, or null for the current month. */
export async function listCalendarDays(services, { month, language }) {
  const corrections = await loadBsCorrections(services);
  const bsMonth = month ? splitDate(month) : convertAdToBs(getToday(services.clock), corrections);
  const [dayOffRules, calendarYear] = await Promise.all([
    listDayOffRules(services),
    getCalendarYear(services, bsMonth),
  ]);
  return buildMonthDays(bsMonth, { corrections, dayOffRules, ...calendarYear }).map((day) => ({
    ...day,
    events: day.events.map((event) => getEventName(event, language)),
    eventDetails: day.events,
    isProvisional: !isYearConfirmed(bsMonth.year, corrections),
  }));
}
