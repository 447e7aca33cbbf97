import { useQuery } from '@tanstack/react-query';
import {
  addWord,
  deleteWord,
  fetchMembers,
  fetchPosts,
  fetchWaitingCount,
  fetchWords,
  postDecision,
  updateMember,
} from '../services/api/community.js';
import { useDeskMutation, usePagedList } from './deskQueries.js';

export const QUEUE_POLL_INTERVAL_MS = 20_000;

export const usePosts = (view) =>
  usePagedList(['posts', view], (cursor) => fetchPosts({ view, cursor }));
export const useDecidePost = ({ onDecided }) =>
  useDeskMutation((request) => postDecision(request).then(onDecided));

export function useWaitingPostCount() {
  const { data } = useQuery({
    queryKey: ['waitingPostCount'],
    queryFn: fetchWaitingCount,
    refetchInterval: QUEUE_POLL_INTERVAL_MS,
  });
  return data?.count;
}

export const useWords = () => usePagedList(['words'], fetchWords);
export const useAddWord = () => useDeskMutation(addWord);
export const useDeleteWord = () => useDeskMutation(deleteWord);

export const useMembers = (filter) =>
  usePagedList(['members', filter], (cursor) => fetchMembers({ ...filter, cursor }));
export const useUpdateMember = () => useDeskMutation(updateMember);
