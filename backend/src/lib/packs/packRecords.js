// Reads and writes the stories of a pack.
import { toDateColumn } from '../dateColumns.js';
import { buildVisibilityFilter } from '../stories/visibleStories.js';
import { runExclusively } from '../transaction.js';

/** Returns the ids of the pack's stories that are still available, in reading order. */
export async function findPackStoryIds({ db }, date) {
  const stories = await db.$queryRaw`
    SELECT story.id FROM "PackItem" item JOIN "Story" story ON story.id = item."storyId"
    WHERE item."packDate" = ${date}::date AND ${buildVisibilityFilter(null)}
    ORDER BY item.position`;
  return stories.map(({ id }) => id);
}

export function runWithPackLock(services, date, operation) {
  return runExclusively(services, `pack:${date}`, operation);
}

/** Creates the pack or replaces its stories. Call it inside runWithPackLock. */
export async function writePack({ db }, { date, storyIds, isAutomatic }) {
  const where = { date: toDateColumn(date) };
  const createMany = { data: storyIds.map((storyId, position) => ({ storyId, position })) };
  await db.pack.upsert({
    where,
    create: { ...where, isAutomatic, items: { createMany } },
    update: { isAutomatic, items: { deleteMany: {}, createMany } },
  });
}

/** Returns "published" for an editor's pack, "automatic" for the server's, or "none". */
export async function getPackStatus({ db }, date) {
  const pack = await db.pack.findUnique({ where: { date: toDateColumn(date) } });
  if (!pack) return 'none';
  return pack.isAutomatic ? 'automatic' : 'published';
}
