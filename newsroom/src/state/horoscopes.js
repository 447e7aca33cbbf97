import { keepPreviousData, useQuery } from '@tanstack/react-query';
import {
  deleteOverride,
  fetchOverrides,
  fetchReadings,
  patchReadings,
  putOverride,
} from '../services/api/horoscopes.js';
import { useDeskMutation } from './deskQueries.js';

export function useReadings(date) {
  return useQuery({
    queryKey: ['horoscopes', date],
    queryFn: () => fetchReadings(date),
    placeholderData: keepPreviousData,
  });
}

export const useOverrides = () =>
  useQuery({ queryKey: ['compatibility'], queryFn: fetchOverrides });

export const usePublishReadings = ({ onSaved }) =>
  useDeskMutation(patchReadings, { successMessage: 'Horoscopes published', onSaved });
export const useSaveOverride = ({ onSaved }) =>
  useDeskMutation(putOverride, { successMessage: 'Compatibility saved', onSaved });
export const useDeleteOverride = ({ onSaved }) =>
  useDeskMutation(deleteOverride, { successMessage: 'Default restored', onSaved });
