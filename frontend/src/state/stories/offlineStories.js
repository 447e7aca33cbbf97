// Keeps stories and their images on the device for offline reading.
import { z } from 'zod';
import { createPersistedStore } from '../persistedStore.js';
import { deletePersistedQuery, persistQuery, queryClient } from '../queryClient.js';
import { loadOfflineImages, syncOfflineImages } from './offlineImages.js';
import { getCachedStory, getStoryKey, refreshStories, setCachedStory } from './storyCache.js';

const useRetainedLists = createPersistedStore(
  'retainedStories',
  z.object({ lists: z.record(z.string(), z.array(z.string())).catch({}) }),
);

const getAllRetainedIds = () => new Set(Object.values(useRetainedLists.getState().lists).flat());

export const getRetainedIds = (listName) => useRetainedLists.getState().lists[listName] ?? [];

function getRetainedImageUrls() {
  return [...getAllRetainedIds()].flatMap((id) => getCachedStory(id)?.imageUrls[0] ?? []);
}

/**
 * Replaces the list `listName` with `ids`. A story stays on the device, with its card image,
 * while any list names it.
 */
export function retainStories(listName, ids) {
  const previousIds = getAllRetainedIds();
  useRetainedLists.setState(({ lists }) => ({ lists: { ...lists, [listName]: ids } }));
  const currentIds = getAllRetainedIds();

  for (const id of currentIds) if (!previousIds.has(id)) persistQuery(getStoryKey(id));
  for (const id of previousIds) if (!currentIds.has(id)) deletePersistedQuery(getStoryKey(id));
  syncOfflineImages(getRetainedImageUrls);
}

function persistUpdatedStory({ action, query }) {
  const [scope, id] = query.queryKey;
  if (action?.type === 'success' && scope === 'story' && getAllRetainedIds().has(id)) {
    persistQuery(query.queryKey);
    syncOfflineImages(getRetainedImageUrls);
  }
}

export const offlineStoriesSubject = {
  stores: [useRetainedLists],
  start() {
    queryClient.getQueryCache().subscribe(persistUpdatedStory);
    return loadOfflineImages();
  },
  sync: () => refreshStories([...getAllRetainedIds()]),
  clearMemberData() {
    for (const [, story] of queryClient.getQueriesData({ queryKey: ['story'] })) {
      if (story?.myReaction) setCachedStory(story.id, { ...story, myReaction: null });
    }
  },
};
