// Turns zod issues into sentences for the person filling in a form, in either language.
import { localizeDigits } from '../numbers.js';

const UNITS = {
  string: { en: 'characters', ne: 'अक्षर' },
  words: { en: 'words', ne: 'शब्द' },
  array: { en: 'items', ne: 'वटा' },
};
const REQUIRED = { en: 'This is required.', ne: 'यो भर्नैपर्छ।' };
const INVALID = { en: 'This is not valid.', ne: 'यो मान्य छैन।' };

function describeTooSmall({ origin, minimum }) {
  const unit = UNITS[origin];
  if (!unit) return { en: `Enter ${minimum} or more.`, ne: `${minimum} वा सोभन्दा बढी लेख्नुहोस्।` };
  if (minimum === 1) return REQUIRED;
  return { en: `Use at least ${minimum} ${unit.en}.`, ne: `कम्तीमा ${minimum} ${unit.ne} चाहिन्छ।` };
}

function describeTooBig({ origin, maximum }) {
  const unit = UNITS[origin];
  if (!unit) return { en: `Enter ${maximum} or less.`, ne: `${maximum} वा सोभन्दा कम लेख्नुहोस्।` };
  return {
    en: `Use at most ${maximum} ${unit.en}.`,
    ne: `बढीमा ${maximum} ${unit.ne} मात्र राख्नुहोस्।`,
  };
}

function describeIssue(issue) {
  if (issue.params?.messages) return issue.params.messages;
  if (issue.input === undefined || issue.input === null) return REQUIRED;
  switch (issue.code) {
    case 'too_small':
      return describeTooSmall(issue);
    case 'too_big':
      return describeTooBig(issue);
    case 'invalid_value':
      return { en: `Choose one of: ${issue.values.join(', ')}.`, ne: 'एउटा विकल्प छान्नुहोस्।' };
    case 'invalid_type':
      return { ...INVALID, en: `Expected a value of type ${issue.expected}.` };
    default:
      return INVALID;
  }
}

/** Returns the parse options for `schema.safeParse(value, options)` and for `zodResolver`. */
export function getParseOptions(language) {
  return {
    error(issue) {
      const messages = describeIssue(issue);
      return localizeDigits(messages[language] ?? messages.en, language);
    },
  };
}

/** Returns the options of a `.refine()` that has its own messages. Staff-only rules omit `ne`. */
export function withMessages(messages, path) {
  return { params: { messages }, path };
}
