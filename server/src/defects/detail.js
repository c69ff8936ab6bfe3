import { LIMITS } from '#domain';

import { isAdmin, readableRecord } from '../http/access.js';
import { companyNameOn } from '../records/queries.js';
import { alertSteps } from './alertSteps.js';
import { latestFacts } from './facts.js';
import { findDefect, findRoot, hasOtherCritical, presentDefect, worstReportsOf } from './queries.js';
import { adminTimeline, driverTimeline } from './timeline.js';

/** Whether resolving this fault clears its vehicle's last Critical, or did. */
async function returnsToService(db, root) {
  if (root.status === 'resolved') return root.returned_to_service;
  return root.severity === 'critical' && !(await hasOtherCritical(db, root));
}

const summary = ({ id, severity, status, outcome, created_at, resolved_at }, description) => ({
  id,
  severity,
  description,
  status,
  outcome,
  created_at,
  resolved_at,
});

/** The faults on its vehicle that this one came after, was found again as, or is a duplicate of. */
async function linkedFaults(db, root) {
  // A fault that took this one's words is named by its first, or this would seem to be a duplicate of itself.
  const wordsOf = (fault) =>
    fault.worst_description === root.worst_description ? fault.description : fault.worst_description;
  const onVehicle = (fault) => (fault?.vehicle_id === root.vehicle_id ? summary(fault, wordsOf(fault)) : null);
  const byId = async (id) => id && onVehicle(await findDefect(db, id));
  const later = await db
    .selectFrom('defects')
    .selectAll()
    .where('follows', '=', root.id)
    .orderBy('created_at')
    .limit(LIMITS.pageSize)
    .execute();
  return {
    earlier: await byId(root.follows),
    later: later.map(onVehicle).filter(Boolean),
    duplicate_of: await byId(root.duplicate_of),
  };
}

/** A defect in full. Admins get its whole group and how it was delivered; a driver gets only their own report. */
export async function describeDefect({ db }, caller, id) {
  const defect = readableRecord(caller, await findDefect(db, id), 'Fault');
  const root = await findRoot(db, defect);
  // Read after the revision, so that the timeline holds at least all that the revision stands for.
  const facts = await latestFacts(db, root, defect.id);
  const detail = { ...presentDefect(caller, defect), returns_to_service: await returnsToService(db, root) };
  if (!isAdmin(caller)) return { ...detail, repeats: [], timeline: driverTimeline(facts, defect) };
  const { reports: repeats } = await worstReportsOf(db, 'repeat_of', root.id);
  const timeline = adminTimeline(facts, await alertSteps(db, root.id));
  const company_name = await companyNameOn(db, 'defects', defect.id);
  const unlisted_steps = (facts.at(-1).seq ?? 0) + 1 - facts.length;
  return { ...detail, company_name, repeats, timeline, unlisted_steps, linked: await linkedFaults(db, root) };
}
