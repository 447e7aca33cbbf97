// Pack and streak fixtures.
import { addDays } from '@sarsarti/rules/nepalTime.js';
import { toDateColumn } from '../../backend/src/lib/dateColumns.js';
import { TEST_DATE } from './clock.js';

/** Gives `owner`, `{ userId }` or `{ deviceId }`, a streak that ends the day before TEST_DATE. */
export function insertStreak({ db }, owner, dayCount) {
  const data = Array.from({ length: dayCount }, (_, index) => ({
    ...owner,
    date: toDateColumn(addDays(TEST_DATE, -1 - index)),
  }));
  return db.packCompletion.createMany({ data });
}
