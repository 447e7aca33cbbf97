import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatMoney, formatNumber, localizeDigits, toAsciiDigits } from './numbers.js';

test('money is grouped in lakhs in both languages', () => {
  assert.equal(formatMoney('306800.00', 'en'), 'Rs 3,06,800');
  assert.equal(formatMoney('306800.00', 'ne'), 'रु. ३,०६,८००');
});

test('money is rounded as a decimal, not as a float', () => {
  assert.equal(formatMoney('1.005', 'en'), 'Rs 1.01');
});

test('grouping agrees with Intl for en-IN', () => {
  const property = fc.property(fc.maxSafeInteger(), (value) => {
    assert.equal(formatNumber(value, 'en'), value.toLocaleString('en-IN'));
  });
  fc.assert(property, { seed: 1 });
});

test('digit conversion round-trips', () => {
  const property = fc.property(fc.nat(), (value) => {
    assert.equal(toAsciiDigits(localizeDigits(value, 'ne')), String(value));
  });
  fc.assert(property, { seed: 1 });
});
