// Lists matching stories tier by tier, newest first within a tier. A cursor is the index of a tier
// followed by a keyset cursor, so new stories cannot shift a page.
import { Prisma } from '@prisma/client';
import { buildPage, decodeCursor, PAGE_SIZE } from '../pagination.js';
import { buildCategoryFilter, buildCursorFilter } from '../stories/feed.js';
import {
  buildVisibilityFilter,
  findVisibleStoriesByIds,
  NEWEST_FIRST,
} from '../stories/visibleStories.js';
import { toCategoryLexeme } from './lexemes.js';
import { buildTierQueries, buildTsqueryFilter, matchAll, matchLexeme } from './matchTiers.js';

export const RECENT_WINDOW_SIZE = 5000;

// A literal, because a generic plan assumes that a parameterized LIMIT keeps a tenth of the table.
const RECENT_WINDOW_LIMIT = Prisma.raw(`LIMIT ${RECENT_WINDOW_SIZE}`);

/** Scans the newest stories in order, which fills a page quickly for a common word. */
function findRecentMatches({ db }, { viewer, tsquery, category, cursor, limit }) {
  return db.$queryRaw`
    SELECT story.id, story."publishedAt" FROM (
      SELECT * FROM "Story" story
      WHERE story.status = 'published' AND ${buildCategoryFilter(category)}
        AND ${buildCursorFilter(cursor)}
      ORDER BY ${NEWEST_FIRST} ${RECENT_WINDOW_LIMIT}
    ) story
    WHERE ${buildTsqueryFilter(tsquery)} AND ${buildVisibilityFilter(viewer)}
    ORDER BY ${NEWEST_FIRST} LIMIT ${limit}`;
}

/**
 * Reads every match from the GIN index, which is quick for a rare word. MATERIALIZED keeps the
 * planner from scanning the whole table in date order instead.
 */
function findIndexedMatches({ db }, { viewer, tsquery, category, cursor, limit }) {
  const categoryOperands = category === 'all' ? [] : [matchLexeme(toCategoryLexeme(category))];
  return db.$queryRaw`
    WITH match AS MATERIALIZED (
      SELECT id, status, "authorId", "publishedAt" FROM "Story" story
      WHERE ${buildTsqueryFilter(matchAll([tsquery, ...categoryOperands]))}
    )
    SELECT story.id, story."publishedAt" FROM match story
    WHERE ${buildCursorFilter(cursor)} AND ${buildVisibilityFilter(viewer)}
    ORDER BY ${NEWEST_FIRST} LIMIT ${limit}`;
}

async function findTierMatches(services, criteria) {
  const recentMatches = await findRecentMatches(services, criteria);
  const isPageFull = recentMatches.length === criteria.limit;
  return isPageFull ? recentMatches : findIndexedMatches(services, criteria);
}

function decodeSearchCursor(cursor) {
  if (!cursor) return { tierIndex: 0, tierCursor: null };
  const [, tierIndex, tierCursor = ''] = /^(\d)_(.+)$/.exec(cursor) ?? [];
  // Throws for a malformed cursor, even if no tier is searched.
  decodeCursor(tierCursor);
  return { tierIndex: Number(tierIndex), tierCursor };
}

/** Returns up to PAGE_SIZE + 1 matches, each as `{ id, publishedAt, tierIndex }`. */
async function findMatches(services, { viewer, text, category, cursor }) {
  const start = decodeSearchCursor(cursor);
  const matches = [];
  for (const [tierIndex, tsquery] of buildTierQueries(text).entries()) {
    if (tierIndex < start.tierIndex) continue;
    const rows = await findTierMatches(services, {
      viewer,
      tsquery,
      category: category ?? 'all',
      cursor: tierIndex === start.tierIndex ? start.tierCursor : null,
      limit: PAGE_SIZE + 1 - matches.length,
    });
    matches.push(...rows.map((row) => ({ ...row, tierIndex })));
    if (matches.length > PAGE_SIZE) break;
  }
  return matches;
}

export async function searchStories(services, { viewer, text, category, cursor }) {
  const matches = await findMatches(services, { viewer, text, category, cursor });
  const { items, nextCursor } = buildPage(matches, 'publishedAt', (match) => match);
  const ids = items.map((match) => match.id);
  return {
    items: await findVisibleStoriesByIds(services, { viewer, ids }),
    nextCursor: nextCursor && `${items.at(-1).tierIndex}_${nextCursor}`,
  };
}
