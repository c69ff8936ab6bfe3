import { toIso } from '#domain';

import { problems } from '../core/problems.js';
import { asCaller } from '../db/locks.js';
import { readableRecord } from '../http/access.js';
import { findShift, presentShift } from './queries.js';
import { addFacts } from './review.js';

/** A shift is always sent with all its facts. A trailer is detached only once for each time that it is attached. */
const MOST_FACTS = {
  correction: [20, 'corrections'],
  attach: [100, 'trailer changes'],
  driver_end: [20, 'ends'],
  admin_end: [20, 'ends'],
};

function refuseOneTooMany(shift, { kind }) {
  const [most, things] = MOST_FACTS[kind] ?? [Infinity];
  if (shift.facts.filter((fact) => fact.kind === kind).length >= most) throw problems.shiftFull(things, most);
}

/**
 * Adds one fact to a shift that the caller may read, however often its request is sent.
 * @param {{id: string, clientId?: string}} request the shift, and the id that the client gave the fact
 * @param {(shift: object, now: string, tx: object) => object|null} makeFact throws to refuse it; null adds nothing
 * @returns {Promise<{created: boolean, record: object}>} the shift
 */
export const changeShift = ({ db, clock, alerts }, caller, { id, clientId }, makeFact) =>
  asCaller(db, caller, async (tx) => {
    const stored = readableRecord(caller, await findShift(tx, id), 'Shift');
    const isRepeat = stored.facts.some((fact) => fact.id === clientId);
    const fact = isRepeat ? null : await makeFact(stored, toIso(clock.now()), tx);
    if (!fact) return { created: false, record: presentShift(stored) };
    refuseOneTooMany(stored, fact);
    const { shift, events } = await addFacts(tx, stored, [fact]);
    await alerts.raise(tx, stored.company_id, events);
    return { created: true, record: presentShift(shift) };
  });
