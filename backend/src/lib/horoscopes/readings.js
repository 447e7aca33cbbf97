import { countSigns, selectReading } from '@sarsarti/rules/signs.js';
import { recordAudit } from '../audit.js';
import { getToday } from '../currentDate.js';
import { toDateColumn } from '../dateColumns.js';
import { NotFoundError } from '../errors.js';
import { toSinglePage } from '../pagination.js';
import { runInTransaction } from '../transaction.js';

export async function getDailyHoroscopes({ db }, { date }) {
  const rows = await db.horoscope.findMany({
    where: { date: toDateColumn(date) },
    orderBy: [{ sign: 'asc' }, { language: 'asc' }],
  });
  const readings = rows.map(({ sign, language, text }) => ({ sign, date, language, text }));
  return { date, ...toSinglePage(readings) };
}

export function getTodayHoroscopes(services) {
  return getDailyHoroscopes(services, { date: getToday(services.clock) });
}

export async function getTodayReading(services, { sign, language }) {
  const { items } = await getTodayHoroscopes(services);
  const reading = selectReading(items, { sign, language });
  if (!reading) throw new NotFoundError("Today's reading");
  return reading;
}

/** Returns how many of the 12 signs have a reading for `date`, in either language. */
export async function countSignsWithReading(services, { date }) {
  const { items } = await getDailyHoroscopes(services, { date });
  return countSigns(items);
}

/** Stores a list of `{ date, sign, language, text }`. A null `text` deletes that reading. */
export async function storeReadings({ db }, { items }) {
  const json = JSON.stringify(items);
  await db.$executeRaw`
    DELETE FROM "Horoscope" WHERE (date, sign, language) IN (
      SELECT date, sign, language
      FROM jsonb_populate_recordset(NULL::"Horoscope", ${json}::jsonb))`;
  await db.$executeRaw`
    INSERT INTO "Horoscope"
    SELECT * FROM jsonb_populate_recordset(NULL::"Horoscope", ${json}::jsonb)
    WHERE text IS NOT NULL
    ON CONFLICT DO NOTHING`;
}

export function publishReadings(services, { actor, date, readings }) {
  return runInTransaction(services, async (transaction) => {
    await storeReadings(transaction, { items: readings.map((reading) => ({ ...reading, date })) });
    await recordAudit(transaction, { actor, action: 'horoscopes.publish', label: date });
    return getDailyHoroscopes(transaction, { date });
  });
}
