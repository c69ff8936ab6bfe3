import { isRushed, prestartStatus, toIso, worstSeverity } from '#domain';

import { problems } from '../core/problems.js';
import { inCompany } from '../db/locks.js';
import { insertRows } from '../db/prepared.js';
import { notePasses } from '../defects/passes.js';
import { markRepairsSeen } from '../defects/repairs.js';
import { reportFaults } from '../defects/report.js';
import { createOnce } from '../http/idempotency.js';
import { lateWorkFlags } from '../records/evidence.js';
import { findPrestart, noteRefusal } from '../records/prestarts.js';
import { meterOfCheck, recordCheck } from '../records/readings.js';
import { startWithCheck } from '../shifts/start.js';
import { insertAnswers } from './answers.js';
import { readCheck } from './body.js';
import { presentPrestart, withOutcome } from './queries.js';

/** Stores the pre-start, its answers and its faults. Gives the pre-start with the names that go with it. */
async function storeEvidence(tx, caller, { body, template, check, now }) {
  const [id, vehicle_id] = [body.client_id.toLowerCase(), body.vehicle_id.toLowerCase()];
  const { answers, odometer, submitted_at, duration_ms, times } = check;
  const facts = await recordCheck(tx, caller, { id: vehicle_id, odometer, meter: check.meter, at: submitted_at });
  const late = lateWorkFlags(facts.deactivated_at, submitted_at);
  const faults = answers.flatMap((answer) => answer.faults);
  const status = prestartStatus(answers);
  const [company_id, driver_id] = [caller.company.id, caller.member.id];

  const row = {
    id,
    company_id,
    driver_id,
    vehicle_id,
    template_id: template.id,
    template_version: template.version,
    odometer,
    meter: meterOfCheck(check, facts, status),
    status,
    started_at: check.started_at,
    submitted_at,
    received_at: now,
    duration_ms,
    declared: body.declared ?? false,
    fault_count: faults.length,
    worst_severity: worstSeverity(faults.map((fault) => fault.severity)),
    shift_refused: null,
    repairs_seen: await markRepairsSeen(tx, vehicle_id, body.repairs_seen ?? []),
    flags: [...times.flags, ...late, ...(isRushed(duration_ms, answers.length) ? ['rushed'] : [])],
    reported_times: times.reported,
  };
  await insertRows(tx, 'prestarts', [row]);
  insertAnswers(tx, id, answers);
  await notePasses(tx, row, answers);

  const { registration, vehicle_name, deactivated_at } = facts;
  const names = { driver_name: caller.member.display_name, registration, vehicle_name };
  const source = {
    company_id,
    driver_id,
    vehicle_id,
    prestart_id: id,
    shift_id: null,
    received_at: now,
    flags: late,
    names,
  };
  faults.sort((a, b) => a.item.position - b.item.position);
  return {
    prestart: Object.assign(row, names, { template_name: template.name, towed: facts.towed, deactivated_at }),
    ...(await reportFaults(tx, source, faults)),
  };
}

/** The evidence is stored whatever else is true. Whether a shift starts is decided on its own. */
async function submit({ db, clock, alerts, findVersion }, caller, body) {
  const now = toIso(clock.now());
  const template = await findVersion(caller.company.id, body.template_id.toLowerCase(), body.template_version);
  if (!template) throw problems.notFound('That version of the checklist');
  const check = readCheck(body, template, now);

  return inCompany(db, caller.company.id, async (tx) => {
    const { prestart, defects, events } = await storeEvidence(tx, caller, { body, template, check, now });
    const start = await startWithCheck(tx, prestart, body, now);
    if (start.refused) await noteRefusal(tx, Object.assign(prestart, { shift_refused: start.refused }));
    await alerts.raise(tx, caller.company.id, [...events, ...start.events]);
    return { prestart: presentPrestart(prestart, start.shift), defects };
  });
}

/** @param {object} deps with `findVersion` from publishedVersions */
export const submitPrestart = (deps, caller, body) =>
  createOnce({
    create: () => submit(deps, caller, body),
    find: () => findPrestart(deps.db, body.client_id.toLowerCase()),
    isOwn: (stored) => stored.driver_id === caller.member.id,
    present: (stored) => withOutcome(deps.db, stored),
  });
