// Lets a device learn whether its copy of a story is current without downloading the text again.
import { storySchema } from './schemas/story.js';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const REACTION_FIELDS = ['reactionCounts', 'myReaction'];
const CONTENT_FIELDS = Object.keys(storySchema.shape).filter(
  (field) => !REACTION_FIELDS.includes(field),
);

/** Returns the 32-bit FNV-1a hash of every field of `story` except its reactions. */
export function computeStoryChecksum(story) {
  const json = JSON.stringify(CONTENT_FIELDS.map((field) => story[field]));
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < json.length; index += 1) {
    hash = Math.imul(hash ^ json.charCodeAt(index), FNV_PRIME);
  }
  return hash >>> 0;
}

export function toStoryStatus(story) {
  const { id, reactionCounts, myReaction } = story;
  return { id, checksum: computeStoryChecksum(story), reactionCounts, myReaction };
}
