import { sql } from 'kysely';

import { SHIFT_STATUSES, SPANS, autoCloseTime, toIso } from '#domain';

import { prepared } from '../db/prepared.js';
import { criticalsOn } from '../records/criticals.js';

// What domain's decideShift needs to know, each read from a short run of an index.

const ANY_STATUS = sql`status in (${sql.join(SHIFT_STATUSES.map((status) => sql.lit(status)))})`;

const shiftsWith = (column, p) => sql`select 1 from shifts where ${sql.ref(column)} = ${p[column]}`;
const active = (column, p) => sql`exists (${shiftsWith(column, p)} and status = 'active')`;

const overlap = (column, p) => sql`exists (${shiftsWith(column, p)} and ${ANY_STATUS}
  and start_at > ${p.earliest} and start_at < ${p.until} and (end_at is null or end_at > ${p.at}))`;

function factsQuery(build) {
  const query = prepared((db, p) => db.selectNoFrom(Object.entries(build(p)).map(([name, fact]) => fact.as(name))));
  return async (db, values) => {
    const [facts] = await query(db, values);
    return Object.fromEntries(Object.entries(facts).map(([name, value]) => [name, Boolean(value)]));
  };
}

const busyFacts = (p) => ({ driverBusy: active('driver_id', p), vehicleBusy: active('vehicle_id', p) });

/** Whether a shift's driver, or its vehicle, is on an active shift. */
export const readBusyFacts = factsQuery(busyFacts);

const startFacts = factsQuery((p) => ({
  ...busyFacts(p),
  overlapped: sql`(${overlap('driver_id', p)} or ${overlap('vehicle_id', p)})`,
  prestartUsed: sql`exists (${shiftsWith('prestart_id', p)})`,
  vehicleDrivenSince: sql`exists (${shiftsWith('vehicle_id', p)} and ${ANY_STATUS} and start_at > ${p.checkedAt})`,
  unfitNow: sql`exists (${criticalsOn(p.vehicle_id)} and resolved_at is null)`,
  unfitThen: sql`(exists (${criticalsOn(p.vehicle_id)} and resolved_at is null and created_at <= ${p.at})
    or exists (${criticalsOn(p.vehicle_id)} and resolved_at > ${p.at} and created_at <= ${p.at}))`,
}));

/**
 * The facts around a start. A start that the server is asked for depends on whether the vehicle is unfit now. One
 * that the phone made depends on whether it was unfit then, or is now with the driver still in it.
 */
export async function readStartFacts(tx, { prestart, at, end, startedOffline }) {
  const { unfitNow, unfitThen, ...facts } = await startFacts(tx, {
    driver_id: prestart.driver_id,
    vehicle_id: prestart.vehicle_id,
    prestart_id: prestart.id,
    checkedAt: prestart.submitted_at,
    at,
    earliest: toIso(Date.parse(at) - SPANS.longestShift),
    until: [end?.at ?? autoCloseTime(at), autoCloseTime(at)].sort()[0],
  });
  return { ...facts, vehicleUnfit: end ? unfitThen : unfitNow || (startedOffline && unfitThen) };
}
