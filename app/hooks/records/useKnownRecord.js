import { useSelector } from 'react-redux';

import { RESOURCE } from '../../constants/resources';
import { selectLocalRecords } from '../../redux/selectors';
import { mergeDefect, mergePrestart, mergeShift } from '../../utils/mergeRecords';
import useRemote from '../common/useRemote';

const MERGE = { [RESOURCE.prestarts]: mergePrestart, [RESOURCE.shifts]: mergeShift, [RESOURCE.defects]: mergeDefect };

/**
 * One pre-start, shift or defect as a read: the server's copy merged with this phone's. The phone's stands alone
 * while it is unsent, until the server answers, and while it can't.
 */
export default function useKnownRecord(resource, id, load) {
  const records = useLocalRecords()[resource];
  const localCopy = (recordId) => records.find((record) => record.id === recordId);
  const unsent = localCopy(id)?.sent_at === null;
  const query = useRemote([resource, 'one', id], (api) => load(api, id), {
    enabled: Boolean(id) && !unsent,
    // It is often opened because of news that is a moment younger than the last read.
    refetchOnMount: 'always',
  });
  const remote = unsent ? undefined : query.data;
  return { ...query, data: MERGE[resource](remote, localCopy(remote?.id ?? id)) };
}

/** `{prestarts, shifts, defects}` that this member made on this phone: all unsent ones, and those sent lately. */
export function useLocalRecords() {
  return useSelector(selectLocalRecords);
}
