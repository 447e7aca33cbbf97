// Serves the feed from cached guest pages. A member's blocks and reactions are read on every
// request and applied to a copy, so they never enter the cache.
import { isDeepStrictEqual } from 'node:util';
import { decodeCursor } from '../pagination.js';
import { getFeedPage } from './feed.js';
import { FeedPage } from './feedPage.js';
import { personalizePage } from './memberFeed.js';
import { serializeReactionCounts } from './visibleStories.js';

async function loadGuestPage(services, query) {
  const page = await getFeedPage(services, { ...query, viewer: null });
  const cursorTimeMs = query.cursor ? decodeCursor(query.cursor).timestamp.getTime() : Infinity;
  return new FeedPage({ ...page, cursorTimeMs });
}

async function reloadCounts({ db }, page) {
  const rows = await db.$queryRaw`
    SELECT * FROM "ReactionCount" WHERE "storyId" = ANY(${page.storyIds}::text[])`;
  const updateCounts = (story) => {
    const reactionCounts = serializeReactionCounts(rows.find((row) => row.storyId === story.id));
    return isDeepStrictEqual(reactionCounts, story.reactionCounts)
      ? story
      : { ...story, reactionCounts };
  };
  return page.withItems(page.items.map(updateCounts));
}

/** Returns a page of the feed as a JsonPayload. */
export async function getFeedPayload(services, { viewer, query }) {
  const page = await services.feedCache.getPage(
    `${query.category}:${query.language}:${query.cursor}`,
    {
      loadPage: () => loadGuestPage(services, query),
      reloadCounts: (stalePage) => reloadCounts(services, stalePage),
    },
  );
  return (viewer ? await personalizePage(services, { viewer, page }) : page).payload;
}
