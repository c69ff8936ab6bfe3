import { DAY, HOUR, MINUTE, toIso } from '#domain';

import { inCompany } from '../db/locks.js';
import { queueInsert } from '../db/prepared.js';

/** How long after the server got a fault it is raised again, and how often after that, until someone responds. */
const REMIND = {
  critical: { after: [10 * MINUTE, 30 * MINUTE, 2 * HOUR], thenEvery: 2 * HOUR },
  major: { after: [2 * HOUR], thenEvery: DAY },
};

/** Reminders that fell due while the server was down count as one. */
function nextDue(severity, startedAt, now) {
  const { after, thenEvery } = REMIND[severity];
  const age = now - startedAt;
  const repeats = Math.floor((age - after.at(-1)) / thenEvery) + 1;
  return toIso(startedAt + (after.find((span) => span > age) ?? after.at(-1) + repeats * thenEvery));
}

/** Starts the reminders for each fault that is new, worse or no longer deferred in `causes`, afresh if they were running. */
export function startReminders(tx, causes, now) {
  const started_at = toIso(now);
  const rows = new Map();
  for (const { company_id, events } of causes) {
    for (const { kind, quiet, root_id, severity } of events) {
      if (!['fault', 'deferral_ended'].includes(kind) || quiet || !REMIND[severity]) continue;
      const due_at = nextDue(severity, now, now);
      rows.set(root_id, { root_defect_id: root_id, company_id, severity, started_at, due_at });
    }
  }
  queueInsert(tx, 'fault_reminders', [...rows.values()], { replaceBy: 'root_defect_id' });
}

export const stopReminders = (tx, rootId) =>
  tx.deleteFrom('fault_reminders').where('root_defect_id', '=', rootId).execute();

const dueReminders = (db, now) => db.selectFrom('fault_reminders as reminder').where('due_at', '<=', toIso(now));

async function remindCompany(tx, companyId, now, raise) {
  const due = await dueReminders(tx, now)
    .innerJoin('defects', 'defects.id', 'reminder.root_defect_id')
    .innerJoin('vehicles', 'vehicles.id', 'defects.vehicle_id')
    .where('reminder.company_id', '=', companyId)
    .select(['defects.id', 'defects.vehicle_id', 'defects.prestart_id', 'defects.worst_description'])
    .select(['vehicles.registration', 'reminder.severity', 'reminder.started_at'])
    .orderBy('reminder.due_at')
    .limit(100)
    .execute();

  for (const { id, severity, started_at } of due) {
    const due_at = nextDue(severity, Date.parse(started_at), now);
    await tx.updateTable('fault_reminders').set({ due_at }).where('root_defect_id', '=', id).execute();
  }
  const events = due.map((fault) => ({
    ...fault,
    kind: 'fault_reminder',
    occurred_at: toIso(now),
    defect_id: fault.id,
    root_id: fault.id,
    description: fault.worst_description,
  }));
  await raise(tx, companyId, events);
}

/** Each company's are read again under its lock, so a reminder fires once however many servers run. */
export async function sendReminders({ db, clock }, raise) {
  const now = clock.now();
  const companies = await dueReminders(db, now).select('company_id').distinct().execute();
  for (const { company_id } of companies) {
    await inCompany(db, company_id, (tx) => remindCompany(tx, company_id, now, raise));
  }
}
