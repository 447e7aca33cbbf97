// Nepal Rastra Bank's exchange rates: one entry per day, oldest first.
import { z } from 'zod';
import { addDays, fromNepalTime, toNepalDate } from '@sarsarti/rules/nepalTime.js';
import { KIND_RULES, listRateItems } from '@sarsarti/rules/rates/catalog.js';
import { allowBlank, createIntegerSchema, dateSchema } from '@sarsarti/rules/schemas/common.js';
import { SourceError } from '../../sources/sourceError.js';
import { sourcePriceSchema, sourceTimeSchema } from './fields.js';

const MAX_DAYS_PER_PAGE = 100;

// The service sends `iso3`; its documentation says `ISO3`.
const currencySchema = z.preprocess(
  (currency) => ({ iso3: currency?.iso3 ?? currency?.ISO3, unit: currency?.unit }),
  z.object({
    iso3: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^[A-Z]{3}$/),
    unit: createIntegerSchema({ min: 1, max: 1e6 }),
  }),
);

const daySchema = z.object({
  date: dateSchema,
  published_on: allowBlank(sourceTimeSchema),
  modified_on: allowBlank(sourceTimeSchema),
  rates: z
    .array(z.object({ currency: currencySchema, buy: sourcePriceSchema, sell: sourcePriceSchema }))
    .nullable(),
});

// The bank usually edits a day's rates the afternoon before, and they take effect at midnight.
function getEffectiveAt({ date, published_on: publishedAt, modified_on: modifiedAt }) {
  const sameDayTimes = [publishedAt, modifiedAt].filter(
    (time) => time && toNepalDate(time) === date,
  );
  return new Date(Math.max(fromNepalTime(date), ...sameDayTimes));
}

function readDay(day) {
  const rates = day.rates ?? [];
  const effectiveAt = getEffectiveAt(day);
  const readings = rates.flatMap(({ currency, buy, sell }) => {
    const item = listRateItems('forex').find(({ code }) => code === currency.iso3);
    if (!item) return [];
    if (String(currency.unit) !== item.unit) {
      throw new SourceError(`${item.code} is quoted per ${currency.unit}, not per ${item.unit}.`);
    }
    return { code: item.code, buy, sell, effectiveAt };
  });
  if (rates.length > 0 && readings.length === 0) {
    throw new SourceError(`None of the currencies of ${day.date} is known.`);
  }
  return readings;
}

function readPage({ status, data }) {
  // The bank reports an error in the body, whatever the HTTP status.
  if (status.code !== 200) {
    throw new SourceError(`The bank answered with error ${status.code} instead of rates.`);
  }
  return (data.payload ?? []).flatMap(readDay);
}

export const centralBankFormat = {
  kind: 'forex',
  isMatch: (body) => body?.data?.payload !== undefined,
  pageSchema: z.object({
    status: z.object({ code: createIntegerSchema({ min: 100, max: 599 }) }),
    data: z.object({ payload: z.array(daySchema).nullable() }),
    pagination: z.object({ page: z.coerce.number(), pages: z.coerce.number() }).nullish(),
  }),
  buildQuery: ({ today, pageNumber }) => ({
    from: addDays(today, -KIND_RULES.forex.historyDayCount),
    to: today,
    page: pageNumber,
    per_page: MAX_DAYS_PER_PAGE,
  }),
  hasNextPage: ({ pagination }) => pagination?.page < pagination?.pages,
  readPages: (pages) => pages.flatMap(readPage),
};
