// Schemas of the values that the source formats share.
import { z } from 'zod';
import { MAX_PRICE, parseDecimal } from '@sarsarti/rules/money.js';
import { fromNepalTime } from '@sarsarti/rules/nepalTime.js';
import { dateSchema, timestampSchema } from '@sarsarti/rules/schemas/common.js';

const blankPriceSchema = z.literal([null, '']).transform(() => null);

/** A price as a number or a string. A blank one parses to null, and its reading is then held. */
export const sourcePriceSchema = z
  .union([z.string(), z.number()])
  .transform((value) => parseDecimal(String(value)))
  .refine((price) => price?.lte(MAX_PRICE))
  .transform((price) => price.toFixed(2))
  .or(blankPriceSchema);

const nepalTimestampSchema = z
  .string()
  .transform((text) => text.split(/[ T]/))
  .pipe(z.tuple([dateSchema, z.iso.time().optional()]))
  .transform(([date, time]) => fromNepalTime(date, time));

const zonedTimestampSchema = z
  .string()
  .transform((text) => text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2'))
  .pipe(timestampSchema)
  .transform((text) => new Date(text));

/** Parses to a Date. A time without a zone is Nepal time. */
export const sourceTimeSchema = z.union([zonedTimestampSchema, nepalTimestampSchema]);
