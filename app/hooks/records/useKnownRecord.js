import { useQueries } from '@tanstack/react-query';
import { useSelector } from 'react-redux';

import { RESOURCE } from '../../constants/resources';
import { selectLocalRecords } from '../../redux/selectors';
import { mergeDefect, mergePrestart, mergeShift } from '../../utils/mergeRecords';
import { withoutRefusedData } from '../common/useRemote';
import useRuntime from '../common/useRuntime';

const MERGE = { [RESOURCE.prestarts]: mergePrestart, [RESOURCE.shifts]: mergeShift, [RESOURCE.defects]: mergeDefect };

/**
 * Pre-starts, shifts or defects as a read each: the server's copy merged with this phone's. The phone's stands alone
 * while it is unsent, until the server answers, and while it can't.
 */
export function useKnownRecords(resource, ids, load) {
  const { api } = useRuntime();
  const records = useLocalRecords()[resource];
  const localCopy = (id) => records.find((record) => record.id === id);
  const isUnsent = (id) => localCopy(id)?.sent_at === null;
  const queries = useQueries({
    queries: ids.map((id) => ({
      queryKey: [resource, 'one', id],
      queryFn: () => load(api, id),
      enabled: Boolean(id) && !isUnsent(id),
      // It is often opened because of news that is a moment younger than the last read.
      refetchOnMount: 'always',
    })),
  });
  return queries.map(withoutRefusedData).map((query, index) => {
    const remote = isUnsent(ids[index]) ? undefined : query.data;
    return { ...query, data: MERGE[resource](remote, localCopy(remote?.id ?? ids[index])) };
  });
}

export default function useKnownRecord(resource, id, load) {
  return useKnownRecords(resource, [id], load)[0];
}

/** `{prestarts, shifts, defects}` that this member made on this phone: all unsent ones, and those sent lately. */
export function useLocalRecords() {
  return useSelector(selectLocalRecords);
}
