import { z } from 'zod';
import { cursorSchema, idParamsSchema } from '@sarsarti/rules/schemas/common.js';
import { pollListSchema, pollRequestSchema, pollSchema } from '@sarsarti/rules/schemas/poll.js';
import { createPoll, deletePoll, updatePoll } from '../../lib/polls/pollEditing.js';
import { listPolls } from '../../lib/polls/polls.js';

export const deskPollRoutes = [
  {
    method: 'get',
    path: '/desk/polls',
    summary: 'List scheduled, open and closed polls with their results',
    permission: 'editor',
    query: z.object({ cursor: cursorSchema }),
    response: pollListSchema,
    handle: (services, { query }) => listPolls(services, { cursor: query.cursor }),
  },
  {
    method: 'post',
    path: '/desk/polls',
    summary: 'Publish the poll of a date',
    permission: 'editor',
    body: pollRequestSchema,
    status: 201,
    response: pollSchema,
    handle: (services, { viewer, body }) => createPoll(services, { actor: viewer, ...body }),
  },
  {
    method: 'put',
    path: '/desk/polls/:id',
    summary: 'Change a poll; once it has votes, only its wording',
    permission: 'editor',
    params: idParamsSchema,
    body: pollRequestSchema,
    response: pollSchema,
    handle: (services, { viewer, params, body }) =>
      updatePoll(services, { actor: viewer, id: params.id, ...body }),
  },
  {
    method: 'delete',
    path: '/desk/polls/:id',
    summary: 'Delete a poll and its votes',
    permission: 'editor',
    params: idParamsSchema,
    handle: (services, { viewer, params }) =>
      deletePoll(services, { actor: viewer, id: params.id }),
  },
];
