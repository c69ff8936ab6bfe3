import { sql } from 'kysely';

const LONGEST_SHIFT_MS = 16 * 60 * 60 * 1000;

// A shift's row is its start. What happened afterwards is in shift_facts, and the row's status, end, readings and flags
// are derived from both.
const TABLES = `
  create table shift_facts (
    shift_id uuid not null references shifts (id) on delete cascade, id text not null, position integer not null,
    kind text not null, at timestamptz not null, received_at timestamptz, by_id uuid, by_name text, reason text,
    start_odometer integer, end_odometer integer, flags json, reported_times json,
    primary key (shift_id, id)
  );
  alter table shifts add column given_start_odometer integer;
  alter table shifts add column clashes_with json not null default '[]';
  alter table shifts add column unfit_vehicle_ids json not null default '[]';
  alter table vehicles add column archived_at timestamptz;
  create table past_archivings (
    vehicle_id uuid not null references vehicles (id) on delete cascade, archived_at timestamptz not null,
    restored_at timestamptz not null
  );
  create index past_archivings_vehicle on past_archivings (vehicle_id)`;

// 1.0.0 kept only the outcome, so each end is dated at the shift's own, and when it arrived is unknown. A shift that
// ended with no reading and no admin was cut off at its driver's deactivation.
const ENDS = `
  insert into shift_facts (shift_id, id, position, kind, at)
    select id, 'auto_close', 0, 'auto_close', end_at from shifts where status = 'auto_closed';
  insert into shift_facts (shift_id, id, position, kind, at, by_id, by_name, reason)
    select shifts.id, 'admin_end', 1, 'admin_end', end_at, ended_by, display_name,
      coalesce(end_reason, 'The driver was deactivated.')
    from shifts left join members on members.id = ended_by
    where status = 'ended' and end_at is not null and (ended_by is not null or end_odometer is null);
  insert into shift_facts (shift_id, id, position, kind, at, by_id, end_odometer)
    select id, 'driver_end', 2, 'driver_end', end_at, driver_id, end_odometer from shifts where end_odometer is not null;
  update shifts set given_start_odometer = start_odometer;
  alter table shifts drop column end_reason;
  alter table shifts drop column ended_by`;

/** Gives each shift its `clashes_with`. They come in order of start. */
function findClashes(shifts) {
  const endOf = (shift) => (shift.end_at ? Date.parse(shift.end_at) : Date.parse(shift.start_at) + LONGEST_SHIFT_MS);
  const running = new Map();
  for (const shift of shifts) {
    shift.clashes_with = new Set();
    for (const key of [shift.driver_id, shift.vehicle_id]) {
      const others = (running.get(key) ?? []).filter((other) => endOf(other) > Date.parse(shift.start_at));
      for (const other of others.filter((each) => Date.parse(each.start_at) < endOf(shift))) {
        shift.clashes_with.add(other.id);
        other.clashes_with.add(shift.id);
      }
      running.set(key, [...others, shift]);
    }
  }
}

/** 1.0.0 judged a clash once, on arrival, and flagged one side. From now on the real hours decide, for both. */
async function flagByRealHours(db) {
  const shifts = await db
    .selectFrom('shifts')
    .select(['id', 'driver_id', 'vehicle_id', 'start_at', 'end_at', 'flags'])
    .orderBy('start_at')
    .execute();
  findClashes(shifts);
  for (const { id, vehicle_id, flags, clashes_with } of shifts) {
    if (flags.length === 0 && clashes_with.size === 0) continue;
    const change = {
      flags: JSON.stringify([...(clashes_with.size > 0 ? ['conflict'] : []), ...flags.filter((f) => f !== 'conflict')]),
      clashes_with: JSON.stringify([...clashes_with].sort()),
      unfit_vehicle_ids: JSON.stringify(flags.includes('unfit_vehicle') ? [vehicle_id] : []),
    };
    await db.updateTable('shifts').set(change).where('id', '=', id).execute();
  }
}

const POSITIONS_AFTER_THE_END = `
  update shifts set (last_lat, last_lng, last_point_at) = (
    select lat, lng, recorded_at from location_points where shift_id = shifts.id order by recorded_at desc limit 1
  ) where last_point_at > end_at`;

export async function up(db) {
  for (const statement of [TABLES, ENDS, POSITIONS_AFTER_THE_END].join(';').split(';')) {
    await sql.raw(statement).execute(db);
  }
  await flagByRealHours(db);
}
