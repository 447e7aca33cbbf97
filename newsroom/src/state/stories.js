import { useMutation, useQuery } from '@tanstack/react-query';
import * as api from '../services/api/stories.js';
import { useDeskMutation, usePagedList } from './deskQueries.js';
import { queryClient } from './queryClient.js';

export const useStories = (filters) =>
  usePagedList(['stories', filters], (cursor) => api.fetchStories({ ...filters, cursor }));

export const useStory = (id) =>
  useQuery({ queryKey: ['story', id], queryFn: () => api.fetchStory(id), gcTime: 0 });

/** Creates a story when `id` is undefined. */
export function useSaveStory(id) {
  return useDeskMutation(async ({ input, version, idempotencyKey }) => {
    const story = id
      ? await api.updateStory(id, { ...input, version })
      : await api.createStory(input, idempotencyKey);
    // The form follows this query, so it must hold the saved text even if the refetch fails.
    queryClient.setQueryData(['story', story.id], story);
    return story;
  });
}

export const useWithdrawStory = () =>
  useDeskMutation(api.withdrawStory, { successMessage: 'Story withdrawn' });

export const useDeleteStory = () =>
  useDeskMutation(api.deleteStory, { successMessage: 'Story deleted' });

/** Uploads files in order, calling `onUploaded(imageUrl)`. Its data is a message per failure. */
export function useStoryImageUpload(onUploaded) {
  async function uploadImages(files) {
    const failures = [];
    for (const file of files) {
      try {
        onUploaded((await api.uploadStoryImage(file)).imageUrl);
      } catch (error) {
        failures.push(`${file.name}: ${error.fields?.file ?? error.message}`);
      }
    }
    return failures;
  }
  return useMutation({ mutationFn: uploadImages });
}
