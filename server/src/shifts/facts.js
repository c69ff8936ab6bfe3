import { withShiftFacts } from '#domain';

import { insertRows, isAnyOf, prepared } from '../db/prepared.js';

const DETAILS = [
  ...['received_at', 'by_id', 'by_name', 'reason', 'start_odometer', 'end_odometer', 'flags', 'reported_times'],
  ...['vehicle_id', 'registration', 'vehicle_name', 'prestart_id', 'started_offline'],
];

const factsOf = prepared((db, p) =>
  db
    .selectFrom('shift_facts')
    .selectAll()
    .where(isAnyOf(db, 'shift_id', p.ids))
    .orderBy('position'),
);

/** Each kind of fact uses a few of the columns. */
const withoutBlanks = (fact) => Object.fromEntries(Object.entries(fact).filter(([, value]) => value != null));

/** Rows of shifts, each with its facts and with what is derived from them but not stored. */
export async function withFacts(db, rows) {
  if (rows.length === 0) return [];
  const facts = new Map(rows.map((row) => [row.id, []]));
  for (const { shift_id, position: _, ...fact } of await factsOf(db, { ids: [...facts.keys()] })) {
    facts.get(shift_id).push(withoutBlanks(fact));
  }
  return rows.map((row) => Object.assign(withShiftFacts({ ...row, facts: facts.get(row.id) }), row));
}

/** Appends the facts that `after` has and `before` lacks. */
export function storeNewFacts(tx, before, after) {
  const rows = after.facts.map(({ id, kind, at, ...fact }, position) => {
    const details = DETAILS.map((column) => [column, fact[column] ?? null]);
    return { shift_id: after.id, id, position, kind, at, ...Object.fromEntries(details) };
  });
  return insertRows(tx, 'shift_facts', rows.slice(before?.facts.length ?? 0));
}

/** The fields of a fact that a member made. */
export const madeBy = (member, now) => ({ by_id: member.id, by_name: member.display_name, received_at: now });

/** The flags of an end whose phone saw its own clock go back. */
export const setBackFlags = (end) => (end.clock_set_back ? ['clock'] : []);

/** The fields that say what was doubted about a fact, if anything was. */
export function timeFlags(times, moreFlags = []) {
  const flags = [...new Set([...times.flags, ...moreFlags])];
  return withoutBlanks({ flags: flags.length > 0 ? flags : null, reported_times: times.reported });
}
