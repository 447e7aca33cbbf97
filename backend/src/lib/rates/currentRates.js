// The rates that readers see.
import { addDays } from '@sarsarti/rules/nepalTime.js';
import { KIND_RULES, listRateItems } from '@sarsarti/rules/rates/catalog.js';
import {
  computeChange,
  computeTenGramPrice,
  getHeadlinePrice,
  NO_PRICES,
  pickPrices,
} from '@sarsarti/rules/rates/prices.js';
import { getToday } from '../currentDate.js';
import { toSinglePage } from '../pagination.js';
import { countHeldReadings } from './heldReadings.js';
import { findLatestRates, findRatesSince } from './rateRecords.js';
import { hasFailingSource } from './sources.js';

const listCodes = (kind) => listRateItems(kind).map((item) => item.code);

function serializeRate(item, [rate, previousRate], now) {
  const hasTenGramPrice = item.tenGramStep && rate.price;
  return {
    kind: item.kind,
    code: item.code,
    label: item.label,
    nepaliLabel: item.nepaliLabel,
    unit: item.unit,
    ...pickPrices(rate),
    tenGramPrice: hasTenGramPrice ? computeTenGramPrice(rate.price, item.tenGramStep) : null,
    change: computeChange(rate, previousRate),
    effectiveAt: rate.effectiveAt,
    // A price confirmed for tomorrow has a `checkedAt` in the future.
    checkedAt: rate.checkedAt < now ? rate.checkedAt : now,
  };
}

/** Returns the rates of `kind` that are in force on `date`, in catalog order. */
export async function listRatesInForce(services, { kind, date }) {
  const rates = await findLatestRates(services, { codes: listCodes(kind), date, count: 2 });
  const [newestRate] = rates;
  if (!newestRate) return [];

  const now = services.clock.now();
  return listRateItems(kind).flatMap((item) => {
    const itemRates = rates.filter((rate) => rate.code === item.code);
    // An optional item's price lapses once the others have a newer one.
    if (item.isOptional && itemRates[0]?.date !== newestRate.date) {
      return serializeRate(item, [{ ...newestRate, ...NO_PRICES }], now);
    }
    return itemRates.length > 0 ? serializeRate(item, itemRates, now) : [];
  });
}

export async function getRateList(services, { kind, date = getToday(services.clock) }) {
  const [rates, heldCount, isSourceFailing] = await Promise.all([
    listRatesInForce(services, { kind, date }),
    countHeldReadings(services, { kind }),
    hasFailingSource(services, { kind }),
  ]);
  return { ...toSinglePage(rates), hasSourceWarning: heldCount > 0 || isSourceFailing };
}

/** Returns the prices in force during the kind's history period, oldest first. */
export async function getRateHistory(services, { kind }) {
  const today = getToday(services.clock);
  const firstDate = addDays(today, -KIND_RULES[kind].historyDayCount);
  const rates = await findRatesSince(services, { codes: listCodes(kind), date: firstDate });
  return toSinglePage(
    rates
      .filter((rate) => rate.date <= today && getHeadlinePrice(rate) !== null)
      .map((rate) => ({ code: rate.code, date: rate.date, ...pickPrices(rate) })),
  );
}
