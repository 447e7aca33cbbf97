// The wire: drafts made from the items of news feeds.
import { z } from 'zod';
import { allowBlank, cursorSchema, languageSchema } from './common.js';
import { newsCategorySchema, sourceNameSchema, summarySchema, titleSchema } from './deskStory.js';
import { createImportResultSchema, importQuerySchema } from './imports.js';

export const MAX_FEED_BYTES = 5 * 1024 * 1024;
export const MAX_FEED_ITEMS = 500;

const wireDraftSchema = z.object({
  title: z.string(),
  summary: z.string(),
  category: newsCategorySchema,
  language: languageSchema,
  sourceName: z.string(),
  sourceUrl: z.string().nullable(),
  imageUrl: z.string().nullable().describe('The URL of the picture in the feed.'),
  publishedAt: z.iso.datetime().nullable(),
});

export const wireItemSchema = wireDraftSchema.extend({
  id: z.string(),
  storedImageUrl: z.string().nullable().describe('The copy of the picture, once downloaded.'),
  imageError: z.string().nullable(),
  receivedAt: z.iso.datetime(),
});

export const wireQuerySchema = z.object({ cursor: cursorSchema });

/** An omitted field keeps the item's value. */
export const wireAcceptanceSchema = z.object({
  status: z.enum(['draft', 'published']),
  title: titleSchema.optional(),
  summary: summarySchema.optional(),
  category: newsCategorySchema.optional(),
  includesImage: z.boolean().default(true),
});

export const feedImportQuerySchema = importQuerySchema.extend({
  sourceName: allowBlank(sourceNameSchema).describe('Replaces the title of the feed.'),
});

export const feedImportResultSchema = createImportResultSchema(
  wireDraftSchema.extend({ row: z.int(), isDuplicate: z.boolean() }),
);
