// Story and image fixtures.
import sharp from 'sharp';
import { claimEditorialImages, storeImage } from '../../backend/src/lib/media/uploads.js';
import { insertStoryRecord } from '../../backend/src/lib/stories/storyRecords.js';

/** A valid body for POST /desk/stories. */
export const STORY_REQUEST = {
  title: 'Airport closed by fog',
  summary: 'Flights resume at noon.',
  category: 'national',
  language: 'en',
  sourceName: 'Sarsarti desk',
  status: 'published',
};

/** Returns a sharp pipeline for a solid-colour image. */
export function createImage({ width = 1200, height = 800, background = 'steelblue' } = {}) {
  return sharp({ create: { width, height, background, channels: 3 } });
}

/** Stores an editorial image and returns its media id. */
export async function insertEditorialImage({ services }, imageOptions) {
  const buffer = await createImage(imageOptions).jpeg().toBuffer();
  const { id, imageUrl } = await storeImage(services, { buffer, uploaderId: null });
  await claimEditorialImages(services, [imageUrl], 'imageUrls');
  return id;
}

/** Inserts a published story one second after the previous one. `columns` overrides any column. */
export function insertStory({ services, clock }, columns) {
  clock.advance(1000);
  return insertStoryRecord(services, {
    kind: 'editorial',
    status: 'published',
    category: 'national',
    language: 'en',
    title: 'New bridge opens over the Trishuli',
    summary: 'The crossing cuts two hours from the walk to the nearest market.',
    sourceName: 'Sarsarti desk',
    publishedAt: clock.now(),
    ...columns,
  });
}

/** Inserts "Story 1" to "Story N" and returns them in feed order, with "Story 1" the newest. */
export async function insertStories(server, count, columns) {
  const stories = [];
  for (let number = count; number >= 1; number -= 1) {
    stories.unshift(await insertStory(server, { title: `Story ${number}`, ...columns }));
  }
  return stories;
}
