// A trigger on "Reaction" maintains "ReactionCount", so the counts stay exact under concurrent
// writes and cascading deletes.
import { Prisma } from '@prisma/client';
import { NotFoundError } from '../errors.js';
import { createGroupWriter } from '../groupWriter.js';
import { buildVisibilityFilter, serializeReactionCounts } from './visibleStories.js';

/** Writes reactions to one story. Returns its counts, and the members who may see it. */
async function writeReactions({ db, clock, feedCache }, requests) {
  const [{ storyId }] = requests;
  // A statement cannot change a row twice, so only each member's last request is written.
  const typesByUserId = new Map(requests.map(({ viewer, type }) => [viewer.id, type]));
  // The advisory lock keeps two groups from locking the same members' rows in opposite orders.
  const rows = await db.$queryRaw`
    WITH accepted AS (
      SELECT request.*
      FROM unnest(${[...typesByUserId.keys()]}::text[], ${[...typesByUserId.values()]}::text[])
        request("userId", type), "Story" story, pg_advisory_xact_lock(hashtext(${storyId}))
      WHERE story.id = ${storyId} AND ${buildVisibilityFilter({ id: Prisma.sql`request."userId"` })}
    ), removed AS (
      DELETE FROM "Reaction"
      WHERE "storyId" = ${storyId}
        AND "userId" = ANY(ARRAY(SELECT "userId" FROM accepted WHERE type IS NULL))
    ), added AS (
      INSERT INTO "Reaction" ("userId", "storyId", type, "createdAt")
      SELECT "userId", ${storyId}, type::"ReactionType", ${clock.now()}
      FROM accepted WHERE type IS NOT NULL
      ON CONFLICT ("userId", "storyId") DO UPDATE SET type = excluded.type
    )
    SELECT "userId" FROM accepted`;
  feedCache.markCountsStale(storyId);

  const [counts] = await db.$queryRaw`SELECT * FROM "ReactionCount" WHERE "storyId" = ${storyId}`;
  return { counts, acceptedUserIds: rows.map((row) => row.userId) };
}

const writeReaction = createGroupWriter((request) => request.storyId, writeReactions);

/** Sets the viewer's reaction, or removes it when `type` is null. */
export async function setReaction(services, { viewer, storyId, type }) {
  const { counts, acceptedUserIds } = await writeReaction(services, { viewer, storyId, type });
  if (!acceptedUserIds.includes(viewer.id)) throw new NotFoundError('Story');
  return { reactionCounts: serializeReactionCounts(counts), myReaction: type };
}
