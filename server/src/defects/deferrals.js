import { DAY, toIso } from '#domain';

import { dayBounds } from '../core/zones.js';
import { inCompany } from '../db/locks.js';
import { adminEvent } from './events.js';
import { appendFact } from './facts.js';
import { findDefect } from './queries.js';

/** Raises each deferred fault again when its date starts. Each is read again under the lock, so it is raised once. */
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
    if (dayBounds(timezone, until).start > now) continue;
    await inCompany(db, company_id, async (tx) => {
      const root = await findDefect(tx, id);
      if (root?.deferred_until !== until) return;
      const fault = await appendFact(tx, root, { kind: 'deferral_end', at: now, received_at: now, until });
      await alerts.raise(tx, company_id, [adminEvent('deferral_ended', fault, { occurred_at: now })]);
    });
  }
}
