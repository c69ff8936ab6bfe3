import { sql } from 'kysely';

import { LIMITS } from '#domain';

import { prepared, preparedForEach } from '../db/prepared.js';

// A vehicle's standing faults are those not yet fixed, and repairs that no driver has seen. Any number can be stored,
// so lists take the first few in the order of the index defects_standing: the worst, then the newest, then repairs.

const IS_STANDING = sql`repeat_of is null and (resolved_at is null or repair_unseen)`;
const LIST_ORDER = sql`repair_unseen, severity, created_at desc`;

const LISTED_A_VEHICLE = 100;
const LISTED_A_FLEET = 10_000;
/** Past this many entries in one list, long words are cut to `SHORT_WORDS` characters. */
const IN_FULL = 1000;
const SHORT_WORDS = 300;

const standingOf = (db, p) => db.selectFrom('defects').where('company_id', '=', p.companyId).where(IS_STANDING);

const countsOf = prepared((db, p) =>
  standingOf(db, p)
    .select(['vehicle_id', sql`count(*)`.as('entries'), sql`count(*) filter (where not repair_unseen)`.as('faults')])
    .groupBy('vehicle_id'),
);

function firstOnEachVehicle(db, p) {
  const first = sql`select id from defects where company_id = vehicles.company_id and vehicle_id = vehicles.id
    and ${IS_STANDING} order by ${LIST_ORDER} limit ${p.share}`;
  const joined = db.isPostgres
    ? sql`cross join lateral (${first}) as listed`
    : sql`cross join defects as listed on listed.id in (${first})`;
  return sql`(select listed.id from vehicles ${joined} where vehicles.company_id = ${p.companyId})`;
}

const cut = (column, p) =>
  sql`case when length(${sql.ref(column)}) > ${p.longest}
    then substr(${sql.ref(column)}, 1, ${sql.lit(SHORT_WORDS)}) || '…' else ${sql.ref(column)} end`;

const listedOf = prepared((db, p) =>
  db
    .selectFrom('defects')
    .select(['id', 'vehicle_id', 'item_key', 'item_label', 'severity', cut('worst_description', p).as('description')])
    .select([
      'status',
      'revision',
      'worsened',
      'overdue',
      'deferred_until',
      cut('deferral_note', p).as('deferral_note'),
    ])
    .select(['created_at', cut('resolution_note', p).as('resolution_note'), 'resolved_at', 'outcome'])
    .where('id', 'in', firstOnEachVehicle(db, p))
    .orderBy('created_at'),
);

/** The most that each vehicle can list within the fleet's limit. It is never under one, so its worst fault shows. */
function shareOf(counts) {
  const listedAt = (share) => counts.reduce((sum, { entries }) => sum + Math.min(entries, share), 0);
  let share = LISTED_A_VEHICLE;
  while (share > 1 && listedAt(share) > LISTED_A_FLEET) share -= 1;
  return { share, listed: listedAt(share) };
}

/** @returns {Promise<{listed: object[], counts: {vehicle_id: string, faults: number}[]}>} `listed` is oldest first */
export async function standingFaults(db, companyId) {
  const counts = await countsOf(db, { companyId });
  const { share, listed } = shareOf(counts);
  const longest = listed > IN_FULL ? SHORT_WORDS : 2 * LIMITS.description;
  return { counts, listed: await listedOf(db, { companyId, share, longest }) };
}

/** The unresolved faults that each of some vehicles had at a time, as far as a driver is shown them. */
export const knownFaults = preparedForEach({ companyId: 'uuid', vehicleId: 'uuid', at: 'timestamptz' }, (db, p) =>
  standingOf(db, p)
    .select(['id', 'item_key'])
    .where('vehicle_id', '=', p.vehicleId)
    .where(sql`not repair_unseen`)
    .where('created_at', '<=', p.at)
    .orderBy(LIST_ORDER)
    .limit(sql.lit(LISTED_A_VEHICLE)),
);
