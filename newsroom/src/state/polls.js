import { createPoll, deletePoll, fetchPolls, updatePoll } from '../services/api/polls.js';
import { useDeskMutation, usePagedList } from './deskQueries.js';

export const usePolls = () => usePagedList(['polls'], fetchPolls);

/** Creates a poll when `id` is undefined. */
export const useSavePoll = (id, { onSaved }) =>
  useDeskMutation((body) => (id ? updatePoll(id, body) : createPoll(body)), {
    successMessage: 'Poll saved',
    onSaved,
  });

export const useDeletePoll = () => useDeskMutation(deletePoll, { successMessage: 'Poll deleted' });
