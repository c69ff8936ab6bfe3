import { sql } from 'kysely';

import { hasMeter, meterName } from '#domain';

import { problems } from '../core/problems.js';
import { prepared } from '../db/prepared.js';

/**
 * Readings arrive in any order, and the one that counts is the latest by when it was read. One in a unit that the
 * vehicle no longer uses does not count.
 */
function readingChange(p) {
  const isStale = sql`cast(${p.odometer} as integer) is null or meter <> ${p.meter} or last_odometer_at > ${p.at}`;
  const ifLatest = (value, column) => sql`case when ${isStale} then ${sql.ref(column)} else ${value} end`;
  return { last_odometer: ifLatest(p.odometer, 'last_odometer'), last_odometer_at: ifLatest(p.at, 'last_odometer_at') };
}

/** Notes `{id, odometer, meter, at}`, a reading of a vehicle's meter. */
export const recordReading = (tx, reading) =>
  tx.updateTable('vehicles').set(readingChange(reading)).where('id', '=', reading.id).execute();

/** Notes a pre-start and its reading, `{id, odometer, meter, at}`, on its vehicle. */
export const recordCheck = prepared((db, p) =>
  db
    .updateTable('vehicles')
    .set(readingChange(p))
    .set('last_checked_at', sql`case when last_checked_at > ${p.at} then last_checked_at else ${p.at} end`)
    .where('id', '=', p.id),
);

/**
 * The meter that a check was made with: the one that its driver saw, or else the vehicle's. It owes a reading, unless a
 * Critical fault cut it short.
 */
export function meterOfCheck(check, vehicle, status) {
  const meter = check.meter ?? vehicle.meter;
  if (check.odometer !== null) return hasMeter(meter) ? meter : null;
  if (hasMeter(meter) && status !== 'unfit') throw problems.invalid({ odometer: `${meterName(meter)} is required.` });
  return meter;
}
