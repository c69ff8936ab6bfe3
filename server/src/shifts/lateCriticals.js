import { inCompany } from '../db/locks.js';
import { insertRows } from '../db/prepared.js';
import { withFacts } from './facts.js';
import { idsSetOffSince } from './nearby.js';
import { selectShifts } from './queries.js';
import { reflagShifts } from './review.js';

// A Critical that arrives late flags the shifts that have set off since it was seen. The latest are flagged with it, and
// any others wait in `shifts_to_reflag`, so that no transaction is long.

const AT_ONCE = 100;

async function reflagByIds(tx, rows) {
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  return reflagShifts(tx, await withFacts(tx, await selectShifts(tx).where('shifts.id', 'in', ids).execute()));
}

/** Needs the company's lock. @returns {Promise<object[]>} events for alerts.raise */
export async function reflagShiftsSince(tx, { company_id, vehicle_id }, since) {
  const rows = await idsSetOffSince(tx, { vehicleId: vehicle_id, since });
  const later = rows.splice(AT_ONCE).map(({ id }) => ({ shift_id: id, company_id }));
  await insertRows(tx, 'shifts_to_reflag', later, { skipDuplicates: 'shift_id' });
  return reflagByIds(tx, rows);
}

/** Takes one step for each company that has shifts waiting. */
export async function reflagWaitingShifts({ db, alerts }) {
  const waiting = db.selectFrom('shifts_to_reflag');
  for (const { company_id } of await waiting.select('company_id').distinct().execute()) {
    const next = waiting.select('shift_id').where('company_id', '=', company_id).limit(AT_ONCE);
    await inCompany(db, company_id, async (tx) => {
      const rows = await tx
        .deleteFrom('shifts_to_reflag')
        .where('shift_id', 'in', next)
        .returning('shift_id as id')
        .execute();
      await alerts.raise(tx, company_id, await reflagByIds(tx, rows));
    });
  }
}
