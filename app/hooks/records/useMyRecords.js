import { PRESTART_STATUSES, SHIFT_STATUSES, shownStatus } from '@prestart/domain';
import { useMemo } from 'react';

import { useLocalRecords } from './useKnownRecord';
import { RESOURCE } from '../../constants/resources';
import { listPrestarts } from '../../services/api/prestarts.service';
import { listShifts } from '../../services/api/shifts.service';
import { timeline } from '../../services/reads/timeline';
import { useRemotePages } from '../common/useRemote';
import useRuntime from '../common/useRuntime';
import useSession from '../common/useSession';

const statusOf = ({ kind, record }) => (kind === 'shift' ? shownStatus(record) : record.status);

function useMyPages(resource, list, status, enabled) {
  const params = { driver_id: useSession().member.id, ...(status && { status }) };
  return useRemotePages([resource, 'mine', params], (api, cursor) => list(api, { ...params, cursor }), { enabled });
}

/** One resource under a filter. Until the server answers that filter, the unfiltered pages stand in for it. */
function useSource(resource, list, statuses, status) {
  const applies = statuses.includes(status) && status !== 'draft';
  const all = useMyPages(resource, list, null, true);
  const filtered = useMyPages(resource, list, applies ? status : null, applies);
  const query = filtered.data ? filtered : all;
  return { query, items: query.items, hasMore: query.hasNextPage && (applies || !status) };
}

/**
 * The member's own pre-starts and shifts as one timeline (see services/reads/timeline.js), queued ones included.
 * `query` stands for both reads. With no signal it has whatever the phone holds, and no error.
 */
export default function useMyRecords(status = null) {
  const { refresh } = useRuntime();
  const local = useLocalRecords();
  const prestarts = useSource(RESOURCE.prestarts, listPrestarts, PRESTART_STATUSES, status);
  const shifts = useSource(RESOURCE.shifts, listShifts, SHIFT_STATUSES, status);

  const entries = useMemo(() => {
    const remote = {
      prestarts: { items: prestarts.items, hasMore: prestarts.hasMore },
      shifts: { items: shifts.items, hasMore: shifts.hasMore },
    };
    return timeline(remote, local).filter((entry) => !status || statusOf(entry) === status);
  }, [prestarts.items, prestarts.hasMore, shifts.items, shifts.hasMore, local, status]);

  const reads = [prestarts.query, shifts.query];
  const longer = [prestarts, shifts].filter(({ hasMore }) => hasMore).map(({ query }) => query);
  const isKnown = entries.length > 0 || reads.every(({ data, error }) => data || error?.offline);
  const query = {
    data: isKnown ? entries : undefined,
    error: reads.find(({ error }) => error)?.error,
    refetch: refresh,
    isFetching: reads.some((read) => read.isFetching),
    hasNextPage: longer.length > 0,
    isFetchingNextPage: longer.some((read) => read.isFetchingNextPage),
    isFetchNextPageError: longer.some((read) => read.isFetchNextPageError),
    fetchNextPage: () => longer.forEach((read) => read.fetchNextPage()),
  };
  return { entries, query };
}
