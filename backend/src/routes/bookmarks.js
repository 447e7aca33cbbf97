import {
  bookmarkChangesRequestSchema,
  bookmarkChangesResultSchema,
  bookmarkListSchema,
  MAX_BOOKMARK_COUNT,
} from '@sarsarti/rules/schemas/bookmark.js';
import { applyBookmarkChanges, listBookmarks } from '../lib/bookmarks.js';

export const bookmarkRoutes = [
  {
    method: 'get',
    path: '/bookmarks',
    summary: 'List the saved stories, newest first',
    permission: 'account',
    response: bookmarkListSchema,
    handle: (services, { viewer }) => listBookmarks(services, { viewer }),
  },
  {
    method: 'patch',
    path: '/bookmarks',
    summary: `Save and unsave stories; the list holds at most ${MAX_BOOKMARK_COUNT}`,
    permission: 'member',
    body: bookmarkChangesRequestSchema,
    response: bookmarkChangesResultSchema,
    handle: (services, { viewer, body }) => applyBookmarkChanges(services, { viewer, ...body }),
  },
];
