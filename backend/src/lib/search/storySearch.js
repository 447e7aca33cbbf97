// Lists matching stories tier by tier, newest first within a tier. A tier with many matches is read
// from the newest stories, because the GIN index returns matches unordered and all at once. The
// tiers with few matches are read from that index.
import { Prisma } from '@prisma/client';
import { buildPage, decodeCursor, PAGE_SIZE } from '../pagination.js';
import { buildCategoryFilter, buildCursorFilter } from '../stories/feed.js';
import {
  buildVisibilityFilter,
  findVisibleStoriesByIds,
  NEWEST_FIRST,
} from '../stories/visibleStories.js';
import {
  buildTierExpression,
  buildTierQueries,
  buildTsqueryFilter,
  restrictToCategory,
} from './matchTiers.js';

const { sql, raw } = Prisma;

export const RECENT_WINDOW_SIZE = 5000;
const MATCH_LIMIT = PAGE_SIZE + 1;

// The size is a literal, because a generic plan assumes that LIMIT $1 keeps a tenth of the table.
function buildRecentWindow(category, keysetCursor) {
  return sql`
    SELECT * FROM "Story" story
    WHERE story.status = 'published' AND ${buildCategoryFilter(category)}
      AND ${buildCursorFilter(keysetCursor)}
    ORDER BY ${NEWEST_FIRST} LIMIT ${raw(String(RECENT_WINDOW_SIZE))}`;
}

function findRecentMatchesInStartTier({ db }, { viewer, tierQueries, category, start }) {
  return db.$queryRaw`
    SELECT story.id, story."publishedAt", ${start.tierIndex}::int AS "tierIndex"
    FROM (${buildRecentWindow(category, start.keysetCursor)}) story
    WHERE ${buildTierExpression(tierQueries.slice(0, start.tierIndex + 1))} = ${start.tierIndex}
      AND ${buildVisibilityFilter(viewer)}
    ORDER BY ${NEWEST_FIRST} LIMIT ${MATCH_LIMIT}`;
}

function findRecentMatchesInLaterTiers({ db }, { viewer, tierQueries, category, start }, limit) {
  const tierExpression = buildTierExpression(tierQueries);
  return db.$queryRaw`
    SELECT story.id, story."publishedAt", ${tierExpression} AS "tierIndex"
    FROM (${buildRecentWindow(category, null)}) story
    WHERE ${buildTsqueryFilter(tierQueries.at(-1))} AND ${tierExpression} > ${start.tierIndex}
      AND ${buildVisibilityFilter(viewer)}
    ORDER BY "tierIndex", ${NEWEST_FIRST} LIMIT ${limit}`;
}

// MATERIALIZED keeps the planner from scanning the whole table in date order instead of the index.
function findIndexedMatches({ db }, { viewer, tierQueries, category, start }) {
  return db.$queryRaw`
    WITH match AS MATERIALIZED (
      SELECT id, status, "authorId", "publishedAt", ${buildTierExpression(tierQueries)} AS "tierIndex"
      FROM "Story" story
      WHERE ${buildTsqueryFilter(restrictToCategory(tierQueries.at(-1), category))}
    )
    SELECT story.id, story."publishedAt", "tierIndex" FROM match story
    WHERE ${buildVisibilityFilter(viewer)} AND ("tierIndex" > ${start.tierIndex}
      OR ("tierIndex" = ${start.tierIndex} AND ${buildCursorFilter(start.keysetCursor)}))
    ORDER BY "tierIndex", ${NEWEST_FIRST} LIMIT ${MATCH_LIMIT}`;
}

/** Returns the matches after `criteria.start` in rank order; more than a page, if there are more. */
async function findMatches(services, criteria) {
  const startMatches = await findRecentMatchesInStartTier(services, criteria);
  const missingCount = MATCH_LIMIT - startMatches.length;
  if (missingCount === 0) return startMatches;

  const laterMatches = await findRecentMatchesInLaterTiers(services, criteria, missingCount);
  if (laterMatches.length < missingCount) return findIndexedMatches(services, criteria);

  // The page is full, but older stories in closer tiers rank above its last tier.
  const lastTierIndex = laterMatches.at(-1).tierIndex;
  const tierQueries = criteria.tierQueries.slice(0, lastTierIndex);
  return [
    ...(await findIndexedMatches(services, { ...criteria, tierQueries })),
    ...laterMatches.filter((match) => match.tierIndex === lastTierIndex),
  ];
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

  const matches = await findMatches(services, { viewer, tierQueries, category, start });
  const { items, nextCursor } = buildPage(matches, 'publishedAt', (match) => match);
  const ids = items.map((match) => match.id);
  return {
    items: await findVisibleStoriesByIds(services, { viewer, ids }),
    nextCursor: nextCursor && `${items.at(-1).tierIndex}_${nextCursor}`,
  };
}
