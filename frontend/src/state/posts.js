// The member's own posts and reports.
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { postRequestSchema } from '@sarsarti/rules/schemas/post.js';
import {
  createPost,
  createReport,
  deletePost,
  fetchOwnPosts,
  fetchReportStatus,
  resubmitPost,
} from '../services/api/posts.js';
import { uploadPhoto } from './photos.js';
import {
  discardDraft,
  draftStash,
  getDrafts,
  hasAnyDraftContent,
  resolveDraftPhotos,
  restoreDrafts,
  stashDrafts,
  useDraftStore,
} from './postDrafts.js';
import { queryClient } from './queryClient.js';
import { useMember } from './session.js';
import { setCachedStory } from './stories/storyCache.js';

const OWN_POSTS_KEY = ['posts', 'mine'];
const PENDING_POLL_INTERVAL_MS = 15_000;

// Maps a local photo's URI to its imageUrl, so that a retry does not upload it again.
const uploadedImageUrls = new Map();

const getReportKey = (postId) => ['posts', 'isReported', postId];
const hasPendingPost = (data) => data?.pages[0].items.some((post) => post.status === 'pending');

async function resolveImageUrl({ imageUrl: uri, photoFileName }, onProgress) {
  if (!photoFileName) return uri;
  if (!uploadedImageUrls.has(uri)) {
    uploadedImageUrls.set(uri, await uploadPhoto({ uri }, { onProgress }));
  }
  return uploadedImageUrls.get(uri);
}

async function submitDraft(key, onProgress) {
  const draft = getDrafts()[key];
  onProgress(0);
  const imageUrl = await resolveImageUrl(draft, onProgress);
  onProgress(1);
  const body = postRequestSchema.parse({ ...draft, imageUrl });
  try {
    if (draft.postId) await resubmitPost(draft.postId, body);
    else await createPost(body, draft.idempotencyKey);
  } catch (error) {
    // The server deletes an upload that stays unused for a day.
    if (error.fields?.imageUrl) uploadedImageUrls.delete(draft.imageUrl);
    throw error;
  }
}

/** Returns a mutation with `progress`, the uploaded fraction of the draft's photo. */
export function usePublishDraft(key, { onPublished }) {
  const [progress, setProgress] = useState(0);
  const mutation = useMutation({
    mutationFn: () => submitDraft(key, setProgress),
    onSuccess() {
      queryClient.resetQueries({ queryKey: OWN_POSTS_KEY });
      onPublished();
      discardDraft(key);
    },
  });
  return { ...mutation, progress };
}

/** `data` is the array of loaded posts. It is polled while a recent post is pending. */
async function loadOwnPosts(cursor) {
  const page = await fetchOwnPosts(cursor);
  // A published post cannot be edited, so its unfinished edit could never be opened again.
  for (const post of page.items) {
    if (post.status === 'published' && getDrafts()[post.id]) discardDraft(post.id);
  }
  return page;
}

export function useOwnPosts() {
  return useInfiniteQuery({
    queryKey: OWN_POSTS_KEY,
    queryFn: ({ pageParam }) => loadOwnPosts(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: (data) => data.pages.flatMap((page) => page.items),
    staleTime: 0,
    refetchInterval: ({ state }) => hasPendingPost(state.data) && PENDING_POLL_INTERVAL_MS,
  });
}

export function useDeletePost(post, { onSuccess }) {
  return useMutation({
    async mutationFn() {
      await deletePost(post.id).catch((error) => {
        if (error.code !== 'not_found') throw error;
      });
      discardDraft(post.id);
      if (post.storyId) setCachedStory(post.storyId, null);
      await queryClient.invalidateQueries({ queryKey: OWN_POSTS_KEY });
    },
    onSuccess,
  });
}

export function useIsReported(postId) {
  const { data } = useQuery({
    queryKey: getReportKey(postId),
    queryFn: async () => (await fetchReportStatus(postId)).isReported,
    enabled: useMember() !== null,
  });
  return data === true;
}

export function useReportPost() {
  return useMutation({
    async mutationFn(report) {
      await createReport(report).catch((error) => {
        if (error.code !== 'already_reported') throw error;
      });
      queryClient.setQueryData(getReportKey(report.postId), true);
    },
  });
}

export const postsSubject = {
  stores: [useDraftStore, draftStash.store],
  start: resolveDraftPhotos,
  hasUnsentChanges: hasAnyDraftContent,
  stashUnsentChanges: stashDrafts,
  restoreUnsentChanges: restoreDrafts,
  clearMemberData() {
    Object.keys(getDrafts()).forEach(discardDraft);
    queryClient.removeQueries({ queryKey: ['posts'] });
  },
};
