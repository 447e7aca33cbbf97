// The SQL of a search. Its criteria are `{ viewer, tierQueries, category, start }`.
import { Prisma } from '@prisma/client';
import { PAGE_SIZE } from '../pagination.js';
import { buildCategoryFilter, buildCursorFilter } from '../stories/feed.js';
import { buildVisibilityFilter, NEWEST_FIRST } from '../stories/visibleStories.js';
import { buildTierExpression, buildTsqueryFilter, restrictToCategory } from './matchTiers.js';

const { sql, raw } = Prisma;

export const RECENT_WINDOW_SIZE = 5000;
export const MATCH_LIMIT = PAGE_SIZE + 1;
export const MAX_CANDIDATE_COUNT = 500;

// The size is a literal, because a generic plan assumes that LIMIT $1 keeps a tenth of the table.
function buildRecentWindow(category, keysetCursor) {
  return sql`
    SELECT * FROM "Story" story
    WHERE story.status = 'published' AND ${buildCategoryFilter(category)}
      AND ${buildCursorFilter(keysetCursor)}
    ORDER BY ${NEWEST_FIRST} LIMIT ${raw(String(RECENT_WINDOW_SIZE))}`;
}

export function findRecentMatchesInStartTier({ db }, { viewer, tierQueries, category, start }) {
  return db.$queryRaw`
    SELECT story.id, story."publishedAt", ${start.tierIndex}::int AS "tierIndex"
    FROM (${buildRecentWindow(category, start.keysetCursor)}) story
    WHERE ${buildTierExpression(tierQueries.slice(0, start.tierIndex + 1))} = ${start.tierIndex}
      AND ${buildVisibilityFilter(viewer)}
    ORDER BY ${NEWEST_FIRST} LIMIT ${MATCH_LIMIT}`;
}

export function findRecentMatchesInLaterTiers({ db }, { viewer, tierQueries, category, start }) {
  const tierExpression = buildTierExpression(tierQueries);
  return db.$queryRaw`
    SELECT story.id, story."publishedAt", ${tierExpression} AS "tierIndex"
    FROM (${buildRecentWindow(category, null)}) story
    WHERE ${buildTsqueryFilter(tierQueries.at(-1))} AND ${tierExpression} > ${start.tierIndex}
      AND ${buildVisibilityFilter(viewer)}
    ORDER BY "tierIndex", ${NEWEST_FIRST} LIMIT ${MATCH_LIMIT}`;
}

/** Whether the recent window has less than a page of stories that match `tsquery`. */
export async function isRare({ db }, { category, start }, tsquery) {
  const rows = await db.$queryRaw`
    SELECT story.id FROM (${buildRecentWindow(category, start.keysetCursor)}) story
    WHERE ${buildTsqueryFilter(tsquery)} LIMIT ${MATCH_LIMIT}`;
  return rows.length < MATCH_LIMIT;
}

/** Returns the ids of all stories that match `tsquery`, or null if there are too many. */
export async function findCandidateIds({ db }, { category }, tsquery) {
  // MATERIALIZED keeps the planner from scanning the whole table instead of the index.
  const rows = await db.$queryRaw`
    WITH match AS MATERIALIZED (
      SELECT id FROM "Story" story WHERE ${buildTsqueryFilter(restrictToCategory(tsquery, category))}
    )
    SELECT id FROM match LIMIT ${MAX_CANDIDATE_COUNT + 1}`;
  return rows.length > MAX_CANDIDATE_COUNT ? null : rows.map((row) => row.id);
}

/** `candidateIds`, if given, must include every match, and replaces the index lookup. */
export function findIndexedMatches({ db }, { viewer, tierQueries, category, start, candidateIds }) {
  const candidateFilter = candidateIds
    ? sql`id = ANY(${candidateIds}::text[])`
    : buildTsqueryFilter(restrictToCategory(tierQueries.at(-1), category));
  return db.$queryRaw`
    WITH match AS MATERIALIZED (
      SELECT id, status, "authorId", "publishedAt", ${buildTierExpression(tierQueries)} AS "tierIndex"
      FROM "Story" story WHERE ${candidateFilter}
    )
    SELECT story.id, story."publishedAt", "tierIndex" FROM match story
    WHERE ${buildVisibilityFilter(viewer)} AND ("tierIndex" > ${start.tierIndex}
      OR ("tierIndex" = ${start.tierIndex} AND ${buildCursorFilter(start.keysetCursor)}))
    ORDER BY "tierIndex", ${NEWEST_FIRST} LIMIT ${MATCH_LIMIT}`;
}
