import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findSign, parseReadings } from './horoscopeParsing.js';
import { formatSign, SIGN_DETAILS, SIGNS } from './signs.js';

const TEXT = 'पुनः लाभ हुनेछ, खर्च बढ्नेछ।';
const EXPECTED_RESULT = {
  readings: SIGNS.map((sign) => ({ sign, language: 'ne', text: TEXT })),
  problems: [],
};

const LAYOUTS = {
  'a colon': ({ ne }) => `${ne}: ${TEXT}`,
  'a visarga as the colon': ({ ne }) => `${ne}ः ${TEXT}`,
  'only a space': ({ ne }) => `${ne} ${TEXT}`,
  'numbering and a dash': ({ ne }) => `१. ${ne} राशि – ${TEXT}`,
  'a zodiac symbol and bold markup': ({ ne }) => `\u2648\ufe0f **${ne}** ${TEXT}`,
  'syllables in parentheses': ({ ne, syllables }) => `${ne} (${syllables}) : ${TEXT}`,
  'syllables on their own line': ({ ne, syllables }) =>
    `${ne}\r\n${syllables.replaceAll(' ', ', ')}\r\n\r\n${TEXT}`,
  'syllables before the English name': ({ ne, en, syllables }) =>
    `${ne} – ${syllables} (${en})\n${TEXT}`,
  'both names': ({ ne, en }) => `${ne} / ${en}: ${TEXT}`,
  'the English name in parentheses': ({ ne, en }) => `${ne} (${en})\n${TEXT}`,
  'a wrapped line': ({ roman }) => `${roman.toUpperCase()}: ${TEXT.replace(', ', ',\n')}`,
  'spreadsheet cells': ({ en }) => `2083-09-23\t${en}\tne\t${TEXT}`,
  'a quoted cell': ({ ne }) => `${ne}\t"${TEXT.replace(', ', ',\n')}"`,
};

const buildColumn = (layout) =>
  ['आजको राशिफल', ...Object.values(SIGN_DETAILS).map(layout)].join('\n');

for (const [name, layout] of Object.entries(LAYOUTS)) {
  test(`parses a column with ${name}`, () => {
    assert.deepEqual(parseReadings(buildColumn(layout)), EXPECTED_RESULT);
  });
}

test('parses cells with the signs across the top', () => {
  const rows = [SIGNS, SIGNS.map(() => TEXT)];
  assert.deepEqual(
    parseReadings(rows.map((cells) => cells.join('\t')).join('\n')),
    EXPECTED_RESULT,
  );
});

test('a row with two languages gives two readings', () => {
  const { readings } = parseReadings(`मेष\t${TEXT}\tA good day.`);
  assert.deepEqual(
    readings.map((reading) => reading.language),
    ['ne', 'en'],
  );
});

test('a sentence that starts with a sign stays in its reading', () => {
  const { readings } = parseReadings('Aries: Be bold.\nLeo is a good partner.\nLeo: Rest.');
  assert.deepEqual(
    readings.map((reading) => reading.text),
    ['Be bold. Leo is a good partner.', 'Rest.'],
  );
});

test('a repeated sign is reported', () => {
  assert.deepEqual(parseReadings('Leo: Rest.\nLeo: Work.').problems, [
    'Leo has two readings. The first is used.',
  ]);
});

test('a sign without text is reported', () => {
  assert.deepEqual(parseReadings('Leo:\nVirgo: Work.').problems, ['Leo has no reading.']);
});

test('finds a sign by each name that the app shows', () => {
  for (const [sign, { en, ne, roman }] of Object.entries(SIGN_DETAILS)) {
    for (const name of [
      en,
      ne,
      roman,
      `${ne} (${en})`,
      formatSign(sign, 'en'),
      formatSign(sign, 'ne'),
    ]) {
      assert.equal(findSign(name), sign, name);
    }
  }
});

test('finds no sign in text that is more than its name', () => {
  assert.deepEqual(['Leo / Virgo', 'Leo is calm', 'Leopard', ''].map(findSign), [
    null,
    null,
    null,
    null,
  ]);
});

test('a mutation of one line leaves the readings of distant signs intact', () => {
  const mutations = [fc.nat(900), fc.nat(5), fc.string({ unit: 'binary', maxLength: 5 })];
  const property = fc.property(
    fc.constantFrom(...Object.values(LAYOUTS)),
    ...mutations,
    (layout, index, deleteCount, insertion) => {
      const { readings } = parseReadings(
        [...buildColumn(layout)].toSpliced(index, deleteCount, insertion).join(''),
      );
      assert.ok(readings.filter((reading) => reading.text === TEXT).length >= 10);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
