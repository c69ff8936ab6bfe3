import { sql } from 'kysely';

import { autoCloseTime } from '#domain';

import { preparedForEach } from '../db/prepared.js';
import { isUnfit, mayHaveBeenUnfit } from '../records/criticals.js';
import { ANY_STATUS, earliestStart, ranDuring } from './nearby.js';

const shiftsWith = (column, p) => sql`select 1 from shifts where ${sql.ref(column)} = ${p[column]}`;

/** On an active shift, or one that waits behind a clash. The cast keeps the planner from reading every shift under way. */
const isBusy = (column, p) => sql`(exists (${shiftsWith(column, p)} and status = 'active')
  or exists (${shiftsWith(column, p)} and status = 'ended' and start_at > ${p.earliest} and cast(end_at as text) is null))`;

const CHECKS = {
  vehicleUnfit: (p) => isUnfit(p.vehicle_id),
  vehicleArchived: () => sql`archived`,
  vehicleTowed: () => sql`towed`,
  driverBusy: (p) => isBusy('driver_id', p),
  vehicleBusy: (p) => isBusy('vehicle_id', p),
  prestartUsed: (p) => sql`exists (${shiftsWith('prestart_id', p)})`,
  vehicleDrivenSince: (p) =>
    sql`exists (${shiftsWith('vehicle_id', p)} and ${ANY_STATUS} and start_at > ${p.checkedAt})`,
  // 1.0.0 did not date its archivings.
  archivedThen: (p) => sql`((archived and coalesce(archived_at <= ${p.from}, true))
    or exists (select 1 from past_archivings as past
      where past.vehicle_id = ${p.vehicle_id} and past.archived_at <= ${p.from} and restored_at > ${p.from}))`,
  // It is dated before now, and another shift ran or a Critical was cleared in between.
  meetsOthers: (
    p,
  ) => sql`(exists (${ranDuring(sql`driver_id = ${p.driver_id}`, p)}) or exists (${ranDuring(sql`vehicle_id = ${p.vehicle_id}`, p)})
    or ${mayHaveBeenUnfit(p.vehicle_id, p.from)})`,
};

const IDS = { driver_id: 'uuid', vehicle_id: 'uuid', prestart_id: 'uuid' };
const TIMES = { checkedAt: 'timestamptz', from: 'timestamptz', earliest: 'timestamptz', until: 'timestamptz' };

const readChecks = preparedForEach({ ...IDS, ...TIMES }, (db, p) =>
  db
    .selectFrom('vehicles')
    .select(Object.entries(CHECKS).map(([name, check]) => check(p).as(name)))
    .where('id', '=', p.vehicle_id),
);

const parametersOf = ({ prestart, at }) => ({
  driver_id: prestart.driver_id,
  vehicle_id: prestart.vehicle_id,
  prestart_id: prestart.id,
  checkedAt: prestart.submitted_at,
  from: at,
  earliest: earliestStart(at),
  until: autoCloseTime(at),
});

function asBooleans([checks = {}]) {
  for (const name in checks) checks[name] = Boolean(checks[name]);
  return checks;
}

/** `readStartChecks` for each of several `{prestart, at}`. */
export const readChecksOfStarts = async (tx, starts) =>
  (await readChecks(tx, starts.map(parametersOf))).map(asBooleans);

/** What domain's startRefusal needs to know about a pre-start's vehicle setting off at a time, in one statement. */
export const readStartChecks = async (tx, prestart, at) => (await readChecksOfStarts(tx, [{ prestart, at }]))[0];
