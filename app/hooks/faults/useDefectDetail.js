import { RESOURCE } from '../../constants/resources';
import { getDefect } from '../../services/api/defects.service';
import useRuntime from '../common/useRuntime';
import useSession from '../common/useSession';
import useKnownRecord from '../records/useKnownRecord';

/** To the office a fault and its repeats are one job, so an alert about a repeat opens the first report. */
async function getWholeFault(api, id) {
  const defect = await getDefect(api, id);
  return defect.repeat_of ? getDefect(api, defect.repeat_of) : defect;
}

export default function useDefectDetail(id) {
  const { isAdmin } = useSession();
  const query = useKnownRecord(RESOURCE.defects, id, isAdmin ? getWholeFault : getDefect);
  const defect = query.data;
  // A decision rests on the server's full account, not on this phone's copy of the admin's own report.
  return { query, defect, canDecide: isAdmin && Boolean(defect?.timeline), refresh: useRuntime().refresh };
}
