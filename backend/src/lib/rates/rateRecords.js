// Reads and writes Rate rows. Outside this file a date is YYYY-MM-DD and a price a decimal string.
import { fromDateColumn, toDateColumn } from '../dateColumns.js';
import { runExclusively } from '../transaction.js';

const toPrice = (decimal) => decimal?.toFixed(2) ?? null;

export function fromPriceRow(row) {
  return {
    ...row,
    date: fromDateColumn(row.date),
    buy: toPrice(row.buy),
    sell: toPrice(row.sell),
    price: toPrice(row.price),
  };
}

/** Writers decide from what they read, so they are serialized: a poll cannot undo a correction. */
export function runWithRateLock(services, operation) {
  return runExclusively(services, 'rates', operation);
}

/** Returns up to `count` rates per code that are dated `date` or earlier, newest first. */
export async function findLatestRates({ db }, { codes, date, count = 1 }) {
  const rows = await db.$queryRaw`
    SELECT latest.*
    FROM unnest(${[...new Set(codes)]}::text[]) AS item(code)
    CROSS JOIN LATERAL (
      SELECT * FROM "Rate"
      WHERE "Rate".code = item.code AND "Rate".date <= ${date}::date
      ORDER BY "Rate".date DESC
      LIMIT ${count}
    ) AS latest
    ORDER BY latest.date DESC`;
  return rows.map(fromPriceRow);
}

/** Returns each code's rate in force on `date` and its later ones to any `lastDate`, oldest first. */
export async function findRatesSince(services, { codes, date, lastDate }) {
  const ratesInForce = await findLatestRates(services, { codes, date });
  const laterRows = await services.db.rate.findMany({
    where: {
      code: { in: [...new Set(codes)] },
      date: { gt: toDateColumn(date), lte: lastDate && toDateColumn(lastDate) },
    },
    orderBy: { date: 'asc' },
  });
  return [...ratesInForce.toReversed(), ...laterRows.map(fromPriceRow)];
}

/** Inserts or replaces `rates` in one statement. Each code and date may occur only once. */
export async function saveRates({ db }, rates) {
  await db.$executeRaw`
    INSERT INTO "Rate"
    SELECT * FROM jsonb_populate_recordset(NULL::"Rate", ${JSON.stringify(rates)}::jsonb)
    ON CONFLICT (code, date) DO UPDATE SET
      buy = excluded.buy, sell = excluded.sell, price = excluded.price, origin = excluded.origin,
      "effectiveAt" = excluded."effectiveAt", "checkedAt" = excluded."checkedAt"`;
}

/** Deletes each "no change" rate dated after `date` that differs from the rate before it. */
export async function deleteOutdatedCarryOvers({ db }, { codes, date }) {
  await db.$executeRaw`
    DELETE FROM "Rate" later
    WHERE code = ANY(${codes}::text[]) AND date > ${date}::date AND origin = 'carried_over'
      AND ARRAY[buy, sell, price] <> (
        SELECT ARRAY[buy, sell, price] FROM "Rate"
        WHERE code = later.code AND date < later.date ORDER BY date DESC LIMIT 1)`;
}
