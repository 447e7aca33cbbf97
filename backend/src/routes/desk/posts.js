import { z } from 'zod';
import { idParamsSchema } from '@sarsarti/rules/schemas/common.js';
import {
  decisionRequestSchema,
  deskPostListSchema,
  deskPostQuerySchema,
  deskPostSchema,
  listedWordListSchema,
  listedWordRequestSchema,
  listedWordSchema,
} from '@sarsarti/rules/schemas/moderation.js';
import { decidePost } from '../../lib/community/decisions.js';
import { countWaitingPosts, listDeskPosts } from '../../lib/community/moderationQueue.js';
import { addWord, listWords, removeWord } from '../../lib/community/wordList.js';
import { toSinglePage } from '../../lib/pagination.js';

export const deskPostRoutes = [
  {
    method: 'get',
    path: '/desk/posts',
    summary: 'List the most urgent waiting posts, or posts by status',
    permission: 'staff',
    query: deskPostQuerySchema,
    response: deskPostListSchema,
    handle: (services, { query }) => listDeskPosts(services, query),
  },
  {
    method: 'get',
    path: '/desk/posts/waiting-count',
    summary: 'Count the posts that wait for a moderator',
    permission: 'staff',
    response: z.object({ count: z.int() }),
    handle: async (services) => ({ count: await countWaitingPosts(services) }),
  },
  {
    method: 'post',
    path: '/desk/posts/:id/decision',
    summary: 'Approve, reject, remove or restore a post',
    permission: 'staff',
    params: idParamsSchema,
    body: decisionRequestSchema,
    response: deskPostSchema,
    handle: (services, { viewer, params, body }) =>
      decidePost(services, { actor: viewer, id: params.id, ...body }),
  },
  {
    method: 'get',
    path: '/desk/words',
    summary: 'List the words that hold a post for review',
    permission: 'staff',
    response: listedWordListSchema,
    handle: async (services) => toSinglePage(await listWords(services)),
  },
  {
    method: 'post',
    path: '/desk/words',
    summary: 'Add a word or phrase to the word list',
    permission: 'staff',
    body: listedWordRequestSchema,
    status: 201,
    response: listedWordSchema,
    handle: (services, { viewer, body }) => addWord(services, { actor: viewer, ...body }),
  },
  {
    method: 'delete',
    path: '/desk/words/:id',
    summary: 'Remove an entry from the word list',
    permission: 'staff',
    params: idParamsSchema,
    handle: (services, { viewer, params }) => removeWord(services, { actor: viewer, ...params }),
  },
];
