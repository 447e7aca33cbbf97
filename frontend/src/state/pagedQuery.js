import { useInfiniteQuery } from '@tanstack/react-query';

const selectItems = (data) => data.pages.flatMap((page) => page.items);

/** A list that `fetchPage(cursor, signal)` loads page by page. `data` holds all loaded items. */
export function usePagedQuery({ fetchPage, ...options }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectItems,
    ...options,
  });
}
