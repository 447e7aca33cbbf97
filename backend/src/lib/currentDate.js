import { toNepalDate } from '@sarsarti/rules/nepalTime.js';

/** Returns the current date in Nepal, as YYYY-MM-DD. */
export const getToday = (clock) => toNepalDate(clock.now());
