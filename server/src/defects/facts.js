import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { sql } from 'kysely';

import { criticalSpans, faultState } from '#domain';

import { prepared, preparedByShape, queueInsert, storable } from '../db/prepared.js';
import { memberNameAt } from '../records/names.js';
import { SHARED_STATE } from './queries.js';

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

const STATE = [...SHARED_STATE, 'status', 'acknowledged_at', 'acknowledged_by', 'repeat_count', 'critical_spans'];

const stateOf = (root) => ({
  ...Object.fromEntries(STATE.map((column) => [column, root[column]])),
  description: root.worst_description,
});

/**
 * The columns of a fault's first report that cache its state.
 * @param {object} [root] that report as it is stored, if these are only the facts since
 */
export function cachedColumns(facts, root) {
  const before = root && stateOf(root);
  const { description, ...columns } = faultState(facts, { before });
  const spans = criticalSpans(facts, { before });
  return Object.assign(columns, { worst_description: description, critical_spans: spans.length > 0 ? spans : null });
}

const latestFactOf = prepared((db, p) =>
  db.selectFrom('fault_facts').select(db.fn.max('seq').as('seq')).where('defect_id', '=', p.id),
);

const updateOfShape = preparedByShape();

async function storeState(tx, root, state) {
  const changed = STATE.filter((column) => !isDeepStrictEqual(state[column], root[column]));
  if (changed.length === 0) return;
  const eachChanged = (valueOf) => Object.fromEntries(changed.map((column) => [column, valueOf(column)]));
  const update = updateOfShape(changed.join(), (db, p) =>
    db
      .updateTable('defects')
      .set(eachChanged((column) => p[column]))
      .where('id', '=', p.id),
  );
  await update(tx, { id: root.id, ...eachChanged((column) => storable(state[column])) });
}

/**
 * Adds a fact to a fault, and brings the cache up to date. It takes no longer for a long history.
 * @param {object} root the fault's first report as it now stands, read under the company's lock
 * @param {object} given a fact as domain/ describes it, with its `received_at`, and its `id` if its maker chose one
 * @returns {Promise<object>} `root` as the fact leaves it
 */
export async function appendFact(tx, root, given) {
  const defined = Object.entries(given).filter(([, value]) => value !== undefined);
  const fact = { id: randomUUID(), ...BLANK_FACT, ...Object.fromEntries(defined) };
  const state = cachedColumns([fact], root);
  const [{ seq }] = await latestFactOf(tx, root);
  queueInsert(tx, 'fault_facts', [{ ...fact, defect_id: root.id, seq: (seq ?? 0) + 1, revision: state.revision }]);
  await storeState(tx, root, state);
  return { ...root, ...state };
}
