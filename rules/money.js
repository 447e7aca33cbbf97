// Reads numbers and prices as people type them and spreadsheets save them.
import Big from 'big.js';
import { toAsciiDigits } from './numbers.js';

export const MAX_PRICE = '99999999.99';

const MAX_TEXT_LENGTH = 40;
const CURRENCY_NAME = '(?:n?rs|npr|रुपैयाँ|र[ुू]|[₨₹])\\.?';
const CURRENCY_AFFIX = new RegExp(`^${CURRENCY_NAME}|${CURRENCY_NAME}$|[/।][-–]$`, 'gi');
// A spreadsheet can save 152.39 as 152.38999999999999.
const FLOAT_TOLERANCE = '0.000001';

/** Matches digits that are ungrouped, or grouped in thousands or lakhs, then an optional fraction. */
function buildNotation(groupMark, decimalMark) {
  const thousands = `[1-9]\\d{0,2}(?:${groupMark}\\d{3})+`;
  const lakhs = `[1-9]\\d?(?:${groupMark}\\d{2})+${groupMark}\\d{3}`;
  return new RegExp(`^(\\d*|${thousands}|${lakhs})(?:${decimalMark}(\\d*))?$`);
}

// The first match wins, so 4,770 is a grouped integer and 152,39 has a decimal comma.
const NOTATIONS = [
  buildNotation(',', '[.।]'),
  buildNotation("[\\s'’]", '[.,]'),
  buildNotation('\\.', ','),
];

const removeCurrency = (text) => toAsciiDigits(text).trim().replace(CURRENCY_AFFIX, '').trim();

/** Returns the non-negative number in `text` as a Big, or null if there is none. */
export function parseDecimal(text) {
  const digits = removeCurrency(text);
  if (digits.length > MAX_TEXT_LENGTH || !/\d/.test(digits)) return null;
  const match = NOTATIONS.map((notation) => notation.exec(digits)).find(Boolean);
  return match ? new Big(`0${match[1].replace(/\D/g, '')}.${match[2] ?? ''}0`) : null;
}

/** Returns `{ amount }`, a decimal string with two places, or `{ problem }`, a message. */
export function parseMoney(text) {
  // A spreadsheet drops digits when it saves 306800 as 3.07E+05.
  if (/\de[+-]?\d/i.test(text)) {
    return { problem: 'Scientific notation can lose digits. Format the cell as a number.' };
  }
  const value = parseDecimal(text);
  if (!value) return { problem: 'Enter a price such as 152.39 or 3,06,800.' };

  const digits = removeCurrency(text);
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(digits)) {
    const readings = `${digits.replace('.', '')} or ${value.toFixed(2)}`;
    return { problem: `${digits} could mean ${readings}. Write one of those.` };
  }
  if (value.minus(value.round(2)).abs().gt(FLOAT_TOLERANCE)) {
    return { problem: 'Use at most two decimal places.' };
  }
  if (value.gt(MAX_PRICE)) return { problem: 'This price is too large.' };
  return { amount: value.toFixed(2) };
}
