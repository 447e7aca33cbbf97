// The newsroom's overview of the day.
import { z } from 'zod';
import { matchSchema } from './match.js';
import { deskPackSchema } from './pack.js';
import { rateStatusSchema } from './rate.js';
import { sourceSchema } from './source.js';

export const ACTIVITY_KINDS = ['reactions', 'votes', 'packCompletions'];

const dayStatusSchema = z.object({
  date: z.iso.date(),
  packStatus: deskPackSchema.shape.status,
  pollQuestion: z.string().nullable(),
  horoscopeSignCount: z.int(),
  rates: z.array(rateStatusSchema),
});

const calendarStatusSchema = z.object({
  year: z.int(),
  startsOn: z.iso.date(),
  isConfirmed: z.boolean(),
  eventCount: z.int(),
});

const dayActivitySchema = z.object({
  date: z.iso.date(),
  ...Object.fromEntries(ACTIVITY_KINDS.map((kind) => [kind, z.int()])),
});

const editorialOverviewSchema = z.object({
  today: dayStatusSchema,
  tomorrow: dayStatusSchema,
  publishedStoryCount: z.int(),
  waitingWireItemCount: z.int(),
  calendar: calendarStatusSchema
    .nullable()
    .describe('The current BS year while it is incomplete, or else the next one once it is near.'),
  failingSources: z.array(
    sourceSchema.pick({ id: true, kind: true, name: true, lastSuccessAt: true }),
  ),
  liveMatches: z.array(matchSchema),
  activity: z.array(dayActivitySchema).describe('The last seven days, oldest first.'),
});

export const overviewSchema = z.object({
  date: z.iso.date(),
  bsDate: z.object({ year: z.int(), month: z.int(), day: z.int() }).nullable(),
  waitingPostCount: z.int(),
  editorial: editorialOverviewSchema.nullable().describe('Null for a moderator.'),
});
