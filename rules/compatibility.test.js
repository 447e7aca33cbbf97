import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getCompatibility } from './compatibility.js';
import { compatibilityRequestSchema } from './schemas/horoscope.js';
import { SIGNS } from './signs.js';

const PAIRS = SIGNS.flatMap((signA, index) =>
  SIGNS.slice(index).map((signB) => ({ signA, signB })),
);

test('each of the 78 pairs has its own note in both languages', () => {
  const notes = PAIRS.map((pair) => getCompatibility(pair)).flatMap(({ noteEn, noteNe }) => [
    noteEn,
    noteNe,
  ]);
  assert.equal(new Set(notes).size, 78 * 2);
});

test('no Nepali note contains Latin text', () => {
  for (const pair of PAIRS) assert.doesNotMatch(getCompatibility(pair).noteNe, /[a-z]/i);
});

test('every default is within the limits that editors have', () => {
  for (const pair of PAIRS) compatibilityRequestSchema.parse(getCompatibility(pair));
});

test('the order of the signs does not matter', () => {
  for (const { signA, signB } of PAIRS) {
    assert.deepEqual(
      getCompatibility({ signA: signB, signB: signA }),
      getCompatibility({ signA, signB }),
    );
  }
});

for (const [signA, signB, expectedScore] of [
  ['leo', 'leo', 100],
  ['aries', 'leo', 47],
  ['aries', 'taurus', 23],
  ['capricorn', 'leo', 3],
  ['gemini', 'virgo', 97],
]) {
  test(`${signA} and ${signB} score ${expectedScore}`, () => {
    assert.equal(getCompatibility({ signA, signB }).score, expectedScore);
  });
}
