import { sql } from 'kysely';

import { checkFlags, prestartStatus, worstSeverity } from '#domain';

import { adminsOf } from '../alerts/write.js';
import { mergeInserts, preparedForEach, queueInsert } from '../db/prepared.js';
import { forEachTogether, together } from '../db/together.js';
import { raiseRepeats } from '../defects/lowestSeverity.js';
import { notePasses } from '../defects/passes.js';
import { markRepairsSeen } from '../defects/repairs.js';
import { gaveCritical, reportFaults } from '../defects/report.js';
import { knownFaults } from '../defects/standing.js';
import { lateWorkFlags } from '../records/evidence.js';
import { noteRefusal } from '../records/prestarts.js';
import { meterOfCheck, recordCheck } from '../records/readings.js';
import { startWithCheck } from '../shifts/start.js';
import { insertAnswers } from './answers.js';
import { presentPrestart } from './queries.js';

const IDS = { id: 'uuid', company_id: 'uuid', driver_id: 'uuid', vehicle_id: 'uuid' };

const vehiclesAndDrivers = preparedForEach(IDS, (db, p) =>
  db
    .selectFrom('vehicles')
    .innerJoin('members', (join) => join.on('members.id', '=', p.driver_id))
    .select(['registration', 'name as vehicle_name', 'meter', 'towed', 'display_name as driver_name', 'deactivated_at'])
    .select(sql`exists (select 1 from prestarts where id = ${p.id})`.as('is_resent'))
    .where('vehicles.id', '=', p.vehicle_id)
    .where('vehicles.company_id', '=', p.company_id),
);

/**
 * What each submit must read under its company's lock, as `{submission, subjects, known, admins}`. There are no
 * `subjects` if its vehicle is unknown. An archived vehicle is found, since evidence is never refused. All share one
 * list of `admins`.
 */
export async function readContexts(tx, submissions) {
  const ids = submissions.map((submission) => submission.ids);
  const times = submissions.map(({ ids, check }) => ({
    companyId: ids.company_id,
    vehicleId: ids.vehicle_id,
    at: check.submitted_at,
  }));
  const companyIds = [...new Set(ids.map((each) => each.company_id))];
  const [subjects, known, admins] = await together([
    vehiclesAndDrivers(tx, ids),
    knownFaults(tx, times),
    adminsOf(tx, { companyIds }),
  ]);
  return submissions.map((submission, index) => ({
    submission,
    subjects: subjects[index][0],
    known: known[index],
    admins,
  }));
}

function prestartRow({ ids, body, template, check, now }, { vehicle, faults, late, repairs_seen }) {
  const { answers, duration_ms, times } = check;
  const worst_severity = worstSeverity(faults.map((fault) => fault.severity));
  const status = worst_severity === 'critical' ? 'unfit' : prestartStatus(answers);
  return {
    id: ids.id,
    company_id: ids.company_id,
    driver_id: ids.driver_id,
    vehicle_id: ids.vehicle_id,
    template_id: template.id,
    template_version: template.version,
    odometer: check.odometer,
    meter: meterOfCheck(check, vehicle, status),
    status,
    started_at: check.started_at,
    submitted_at: check.submitted_at,
    received_at: now,
    duration_ms,
    declared: body.declared ?? false,
    fault_count: faults.length,
    worst_severity,
    raised_to_unfit: status === 'unfit' && !gaveCritical(faults),
    shift_refused: null,
    repairs_seen,
    repairs_signed: Boolean(body.repairs_signed && body.declared) && repairs_seen.length > 0,
    flags: [...times.flags, ...late, ...checkFlags(check)],
    reported_times: times.reported,
  };
}

/** Where a pre-start's faults were found, for reportFaults. */
const sourceOf = ({ id, company_id, driver_id, vehicle_id, received_at }, names, flags) => ({
  company_id,
  driver_id,
  vehicle_id,
  prestart_id: id,
  shift_id: null,
  received_at,
  flags,
  names,
});

/** Stores the pre-start, its answers and its faults whatever else is true. Whether a shift starts is decided on its own. */
async function storeSubmit(tx, { submission, subjects, known, startChecks }) {
  const { ids, body, template, check, now } = submission;
  const { driver_name, registration, vehicle_name, towed, deactivated_at } = subjects;
  const names = { driver_name, registration, vehicle_name };
  const late = lateWorkFlags(deactivated_at, check.submitted_at);
  const faults = await raiseRepeats(tx, ids.vehicle_id, submission.faults);
  const repairs_seen = await markRepairsSeen(tx, ids.vehicle_id, body.repairs_seen ?? []);
  const row = prestartRow(submission, { vehicle: subjects, faults, late, repairs_seen });

  queueInsert(tx, 'prestarts', [row]);
  insertAnswers(tx, row, check.answers);
  await notePasses(tx, row, check.answers, known);
  const { defects, events } = await reportFaults(tx, sourceOf(row, names, late), faults);

  const prestart = Object.assign(row, names, { template_name: template.name, towed, deactivated_at });
  const start = await startWithCheck(tx, prestart, body, now, startChecks);
  if (start.refused) await noteRefusal(tx, Object.assign(prestart, { shift_refused: start.refused }));
  return {
    cause: { company_id: row.company_id, events: [...events, ...start.events] },
    outcome: { prestart: presentPrestart(prestart, start.shift), defects },
  };
}

/**
 * Stores submits that can't affect each other, with their alerts, and gives each one's outcome.
 * @param {object[]} contexts from readContexts, each with `startChecks` if its own faults can't change them
 */
export async function storeSubmits(tx, alerts, contexts) {
  for (const { ids, check } of contexts.map((context) => context.submission)) {
    recordCheck.queue(tx, { id: ids.vehicle_id, odometer: check.odometer, meter: check.meter, at: check.submitted_at });
  }
  mergeInserts(tx, ['prestarts', 'checklist_answers', 'defects', 'shifts']);
  const stored = await forEachTogether(tx, contexts, (context) => storeSubmit(tx, context));
  await alerts.raiseAll(
    tx,
    stored.map((each) => each.cause),
    contexts[0]?.admins,
  );
  return stored.map((each) => each.outcome);
}
