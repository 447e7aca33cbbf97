// A news feed or rate source that the server polls.
import { z } from 'zod';
import { allowBlank, createIntegerSchema, httpUrlSchema } from './common.js';
import { newsCategorySchema, sourceNameSchema } from './deskStory.js';

export const DEFAULT_POLL_INTERVAL_MINUTES = 30;

const sourceKindSchema = z.enum(['feed', 'rates']);

export const sourceRequestSchema = z.object({
  kind: sourceKindSchema,
  name: sourceNameSchema,
  url: httpUrlSchema,
  category: allowBlank(newsCategorySchema),
  intervalMinutes: createIntegerSchema({ min: 5, max: 24 * 60 }).default(
    DEFAULT_POLL_INTERVAL_MINUTES,
  ),
  isEnabled: z.boolean().default(true),
});

export const sourceSchema = z.object({
  id: z.string(),
  kind: sourceKindSchema,
  name: z.string(),
  url: z.string(),
  category: newsCategorySchema.nullable(),
  intervalMinutes: z.int(),
  isEnabled: z.boolean(),
  failureCount: z.int(),
  lastError: z.string().nullable(),
  lastPolledAt: z.iso.datetime().nullable(),
  lastSuccessAt: z.iso.datetime().nullable(),
  nextPollAt: z.iso.datetime(),
});
