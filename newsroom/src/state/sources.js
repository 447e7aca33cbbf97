import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@sarsarti/rules/nepalTime.js';
import * as api from '../services/api/sources.js';
import { useDeskMutation } from './deskQueries.js';

export const useSources = () =>
  useQuery({ queryKey: ['sources'], queryFn: api.fetchSources, refetchInterval: MINUTE_MS });

/** Creates a source when `id` is undefined. */
export const useSaveSource = (id, { onSaved } = {}) =>
  useDeskMutation((input) => (id ? api.updateSource(id, input) : api.createSource(input)), {
    onSaved,
  });

export const useCheckSource = () => useDeskMutation(api.checkSource);

export const useDeleteSource = () =>
  useDeskMutation(api.deleteSource, { successMessage: 'Source removed' });
