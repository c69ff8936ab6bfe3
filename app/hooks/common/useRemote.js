import { SECOND } from '@prestart/domain';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import useRuntime from './useRuntime';

/** What was loaded earlier may stand in for an answer that didn't come, but not for a refusal. */
export const withoutRefusedData = (query) => (query.error?.refused ? { ...query, data: undefined } : query);

/**
 * A read from the server, kept on the phone for this member. With no signal it has both the last `data` and an
 * `error` whose `offline` is true.
 * @param {unknown[]} key starts with the resource: `[RESOURCE.defects, 'one', id]`
 * @param {(api: object) => Promise} load
 */
export default function useRemote(key, load, options) {
  const { api } = useRuntime();
  return withoutRefusedData(useQuery({ queryKey: key, queryFn: () => load(api), ...options }));
}

/**
 * Like useRemote for a list that comes in pages. `items` holds all the pages loaded so far.
 * @param {(api: object, cursor?: string) => Promise<{items: object[], next_cursor: string|null}>} loadPage
 */
export function useRemotePages(key, loadPage, options) {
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

/** A read's `refetchInterval` for positions, which arrive with no alert. It rests while the screen is covered. */
export function useLiveInterval() {
  return useIsFocused() && 15 * SECOND;
}
