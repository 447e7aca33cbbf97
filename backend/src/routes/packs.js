import {
  completionRequestSchema,
  packParamsSchema,
  packSchema,
  streakSchema,
} from '@sarsarti/rules/schemas/pack.js';
import { completePack, getStreak } from '../lib/packs/completions.js';
import { getTodayPackWithStories } from '../lib/packs/todayPack.js';

export const packRoutes = [
  {
    method: 'get',
    path: '/packs/today',
    summary: "Get today's pack",
    permission: 'public',
    response: packSchema,
    handle: (services, { viewer }) => getTodayPackWithStories(services, { viewer }),
  },
  {
    method: 'put',
    path: '/packs/:date/completion',
    summary: 'Record that the reader finished a pack',
    permission: 'reader',
    params: packParamsSchema,
    body: completionRequestSchema,
    response: streakSchema,
    handle: (services, { viewer, deviceId, params, body }) =>
      completePack(services, { viewer, deviceId, ...params, ...body }),
  },
  {
    method: 'get',
    path: '/streak',
    summary: "Get the reader's streak; a guest must send X-Device-Id",
    permission: 'public',
    response: streakSchema,
    handle: (services, { viewer, deviceId }) => getStreak(services, { viewer, deviceId }),
  },
];
