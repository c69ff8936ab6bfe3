import useExportPdf from './useExportPdf';
import useKnownRecord from './useKnownRecord';
import { RESOURCE } from '../../constants/resources';
import { getPrestart } from '../../services/api/prestarts.service';
import { getShift } from '../../services/api/shifts.service';
import { recordModel } from '../../utils/recordModel/record';
import useNow from '../common/useNow';
import useRuntime from '../common/useRuntime';
import useSession from '../common/useSession';

/**
 * A pre-start and its shift are one record, which is opened by the id of either. `query.data` is its model, and `pdf`
 * the props of the button that exports that model, once the check has loaded.
 */
export default function useRecordDetail({ prestartId, shiftId }) {
  const { company, member, isAdmin } = useSession();
  const reader = { company, isAdmin, now: useNow() };
  const openedShift = useKnownRecord(RESOURCE.shifts, shiftId, getShift);
  const check = useKnownRecord(RESOURCE.prestarts, prestartId ?? openedShift.data?.prestart_id, getPrestart);
  const shiftQuery = useKnownRecord(RESOURCE.shifts, shiftId ?? check.data?.shift?.id, getShift);
  const { exportPdf, isExporting } = useExportPdf();

  const shift = shiftQuery.data ?? check.data?.shift ?? null;
  // Until its answers load, a pre-start that this phone only started a shift from is known only by that shift.
  const prestart = check.data?.answers && check.data;
  const record = { prestart, shift, isLoading: [check, shiftQuery].some((query) => query.isLoading) };
  const lead = shiftId || !prestart ? 'shift' : 'prestart';
  const defects = [prestart, shift].flatMap((part) => part?.defects ?? []);

  return {
    query: {
      ...(shiftId ? shiftQuery : check),
      data: record[lead] ? recordModel({ ...record, lead }, reader) : undefined,
    },
    prestartQuery: { ...check, data: prestart },
    shift,
    isAdmin,
    ownReports: defects.filter((defect) => defect.driver_id === member.id),
    refresh: useRuntime().refresh,
    pdf: prestart && {
      busy: isExporting || (record.isLoading && !shift?.defects),
      onPress: () => exportPdf(recordModel(record, reader)),
    },
  };
}
