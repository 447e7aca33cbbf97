import { formatAdDate, formatBsDate, formatWeekday } from '@sarsarti/rules/dateFormats.js';
import { countDaysBetween, toNepalDate, toNepalTime } from '@sarsarti/rules/nepalTime.js';

const DAY_NAMES_BY_OFFSET = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Formats an instant in Nepal time, as "today at 10:00" or "3 January 2027 at 10:00". */
export function formatTimestamp(instant, today) {
  const date = toNepalDate(instant);
  const day = DAY_NAMES_BY_OFFSET[countDaysBetween(today, date)] ?? formatAdDate(date, 'en');
  return `${day} at ${toNepalTime(instant)}`;
}

/** Formats a day as "Thursday, 7 January 2027 · 23 Poush 2083". `bsDate` may be null. */
export function formatDay(date, bsDate) {
  const adText = `${formatWeekday(date, 'en')}, ${formatAdDate(date, 'en')}`;
  return bsDate ? `${adText} · ${formatBsDate(bsDate, 'en')}` : adText;
}
