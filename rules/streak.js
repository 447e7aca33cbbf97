// The reading streak, derived from the dates whose packs a reader completed.
import { addDays, getDayEnd, HOUR_MS, toNepalDate } from './nepalTime.js';

export const MAX_COMPLETION_DELAY_HOURS = 48;

/**
 * Returns `{ current, best, lastCompletedDate }`. `completedDates` may be unordered and contain
 * duplicates. `current` is 0 once a whole day has passed without a completion.
 */
export function computeStreak(completedDates, today) {
  const dates = [...new Set(completedDates)].filter((date) => date <= today).sort();
  let runLength = 0;
  let best = 0;
  for (const [index, date] of dates.entries()) {
    runLength = dates[index - 1] === addDays(date, -1) ? runLength + 1 : 1;
    best = Math.max(best, runLength);
  }
  const lastCompletedDate = dates.at(-1) ?? null;
  const isActive = [today, addDays(today, -1)].includes(lastCompletedDate);
  return { current: isActive ? runLength : 0, best, lastCompletedDate };
}

/**
 * Whether the pack of `date`, finished at `completedAt`, counts when it reaches the server at
 * `now`. For a pack finished after its day ended, the delay is measured from that midnight.
 */
export function isCompletionOnTime({ date, completedAt }, now) {
  const delayMs = new Date(now) - Math.min(new Date(completedAt), getDayEnd(date));
  return date <= toNepalDate(now) && delayMs <= MAX_COMPLETION_DELAY_HOURS * HOUR_MS;
}
