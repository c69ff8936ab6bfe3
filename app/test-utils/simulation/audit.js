import { asOf, conditionOf, shiftsOf } from './model';

const iso = (time) => new Date(time).toISOString();

/** Everything that the office can read. Each list of records is a Map by id. */
export async function readServer(rig, owner) {
  const inFull = async (path, more) => {
    const records = new Map();
    for (const row of await rig.all(owner, path)) records.set(row.id, { ...row, ...(await more?.(row)) });
    return records;
  };
  const defects = await inFull('/defects');
  for (const { id, repeat_count } of [...defects.values()]) {
    const { repeats } = repeat_count > 0 ? await owner.get(`/defects/${id}`) : { repeats: [] };
    for (const repeat of repeats) defects.set(repeat.id, repeat);
  }
  return {
    now: rig.now(),
    vehicles: (await owner.get('/vehicles')).items,
    alerts: await rig.all(owner, '/alerts'),
    prestarts: await inFull('/prestarts', ({ id }) => owner.get(`/prestarts/${id}`)),
    defects,
    shifts: await inFull('/shifts', async ({ id }) => ({ points: (await owner.get(`/shifts/${id}/points`)).items })),
  };
}

/** What a phone told its driver was saved is stored, whole and once, and nothing else is. */
function auditLedger(ledger, server, { model, pointsArrived }, expectEqual) {
  for (const table of ['prestarts', 'defects', 'shifts']) {
    for (const id of ledger[table].keys()) expectEqual(`${table}: ${id} is stored`, server[table].has(id), true);
  }
  for (const table of ['prestarts', 'defects']) {
    for (const [id, record] of server[table]) {
      const photos = (record.answers ?? [record]).flatMap(({ photo_paths }) => photo_paths).length;
      expectEqual(`${table}: ${id} is one too many`, !ledger[table].has(id), false);
      if (ledger[table].has(id)) expectEqual(`photos of ${id}`, photos, ledger[table].get(id));
    }
  }
  for (const [id, shiftId] of ledger.shiftFacts) {
    expectEqual(`fact ${id} of shift ${shiftId} arrived`, Boolean(model.shifts.get(shiftId)?.facts.has(id)), true);
  }
  for (const id of ledger.points) expectEqual(`point ${id} arrived`, pointsArrived.has(id), true);
}

/** Its resolver had this very report on their screen or, if it was no news, its fault shown as Critical. */
const wasSeen = ({ id, isNews, fault: { resolution } }, resolvedBy) =>
  resolution?.by === resolvedBy && (resolution.reports.includes(id) || (!isNews && resolution.shown === 'critical'));

function auditFaults(model, server, alertsOf, expectEqual) {
  for (const report of model.reports.values()) {
    const { id, fault } = report;
    const stored = server.defects.get(id);
    if (!stored) continue;
    const isResolved = stored.status === 'resolved';
    if (isResolved && report.severity === 'critical') {
      expectEqual(`Critical ${id} was closed by someone who had seen it`, wasSeen(report, stored.resolved_by), true);
    }
    expectEqual(
      `report ${id}`,
      [stored.repeat_of ?? id, isResolved, stored.current_severity, server.defects.get(fault.id)?.worst_description],
      [fault.id, Boolean(fault.resolution), fault.severity, fault.words],
    );
    expectEqual(`alerts of report ${id}`, alertsOf('fault', id), Number(report.isAlerted));
  }
  for (const { id, condition } of server.vehicles) expectEqual(`vehicle ${id}`, condition, conditionOf(model, id));
}

function auditShifts(model, server, alertsOf, expectEqual) {
  const used = new Set();
  for (const shift of shiftsOf(model)) {
    const { id, from, until, start_odometer, end_odometer, clashes_with, flags } = shift;
    const stored = server.shifts.get(id);
    if (!stored) continue;
    const isOver = shift.isEnded || until <= server.now;
    const expected = {
      start_at: iso(from),
      end_at: isOver ? iso(until) : null,
      start_odometer,
      end_odometer,
      clashes_with,
    };
    for (const [field, value] of Object.entries(expected)) expectEqual(`${field} of shift ${id}`, stored[field], value);
    expectEqual(`flags of shift ${id}`, [...stored.flags].sort(), flags);
    expectEqual(
      `trailers of shift ${id}`,
      stored.trailers.map(({ vehicle_id }) => vehicle_id).sort(),
      shift.units
        .slice(1)
        .map(({ vehicle_id }) => vehicle_id)
        .sort(),
    );
    const inHours = [...shift.points.values()].filter((at) => at >= from && at <= until);
    expectEqual(`points of shift ${id}`, stored.points.length, inHours.length);
    const endAlerts = Math.max(alertsOf('shift_end', id), alertsOf('auto_close', id));
    expectEqual(`alerts of shift ${id}`, [alertsOf('shift_start', id), endAlerts], [1, Number(isOver)]);
    expectEqual(`shift ${id} has a twin`, used.has(shift.prestart_id), false);
    used.add(shift.prestart_id);
  }
}

/** A record keeps the names of when it was made, or failing that of when it arrived, and its readings. */
function auditPrestarts(model, server, expectEqual) {
  const readings = ({ answers }) => answers.flatMap(({ reading }) => reading ?? []);
  for (const prestart of model.prestarts.values()) {
    const stored = server.prestarts.get(prestart.id);
    if (!stored) continue;
    for (const [field, owner] of Object.entries({ registration: 'vehicle_id', driver_name: 'driver_id' })) {
      const names = [prestart.at, prestart.arrived].map((at) => asOf(model.names.get(prestart[owner]), at)?.name);
      if (!names.includes(stored[field])) expectEqual(`${field} of ${prestart.id}`, stored[field], names[0]);
    }
    expectEqual(`readings of ${prestart.id}`, readings(stored), readings(prestart));
  }
}

/**
 * Every way in which the server differs from the model of its history, and from the ledger of what phones saved.
 * @param {Awaited<ReturnType<typeof readServer>>} server
 */
export function audit(server, history, ledger) {
  const findings = [...history.findings];
  function expectEqual(what, ...values) {
    const [found, expected] = values.map((value) => JSON.stringify(value));
    if (found !== expected) findings.push(`${what}: ${found}, not ${expected}`);
  }

  const alertCounts = new Map();
  for (const { kind, defect_id, shift_id } of server.alerts) {
    const key = `${kind} ${kind === 'fault' ? defect_id : shift_id}`;
    alertCounts.set(key, (alertCounts.get(key) ?? 0) + 1);
  }
  const alertsOf = (kind, id) => alertCounts.get(`${kind} ${id}`) ?? 0;

  const { model } = history;
  for (const [table, known] of Object.entries({
    prestarts: model.prestarts,
    defects: model.reports,
    shifts: model.shifts,
  })) {
    expectEqual(`how many ${table}`, server[table].size, known.size);
  }
  if (ledger) auditLedger(ledger, server, history, expectEqual);
  auditFaults(model, server, alertsOf, expectEqual);
  auditShifts(model, server, alertsOf, expectEqual);
  auditPrestarts(model, server, expectEqual);
  return findings;
}
