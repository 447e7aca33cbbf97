import { createPoll, deletePoll, fetchPolls, updatePoll } from '../services/api/polls.js';
import { useDeskMutation, usePagedList } from './deskQueries.js';

export const usePolls = () => usePagedList(['polls'], fetchPolls);

export const useCreatePoll = () => useDeskMutation(createPoll, { successMessage: 'Poll saved.' });

export const useUpdatePoll = (id) =>
  useDeskMutation((body) => updatePoll(id, body), { successMessage: 'Poll updated.' });

export const useDeletePoll = () => useDeskMutation(deletePoll, { successMessage: 'Poll deleted.' });
