// The feed's pages, with the stories kept on the device as its fallback.
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { MINUTE_MS } from '@sarsarti/rules/nepalTime.js';
import { fetchFeedPage, fetchNewStoryCount } from '../services/api/stories.js';
import { useFeedTrimming } from './feedTrimming.js';
import { queryClient } from './queryClient.js';
import { getMember } from './session.js';
import { evictUnusedStories, getRetainedIds, retainStories } from './stories/offlineStories.js';
import { cacheStoryList, getCachedStory, useVisibleStoryIds } from './stories/storyCache.js';
import { showErrorToast } from './toasts.js';

const OFFLINE_CARD_COUNT = 50;

const removeDuplicates = (ids) => [...new Set(ids)];
const getSortKey = (story) => `${story.publishedAt}${story.id}`;

function getStoriesNewestFirst(ids) {
  const stories = removeDuplicates(ids).map(getCachedStory).filter(Boolean);
  return stories.sort((left, right) => (getSortKey(left) < getSortKey(right) ? 1 : -1));
}

// The device keeps the last cards loaded, and also the newest, which open the next launch.
function retainFeedStories(storyIds) {
  const newestStories = getStoriesNewestFirst([...storyIds, ...getRetainedIds('feedNewest')]);
  const recentIds = removeDuplicates([...storyIds, ...getRetainedIds('feedRecent')]);
  retainStories(
    'feedNewest',
    newestStories.slice(0, OFFLINE_CARD_COUNT).map((story) => story.id),
  );
  retainStories('feedRecent', recentIds.slice(0, OFFLINE_CARD_COUNT));
}

function matchesFilter(story, { category, language }) {
  const storyCategories = ['all', story.category, story.kind === 'community' && 'community'];
  return storyCategories.includes(category) && ['both', story.language].includes(language);
}

function getOfflineIds(filter) {
  return getStoriesNewestFirst([...getRetainedIds('feedNewest'), ...getRetainedIds('feedRecent')])
    .filter((story) => matchesFilter(story, filter))
    .map((story) => story.id);
}

async function loadPage(filter, cursor) {
  const page = await cacheStoryList(fetchFeedPage({ ...filter, cursor }));
  // A page arrives during a swipe, so each of these gets a task of its own.
  setTimeout(() => retainFeedStories(page.storyIds));
  setTimeout(evictUnusedStories);
  return page;
}

/**
 * `filter` is `{ category, language }` and must not change while the caller is mounted.
 * `currentStoryId` is the story being read, or null at the top. The offline list stays on screen
 * while the server's list lacks that story, so a reconnection never moves the reader.
 */
export function useFeed(filter, currentStoryId) {
  const [queryKey] = useState(['feed', filter]);
  useFeedTrimming(queryKey, currentStoryId);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(filter, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: Infinity,
    gcTime: 2 * MINUTE_MS,
  });
  const refresh = useMutation({
    async mutationFn() {
      const memberId = getMember()?.id;
      const firstPage = await loadPage(filter, null);
      // After a sign-out, this page lacks the posts that the previous member blocked.
      if (getMember()?.id !== memberId) return;
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, { pages: [firstPage], pageParams: [null] });
    },
    onError: showErrorToast,
  });

  const [offlineIds] = useState(() => getOfflineIds(filter));
  const serverIds = useMemo(() => query.data?.pages.flatMap((page) => page.storyIds), [query.data]);
  const isOfflineList =
    !serverIds || (offlineIds.includes(currentStoryId) && !serverIds.includes(currentStoryId));
  const storyIds = useVisibleStoryIds(isOfflineList ? offlineIds : serverIds);

  return { storyIds, isOfflineList, query, refresh };
}

/** Polls whether the feed has stories published after `since`. */
export function useHasNewStories(filter, since, isEnabled) {
  const { data } = useQuery({
    queryKey: ['newStoryCount', filter, since],
    queryFn: () => fetchNewStoryCount({ ...filter, since }),
    enabled: isEnabled && Boolean(since),
    refetchInterval: MINUTE_MS,
    staleTime: 0,
    gcTime: 0,
  });
  return data?.count > 0;
}
