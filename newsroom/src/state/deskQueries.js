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

/**
 * A write that shows its outcome as a toast and then refetches what is on screen. `onSaved` runs
 * after that and, unlike a callback of `mutate`, even if the editor has left the screen.
 */
export function useDeskMutation(mutationFn, { successMessage, onSaved } = {}) {
  return useMutation({
    mutationFn: (variables) => mutationFn(variables),
    onSuccess() {
      if (successMessage) notifications.show({ color: 'green', message: successMessage });
    },
    onError: (error) => notifications.show({ color: 'red', message: error.message }),
    async onSettled(data, error) {
      await queryClient.invalidateQueries();
      if (!error) onSaved?.();
    },
  });
}
