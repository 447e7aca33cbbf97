import { idParamsSchema } from '@sarsarti/rules/schemas/common.js';
import { feedQuerySchema, storyListSchema, storySchema } from '@sarsarti/rules/schemas/story.js';
import { getFeedPage } from '../lib/stories/feed.js';
import { getVisibleStory } from '../lib/stories/visibleStories.js';

export const storyRoutes = [
  {
    method: 'get',
    path: '/feed',
    summary: 'List stories, newest first',
    permission: 'public',
    query: feedQuerySchema,
    response: storyListSchema,
    handle: (services, { viewer, query }) => getFeedPage(services, { viewer, ...query }),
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
];
