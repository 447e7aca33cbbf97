import { z } from 'zod';
import { createListSchema, createTextSchema, dateSchema, idSchema } from './common.js';
import { withMessages } from './messages.js';

export const MIN_POLL_OPTIONS = 2;
export const MAX_POLL_OPTIONS = 8;

const resultSchema = z.int().nullable().describe('Null until the reader votes or the poll closes.');

export const pollSchema = z.object({
  id: z.string(),
  date: z.iso.date(),
  question: z.string(),
  options: z.array(z.object({ id: z.string(), label: z.string(), votes: resultSchema })),
  totalVotes: resultSchema,
  closesAt: z.iso.datetime(),
  hasVoted: z.boolean().describe('For a guest, also true if a member voted from this device.'),
  myOptionId: z.string().nullable(),
});

export const pollListSchema = createListSchema(pollSchema);

export const voteRequestSchema = z.object({ optionId: idSchema });

const areDistinct = (labels) =>
  new Set(labels.map((label) => label.toLowerCase())).size === labels.length;

export const pollRequestSchema = z.object({
  date: dateSchema,
  question: createTextSchema({ max: 200 }),
  options: z
    .array(createTextSchema({ max: 80 }))
    .min(MIN_POLL_OPTIONS)
    .max(MAX_POLL_OPTIONS)
    .refine(areDistinct, withMessages({ en: 'Two options are the same.' })),
});

const splitLines = (text) => text.split('\n').filter((line) => line.trim());

/** The newsroom's form, which takes one option per line. It parses to a poll request. */
export const pollFormSchema = pollRequestSchema.extend({
  options: z.string().transform(splitLines).pipe(pollRequestSchema.shape.options),
});
