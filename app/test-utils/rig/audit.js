import { pointStore } from '../../services/location/pointStore';

const count = (items, test) => items.filter(test).length;

/** Holds what the server has against a simulation's ledger, and lists every way in which they differ. */
export async function audit(rig, { owner, phones, ledger }) {
  const findings = [];
  const expectThat = (holds, finding) => holds || findings.push(finding);
  const alerts = await rig.all(owner, '/alerts');
  const prestarts = await rig.all(owner, '/prestarts');
  const shifts = await rig.all(owner, '/shifts');
  const defects = await rig.all(owner, '/defects');

  for (const phone of phones) {
    for (const { id, problem } of phone.state().outbox) findings.push(`${id} is still queued: ${problem?.message}`);
    for (const error of phone.reported) findings.push(`the app reported ${error.stack}`);
  }
  expectThat((await pointStore.pending()).length === 0, 'points are still queued');

  const sameIds = (name, stored, saved) => {
    for (const id of saved) expectThat(count(stored, (record) => record.id === id) === 1, `${name} ${id} is missing`);
  };
  sameIds('pre-start', prestarts, ledger.prestarts);
  sameIds('defect', defects, ledger.defects.keys());
  sameIds('shift', shifts, ledger.shifts);
  for (const { id } of prestarts) expectThat(ledger.prestarts.has(id), `pre-start ${id} is one too many`);
  for (const { id } of defects) expectThat(ledger.defects.has(id), `defect ${id} is one too many`);
  for (const shift of shifts) {
    expectThat(count(shifts, (other) => other.prestart_id === shift.prestart_id) === 1, `shift ${shift.id} has a twin`);
  }

  for (const { id, photo_paths } of defects) {
    expectThat(photo_paths.length === ledger.defects.get(id), `defect ${id} has ${photo_paths.length} photos`);
    expectThat(
      count(alerts, (alert) => alert.kind === 'fault' && alert.defect_id === id) === 1,
      `alerts of defect ${id}`,
    );
  }

  for (const { id, start_at, end_at, end_odometer, flags } of shifts) {
    const alerted = (kind) => count(alerts, (alert) => alert.kind === kind && alert.shift_id === id);
    const endings = [alerted('shift_end'), alerted('auto_close')];
    expectThat(alerted('shift_start') === 1 && Math.max(...endings) === (end_at ? 1 : 0), `alerts of shift ${id}`);
    expectThat(!end_at || end_at >= start_at, `shift ${id} ends before it starts`);
    expectThat(!flags.includes('clock'), `shift ${id} has an uncorrected clock`);
    expectThat((ledger.ends.get(id) ?? [null]).includes(end_odometer), `shift ${id} has the wrong end reading`);

    const inHours = ({ recorded_at }) => recorded_at >= start_at && (!end_at || recorded_at <= end_at);
    const saved = count(ledger.points, (point) => point.shift_id === id && inHours(point));
    const stored = (await owner.get(`/shifts/${id}/points`)).items.length;
    expectThat(stored === saved, `shift ${id} has ${stored} points of ${saved}`);
  }

  const flagged = (flag) => count(shifts, (shift) => shift.flags.includes(flag));
  const stored = {
    prestarts: prestarts.length,
    defects: defects.length,
    photos: defects.flatMap((defect) => defect.photo_paths).length,
    shifts: shifts.length,
    startedOffline: count(shifts, (shift) => shift.started_offline),
    clashes: flagged('conflict'),
    alerts: alerts.length,
  };
  return { findings, stored };
}
