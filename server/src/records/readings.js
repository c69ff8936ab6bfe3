import { sql } from 'kysely';

import { problems } from '../core/problems.js';
import { prepared } from '../db/prepared.js';
import { criticalsOn } from './criticals.js';

/** Readings arrive in any order, and the one that counts is the latest by when it was read. */
function readingChange(p) {
  const ifLatest = (value, column) =>
    sql`case when last_odometer_at > ${p.at} then ${sql.ref(column)} else ${value} end`;
  return { last_odometer: ifLatest(p.odometer, 'last_odometer'), last_odometer_at: ifLatest(p.at, 'last_odometer_at') };
}

const recordReading = prepared((db, p) => db.updateTable('vehicles').set(readingChange(p)).where('id', '=', p.id));

/** A shift's end reading comes after its start reading, whatever the phone's clock said. */
export const recordEndReading = (tx, { vehicle_id, start_at }, odometer, at) =>
  recordReading(tx, { id: vehicle_id, odometer, at: at < start_at ? start_at : at });

const markChecked = prepared((db, p) =>
  db
    .updateTable('vehicles')
    .set(readingChange(p))
    .set('last_checked_at', sql`case when last_checked_at > ${p.at} then last_checked_at else ${p.at} end`)
    .where('id', '=', p.id)
    .where('company_id', '=', p.companyId)
    .returning(['registration', 'name as vehicle_name'])
    .returning(sql`exists (${criticalsOn(p.id)} and resolved_at is null)`.as('unfit'))
    .returning(sql`(select deactivated_at from members where members.id = ${p.driverId})`.as('deactivated_at')),
);

/**
 * Notes a pre-start on its vehicle, archived or not. To spare a submit two round trips, the same statement reads
 * what it needs under the lock: the vehicle's names, whether it is unfit, and whether the driver was deactivated.
 */
export async function recordCheck(tx, caller, { id, odometer, at }) {
  const [facts] = await markChecked(tx, { id, odometer, at, companyId: caller.company.id, driverId: caller.member.id });
  if (!facts) throw problems.notFound('Vehicle');
  return facts;
}
