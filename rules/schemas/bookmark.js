// A member's reading list, and the changes that a device sends to it.
import { z } from 'zod';
import { createListSchema, idSchema, timestampSchema } from './common.js';

export const MAX_BOOKMARK_COUNT = 500;
export const MAX_BOOKMARK_CHANGES = 500;

const bookmarkSchema = z.object({ storyId: z.string(), savedAt: z.iso.datetime() });

export const bookmarkChangeSchema = z.object({
  storyId: idSchema,
  savedAt: timestampSchema.nullable().describe('Orders the list. Null removes the bookmark.'),
  changedAt: timestampSchema.describe('The latest change to a story wins.'),
});

export const bookmarkChangesRequestSchema = z.object({
  changes: z.array(bookmarkChangeSchema).max(MAX_BOOKMARK_CHANGES),
});

export const bookmarkListSchema = createListSchema(bookmarkSchema).extend({
  syncedAt: z.iso.datetime().describe('A change at or after this time overrides this list.'),
});

export const bookmarkChangesResultSchema = bookmarkListSchema.extend({
  rejectedStoryIds: z.array(z.string()).describe('Not saved, because the list is full.'),
});
