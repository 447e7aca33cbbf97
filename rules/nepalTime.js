// Nepal time and calendar arithmetic. An "instant" is a Date, an ISO timestamp or epoch
// milliseconds; a "date" is a Gregorian YYYY-MM-DD string. The offset is fixed because Nepal has
// no daylight saving and Hermes has no reliable time zone support.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const NEPAL_OFFSET_MS = 345 * MINUTE_MS;

function toNepalIsoString(instant) {
  return new Date(new Date(instant).getTime() + NEPAL_OFFSET_MS).toISOString();
}

export function toNepalDate(instant) {
  return toNepalIsoString(instant).slice(0, 10);
}

/** Returns the wall-clock time in Nepal as HH:MM. */
export function toNepalTime(instant) {
  return toNepalIsoString(instant).slice(11, 16);
}

/** Returns the instant at which clocks in Nepal show `time` (HH:MM or HH:MM:SS) on `date`. */
export function fromNepalTime(date, time = '00:00') {
  return new Date(Date.parse(`${date}T${time}Z`) - NEPAL_OFFSET_MS);
}

/** Returns the Nepal midnight that ends `date`. */
export function getDayEnd(date) {
  return fromNepalTime(addDays(date, 1));
}

export function addDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date) {
  return new Date(date).getUTCDay();
}
