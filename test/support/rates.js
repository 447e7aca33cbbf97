// Fixtures in the three source formats, and shortcuts to the rate endpoints.
import { TEST_DATE } from './clock.js';

const CURRENCY_UNITS = { INR: 100, KRW: 100, JPY: 10 };

/** `pricesByDate` maps a date to `{ CODE: [buy, sell] }`. */
export function buildBankBody(pricesByDate, pagination = { page: 1, pages: 1 }) {
  const payload = Object.entries(pricesByDate).map(([date, pricesByCode]) => ({
    date,
    published_on: `${date} 00:05:00`,
    modified_on: null,
    rates: Object.entries(pricesByCode).map(([iso3, [buy, sell]]) => ({
      currency: { iso3, name: iso3, unit: CURRENCY_UNITS[iso3] ?? 1 },
      buy,
      sell,
    })),
  }));
  return { status: { code: 200 }, data: { payload }, pagination };
}

/** `pricesByType` maps a rateType to `[today's price, the previous day's price]`. */
export function buildGoldBody(pricesByType) {
  return Object.entries(pricesByType).map(([rateType, [price, previousPrice]]) => ({
    todayDate: `${TEST_DATE}T04:00:00.000+00:00`,
    yestardayDate: '2027-01-06T04:40:00.000+00:00',
    rateType,
    todayBaseRatePerGram: price,
    yestardayBaseRatePerGram: previousPrice,
  }));
}

/** Returns a row for each of the three fuels. */
export function buildFuelRows(price, date, depot = 'Kathmandu') {
  return ['petrol', 'diesel', 'kerosene'].map((slug) => ({
    price,
    price_date: `${date} 00:30:00`,
    fuel_type: { slug },
    location: { name: depot },
  }));
}

export function buildFuelBody(data, hasMorePages = false) {
  return { success: true, data, pagination: { total: 1, has_more_pages: hasMorePages } };
}

export function publishRates(editor, rates, options) {
  return editor.post('/desk/rates', { rates, ...options }).expect(204);
}

export function uploadRates(editor, content, query = '') {
  const text = typeof content === 'string' ? content : JSON.stringify(content);
  return editor.upload(`/desk/imports/rates${query}`, text, 'rates.txt');
}

export async function fetchRateList(client, kind) {
  const { body } = await client.get('/rates', { kind }).expect(200);
  return body;
}

export async function fetchRate(client, kind, code) {
  const { items } = await fetchRateList(client, kind);
  return items.find((rate) => rate.code === code);
}

export async function fetchRateDesk(editor, query) {
  const { body } = await editor.get('/desk/rates', query).expect(200);
  return body;
}
