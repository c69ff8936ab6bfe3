import { correctionSchema } from '#domain';

import { problems } from '../core/problems.js';
import { isAdmin } from '../http/access.js';
import { readForm } from '../http/forms.js';
import { lateWorkFlags, timesReceivedAt } from '../records/evidence.js';
import { changeShift } from './change.js';
import { timeFlags, madeBy } from './facts.js';

/** A driver's say ends with their own end. One closed for them still waits for its reading, which may need this first. */
function refuseIfDriverHasEnded(shift, at) {
  const end = shift.facts.find((fact) => fact.kind === 'driver_end');
  if (end && !(at < end.at)) throw problems.shiftEnded();
}

/** Mends a wrong reading with a correction beside it, by an admin, or by the driver until they end the shift. */
export const correctShift = (deps, caller, id, body) =>
  changeShift(deps, caller, { id, clientId: body.client_id }, (shift, now) => {
    const times = timesReceivedAt(now);
    const at = times.take('corrected_at', body.corrected_at ?? now);
    const asAdmin = isAdmin(caller) && caller.member.active;
    if (!asAdmin && shift.driver_id !== caller.member.id) throw problems.deactivated();
    if (!asAdmin) refuseIfDriverHasEnded(shift, body.corrected_at ? at : undefined);
    const late = asAdmin ? [] : lateWorkFlags(shift.deactivated_at, at);
    const { start_odometer, end_odometer, reason } = body;
    const given = { start_odometer: start_odometer ?? undefined, end_odometer: end_odometer ?? undefined, reason };
    const values = readForm(correctionSchema(shift), given);
    if (!asAdmin && values.end_odometer !== undefined) throw problems.noAccess();
    return {
      id: body.client_id,
      kind: 'correction',
      at,
      ...values,
      ...madeBy(caller.member, now),
      ...timeFlags(times, late),
    };
  });
