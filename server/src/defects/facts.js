import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { criticalSpans, faultState } from '#domain';

import { insertRows } from '../db/prepared.js';
import { memberNameAt } from '../records/names.js';

const SHOWN_FACTS = 500;

const BLANK_FACT = {
  member_id: null,
  severity: null,
  note: null,
  until: null,
  outcome: null,
  repaired_by: null,
  job_ref: null,
  related_id: null,
};

/** A fault's first report is its row in `defects`, not a row of `fault_facts`. */
export const firstFact = (root) => ({
  id: root.id,
  kind: 'report',
  at: root.created_at,
  received_at: root.received_at,
  member_id: root.driver_id,
  severity: root.reported_severity,
  note: root.description,
  related_id: root.shift_id,
});

export const selectFacts = (db) =>
  db
    .selectFrom('fault_facts as facts')
    .selectAll('facts')
    .select(memberNameAt('facts.member_id', 'facts.at').as('member_name'))
    .orderBy('seq');

/** A fault's facts in the order that they arrived, each with its `member_name` and the `revision` that it left. */
export async function factsOf(db, root, narrow = (facts) => facts) {
  const later = await narrow(selectFacts(db).where('defect_id', '=', root.id)).execute();
  return [{ ...firstFact(root), member_name: root.driver_name }, ...later];
}

/** The same for an answer: only the first, the latest few hundred and, however old, the one with `alsoId`. */
export function latestFacts(db, root, alsoId = root.id) {
  const last = sql`(select max(seq) from fault_facts where defect_id = ${root.id})`;
  return factsOf(db, root, (facts) =>
    facts.where((eb) => eb('seq', '>', sql`${last} - ${sql.lit(SHOWN_FACTS)}`).or('id', '=', alsoId)),
  );
}

export const findFact = (db, id) => db.selectFrom('fault_facts').selectAll().where('id', '=', id).executeTakeFirst();

/**
 * The columns of `defects` that cache a fault's state.
 * @returns {{shared: object, own: object}} those that all its reports carry, and those of its first report alone
 */
export function cachedColumns(facts) {
  const { description, status, acknowledged_at, acknowledged_by, repeat_count, ...shared } = faultState(facts);
  const spans = criticalSpans(facts);
  const critical_spans = spans.length > 0 ? JSON.stringify(spans) : null;
  return {
    shared: { ...shared, worst_description: description },
    own: { status, acknowledged_at, acknowledged_by, repeat_count, critical_spans },
  };
}

/**
 * Adds a fact to a fault, and brings the cache up to date. Needs the company's lock.
 * @param {object} given a fact as domain/ describes it, with its `received_at`, and its `id` if its maker chose one
 * @returns {Promise<{shared: object, own: object}>} as from cachedColumns
 */
export async function storeFact(tx, root, given) {
  const defined = Object.entries(given).filter(([, value]) => value !== undefined);
  const fact = { id: randomUUID(), ...BLANK_FACT, ...Object.fromEntries(defined) };
  const earlier = await factsOf(tx, root);
  const { shared, own } = cachedColumns([...earlier, fact]);
  await insertRows(tx, 'fault_facts', [
    { ...fact, defect_id: root.id, seq: earlier.length, revision: shared.revision },
  ]);
  await tx
    .updateTable('defects')
    .set({ ...shared, ...own })
    .where('id', '=', root.id)
    .execute();
  if (Object.entries(shared).some(([column, value]) => root[column] !== value)) {
    await tx.updateTable('defects').set(shared).where('repeat_of', '=', root.id).execute();
  }
  return { shared, own };
}

/** The same, giving the fault's first report as it now stands. */
export async function appendFact(tx, root, fact) {
  const { shared, own } = await storeFact(tx, root, fact);
  return { ...root, ...shared, ...own };
}
