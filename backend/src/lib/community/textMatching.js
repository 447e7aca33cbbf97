// Finds listed words and links in a post's text.
import { extractWords } from '../search/words.js';

const DEVANAGARI_ENDING = /\p{Script=Devanagari}$/u;
const LINK_PATTERN =
  /https?:\/\/|\bwww\.|[a-z\d]\.(?:com|net|org|np|in|io|co|me|ly|info|biz|xyz|app|site|online|shop|top|link|live|bet|tv)\b|[a-z\d]\.[a-z]{2,}\//i;

/** Removes differences of case, punctuation, digits and Devanagari spelling. */
export function normalizeForMatching(text) {
  return extractWords(text).join(' ');
}

/**
 * Returns the entries of `listedWords` that `text` contains. An entry matches whole words, except
 * that a Devanagari one also matches with a suffix, because Nepali joins postpositions to the word.
 */
export function findListedWords(text, listedWords) {
  const paddedText = ` ${normalizeForMatching(text)} `;
  return listedWords.filter((listedWord) => {
    const phrase = normalizeForMatching(listedWord);
    return paddedText.includes(DEVANAGARI_ENDING.test(phrase) ? ` ${phrase}` : ` ${phrase} `);
  });
}

export function containsLink(text) {
  return LINK_PATTERN.test(text.normalize('NFKC').replace(/\p{Cf}/gu, ''));
}
