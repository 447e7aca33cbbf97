// Today's poll and the closed ones. Both are saved on the device, with the reader's vote.
import { useMutation, useQuery } from '@tanstack/react-query';
import { fetchClosedPolls, fetchTodayPoll, postVote } from '../services/api/polls.js';
import { getToday, useToday } from './clock.js';
import { usePagedQuery } from './pagedQuery.js';
import { deletePersistedQuery, queryClient } from './queryClient.js';
import { showErrorToast } from './toasts.js';

const POLLS_KEY = ['polls'];
const OPEN_POLLS_KEY = [...POLLS_KEY, 'open'];

// The key has the date, so that yesterday's saved poll is never shown as today's.
const getOpenPollKey = (date) => [...OPEN_POLLS_KEY, date];

export function useTodayPoll(queryOptions) {
  return useQuery({
    queryKey: getOpenPollKey(useToday()),
    queryFn: fetchTodayPoll,
    meta: { persist: true },
    ...queryOptions,
  });
}

export function useClosedPolls() {
  return usePagedQuery({
    queryKey: [...POLLS_KEY, 'closed'],
    fetchPage: fetchClosedPolls,
    staleTime: 0,
    meta: { persist: true },
  });
}

export const refreshPolls = () => queryClient.invalidateQueries({ queryKey: POLLS_KEY });

/** The mutation takes the id of an option of `poll`. */
export function useVote(poll) {
  const queryKey = getOpenPollKey(poll.date);
  return useMutation({
    mutationFn: (optionId) => postVote(poll.id, optionId),
    async onSuccess(votedPoll) {
      // A refetch that started before the vote would hide the results again.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, votedPoll);
    },
    onError(error) {
      showErrorToast(error);
      refreshPolls();
    },
  });
}

const listCachedKeys = (queryKey) => queryClient.getQueriesData({ queryKey }).map(([key]) => key);

export const pollsSubject = {
  start() {
    const expiredKeys = listCachedKeys(OPEN_POLLS_KEY).filter((key) => key.at(-1) !== getToday());
    expiredKeys.forEach(deletePersistedQuery);
  },
  async clearMemberData() {
    queryClient.resetQueries({ queryKey: POLLS_KEY });
    await Promise.all(listCachedKeys(POLLS_KEY).map(deletePersistedQuery));
  },
};
