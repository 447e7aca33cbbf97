import {
  createMatch,
  deleteMatch,
  fetchMatches,
  putSetup,
  updateMatch,
} from '../services/api/matches.js';
import { useDeskMutation, usePagedList } from './deskQueries.js';

export const useMatchList = () => usePagedList(['matches'], fetchMatches);

/** Creates a match or, given an `id`, changes that one. */
export function useSaveMatch(id, { onSaved }) {
  const saveMatch = (fields) => (id ? updateMatch(id, fields) : createMatch(fields));
  return useDeskMutation(saveMatch, { successMessage: 'Match saved', onSaved });
}

export const useDeleteMatch = () =>
  useDeskMutation(deleteMatch, { successMessage: 'Match deleted' });
export const useSaveSetup = (id, { onSaved }) =>
  useDeskMutation((setup) => putSetup(id, setup), { onSaved });
