import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { withoutRefusedData } from './useRemote';
import useRuntime from './useRuntime';

/**
 * Like useRemote for a list that comes in pages. `items` holds all the pages loaded so far.
 * @param {(api: object, cursor?: string) => Promise<{items: object[], next_cursor: string|null}>} loadPage
 */
export default function useRemotePages(key, loadPage, options) {
  const { api } = useRuntime();
  const query = withoutRefusedData(
    useInfiniteQuery({
      queryKey: key,
      queryFn: ({ pageParam }) => loadPage(api, pageParam ?? undefined),
      initialPageParam: null,
      getNextPageParam: (page) => page.next_cursor,
      ...options,
    }),
  );
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { ...query, items };
}
