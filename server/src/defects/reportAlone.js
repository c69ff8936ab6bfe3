import { object } from 'yup';

import { LIMITS, optionalLine, toIso } from '#domain';

import { problems } from '../core/problems.js';
import { asCaller } from '../db/locks.js';
import { inOwnCompany, ownRecord } from '../http/access.js';
import { readForm } from '../http/forms.js';
import { createOnce } from '../http/idempotency.js';
import { lateWorkFlags } from '../records/evidence.js';
import { findShift } from '../shifts/queries.js';
import { raiseLoneRepeat } from './lowestSeverity.js';
import { findDefect, presentReport } from './queries.js';
import { readFault, reportFaults } from './report.js';

const itemSchema = object({
  item_key: optionalLine('item_key', LIMITS.name),
  item_label: optionalLine('item_label', LIMITS.label),
});

function readItem({ item_key, item_label }) {
  const item = readForm(itemSchema, { item_key, item_label });
  return { key: item.item_key, label: item.item_label };
}

/** A fault that names its vehicle is taken even if its shift has not arrived yet. */
async function findPlace(tx, caller, body) {
  const [shiftId, vehicleId] = [body.shift_id?.toLowerCase() ?? null, body.vehicle_id?.toLowerCase()];
  if (!shiftId && !vehicleId) throw problems.invalid({ vehicle_id: 'vehicle_id or shift_id is required.' });
  const shift = shiftId && (await findShift(tx, shiftId));
  if (shift || !vehicleId) ownRecord(caller, shift, 'Shift');
  const vehicle = await tx
    .selectFrom('vehicles')
    .select(['id', 'company_id', 'registration', 'name', 'type'])
    .where('id', '=', vehicleId ?? shift.vehicle_id)
    .executeTakeFirst();
  return { shiftId, shift, vehicle: inOwnCompany(caller, vehicle, 'Vehicle') };
}

/**
 * A driver who was deactivated on the road may not have heard, so that shift's faults count as work from before. One who
 * has been brought back sends any other later fault when they have signed in again.
 */
function flagsOf({ member, ended }, shift, fault) {
  const at = ended?.reason === 'deactivated' ? ended.at : member.deactivated_at;
  if (!at) return [];
  const wasDriving = shift && shift.start_at <= at && !(shift.end_at < at);
  if (!wasDriving && fault.created_at > at && !member.deactivated_at) throw problems.notSignedIn(ended.reason);
  return lateWorkFlags(at, wasDriving ? at : fault.created_at);
}

/** A fault found outside a pre-start: on the road, or in the yard. It is taken after its shift has ended too. */
export function reportAlone({ db, clock, alerts }, caller, body) {
  const now = toIso(clock.now());
  const { member, company } = caller;
  return createOnce({
    create: () =>
      asCaller(db, caller, async (tx) => {
        const fault = { ...readFault(body, { at: now, now }), item: readItem(body) };
        const { shiftId, shift, vehicle } = await findPlace(tx, caller, body);
        const source = {
          company_id: company.id,
          driver_id: member.id,
          vehicle_id: vehicle.id,
          prestart_id: null,
          shift_id: shiftId,
          received_at: now,
          flags: flagsOf(caller, shift, fault),
          names: { driver_name: member.display_name, registration: vehicle.registration, vehicle_name: vehicle.name },
        };
        const { events } = await reportFaults(tx, source, [await raiseLoneRepeat(tx, vehicle, fault)]);
        await alerts.raise(tx, company.id, events);
        // With the names that it was made under, which may have changed while it waited on the phone.
        return presentReport(await findDefect(tx, fault.id));
      }),
    find: () => findDefect(db, body.client_id.toLowerCase()),
    isOwn: (stored) => stored.driver_id === member.id,
    present: presentReport,
  });
}
