import { listDefects } from '../services/api/defects.service';
import { mergeDefects } from '../services/offline/timeline';
import useLocalRecords from './useLocalRecords';
import useRemote from './useRemote';
import useSession from './useSession';

/** The member's latest fault reports, newest first, with what the office has done about each. */
export default function useMyFaults() {
  const params = { driver_id: useSession().member.id };
  const { data } = useRemote(['defects', 'mine', params], (api) => listDefects(api, params));
  return mergeDefects(data?.items ?? [], useLocalRecords().defects);
}
