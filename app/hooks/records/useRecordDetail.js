import useExportPdf from './useExportPdf';
import useKnownRecord from './useKnownRecord';
import { RESOURCE } from '../../constants/resources';
import { getPrestart } from '../../services/api/prestarts.service';
import { getShift } from '../../services/api/shifts.service';
import useRuntime from '../common/useRuntime';

/** A pre-start and its shift are one record, which is opened by the id of either. */
export default function useRecordDetail({ prestartId, shiftId }) {
  const openedShift = useKnownRecord(RESOURCE.shifts, shiftId, getShift);
  const check = useKnownRecord(RESOURCE.prestarts, prestartId ?? openedShift.data?.prestart_id, getPrestart);
  const shiftQuery = useKnownRecord(RESOURCE.shifts, shiftId ?? check.data?.shift?.id, getShift);
  const { exportPdf, isExporting } = useExportPdf();

  const shift = shiftQuery.data ?? check.data?.shift ?? null;
  // Until its answers load, a pre-start that this phone only started a shift from is known in brief.
  const prestart = check.data?.answers && { ...check.data, shift };

  return {
    query: shiftId ? shiftQuery : check,
    prestartQuery: { ...check, data: prestart },
    prestart,
    shift,
    faults: [...(prestart?.defects ?? []), ...(shift?.defects ?? [])],
    refresh: useRuntime().refresh,
    exportPdf: () => exportPdf(prestart),
    isExporting,
  };
}
