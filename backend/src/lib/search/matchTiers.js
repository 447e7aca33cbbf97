// Turns a reader's text into one tsquery per tier of closeness, from exact to loose.
import { Prisma } from '@prisma/client';
import { toCategoryLexeme, toPhoneticLexeme, toSkeletonLexeme } from './lexemes.js';
import { listSegmentations, listSpellings, removePluralEnding } from './queryVariants.js';
import { extractWords, getStem } from './words.js';

const { sql } = Prisma;

// Further words are ignored, which bounds the cost of a query.
const MAX_QUERY_WORDS = 10;
const MIN_PREFIX_LENGTH = 2;
const MIN_PHONETIC_PREFIX_LENGTH = 5;

const matchLexeme = (lexeme) => `'${lexeme}'`;
const matchPrefix = (lexeme, minLength) =>
  lexeme.length >= minLength ? `${matchLexeme(lexeme)}:*` : matchLexeme(lexeme);
const matchAny = (operands) => `(${[...new Set(operands)].join(' | ')})`;
const matchAll = (operands) => `(${[...new Set(operands)].join(' & ')})`;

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

const listQueryWords = (text) => extractWords(text).slice(0, MAX_QUERY_WORDS);
const matchWord = (word, tiers) => matchAny(tiers.flatMap((listOperands) => listOperands(word)));

function buildCumulativeQuery(words, tierIndex) {
  const tiers = TIERS.slice(0, tierIndex + 1);
  const matchSegments = (segments) => matchAll(segments.map((word) => matchWord(word, tiers)));
  return matchAny(listSegmentations(words).map(matchSegments));
}

/** Returns tsqueries in rank order, each wider than the last. Text without words gives none. */
export function buildTierQueries(text) {
  const words = listQueryWords(text);
  if (words.length === 0) return [];
  return TIERS.map((tier, tierIndex) => buildCumulativeQuery(words, tierIndex));
}

/** Returns, for each word of `text`, a tsquery that every match of the whole text satisfies. */
export function buildWordQueries(text) {
  const words = listQueryWords(text);
  const segments = listSegmentations(words).flat();
  return words.map((word) => {
    const compounds = segments.filter((segment) => segment.includes(word));
    return matchAny(compounds.map((compound) => matchWord(compound, TIERS)));
  });
}

/** Narrows `tsquery` to a feed category, so that the GIN index applies that filter too. */
export function restrictToCategory(tsquery, category) {
  if (!category || category === 'all') return tsquery;
  return matchAll([tsquery, matchLexeme(toCategoryLexeme(category))]);
}

export const buildTsqueryFilter = (tsquery) => sql`story."searchVector" @@ ${tsquery}::tsquery`;

/** An SQL expression for the index of the first of `tierQueries` that `story` matches. */
export function buildTierExpression(tierQueries) {
  const cases = tierQueries.map(
    (tsquery, index) => sql`WHEN ${buildTsqueryFilter(tsquery)} THEN ${index}::int`,
  );
  return sql`CASE ${Prisma.join(cases, ' ')} END`;
}

/** An SQL condition on a "Story" row aliased `story`: it matches `text` in any tier. */
export function buildMatchFilter(text) {
  const widestQuery = buildTierQueries(text).at(-1);
  return widestQuery ? buildTsqueryFilter(widestQuery) : sql`FALSE`;
}
