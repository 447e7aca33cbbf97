import assert from 'node:assert/strict';
import process from 'node:process';
import { before, describe, test } from 'node:test';
import fc from 'fast-check';
import {
  addBsMonths,
  convertAdToBs,
  convertBsToAd,
  getMonthLengths,
  isYearConfirmed,
} from './bikramSambat.js';
import { addDays, getWeekday, toNepalDate } from './nepalTime.js';

// The Gregorian MM-DD on which each month starts in printed calendars.
const PRINTED_MONTH_STARTS = {
  2075: '04-14 05-15 06-15 07-17 08-17 09-17 10-18 11-17 12-16 01-15 02-13 03-15',
  2076: '04-14 05-15 06-16 07-17 08-18 09-18 10-18 11-17 12-17 01-15 02-13 03-14',
  2077: '04-13 05-14 06-15 07-16 08-17 09-17 10-17 11-16 12-16 01-14 02-13 03-14',
  2078: '04-14 05-15 06-15 07-16 08-17 09-17 10-18 11-17 12-16 01-15 02-13 03-15',
  2079: '04-14 05-15 06-15 07-17 08-17 09-17 10-18 11-17 12-16 01-15 02-13 03-15',
  2080: '04-14 05-15 06-16 07-17 08-18 09-18 10-18 11-17 12-17 01-15 02-13 03-14',
  2081: '04-13 05-14 06-15 07-16 08-17 09-17 10-17 11-16 12-16 01-14 02-13 03-14',
  2082: '04-14 05-15 06-15 07-17 08-17 09-17 10-18 11-17 12-16 01-15 02-13 03-15',
  2083: '04-14 05-15 06-15 07-17 08-17 09-17 10-18 11-17 12-16 01-15 02-13 03-15',
  2084: '04-14',
};

const MONTH_STARTS = Object.entries(PRINTED_MONTH_STARTS).flatMap(([year, starts]) =>
  starts.split(' ').map((monthAndDay, index) => ({
    bsDate: { year: Number(year), month: index + 1, day: 1 },
    adDate: `${year - (index < 9 ? 57 : 56)}-${monthAndDay}`,
  })),
);

const CORRECTIONS = { 2084: [31, 31, 32, 31, 31, 30, 30, 30, 29, 30, 30, 30] };

for (const timeZone of ['Asia/Kathmandu', 'America/Los_Angeles', 'Pacific/Auckland']) {
  describe(`BS conversion with the process in ${timeZone}`, () => {
    before(() => {
      process.env.TZ = timeZone;
      assert.notEqual(new Date(0).getTimezoneOffset(), 0);
    });

    test('the first day of each month converts to its printed AD date', () => {
      for (const { bsDate, adDate } of MONTH_STARTS) assert.equal(convertBsToAd(bsDate), adDate);
    });

    test('each printed AD date converts to the first day of its month', () => {
      for (const { bsDate, adDate } of MONTH_STARTS)
        assert.deepEqual(convertAdToBs(adDate), bsDate);
    });

    test('dates on which calendars disagree convert correctly', () => {
      assert.deepEqual(convertAdToBs('2025-06-03'), { year: 2082, month: 2, day: 20 });
      assert.deepEqual(convertAdToBs('2024-08-05'), { year: 2081, month: 4, day: 21 });
    });

    test('month lengths on which calendars disagree are correct', () => {
      assert.deepEqual(getMonthLengths(2081).slice(1, 3), [32, 31]);
      assert.deepEqual(
        [6, 8, 9, 10].map((month) => getMonthLengths(2083)[month - 1]),
        [31, 29, 30, 29],
      );
    });

    test('the BS date changes at midnight in Nepal', () => {
      assert.equal(convertAdToBs(toNepalDate('2027-01-07T18:14:59Z')).day, 23);
      assert.equal(convertAdToBs(toNepalDate('2027-01-07T18:15:00Z')).day, 24);
    });

    test('23 Poush 2083 is a Thursday', () => {
      assert.equal(getWeekday(convertBsToAd({ year: 2083, month: 9, day: 23 })), 4);
    });
  });
}

describe('BS conversion', () => {
  test('any date in the table survives a round trip', () => {
    const property = fc.property(
      fc.nat(33_200),
      fc.constantFrom(undefined, CORRECTIONS),
      (dayOffset, corrections) => {
        const adDate = addDays('1943-04-14', dayOffset);
        assert.equal(convertBsToAd(convertAdToBs(adDate, corrections), corrections), adDate);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  test('an AD date outside the table converts to null', () => {
    for (const adDate of ['1943-04-13', '2034-04-14']) assert.equal(convertAdToBs(adDate), null);
  });

  test('a BS date that does not exist converts to null', () => {
    for (const changes of [{ day: 31 }, { day: 0 }, { day: 1.5 }, { month: 13 }, { year: 2091 }]) {
      assert.equal(convertBsToAd({ year: 2083, month: 9, day: 1, ...changes }), null);
    }
  });

  test('a shorter corrected year moves the next year', () => {
    assert.equal(convertBsToAd({ year: 2085, month: 1, day: 1 }, CORRECTIONS), '2028-04-13');
  });

  test('a year after 2083 is confirmed only by a correction', () => {
    assert.deepEqual(
      [2083, 2084, 2085].map((year) => isYearConfirmed(year, CORRECTIONS)),
      [true, true, false],
    );
  });

  test('adding months crosses a year', () => {
    assert.deepEqual(addBsMonths({ year: 2083, month: 12 }, 1), { year: 2084, month: 1 });
  });

  test('adding months beyond the table gives null', () => {
    assert.equal(addBsMonths({ year: 2000, month: 1 }, -1), null);
  });
});
