import { useMutation, useQuery } from '@tanstack/react-query';
import * as api from '../services/api/stories.js';
import { useDeskMutation, usePagedList } from './deskQueries.js';

export const useStories = (filters) =>
  usePagedList(['stories', filters], (cursor) => api.fetchStories({ ...filters, cursor }));

export const useStory = (id) =>
  useQuery({ queryKey: ['story', id], queryFn: () => api.fetchStory(id), gcTime: 0 });

/** Creates a story when `id` is undefined. */
export const useSaveStory = (id) =>
  useDeskMutation(({ input, version, idempotencyKey }) =>
    id ? api.updateStory(id, { ...input, version }) : api.createStory(input, idempotencyKey),
  );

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
