import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { convertAdToBs } from './bikramSambat.js';
import { formatAdDate, formatBsDate } from './dateFormats.js';
import { detectDateOrder, parseDate } from './dateParsing.js';
import { addDays } from './nepalTime.js';

const SPELLINGS = [
  '2083-09-23',
  '2083/9/23',
  '२०८३।०९।२३',
  '20830923',
  '२३ पुस २०८३',
  'वि.सं. २०८३ साल पौष २३ गते, बिहीबार',
  'Push 23rd, 2083 B.S.',
  '9/23/2083',
  '23.09.2083',
  '23-Sep-2083',
  '2083-09-23 00:00:00',
  '67107',
  '2027-01-07',
  '2027-01-07T00:00:00.000Z',
  'Thursday, January 7, 2027',
  '46394',
];

const REFUSALS = [
  ['1/2/2083', /is ambiguous: the month may be 1 or 2/],
  ['9/23/83', /needs a four-digit year/],
  ['23-Sep', /needs a four-digit year/],
  ['2083-09-31', /Poush 2083 has 30 days/],
  ['2083-13-01', /there is no month 13/],
  ['2027-02-29', /does not exist/],
  ['2095-01-01', /ends in 2090 BS/],
  ['23 Pxs 2083', /unknown month, "pxs"/],
  ['2027-01-06T18:15:00Z', /is not a date/],
  ['2083-09-23 to 25', /is not a date/],
];

for (const text of SPELLINGS) {
  test(`parses ${text}`, () => assert.equal(parseDate(text).date, '2027-01-07'));
}

for (const [text, expectedProblem] of REFUSALS) {
  test(`names the problem with ${text}`, () =>
    assert.match(parseDate(text).problem, expectedProblem));
}

test('parses the formal month names', () => {
  const spellings = [
    'बैशाख ज्येष्ठ आषाढ श्रावण भाद्र आश्विन कार्तिक मङ्सिर पौष माघ फाल्गुन चैत्र',
    'Baishakh Jeth Ashadh Saun Bhadau Ashwin Kattik Marga Paush Magh Phalgun Chait',
  ];
  for (const [index, name] of spellings.flatMap((names) => [...names.split(' ').entries()])) {
    assert.equal(convertAdToBs(parseDate(`1 ${name} 2083`).date).month, index + 1, name);
  }
});

test('parses every date that the app formats', () => {
  const property = fc.property(
    fc.nat(30_000),
    fc.constantFrom('en', 'ne'),
    (dayOffset, language) => {
      const date = addDays('1950-01-01', dayOffset);
      assert.equal(parseDate(formatBsDate(convertAdToBs(date), language)).date, date);
      assert.equal(parseDate(formatAdDate(date, language)).date, date);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('another date in the column settles an ambiguous one', () => {
  const dateOrder = detectDateOrder(['1/2/2027', '1/23/2027']);
  assert.equal(parseDate('1/2/2027', { dateOrder }).date, '2027-01-02');
});

test('a column with both orders settles nothing', () => {
  assert.equal(detectDateOrder(['23/1/2027', '1/23/2027']), null);
});

test('a mutated date gives a real date or a problem', () => {
  const mutations = [fc.nat(30), fc.nat(3), fc.string({ maxLength: 4 })];
  const property = fc.property(
    fc.constantFrom(...SPELLINGS),
    ...mutations,
    (text, index, deleteCount, insertion) => {
      const { date, problem } = parseDate(
        [...text].toSpliced(index, deleteCount, insertion).join(''),
      );
      assert.ok(problem || addDays(date, 0) === date);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 3000 });
});
