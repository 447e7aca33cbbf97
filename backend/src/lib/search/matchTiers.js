// Turns a reader's text into one tsquery per tier of closeness, from exact to loose.
import { Prisma } from '@prisma/client';
import { toPhoneticLexeme, toSkeletonLexeme } from './lexemes.js';
import { extractWords, listWordForms } from './words.js';

const { sql } = Prisma;

const MIN_PREFIX_LENGTH = 2;
const MIN_PHONETIC_PREFIX_LENGTH = 5;

export const matchLexeme = (lexeme) => `'${lexeme}'`;
const matchPrefix = (lexeme, minLength) =>
  lexeme.length >= minLength ? `${matchLexeme(lexeme)}:*` : matchLexeme(lexeme);
const matchAny = (operands) => `(${[...new Set(operands)].join(' | ')})`;
export const matchAll = (operands) => `(${[...new Set(operands)].join(' & ')})`;

// Each tier lists the operands that it accepts for a word, in addition to those of earlier tiers.
const TIERS = [
  (word) => [matchLexeme(listWordForms(word).at(-1))],
  (word) => [matchPrefix(word, MIN_PREFIX_LENGTH)],
  (word) => [matchLexeme(toPhoneticLexeme(word))],
  (word) => [matchPrefix(toPhoneticLexeme(word).replace(/a$/, ''), MIN_PHONETIC_PREFIX_LENGTH)],
  (word) => [toSkeletonLexeme(word)].filter(Boolean).map(matchLexeme),
];

function buildCumulativeQuery(words, tierIndex) {
  const tiers = TIERS.slice(0, tierIndex + 1);
  const matchWord = (word) => matchAny(tiers.flatMap((listOperands) => listOperands(word)));
  return matchAll(words.map(matchWord));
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
