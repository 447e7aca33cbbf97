import { z } from 'zod';
import { findSign } from '../horoscopeParsing.js';
import { SIGNS } from '../signs.js';
import {
  allowBlank,
  createIntegerSchema,
  createListSchema,
  createTextSchema,
  dateSchema,
  LANGUAGES,
  languageSchema,
} from './common.js';

const signSchema = z.enum(SIGNS);
const noteSchema = createTextSchema({ max: 600 });

/** A sign by any of its English or Nepali names. */
export const signNameSchema = z.preprocess(
  (value) => (typeof value === 'string' ? (findSign(value) ?? value) : value),
  signSchema,
);
export const readingTextSchema = allowBlank(createTextSchema({ max: 1500 }));

export const horoscopeQuerySchema = z.object({
  sign: signNameSchema,
  language: allowBlank(languageSchema),
});
export const horoscopeDateParamsSchema = z.object({ date: dateSchema });
export const signPairSchema = z.object({ signA: signNameSchema, signB: signNameSchema });
export const compatibilityQuerySchema = signPairSchema.extend({
  language: allowBlank(languageSchema),
});

// A reading with blank text is removed, and one that is not listed is unchanged.
export const readingsRequestSchema = z.object({
  readings: z
    .array(z.object({ sign: signNameSchema, language: languageSchema, text: readingTextSchema }))
    .min(1)
    .max(SIGNS.length * LANGUAGES.length),
});

export const compatibilityRequestSchema = z.object({
  score: createIntegerSchema({ min: 0, max: 100 }),
  noteEn: noteSchema,
  noteNe: noteSchema,
});

export const horoscopeSchema = z.object({
  sign: signSchema,
  date: z.iso.date(),
  language: languageSchema,
  text: z.string(),
});
export const dailyHoroscopesSchema = createListSchema(horoscopeSchema).extend({
  date: z.iso.date(),
});
export const horoscopeImportItemSchema = horoscopeSchema.extend({ row: z.int() });

const scoredPairSchema = z.object({ signA: signSchema, signB: signSchema, score: z.int() });
export const compatibilitySchema = scoredPairSchema.extend({ note: z.string() });
export const compatibilityOverrideListSchema = createListSchema(
  scoredPairSchema.extend({ noteEn: z.string(), noteNe: z.string() }),
);
