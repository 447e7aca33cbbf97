// The lexemes of Story.searchVector. They are computed here rather than by a PostgreSQL parser, so
// search behaves the same in every database locale. A leading symbol marks each derived kind.
import { computePhoneticKey, computeSkeletonKey } from './phonetics.js';
import { extractWords, isDevanagari, listWordForms } from './words.js';

// A shorter skeleton is shared by too many unrelated words.
const MIN_SKELETON_LENGTH = 3;

export const toPhoneticLexeme = (word) => `~${computePhoneticKey(word)}`;
export const toCategoryLexeme = (category) => `#${category}`;

/** Returns null when `word` has too few consonants. */
export function toSkeletonLexeme(word) {
  const key = computeSkeletonKey(word);
  return key.length >= MIN_SKELETON_LENGTH ? `^${key}` : null;
}

export function buildStoryLexemes({ title, summary, body, category, kind }) {
  const forms = extractWords([title, summary, body].join(' ')).flatMap(listWordForms);
  const devanagariForms = forms.filter(isDevanagari);
  const lexemes = new Set([
    ...forms,
    ...devanagariForms.map(toPhoneticLexeme),
    ...devanagariForms.map(toSkeletonLexeme).filter(Boolean),
    ...[category, kind].map(toCategoryLexeme),
  ]);
  return [...lexemes];
}
