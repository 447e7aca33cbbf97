// Splits text into normalized words, so that spelling variants of a word compare equal.
import { toAsciiDigits } from '@sarsarti/rules/numbers.js';

const MAX_WORD_LENGTH = 64;
const WORD_PATTERN = new RegExp(
  `[\\p{L}\\p{N}][\\p{L}\\p{M}\\p{N}]{0,${MAX_WORD_LENGTH - 1}}`,
  'gu',
);

const SPELLING_RULES = [
  // Joiners and other format characters, Latin accents, nukta and visarga.
  [/\p{Cf}|[\u0300-\u036f]|\u093c|\u0903/gu, ''],
  [/['’]s\b/g, ''],
  [/(?<=\d),(?=\d)/g, ''],
  // Text converted from legacy fonts composes these vowels from two characters.
  [/ा\u0947/g, 'ो'],
  [/ा\u0948/g, 'ौ'],
  [/अा/g, 'आ'],
  [/अो/g, 'ओ'],
  [/अौ/g, 'औ'],
  [/ी/g, 'ि'],
  [/ू/g, 'ु'],
  [/ई/g, 'इ'],
  [/ऊ/g, 'उ'],
  // Candrabindu, anusvara and a half nasal consonant are interchangeable: सङ्घ, संघ.
  [/ँ|ङ्(?=[क-घ])|[ञणन]्(?=[क-घच-झट-ढत-धशषस])|म्(?=[प-भव])/g, 'ं'],
];

export function applyRules(text, rules) {
  return rules.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

const normalizeSpelling = (text) =>
  applyRules(toAsciiDigits(text.normalize('NFKD').toLowerCase()), SPELLING_RULES);

// Writers often omit a final virama or nasal: संसद् and संसद, काठमाडौं and काठमाडौ.
const trimFinalMarks = (word) => word.replace(/(\u094d|\u0902)+$/, '');

const POSTPOSITIONS = normalizeSpelling(
  'को का की कै ले लाई मा मै बाट बाटै सँग सित देखि सम्म तर्फ तिर द्वारा बीच माथि भित्र पछि अघि बारे सहित हरू',
).split(' ');

// A stem has two letters or more. It ends in a half consonant only as in संसद्को, never as in कार्की.
const INFLECTED_WORD_PATTERN = new RegExp(
  `^((?:\\p{L}\\p{M}*){2,}?)(?<![^द]्)(?:${POSTPOSITIONS.join('|')})$`,
  'u',
);

export const isDevanagari = (word) => /\p{Script=Devanagari}/u.test(word);

/** Punctuation separates words, so no word contains a quote or a query operator. */
export function extractWords(text) {
  return (normalizeSpelling(text).match(WORD_PATTERN) ?? []).map(trimFinalMarks);
}

/** Returns `word` and each form left by removing one more postposition. */
export function listWordForms(word) {
  const stem = INFLECTED_WORD_PATTERN.exec(word)?.[1];
  return stem ? [word, ...listWordForms(trimFinalMarks(stem))] : [word];
}

export const getStem = (word) => listWordForms(word).at(-1);
