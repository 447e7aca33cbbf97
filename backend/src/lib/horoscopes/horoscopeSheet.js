// Reads a spreadsheet with one row per sign and date.
import { z } from 'zod';
import { dateSchema } from '@sarsarti/rules/schemas/common.js';
import { readingTextSchema, signNameSchema } from '@sarsarti/rules/schemas/horoscope.js';
import { withMessages } from '@sarsarti/rules/schemas/messages.js';
import { detectLanguage } from '@sarsarti/rules/text.js';
import { createChoiceCellSchema } from '../imports/cellSchemas.js';
import { removeDuplicates } from '../imports/problems.js';
import { parseSpreadsheet } from '../imports/spreadsheet.js';

const COLUMNS = [
  // An unrecognized date column would put its readings under the default date.
  { name: 'date', aliases: ['bs', 'ad'], pattern: /date|miti|मित[िी]|गते|तारिख/i, isDate: true },
  { name: 'sign', aliases: ['rashi', 'zodiac', 'zodiac sign', 'राशि', 'राशी'], isRequired: true },
  { name: 'text', aliases: ['reading', 'horoscope', 'rashifal', 'राशिफल', 'फल'] },
  { name: 'language', aliases: ['lang', 'भाषा'] },
  { name: 'textNe', aliases: ['nepali', 'ne', 'reading ne', 'नेपाली'] },
  { name: 'textEn', aliases: ['english', 'en', 'reading en', 'अंग्रेजी'] },
];

const rowSchema = z
  .object({
    // The column may be absent, but a blank cell in it must not silently become the default date.
    date: z.string().min(1).pipe(dateSchema).optional(),
    sign: signNameSchema,
    language: createChoiceCellSchema([
      ['ne', ['ne', 'np', 'nepali', 'नेपाली']],
      ['en', ['en', 'english', 'अंग्रेजी']],
    ]),
    text: readingTextSchema,
    textNe: readingTextSchema,
    textEn: readingTextSchema,
  })
  .refine(
    (row) => row.text || row.textNe || row.textEn,
    withMessages({ en: 'This row has no reading.' }),
  );

function listRowReadings({ row, date, sign, language, text, textNe, textEn }) {
  return [
    { language: language ?? detectLanguage(text ?? ''), text },
    { language: 'ne', text: textNe },
    { language: 'en', text: textEn },
  ]
    .filter((reading) => reading.text)
    .map((reading) => ({ row, date, sign, ...reading }));
}

/** `defaultDate` applies to a file without a date column. */
export function parseHoroscopeSheet(file, { defaultDate, corrections }) {
  const { items: rows, problems } = parseSpreadsheet(file, {
    columns: COLUMNS,
    rowSchema,
    corrections,
  });
  const items = rows.flatMap((row) => listRowReadings({ date: defaultDate, ...row }));
  return removeDuplicates(
    { items, problems },
    ({ date, sign, language }) => `${date} ${sign} ${language}`,
  );
}
