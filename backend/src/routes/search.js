import { searchQuerySchema } from '@sarsarti/rules/schemas/search.js';
import { storyListSchema } from '@sarsarti/rules/schemas/story.js';
import { searchStories } from '../lib/search/storySearch.js';

export const searchRoutes = [
  {
    method: 'get',
    path: '/search',
    summary: 'Search stories in Nepali, Roman Nepali or English; exact matches come first',
    permission: 'public',
    query: searchQuerySchema,
    response: storyListSchema,
    handle: (services, { viewer, query: { q, category, cursor } }) =>
      searchStories(services, { viewer, text: q, category, cursor }),
  },
];
