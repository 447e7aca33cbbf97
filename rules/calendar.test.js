import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildMonthDays,
  convertDateParts,
  listUpcomingHolidays,
  splitIntoWeeks,
} from './calendar.js';
import { splitDate } from './dateFormats.js';
import { findTithi, formatTithi } from './tithi.js';

test('Poush 2083 starts under Wednesday', () => {
  const [firstWeek] = splitIntoWeeks(buildMonthDays({ year: 2083, month: 9 }, {}));
  assert.equal(firstWeek.findIndex(Boolean), 3);
});

test('the weeks of a month hold each of its days once', () => {
  for (let month = 1; month <= 12; month += 1) {
    const days = buildMonthDays({ year: 2083, month }, {});
    assert.deepEqual(splitIntoWeeks(days).flat().filter(Boolean), days);
  }
});

test('upcoming holidays start today and omit other events', () => {
  const events = [
    { bsDate: '2083-09-22', isHoliday: true },
    { bsDate: '2083-09-23', isHoliday: true },
    { bsDate: '2083-09-24', isHoliday: false },
    { bsDate: '2083-10-01', isHoliday: true },
  ];
  const holidays = listUpcomingHolidays(events, { today: '2027-01-07' });
  assert.deepEqual(
    holidays.map((holiday) => holiday.daysToGo),
    [0, 8],
  );
});

for (const [calendar, date, expected] of [
  ['bs', '2083-09-31', { invalidPart: 'day', dayCount: 30 }],
  ['ad', '2027-02-29', { invalidPart: 'day', dayCount: 28 }],
  ['bs', '2083-13-01', { invalidPart: 'month' }],
  ['bs', '1999-01-01', { invalidPart: 'year' }],
  ['ad', '1943-04-13', { invalidPart: 'year' }],
]) {
  test(`the converter rejects the ${expected.invalidPart} of ${calendar} ${date}`, () => {
    assert.deepEqual(convertDateParts(calendar, splitDate(date)), expected);
  });
}

test('a tithi is named by its fortnight', () => {
  assert.deepEqual(
    [1, 15, 16, 29, 30].map((number) => formatTithi(number, 'en')),
    ['Shukla Pratipada', 'Purnima', 'Krishna Pratipada', 'Krishna Chaturdashi', 'Aunsi'],
  );
});

test('a tithi is found by its number or its name', () => {
  assert.deepEqual(
    ['16.0', '१६', 'krishna pratipada', 'कृष्ण प्रतिपदा'].map(findTithi),
    [16, 16, 16, 16],
  );
});

test('a tithi name without its fortnight is not guessed', () => {
  assert.equal(findTithi('Pratipada'), null);
});
