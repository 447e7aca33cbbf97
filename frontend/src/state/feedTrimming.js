// Bounds the memory of a long reading session by dropping the pages far behind the reader.
import { useEffect } from 'react';
import { queryClient } from './queryClient.js';

const MAX_PAGES_BEHIND = 12;
// Each drop remounts the pager, so pages are dropped rarely and several at a time.
const DROPPED_PAGE_COUNT = 6;

function dropDistantPages(queryKey, currentStoryId) {
  const { pages = [], pageParams } = queryClient.getQueryData(queryKey) ?? {};
  const pageIndex = pages.findIndex((page) => page.storyIds.includes(currentStoryId));
  if (pageIndex < MAX_PAGES_BEHIND) return;
  queryClient.setQueryData(queryKey, {
    pages: pages.slice(DROPPED_PAGE_COUNT),
    pageParams: pageParams.slice(DROPPED_PAGE_COUNT),
  });
}

/** A feed that is opened again must start at its newest story. */
function removeIfTrimmed(queryKey) {
  const firstCursor = queryClient.getQueryData(queryKey)?.pageParams[0];
  if (firstCursor) queryClient.removeQueries({ queryKey });
}

/** `queryKey` names the feed's infinite query and must be memoized. */
export function useFeedTrimming(queryKey, currentStoryId) {
  useEffect(() => dropDistantPages(queryKey, currentStoryId), [queryKey, currentStoryId]);
  useEffect(() => () => removeIfTrimmed(queryKey), [queryKey]);
}
