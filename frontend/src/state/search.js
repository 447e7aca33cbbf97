// Search results, and the recent searches kept on the device.
import { z } from 'zod';
import { MINUTE_MS } from '@sarsarti/rules/nepalTime.js';
import { fetchSearchResults } from '../services/api/search.js';
import { usePagedQuery } from './pagedQuery.js';
import { createPersistedStore } from './persistedStore.js';
import { cacheStoryList } from './stories/storyCache.js';

const MAX_RECENT_SEARCHES = 8;

const useSearchHistory = createPersistedStore(
  'search',
  z.object({ texts: z.array(z.string()).catch([]) }),
);

const omitText = (texts, text) =>
  texts.filter((other) => other.toLowerCase() !== text.toLowerCase());

export const useRecentSearches = () => useSearchHistory((history) => history.texts);
export const clearRecentSearches = () => useSearchHistory.setState({ texts: [] });

export function addRecentSearch(text) {
  useSearchHistory.setState(({ texts }) => ({
    texts: [text, ...omitText(texts, text)].slice(0, MAX_RECENT_SEARCHES),
  }));
}

export function removeRecentSearch(text) {
  useSearchHistory.setState(({ texts }) => ({ texts: omitText(texts, text) }));
}

// A story that is edited between two pages can appear on both.
const selectStoryIds = (data) => [...new Set(data.pages.flatMap((page) => page.storyIds))];

/** `data` holds the ids of the loaded results. */
export function useSearchResults({ text, category }) {
  return usePagedQuery({
    queryKey: ['search', text, category],
    fetchPage: (cursor, signal) =>
      cacheStoryList(fetchSearchResults({ q: text, category, cursor }, signal)),
    select: selectStoryIds,
    // Earlier results stay on screen while the reader types; "No stories match" does not.
    placeholderData: (previous) => (previous?.pages[0].storyIds.length > 0 ? previous : undefined),
    gcTime: 5 * MINUTE_MS,
  });
}

export const searchSubject = { stores: [useSearchHistory], clearMemberData: clearRecentSearches };
