import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  formatAdDate,
  formatAdDay,
  formatAdMonthRange,
  formatBsDate,
  joinDate,
} from './dateFormats.js';

const BS_DATE = { year: 2083, month: 9, day: 3 };

test('formats a BS date in each language', () => {
  assert.equal(formatBsDate(BS_DATE, 'en'), '3 Poush 2083');
  assert.equal(formatBsDate(BS_DATE, 'ne'), '३ पुस २०८३');
});

test('formats an AD date in each language', () => {
  assert.equal(formatAdDate('2027-01-07', 'en'), '7 January 2027');
  assert.equal(formatAdDate('2027-01-07', 'ne'), '७ जनवरी २०२७');
});

test('a joined date has two-digit months and days', () => {
  assert.equal(joinDate(BS_DATE), '2083-09-03');
});

test('an AD day names its month only on the first', () => {
  assert.deepEqual(['2027-01-01', '2027-01-02'].map(formatAdDay), ['Jan 1', '2']);
});

test('a range of AD months names both years', () => {
  assert.equal(formatAdMonthRange('2026-12-16', '2027-01-14'), 'Dec 2026 – Jan 2027');
});
