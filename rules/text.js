// The character and word counters that the app, the newsroom and the server share.

// A word contains a letter or a digit, so a spaced danda or dash is not counted.
const WORD_CHARACTER = /[\p{L}\p{N}]/u;

function findWords(text) {
  return [...text.matchAll(/\S+/g)].filter(([token]) => WORD_CHARACTER.test(token));
}

export function normalizeText(text) {
  return text.replace(/\r\n?/g, '\n').normalize('NFC').trim();
}

/** Counts code points after trimming and NFC normalization. */
export function countCharacters(text) {
  return [...normalizeText(text)].length;
}

export function countWords(text) {
  return findWords(text).length;
}

/** Truncates `text` after `maxWords` words, with an ellipsis if any word was dropped. */
export function truncateWords(text, maxWords) {
  const firstDroppedWord = findWords(text)[maxWords];
  return firstDroppedWord ? `${text.slice(0, firstDroppedWord.index).trimEnd()}…` : text;
}

/** Returns 'ne' when most words of `text` are in Devanagari, otherwise 'en'. */
export function detectLanguage(text) {
  const words = findWords(text).filter(([word]) => /\p{L}/u.test(word));
  const devanagariCount = words.filter(([word]) => /[\u0904-\u0939]/.test(word)).length;
  return devanagariCount > 0 && devanagariCount * 2 >= words.length ? 'ne' : 'en';
}

export function splitParagraphs(text) {
  return text.split(/\s*\n\s*/).filter(Boolean);
}
