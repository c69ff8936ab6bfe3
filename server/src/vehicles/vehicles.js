import { randomUUID } from 'node:crypto';

import { registrationKey, toIso } from '#domain';

import { refuseOverCap } from '../db/caps.js';
import { asCaller } from '../db/locks.js';
import { inOwnCompany } from '../http/access.js';
import { createOnce } from '../http/idempotency.js';
import { keepFormerNames } from '../records/names.js';
import { describeVehicles } from './queries.js';

const findVehicle = (db, id) => db.selectFrom('vehicles').selectAll().where('id', '=', id).executeTakeFirst();

/** Runs a write to one vehicle, and answers with the vehicle as it then is. */
const saveVehicle = ({ db, clock, alerts }, caller, id, write) =>
  asCaller(db, caller, async (tx) => {
    await write(tx);
    const fleet = tx.selectFrom('vehicles').where('company_id', '=', caller.company.id);
    await refuseOverCap('vehicles, counting archived ones', fleet);
    await refuseOverCap('active vehicles', fleet.where('archived', '=', false));
    tx.afterCommit(() => alerts.changed(caller.company.id));
    return (await describeVehicles(tx, caller, clock.now(), id))[0];
  });

export function addVehicle(deps, caller, { client_id, registration, name = '', type = '', archived = false, ...kind }) {
  const { towed = false } = kind;
  const meter = kind.meter ?? (towed ? 'none' : null);
  const id = client_id ?? randomUUID();
  const company_id = caller.company.id;
  const row = {
    id,
    company_id,
    registration,
    registration_key: registrationKey(registration),
    name,
    type,
    towed,
    meter,
    archived,
  };
  return createOnce({
    create: () => saveVehicle(deps, caller, id, (tx) => tx.insertInto('vehicles').values(row).execute()),
    find: () => findVehicle(deps.db, id),
    isOwn: (stored) => stored.company_id === company_id,
    present: async () => (await describeVehicles(deps.db, caller, deps.clock.now(), id))[0],
  });
}

/** A shift that arrives late is judged by whether its vehicle was archived when it began. */
async function dateArchiving(tx, vehicle, { archived = vehicle.archived }, now) {
  if (archived === vehicle.archived) return {};
  if (archived) return { archived_at: now };
  const { id: vehicle_id, archived_at } = vehicle;
  if (archived_at)
    await tx.insertInto('past_archivings').values({ vehicle_id, archived_at, restored_at: now }).execute();
  return { archived_at: null };
}

/** Naming the unit that the readings were in all along keeps the last of them. Changing to another unit does not. */
function meterChange(vehicle, change) {
  const meter = change.meter ?? vehicle.meter ?? (change.towed ? 'none' : null);
  const keepsReading = meter === vehicle.meter || (vehicle.meter === null && meter !== 'none');
  return { meter, ...(!keepsReading && { last_odometer: null, last_odometer_at: null }) };
}

export const changeVehicle = (deps, caller, id, change) =>
  saveVehicle(deps, caller, id, async (tx) => {
    const vehicle = inOwnCompany(caller, await findVehicle(tx, id), 'Vehicle');
    const registration_key = registrationKey(change.registration ?? vehicle.registration);
    const now = toIso(deps.clock.now());
    await keepFormerNames(tx, 'vehicles', id, change, now);
    const archiving = await dateArchiving(tx, vehicle, change, now);
    await tx
      .updateTable('vehicles')
      .set({ ...change, ...meterChange(vehicle, change), ...archiving, registration_key })
      .where('id', '=', id)
      .execute();
  });
