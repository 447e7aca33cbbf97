// A story as readers receive it, and the feed's query.
import { z } from 'zod';
import {
  allowBlank,
  createListSchema,
  cursorSchema,
  idSchema,
  LANGUAGES,
  languageSchema,
  timestampSchema,
} from './common.js';

export const MAX_SUMMARY_WORDS = 60;
export const MAX_STORY_IDS = 100;

export const NEWS_CATEGORIES = [
  'national',
  'international',
  'politics',
  'sports',
  'photography',
  'world',
];
export const STORY_CATEGORIES = [...NEWS_CATEGORIES, 'community'];
export const FEED_CATEGORIES = ['all', ...STORY_CATEGORIES];
export const REACTION_TYPES = ['like', 'love', 'haha', 'angry', 'sad'];
export const POST_TYPES = ['condolence', 'congratulations', 'brief_news'];

export const storySchema = z.object({
  id: z.string(),
  kind: z.enum(['editorial', 'community']),
  category: z.enum(STORY_CATEGORIES),
  language: languageSchema,
  title: z.string(),
  summary: z.string(),
  body: z.string().nullable(),
  imageUrls: z.array(z.string()),
  imagePlaceholders: z.array(z.string()).describe('A base64 ThumbHash for each of imageUrls.'),
  photoCredit: z.string().nullable(),
  sourceName: z.string().nullable(),
  sourceUrl: z.string().nullable(),
  authorId: z.string().nullable(),
  authorName: z.string().nullable(),
  postId: z.string().nullable(),
  postType: z.enum(POST_TYPES).nullable(),
  postFields: z.record(z.string(), z.unknown()).nullable(),
  publishedAt: z.iso.datetime(),
  correctedAt: z.iso.datetime().nullable(),
  correctionNote: z.string().nullable(),
  reactionCounts: z.object(Object.fromEntries(REACTION_TYPES.map((type) => [type, z.int()]))),
  myReaction: z.enum(REACTION_TYPES).nullable(),
});

export const storyListSchema = createListSchema(storySchema);

export const categoryFilterSchema = allowBlank(z.enum(FEED_CATEGORIES));

export const feedQuerySchema = z.object({
  category: categoryFilterSchema,
  language: allowBlank(z.enum([...LANGUAGES, 'both'])),
  cursor: cursorSchema,
});

export const newStoryCountQuerySchema = feedQuerySchema
  .omit({ cursor: true })
  .extend({ since: timestampSchema });

export const storyIdsQuerySchema = z.object({
  ids: z
    .string()
    .transform((ids) => ids.split(','))
    .pipe(z.array(idSchema).max(MAX_STORY_IDS))
    .describe('Comma-separated story ids.'),
});

export const reactionRequestSchema = z.object({ type: z.enum(REACTION_TYPES).nullable() });
export const reactionSchema = storySchema.pick({ reactionCounts: true, myReaction: true });

export const storyStatusListSchema = createListSchema(
  reactionSchema.extend({
    id: z.string(),
    checksum: z.int().describe('Changes with any field of the story except its reactions.'),
  }),
);

/** Whether `story` is about a person, as a condolence or congratulations post is. */
export const isTribute = (story) => ['condolence', 'congratulations'].includes(story.postType);
