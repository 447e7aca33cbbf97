// The shape of each query that is saved on the device. A saved query that does not match its
// schema, or has none here, is deleted at launch and downloaded again.
import { partialMatchKey } from '@tanstack/react-query';
import { z } from 'zod';
import { RATE_KINDS } from '@sarsarti/rules/rates/catalog.js';
import { calendarIndexSchema, calendarYearSchema } from '@sarsarti/rules/schemas/calendar.js';
import { createListSchema } from '@sarsarti/rules/schemas/common.js';
import { configSchema } from '@sarsarti/rules/schemas/config.js';
import {
  compatibilityOverrideListSchema,
  dailyHoroscopesSchema,
} from '@sarsarti/rules/schemas/horoscope.js';
import { matchListSchema } from '@sarsarti/rules/schemas/match.js';
import { notificationSchema } from '@sarsarti/rules/schemas/notification.js';
import { packSchema } from '@sarsarti/rules/schemas/pack.js';
import { pollListSchema, pollSchema } from '@sarsarti/rules/schemas/poll.js';
import { rateHistorySchema, rateListSchema } from '@sarsarti/rules/schemas/rate.js';
import { storySchema } from '@sarsarti/rules/schemas/story.js';

const closedPollsSchema = z.object({
  pages: z.array(pollListSchema).min(1),
  pageParams: z.array(z.string().nullable()),
});

// The first matching key prefix applies.
const SCHEMAS_BY_KEY_PREFIX = [
  [['story'], storySchema.nullable()],
  [['calendar', 'index'], calendarIndexSchema],
  [['calendar', 'year'], calendarYearSchema],
  [['config'], configSchema],
  [['horoscope', 'overrides'], compatibilityOverrideListSchema],
  [['horoscope', 'readings'], dailyHoroscopesSchema],
  [['matches'], matchListSchema],
  [['notifications'], createListSchema(notificationSchema)],
  [['pack'], packSchema.omit({ items: true })],
  [['polls', 'closed'], closedPollsSchema],
  [['polls', 'open'], pollSchema.nullable()],
  ...RATE_KINDS.map((kind) => [['rates', kind, 'history'], rateHistorySchema]),
  [['rates'], rateListSchema],
];

export function isValidQueryData(queryKey, data) {
  const [, schema] =
    SCHEMAS_BY_KEY_PREFIX.find(([keyPrefix]) => partialMatchKey(queryKey, keyPrefix)) ?? [];
  return schema?.safeParse(data).success ?? false;
}
