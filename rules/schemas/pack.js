// The daily pack, its completions and the streak.
import { z } from 'zod';
import { dateSchema, idSchema, timestampSchema } from './common.js';
import { withMessages } from './messages.js';
import { storySchema } from './story.js';

export const MIN_PACK_SIZE = 5;
export const MAX_PACK_SIZE = 10;

export const packSchema = z.object({
  date: z.iso.date(),
  storyIds: z.array(z.string()).describe('Empty while there are too few stories for a pack.'),
  items: z.array(storySchema),
});

export const packParamsSchema = z.object({ date: dateSchema });
export const completionRequestSchema = z.object({ completedAt: timestampSchema });

export const streakSchema = z.object({
  current: z.int(),
  best: z.int(),
  lastCompletedDate: z.iso.date().nullable(),
  completedDates: z.array(z.iso.date()),
});

export const packRequestSchema = z.object({
  storyIds: z
    .array(idSchema)
    .refine(
      (ids) => ids.length >= MIN_PACK_SIZE && ids.length <= MAX_PACK_SIZE,
      withMessages({ en: `A pack needs ${MIN_PACK_SIZE} to ${MAX_PACK_SIZE} stories.` }),
    )
    .refine(
      (ids) => new Set(ids).size === ids.length,
      withMessages({ en: 'A story can be in a pack only once.' }),
    ),
});

export const deskPackSchema = z.object({
  date: z.iso.date(),
  status: z.enum(['none', 'automatic', 'published']),
  items: z.array(storySchema).describe('The stories that readers get.'),
  suggestedItems: z.array(storySchema),
  completionCount: z.int(),
});
