import { SPANS, autoCloseTime, isUnderWay, toIso } from '#domain';

import { inCompany } from '../db/locks.js';
import { findShift } from './queries.js';
import { addFacts } from './review.js';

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
      const shift = await findShift(tx, id);
      if (!shift || !isUnderWay(shift)) return;
      const close = { id: 'auto_close', kind: 'auto_close', at: autoCloseTime(shift.start_at), received_at: now };
      const { events } = await addFacts(tx, shift, [close]);
      await alerts.raise(tx, company_id, events);
    });
  }
}
