// Reports and blocks.
import { z } from 'zod';
import { allowBlank, createListSchema, createTextSchema, idSchema } from './common.js';

export const REPORT_REASONS = ['spam', 'harassment', 'hate', 'violence', 'misinformation', 'other'];
export const MAX_REPORT_NOTE_LENGTH = 200;

export const reportRequestSchema = z.object({
  postId: idSchema,
  reason: z.enum(REPORT_REASONS),
  note: allowBlank(createTextSchema({ max: MAX_REPORT_NOTE_LENGTH })),
  isAboutAuthor: z.boolean().default(false),
});

export const reportStatusSchema = z.object({ postId: z.string(), isReported: z.boolean() });

export const blockedAccountSchema = z.object({ id: z.string(), displayName: z.string() });
export const blockedAccountListSchema = createListSchema(blockedAccountSchema);
