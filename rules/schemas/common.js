// Building blocks for request and response schemas.
import { z } from 'zod';
import { toAsciiDigits } from '../numbers.js';
import { countCharacters, countWords, normalizeText } from '../text.js';
import { withMessages } from './messages.js';

export const LANGUAGES = ['ne', 'en'];

// Control characters other than tab and newline, and unpaired surrogates, which PostgreSQL rejects.
const UNSTORABLE_CHARACTER = /(?![\t\n])[\p{Cc}\p{Cs}]/u;

/** Normalized user text whose length limits count code points. */
export function createTextSchema({ min = 1, max, maxWords }) {
  return z
    .string()
    .overwrite(normalizeText)
    .refine(
      (text) => !UNSTORABLE_CHARACTER.test(text),
      withMessages({
        en: 'Remove the hidden control characters.',
        ne: 'लुकेका नियन्त्रण चिह्न हटाउनुहोस्।',
      }),
    )
    .superRefine((input, context) => {
      const length = countCharacters(input);
      if (length < min) {
        context.addIssue({ code: 'too_small', origin: 'string', minimum: min, input });
      } else if (maxWords && countWords(input) > maxWords) {
        context.addIssue({ code: 'too_big', origin: 'words', maximum: maxWords, input });
      } else if (length > max) {
        context.addIssue({ code: 'too_big', origin: 'string', maximum: max, input });
      }
    })
    .meta({ minLength: min, maxLength: max });
}

/** Text of one line, in which each run of whitespace becomes one space. */
export function createLineSchema(limits) {
  return createTextSchema(limits).overwrite((text) => text.replace(/\s+/g, ' '));
}

/** Makes `schema` optional: a missing, null or blank value parses to null. */
export function allowBlank(schema) {
  const convertBlank = (value) => (typeof value === 'string' && !value.trim() ? null : value);
  return z.preprocess(convertBlank, schema.nullable()).default(null);
}

/** Trims a string and converts its Devanagari digits before `schema` sees it. */
export function allowDevanagariDigits(schema) {
  const convertDigits = (value) =>
    typeof value === 'string' ? toAsciiDigits(value).trim() : value;
  return z.preprocess(convertDigits, schema);
}

/** An integer, given as a number or as digits of either script. */
export function createIntegerSchema({ min, max }) {
  const parseDigits = (value) =>
    typeof value === 'string' && /^-?\d+$/.test(value) ? Number(value) : value;
  return allowDevanagariDigits(z.preprocess(parseDigits, z.int().min(min).max(max)));
}

export function createListSchema(itemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

const isInSupportedRange = (isoText) => isoText >= '1900' && isoText < '2200';
const RANGE_MESSAGES = withMessages({
  en: 'Use a year from 1900 to 2199.',
  ne: 'सन् 1900 देखि 2199 सम्मको वर्ष राख्नुहोस्।',
});

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
export const idParamsSchema = z.object({ id: idSchema });
export const languageSchema = z.enum(LANGUAGES);
export const cursorSchema = allowBlank(z.string().max(200));

export const dateSchema = allowDevanagariDigits(
  z.iso.date().refine(isInSupportedRange, RANGE_MESSAGES),
);

export const timestampSchema = allowDevanagariDigits(
  z.iso.datetime({ offset: true }).refine(isInSupportedRange, RANGE_MESSAGES),
);

export const httpUrlSchema = createTextSchema({ max: 2000 }).refine(
  (url) => /^https?:\/\/\S+$/i.test(url) && z.url().safeParse(url).success,
  withMessages({
    en: 'Enter a link that starts with http:// or https://.',
    ne: 'http:// वा https:// बाट सुरु हुने लिङ्क लेख्नुहोस्।',
  }),
);
