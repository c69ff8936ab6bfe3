import { RESOURCE } from '../../constants/resources';
import { listDefects } from '../../services/api/defects.service';
import { mergeDefect, mergeLists } from '../../utils/mergeRecords';
import useRemote from '../common/useRemote';
import useSession from '../common/useSession';
import { useLocalRecords } from '../records/useKnownRecord';

/** The member's latest fault reports, newest first, with what the office has done about each. */
export default function useMyFaults() {
  const params = { driver_id: useSession().member.id };
  const { data } = useRemote([RESOURCE.defects, 'mine', params], (api) => listDefects(api, params));
  return mergeLists(mergeDefect, data?.items, useLocalRecords().defects).sort(
    (a, b) => Date.parse(b.created_at) - Date.parse(a.created_at),
  );
}
