// Notifications, and the device registration that routes them.
import { z } from 'zod';
import { allowBlank, createTextSchema, languageSchema } from './common.js';

export const NOTIFICATION_TOPICS = ['breaking', 'pack', 'matches'];
export const THEME_OPTIONS = ['light', 'dark', 'system'];

export const topicsSchema = z.array(z.enum(NOTIFICATION_TOPICS)).max(NOTIFICATION_TOPICS.length);

export const notificationSchema = z.object({
  id: z.string(),
  topic: z.enum(NOTIFICATION_TOPICS),
  targetId: z.string().nullable().describe('The story or match to open.'),
  text: z.record(languageSchema, z.object({ title: z.string(), body: z.string() })),
  createdAt: z.iso.datetime(),
});

export const deviceRequestSchema = z.object({
  pushToken: allowBlank(createTextSchema({ max: 600 })),
  topics: topicsSchema,
  theme: z.enum(THEME_OPTIONS).default('system'),
  language: languageSchema.default('en'),
});
