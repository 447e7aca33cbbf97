import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { countCharacters, countWords, detectLanguage, truncateWords } from './text.js';

const textArbitrary = fc
  .array(fc.constantFrom('नेपाल', 'news', '२०८३', '।', '—', '\n'))
  .map((tokens) => tokens.join(' '));

test('a danda counts the same with or without a space before it', () => {
  assert.equal(countWords('पुल बन्यो ।'), 2);
  assert.equal(countWords('पुल बन्यो।'), 2);
});

test('characters are code points after trimming and NFC', () => {
  assert.equal(countCharacters(' cafe\u0301𑐣 '), 5);
});

test('truncation keeps exactly the allowed number of words', () => {
  const property = fc.property(textArbitrary, fc.integer({ min: 1, max: 8 }), (text, maxWords) => {
    assert.equal(countWords(truncateWords(text, maxWords)), Math.min(countWords(text), maxWords));
  });
  fc.assert(property, { seed: 1 });
});

test('the language is that of most words', () => {
  assert.equal(detectLanguage('नेपालले T20 जित्यो'), 'ne');
  assert.equal(detectLanguage('Crowds gather for दशैं'), 'en');
});
