import { DAY, toIso } from '#domain';

import { clockReading } from '../core/zones.js';
import { inCompany } from '../db/locks.js';
import { adminEvent } from './events.js';
import { appendFact } from './facts.js';
import { findDefect } from './queries.js';

/** By the company's clocks. It is texted, so it waits for the working day. */
const ENDS_AT = '07:00';

/** Raises each deferred fault again on its date. Each is read again under the lock, so it is raised once. */
export async function endDeferrals({ db, clock, alerts }) {
  const now = toIso(clock.now());
  const nearlyDue = await db
    .selectFrom('defects')
    .innerJoin('companies', 'companies.id', 'defects.company_id')
    .select(['defects.id', 'company_id', 'deferred_until', 'timezone'])
    .where('deferred_until', '<=', toIso(clock.now() + DAY).slice(0, 10))
    .where('repeat_of', 'is', null)
    .execute();

  for (const { id, company_id, deferred_until: until, timezone } of nearlyDue) {
    if (clockReading(timezone, clock.now()) < `${until}T${ENDS_AT}`) continue;
    await inCompany(db, company_id, async (tx) => {
      const root = await findDefect(tx, id);
      if (root?.deferred_until !== until) return;
      const fault = await appendFact(tx, root, { kind: 'deferral_end', at: now, received_at: now, until });
      await alerts.raise(tx, company_id, [adminEvent('deferral_ended', fault, { occurred_at: now })]);
    });
  }
}
