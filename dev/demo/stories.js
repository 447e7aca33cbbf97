import { toNepalDate } from '@sarsarti/rules/nepalTime.js';
import { claimEditorialImages, storeImage } from '../../backend/src/lib/media/uploads.js';
import {
  insertStoryRecord,
  updateStoryRecord,
} from '../../backend/src/lib/stories/storyRecords.js';
import { renderIllustration } from './illustrations/index.js';
import { DEMO_STORIES } from './stories/catalog.js';

/** Returns a Map from illustration name to media id. */
async function storeIllustrations(services, names) {
  const storeIllustration = async (name) => {
    const buffer = await renderIllustration(name);
    const { imageUrl } = await storeImage(services, { buffer, uploaderId: null });
    const [mediaId] = await claimEditorialImages(services, [imageUrl], 'imageUrls');
    return [name, mediaId];
  };
  return new Map(await Promise.all([...new Set(names)].map(storeIllustration)));
}

function buildTimestamps({ ageMs, correctionNote }, now) {
  return {
    publishedAt: new Date(now - ageMs),
    correctedAt: correctionNote ? new Date(now - ageMs / 2) : null,
  };
}

/** Seeding leaves `updatedAt` exactly `ageMs` after `publishedAt`; any other write moves it. */
function isUnmodified(row, story) {
  return row.status === 'published' && row.updatedAt - row.publishedAt === story.ageMs;
}

async function insertStories(services, stories) {
  const names = stories.flatMap((story) => story.illustrations);
  const mediaIdsByName = await storeIllustrations(services, names);
  for (const story of stories) {
    const { illustrations, ageMs, ...columns } = story;
    await insertStoryRecord(services, {
      ...columns,
      ...buildTimestamps(story, services.clock.now()),
      kind: 'editorial',
      status: 'published',
      mediaIds: illustrations.map((name) => mediaIdsByName.get(name)),
    });
  }
}

async function refreshTimestamps(services, row, story) {
  const now = services.clock.now();
  const isStale = toNepalDate(row.updatedAt) < toNepalDate(now);
  if (isStale && isUnmodified(row, story)) {
    await updateStoryRecord(services, story.id, buildTimestamps(story, now));
  }
}

/**
 * Inserts the demo stories that are missing, and re-dates those that were seeded on an earlier
 * Nepal day and not modified since. No other row is written.
 */
export async function seedStories(services, stories = DEMO_STORIES) {
  // isUnmodified needs `updatedAt` and `publishedAt` to derive from the same instant.
  const now = services.clock.now();
  const fixedClockServices = { ...services, clock: { now: () => now } };

  const rows = await services.db.story.findMany({
    where: { id: { in: stories.map((story) => story.id) } },
    select: { id: true, status: true, publishedAt: true, updatedAt: true },
  });
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const existingStories = stories.filter((story) => rowsById.has(story.id));
  const missingStories = stories.filter((story) => !rowsById.has(story.id));

  await insertStories(fixedClockServices, missingStories);
  for (const story of existingStories) {
    await refreshTimestamps(fixedClockServices, rowsById.get(story.id), story);
  }
}
