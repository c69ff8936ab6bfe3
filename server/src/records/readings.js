import { sql } from 'kysely';

import { problems } from '../core/problems.js';
import { prepared } from '../db/prepared.js';

/** Readings arrive in any order, and the one that counts is the latest by when it was read. */
function readingChange(p) {
  const ifLatest = (value, column) =>
    sql`case when last_odometer_at > ${p.at} then ${sql.ref(column)} else ${value} end`;
  return { last_odometer: ifLatest(p.odometer, 'last_odometer'), last_odometer_at: ifLatest(p.at, 'last_odometer_at') };
}

/** Notes `{id, odometer, at}`, a reading of a vehicle's meter. */
export const recordReading = prepared((db, p) =>
  db.updateTable('vehicles').set(readingChange(p)).where('id', '=', p.id),
);

const markChecked = prepared((db, p) =>
  db
    .updateTable('vehicles')
    .set(readingChange(p))
    .set('last_checked_at', sql`case when last_checked_at > ${p.at} then last_checked_at else ${p.at} end`)
    .where('id', '=', p.id)
    .where('company_id', '=', p.companyId)
    .returning(['registration', 'name as vehicle_name'])
    .returning(sql`(select deactivated_at from members where members.id = ${p.driverId})`.as('deactivated_at')),
);

/**
 * Notes a pre-start on its vehicle, archived or not. To spare a submit a round trip, the same statement reads
 * what it needs under the lock: the vehicle's names, and whether the driver was deactivated.
 */
export async function recordCheck(tx, caller, { id, odometer, at }) {
  const [facts] = await markChecked(tx, { id, odometer, at, companyId: caller.company.id, driverId: caller.member.id });
  if (!facts) throw problems.notFound('Vehicle');
  return facts;
}
