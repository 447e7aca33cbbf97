import { useQuery } from '@tanstack/react-query';
import { fetchPack, putPack } from '../services/api/packs.js';
import { useDeskMutation } from './deskQueries.js';

export const usePack = (date) =>
  useQuery({ queryKey: ['pack', date], queryFn: () => fetchPack(date) });

export const usePublishPack = ({ onSaved }) =>
  useDeskMutation(putPack, { successMessage: 'Pack published', onSaved });
