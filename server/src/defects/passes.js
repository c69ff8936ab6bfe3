import { appendFact } from './facts.js';
import { findDefect } from './queries.js';

/** Notes on each of its vehicle's faults that a pre-start passed the item, after the report. That resolves nothing. */
export async function notePasses(tx, prestart, answers, known) {
  const { id: related_id, driver_id: member_id, submitted_at: at, received_at } = prestart;
  for (const { id, item_key } of known) {
    if (!answers.some(({ item, value }) => value === 'pass' && item.key === item_key)) continue;
    await appendFact(tx, await findDefect(tx, id), { kind: 'pass', at, received_at, member_id, related_id });
  }
}
