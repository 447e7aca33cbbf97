// The only code that inserts or updates Story rows, editorial and community alike.
import { randomInt } from 'node:crypto';
import { buildStoryLexemes } from '../search/lexemes.js';
import { runInTransaction } from '../transaction.js';

// The id is printed on share cards as part of the short link, so it avoids look-alike characters.
const ID_ALPHABET = '23456789abcdefghjkmnpqrstuvwxyz';
const ID_LENGTH = 10;

export const STORY_IMAGES_INCLUDE = { images: { orderBy: { position: 'asc' } } };

function generateStoryId() {
  const pickCharacter = () => ID_ALPHABET[randomInt(ID_ALPHABET.length)];
  return Array.from({ length: ID_LENGTH }, pickCharacter).join('');
}

const toImageRows = (mediaIds) => mediaIds.map((mediaId, position) => ({ mediaId, position }));

/** Runs `writeRow(db)` and indexes the row that it returns, in one transaction. */
function writeIndexedStory(services, writeRow) {
  return runInTransaction(services, async ({ db }) => {
    const story = await writeRow(db);
    await db.$executeRaw`
      UPDATE "Story" SET "searchVector" = array_to_tsvector(${buildStoryLexemes(story)}::text[])
      WHERE id = ${story.id}`;
    return story;
  });
}

export function insertStoryRecord(services, { mediaIds = [], ...columns }) {
  return writeIndexedStory(services, (db) =>
    db.story.create({
      data: {
        id: generateStoryId(),
        updatedAt: services.clock.now(),
        ...columns,
        images: { create: toImageRows(mediaIds) },
      },
      include: STORY_IMAGES_INCLUDE,
    }),
  );
}

/** Replaces the images only when `mediaIds` is given. */
export function updateStoryRecord(services, id, { mediaIds, ...columns }) {
  return writeIndexedStory(services, (db) =>
    db.story.update({
      where: { id },
      data: {
        ...columns,
        version: { increment: 1 },
        updatedAt: services.clock.now(),
        images: mediaIds && { deleteMany: {}, create: toImageRows(mediaIds) },
      },
      include: STORY_IMAGES_INCLUDE,
    }),
  );
}
