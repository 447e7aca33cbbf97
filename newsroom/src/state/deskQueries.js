// The query and mutation patterns that every desk shares.
import { notifications } from '@mantine/notifications';
import { keepPreviousData, useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { queryClient } from './queryClient.js';

/** A cursor-paginated list. `data` is the array of all loaded items. */
export function usePagedList(queryKey, fetchPage) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: (data) => data.pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
  });
}

/** A write that shows its outcome as a toast and then refetches what is on screen. */
export function useDeskMutation(mutationFn, { successMessage } = {}) {
  return useMutation({
    mutationFn: (variables) => mutationFn(variables),
    onSuccess() {
      if (successMessage) notifications.show({ color: 'green', message: successMessage });
    },
    onError: (error) => notifications.show({ color: 'red', message: error.message }),
    onSettled: () => queryClient.invalidateQueries(),
  });
}
