import { useSelector } from 'react-redux';
import { selectLocalRecords } from '../../redux/selectors';
import useRemote from '../common/useRemote';

/**
 * One record as a read: the server's word, unless this phone holds news of it that is not sent yet. The phone's copy
 * also stands in until the server answers, and while it can't.
 * @param {object} [local] its entry in useLocalRecords, if it has one
 */
export default function useKnownRecord(resource, id, load, local) {
  const unsent = Boolean(local) && !local.sent_at;
  const query = useRemote([resource, 'one', id], (api) => load(api, id), {
    enabled: Boolean(id) && !unsent,
    // It is often opened because of news that is a moment younger than the last read.
    refetchOnMount: 'always',
  });
  return { ...query, data: unsent ? local : (query.data ?? local) };
}

/** `{prestarts, shifts, defects}` that this member made on this phone: all unsent ones, and those sent lately. */
export function useLocalRecords() {
  return useSelector(selectLocalRecords);
}
