// Chooses the stories of the automatic pack, which is also the editor's starting point.
import { DAY_MS } from '@sarsarti/rules/nepalTime.js';
import { buildVisibilityFilter, NEWEST_FIRST } from '../stories/visibleStories.js';

const SUGGESTED_PACK_SIZE = 7;
const CANDIDATE_COUNT = 60;

/**
 * Returns the ids of recent editorial stories for the pack of `date`. In order, it prefers stories
 * that no earlier pack had, those of the last 24 hours, a spread of categories, breaking news and
 * the newest.
 */
export async function suggestStoryIds({ db, clock }, date) {
  const dayAgo = new Date(clock.now() - DAY_MS);
  const stories = await db.$queryRaw`
    SELECT id FROM (
      SELECT id, category, "isBreaking", "publishedAt", "publishedAt" < ${dayAgo} AS "isOld",
        EXISTS (SELECT FROM "PackItem" WHERE "storyId" = story.id AND "packDate" < ${date}::date)
          AS "isRepeat"
      FROM "Story" story
      WHERE ${buildVisibilityFilter(null)} AND story.kind = 'editorial'
      ORDER BY ${NEWEST_FIRST} LIMIT ${CANDIDATE_COUNT}
    ) story
    ORDER BY "isRepeat", "isOld",
      row_number() OVER (
        PARTITION BY category ORDER BY "isRepeat", "isOld", "isBreaking" DESC, ${NEWEST_FIRST}),
      "isBreaking" DESC, ${NEWEST_FIRST}
    LIMIT ${SUGGESTED_PACK_SIZE}`;
  return stories.map(({ id }) => id);
}
