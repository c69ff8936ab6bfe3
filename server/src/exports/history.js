import { setImmediate as nextTurn } from 'node:timers/promises';

import { groupDigits, LIMITS } from '#domain';

import { problems } from '../core/problems.js';
import { dayBounds } from '../core/zones.js';
import { countOf } from '../db/caps.js';
import { isAnyOf } from '../db/prepared.js';
import { factsOf } from '../defects/facts.js';
import { defectsOf, findDefect, joinRoot, presentDefect } from '../defects/queries.js';
import { adminTimeline } from '../defects/timeline.js';
import { inOwnCompany } from '../http/access.js';
import { listPrestarts } from '../prestarts/queries.js';

const BATCH = 200;
const MOST_STEPS = 10_000;

const tooMany = (most, things) =>
  problems.tooLarge(`A history holds at most ${groupDigits(most)} ${things}. Choose fewer dates.`);

const CHECK_FIELDS = [
  ...['id', 'submitted_at', 'driver_name', 'registration', 'status', 'flags'],
  ...['odometer', 'meter', 'fault_count'],
];

async function checksOf(db, caller, filters) {
  const checks = [];
  let cursor;
  do {
    const page = await listPrestarts(db, caller, { ...filters, cursor }, BATCH);
    checks.push(...page.items.map((check) => Object.fromEntries(CHECK_FIELDS.map((name) => [name, check[name]]))));
    if (checks.length > LIMITS.historyChecks) throw tooMany(LIMITS.historyChecks, 'checks');
    cursor = page.next_cursor;
    await nextTurn();
  } while (cursor);
  return checks.reverse();
}

/**
 * The faults that the vehicle had on any of those days, so also those that it carried into the first. A repeat counts
 * too: one that arrived late may be dated before the report that it joined.
 */
async function faultsOf(db, caller, { vehicle_id, from, to }) {
  const { timezone } = caller.company;
  const since = from && dayBounds(timezone, from).start;
  const onDates = joinRoot(db.selectFrom('defects'))
    .select('root.id')
    .where('defects.vehicle_id', '=', vehicle_id)
    .$if(Boolean(to), (query) => query.where('defects.created_at', '<', dayBounds(timezone, to).end))
    .$if(Boolean(from), (query) =>
      query.where((is) =>
        is.or([
          is('root.resolved_at', 'is', null),
          is('root.resolved_at', '>=', since),
          is('defects.created_at', '>=', since),
        ]),
      ),
    );
  const found = await db
    .selectFrom('defects')
    .select('id')
    .where('id', 'in', onDates)
    .orderBy('created_at')
    .orderBy('position')
    .limit(LIMITS.historyFaults + 1)
    .execute();
  if (found.length > LIMITS.historyFaults) throw tooMany(LIMITS.historyFaults, 'faults');
  const ids = found.map(({ id }) => id);
  const steps = await countOf(db.selectFrom('fault_facts').where(isAnyOf(db, 'defect_id', ids)));
  if (steps > MOST_STEPS) throw tooMany(MOST_STEPS, 'repeats, notes and decisions');

  const faults = [];
  for (const { id } of found) {
    const fault = await findDefect(db, id);
    const timeline = adminTimeline(await factsOf(db, fault), []);
    faults.push({ ...presentDefect(caller, fault), repeats: await defectsOf(db, 'repeat_of', id), timeline });
    await nextTurn();
  }
  return faults;
}

/** A vehicle's checks and faults between two company dates, oldest first. */
export async function vehicleHistory(db, caller, id, { from, to }) {
  const vehicle = await db
    .selectFrom('vehicles')
    .select(['id', 'company_id', 'registration', 'name', 'type'])
    .where('id', '=', id)
    .executeTakeFirst();
  const filters = { vehicle_id: inOwnCompany(caller, vehicle, 'Vehicle').id, from, to };
  return { vehicle, checks: await checksOf(db, caller, filters), faults: await faultsOf(db, caller, filters) };
}
