// Invented prices that depend only on the date, so the seed and the stand-in sources agree.
import { addDays, countDaysBetween, fromNepalTime } from '@sarsarti/rules/nepalTime.js';
import { listRateItems } from '@sarsarti/rules/rates/catalog.js';
import { NO_PRICES } from '@sarsarti/rules/rates/prices.js';

const EPOCH_DATE = '2026-01-01';
const FUEL_REVIEW_DAY_COUNT = 15;
const SELL_MARKUP = 1.0039;

// prettier-ignore
const BASE_PRICES = {
  USD: 152.4, QAR: 41.8, AED: 41.5, SAR: 40.6, MYR: 37.3, JPY: 9.6, AUD: 108, KRW: 10.8,
  EUR: 176.3, GBP: 206.2, KWD: 496, BHD: 404.2, OMR: 395.8, CAD: 109.8, CNY: 22.6, SGD: 119.1,
  HKD: 19.4, THB: 4.6, CHF: 187.4, SEK: 16, DKK: 23.6,
  fine_gold: 306_000, silver: 4750, petrol: 200, diesel: 188, kerosene: 188,
};
const DOLLAR_PEGGED_CODES = ['USD', 'QAR', 'AED', 'SAR', 'BHD', 'OMR', 'HKD'];

function computePrice(code, date) {
  const dayIndex = countDaysBetween(EPOCH_DATE, date);
  const phase = DOLLAR_PEGGED_CODES.includes(code) ? 0 : BASE_PRICES[code];
  const drift = 0.014 * Math.sin(dayIndex / 17 + phase) + 0.004 * Math.sin(dayIndex / 2.7 + phase);
  const noise = 0.0015 * Math.sin(dayIndex * 1.9 + phase * 2);
  return BASE_PRICES[code] * (1 + drift + noise);
}

const roundToStep = (price, step) => (Math.round(price / step) * step).toFixed(2);

function buildReadings(kind, { date, effectiveAt }, buildPrices) {
  return listRateItems(kind)
    .filter((item) => !item.isOptional)
    .map(({ code }) => ({ kind, code, date, effectiveAt, ...NO_PRICES, ...buildPrices(code) }));
}

export function buildForexReadings(date) {
  return buildReadings('forex', { date, effectiveAt: fromNepalTime(date) }, (code) => {
    if (code === 'INR') return { buy: '160.00', sell: '160.15' };
    const buy = computePrice(code, date);
    return { buy: buy.toFixed(2), sell: (buy * SELL_MARKUP).toFixed(2) };
  });
}

export function buildMetalReadings(date, now) {
  const effectiveAt = new Date(Math.min(fromNepalTime(date, '10:40'), now));
  return buildReadings('metal', { date, effectiveAt }, (code) => ({
    price: roundToStep(computePrice(code, date), code === 'silver' ? 5 : 100),
  }));
}

/** Returns the prices of the last `reviewCount` fortnightly reviews up to `today`, newest first. */
export function buildFuelReadings(today, reviewCount) {
  const daysSinceReview = countDaysBetween(EPOCH_DATE, today) % FUEL_REVIEW_DAY_COUNT;
  return Array.from({ length: reviewCount }, (_, index) => {
    const date = addDays(today, -daysSinceReview - index * FUEL_REVIEW_DAY_COUNT);
    return buildReadings('fuel', { date, effectiveAt: fromNepalTime(date) }, (code) => ({
      price: roundToStep(computePrice(code, date), 1),
    }));
  }).flat();
}

/** Returns `dayCount` dates that end with `today`. */
export function listRecentDates(today, dayCount) {
  return Array.from({ length: dayCount }, (_, index) => addDays(today, index + 1 - dayCount));
}
