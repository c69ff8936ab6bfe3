import useExportPdf from './useExportPdf';
import useKnownRecord, { useLocalRecords } from './useKnownRecord';
import { RESOURCE } from '../../constants/resources';
import { getPrestart } from '../../services/api/prestarts.service';
import { getShift } from '../../services/api/shifts.service';
import { endsFurther } from '../../services/reads/timeline';
import { withLocalState } from '../../utils/withLocalState';
import useRuntime from '../common/useRuntime';

const byId = (records, id) => records.find((record) => record.id === id);

function usePrestart(id, { prestarts }) {
  const local = byId(prestarts, id);
  // One that this phone only started a shift from has no answers here.
  return useKnownRecord(RESOURCE.prestarts, id, getPrestart, local?.answers && local);
}

function useShift(id, { shifts }) {
  const local = byId(shifts, id);
  const query = useKnownRecord(RESOURCE.shifts, id, getShift, local);
  if (!local || !endsFurther(local, query.data)) return query;
  return { ...query, data: { ...local, defects: query.data.defects } };
}

/** Faults reported on the road: the server's, then this phone's that the server's list lacks. */
function faultsDuring(shift, { shifts }) {
  const known = shift.defects ?? [];
  return [...known, ...(byId(shifts, shift.id)?.defects ?? []).filter(({ id }) => !byId(known, id))];
}

/** A pre-start and its shift are one record, which is opened by the id of either. */
export default function useRecordDetail({ prestartId, shiftId }) {
  const local = useLocalRecords();
  const openedShift = useShift(shiftId, local);
  const prestartQuery = usePrestart(prestartId ?? openedShift.data?.prestart_id, local);
  const itsShift = byId(local.prestarts, prestartId)?.shift ?? prestartQuery.data?.shift;
  const shiftQuery = useShift(shiftId ?? itsShift?.id, local);
  const { exportPdf, isExporting } = useExportPdf();

  const localise = (defects) => defects.map((defect) => withLocalState(defect, local.defects));
  const shift = shiftQuery.data ?? itsShift ?? null;
  const prestart = prestartQuery.data && {
    ...prestartQuery.data,
    shift,
    defects: localise(prestartQuery.data.defects),
  };

  return {
    // Until its answers load, a pre-start that this phone only started a shift from is still known in brief.
    query: shiftId ? shiftQuery : { ...prestartQuery, data: prestart ?? byId(local.prestarts, prestartId) },
    prestartQuery,
    prestart,
    shift,
    faults: [...(prestart?.defects ?? []), ...(shift ? localise(faultsDuring(shift, local)) : [])],
    refresh: useRuntime().refresh,
    exportPdf: () => exportPdf(prestart),
    isExporting,
  };
}
