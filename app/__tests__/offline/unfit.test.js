import { HOUR, MINUTE, SECOND } from '@prestart/domain';

import { beginCheck, doCheck, itemOf, recordOf, saveFault, shiftOf, vehiclesOn } from '../../test-utils/rig/driving';
import { rigTest } from '../../test-utils/rig/rig';

const CRITICAL = { severity: 'critical', description: 'Pedal goes to the floor' };
const START = { locationAvailable: true };

const conditionOn = (phone) => vehiclesOn(phone)[0].condition;
const resolve = (fleet, { id }) => fleet.owner.patch(`/defects/${id}`, { status: 'resolved', resolution_note: 'Done' });
const loadsOfFleet = (phone) => phone.line.log.filter(({ line }) => line === 'GET /vehicles').length;

async function colleagueFinds(rig, fleet, fault = CRITICAL) {
  const driver = await rig.api.member(fleet.owner, { name: 'Ana Diaz' });
  const { defects, shift } = await rig.api.prestart({ ...fleet, driver }, { faults: { Brakes: fault } });
  if (shift) await rig.api.endShift(driver, shift);
  return defects[0];
}

/** The signal goes without the phone noticing, so its next request counts as attempted. */
function fadeOut(phone) {
  phone.line.fate = () => 'drop';
}

rigTest('a vehicle that the server called unfit gets no shift from the phone', async ({ rig, fleet, phone }) => {
  await colleagueFinds(rig, fleet);
  phone.line.fate = (line) => (line === 'POST /prestarts' ? undefined : 'drop');
  const { id } = await doCheck(phone);
  await rig.quiet();
  await phone.relaunch();
  await rig.quiet();
  await phone.app.shifts.start(recordOf(phone, id), START);
  expect(recordOf(phone, id)).toMatchObject({ shift: null, shift_refused: 'vehicle_unfit' });
  expect(conditionOn(phone)).toBe('unfit');
});

rigTest('nor does one that it called unfit at a later start', async ({ rig, fleet, phone }) => {
  const ana = await rig.api.member(fleet.owner, { name: 'Ana Diaz' });
  await rig.api.prestart({ ...fleet, driver: ana });
  const { id } = await doCheck(phone);
  await rig.quiet();
  await rig.api.prestart({ ...fleet, driver: ana }, { faults: { Brakes: CRITICAL } });
  phone.line.fate = (line) => (line === 'POST /shifts' ? undefined : 'drop');
  await phone.app.shifts.start(recordOf(phone, id), START);
  phone.setSignal(false);
  await rig.quiet();
  await phone.app.shifts.start(recordOf(phone, id), START);
  expect(recordOf(phone, id)).toMatchObject({ shift: null, shift_refused: 'vehicle_unfit' });
});

for (const [when, ask] of Object.entries({
  'on submitting': (phone) => (fadeOut(phone), doCheck(phone)),
  'at a later start': async (phone) => {
    const { id } = await doCheck(phone);
    fadeOut(phone);
    await phone.app.shifts.start(recordOf(phone, id), START);
    return recordOf(phone, id);
  },
})) {
  rigTest(`a shift that the phone refused ${when} doesn't start by itself hours later`, async (context) => {
    const { rig, fleet, phone, list } = context;
    const defect = await colleagueFinds(rig, fleet);
    await phone.app.refresh();
    expect(await ask(phone)).toMatchObject({ shift: null, shift_refused: 'vehicle_unfit' });
    await rig.pass(2 * HOUR);
    await resolve(fleet, defect);
    phone.setSignal(true);
    await rig.pass(MINUTE);
    expect([phone.state().outbox, await list('/shifts')]).toEqual([[], []]);
  });
}

rigTest('a repair that the phone has not heard of yet holds nobody up', async ({ rig, fleet, phone }) => {
  const defect = await colleagueFinds(rig, fleet);
  await phone.app.refresh();
  await resolve(fleet, defect);
  expect((await doCheck(phone)).shift).toMatchObject({ status: 'active', started_offline: false });
});

rigTest("a driver stopped by a colleague's fault sees the repair in half a minute", async ({ rig, fleet, phone }) => {
  const defect = await colleagueFinds(rig, fleet);
  await doCheck(phone);
  await rig.pass(SECOND);
  expect(conditionOn(phone)).toBe('unfit');
  await resolve(fleet, defect);
  await rig.pass(30 * SECOND);
  expect(conditionOn(phone)).toBe('fit');

  const loads = loadsOfFleet(phone);
  await rig.pass(2 * MINUTE, 4);
  expect(loadsOfFleet(phone)).toBe(loads);
});

rigTest('a Critical fault that can never be sent stops counting once a colleague has reported it', async (context) => {
  const { rig, fleet, phone } = context;
  phone.setSignal(false);
  await rig.quiet();
  await doCheck(phone, { faults: { Brakes: CRITICAL } });
  await rig.wire.post('/auth/sign-out', { authorization: `Bearer ${await phone.app.token()}` });
  phone.setSignal(true);
  await rig.quiet();

  await rig.signIn(phone, await rig.api.member(fleet.owner, { name: 'Ana Diaz' }));
  const [known] = vehiclesOn(phone)[0].faults;
  const { defects } = await doCheck(phone, { faults: { Brakes: { ...CRITICAL, repeat_of: known.id } } });
  await rig.quiet();
  expect(conditionOn(phone)).toBe('unfit');
  await resolve(fleet, defects[0]);
  await rig.pass(30 * SECOND);
  await doCheck(phone);
  expect([conditionOn(phone), shiftOf(phone)?.status]).toEqual(['fit', 'active']);
});

rigTest('a fault made Critical after its repair is not taken as already repaired', async ({ rig, fleet, phone }) => {
  const minor = await colleagueFinds(rig, fleet, { severity: 'minor', description: 'Soft pedal' });
  await beginCheck(phone);
  const brakes = itemOf(phone, 'Brakes').id;
  await saveFault(phone, brakes, { severity: 'minor', repeat_of: minor.id });
  await rig.pass(MINUTE);
  await resolve(fleet, minor);
  await rig.pass(MINUTE);
  await saveFault(phone, brakes, CRITICAL);
  await phone.app.checklist.reportNow();
  await rig.quiet();
  expect((await fleet.owner.get('/vehicles')).items[0].condition).toBe('unfit');
});
