// Turns a guest's page of the feed into a member's.
import { Prisma } from '@prisma/client';
import { createBatchLoader } from '../batchLoader.js';
import { buildBlockCondition, serializeReactionCounts } from './visibleStories.js';

const { sql } = Prisma;

/**
 * Loads one row per story that the member sees differently: `{ storyId, type, counts }` for a
 * reaction, and `{ authorId }` for a blocked author. The counts are read with the reaction so that
 * they always include it.
 */
const loadDifferences = createBatchLoader(async ({ db }, requests) => {
  const userIds = requests.map(({ viewer }) => viewer.id);
  const storyIdLists = requests.map(({ page }) => page.storyIds.join());
  const authorIdLists = requests.map(({ page }) => page.authorIds.join());
  const rows = await db.$queryRaw`
    SELECT request.position::int, difference.*
    FROM unnest(${userIds}::text[], ${storyIdLists}::text[], ${authorIdLists}::text[])
      WITH ORDINALITY request("userId", "storyIds", "authorIds", position),
    LATERAL (
      SELECT "storyId", type, NULL AS "authorId",
        (SELECT to_json(counts) FROM "ReactionCount" counts WHERE "storyId" = reaction."storyId")
          AS counts
      FROM "Reaction" reaction
      WHERE "userId" = request."userId" AND "storyId" = ANY(string_to_array("storyIds", ','))
      UNION ALL
      SELECT NULL, NULL, author.id, NULL FROM unnest(string_to_array("authorIds", ',')) author(id)
      WHERE ${buildBlockCondition(sql`request."userId"`, sql`author.id`)}
    ) difference`;

  const rowsByRequest = requests.map(() => []);
  for (const row of rows) rowsByRequest[row.position - 1].push(row);
  return rowsByRequest;
});

export async function personalizePage(services, { viewer, page }) {
  const differences = await loadDifferences(services, { viewer, page });
  if (differences.length === 0) return page;

  const isBlocked = (story) =>
    story.authorId !== null && differences.some((row) => row.authorId === story.authorId);
  function addReaction(story) {
    const reaction = differences.find((row) => row.storyId === story.id);
    if (!reaction) return story;
    return {
      ...story,
      myReaction: reaction.type,
      reactionCounts: serializeReactionCounts(reaction.counts),
    };
  }
  return page.withItems(page.items.filter((story) => !isBlocked(story)).map(addReaction));
}
