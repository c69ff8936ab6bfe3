import { DAY, HOUR, MINUTE, SECOND } from '@prestart/domain';

import { SHIFT_FORM } from '../../redux/draftsSlice';
import { photoFiles } from '../../services/device/photoFiles';
import { doCheck, recordOf, recordsOf, saveFault, shiftOf, vehiclesOn } from '../../test-utils/rig/driving';
import { rigTest } from '../../test-utils/rig/rig';

const BRAKES = { Brakes: { severity: 'critical', description: 'Pedal goes to the floor', photos: 1 } };
const MIRROR = { Mirrors: { severity: 'minor', description: 'Left mirror cracked', photos: 1 } };

const restoreTest = (name, story) => rigTest(name, story, { onDisk: true });
const writesOf = ({ line }) => line.log.filter((each) => /^POST \/(prestarts|shifts|defects)/.test(each.line));
const conditionOn = async (list) => (await list('/vehicles'))[0].condition;

restoreTest('a whole shift and a Critical are sent again, as they happened, and once', async ({ rig, phone, list }) => {
  const restore = await rig.backUp();
  await doCheck(phone, { faults: MIRROR, odometer: 1_547_540 });
  await rig.pass(HOUR);
  await saveFault(phone, SHIFT_FORM, { severity: 'major', description: 'Wiper smears', photos: 2 });
  await phone.app.shifts.correctStart(shiftOf(phone), { start_odometer: 154_754, reason: 'A digit too many' });
  await rig.pass(HOUR);
  await phone.app.shifts.end(154_900);
  await rig.pass(HOUR);
  await doCheck(phone, { faults: BRAKES });
  await rig.quiet();
  const records = async () => [
    (await list('/prestarts')).map(({ id, status, submitted_at }) => ({ id, status, submitted_at })),
    (await list('/shifts')).map(({ id, start_at, end_at, start_odometer, end_odometer, flags }) => ({
      id,
      start_at,
      end_at,
      start_odometer,
      end_odometer,
      flags,
    })),
    (await list('/defects')).map(({ id, shift_id, created_at, photo_paths }) => ({
      id,
      shift_id,
      created_at,
      photo_paths,
    })),
  ];
  const before = await records();
  expect(before.map((each) => each.length)).toEqual([2, 1, 3]);

  // Long enough for the local records to have gone.
  await rig.pass(5 * DAY);
  await rig.pass(MINUTE);
  expect(recordsOf(phone).prestarts).toEqual([]);
  await restore();
  expect(await conditionOn(list)).toBe('fit');
  phone.line.fate = (line) => (line === 'POST /prestarts' ? 503 : undefined);
  await phone.relaunch();
  await rig.quiet();
  expect(recordsOf(phone).defects.map(({ sync }) => sync)).toEqual(['pending', 'pending', 'pending']);
  expect(vehiclesOn(phone)[0].condition).toBe('unfit');

  phone.line.fate = () => undefined;
  await rig.pass(MINUTE);
  expect([await records(), await conditionOn(list), phone.state().outbox]).toEqual([before, 'unfit', []]);
  const sent = writesOf(phone).length;
  await phone.relaunch();
  await rig.pass(HOUR);
  expect(writesOf(phone)).toHaveLength(sent);
});

restoreTest(
  'a restore is noticed with the app open, and an end that the office lost is forgotten',
  async ({ rig, fleet, phone, list }) => {
    await doCheck(phone);
    const restore = await rig.backUp();
    await fleet.owner.post(`/shifts/${shiftOf(phone).id}/end`, { reason: 'Forgot' });
    await saveFault(phone, SHIFT_FORM, BRAKES.Brakes);
    await rig.pass(5 * MINUTE);
    expect(shiftOf(phone)).toBeNull();
    await restore();
    await rig.pass(5 * MINUTE);
    expect(await list('/defects')).toMatchObject([{ severity: 'critical', photo_paths: [expect.any(String)] }]);
    expect(shiftOf(phone)).toMatchObject({ id: (await list('/shifts?status=active'))[0].id, sync: 'sent' });
  },
);

restoreTest('an end that finds its shift gone brings the shift back', async ({ rig, phone, list }) => {
  const restore = await rig.backUp();
  await doCheck(phone);
  await rig.pass(MINUTE);
  await restore();
  await phone.app.shifts.end(1100);
  await rig.quiet();
  expect([await list('/shifts'), phone.state().outbox]).toMatchObject([[{ status: 'ended', end_odometer: 1100 }], []]);
});

restoreTest(
  "a lost sign-in's Critical grounds the vehicle for the next driver, and goes when its own is back",
  async ({ rig, fleet, phone, list }) => {
    const ana = await rig.api.member(fleet.owner, { name: 'Ana Diaz' });
    const restore = await rig.backUp();
    await rig.signIn(phone, ana);
    await doCheck(phone, { faults: BRAKES });
    await rig.quiet();
    await restore();
    await rig.pass(5 * MINUTE);
    expect(phone.state().session.current).toBeNull();

    await rig.signIn(phone, fleet.driver);
    expect(await doCheck(phone)).toMatchObject({ shift: null, shift_refused: 'vehicle_unfit' });
    await rig.signIn(phone, ana);
    expect(await list('/defects')).toMatchObject([{ driver_name: 'Ana Diaz', severity: 'critical' }]);
  },
);

restoreTest(
  'a fault reaches the office although its vehicle and checklist were lost',
  async ({ rig, fleet, phone, list }) => {
    const restore = await rig.backUp();
    const van = { registration: 'VAN456', type: 'Van' };
    const { id: vehicleId } = await rig.api.vehicle(fleet.owner, van);
    await rig.api.template(fleet.owner, { vehicle_type: 'Van' });
    await rig.pass(5 * MINUTE);
    const { id } = await doCheck(phone, { vehicleId, faults: BRAKES });
    await rig.quiet();
    await restore();
    await rig.pass(5 * MINUTE);
    expect(recordOf(phone, id)).toMatchObject({ sync: 'attention', defects: [{ sync: 'attention' }] });
    expect(phone.state().outbox[0].problem.message).toMatch(/went back to a backup.*checklist/);

    const added = await rig.api.vehicle(fleet.owner, van);
    await rig.pass(5 * MINUTE);
    expect(await list('/defects')).toMatchObject([
      { vehicle_id: added.id, severity: 'critical', item_label: 'Brakes', photo_paths: [expect.any(String)] },
    ]);
    expect(phone.state().outbox).toMatchObject([{ kind: 'prestart', problem: { retryable: false } }]);
  },
);

rigTest('a fault reaches the office although a proxy refuses its check as too large', async ({ rig, phone, list }) => {
  phone.line.fate = (line) => (line === 'POST /prestarts' ? 413 : undefined);
  await doCheck(phone, { faults: BRAKES });
  await rig.quiet();
  expect(await list('/defects')).toMatchObject([{ severity: 'critical', item_label: 'Brakes' }]);
});

rigTest('sent photos are kept for 7 days and records for 30, outside the store', async ({ rig, phone }) => {
  await doCheck(phone, { faults: BRAKES });
  const keptAfter = async (days) => {
    await rig.pass(days * DAY);
    await rig.pass(30 * SECOND);
    const kinds = [...phone.disk.values.keys()].flatMap((key) => key.match(/^sent\/.*\/(prestart|photo)\//)?.[1] ?? []);
    return [...kinds, ...(await photoFiles.names()).map(() => 'file')];
  };
  expect(await keptAfter(6.5)).toEqual(['prestart', 'photo', 'file']);
  expect(phone.disk.values.get('persist:work')).not.toContain('Pedal');
  expect(await keptAfter(1)).toEqual(['prestart']);
  expect(await keptAfter(22)).toEqual(['prestart']);
  expect(await keptAfter(1)).toEqual([]);
});
