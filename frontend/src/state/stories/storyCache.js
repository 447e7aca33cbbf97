// Each story is cached once, under ['story', id]. Lists hold ids, so every screen shows the same
// story. A cached null means that the story is no longer available.
import { hashKey, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { create } from 'zustand';
import { MAX_STORY_IDS } from '@sarsarti/rules/schemas/story.js';
import { computeStoryChecksum } from '@sarsarti/rules/storyChecksum.js';
import { fetchStoriesByIds, fetchStoryStatuses } from '../../services/api/stories.js';
import { useBlockedAuthorIds } from '../blocks.js';
import { queryClient } from '../queryClient.js';
import { getMember } from '../session.js';

// Lets lists re-render when a story becomes unavailable, without observing every story.
const useUnavailableIds = create(() => ({}));
const mountedIdLists = new Set();

export const getStoryKey = (id) => ['story', id];

// This runs for every id of a list, so it avoids getQueryData, which merges options on each call.
export function getCachedStory(id) {
  return queryClient.getQueryCache().get(hashKey(getStoryKey(id)))?.state.data;
}

/** Pass null as `story` when it was withdrawn or deleted. */
export function setCachedStory(id, story) {
  const hasAvailabilityChanged = (getCachedStory(id) === null) !== (story === null);
  queryClient.setQueryData(getStoryKey(id), story);
  if (hasAvailabilityChanged) useUnavailableIds.setState({ [id]: story === null });
}

// A slow response must not overwrite a change, such as a reaction, made after it was requested.
function setUnlessNewer(id, story, requestedAtMs) {
  const updatedAtMs = queryClient.getQueryState(getStoryKey(id))?.dataUpdatedAt;
  const isCacheNewer = updatedAtMs > requestedAtMs && updatedAtMs <= Date.now();
  if (!isCacheNewer) setCachedStory(id, story);
}

/** Returns the function that caches each story in the response to a request that starts now. */
function createStoryWriter() {
  const requestedAtMs = Date.now();
  const memberId = getMember()?.id;
  return function writeStory(story) {
    if (getMember()?.id === memberId) {
      setUnlessNewer(story.id, story, requestedAtMs);
    } else if (getCachedStory(story.id) === undefined) {
      // After a sign-in or sign-out, `myReaction` is that of the previous reader.
      setCachedStory(story.id, { ...story, myReaction: null });
    }
  };
}

/**
 * Awaits a request whose response has stories under `items`, caches them, and returns the
 * response with `storyIds` in their place.
 */
export async function cacheStoryList(pendingRequest) {
  const writeStory = createStoryWriter();
  const { items, ...otherFields } = await pendingRequest;
  for (const story of items) writeStory(story);
  return { ...otherFields, storyIds: items.map((story) => story.id) };
}

function markOmittedAsUnavailable(requestedIds, returnedIds) {
  for (const id of requestedIds) if (!returnedIds.includes(id)) setCachedStory(id, null);
}

/** Updates the reactions of cached stories, and returns the ids of those whose content changed. */
async function revalidateStories(ids) {
  if (ids.length === 0) return [];
  const writeStory = createStoryWriter();
  const { items } = await fetchStoryStatuses(ids);
  markOmittedAsUnavailable(
    ids,
    items.map((status) => status.id),
  );

  const changedIds = [];
  for (const { id, checksum, ...reaction } of items) {
    const story = getCachedStory(id);
    if (!story || computeStoryChecksum(story) !== checksum) changedIds.push(id);
    else writeStory({ ...story, ...reaction });
  }
  return changedIds;
}

async function downloadStories(ids) {
  if (ids.length === 0) return;
  const { storyIds } = await cacheStoryList(fetchStoriesByIds(ids));
  markOmittedAsUnavailable(ids, storyIds);
}

/** Brings `ids` up to date in the cache. Only new and changed stories are downloaded whole. */
export async function refreshStories(ids) {
  for (let offset = 0; offset < ids.length; offset += MAX_STORY_IDS) {
    const batchIds = ids.slice(offset, offset + MAX_STORY_IDS);
    const missingIds = batchIds.filter((id) => getCachedStory(id) === undefined);
    const changedIds = await revalidateStories(batchIds.filter((id) => !missingIds.includes(id)));
    await downloadStories([...missingIds, ...changedIds]);
  }
}

const listPagedStoryIds = (query) =>
  query.state.data?.pages?.flatMap((page) => page.storyIds ?? []) ?? [];

/** Removes from memory the stories that are not in `keptIds`, in a loaded list or on screen. */
export function evictStoriesExcept(keptIds) {
  const pagedIds = queryClient.getQueryCache().getAll().flatMap(listPagedStoryIds);
  const usedIds = new Set([...keptIds, ...pagedIds, ...[...mountedIdLists].flat()]);
  queryClient.removeQueries({
    queryKey: ['story'],
    predicate: (query) => query.getObserversCount() === 0 && !usedIds.has(query.queryKey[1]),
  });
}

/**
 * Returns the query result with `story`: undefined while loading, and null when the story is
 * unavailable or its author is blocked. A cached story is refetched only past `staleTime`.
 */
export function useStory(id, { staleTime = 'static' } = {}) {
  const blockedAuthorIds = useBlockedAuthorIds();
  const { data, error, refetch } = useQuery({
    queryKey: getStoryKey(id),
    async queryFn() {
      await refreshStories([id]);
      return getCachedStory(id);
    },
    staleTime,
  });
  return { story: blockedAuthorIds.includes(data?.authorId) ? null : data, error, refetch };
}

/** Returns `ids` without unavailable stories and those of blocked authors. */
export function useVisibleStoryIds(ids) {
  const blockedAuthorIds = useBlockedAuthorIds();
  const unavailableIds = useUnavailableIds();
  useEffect(() => {
    mountedIdLists.add(ids);
    return () => mountedIdLists.delete(ids);
  }, [ids]);
  return useMemo(
    () =>
      ids.filter((id) => {
        const story = getCachedStory(id);
        return story && !unavailableIds[id] && !blockedAuthorIds.includes(story.authorId);
      }),
    [ids, blockedAuthorIds, unavailableIds],
  );
}
