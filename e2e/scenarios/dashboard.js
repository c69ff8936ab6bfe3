import { MINUTE } from '@prestart/domain';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { scenario } from '#scenario';

import { BRAKES, MIRROR, officePhone, reportFault, seeRows } from '../support/office.js';

const registrationsOn = async (phone) =>
  [...(await phone.outline()).matchAll(/\[Vehicle · (\w+)/g)].map(([, registration]) => registration);

scenario('counts move with no refresh and no alert, and each opens its list', async (world) => {
  const fleet = await world.api.fleet();
  await fleet.owner.patch('/me', { notify_fault: false, notify_shift: false });
  const phone = await officePhone(world, fleet.owner);
  await phone.see('No active shifts');
  await world.api.prestart(fleet, { faults: MIRROR });

  for (const [count, noun] of [
    ['Active shifts', 'Shift'],
    ['Open defects', 'Defect'],
    ['Pre-starts today', 'Pre-start'],
  ]) {
    await phone.tap(`${count}: 1`);
    await phone.see('Driver');
    await seeRows(phone, noun, 1);
    await phone.tap('Dashboard');
  }
  assert.deepEqual(await phone.notifications(), []);
});

scenario('each driver shows the age of their position, or why there is none, and opens their shift', async (world) => {
  const fleet = await world.api.fleet();
  await world.api.point(fleet.driver, (await world.api.prestart(fleet)).shift, -33.87, 151.21);
  const driver = await world.api.member(fleet.owner, { name: 'Kim Wu' });
  const vehicle = await world.api.vehicle(fleet.owner, { registration: 'XYZ789' });
  const { prestart } = await world.api.prestart({ ...fleet, driver, vehicle }, { shift: false });
  await driver.post('/shifts', {
    client_id: randomUUID(),
    prestart_id: prestart.id,
    start_at: new Date().toISOString(),
    location_available: false,
  });
  await world.advance(10 * MINUTE);

  const phone = await officePhone(world, fleet.owner);
  await phone.see(/^Shift · Sam Lee, ABC123, .*Seen 1\d min ago/);
  await phone.tap(/^Shift · Kim Wu, XYZ789, .*location unavailable/);
  await phone.see('The driver’s phone did not share its location.');
  await phone.back();
  await phone.tap(/^Sam Lee, .+, on the map$/);
  await phone.see('Route map');
});

scenario('a serious fault leads the dashboard until it is acknowledged, and again if it gets worse', async (world) => {
  const fleet = await world.api.fleet();
  await reportFault(world, fleet, { Lights: { severity: 'minor', description: 'Dim lamp' } });
  const defect = await reportFault(world, fleet);
  const phone = await officePhone(world, fleet.owner);

  async function acknowledge(description) {
    await phone.see('1 serious fault not acknowledged');
    await phone.tap(new RegExp(`^Not acknowledged · ${description}`));
    await phone.tap('Acknowledge');
    await phone.notSee('Acknowledge');
    await phone.back();
    await phone.see('Open defects: 1');
    await phone.notSee(/not acknowledged/);
  }
  await acknowledge('Left mirror cracked');
  await reportFault(world, fleet, {
    Mirrors: { severity: 'critical', description: 'Mirror gone', repeat_of: defect.id },
  });
  await phone.see('Got worse');
  await acknowledge('Mirror gone');
});

scenario('among 1,000 vehicles the worst come first, and each opens its unresolved faults', async (world) => {
  const fleet = await world.api.fleet();
  const vehicles = [];
  for (let number = 1001; number < 2000; number += 1) {
    vehicles.push(await world.api.vehicle(fleet.owner, { registration: `T${number}` }));
  }
  await world.api.prestart(fleet, { shift: false });
  await reportFault(world, { ...fleet, vehicle: vehicles[500] });
  await reportFault(world, { ...fleet, vehicle: vehicles[900] }, BRAKES);
  const repaired = await reportFault(world, { ...fleet, vehicle: vehicles[900] });
  await fleet.owner.patch(`/defects/${repaired.id}`, { status: 'resolved', resolution_note: 'New glass' });

  const phone = await officePhone(world, fleet.owner);
  await phone.see('3 of 1,000 checked today');
  assert.deepEqual(await registrationsOn(phone), ['T1901', 'T1501', 'T1001', 'T1002', 'T1003']);

  await phone.tap('See all 1,000 vehicles');
  await phone.see('T1004');
  assert.ok((await registrationsOn(phone)).length < 100);
  await phone.fill('Search vehicles', 't 1901');
  await phone.notSee('T1501');
  await phone.tap(/^Vehicle · T1901.*Unfit, Checked today/);
  await phone.see('No brakes');
  await phone.see(/^Defect · .*Open/, { times: 1 });
  await phone.see(/^Defect · .*Resolved/, { times: 1 });
  await phone.tap('See its pre-starts');
  await phone.see('Vehicle: T1901');
  await seeRows(phone, 'Pre-start', 2);
});

scenario('with no signal the office’s screens show what they last loaded, after a restart too', async (world) => {
  const fleet = await world.api.fleet();
  await world.api.prestart(fleet, { faults: MIRROR });
  const phone = await officePhone(world, fleet.owner);

  async function lookAround() {
    await phone.see('Active shifts: 1');
    await phone.tap(/^Not acknowledged · Left mirror cracked/);
    await phone.tap('Open the pre-start');
    await phone.see('Tyres');
    await phone.see('No route yet');
    await phone.back();
    await phone.back();
    await phone.tap('Alerts, 1 unread');
    await phone.see('2 unread');
    await phone.back();
    await phone.tap('Records');
    await seeRows(phone, 'Shift', 1);
    await phone.tap('Dashboard');
  }
  await lookAround();
  await phone.goOffline();
  await phone.see('Offline');
  await phone.relaunch();
  await phone.see('Offline');
  await lookAround();
});
