// The month lengths that editors confirm, which override the default table.
import {
  convertBsToAd,
  getMonthLengths,
  isYearConfirmed,
  LAST_SETTLED_BS_YEAR,
  sumLengths,
} from '@sarsarti/rules/bikramSambat.js';
import { formatBsDate, splitDate } from '@sarsarti/rules/dateFormats.js';
import { recordAudit } from '../audit.js';
import { FieldConflictError, ValidationError } from '../errors.js';
import { runInTransaction } from '../transaction.js';
import { getCalendarYear } from './years.js';

/** Returns the `corrections` argument of the BS conversions: month lengths by confirmed year. */
export async function loadBsCorrections({ db }) {
  const years = await db.bsYear.findMany({ orderBy: { year: 'asc' } });
  return Object.fromEntries(years.map(({ year, monthLengths }) => [year, monthLengths]));
}

export async function isBsYearConfirmed(services, { year }) {
  return isYearConfirmed(year, await loadBsCorrections(services));
}

export async function assertBsDateExists(services, { bsDate }) {
  if (!convertBsToAd(splitDate(bsDate), await loadBsCorrections(services))) {
    throw new ValidationError({ bsDate: `${bsDate} is not a day of the BS calendar.` });
  }
}

/** Throws if `monthLengths` would remove a day that has an event or a tithi. */
async function assertNoOrphanedEntries(services, { year, monthLengths }) {
  const { events, tithis } = await getCalendarYear(services, { year });
  const orphanedDate = [...events.map((event) => event.bsDate), ...Object.keys(tithis)]
    .map(splitDate)
    .find(({ month, day }) => day > monthLengths[month - 1]);
  if (orphanedDate) {
    const message = `${formatBsDate(orphanedDate, 'en')} would no longer exist. Move or remove its events and tithi first.`;
    throw new FieldConflictError('day_in_use', 'monthLengths', message);
  }
}

export async function confirmBsYear(services, { actor, year, monthLengths }) {
  const defaultDayCount = sumLengths(getMonthLengths(year));
  if (year < LAST_SETTLED_BS_YEAR && sumLengths(monthLengths) !== defaultDayCount) {
    throw new ValidationError({
      monthLengths: `${year} must keep its ${defaultDayCount} days, or every later date would move.`,
    });
  }
  await runInTransaction(services, async (transaction) => {
    await assertNoOrphanedEntries(transaction, { year, monthLengths });
    await transaction.db.bsYear.upsert({
      where: { year },
      create: { year, monthLengths },
      update: { monthLengths },
    });
    await recordAudit(transaction, { actor, action: 'calendar_year.confirm', label: `${year} BS` });
  });
}

/** Restores the default month lengths of `year`. */
export function resetBsYear(services, { actor, year }) {
  return runInTransaction(services, async (transaction) => {
    await assertNoOrphanedEntries(transaction, { year, monthLengths: getMonthLengths(year) });
    await transaction.db.bsYear.deleteMany({ where: { year } });
    await recordAudit(transaction, { actor, action: 'calendar_year.reset', label: `${year} BS` });
  });
}
