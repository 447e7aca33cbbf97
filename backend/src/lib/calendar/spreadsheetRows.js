// The columns of a calendar spreadsheet. A row holds an event, a tithi or both.
import { z } from 'zod';
import { convertAdToBs } from '@sarsarti/rules/bikramSambat.js';
import { HOLIDAY_SCOPE_NAMES } from '@sarsarti/rules/calendar.js';
import { joinDate } from '@sarsarti/rules/dateFormats.js';
import { eventNameSchema } from '@sarsarti/rules/schemas/calendar.js';
import { allowBlank, dateSchema } from '@sarsarti/rules/schemas/common.js';
import { withMessages } from '@sarsarti/rules/schemas/messages.js';
import { detectLanguage } from '@sarsarti/rules/text.js';
import { findTithi } from '@sarsarti/rules/tithi.js';
import { createChoiceCellSchema } from '../imports/cellSchemas.js';
import { parseSpreadsheet } from '../imports/spreadsheet.js';

const COLUMNS = [
  {
    name: 'date',
    aliases: ['bs date', 'date bs', 'bs', 'nepali date', 'miti', 'मिति', 'नेपाली मिति'],
    isDate: true,
  },
  { name: 'adDate', aliases: ['date ad', 'ad', 'english date', 'अंग्रेजी मिति'], isDate: true },
  {
    name: 'name',
    aliases: [
      'event',
      'events',
      'event name',
      'holiday name',
      'title',
      'नाम',
      'पर्व',
      'चाडपर्व',
      'विवरण',
    ],
  },
  { name: 'nameEn', aliases: ['english', 'english name', 'name english', 'event en'] },
  { name: 'nameNe', aliases: ['nepali', 'nepali name', 'name nepali', 'name np', 'event ne'] },
  { name: 'scope', aliases: ['applies to', 'क्षेत्र'] },
  {
    name: 'isHoliday',
    aliases: ['is public holiday', 'public holiday', 'holiday', 'बिदा', 'सार्वजनिक बिदा'],
  },
  { name: 'tithi', aliases: ['tithi number', 'तिथि'] },
];

const TITHI_MESSAGES = withMessages({
  en: 'Write a whole number from 1 to 30, or a name with its fortnight, as Shukla Panchami.',
});

const cellsSchema = z.object({
  date: allowBlank(dateSchema),
  adDate: allowBlank(dateSchema),
  name: eventNameSchema,
  nameEn: eventNameSchema,
  nameNe: eventNameSchema,
  scope: createChoiceCellSchema(
    Object.entries(HOLIDAY_SCOPE_NAMES).map(([scope, { en, ne }]) => [scope, [scope, en, ne]]),
  ),
  isHoliday: createChoiceCellSchema([
    [true, ['yes', 'y', 'true', '1', '१', 'हो', 'छ', 'बिदा']],
    [false, ['no', 'n', 'false', '0', '०', 'होइन', 'छैन']],
  ]),
  tithi: allowBlank(z.string().transform(findTithi).refine(Boolean, TITHI_MESSAGES)),
});

function findRowIssue({ date, adDate, name, nameEn, nameNe, tithi }, corrections) {
  if (!date && !adDate) return { path: ['date'], message: 'This is required.' };
  if (date && adDate && date !== adDate) {
    const message = `The BS date falls on ${date}, not ${adDate}. Fix one of them, or correct the year's month lengths first.`;
    return { path: ['adDate'], message };
  }
  if (!convertAdToBs(date ?? adDate, corrections)) {
    return {
      path: [date ? 'date' : 'adDate'],
      message: `AD ${date ?? adDate} is outside the calendar.`,
    };
  }
  if (!name && !nameEn && !nameNe && !tithi)
    return { path: [], message: 'This row has no event name and no tithi.' };
  return null;
}

function toCalendarRow({ date, adDate, name, nameEn, nameNe, ...fields }, corrections) {
  const namesByLanguage = name ? { [detectLanguage(name)]: name } : {};
  return {
    ...fields,
    adDate: date ?? adDate,
    bsDate: joinDate(convertAdToBs(date ?? adDate, corrections)),
    nameEn: nameEn ?? namesByLanguage.en,
    nameNe: nameNe ?? namesByLanguage.ne,
  };
}

export function parseCalendarRows(file, corrections) {
  const rowSchema = cellsSchema.transform((cells, context) => {
    const issue = findRowIssue(cells, corrections);
    if (!issue) return toCalendarRow(cells, corrections);
    context.addIssue({ code: 'custom', ...issue });
    return z.NEVER;
  });
  return parseSpreadsheet(file, { columns: COLUMNS, rowSchema, corrections });
}
