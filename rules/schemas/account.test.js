import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { localizeDigits } from '../numbers.js';
import { extractSignInCode, normalizeAddress } from './account.js';

const PROPERTY_OPTIONS = { seed: 2083 };
const languageArbitrary = fc.constantFrom('en', 'ne');

describe('normalizeAddress', () => {
  it('gives every spelling of a Nepali mobile number the same E.164 form', () => {
    const property = fc.property(
      fc.stringMatching(/^9[6-8]\d{8}$/),
      fc.constantFrom('', '0', '977', '+977', '00977', '(+977)'),
      fc.constantFrom('', ' ', '-'),
      languageArbitrary,
      (number, prefix, separator, language) => {
        const input = [prefix, number.slice(0, 3), number.slice(3)].join(separator);
        assert.equal(normalizeAddress(localizeDigits(input, language)), `+977${number}`);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps the country code of a foreign number', () => {
    assert.equal(normalizeAddress('00974 5512 3456'), '+97455123456');
  });

  it('ignores the direction marks around a number copied from Contacts', () => {
    assert.equal(normalizeAddress('\u202a+977 984\u20111234567\u202c'), '+9779841234567');
  });

  it('returns null for a landline, a short number or an incomplete e-mail address', () => {
    for (const input of ['01-4412345', '+977984123456', '55123456', 'sita@', '']) {
      assert.equal(normalizeAddress(input), null);
    }
  });
});

describe('extractSignInCode', () => {
  it('finds the code in a pasted message, in either script', () => {
    const property = fc.property(
      fc.stringMatching(/^\d{6}$/),
      languageArbitrary,
      (code, language) => {
        const message = localizeDigits(`Within 10 minutes, enter ${code}.`, language);
        assert.equal(extractSignInCode(message), code);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('joins a code that was pasted in groups', () => {
    assert.equal(extractSignInCode('123 456'), '123456');
  });

  it('drops digits after the sixth', () => {
    assert.equal(extractSignInCode('1234567'), '123456');
  });
});
