import { z } from 'zod';
import { idParamsSchema } from '@sarsarti/rules/schemas/common.js';
import {
  feedQuerySchema,
  newStoryCountQuerySchema,
  reactionRequestSchema,
  reactionSchema,
  storyIdsQuerySchema,
  storyListSchema,
  storySchema,
  storyStatusListSchema,
} from '@sarsarti/rules/schemas/story.js';
import { toStoryStatus } from '@sarsarti/rules/storyChecksum.js';
import { toSinglePage } from '../lib/pagination.js';
import { getFeedPayload } from '../lib/stories/cachedFeed.js';
import { countNewStories } from '../lib/stories/feed.js';
import { setReaction } from '../lib/stories/reactions.js';
import { findVisibleStoriesByIds, getVisibleStory } from '../lib/stories/visibleStories.js';

export const storyRoutes = [
  {
    method: 'get',
    path: '/feed',
    summary: 'List stories, newest first',
    permission: 'public',
    query: feedQuerySchema,
    response: storyListSchema,
    handle: (services, { viewer, query }) => getFeedPayload(services, { viewer, query }),
  },
  {
    method: 'get',
    path: '/feed/new-count',
    summary: 'Count the stories published after a time, up to one page',
    permission: 'public',
    query: newStoryCountQuerySchema,
    response: z.object({ count: z.int() }),
    handle: (services, { viewer, query }) => countNewStories(services, { viewer, ...query }),
  },
  {
    method: 'get',
    path: '/stories',
    summary: 'Get stories by id; those that are unavailable are omitted',
    permission: 'public',
    query: storyIdsQuerySchema,
    response: storyListSchema,
    handle: async (services, { viewer, query }) =>
      toSinglePage(await findVisibleStoriesByIds(services, { viewer, ids: query.ids })),
  },
  {
    method: 'get',
    path: '/story-statuses',
    summary: 'Get the checksums and reactions of stories; those that are unavailable are omitted',
    permission: 'public',
    query: storyIdsQuerySchema,
    response: storyStatusListSchema,
    async handle(services, { viewer, query }) {
      const stories = await findVisibleStoriesByIds(services, { viewer, ids: query.ids });
      return toSinglePage(stories.map(toStoryStatus));
    },
  },
  {
    method: 'get',
    path: '/stories/:id',
    summary: 'Get a story',
    permission: 'public',
    params: idParamsSchema,
    response: storySchema,
    handle: (services, { viewer, params }) => getVisibleStory(services, { viewer, id: params.id }),
  },
  {
    method: 'put',
    path: '/stories/:id/reaction',
    summary: 'Set or clear the reaction to a story',
    permission: 'member',
    params: idParamsSchema,
    body: reactionRequestSchema,
    response: reactionSchema,
    handle: (services, { viewer, params, body }) =>
      setReaction(services, { viewer, storyId: params.id, type: body.type }),
  },
];
