import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { computePercentages } from './polls.js';

const sumValues = (values) => values.reduce((total, value) => total + value);
const voteCountsArbitrary = fc
  .array(fc.nat(1_000_000), { minLength: 2, maxLength: 8 })
  .filter((counts) => sumValues(counts) > 0);

const assertForAllCounts = (predicate) =>
  fc.assert(fc.property(voteCountsArbitrary, predicate), { seed: 1 });

describe('computePercentages', () => {
  it('returns zeros when nobody voted', () => {
    assert.deepEqual(computePercentages([0, 0]), [0, 0]);
  });

  it('rounds the largest remainder up', () => {
    assert.deepEqual(computePercentages([1, 0, 2]), [33, 0, 67]);
  });

  it('adds up to 100', () => {
    assertForAllCounts((counts) => sumValues(computePercentages(counts)) === 100);
  });

  it('stays within one point of the exact share', () => {
    assertForAllCounts((counts) =>
      computePercentages(counts).every(
        (percentage, index) => Math.abs(percentage - (counts[index] * 100) / sumValues(counts)) < 1,
      ),
    );
  });
});
