import { adminEndSchema, endsOf, isUnderWay } from '@prestart/domain';

import useExportPdf from './useExportPdf';
import useKnownRecord, { useKnownRecords } from './useKnownRecord';
import { RESOURCE } from '../../constants/resources';
import { getPrestart } from '../../services/api/prestarts.service';
import { endShift, getShift, listPoints } from '../../services/api/shifts.service';
import { checkIdsOf, recordModel } from '../../utils/recordModel/record';
import { showToast } from '../../utils/toast';
import useNow from '../common/useNow';
import useRemote, { useLiveInterval } from '../common/useRemote';
import useRemoteAction, { useClientId } from '../common/useRemoteAction';
import useRuntime from '../common/useRuntime';
import useSession from '../common/useSession';
import { useNoteSheet } from '../common/useSheetForm';
import useTracking from '../location/useTracking';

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

/** A shift's points as a read: the server's, then any newer ones that are still on this phone. */
export function useRoutePoints(shift) {
  const interval = useLiveInterval();
  const onServer = Boolean(shift.received_at);
  const query = useRemote([RESOURCE.points, shift.id], (api) => listPoints(api, shift.id), {
    enabled: onServer,
    refetchInterval: isUnderWay(shift) && interval,
  });
  const own = useTracking(shift).points;
  if (onServer && !query.data && own.length === 0) return query;

  const stored = query.data?.items ?? [];
  const last = stored.at(-1)?.recorded_at ?? '';
  return { ...query, data: { items: [...stored, ...own.filter((point) => point.recorded_at > last)] } };
}

const TOO_LATE = { tone: 'info', title: 'This shift had already ended', message: 'Your reason is kept on its record.' };

/** The sheet in which an admin ends a shift that its driver forgot. */
export function useAdminEndShift(shift) {
  const { refresh } = useRuntime();
  const client_id = useClientId();
  // The shift may be the admin's own, which this phone is tracking, so everything is reloaded.
  const end = useRemoteAction((api, { reason }) => endShift(api, shift.id, { client_id, reason }), {
    onSuccess: refresh,
  });
  return useNoteSheet({
    needed: isUnderWay(shift),
    initialValues: { reason: '' },
    schema: adminEndSchema,
    async onSubmit(values) {
      const ended = await end.mutateAsync(values);
      const hasCounted = ended.status === 'ended' && endsOf(ended)[0].id === client_id;
      showToast(hasCounted ? { title: `${shift.registration} is free for the next driver` } : TOO_LATE);
    },
  });
}
