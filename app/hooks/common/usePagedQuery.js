import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

/** For routes that answer `{ [listName]: [...], cursor }`. Adds `items`. */
export function usePagedQuery({ listName, fetchPage, ...options }) {
  const query = useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: page => page.cursor,
    ...options,
  });
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page[listName]) ?? [],
    [query.data, listName],
  );
  return { ...query, items };
}
