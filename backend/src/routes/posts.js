import { z } from 'zod';
import { cursorSchema, idParamsSchema } from '@sarsarti/rules/schemas/common.js';
import { postListSchema, postRequestSchema, postSchema } from '@sarsarti/rules/schemas/post.js';
import { createPost, deletePost, listOwnPosts, resubmitPost } from '../lib/community/posts.js';
import { readIdempotencyKey } from '../middleware/idempotencyKey.js';

export const postRoutes = [
  {
    method: 'post',
    path: '/posts',
    summary: 'Submit a post; a repeated Idempotency-Key header returns the same post',
    permission: 'member',
    body: postRequestSchema,
    status: 201,
    response: postSchema,
    handle: (services, { viewer, body, request }) =>
      createPost(services, { viewer, content: body, idempotencyKey: readIdempotencyKey(request) }),
  },
  {
    method: 'get',
    path: '/posts/mine',
    summary: 'List your own posts, newest first',
    permission: 'account',
    query: z.object({ cursor: cursorSchema }),
    response: postListSchema,
    handle: (services, { viewer, query }) => listOwnPosts(services, { viewer, ...query }),
  },
  {
    method: 'put',
    path: '/posts/:id',
    summary: 'Edit an unpublished post and resubmit it to a moderator',
    permission: 'member',
    params: idParamsSchema,
    body: postRequestSchema,
    response: postSchema,
    handle: (services, { viewer, params, body }) =>
      resubmitPost(services, { viewer, id: params.id, content: body }),
  },
  {
    method: 'delete',
    path: '/posts/:id',
    summary: 'Delete your own post, in any state',
    permission: 'member',
    params: idParamsSchema,
    handle: (services, { viewer, params }) => deletePost(services, { viewer, id: params.id }),
  },
];
