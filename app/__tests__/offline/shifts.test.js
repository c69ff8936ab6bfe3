import { DAY, HOUR, MINUTE, SECOND, shiftNotes } from '@prestart/domain';

import { answerAll, beginCheck, doCheck, recordOf, shiftOf, vehiclesOn } from '../../test-utils/rig/driving';
import { rigTest } from '../../test-utils/rig/rig';

const BRAKES = { Brakes: { severity: 'critical', description: 'Pedal goes to the floor' } };
const START = { locationAvailable: true };

const colleagueChecks = async (rig, fleet, options) => {
  const driver = await rig.api.member(fleet.owner, { name: 'Ana Diaz' });
  return { driver, ...(await rig.api.prestart({ ...fleet, driver }, options)) };
};

rigTest('the phone starts the shift itself when the server has said nothing for 3 s', async ({ rig, phone }) => {
  phone.line.fate = (line) => (line === 'POST /prestarts' ? 'hang' : undefined);
  await beginCheck(phone);
  await answerAll(phone);
  const { id } = await phone.app.checklist.submit(START);
  await rig.pass(3 * SECOND - 1);
  expect(recordOf(phone, id)).toMatchObject({ starting: true, shift: null });
  await rig.pass(1);
  expect(recordOf(phone, id)).toMatchObject({ starting: false, shift: { status: 'active', started_offline: true } });
});

rigTest(
  'a refusal whose answer is lost still ends with the hours and track recorded',
  async ({ rig, fleet, phone, list }) => {
    await colleagueChecks(rig, fleet);
    phone.line.fate = (line) => (line === 'POST /prestarts' ? 'lose' : undefined);
    const { shift } = await doCheck(phone);
    phone.line.fate = () => undefined;
    await rig.pass(HOUR);
    await phone.record(shift, 5);
    expect(shiftOf(phone)).toMatchObject({ status: 'ended', end_at: null, flags: ['conflict'] });

    await rig.pass(HOUR);
    await phone.app.shifts.end(1100);
    await rig.quiet();
    const stored = (await list('/shifts')).find(({ id }) => id === shift.id);
    expect(Math.round((Date.parse(stored.end_at) - Date.parse(stored.start_at)) / HOUR)).toBe(2);
    expect((await fleet.owner.get(`/shifts/${shift.id}/points`)).items).toHaveLength(5);
  },
);

rigTest('a driver who was refused starts later from the same pre-start, once', async ({ rig, fleet, phone, list }) => {
  const ana = await colleagueChecks(rig, fleet);
  await rig.pass(MINUTE);
  const { id } = await doCheck(phone);
  await phone.app.shifts.start(recordOf(phone, id), START);
  expect(recordOf(phone, id)).toMatchObject({ shift: null, shift_refused: 'vehicle_in_use' });
  expect(phone.state().outbox).toEqual([]);

  await rig.api.endShift(ana.driver, ana.shift);
  await Promise.all([1, 2].map(() => phone.app.shifts.start(recordOf(phone, id), START)));
  expect(shiftOf(phone)).toMatchObject({ prestart_id: id, started_offline: false, sync: 'sent' });
  expect(await list('/shifts')).toHaveLength(2);
});

rigTest(
  'no shift starts on a vehicle known to be unfit, then or when signal returns',
  async ({ rig, fleet, phone, list }) => {
    const { defects } = await colleagueChecks(rig, fleet, { faults: BRAKES });
    await rig.pass(5 * MINUTE);
    phone.setSignal(false);
    await phone.relaunch();
    await rig.quiet();
    expect(await doCheck(phone)).toMatchObject({ status: 'passed', shift: null, shift_refused: 'vehicle_unfit' });

    await fleet.owner.patch(`/defects/${defects[0].id}`, { status: 'resolved', resolution_note: 'New pads' });
    phone.setSignal(true);
    await rig.quiet();
    expect(await list('/prestarts')).toHaveLength(2);
    expect(await list('/shifts')).toEqual([]);
  },
);

rigTest('a shift started on a vehicle that became unfit out of signal is flagged', async ({ rig, fleet, phone }) => {
  phone.setSignal(false);
  await colleagueChecks(rig, fleet, { faults: BRAKES });
  await rig.pass(MINUTE);
  await doCheck(phone);
  phone.setSignal(true);
  await rig.quiet();
  expect(shiftOf(phone)).toMatchObject({ status: 'active', flags: ['unfit_vehicle'], sync: 'sent' });
});

rigTest("a driver's own slow end doesn't make their next shift a clash", async ({ rig, phone, list }) => {
  await doCheck(phone);
  await rig.pass(HOUR);
  phone.line.fate = (line) => (line.endsWith('/end') ? 503 : undefined);
  await phone.app.shifts.end(1100);
  await rig.quiet();
  expect((await doCheck(phone, { odometer: 1100 })).shift).toMatchObject({ status: 'active' });
  phone.line.fate = () => undefined;
  await rig.pass(MINUTE);
  expect(await list('/shifts')).toMatchObject([
    { status: 'active', flags: [] },
    { status: 'ended', flags: [] },
  ]);
});

rigTest('three days of shifts out of signal arrive as ordinary ended shifts', async ({ rig, fleet, phone, list }) => {
  phone.setSignal(false);
  for (const odometer of [1000, 1500, 2000]) {
    await phone.relaunch();
    await rig.quiet();
    await doCheck(phone, { odometer });
    await rig.pass(8 * HOUR);
    await phone.app.shifts.end(odometer + 500);
    expect(vehiclesOn(phone)[0]).toMatchObject({ last_odometer: odometer + 500, in_use: false });
    await rig.pass(16 * HOUR);
  }
  await colleagueChecks(rig, fleet);
  phone.setSignal(true);
  await rig.quiet();
  await rig.runJobs();
  expect((await list('/shifts')).map(({ status, flags }) => [status, flags])).toEqual([
    ['active', []],
    ...Array(3).fill(['ended', []]),
  ]);
});

rigTest(
  'the phone learns that the office ended its shift, and a new phone finds a running one',
  async ({ rig, fleet, phone }) => {
    const { shift } = await doCheck(phone);
    expect(shiftOf(await rig.phone(fleet.driver))).toMatchObject({ id: shift.id, registration: 'ABC123' });
    await fleet.owner.post(`/shifts/${shift.id}/end`, { client_id: shift.prestart_id, reason: 'Went home' });
    await rig.pass(5 * MINUTE);
    expect(shiftOf(phone)).toBeNull();
  },
);

rigTest('an end made out of signal replaces the auto-close that came after it', async ({ rig, phone, list }) => {
  await doCheck(phone);
  phone.setSignal(false);
  await rig.pass(9 * HOUR);
  await phone.app.shifts.end(1300);
  await rig.pass(DAY);
  await rig.runJobs();
  expect(await list('/shifts')).toMatchObject([{ status: 'auto_closed' }]);
  phone.setSignal(true);
  await rig.quiet();
  const [{ status, start_at, end_at, end_odometer }] = await list('/shifts');
  expect([status, end_odometer, Math.round((Date.parse(end_at) - Date.parse(start_at)) / HOUR)]).toEqual([
    'ended',
    1300,
    9,
  ]);
});

rigTest(
  'an end at 18 hours, and one after the office ended the shift, are both kept',
  async ({ rig, fleet, phone, list }) => {
    for (const hours of [18, 9]) {
      const { shift } = await doCheck(phone);
      phone.setSignal(false);
      await rig.pass(HOUR);
      if (hours === 9) await fleet.owner.post(`/shifts/${shift.id}/end`, { reason: 'Looks parked' });
      await rig.pass((hours - 1) * HOUR);
      await phone.app.shifts.end(1000 + hours);
      phone.setSignal(true);
      await rig.pass(MINUTE);
    }
    const outcomeOf = (shift) => [shift.status, shift.ended_by_name, ...shiftNotes(shift).map(({ text }) => text)];
    expect((await list('/shifts')).map(outcomeOf)).toEqual([
      ['ended', 'Olive Park', 'Sam Lee ended this shift on their phone, reading 1,009'],
      ['auto_closed', null, 'Sam Lee ended this shift on their phone, reading 1,018'],
    ]);
  },
);

rigTest(
  'a check on a vehicle that was archived meanwhile is kept, with the reason',
  async ({ rig, fleet, phone, list }) => {
    await beginCheck(phone);
    await answerAll(phone);
    await fleet.owner.patch(`/vehicles/${fleet.vehicle.id}`, { archived: true });
    await rig.pass(5 * MINUTE);
    phone.setSignal(false);
    const { id, settled } = await phone.app.checklist.submit(START);
    await settled;
    expect(recordOf(phone, id)).toMatchObject({ shift: null, shift_refused: 'vehicle_archived' });
    phone.setSignal(true);
    await rig.pass(MINUTE);
    expect([(await list('/prestarts')).length, await list('/shifts')]).toEqual([1, []]);
  },
);

for (const years of [-9, 9]) {
  const clockError = years * 365 * DAY;

  rigTest(
    `a clock that is ${years} years out is corrected, offline and after a restart`,
    async ({ rig, fleet, list }) => {
      const phone = await rig.phone(fleet.driver, { clockError });
      await phone.app.save();
      phone.setSignal(false);
      await phone.relaunch();
      await rig.quiet();
      await doCheck(phone);
      await rig.pass(HOUR);
      phone.setSignal(true);
      await rig.quiet();
      await rig.runJobs();
      const [{ status, flags, start_at, received_at }] = await list('/shifts');
      expect([status, flags, Math.round((Date.parse(received_at) - Date.parse(start_at)) / MINUTE)]).toEqual([
        'active',
        [],
        60,
      ]);
    },
  );

  rigTest(
    `a clock that jumps ${years} years in a shift makes no negative shift or auto-close`,
    async ({ rig, phone, list }) => {
      await doCheck(phone);
      phone.setSignal(false);
      await rig.pass(HOUR);
      phone.clockError = clockError;
      await phone.relaunch();
      await phone.app.shifts.end(1100);
      phone.setSignal(true);
      await rig.pass(5 * SECOND);
      await rig.runJobs();
      const [{ status, flags, start_at, end_at }] = await list('/shifts');
      expect([status, flags, Math.round((Date.parse(end_at) - Date.parse(start_at)) / HOUR)]).toEqual([
        'ended',
        ['clock'],
        1,
      ]);
    },
  );
}

rigTest('a start that a dead battery cut short is settled at the next launch', async ({ rig, phone, list }) => {
  phone.line.fate = () => 'hang';
  await beginCheck(phone);
  await answerAll(phone);
  await phone.app.checklist.submit(START);
  await rig.quiet();
  phone.setSignal(false);
  await phone.relaunch();
  await rig.quiet();
  expect(shiftOf(phone)).toMatchObject({ started_offline: true });
  phone.setSignal(true);
  await rig.quiet();
  expect(await list('/shifts')).toMatchObject([{ id: shiftOf(phone).id, status: 'active', flags: [] }]);
});
