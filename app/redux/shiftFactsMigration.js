import { withShiftFacts } from '@prestart/domain';

/** The same facts, under the same ids, as the server's own upgrade makes. An end that is still queued keeps its id. */
function endsOf(shift, queuedEnd) {
  const { status, end_at: at, end_odometer, end_reason: reason, ended_by_name: by_name } = shift;
  if (!at) return [];
  const driverEnd = { id: queuedEnd?.client_id ?? 'driver_end', at: queuedEnd?.end_at ?? at, end_odometer };
  const byAdmin = status === 'ended' && (by_name || end_odometer == null);
  return [
    status === 'auto_closed' && { id: 'auto_close', kind: 'auto_close', at },
    byAdmin && { id: 'admin_end', kind: 'admin_end', at, by_name, reason },
    end_odometer != null && { ...driverEnd, kind: 'driver_end' },
  ].filter(Boolean);
}

/** Version 2 derives a shift's end from its facts. */
export function addShiftFacts(state) {
  const shifts = Object.entries(state.localRecords.shifts).map(([id, shift]) => {
    const queuedEnd = state.outbox.find((item) => item.id === `shift_end:${id}`)?.body;
    return [id, withShiftFacts({ ...shift, clashes_with: [], unfit_vehicle_ids: [], facts: endsOf(shift, queuedEnd) })];
  });
  return { ...state, localRecords: { ...state.localRecords, shifts: Object.fromEntries(shifts) } };
}
