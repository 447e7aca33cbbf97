// Today's demo prices in the formats of the three real rate sources.
import { addDays, toNepalDate } from '@sarsarti/rules/nepalTime.js';
import { findRateItem } from '@sarsarti/rules/rates/catalog.js';
import { computeTenGramPrice } from '@sarsarti/rules/rates/prices.js';
import {
  buildForexReadings,
  buildFuelReadings,
  buildMetalReadings,
  listRecentDates,
} from '../demo/ratePrices.js';

function buildBankDay(date) {
  const rates = buildForexReadings(date).map(({ code, buy, sell }) => {
    const { label, unit } = findRateItem(code);
    return { currency: { iso3: code, name: label, unit: Number(unit) }, buy, sell };
  });
  return { date, published_on: `${date} 00:00:00`, modified_on: null, rates };
}

function buildBankBody(now = new Date()) {
  return {
    status: { code: 200 },
    data: { payload: listRecentDates(toNepalDate(now), 7).map(buildBankDay) },
    pagination: { page: 1, pages: 1 },
  };
}

function buildGoldDealersBody(now = new Date()) {
  const today = toNepalDate(now);
  const previousReadings = buildMetalReadings(addDays(today, -1), now);
  return buildMetalReadings(today, now).flatMap((reading, index) => {
    const { nepaliLabel, tenGramStep } = findRateItem(reading.code);
    const buildRow = (unitName, convertPrice) => ({
      todayDate: reading.effectiveAt,
      yestardayDate: previousReadings[index].effectiveAt,
      rateType: `${nepaliLabel} (${unitName})`,
      todayBaseRatePerGram: Number(convertPrice(reading.price)),
      yestardayBaseRatePerGram: Number(convertPrice(previousReadings[index].price)),
    });
    return [
      buildRow('१ तोला', (price) => price),
      buildRow('१० ग्राम', (price) => computeTenGramPrice(price, tenGramStep)),
    ];
  });
}

function buildOilCorporationBody(now = new Date()) {
  const data = buildFuelReadings(toNepalDate(now), 3).map(({ code, date, price }) => ({
    price,
    price_date: `${date} 00:00:00`,
    fuel_type: { slug: code },
    location: { name: 'Kathmandu' },
  }));
  return { success: true, data, pagination: { has_more_pages: false } };
}

/** Maps a path to a function of an optional `now` that returns the body to send as JSON. */
export const RATE_BODY_BUILDERS = {
  '/rates/forex': buildBankBody,
  '/rates/metal': buildGoldDealersBody,
  '/rates/fuel': buildOilCorporationBody,
};
