// Digit conversion and number formatting, without Intl, which Hermes supports only in part.
import Big from 'big.js';

const DEVANAGARI_DIGITS = '०१२३४५६७८९';
const CURRENCY_PREFIXES = { en: 'Rs', ne: 'रु.' };

export function toAsciiDigits(text) {
  return text.replace(/[०-९]/g, (digit) => DEVANAGARI_DIGITS.indexOf(digit));
}

export function localizeDigits(value, language) {
  const text = String(value);
  return language === 'ne' ? text.replace(/\d/g, (digit) => DEVANAGARI_DIGITS[digit]) : text;
}

/**
 * Formats a number or decimal string with lakh grouping (3,06,800). Without `fractionDigits`,
 * the value keeps its significant decimals.
 */
export function formatNumber(value, language, fractionDigits) {
  const [integerPart, fractionPart] = new Big(value).toFixed(fractionDigits).split('.');
  const grouped = integerPart.replace(/(\d)(?=(\d\d)*\d{3}$)/g, '$1,');
  return localizeDigits(fractionPart ? `${grouped}.${fractionPart}` : grouped, language);
}

/** Formats rupees, with two decimals only when the amount has paisa. */
export function formatMoney(value, language) {
  const amount = new Big(value).round(2);
  const fractionDigits = amount.mod(1).eq(0) ? 0 : 2;
  return `${CURRENCY_PREFIXES[language]} ${formatNumber(amount, language, fractionDigits)}`;
}
