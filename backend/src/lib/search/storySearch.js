// Lists matching stories tier by tier, newest first within a tier. A tier with many matches is read
// from the newest stories, because the GIN index returns matches unordered and all at once. The
// tiers with few matches are read from that index.
import { buildPage, decodeCursor } from '../pagination.js';
import { findVisibleStoriesByIds } from '../stories/visibleStories.js';
import {
  findCandidateIds,
  findIndexedMatches,
  findRecentMatchesInLaterTiers,
  findRecentMatchesInStartTier,
  isRare,
  MATCH_LIMIT,
} from './matchQueries.js';
import { buildTierQueries, buildWordQueries } from './matchTiers.js';

// The index reads every entry under a common word's prefix, so only the rare word is looked up.
async function findMatchesByRareWord(services, criteria, wordQuery) {
  const hasOtherWords = criteria.wordQueries.length > 1;
  const candidateIds = hasOtherWords ? await findCandidateIds(services, criteria, wordQuery) : null;
  return findIndexedMatches(services, { ...criteria, candidateIds });
}

async function findMatchesOfCommonWords(services, criteria) {
  // Several words seldom fill a page from one tier, so their second scan starts with the first.
  const [startMatches, prefetchedMatches] = await Promise.all([
    findRecentMatchesInStartTier(services, criteria),
    criteria.wordQueries.length > 1 ? findRecentMatchesInLaterTiers(services, criteria) : null,
  ]);
  const missingCount = MATCH_LIMIT - startMatches.length;
  if (missingCount === 0) return startMatches;

  const recentMatches =
    prefetchedMatches ?? (await findRecentMatchesInLaterTiers(services, criteria));
  const laterMatches = recentMatches.slice(0, missingCount);
  if (laterMatches.length < missingCount) return findIndexedMatches(services, criteria);

  // The page is full, but older stories in closer tiers rank above its last tier.
  const lastTierIndex = laterMatches.at(-1).tierIndex;
  const tierQueries = criteria.tierQueries.slice(0, lastTierIndex);
  return [
    ...(await findIndexedMatches(services, { ...criteria, tierQueries })),
    ...laterMatches.filter((match) => match.tierIndex === lastTierIndex),
  ];
}

/** Returns the matches after `criteria.start` in rank order; more than a page, if there are more. */
async function findMatches(services, criteria) {
  for (const wordQuery of criteria.wordQueries) {
    if (await isRare(services, criteria, wordQuery)) {
      return findMatchesByRareWord(services, criteria, wordQuery);
    }
  }
  return findMatchesOfCommonWords(services, criteria);
}

/** A search cursor is a tier index and a keyset cursor, so new stories cannot shift a page. */
function decodeSearchCursor(cursor) {
  if (!cursor) return { tierIndex: 0, keysetCursor: null };
  const [, tierIndex, keysetCursor = ''] = /^(\d)_(.+)$/.exec(cursor) ?? [];
  // Throws for a malformed cursor.
  decodeCursor(keysetCursor);
  return { tierIndex: Number(tierIndex), keysetCursor };
}

export async function searchStories(services, { viewer, text, category, cursor }) {
  const start = decodeSearchCursor(cursor);
  const tierQueries = buildTierQueries(text);
  if (tierQueries.length === 0) return { items: [], nextCursor: null };

  const wordQueries = buildWordQueries(text);
  const matches = await findMatches(services, {
    viewer,
    tierQueries,
    wordQueries,
    category,
    start,
  });
  const { items, nextCursor } = buildPage(matches, 'publishedAt', (match) => match);
  const ids = items.map((match) => match.id);
  return {
    items: await findVisibleStoriesByIds(services, { viewer, ids }),
    nextCursor: nextCursor && `${items.at(-1).tierIndex}_${nextCursor}`,
  };
}
