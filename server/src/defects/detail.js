import { sql } from 'kysely';

import { prepared } from '../db/prepared.js';
import { isAdmin, readableRecord } from '../http/access.js';
import { criticalsOn } from '../records/criticals.js';
import { defectsOf, findDefect, findRoot, presentDefect } from './queries.js';

const otherCriticals = prepared((db, p) =>
  db.selectNoFrom(
    sql`exists (${criticalsOn(p.vehicle_id)} and resolved_at is null and coalesce(repeat_of, id) <> ${p.id})`.as('any'),
  ),
);

/** Whether resolving this fault clears its vehicle's last Critical, or did. */
export async function returnsToService(db, root) {
  if (root.status === 'resolved') return root.returned_to_service;
  return root.severity === 'critical' && !(await otherCriticals(db, root))[0].any;
}

const step = (name, at, who, detail = null) => ({ step: name, at, who, detail });

const reportStep = (report) =>
  report.repeat_of
    ? step('repeated', report.created_at, report.driver_name, report.reported_severity)
    : step('reported', report.created_at, report.driver_name);

/** A phone's clock may run a little ahead of the server's, but the first report always leads. */
function timelineOf([first, ...repeats], deliveries, root) {
  const later = [
    ...repeats.map(reportStep),
    ...deliveries,
    step('acknowledged', root.acknowledged_at, root.acknowledged_by_name),
    step('resolved', root.resolved_at, root.resolved_by_name),
  ];
  return [reportStep(first), ...later.filter(({ at }) => at).sort((a, b) => a.at.localeCompare(b.at))];
}

/** A defect in full. Admins get its whole group and how it was delivered; a driver gets only their own report. */
export async function describeDefect({ db, alerts }, caller, id) {
  const defect = readableRecord(caller, await findDefect(db, id), 'Fault');
  const root = await findRoot(db, defect);
  const detail = { ...presentDefect(caller, defect), returns_to_service: await returnsToService(db, root) };
  if (!isAdmin(caller)) return { ...detail, repeats: [], timeline: timelineOf([defect], [], root) };
  const repeats = await defectsOf(db, 'repeat_of', root.id);
  return { ...detail, repeats, timeline: timelineOf([root, ...repeats], await alerts.timeline(root.id), root) };
}
