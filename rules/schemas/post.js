// A community post: what its author submits, and what My posts lists.
import { z } from 'zod';
import {
  allowBlank,
  createIntegerSchema,
  createListSchema,
  createTextSchema,
  dateSchema,
} from './common.js';
import { withMessages } from './messages.js';
import { POST_TYPES, STORY_CATEGORIES } from './story.js';

const POST_STATUSES = ['pending', 'published', 'rejected', 'removed'];
export const OCCASIONS = ['achievement', 'wedding', 'milestone', 'other'];

export const POST_TEXT_LIMITS = {
  name: { max: 60 },
  place: { max: 60 },
  message: { max: 300 },
  title: { min: 10, max: 120 },
  summary: { min: 30, max: 600 },
};
const MAX_AGE = 130;

const createFieldSchema = (name) => createTextSchema(POST_TEXT_LIMITS[name]);

const imageUrlSchema = z
  .string()
  .max(2000)
  .refine(Boolean, withMessages({ en: 'Add a photo.', ne: 'एउटा तस्बिर राख्नुहोस्।' }));

function createTypeSchema(type, fields) {
  return z.object({ type: z.literal(type), fields: z.object(fields), imageUrl: imageUrlSchema });
}

export const postRequestSchema = z.discriminatedUnion('type', [
  createTypeSchema('condolence', {
    name: createFieldSchema('name'),
    age: allowBlank(createIntegerSchema({ min: 0, max: MAX_AGE })),
    dateOfPassing: dateSchema,
    place: createFieldSchema('place'),
    message: createFieldSchema('message'),
  }),
  createTypeSchema('congratulations', {
    name: createFieldSchema('name'),
    occasion: z.enum(OCCASIONS),
    message: createFieldSchema('message'),
  }),
  createTypeSchema('brief_news', {
    title: createFieldSchema('title'),
    summary: createFieldSchema('summary'),
  }).extend({ category: z.enum(STORY_CATEGORIES) }),
]);

/** Returns postRequestSchema with the rule that depends on `today`, the date in Nepal. */
export function createDatedPostSchema(today) {
  return postRequestSchema.refine(
    (post) => post.type !== 'condolence' || post.fields.dateOfPassing <= today,
    withMessages({ en: 'This date is in the future.', ne: 'यो मिति आउन बाँकी छ।' }, [
      'fields',
      'dateOfPassing',
    ]),
  );
}

/** Returns the title, summary and category of the story that `post` becomes. */
export function getStoryContent({ fields, category }) {
  return {
    title: (fields.title ?? fields.name).replace(/\s+/g, ' '),
    summary: fields.summary ?? fields.message,
    category: category ?? 'community',
  };
}

export const postSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  type: z.enum(POST_TYPES),
  fields: z.record(z.string(), z.unknown()),
  imageUrl: z
    .string()
    .describe('Unless the post is published, a signed URL that lasts a day or two.'),
  category: z.enum(STORY_CATEGORIES).nullable(),
  status: z.enum(POST_STATUSES),
  reason: z.string().nullable().describe('Why the post was rejected or removed.'),
  storyId: z.string().nullable(),
  createdAt: z.iso.datetime(),
});

export const postListSchema = createListSchema(postSchema);
