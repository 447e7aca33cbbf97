// Separate from calendar.js so that the app's bundle does not include the date parser.
import { z } from 'zod';
import { parseDate } from '../dateParsing.js';
import { dayOffRuleRequestSchema } from './calendar.js';

/** Adds `startsOn`, typed in BS or AD, which parses to a Gregorian YYYY-MM-DD. */
export function createDayOffRuleFormSchema(corrections) {
  const startsOn = z
    .string()
    .trim()
    .min(1)
    .transform((text, context) => {
      const { date, problem } = parseDate(text, { corrections });
      if (problem) context.addIssue({ code: 'custom', message: problem });
      return date;
    });
  return dayOffRuleRequestSchema.extend({ startsOn });
}
