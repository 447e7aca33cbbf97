// Arithmetic and checks on prices: `{ buy, sell, price }`, each a decimal string or null.
import Big from 'big.js';
import { DAY_MS } from '../nepalTime.js';
import { formatNumber } from '../numbers.js';
import { findRateItem, KIND_RULES } from './catalog.js';

export const PRICE_FIELDS = ['buy', 'sell', 'price'];
export const NO_PRICES = { buy: null, sell: null, price: null };
export const MAX_CHANGE_PERCENT = 10;

const GRAMS_PER_TOLA = '11.664';

export const pickPrices = ({ buy, sell, price }) => ({ buy, sell, price });

/** Returns the price that a rate's `change` refers to, or null if it is not published. */
export const getHeadlinePrice = (prices) => prices.sell ?? prices.price;

export function haveSamePrices(first, second) {
  return PRICE_FIELDS.every((field) => first[field] === second[field]);
}

export function isRateStale({ checkedAt }, nowMs) {
  return nowMs - new Date(checkedAt).getTime() > DAY_MS;
}

export function findLastCheckedRate(rates) {
  return rates.reduce((newest, rate) => (rate.checkedAt > newest.checkedAt ? rate : newest));
}

/** An exchange rate always shows paisa, so that its column lines up. */
export function formatPrice(price, kind, language) {
  const hasPaisa = kind === 'forex' || !new Big(price).mod(1).eq(0);
  return formatNumber(price, language, hasPaisa ? 2 : 0);
}

export function computeChange(prices, previousPrices = NO_PRICES) {
  const [price, previousPrice] = [prices, previousPrices].map(getHeadlinePrice);
  return price && previousPrice && new Big(price).minus(previousPrice).toFixed(2);
}

export function computeTenGramPrice(tolaPrice, step) {
  return new Big(tolaPrice).times(10).div(GRAMS_PER_TOLA).div(step).round().times(step).toFixed(2);
}

/** A quote is the `price` in rupees of `unitCount` units, such as 160 for 100 Indian rupees. */
export function convertToRupees(quantity, { price, unitCount }) {
  return new Big(quantity).times(price).div(unitCount);
}

export function convertFromRupees(rupees, { price, unitCount }) {
  return new Big(rupees).times(unitCount).div(price);
}

function findJump(field, price, previousPrice) {
  if (!previousPrice) return null;
  const percent = new Big(price).minus(previousPrice).times(100).div(previousPrice);
  if (percent.abs().lte(MAX_CHANGE_PERCENT)) return null;

  const [priceText, previousText, percentText] = [
    price,
    previousPrice,
    percent.abs().round(1, Big.roundUp),
  ].map((value) => formatNumber(value, 'en'));
  const direction = percent.gt(0) ? 'above' : 'below';
  const message = `${priceText} is ${percentText}% ${direction} the last price, ${previousText}.`;
  return { type: 'jump', field, message };
}

/** Returns why an editor should look at `reading`, as `{ type, field, message }`, or null. */
export function findAnomaly(reading, previousPrices = NO_PRICES) {
  const { priceFields } = KIND_RULES[findRateItem(reading.code).kind];
  const emptyField = priceFields.find((field) => new Big(reading[field] ?? 0).eq(0));
  if (emptyField) {
    return { type: 'no_price', field: emptyField, message: 'The price is zero or missing.' };
  }
  const jump = priceFields
    .map((field) => findJump(field, reading[field], previousPrices[field]))
    .find(Boolean);
  if (jump) return jump;
  if (reading.buy && new Big(reading.buy).gt(reading.sell)) {
    const message = `Buy, ${reading.buy}, is above sell, ${reading.sell}.`;
    return { type: 'buy_above_sell', field: 'buy', message };
  }
  return null;
}

/** Like findAnomaly, for an editor's entry: a blank or unchanged price is not questioned. */
export function findEntryAnomaly(entry, previousPrices = NO_PRICES) {
  if (getHeadlinePrice(entry) === null || haveSamePrices(entry, previousPrices)) return null;
  return findAnomaly(entry, previousPrices);
}
