import { convertBsToAd } from '@sarsarti/rules/bikramSambat.js';
import { countDaysBetween } from '@sarsarti/rules/nepalTime.js';
import { isBsYearConfirmed } from '../calendar/corrections.js';
import { getCalendarYear } from '../calendar/years.js';

const NOTICE_DAY_COUNT = 30;

const getYearStart = (year, corrections) => convertBsToAd({ year, month: 1, day: 1 }, corrections);

async function getYearStatus(services, year, corrections) {
  const { events } = await getCalendarYear(services, { year });
  return {
    year,
    startsOn: getYearStart(year, corrections),
    isConfirmed: await isBsYearConfirmed(services, { year }),
    eventCount: events.length,
  };
}

/**
 * Returns the status of `year`, the BS year of `date`, while it is incomplete. Otherwise returns
 * that of the next year if it starts within NOTICE_DAY_COUNT days, or null.
 */
export async function getCalendarStatus(services, { date, year, corrections }) {
  const currentStatus = await getYearStatus(services, year, corrections);
  if (!currentStatus.isConfirmed || currentStatus.eventCount === 0) return currentStatus;

  const nextYearStart = getYearStart(year + 1, corrections);
  const isNear = nextYearStart && countDaysBetween(date, nextYearStart) <= NOTICE_DAY_COUNT;
  return isNear ? getYearStatus(services, year + 1, corrections) : null;
}
