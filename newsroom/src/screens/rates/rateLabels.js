import { formatMoney } from '@sarsarti/rules/numbers.js';
import { findRateItem, KIND_RULES } from '@sarsarti/rules/rates/catalog.js';

export const KIND_LABELS = { forex: 'Forex', metal: 'Gold & Silver', fuel: 'Fuel' };
export const FIELD_LABELS = { buy: 'Buy', sell: 'Sell', price: 'Price' };

/** Formats a reading as "Rs 152.39 / Rs 152.99" or "Rs 3,06,800". */
export function formatPrices(reading) {
  return KIND_RULES[findRateItem(reading.code).kind].priceFields
    .map((field) => (reading[field] ? formatMoney(reading[field], 'en') : 'no price'))
    .join(' / ');
}
