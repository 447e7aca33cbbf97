// The newsroom's view of posts and members, and the word list.
import { z } from 'zod';
import { STATUS_BY_DECISION } from '../moderation.js';
import { countWords } from '../text.js';
import { userSchema } from './account.js';
import {
  allowBlank,
  createListSchema,
  createTextSchema,
  cursorSchema,
  languageSchema,
} from './common.js';
import { withMessages } from './messages.js';
import { postSchema } from './post.js';
import { REPORT_REASONS } from './report.js';

export const MODERATION_VIEWS = ['waiting', 'published', 'rejected', 'removed'];
export const MAX_REASON_LENGTH = 200;
export const MAX_MEMBER_QUERY_LENGTH = 64;

export const deskMemberSchema = userSchema
  .pick({ id: true, displayName: true, avatarUrl: true, role: true, status: true, createdAt: true })
  .extend({
    history: z
      .object({ submitted: z.int(), approved: z.int(), rejected: z.int(), removed: z.int() })
      .describe('Counts that include posts which were since deleted.'),
  });
export const deskMemberListSchema = createListSchema(deskMemberSchema);

export const deskMemberQuerySchema = z.object({
  q: allowBlank(createTextSchema({ max: MAX_MEMBER_QUERY_LENGTH })),
  status: allowBlank(userSchema.shape.status),
  cursor: cursorSchema,
});
export const memberStatusRequestSchema = userSchema.pick({ status: true });

const deskReportSchema = z.object({
  id: z.string(),
  reason: z.enum(REPORT_REASONS),
  note: z.string().nullable(),
  isAboutAuthor: z.boolean(),
  isSettled: z.boolean(),
});

export const deskPostSchema = postSchema.extend({
  language: languageSchema,
  version: z.int(),
  queuedAt: z.iso.datetime().nullable(),
  flags: z.array(z.string()),
  matchedWords: z.array(z.string()),
  reports: z.array(deskReportSchema),
  author: deskMemberSchema,
});
export const deskPostListSchema = createListSchema(deskPostSchema);

export const deskPostQuerySchema = z.object({
  view: z.enum(MODERATION_VIEWS).default('waiting'),
  cursor: cursorSchema,
});

export const decisionRequestSchema = z.object({
  decision: z.enum(Object.keys(STATUS_BY_DECISION)),
  reason: allowBlank(createTextSchema({ max: MAX_REASON_LENGTH })),
  version: z.int().optional().describe('If given, a post that has changed since is not decided.'),
  suspendAuthor: z.boolean().default(false),
});

export const listedWordRequestSchema = z.object({
  text: createTextSchema({ min: 2, max: 60 }).refine(
    (text) => countWords(text) > 0,
    withMessages({ en: 'Enter a word or a phrase.' }),
  ),
});
export const listedWordSchema = z.object({ id: z.string(), text: z.string() });
export const listedWordListSchema = createListSchema(listedWordSchema);
