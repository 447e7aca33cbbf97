import { FIRST_BS_YEAR, LAST_BS_YEAR } from '@sarsarti/rules/bikramSambat.js';

export const EVENT_FIELDS = {
  id: true,
  bsDate: true,
  nameEn: true,
  nameNe: true,
  scope: true,
  isHoliday: true,
};

/** Returns a BS year's events, with each day's national holidays first, and its tithis by date. */
export async function getCalendarYear({ db }, { year }) {
  const where = { bsDate: { gte: `${year}-01-01`, lte: `${year}-12-32` } };
  const events = await db.calendarEvent.findMany({
    where,
    select: EVENT_FIELDS,
    orderBy: [{ bsDate: 'asc' }, { isHoliday: 'desc' }, { scope: 'asc' }, { nameEn: 'asc' }],
  });
  const tithis = await db.tithi.findMany({ where, orderBy: { bsDate: 'asc' } });
  return {
    events,
    tithis: Object.fromEntries(tithis.map(({ bsDate, number }) => [bsDate, number])),
  };
}

/** Returns the BS years that have an event or a tithi, with two index lookups per year. */
export async function listPublishedYears({ db }) {
  const rows = await db.$queryRaw`
    SELECT year FROM generate_series(${FIRST_BS_YEAR}::int, ${LAST_BS_YEAR}::int) AS year
    WHERE EXISTS (SELECT FROM "CalendarEvent" WHERE "bsDate" BETWEEN year || '-01-01' AND year || '-12-32')
       OR EXISTS (SELECT FROM "Tithi" WHERE "bsDate" BETWEEN year || '-01-01' AND year || '-12-32')
    ORDER BY year`;
  return rows.map((row) => row.year);
}
