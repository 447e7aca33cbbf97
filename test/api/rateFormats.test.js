import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { readSourceFile } from '../../backend/src/lib/rates/sourceFormats.js';
import { SourceError } from '../../backend/src/lib/sources/sourceError.js';
import { TEST_DATE } from '../support/clock.js';
import { buildBankBody, buildFuelBody, buildFuelRows, buildGoldBody } from '../support/rates.js';
import { createMutationArbitrary } from '../support/textMutations.js';

const BANK_JSON = JSON.stringify(
  buildBankBody({ [TEST_DATE]: { INR: ['160.00', '160.15'], USD: ['152.39', '152.99'] } }),
);
const GOLD_JSON = JSON.stringify(
  buildGoldBody({
    'छापावाल सुन (१ तोला)': [306800, 305200],
    'छापावाल सुन (१० ग्राम)': [263030, 261660],
    'तेजाबी सुन (१ तोला)': [0, 0],
  }),
);
const FUEL_JSON = JSON.stringify(
  buildFuelBody([
    ...buildFuelRows('195.00', '2026-11-01'),
    ...buildFuelRows('200.00', '2026-12-01'),
    ...buildFuelRows('203.00', '2026-12-15', 'Pokhara'),
  ]),
);

const readJson = (json) => readSourceFile(Buffer.from(json), TEST_DATE);
const summarizeJson = (json) =>
  readJson(json).map(({ code, date, sell, price }) => `${code} ${date} ${sell ?? price}`);

describe("the bank's format", () => {
  test('the documented ISO3 key works like iso3', () => {
    assert.deepEqual(readJson(BANK_JSON.replaceAll('iso3', 'ISO3')), readJson(BANK_JSON));
  });

  test('an empty day is skipped', () => {
    const body = buildBankBody({ '2027-01-06': { USD: ['152', '153'] }, [TEST_DATE]: {} });
    assert.deepEqual(summarizeJson(JSON.stringify(body)), ['USD 2027-01-06 153.00']);
  });

  test('an unknown currency is skipped', () => {
    assert.deepEqual(summarizeJson(BANK_JSON.replace('INR', 'XTS')), ['USD 2027-01-07 152.99']);
  });

  test('rates published the evening before take effect at midnight', () => {
    const [reading] = readJson(BANK_JSON.replace('2027-01-07 00:05', '2027-01-06 16:00'));
    assert.equal(reading.effectiveAt.toISOString(), '2027-01-06T18:15:00.000Z');
  });

  test('a malformed currency code is refused, not skipped', () => {
    assert.throws(() => readJson(BANK_JSON.replace('INR', 'INR.')), /currency.iso3/);
  });

  test('a changed unit is refused', () => {
    const json = BANK_JSON.replace('"unit":100', '"unit":1');
    assert.throws(() => readJson(json), /INR is quoted per 1, not per 100/);
  });

  test('a future date is refused', () => {
    assert.throws(() => readJson(BANK_JSON.replaceAll('2027', '2083')), /in the future/);
  });

  test('two prices for one currency and day are refused', () => {
    const json = BANK_JSON.replace('INR', 'USD').replace('"unit":100', '"unit":1');
    assert.throws(() => readJson(json), /US dollar has two prices for 2027-01-07/);
  });
});

describe("the gold dealers' format", () => {
  test('only published prices per tola are read', () => {
    const expected = ['fine_gold 2027-01-06 305200.00', 'fine_gold 2027-01-07 306800.00'];
    assert.deepEqual(summarizeJson(GOLD_JSON), expected);
  });

  test('a previous price of the same day is ignored', () => {
    const json = GOLD_JSON.replaceAll('2027-01-06T04:40', '2027-01-07T03:00');
    assert.deepEqual(summarizeJson(json), ['fine_gold 2027-01-07 306800.00']);
  });

  test('a time may have a space and an offset without a colon', () => {
    const json = GOLD_JSON.replaceAll('T04:00:00.000+00:00', ' 09:45:00+0545');
    assert.deepEqual(readJson(json), readJson(GOLD_JSON));
  });

  test('an unknown unit is refused', () => {
    assert.throws(() => readJson(GOLD_JSON.replace('१ तोला', '१ किलो')), /not a known metal/);
  });

  test('a renamed price key is a changed format', () => {
    const json = GOLD_JSON.replaceAll('todayBaseRatePerGram', 'rate');
    assert.throws(() => readJson(json), /format has changed: 0.todayBaseRatePerGram/);
  });
});

describe("the oil corporation's format", () => {
  test("Kathmandu's newest price is read, in Nepal time", () => {
    assert.equal(summarizeJson(FUEL_JSON)[0], 'petrol 2026-12-01 200.00');
  });

  test('a file without Kathmandu is refused', () => {
    const json = FUEL_JSON.replaceAll('Kathmandu', 'Dipayal');
    assert.throws(() => readJson(json), /no price for Kathmandu/);
  });
});

for (const [name, json] of Object.entries({ bank: BANK_JSON, gold: GOLD_JSON, fuel: FUEL_JSON })) {
  test(`a mutated ${name} file gives well-formed readings or a SourceError`, () => {
    const property = fc.property(createMutationArbitrary(json), (mutatedJson) => {
      try {
        const lines = summarizeJson(mutatedJson);
        return lines.every((line) => /^\w+ \d{4}-\d\d-\d\d (\d{1,8}\.\d\d|null)$/.test(line));
      } catch (error) {
        return error instanceof SourceError;
      }
    });
    fc.assert(property, { seed: 2083, numRuns: 1000 });
  });
}
