// The gold and silver dealers' federation: today's and the previous trading day's prices.
import { z } from 'zod';
import { toNepalDate } from '@sarsarti/rules/nepalTime.js';
import { findRateItem } from '@sarsarti/rules/rates/catalog.js';
import { SourceError } from '../../sources/sourceError.js';
import { sourcePriceSchema, sourceTimeSchema } from './fields.js';

const CODES_BY_NAME = { छापावाल: 'fine_gold', तेजाबी: 'tejabi_gold', चाँदी: 'silver' };
const ONE_TOLA = /\(\s*[१1]\s*तोला\s*\)/;
const TEN_GRAMS = /\(\s*(१०|10)\s*ग्राम\s*\)/;

// The misspelt keys are the service's own. "PerGram" is really per the unit in `rateType`.
const rowSchema = z.object({
  rateType: z.string().max(100),
  todayDate: sourceTimeSchema,
  todayBaseRatePerGram: sourcePriceSchema,
  yestardayDate: sourceTimeSchema.nullish(),
  yestardayBaseRatePerGram: sourcePriceSchema.optional(),
});

const hasPrice = (reading) => Number(reading.price) > 0;

function readRow(row) {
  const name = Object.keys(CODES_BY_NAME).find((candidate) => row.rateType.includes(candidate));
  if (!name || !ONE_TOLA.test(row.rateType)) {
    throw new SourceError(`The rateType "${row.rateType}" is not a known metal and unit.`);
  }
  const { code, isOptional } = findRateItem(CODES_BY_NAME[name]);
  const today = { code, price: row.todayBaseRatePerGram, effectiveAt: row.todayDate };
  const previousDay = { code, price: row.yestardayBaseRatePerGram, effectiveAt: row.yestardayDate };
  const hasPreviousDay =
    hasPrice(previousDay) &&
    row.yestardayDate &&
    toNepalDate(row.yestardayDate) < toNepalDate(row.todayDate);
  // Zero is how mirrors say that tejabi gold has no price. For any other metal it is held.
  const hasToday = hasPrice(today) || !isOptional;
  return [hasPreviousDay && previousDay, hasToday && today].filter(Boolean);
}

export const goldDealersFormat = {
  kind: 'metal',
  isMatch: (body) => body?.[0]?.rateType !== undefined,
  pageSchema: z.array(rowSchema),
  buildQuery: () => ({}),
  hasNextPage: () => false,
  readPages([rows]) {
    const tolaRows = rows.filter((row) => !TEN_GRAMS.test(row.rateType));
    if (tolaRows.length === 0) throw new SourceError('There is no price per tola.');
    return tolaRows.flatMap(readRow);
  },
};
