import { Prisma } from '@prisma/client';
import { buildPage, decodeCursor, PAGE_SIZE } from '../pagination.js';
import { buildVisibilityFilter, findVisibleStories, NEWEST_FIRST } from './visibleStories.js';

const { sql } = Prisma;

/** Community matches by kind, because a brief news post also carries a news category. */
export function buildCategoryFilter(category) {
  if (!category || category === 'all') return sql`TRUE`;
  if (category === 'community') return sql`story.kind = 'community'`;
  return sql`story.category = ${category}::"Category"`;
}

function buildLanguageFilter(language) {
  if (!language || language === 'both') return sql`TRUE`;
  return sql`story.language = ${language}::"Language"`;
}

export function buildCursorFilter(cursor) {
  if (!cursor) return sql`TRUE`;
  const { timestamp, id } = decodeCursor(cursor);
  return sql`(story."publishedAt", story.id) < (${timestamp}, ${id})`;
}

export async function getFeedPage(services, { viewer, category, language, cursor }) {
  const stories = await findVisibleStories(services, {
    viewer,
    where: sql`${buildCategoryFilter(category)} AND ${buildLanguageFilter(language)}
      AND ${buildCursorFilter(cursor)}`,
    limit: PAGE_SIZE + 1,
  });
  return buildPage(stories, 'publishedAt', (story) => story);
}

/** Counts the stories published after `since`, up to one page. */
export async function countNewStories({ db }, { viewer, category, language, since }) {
  const [result] = await db.$queryRaw`
    SELECT count(*)::int FROM (
      SELECT FROM "Story" story
      WHERE ${buildVisibilityFilter(viewer)} AND ${buildCategoryFilter(category)}
        AND ${buildLanguageFilter(language)} AND story."publishedAt" > ${new Date(since)}
      ORDER BY ${NEWEST_FIRST} LIMIT ${PAGE_SIZE}
    ) newer`;
  return result;
}
