// The moment at which an editorial story first reaches readers.
import { recordAudit } from '../audit.js';
import { announceBreakingNews } from '../notifications/announcements.js';
import { runInTransaction } from '../transaction.js';
import { updateStoryRecord } from './storyRecords.js';

/**
 * Runs exactly once per editorial story, inside the transaction that first publishes it, whether
 * an editor or the schedule (`actor` is null) does so. Corrections and restorations skip it.
 */
export async function handleFirstPublication(services, { actor, story }) {
  await recordAudit(services, {
    actor,
    action: 'story.publish',
    targetId: story.id,
    label: story.title,
  });
  if (story.isBreaking) await announceBreakingNews(services, story);
}

/** Returns whether a story was due. */
async function publishNextDueStory(services) {
  const now = services.clock.now();
  const [dueStory] = await services.db.$queryRaw`
    SELECT id FROM "Story" WHERE status = 'scheduled' AND "publishedAt" <= ${now}
    ORDER BY "publishedAt" LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED`;
  if (!dueStory) return false;

  // The actual time replaces the due time, so the story is never inserted behind a feed cursor.
  const columns = { status: 'published', publishedAt: now };
  const story = await updateStoryRecord(services, dueStory.id, columns);
  await handleFirstPublication(services, { actor: null, story });
  return true;
}

export async function publishScheduledStories(services) {
  let hasPublished = true;
  while (hasPublished) hasPublished = await runInTransaction(services, publishNextDueStory);
}
