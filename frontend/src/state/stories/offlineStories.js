// Keeps stories and their images on the device for offline reading.
import { z } from 'zod';
import { createPersistedStore } from '../persistedStore.js';
import { deletePersistedQuery, persistQuery, queryClient } from '../queryClient.js';
import { loadOfflineImages, retryFailedImages, syncOfflineImages } from './offlineImages.js';
import {
  evictStoriesExcept,
  getCachedStory,
  getStoryKey,
  refreshStories,
  setCachedStory,
} from './storyCache.js';

const useRetainedLists = createPersistedStore(
  'retainedStories',
  z.object({ lists: z.record(z.string(), z.array(z.string())).catch({}) }),
);

// The cache keeps a story's identity while its content is unchanged, which saves writing it again.
const persistedStories = new Map();

const getAllRetainedIds = () => new Set(Object.values(useRetainedLists.getState().lists).flat());

export const getRetainedIds = (listName) => useRetainedLists.getState().lists[listName] ?? [];

function getRetainedImageUrls() {
  return [...getAllRetainedIds()].flatMap((id) => getCachedStory(id)?.imageUrls[0] ?? []);
}

function persistStory(id) {
  const story = getCachedStory(id);
  if (story === persistedStories.get(id)) return;
  persistedStories.set(id, story);
  persistQuery(getStoryKey(id));
}

function deletePersistedStory(id) {
  persistedStories.delete(id);
  deletePersistedQuery(getStoryKey(id));
}

/**
 * Replaces the list `listName` with `ids`. A story stays on the device, with its card image,
 * while any list names it.
 */
export function retainStories(listName, ids) {
  const previousIds = getAllRetainedIds();
  useRetainedLists.setState(({ lists }) => ({ lists: { ...lists, [listName]: ids } }));
  const currentIds = getAllRetainedIds();

  for (const id of currentIds) if (!previousIds.has(id)) persistStory(id);
  for (const id of previousIds) if (!currentIds.has(id)) deletePersistedStory(id);
  syncOfflineImages();
}

/** Frees the memory of stories that are not retained, on screen or in a loaded list. */
export const evictUnusedStories = () => evictStoriesExcept(getAllRetainedIds());

function persistUpdatedStory({ action, query }) {
  const [scope, id] = query.queryKey;
  if (action?.type === 'success' && scope === 'story' && getAllRetainedIds().has(id)) {
    persistStory(id);
    syncOfflineImages();
  }
}

export const offlineStoriesSubject = {
  stores: [useRetainedLists],
  start() {
    for (const id of getAllRetainedIds()) persistedStories.set(id, getCachedStory(id));
    queryClient.getQueryCache().subscribe(persistUpdatedStory);
    return loadOfflineImages(getRetainedImageUrls);
  },
  sync() {
    retryFailedImages();
    return refreshStories([...getAllRetainedIds()]);
  },
  clearMemberData() {
    for (const [, story] of queryClient.getQueriesData({ queryKey: ['story'] })) {
      if (story?.myReaction) setCachedStory(story.id, { ...story, myReaction: null });
    }
  },
};
