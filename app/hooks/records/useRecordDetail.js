import useExportPdf from './useExportPdf';
import useKnownRecord, { useKnownRecords } from './useKnownRecord';
import { RESOURCE } from '../../constants/resources';
import { getPrestart } from '../../services/api/prestarts.service';
import { getShift } from '../../services/api/shifts.service';
import { checkIdsOf, recordModel } from '../../utils/recordModel/record';
import useNow from '../common/useNow';
import useRuntime from '../common/useRuntime';
import useSession from '../common/useSession';

/**
 * A shift and its pre-starts are one record, which is opened by the id of any. `query.data` is its model, and `pdf`
 * the props of the button that exports that model, once the check has loaded.
 */
export default function useRecordDetail({ prestartId, shiftId }) {
  const { company, member, isAdmin } = useSession();
  const reader = { company, isAdmin, now: useNow() };
  const openedShift = useKnownRecord(RESOURCE.shifts, shiftId, getShift);
  const checkId = prestartId ?? openedShift.data?.prestart_id;
  const check = useKnownRecord(RESOURCE.prestarts, checkId, getPrestart);
  const shiftQuery = useKnownRecord(RESOURCE.shifts, shiftId ?? check.data?.shift?.id, getShift);
  const { exportPdf, isExporting } = useExportPdf();

  const shift = shiftQuery.data ?? check.data?.shift ?? null;
  const prestart = check.data;
  const others = useKnownRecords(
    RESOURCE.prestarts,
    checkIdsOf(shift).filter((id) => id !== checkId),
    getPrestart,
  );
  const otherChecks = others.map((other) => other.data).filter((other) => other?.answers);
  const isLoading =
    [check, ...others].some((query) => query.isLoading && !query.data?.answers) ||
    (shiftQuery.isLoading && !shift?.defects);
  const record = { prestart, otherChecks, shift, isLoading };
  const lead = shiftId ? 'shift' : 'prestart';
  const defects = [prestart, ...otherChecks, shift].flatMap((part) => part?.defects ?? []);

  return {
    query: {
      ...(shiftId ? shiftQuery : check),
      data: record[lead] ? recordModel({ ...record, lead }, reader) : undefined,
    },
    prestartQuery: { ...check, data: prestart?.answers },
    shift,
    isAdmin,
    ownReports: defects.filter((defect) => defect.driver_id === member.id),
    refresh: useRuntime().refresh,
    pdf: prestart?.answers && {
      busy: isExporting || isLoading,
      onPress: () => exportPdf(recordModel(record, reader)),
    },
  };
}
