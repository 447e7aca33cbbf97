// Turns a reader's text into one tsquery per tier of closeness, from exact to loose.
import { Prisma } from '@prisma/client';
import { toPhoneticLexeme, toSkeletonLexeme } from './lexemes.js';
import { listSegmentations, listSpellings, removePluralEnding } from './queryVariants.js';
import { extractWords, getStem } from './words.js';

const { sql } = Prisma;

const MIN_PREFIX_LENGTH = 2;
const MIN_PHONETIC_PREFIX_LENGTH = 5;

export const matchLexeme = (lexeme) => `'${lexeme}'`;
const matchPrefix = (lexeme, minLength) =>
  lexeme.length >= minLength ? `${matchLexeme(lexeme)}:*` : matchLexeme(lexeme);
const matchAny = (operands) => `(${[...new Set(operands)].join(' | ')})`;
export const matchAll = (operands) => `(${[...new Set(operands)].join(' & ')})`;

const listPhoneticLexemes = (word) => listSpellings(word).map(toPhoneticLexeme);

// A key keeps an "a" only at the end, so that vowel is not part of a longer word's key.
const matchPhoneticPrefix = (lexeme) =>
  matchPrefix(lexeme.replace(/a$/, ''), MIN_PHONETIC_PREFIX_LENGTH);

// Each tier lists the operands that it accepts for a word, in addition to those of earlier tiers.
const TIERS = [
  (word) => [matchLexeme(getStem(word))],
  (word) => [matchPrefix(word, MIN_PREFIX_LENGTH), matchLexeme(removePluralEnding(word))],
  (word) => listPhoneticLexemes(word).map(matchLexeme),
  (word) => listPhoneticLexemes(word).map(matchPhoneticPrefix),
  (word) => listSpellings(word).map(toSkeletonLexeme).filter(Boolean).map(matchLexeme),
];

function buildCumulativeQuery(words, tierIndex) {
  const tiers = TIERS.slice(0, tierIndex + 1);
  const matchWord = (word) => matchAny(tiers.flatMap((listOperands) => listOperands(word)));
  return matchAny(listSegmentations(words).map((segments) => matchAll(segments.map(matchWord))));
}

/** Returns tsqueries in rank order. No story matches two, and text without words gives none. */
export function buildTierQueries(text) {
  const words = extractWords(text);
  if (words.length === 0) return [];
  const queries = [...new Set(TIERS.map((tier, index) => buildCumulativeQuery(words, index)))];
  return queries.map((query, index) => (index === 0 ? query : `${query} & !${queries[index - 1]}`));
}

export const buildTsqueryFilter = (tsquery) => sql`story."searchVector" @@ ${tsquery}::tsquery`;

/** An SQL condition on a "Story" row aliased `story`: it matches `text` in any tier. */
export function buildMatchFilter(text) {
  const words = extractWords(text);
  if (words.length === 0) return sql`FALSE`;
  return buildTsqueryFilter(buildCumulativeQuery(words, TIERS.length - 1));
}
