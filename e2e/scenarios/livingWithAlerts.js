import assert from 'node:assert/strict';

import { DAY, HOUR } from '@prestart/domain';

import { scenario } from '#scenario';

import { driverPhone } from '../support/driving.js';
import { BRAKES, officePhone, reportFault, startShifts } from '../support/office.js';

scenario(
  'after a morning’s starts, a late Critical is on top, the bell counts it alone, and starts fold',
  async (world) => {
    const fleet = await world.api.fleet();
    await startShifts(world, fleet, 35);
    await reportFault(world, fleet, {
      Brakes: { ...BRAKES.Brakes, created_at: new Date(Date.now() - 9 * HOUR).toISOString() },
    });
    await startShifts(world, fleet, 2, 35);
    const phone = await officePhone(world, fleet.owner);
    await phone.see(/^35 shifts started/);
    await phone.tap('Alerts, 1 unread');
    await phone.see('38 unread');
    assert.match(await phone.outline(), /2 shifts started[^]*Critical: No brakes, Happened[^]*35 shifts started/);

    await phone.tap('Faults');
    await phone.see('1 unread');
    await phone.notSee(/shifts started/);
    await phone.tap('Shifts');
    await phone.notSee(/No brakes/);
    await phone.tap(/^37 shifts started/);
    await phone.see('Driver 37 started shift on T137');
    await phone.notSee(/unread/);
    await phone.tap('All');
    await phone.see('1 unread');
  },
);

scenario('an admin sets when checks are due, and the alert opens those that are missing', async (world) => {
  const fleet = await world.api.fleet();
  for (const registration of ['SPARE1', 'VAN456']) await world.api.vehicle(fleet.owner, { registration });
  const phone = await officePhone(world, fleet.owner);
  await phone.see('0 of 3 checked today');
  await phone.tap('Manage');
  await phone.tap('Checks due');
  await phone.tap('SPARE1');
  await phone.see('2 of 3 due a check');
  for (const day of ['Mon', 'Tues', 'Wednes', 'Thurs', 'Fri', 'Satur', 'Sun']) await phone.tap(`${day}day`);
  await phone.tap('Due by 07:00');
  await phone.tap('04:00');
  await phone.see('Alerts at 04:00 every day');
  await world.eventually(async () =>
    assert.deepEqual(await fleet.owner.get('/alerts/schedule'), { weekdays: [1, 2, 3, 4, 5, 6, 7], time: '04:00' }),
  );

  await world.advance(DAY);
  await world.runJobs();
  await phone.openNotification('Not checked: 2 of 2 due');
  await phone.see('Not checked (2)');
  await world.api.prestart(fleet, { shift: false });
  await phone.see('Not checked (1)');
  await phone.see(/^Vehicle · /, { times: 1 });
  await phone.see(/^Vehicle · VAN456/);
  await phone.tap('All');
  await phone.see(/^Vehicle · SPARE1.*Not due today/);
});

scenario('the dashboard warns for as long as nobody has fault alerts on', async (world) => {
  const { owner } = await world.api.fleet();
  const admin = await world.api.member(owner, { role: 'admin', name: 'Ada Cole' });
  await owner.patch('/me', { notify_fault: false });
  const phone = await officePhone(world, owner);
  await phone.see('A closed app gets no alerts');
  await owner.patch(`/members/${admin.member.id}`, { role: 'driver' });
  await phone.see('Nobody is alerted to faults');

  await phone.tap('Settings');
  await phone.tap('Exceptions only');
  await world.eventually(async () => assert.equal((await owner.get('/me')).member.shift_exceptions_only, true));
  await phone.tap('Fault alerts');
  await phone.tap('Dashboard');
  await phone.notSee('Nobody is alerted to faults');
});

scenario('a driver is not told that a vehicle is fit until somebody has checked it', async (world) => {
  const fleet = await world.api.fleet();
  const checked = await world.api.vehicle(fleet.owner, { registration: 'VAN456' });
  await world.api.prestart({ ...fleet, vehicle: checked }, { shift: false });
  const phone = await driverPhone(world, await world.api.member(fleet.owner, { name: 'Kim Wu' }));
  await phone.tap('Start pre-start');
  await phone.see(/^VAN456, Fit/);
  await phone.tap(/^ABC123, Never checked/);
  await phone.see('Continue');
  await phone.see('Never checked');
  await phone.notSee('Fit');
});
