import { SPANS, toIso } from '#domain';

import { inCompany } from '../db/locks.js';
import { changeShift } from './change.js';
import { findShift } from './queries.js';

/** Closes every shift that has run 16 hours. Each is read again under its company's lock, so it closes only once. */
export async function autoCloseShifts({ db, clock, alerts }) {
  const now = toIso(clock.now());
  const overdue = await db
    .selectFrom('shifts')
    .select(['id', 'company_id'])
    .where('end_at', 'is', null)
    .where('start_at', '<=', toIso(Date.parse(now) - SPANS.longestShift))
    .execute();
  for (const { id, company_id } of overdue) {
    await inCompany(db, company_id, async (tx) => {
      const events = await changeShift(tx, await findShift(tx, id), { type: 'auto_close', now });
      await alerts.raise(tx, company_id, events);
    });
  }
}
