import assert from 'node:assert/strict';
import { test } from 'node:test';
import Big from 'big.js';
import fc from 'fast-check';
import { parseDecimal, parseMoney } from './money.js';
import { formatMoney } from './numbers.js';

const SEEDED = { seed: 2083, numRuns: 500 };

const SPELLINGS_BY_AMOUNT = {
  '306800.00': [
    '306800',
    '3,06,800',
    '306,800.00',
    '306 800',
    "306'800",
    '306.800,00',
    'Rs 3,06,800/-',
    'NRs.306800',
    '306800 NPR',
    'रु. ३,०६,८००',
    'रू ३०६८००।–',
    '३,०६,८०० रुपैयाँ',
  ],
  152.39: [' 152.39 ', '152,39', '१५२।३९', '152.3900', '152.38999999999999'],
  '4770.00': ['4,770'],
  '9.60': ['9.6', '9,6'],
};

for (const [amount, spellings] of Object.entries(SPELLINGS_BY_AMOUNT)) {
  for (const text of spellings) {
    test(`"${text}" is ${amount}`, () => assert.deepEqual(parseMoney(text), { amount }));
  }
}

for (const text of ['', 'Rs', '-5', '(200)', '3,06,80', '152 153 1', '$152', '12%']) {
  test(`"${text}" is not a price`, () => assert.match(parseMoney(text).problem, /Enter a price/));
}

test('a dot before three digits is ambiguous', () => {
  const expected = '306.800 could mean 306800 or 306.80. Write one of those.';
  assert.equal(parseMoney('306.800').problem, expected);
});

test('a price is not rounded silently', () => {
  assert.equal(parseMoney('152.3956').problem, 'Use at most two decimal places.');
});

test('scientific notation is refused by name', () => {
  assert.match(parseMoney('3.07E+05').problem, /Scientific notation/);
});

test('a price must fit its column', () => {
  assert.equal(parseMoney('100000000').problem, 'This price is too large.');
});

test('a quantity may have more decimals, or be half typed', () => {
  const quantities = ['0.125', '.5', '2.'].map((text) => parseDecimal(text).toString());
  assert.deepEqual(quantities, ['0.125', '0.5', '2']);
});

test('any formatted price parses back to itself', () => {
  const paisaArbitrary = fc.integer({ min: 0, max: 2_000_000_000 });
  const property = fc.property(paisaArbitrary, fc.constantFrom('en', 'ne'), (paisa, language) => {
    const amount = new Big(paisa).div(100).toFixed(2);
    assert.deepEqual(parseMoney(formatMoney(amount, language)), { amount });
  });
  fc.assert(property, SEEDED);
});

test('any text gives an amount or a problem', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(..."019०९.,। '-/e", 'Rs', 'रु') });
  const property = fc.property(textArbitrary, (text) => {
    const { amount, problem } = parseMoney(text);
    assert.ok(problem ? !amount : /^\d+\.\d\d$/.test(amount));
  });
  fc.assert(property, SEEDED);
});
