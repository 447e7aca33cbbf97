// Reads rates from a CSV file or pasted cells: one row per item and date.
import { z } from 'zod';
import { findRateItem, KIND_RULES } from '@sarsarti/rules/rates/catalog.js';
import { getHeadlinePrice, PRICE_FIELDS } from '@sarsarti/rules/rates/prices.js';
import { withMessages } from '@sarsarti/rules/schemas/messages.js';
import { createRateEntrySchema } from '@sarsarti/rules/schemas/rate.js';
import { createProblem, removeDuplicates } from '../imports/problems.js';
import { parseSpreadsheet } from '../imports/spreadsheet.js';
import { findItemByName, isUnitOfItem } from './itemNames.js';
import { getRateKey } from './planning.js';
import { TOO_FAR_AHEAD_MESSAGE } from './readings.js';

const DATE_ALIASES = [
  'day',
  'AD date',
  'date AD',
  'effective date',
  'effective at',
  'effective from',
];

const BLANK_MARK = /^([-–—]|n\/a|not published)$/i;

// A sheet may have both of a pair: a code and a name, or an AD and a BS date.
const COLUMNS = [
  { name: 'date', aliases: DATE_ALIASES, isDate: true },
  { name: 'bsDate', aliases: ['date BS', 'miti', 'मिति'], isDate: true },
  { name: 'code', aliases: ['currency code', 'ISO', 'ISO3', 'symbol', 'कोड'] },
  {
    name: 'item',
    aliases: ['currency', 'metal', 'fuel', 'product', 'name', 'label', 'मुद्रा', 'वस्तु', 'नाम'],
  },
  { name: 'unit', aliases: ['units', 'per', 'एकाइ', 'इकाई'] },
  { name: 'buy', aliases: ['buying', 'buying rate', 'buy rate', 'buy Rs', 'खरिद', 'खरिद दर'] },
  {
    name: 'sell',
    aliases: ['selling', 'selling rate', 'sell rate', 'sell Rs', 'बिक्री', 'बिक्री दर'],
  },
  { name: 'price', aliases: ['rate', 'price Rs', 'price NPR', 'मूल्य', 'दर', 'भाउ'] },
];

function findRowProblem(values, item) {
  const { date, bsDate, code, item: name, unit } = values;
  const nameColumn = code ? 'code' : 'item';
  if (!code && !name) return [nameColumn, 'Name the currency, metal or fuel.'];
  if (!item) {
    return [
      nameColumn,
      'This is not a known currency, metal or fuel. Use a name from the template.',
    ];
  }
  const absentColumn = KIND_RULES[item.kind].priceFields.find((field) => !(field in values));
  if (absentColumn) return [absentColumn, `This column is missing, and ${item.label} needs it.`];
  if (unit && !isUnitOfItem(unit, item)) {
    return ['unit', `Give the price of ${item.label} per ${item.unit}.`];
  }
  if (date && bsDate && date !== bsDate) return ['bsDate', 'The two dates are not the same day.'];
  return null;
}

function createRowSchema({ defaultDate, lastAllowedDate }) {
  const identifyRow = (values, context) => {
    const item = findItemByName(values.code || values.item || '');
    const [column, message] = findRowProblem(values, item) ?? [];
    if (message) {
      context.addIssue({ code: 'custom', ...withMessages({ en: message }, [column]) });
      return z.NEVER;
    }
    const hasDateColumn = 'date' in values || 'bsDate' in values;
    const date = hasDateColumn ? values.date || values.bsDate : defaultDate;
    const priceEntries = PRICE_FIELDS.map((field) => [
      field,
      values[field]?.replace(BLANK_MARK, ''),
    ]);
    return { code: item.code, date, ...Object.fromEntries(priceEntries) };
  };
  const dateSchema = z
    .string()
    .min(1)
    .refine((date) => date <= lastAllowedDate, withMessages({ en: TOO_FAR_AHEAD_MESSAGE }));
  return z
    .preprocess(identifyRow, createRateEntrySchema({ date: dateSchema }))
    .transform((entry) => ({ kind: findRateItem(entry.code).kind, ...entry }));
}

/** Returns `{ items, problems }`, where each item is a reading plus its `row` number. */
export function parseRateSheet(buffer, { corrections, ...dateOptions }) {
  const rowSchema = createRowSchema(dateOptions);
  const { items, problems } = parseSpreadsheet(buffer, {
    columns: COLUMNS,
    rowSchema,
    corrections,
  });
  const pricedItems = items.filter(getHeadlinePrice);
  if (problems.length === 0 && pricedItems.length === 0) {
    problems.push(createProblem({ message: 'No row has a price.' }));
  }
  return removeDuplicates({ items: pricedItems, problems }, getRateKey);
}
