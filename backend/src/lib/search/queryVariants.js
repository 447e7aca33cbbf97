// Other readings of a query's words. They expand the query, so they need no space in the index.
import { extractWords, getStem, isDevanagari } from './words.js';

const MAX_COMPOUND_QUERY_WORDS = 3;
// Shorter Devanagari words that sound alike are different words, not misspellings: काम, कम.
const MIN_MISSPELLED_STEM_LENGTH = 4;

// Spellings that no rule derives.
const CONVENTIONAL_SPELLINGS = new Map([
  ['kathmandu', 'काठमाडौं'],
  ['ktm', 'काठमाडौं'],
  ['terai', 'तराई'],
]);

// Nepali writes initials as they are spoken: KP is केपी.
const CONSONANT_LETTERS = 'bcdfghjklmnpqrstvz';
const CONSONANT_NAMES = 'bi si di ef ji ech je ke el em en pi kyu ar es ti bhi jed'.split(' ');
const INITIALS_PATTERN = new RegExp(`^[${CONSONANT_LETTERS}]{2,3}$`);

const ROMAN_POSTPOSITION = /(?<=.{4})(haru)?(ko|ka|le|lai|ma|bata|sanga|dekhi|samma)?$/;

const spellInitials = (initials) =>
  initials.replace(/./g, (letter) => CONSONANT_NAMES[CONSONANT_LETTERS.indexOf(letter)]);

export const removePluralEnding = (word) => word.replace(/(?<=[a-z]{3}[^s])s$/, '');

/** Returns the spellings whose sound the reader may mean by `word`. */
export function listSpellings(word) {
  if (isDevanagari(word)) {
    const stem = getStem(word);
    return stem.length >= MIN_MISSPELLED_STEM_LENGTH ? [stem] : [];
  }
  return [
    word,
    // A "v" stands for व in chunav and for भ in savamukh.
    word.replace(/v/g, 'bh'),
    // A final "n" after a diphthong is a nasal sign, which words.js trims: gaun, dashain.
    word.replace(/(?<=a[iu])n$/, ''),
    word.replace(ROMAN_POSTPOSITION, ''),
    word.replace(INITIALS_PATTERN, spellInitials),
    ...extractWords(CONVENTIONAL_SPELLINGS.get(word) ?? ''),
  ];
}

/** Returns `words`, and for a short query each way to join two neighbours: प्रतिनिधि सभा. */
export function listSegmentations(words) {
  if (words.length > MAX_COMPOUND_QUERY_WORDS) return [words];
  const joinPair = (nextWord, index) => words.toSpliced(index, 2, words[index] + nextWord);
  return [words, ...words.slice(1).map(joinPair)];
}
