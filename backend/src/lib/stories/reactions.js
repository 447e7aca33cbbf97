// A trigger on "Reaction" maintains "ReactionCount", so the counts stay exact under concurrent
// writes and cascading deletes.
import { Prisma } from '@prisma/client';
import { NotFoundError } from '../errors.js';
import { buildVisibilityFilter, serializeReactionCounts } from './visibleStories.js';

const { sql } = Prisma;

/** Sets the viewer's reaction, or removes it when `type` is null. */
export async function setReaction({ db, clock, feedCache }, { viewer, storyId, type }) {
  const writeReaction = type
    ? sql`INSERT INTO "Reaction" ("userId", "storyId", type, "createdAt")
        SELECT ${viewer.id}, id, ${type}::"ReactionType", ${clock.now()} FROM visible
        ON CONFLICT ("userId", "storyId") DO UPDATE SET type = excluded.type`
    : sql`DELETE FROM "Reaction"
        WHERE "userId" = ${viewer.id} AND "storyId" = (SELECT id FROM visible)`;
  const [story] = await db.$queryRaw`
    WITH visible AS (
      SELECT id FROM "Story" story WHERE id = ${storyId} AND ${buildVisibilityFilter(viewer)}
    ), written AS (${writeReaction})
    SELECT id FROM visible`;
  if (!story) throw new NotFoundError('Story');
  feedCache.markCountsStale(storyId);

  const [counts] = await db.$queryRaw`SELECT * FROM "ReactionCount" WHERE "storyId" = ${storyId}`;
  return { reactionCounts: serializeReactionCounts(counts), myReaction: type };
}
