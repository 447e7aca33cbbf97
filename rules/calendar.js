// Builds the days of a BS month from what editors publish, for the server and both clients.
import { convertAdToBs, convertBsToAd, getMonthLengths } from './bikramSambat.js';
import { joinDate, splitDate } from './dateFormats.js';
import { addDays, countDaysBetween, getWeekday } from './nepalTime.js';

export const HOLIDAY_SCOPE_NAMES = {
  national: { en: 'Nationwide', ne: 'देशभर' },
  regional: { en: 'Some regions', ne: 'तोकिएका क्षेत्रमा' },
  community: { en: 'The community concerned', ne: 'सम्बन्धित समुदायलाई' },
  women: { en: 'Women', ne: 'महिलालाई' },
  education: { en: 'Schools and colleges', ne: 'शिक्षण संस्थामा' },
  disability: { en: 'People with disabilities', ne: 'अपाङ्गता भएका व्यक्तिलाई' },
};
export const HOLIDAY_SCOPES = Object.keys(HOLIDAY_SCOPE_NAMES);

export const getEventName = (event, language) => (language === 'ne' ? event.nameNe : event.nameEn);

/** Returns the weekdays that are off on `adDate`. `dayOffRules` are sorted by `startsOn`. */
export function getWeekdaysOff(adDate, dayOffRules) {
  return dayOffRules.filter((rule) => rule.startsOn <= adDate).pop()?.weekdays ?? [];
}

/** `isHoliday` is true on a weekly day off and on a public holiday of any scope. */
export function buildMonthDays(
  { year, month },
  { corrections, dayOffRules = [], events = [], tithis = {} },
) {
  const firstAdDate = convertBsToAd({ year, month, day: 1 }, corrections);
  return Array.from({ length: getMonthLengths(year, corrections)[month - 1] }, (_, index) => {
    const bsDate = joinDate({ year, month, day: index + 1 });
    const adDate = addDays(firstAdDate, index);
    const dayEvents = events.filter((event) => event.bsDate === bsDate);
    const isWeeklyDayOff = getWeekdaysOff(adDate, dayOffRules).includes(getWeekday(adDate));
    return {
      bsDate,
      adDate,
      events: dayEvents,
      isHoliday: isWeeklyDayOff || dayEvents.some((event) => event.isHoliday),
      isWeeklyDayOff,
      tithi: tithis[bsDate] ?? null,
    };
  });
}

/** Splits a month's days into rows from Sunday to Saturday, padded with null. */
export function splitIntoWeeks(days) {
  const leadingCount = getWeekday(days[0].adDate);
  const weekCount = Math.ceil((leadingCount + days.length) / 7);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from(
      { length: 7 },
      (__, weekday) => days[weekIndex * 7 + weekday - leadingCount] ?? null,
    ),
  );
}

/** Returns the holidays among `events` from `today` on, each with `adDate` and `daysToGo`. */
export function listUpcomingHolidays(events, { today, corrections }) {
  return events.flatMap((event) => {
    const adDate = event.isHoliday && convertBsToAd(splitDate(event.bsDate), corrections);
    if (!adDate || adDate < today) return [];
    return { ...event, adDate, daysToGo: countDaysBetween(today, adDate) };
  });
}

function countMonthDays(calendar, { year, month }, corrections) {
  if (calendar === 'bs') return getMonthLengths(year, corrections)?.[month - 1];
  return year >= 1000 ? new Date(Date.UTC(year, month, 0)).getUTCDate() : undefined;
}

/**
 * Converts the numeric `parts` of a date in `calendar` ('bs' or 'ad'). Returns `{ adDate, bsDate }`
 * or `{ invalidPart }`, with the month's `dayCount` when that part is the day.
 */
export function convertDateParts(calendar, parts, corrections) {
  if (!(parts.month >= 1 && parts.month <= 12)) return { invalidPart: 'month' };
  const dayCount = countMonthDays(calendar, parts, corrections);
  if (!dayCount) return { invalidPart: 'year' };
  if (!(parts.day >= 1 && parts.day <= dayCount)) return { invalidPart: 'day', dayCount };

  const adDate = calendar === 'bs' ? convertBsToAd(parts, corrections) : joinDate(parts);
  const bsDate = convertAdToBs(adDate, corrections);
  return bsDate ? { adDate, bsDate } : { invalidPart: 'year' };
}
