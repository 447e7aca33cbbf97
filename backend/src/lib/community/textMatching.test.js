import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { containsLink, findListedWords } from './textMatching.js';

describe('findListedWords', () => {
  const CASES = [
    ['ignores case and punctuation', 'Win at the CASINO!', 'casino', true],
    ['ignores zero-width characters', 'cas\u200bino night', 'casino', true],
    ['matches a phrase across line breaks', 'free\n visa offer', 'free visa', true],
    ['matches a Nepali word with a postposition', 'जुवाको खाल', 'जुवा', true],
    ['does not match inside an English word', 'Better roads', 'bet', false],
    ['does not match the end of a Nepali word', 'हजुवा', 'जुवा', false],
  ];
  for (const [title, text, listedWord, isMatch] of CASES) {
    it(title, () =>
      assert.deepEqual(findListedWords(text, [listedWord]), isMatch ? [listedWord] : []),
    );
  }

  it('finds a listed word between any two texts', () => {
    const anyText = fc.string({ unit: 'grapheme' });
    const isFound = (before, after) =>
      findListedWords(`${before} casino ${after}`, ['casino']).length === 1;
    fc.assert(fc.property(anyText, anyText, isFound), { seed: 1 });
  });
});

describe('containsLink', () => {
  for (const text of [
    'HTTP://a.test',
    'www.shop',
    'see example.com.np',
    'wa.me/977',
    'ａ．ｃｏｍ',
  ]) {
    it(`finds a link in "${text}"`, () => assert.ok(containsLink(text)));
  }
  for (const text of ['Rs 3.50 a kg', 'Dr. K.C. came at 5 p.m. In time.', 'डा. राई आए।']) {
    it(`finds none in "${text}"`, () => assert.ok(!containsLink(text)));
  }
});
