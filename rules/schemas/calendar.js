import { z } from 'zod';
import { FIRST_BS_YEAR, getMonthLengths, LAST_BS_YEAR, sumLengths } from '../bikramSambat.js';
import { HOLIDAY_SCOPES } from '../calendar.js';
import { splitDate } from '../dateFormats.js';
import { TITHI_COUNT } from '../tithi.js';
import {
  allowBlank,
  allowDevanagariDigits,
  createIntegerSchema,
  createListSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  languageSchema,
} from './common.js';
import { withMessages } from './messages.js';

const RANGE_MESSAGES = withMessages({
  en: `The calendar covers ${FIRST_BS_YEAR} to ${LAST_BS_YEAR} BS.`,
});

function createBsTextSchema(pattern, example) {
  return allowDevanagariDigits(
    z
      .string()
      .refine((text) => pattern.test(text), withMessages({ en: `Write it in BS, as ${example}.` }))
      .refine((text) => getMonthLengths(splitDate(text).year), RANGE_MESSAGES),
  );
}

const bsMonthSchema = createBsTextSchema(/^\d{4}-(0?[1-9]|1[0-2])$/, '2083-09');
const bsDateSchema = createBsTextSchema(/^\d{4}-\d\d-\d\d$/, '2083-09-23');

const holidayScopeSchema = z.enum(HOLIDAY_SCOPES);
export const eventNameSchema = allowBlank(createTextSchema({ max: 120 }));

/** The fields of the date converter. `convertDateParts` checks that the date exists. */
export const datePartsSchema = z.object({
  year: createIntegerSchema({ min: 1000, max: 9999 }),
  month: createIntegerSchema({ min: 0, max: 99 }),
  day: createIntegerSchema({ min: 0, max: 99 }),
});

export const calendarQuerySchema = z.object({
  month: allowBlank(bsMonthSchema),
  language: allowBlank(languageSchema),
});
export const bsYearParamsSchema = z.object({
  year: createIntegerSchema({ min: FIRST_BS_YEAR, max: LAST_BS_YEAR }),
});
export const bsDateParamsSchema = z.object({ bsDate: bsDateSchema });
export const dayOffRuleParamsSchema = z.object({ startsOn: dateSchema });

export const eventRequestSchema = z
  .object({
    bsDate: bsDateSchema,
    nameEn: eventNameSchema,
    nameNe: eventNameSchema,
    scope: holidayScopeSchema.default('national'),
    isHoliday: z.boolean().default(false),
  })
  .refine(
    (event) => event.nameEn || event.nameNe,
    withMessages({ en: 'Enter the name in at least one language.' }, ['nameNe']),
  );

export const tithiRequestSchema = z.object({
  number: allowBlank(createIntegerSchema({ min: 1, max: TITHI_COUNT })),
});

export const dayOffRuleRequestSchema = z.object({
  weekdays: z
    .array(createIntegerSchema({ min: 0, max: 6 }))
    .min(1)
    .max(6),
});

export const bsYearRequestSchema = z.object({
  monthLengths: z
    .array(createIntegerSchema({ min: 29, max: 32 }))
    .length(12)
    .refine(
      (lengths) => [365, 366].includes(sumLengths(lengths)),
      withMessages({ en: 'The months must add up to 365 or 366 days.' }),
    ),
});

export const calendarEventSchema = z.object({
  id: idSchema,
  bsDate: z.string(),
  nameEn: z.string(),
  nameNe: z.string(),
  scope: holidayScopeSchema,
  isHoliday: z.boolean(),
});

export const calendarDayListSchema = createListSchema(
  z.object({
    bsDate: z.string(),
    adDate: z.iso.date(),
    events: z.array(z.string()),
    eventDetails: z.array(calendarEventSchema),
    isHoliday: z.boolean(),
    isWeeklyDayOff: z.boolean(),
    isProvisional: z.boolean(),
    tithi: z.int().nullable(),
  }),
);

export const calendarIndexSchema = z.object({
  corrections: z.record(z.string(), z.array(z.int())),
  dayOffRules: z.array(z.object({ startsOn: z.iso.date(), weekdays: z.array(z.int()) })),
  publishedYears: z.array(z.int()),
});

export const calendarYearSchema = z.object({
  events: z.array(calendarEventSchema),
  tithis: z.record(z.string(), z.int()),
});

export const calendarImportItemSchema = z.object({
  row: z.int(),
  bsDate: z.string(),
  adDate: z.iso.date(),
  event: calendarEventSchema.omit({ id: true }).nullable(),
  tithi: z.int().nullable(),
});
