// A page of the guest feed, serialized story by story so that a variation of it, such as one
// member's view, serializes only the stories that differ.
import { JsonPayload } from '../jsonPayload.js';

const LIST_START = Buffer.from('{"items":[');
const SEPARATOR = Buffer.from(',');

// Story objects are never mutated, so their identity is a safe key.
const buffersByStory = new WeakMap();

function serializeStory(story) {
  if (!buffersByStory.has(story)) buffersByStory.set(story, Buffer.from(JSON.stringify(story)));
  return buffersByStory.get(story);
}

export class FeedPage {
  #payload;

  /** `cursorTimeMs` is the time in the cursor that led to this page, or Infinity for the first. */
  constructor({ items, nextCursor, cursorTimeMs }) {
    this.items = items;
    this.nextCursor = nextCursor;
    this.cursorTimeMs = cursorTimeMs;
    this.storyIds = items.map((story) => story.id);
    this.authorIds = items.flatMap((story) => story.authorId ?? []);
  }

  /** Whether a story published at `timeMs` could be on this page. */
  coversTime(timeMs) {
    const oldestTimeMs = this.nextCursor ? this.items.at(-1).publishedAt.getTime() : -Infinity;
    return oldestTimeMs <= timeMs && timeMs <= this.cursorTimeMs;
  }

  withItems(items) {
    return new FeedPage({ items, nextCursor: this.nextCursor, cursorTimeMs: this.cursorTimeMs });
  }

  get payload() {
    this.#payload ??= new JsonPayload(this.#serialize());
    return this.#payload;
  }

  #serialize() {
    const parts = [LIST_START];
    for (const story of this.items) {
      if (parts.length > 1) parts.push(SEPARATOR);
      parts.push(serializeStory(story));
    }
    parts.push(Buffer.from(`],"nextCursor":${JSON.stringify(this.nextCursor)}}`));
    return Buffer.concat(parts);
  }
}
