import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY_MS } from '../nepalTime.js';
import {
  computeTenGramPrice,
  convertFromRupees,
  convertToRupees,
  findAnomaly,
  isRateStale,
  NO_PRICES,
} from './prices.js';

const buildPetrol = (price) => ({ code: 'petrol', ...NO_PRICES, price });

test('a conversion respects a rate per 100 units', () => {
  assert.equal(convertToRupees(250, { price: '160.00', unitCount: '100' }).toString(), '400');
});

test('a conversion from rupees respects a rate per 10 units', () => {
  assert.equal(convertFromRupees(960, { price: '9.60', unitCount: '10' }).toString(), '1000');
});

test('converting there and back at one quote gives the same quantity', () => {
  const quoteArbitrary = fc.record({
    price: fc.integer({ min: 1, max: 50_000_000 }).map((paisa) => (paisa / 100).toFixed(2)),
    unitCount: fc.constantFrom(1, 10, 100),
  });
  const property = fc.property(fc.nat(), quoteArbitrary, (quantity, quote) =>
    convertFromRupees(convertToRupees(quantity, quote), quote).eq(quantity),
  );
  fc.assert(property, { seed: 2083 });
});

test("the 10 g price matches the dealers' own", () => {
  assert.equal(computeTenGramPrice('306800', '5'), '263030.00');
  assert.equal(computeTenGramPrice('4770', '0.5'), '4089.50');
});

test('a change of exactly 10% is not a jump', () => {
  assert.equal(findAnomaly(buildPetrol('220.00'), buildPetrol('200.00')), null);
});

test('a change of just over 10% in either direction is a jump', () => {
  for (const price of ['220.01', '179.99']) {
    assert.equal(findAnomaly(buildPetrol(price), buildPetrol('200.00')).type, 'jump');
  }
});

test('a rate is stale once over 24 hours have passed since it was checked', () => {
  const rate = { checkedAt: new Date(0).toISOString() };
  assert.deepEqual([isRateStale(rate, DAY_MS), isRateStale(rate, DAY_MS + 1)], [false, true]);
});
