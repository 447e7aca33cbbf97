import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { getDayEnd, toNepalDate, toNepalTime } from './nepalTime.js';

test("Nepal's day ends at 18:15 UTC", () => {
  assert.equal(getDayEnd('2027-01-07').toISOString(), '2027-01-07T18:15:00.000Z');
  assert.equal(toNepalDate('2027-01-07T18:14:59.999Z'), '2027-01-07');
  assert.equal(toNepalDate('2027-01-07T18:15:00.000Z'), '2027-01-08');
});

test('the fixed offset agrees with the time zone database', () => {
  const instants = fc.date({
    min: new Date('1990-01-01'),
    max: new Date('2090-01-01'),
    noInvalidDate: true,
  });
  const property = fc.property(instants, (instant) => {
    const expected = instant.toLocaleString('sv-SE', { timeZone: 'Asia/Kathmandu' }).slice(0, 16);
    assert.equal(`${toNepalDate(instant)} ${toNepalTime(instant)}`, expected);
  });
  fc.assert(property, { seed: 1 });
});
