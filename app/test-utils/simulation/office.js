import { DAY, SEVERITIES } from '@prestart/domain';
import { randomUUID } from 'node:crypto';

import { conditionOf, mayDecide } from './model';

/** The answer, or null for a 409. */
const unlessRefused = (request) =>
  request.catch((error) => (/ answered 409/.test(error.message) ? null : Promise.reject(error)));

/** Admins, each of whom acts on screens that they opened some time ago. Every step runs in its turn in the history. */
export function createOffice({ rig, history, admins, drivers, tally, random: { chance, pick, weighted } }) {
  const [owner] = admins;
  let screens = [];
  let renames = 0;

  async function openFault(admin, id) {
    const fault = await admin.get(`/defects/${id}`);
    const reports = [fault, ...fault.repeats].map((report) => report.id);
    return { admin, id, revision: fault.revision, severity: fault.severity, reports, seenUpTo: history.length() };
  }

  function send({ admin, id, revision: base_revision }, { kind, severity }) {
    if (kind === 'acknowledge') return admin.patch(`/defects/${id}`, { status: 'acknowledged', base_revision });
    if (kind === 'resolve')
      return admin.patch(`/defects/${id}`, { status: 'resolved', resolution_note: 'Repaired', base_revision });
    // Far enough off that it never comes due in a run.
    const until = kind === 'defer' ? new Date(rig.now() + 89 * DAY).toISOString().slice(0, 10) : undefined;
    const event = { client_id: randomUUID(), kind, note: 'Looked at it', base_revision, severity, until };
    return admin.post(`/defects/${id}/events`, event);
  }

  async function decide(screen, step) {
    const { admin, severity: shown, ...seen } = screen;
    const decision = { ...seen, ...step, type: 'decision', shown, by: admin.member.id, at: rig.now() };
    const { fault } = history.model.reports.get(screen.id);
    const isRepeat = step.kind === 'resolve' && fault.resolution?.by === decision.by;
    const isAllowed = isRepeat || mayDecide(fault, decision);
    const isTaken = Boolean(await unlessRefused(send(screen, step)));
    if (isTaken !== isAllowed) {
      history.findings.push(`${step.kind} on fault ${screen.id} was wrongly ${isTaken ? 'taken' : 'refused'}`);
    }
    if (isTaken) history.add(decision);
    tally[isTaken ? 'decisions' : 'staleDecisions'] += 1;
  }

  function someStep({ severity }) {
    const kind = weighted([
      [12, 'resolve'],
      [3, 'acknowledge'],
      [2, 'regrade'],
      [1, 'defer'],
    ]);
    return kind === 'regrade' ? { kind, severity: pick(SEVERITIES.filter((other) => other !== severity)) } : { kind };
  }

  async function workOnFaults() {
    const due = screens.filter(() => chance(0.6));
    screens = screens.filter((screen) => !due.includes(screen));
    for (const screen of due) await decide(screen, someStep(screen));
    for (const { id } of history.model.faults.filter((fault) => !fault.resolution && chance(0.6))) {
      screens.push(await openFault(pick(admins), id));
    }
  }

  async function checkFleet() {
    const { items: vehicles } = await owner.get('/vehicles');
    for (const { id, condition } of vehicles) {
      const expected = conditionOf(history.model, id);
      if (condition !== expected) history.findings.push(`vehicle ${id} was ${condition}, and should be ${expected}`);
    }
    const { items: active } = await owner.get('/shifts?status=active');
    for (const field of ['driver_id', 'vehicle_id']) {
      if (new Set(active.map((shift) => shift[field])).size < active.length)
        history.findings.push(`two active shifts had one ${field}`);
    }
    return { vehicles, active };
  }

  async function endShift({ id: shift_id }) {
    const id = randomUUID();
    const { facts } = await pick(admins).post(`/shifts/${shift_id}/end`, { client_id: id, reason: 'Forgot to end it' });
    history.add({ type: 'end', shift_id, id, at: Date.parse(facts.find((fact) => fact.id === id).at) });
  }

  async function rename(vehicle) {
    const name = `NEW${(renames += 1)}`;
    const driver = chance(0.5) && pick(drivers);
    await (driver
      ? driver.patch('/me', { display_name: name })
      : owner.patch(`/vehicles/${vehicle.id}`, { registration: name }));
    history.add({ type: 'name', id: driver ? driver.member.id : vehicle.id, name, at: rig.now() });
    tally.renames += 1;
  }

  async function setArchived({ id }, archived) {
    if (!(await unlessRefused(owner.patch(`/vehicles/${id}`, { archived })))) return;
    history.add({ type: 'archive', id, archived, at: rig.now() });
    tally.archivings += Number(archived);
  }

  return {
    openFault: (admin, id) => history.inTurn(() => openFault(admin, id)),
    decide: (screen, step) => history.inTurn(() => decide(screen, step)),

    work: () =>
      history.inTurn(async () => {
        await workOnFaults();
        const { vehicles, active } = await checkFleet();
        const archived = vehicles.find((vehicle) => vehicle.archived);
        if (active.length > 0 && chance(0.1)) await endShift(pick(active));
        if (chance(0.1)) await rename(pick(vehicles));
        if (chance(archived ? 0.3 : 0.1)) await setArchived(archived ?? pick(vehicles), !archived);
      }),

    /** After a restore, the app reloads whatever is open. */
    closeScreens() {
      screens = [];
    },
  };
}
