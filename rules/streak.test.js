import assert from 'node:assert/strict';
import process from 'node:process';
import { before, describe, test } from 'node:test';
import fc from 'fast-check';
import { addDays, countDaysBetween, HOUR_MS, MINUTE_MS, toNepalDate } from './nepalTime.js';
import { computeStreak, isCompletionOnTime } from './streak.js';

// The UTC offset of each zone in January, as getTimezoneOffset reports it.
const DEVICE_ZONES = { 'Asia/Qatar': -180, 'Australia/Sydney': -660, 'America/Los_Angeles': 480 };

const assertProperty = (...args) => fc.assert(fc.property(...args), { seed: 345, numRuns: 300 });

// Covers a leap day, and the daylight saving changes of Sydney and Los Angeles.
const anyDate = fc.oneof(
  fc.nat(1100).map((offset) => addDays('2026-01-01', offset)),
  fc.constantFrom('2027-03-13', '2027-04-03', '2027-10-02', '2027-11-06', '2028-02-28'),
);
const getLastMinuteMs = (date) => Date.parse(`${date}T23:59:00+05:45`);
const getMidnightMs = (date) => Date.parse(`${date}T00:00:00+05:45`);

function computeStreakAt(completionTimesMs, nowMs) {
  return computeStreak(completionTimesMs.map(toNepalDate), toNepalDate(nowMs));
}

/** The reference model: a counter that each completion updates, in date order. */
function incrementStreak(streak, date) {
  if (date === streak.lastCompletedDate) return streak;
  const current = countDaysBetween(streak.lastCompletedDate, date) === 1 ? streak.current + 1 : 1;
  return { current, best: Math.max(streak.best, current), lastCompletedDate: date };
}

for (const [timeZone, januaryOffset] of Object.entries(DEVICE_ZONES)) {
  describe(`the streak on a device in ${timeZone}`, () => {
    before(() => {
      process.env.TZ = timeZone;
      assert.equal(new Date('2027-01-07').getTimezoneOffset(), januaryOffset);
    });

    test('23:59 and the following 00:00 in Nepal are two days', () => {
      assertProperty(anyDate, (date) => {
        const times = [getLastMinuteMs(date), getLastMinuteMs(date) + MINUTE_MS];
        assert.equal(computeStreakAt(times, times[1]).current, 2);
      });
    });

    test('00:00 and the following 23:59 in Nepal are one day', () => {
      assertProperty(anyDate, (date) => {
        const times = [getMidnightMs(date), getLastMinuteMs(date)];
        assert.equal(computeStreakAt(times, times[1]).current, 1);
      });
    });

    test('lasts through 23:59 of the next day and lapses at 00:00', () => {
      assertProperty(anyDate, fc.nat(24 * 60 - 1), (date, minuteOfDay) => {
        const times = [getMidnightMs(date) + minuteOfDay * MINUTE_MS];
        const lastMinuteMs = getLastMinuteMs(addDays(date, 1));
        assert.equal(computeStreakAt(times, lastMinuteMs).current, 1);
        assert.deepEqual(computeStreakAt(times, lastMinuteMs + MINUTE_MS), {
          current: 0,
          best: 1,
          lastCompletedDate: date,
        });
      });
    });

    test('equals a day-by-day counter, whatever the order and repetition of completions', () => {
      assertProperty(
        anyDate,
        fc.array(fc.nat(20), { minLength: 1, size: 'medium' }),
        (firstDate, offsets) => {
          const dates = offsets.map((offset) => addDays(firstDate, offset));
          const expected = [...dates].sort().reduce(incrementStreak, { current: 0, best: 0 });
          assert.deepEqual(computeStreak(dates, expected.lastCompletedDate), expected);
        },
      );
    });

    test('a completion is on time for exactly 48 hours', () => {
      assertProperty(anyDate, fc.nat(24 * 60 - 1), (date, minuteOfDay) => {
        const completedAt = getMidnightMs(date) + minuteOfDay * MINUTE_MS;
        const deadlineMs = completedAt + 48 * HOUR_MS;
        assert.equal(isCompletionOnTime({ date, completedAt }, deadlineMs), true);
        assert.equal(isCompletionOnTime({ date, completedAt }, deadlineMs + 1), false);
      });
    });

    test('a pack cannot be completed before its 00:00', () => {
      assertProperty(anyDate, (date) => {
        const completedAt = getMidnightMs(date) - 1;
        assert.equal(isCompletionOnTime({ date, completedAt }, completedAt), false);
      });
    });
  });
}

test('a reader with no completions has no streak', () => {
  assert.deepEqual(computeStreak([], '2027-01-07'), {
    current: 0,
    best: 0,
    lastCompletedDate: null,
  });
});

test('a recent completedAt does not make an old pack count', () => {
  const now = '2027-01-07T04:15:00Z';
  assert.equal(isCompletionOnTime({ date: '2027-01-01', completedAt: now }, now), false);
});
