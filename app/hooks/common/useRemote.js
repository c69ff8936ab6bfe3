import { SECOND } from '@prestart/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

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

/** A read's `refetchInterval` for positions, which arrive with no alert. It rests while the screen is covered. */
export function useLiveInterval() {
  return useIsFocused() && 15 * SECOND;
}
