import { z } from 'zod';
import { parseMoney } from '../money.js';
import { findRateItem, KIND_RULES, RATE_ITEMS, RATE_KINDS } from '../rates/catalog.js';
import { getHeadlinePrice, PRICE_FIELDS } from '../rates/prices.js';
import { allowBlank, createListSchema, dateSchema, idSchema } from './common.js';
import { withMessages } from './messages.js';

const ZERO = '0.00';

export const rateKindSchema = z.enum(RATE_KINDS);
const decimalSchema = z.string().regex(/^-?\d+\.\d\d$/);
const pricesSchema = z.object({
  buy: decimalSchema.nullable(),
  sell: decimalSchema.nullable(),
  price: decimalSchema.nullable(),
});
const datedPricesSchema = pricesSchema.extend({ code: z.string(), date: z.iso.date() });

function addIssue(context, message, path = []) {
  context.addIssue({ code: 'custom', ...withMessages({ en: message }, path) });
  return z.NEVER;
}

const moneyInputSchema = z.union([z.string(), z.number()]).transform((input, context) => {
  const { amount, problem } = parseMoney(String(input));
  return amount ?? addIssue(context, problem);
});

function findPriceProblem(item, field, amount) {
  if (!KIND_RULES[item.kind].priceFields.includes(field)) {
    return amount && `Leave this blank for ${item.label}.`;
  }
  if (item.isOptional) return null;
  if (amount === null) return 'This is required.';
  return amount === ZERO ? 'Enter a price above zero.' : null;
}

function checkPrices(entry, context) {
  // The desk and the template list every item, and an editor may fill in only some.
  if (PRICE_FIELDS.every((field) => entry[field] === null)) return entry;
  for (const field of PRICE_FIELDS) {
    const problem = findPriceProblem(findRateItem(entry.code), field, entry[field]);
    if (problem) addIssue(context, problem, [field]);
  }
  // Zero for an optional item means that it is not published.
  return entry.price === ZERO ? { ...entry, price: null } : entry;
}

/** One item's prices as an editor enters them, plus the fields of `extraShape`. */
export function createRateEntrySchema(extraShape) {
  return z
    .object({
      code: z.enum(RATE_ITEMS.map((item) => item.code)),
      buy: allowBlank(moneyInputSchema),
      sell: allowBlank(moneyInputSchema),
      price: allowBlank(moneyInputSchema),
      ...extraShape,
    })
    .transform(checkPrices);
}

const deskEntriesSchema = z
  .array(createRateEntrySchema())
  .max(RATE_ITEMS.length)
  .transform((entries, context) => {
    if (new Set(entries.map((entry) => entry.code)).size < entries.length) {
      return addIssue(context, 'List each code once.');
    }
    if (!entries.some(getHeadlinePrice)) return addIssue(context, 'Enter at least one price.');
    // A blank entry is left out, unless it says that an optional item is not published.
    return entries.filter(
      (entry) => getHeadlinePrice(entry) || findRateItem(entry.code).isOptional,
    );
  });

export const rateQuerySchema = z.object({ kind: rateKindSchema });

/** A missing `date` means today. */
export const rateDaySchema = z.object({ kind: rateKindSchema, date: allowBlank(dateSchema) });

export const ratePublicationSchema = z.object({
  date: allowBlank(dateSchema),
  rates: deskEntriesSchema,
  allowAnomalies: z.boolean().default(false),
});

/** `date` applies to a spreadsheet without a date column. */
export const rateImportQuerySchema = z.object({
  date: allowBlank(dateSchema),
  allowAnomalies: z.stringbool().default(false),
});

export const heldReadingDecisionSchema = z.object({ decision: z.enum(['accept', 'dismiss']) });

const rateSchema = pricesSchema.extend({
  kind: rateKindSchema,
  code: z.string(),
  label: z.string(),
  nepaliLabel: z.string(),
  unit: z.string().meta({ description: '"1", "10" or "100" of a currency, "tola" or "litre"' }),
  tenGramPrice: decimalSchema.nullable(),
  change: decimalSchema.nullable(),
  effectiveAt: z.iso.datetime(),
  checkedAt: z.iso.datetime(),
});

export const rateListSchema = createListSchema(rateSchema).extend({
  hasSourceWarning: z.boolean(),
});

export const rateHistorySchema = createListSchema(datedPricesSchema);

export const rateStatusSchema = z.object({
  kind: rateKindSchema,
  isConfirmed: z.boolean(),
  heldCount: z.int(),
});

const heldReadingSchema = datedPricesSchema.extend({
  id: idSchema,
  label: z.string(),
  message: z.string(),
  canAccept: z.boolean(),
});

export const rateDeskSchema = rateListSchema.extend({
  date: z.iso.date(),
  statuses: z.array(rateStatusSchema),
  heldReadings: z.array(heldReadingSchema),
});

export const importedRateSchema = datedPricesSchema.extend({
  row: z.int().nullable(),
  effectiveAt: z.iso.datetime().nullable(),
  kind: rateKindSchema,
  label: z.string(),
  unit: z.string(),
  outcome: z.enum(['published', 'unchanged', 'held', 'skipped']),
  message: z.string().nullable(),
});
