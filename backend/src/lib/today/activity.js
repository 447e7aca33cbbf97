// Daily totals of what readers did. Triggers maintain them, so no query here reads a reaction.
import { addDays } from '@sarsarti/rules/nepalTime.js';
import { ACTIVITY_KINDS } from '@sarsarti/rules/schemas/today.js';
import { getToday } from '../currentDate.js';
import { fromDateColumn, toDateColumn } from '../dateColumns.js';

const DAY_COUNT = 7;

const getFirstDate = (clock) => addDays(getToday(clock), 1 - DAY_COUNT);

/** Returns the totals of the seven days that end today, oldest first. */
export async function getWeekActivity({ db, clock }) {
  const firstDate = getFirstDate(clock);
  const rows = await db.activityCount.groupBy({
    by: ['date', 'kind'],
    where: { date: { gte: toDateColumn(firstDate) } },
    _sum: { count: true },
  });
  const getTotal = (date, kind) =>
    rows.find((row) => row.kind === kind && fromDateColumn(row.date) === date)?._sum.count ?? 0;

  return Array.from({ length: DAY_COUNT }, (_, index) => {
    const date = addDays(firstDate, index);
    const totals = ACTIVITY_KINDS.map((kind) => [kind, getTotal(date, kind)]);
    return { date, ...Object.fromEntries(totals) };
  });
}

export async function deleteExpiredActivity({ db, clock }) {
  await db.activityCount.deleteMany({ where: { date: { lt: toDateColumn(getFirstDate(clock)) } } });
}
