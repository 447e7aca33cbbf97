import { createListSchema, idParamsSchema } from '@sarsarti/rules/schemas/common.js';
import {
  deskStoryQuerySchema,
  deskStorySchema,
  storyRequestSchema,
  storyUpdateSchema,
} from '@sarsarti/rules/schemas/deskStory.js';
import { getDeskStory, listDeskStories } from '../../lib/stories/deskStories.js';
import {
  createStory,
  deleteUnpublishedStory,
  updateStory,
  withdrawStory,
} from '../../lib/stories/storyEditing.js';
import { readIdempotencyKey } from '../../middleware/idempotencyKey.js';

export const deskStoryRoutes = [
  {
    method: 'get',
    path: '/desk/stories',
    summary: 'List or search editorial stories, most recently changed first',
    permission: 'editor',
    query: deskStoryQuerySchema,
    response: createListSchema(deskStorySchema),
    handle: (services, { query }) => listDeskStories(services, query),
  },
  {
    method: 'post',
    path: '/desk/stories',
    summary: 'Draft, schedule or publish a story; an Idempotency-Key header makes it repeatable',
    permission: 'editor',
    body: storyRequestSchema,
    status: 201,
    response: deskStorySchema,
    handle: (services, { viewer, body, request }) =>
      createStory(services, {
        actor: viewer,
        input: body,
        idempotencyKey: readIdempotencyKey(request),
      }),
  },
  {
    method: 'get',
    path: '/desk/stories/:id',
    summary: 'Get an editorial story in any status',
    permission: 'editor',
    params: idParamsSchema,
    response: deskStorySchema,
    handle: (services, { params }) => getDeskStory(services, params),
  },
  {
    method: 'put',
    path: '/desk/stories/:id',
    summary: 'Edit, publish, correct or restore a story, unless it has changed since `version`',
    permission: 'editor',
    params: idParamsSchema,
    body: storyUpdateSchema,
    response: deskStorySchema,
    handle: (services, { viewer, params, body: { version, ...input } }) =>
      updateStory(services, { actor: viewer, id: params.id, version, input }),
  },
  {
    method: 'post',
    path: '/desk/stories/:id/withdrawal',
    summary: 'Withdraw a published story',
    permission: 'editor',
    params: idParamsSchema,
    response: deskStorySchema,
    handle: (services, { viewer, params }) => withdrawStory(services, { actor: viewer, ...params }),
  },
  {
    method: 'delete',
    path: '/desk/stories/:id',
    summary: 'Delete a story that was never published',
    permission: 'editor',
    params: idParamsSchema,
    handle: (services, { viewer, params }) =>
      deleteUnpublishedStory(services, { actor: viewer, ...params }),
  },
];
