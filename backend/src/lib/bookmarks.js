// A member's reading list. Devices send changes, possibly long after they were made offline, and
// the latest change to each story wins.
import { MAX_BOOKMARK_COUNT } from '@sarsarti/rules/schemas/bookmark.js';
import { toSinglePage } from './pagination.js';
import { buildVisibilityFilter } from './stories/visibleStories.js';
import { runExclusively } from './transaction.js';

export const MAX_TOMBSTONE_COUNT = 1000;

/** Lists bookmarks newest first. Unavailable stories stay; those of blocked authors are omitted. */
export async function listBookmarks({ db, clock }, { viewer }) {
  const bookmarks = await db.$queryRaw`
    SELECT "storyId", "savedAt" FROM "Bookmark" bookmark
    WHERE "userId" = ${viewer.id} AND "savedAt" IS NOT NULL AND NOT EXISTS (
      SELECT FROM "Story" story WHERE story.id = bookmark."storyId"
        AND ${buildVisibilityFilter(null)} AND NOT (${buildVisibilityFilter(viewer)}))
    ORDER BY "savedAt" DESC, "storyId"`;
  return { ...toSinglePage(bookmarks), syncedAt: clock.now() };
}

/** Returns the latest of `changes` to each story, unless the stored row is later still. */
function selectWinningChanges(storedRows, changes, now) {
  const changeTimes = new Map(storedRows.map((row) => [row.storyId, row.changedAt]));
  const winningChanges = new Map();
  for (const change of changes) {
    // A device with a fast clock must not override changes that are made later.
    const changedAt = new Date(Math.min(Date.parse(change.changedAt), now));
    if (changeTimes.get(change.storyId) > changedAt) continue;
    changeTimes.set(change.storyId, changedAt);
    winningChanges.set(change.storyId, { ...change, changedAt });
  }
  return [...winningChanges.values()];
}

/** Returns the ids of the new saves among `changes` that would exceed MAX_BOOKMARK_COUNT. */
function findOverflowIds(storedRows, changes) {
  const savedIds = new Set(storedRows.filter((row) => row.savedAt).map((row) => row.storyId));
  for (const { storyId, savedAt } of changes) if (!savedAt) savedIds.delete(storyId);
  return changes
    .filter(({ storyId, savedAt }) => savedAt && !savedIds.has(storyId))
    .slice(MAX_BOOKMARK_COUNT - savedIds.size)
    .map(({ storyId }) => storyId);
}

async function writeChanges({ db }, userId, changes) {
  const storyIds = changes.map(({ storyId }) => storyId);
  await db.bookmark.deleteMany({ where: { userId, storyId: { in: storyIds } } });
  await db.bookmark.createMany({ data: changes.map((change) => ({ ...change, userId })) });
}

function pruneTombstones({ db }, userId) {
  return db.$executeRaw`
    DELETE FROM "Bookmark" WHERE "userId" = ${userId} AND "storyId" IN (
      SELECT "storyId" FROM "Bookmark" WHERE "userId" = ${userId} AND "savedAt" IS NULL
      ORDER BY "changedAt" DESC OFFSET ${MAX_TOMBSTONE_COUNT})`;
}

/** Applies `changes` and returns the resulting list, with the saves that did not fit in it. */
export function applyBookmarkChanges(services, { viewer, changes }) {
  return runExclusively(services, `bookmarks:${viewer.id}`, async (transaction) => {
    const storedRows = await transaction.db.bookmark.findMany({ where: { userId: viewer.id } });
    const winningChanges = selectWinningChanges(storedRows, changes, services.clock.now());
    const rejectedStoryIds = findOverflowIds(storedRows, winningChanges);
    const acceptedChanges = winningChanges.filter(
      ({ storyId }) => !rejectedStoryIds.includes(storyId),
    );
    await writeChanges(transaction, viewer.id, acceptedChanges);
    await pruneTombstones(transaction, viewer.id);
    return { ...(await listBookmarks(transaction, { viewer })), rejectedStoryIds };
  });
}
