// An editorial story as the newsroom writes and reads it.
import { z } from 'zod';
import {
  allowBlank,
  createTextSchema,
  cursorSchema,
  httpUrlSchema,
  languageSchema,
  timestampSchema,
} from './common.js';
import { MAX_SUMMARY_WORDS, NEWS_CATEGORIES, storySchema } from './story.js';

export const MAX_TITLE_LENGTH = 200;
export const MAX_SUMMARY_LENGTH = 700;
export const MAX_SOURCE_NAME_LENGTH = 80;
export const MAX_STORY_IMAGES = 10;
const STORY_STATUSES = ['draft', 'scheduled', 'published', 'withdrawn'];

// Changing one of these after publication marks the story as corrected.
export const CORRECTABLE_FIELDS = ['title', 'summary', 'body', 'correctionNote'];

// A draft may be incomplete.
const REQUIRED_FIELDS_BY_STATUS = {
  draft: [],
  scheduled: ['summary', 'sourceName', 'scheduledAt'],
  published: ['summary', 'sourceName'],
};

// A pasted headline may contain line breaks.
export const titleSchema = createTextSchema({ max: MAX_TITLE_LENGTH }).overwrite((title) =>
  title.replace(/\s+/g, ' '),
);
export const summarySchema = createTextSchema({
  max: MAX_SUMMARY_LENGTH,
  maxWords: MAX_SUMMARY_WORDS,
});
export const sourceNameSchema = createTextSchema({ max: MAX_SOURCE_NAME_LENGTH });
export const newsCategorySchema = z.enum(NEWS_CATEGORIES);

const versionSchema = z.int32().min(1).describe('The version that the editor last loaded.');

export const storyRequestSchema = z
  .object({
    title: titleSchema,
    summary: allowBlank(summarySchema),
    body: allowBlank(createTextSchema({ max: 10_000 })),
    category: newsCategorySchema,
    language: languageSchema,
    sourceName: allowBlank(sourceNameSchema),
    sourceUrl: allowBlank(httpUrlSchema),
    imageUrls: z.array(z.string().max(2000)).max(MAX_STORY_IMAGES).default([]),
    photoCredit: allowBlank(createTextSchema({ max: 120 })),
    isBreaking: z.boolean().default(false),
    correctionNote: allowBlank(createTextSchema({ max: 300 })),
    status: z.enum(Object.keys(REQUIRED_FIELDS_BY_STATUS)),
    scheduledAt: allowBlank(timestampSchema),
  })
  .superRefine((story, context) => {
    for (const field of REQUIRED_FIELDS_BY_STATUS[story.status]) {
      if (story[field] !== null) continue;
      context.addIssue({
        code: 'too_small',
        origin: 'string',
        minimum: 1,
        input: '',
        path: [field],
      });
    }
  });

export const storyUpdateSchema = storyRequestSchema.safeExtend({ version: versionSchema });

export const deskStoryQuerySchema = z.object({
  q: allowBlank(createTextSchema({ max: 100 })),
  status: allowBlank(z.enum(STORY_STATUSES)),
  cursor: cursorSchema,
});

export const deskStorySchema = storySchema
  .pick({
    id: true,
    kind: true,
    category: true,
    language: true,
    title: true,
    summary: true,
    body: true,
    imageUrls: true,
    photoCredit: true,
    sourceName: true,
    sourceUrl: true,
    correctedAt: true,
    correctionNote: true,
  })
  .extend({
    status: z.enum(STORY_STATUSES),
    isBreaking: z.boolean(),
    scheduledAt: z.iso.datetime().nullable(),
    publishedAt: z.iso.datetime().nullable(),
    updatedAt: z.iso.datetime(),
    version: z.int(),
  });
