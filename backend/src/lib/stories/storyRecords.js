// The only code that inserts or updates Story rows, editorial and community alike.
import { randomInt } from 'node:crypto';

// The id is printed on share cards as part of the short link, so it avoids look-alike characters.
const ID_ALPHABET = '23456789abcdefghjkmnpqrstuvwxyz';
const ID_LENGTH = 10;

export const STORY_IMAGES_INCLUDE = { images: { orderBy: { position: 'asc' } } };

function generateStoryId() {
  const pickCharacter = () => ID_ALPHABET[randomInt(ID_ALPHABET.length)];
  return Array.from({ length: ID_LENGTH }, pickCharacter).join('');
}

const toImageRows = (mediaIds) => mediaIds.map((mediaId, position) => ({ mediaId, position }));

export function insertStoryRecord({ db, clock }, { mediaIds = [], ...columns }) {
  return db.story.create({
    data: {
      id: generateStoryId(),
      updatedAt: clock.now(),
      ...columns,
      images: { create: toImageRows(mediaIds) },
    },
    include: STORY_IMAGES_INCLUDE,
  });
}

/** Replaces the images only when `mediaIds` is given. */
export function updateStoryRecord({ db, clock }, id, { mediaIds, ...columns }) {
  return db.story.update({
    where: { id },
    data: {
      ...columns,
      version: { increment: 1 },
      updatedAt: clock.now(),
      images: mediaIds && { deleteMany: {}, create: toImageRows(mediaIds) },
    },
    include: STORY_IMAGES_INCLUDE,
  });
}
