import { REACTION_TYPES } from '@sarsarti/rules/schemas/story.js';
import { DEMO_STORIES } from './stories/catalog.js';

const READER_COUNT = 60;
// An index into REACTION_TYPES per reader, cycled. Likes and loves are the most common.
const TYPE_INDEXES = [0, 1, 0, 0, 1, 0, 2, 0, 1, 0, 0, 1, 0, 4, 0, 1, 0, 0, 1, 0, 0, 1, 0, 3];

/** Adds demo readers and their reactions, once. */
export async function seedReactions({ db, clock }) {
  const createdAt = clock.now();
  const readers = Array.from({ length: READER_COUNT }, (_, index) => ({
    id: `demo-reader-${index + 1}`,
    address: `reader${index + 1}@sarsarti.test`,
    displayName: `Demo Reader ${index + 1}`,
    createdAt,
  }));
  const { count } = await db.user.createMany({ data: readers, skipDuplicates: true });
  if (count < READER_COUNT) return;

  const reactions = DEMO_STORIES.flatMap((story, storyIndex) =>
    readers.slice((storyIndex * 17) % 50).map((reader, readerIndex) => ({
      userId: reader.id,
      storyId: story.id,
      type: REACTION_TYPES[TYPE_INDEXES[readerIndex % TYPE_INDEXES.length]],
      createdAt,
    })),
  );
  await db.reaction.createMany({ data: reactions });
}
