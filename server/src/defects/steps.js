import { DEFECT_STATUSES, toIso } from '#domain';

import { problems } from '../core/problems.js';
import { inCompany } from '../db/locks.js';
import { inOwnCompany } from '../http/access.js';
import { returnsToService } from './detail.js';
import { defectsOf, findDefect, findRoot } from './queries.js';
import { forgetOldRepairs } from './repairs.js';

/** Each driver who reported it hears once, about their own latest report. */
async function tellReporters(tx, root, by, news) {
  const reports = [root, ...(await defectsOf(tx, 'repeat_of', root.id))].filter((each) => each.driver_id !== by.id);
  const latestByDriver = new Map(reports.map((report) => [report.driver_id, report]));
  return [...latestByDriver.values()].map(({ id, driver_id, vehicle_id, registration, description }) => {
    return { ...news, defect_id: id, driver_id, vehicle_id, registration, description, by_name: by.display_name };
  });
}

async function advance(tx, root, by, { status, resolution_note: note }, now) {
  const change = { status, ...(root.status === 'open' && { acknowledged_at: now, acknowledged_by: by.id }) };
  if (status === 'resolved') {
    Object.assign(change, { resolved_at: now, resolved_by: by.id, resolution_note: note });
    const repair = { repair_unseen: true, returned_to_service: await returnsToService(tx, root) };
    await tx.updateTable('defects').set(repair).where('id', '=', root.id).execute();
  }
  for (const column of ['id', 'repeat_of']) {
    await tx.updateTable('defects').set(change).where(column, '=', root.id).execute();
  }
  if (status === 'resolved') await forgetOldRepairs(tx, root);
  return tellReporters(tx, root, by, { kind: `fault_${status}`, occurred_at: now, note });
}

/** Moves a fault and its repeats forward. Resolving an open one acknowledges it too. */
export const stepDefect = ({ db, clock, alerts }, caller, id, step) =>
  inCompany(db, caller.company.id, async (tx) => {
    const root = await findRoot(tx, inOwnCompany(caller, await findDefect(tx, id), 'Fault'));
    const steps = DEFECT_STATUSES.indexOf(step.status) - DEFECT_STATUSES.indexOf(root.status);
    if (root.status === 'resolved' && root.resolved_by !== caller.member.id) {
      throw problems.alreadyResolved(root.resolved_by_name);
    }
    if (steps < 0) throw problems.backwardStep(root.status);
    if (step.status !== 'open') await alerts.stopReminders(tx, root.id);
    if (root.worsened) await tx.updateTable('defects').set({ worsened: false }).where('id', '=', root.id).execute();
    const events = steps > 0 ? await advance(tx, root, caller.member, step, toIso(clock.now())) : [];
    await alerts.raise(tx, root.company_id, events);
  });
