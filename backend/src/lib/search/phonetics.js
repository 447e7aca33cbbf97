// Reduces a Devanagari word and its usual Roman spellings to the same keys.
import { applyRules } from './words.js';

const parseTable = (pairs) => Object.fromEntries(pairs.split(/\s+/).map((pair) => pair.split('=')));

const CONSONANTS = parseTable(`क=k ख=kh ग=g घ=gh ङ=ng च=ch छ=chh ज=j झ=jh ञ=n ट=t ठ=th ड=d ढ=dh ण=n
  त=t थ=th द=d ध=dh न=n प=p फ=ph ब=b भ=bh म=m य=y र=r ल=l व=w श=sh ष=sh स=s ह=h`);
const VOWEL_SIGNS = parseTable('ा=a ि=i ु=u ृ=ri े=e ै=ai ो=o ौ=au ॅ=e ॉ=o ्=');
const OTHER_LETTERS = parseTable('अ=a आ=a इ=i उ=u ऋ=ri ए=e ऐ=ai ओ=o औ=au ऑ=o ॐ=om ं=n');

const SYLLABLE_PATTERN = new RegExp(
  `(${Object.keys(CONSONANTS).join('|')})(${Object.keys(VOWEL_SIGNS).join('|')})?`,
  'g',
);

// The rules apply in order.
const PHONETIC_RULES = [
  [/c(?=[eiy])/g, 's'],
  [/c(?!c?h)|q/g, 'k'],
  [/(ksh?|k?ch+|x)y?/g, 'c'],
  [/dhy/g, 'dy'],
  [/ngh/g, 'nh'],
  [/sh/g, 's'],
  [/ph/g, 'f'],
  [/z/g, 'j'],
  [/[vw]/g, 'b'],
  [/ee|(?<![aeiou])y$/g, 'i'],
  [/oo/g, 'u'],
  [/ou/g, 'au'],
  [/([a-z])\1+/g, '$1'],
  // Writers disagree on which inherent vowels to spell: durghatana, durghatna.
  [/(?<=.)a(?=[^iu])/g, ''],
  [/(?<=.)m(?=[bcdfghjkpst])/g, 'n'],
];

const SKELETON_RULES = [
  [/(?<=.)[aeiouyh]/g, ''],
  [/^[aeiou]/, 'a'],
  [/([a-z])\1+/g, '$1'],
];

/** Romanizes a word from extractWords. A Roman word is returned unchanged. */
function romanizeWord(word) {
  return word
    .replace(/ज्ञ/g, 'ग्य')
    .replace(SYLLABLE_PATTERN, (syllable, consonant, sign, index, text) => {
      // The inherent vowel is silent at the end of a word, except after a conjunct.
      const isVowelSilent = index === text.length - 1 && index > 0 && text[index - 1] !== '्';
      const inherentVowel = isVowelSilent ? '' : 'a';
      return CONSONANTS[consonant] + (VOWEL_SIGNS[sign] ?? inherentVowel);
    })
    .replace(/./gu, (character) => OTHER_LETTERS[character] ?? character);
}

/** The same for chunab, chunav and चुनाव. */
export const computePhoneticKey = (word) => applyRules(romanizeWord(word), PHONETIC_RULES);

/** The consonants alone, which also connect English spellings: congress and कांग्रेस. */
export const computeSkeletonKey = (word) => applyRules(computePhoneticKey(word), SKELETON_RULES);
