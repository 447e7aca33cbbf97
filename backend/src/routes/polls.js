import { z } from 'zod';
import { cursorSchema, idParamsSchema } from '@sarsarti/rules/schemas/common.js';
import { pollListSchema, pollSchema, voteRequestSchema } from '@sarsarti/rules/schemas/poll.js';
import { getTodayPoll, listClosedPolls } from '../lib/polls/polls.js';
import { castVote } from '../lib/polls/votes.js';

export const pollRoutes = [
  {
    method: 'get',
    path: '/polls/today',
    summary: "Get today's poll; its results are withheld until the reader votes",
    permission: 'public',
    response: pollSchema,
    handle: (services, { viewer, deviceId }) =>
      getTodayPoll(services, { voter: { viewer, deviceId } }),
  },
  {
    method: 'get',
    path: '/polls',
    summary: 'List closed polls with their results, latest first',
    permission: 'public',
    query: z.object({ cursor: cursorSchema }),
    response: pollListSchema,
    handle: (services, { viewer, deviceId, query }) =>
      listClosedPolls(services, { voter: { viewer, deviceId }, cursor: query.cursor }),
  },
  {
    method: 'post',
    path: '/polls/:id/vote',
    summary: 'Vote once in an open poll',
    permission: 'reader',
    params: idParamsSchema,
    body: voteRequestSchema,
    response: pollSchema,
    handle: (services, { viewer, deviceId, params, body }) =>
      castVote(services, {
        voter: { viewer, deviceId },
        pollId: params.id,
        optionId: body.optionId,
      }),
  },
];
