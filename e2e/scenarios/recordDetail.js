import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { scenario } from '#scenario';

import { beginCheck, driverPhone, fail, pass } from '../support/driving.js';
import { BRAKES, MIRROR, officePhone, openList, reportFault } from '../support/office.js';

async function seeAll(phone, ...texts) {
  for (const text of texts) await phone.see(text);
}

scenario('a record keeps the items of its own checklist version, with readings and route', async (world) => {
  const fleet = await world.api.fleet({ items: ['Brakes', 'Mirrors', { section: 'Cab', label: 'Horn' }] });
  const { shift } = await world.api.prestart(fleet, { faults: { Mirrors: { ...MIRROR.Mirrors, photo_count: 1 } } });
  await world.api.point(fleet.driver, shift, -33.87, 151.21);
  await world.api.endShift(fleet.driver, shift, 1250);
  await fleet.owner.put(`/templates/${fleet.template.id}`, {
    name: 'New',
    items: [{ section: 'Cab', label: 'Radio' }],
  });
  await fleet.owner.post(`/templates/${fleet.template.id}/publish`, {});

  const phone = await officePhone(world, fleet.owner);
  await openList(phone, 'Shifts');
  await phone.tap(/^Shift · ABC123/);
  await seeAll(phone, 'Daily check, version 1', 'Walk-around', 'Cab', 'Horn', 'Left mirror cracked');
  await seeAll(phone, 'Photo 1 of Mirrors', '1,250', '250', '1 min', 'Route map');
  await phone.notSee('Radio');
  await phone.notSee('End this shift');
  await phone.tap('Export PDF');
  await world.eventually(async () => assert.match((await phone.sharedFiles())[0].html, /Left mirror cracked/));
});

scenario(
  'a check cut short by a Critical fault shows what was not checked, and a hurried one is flagged',
  async (world) => {
    const fleet = await world.api.fleet();
    const repaired = await reportFault(world, fleet);
    await fleet.owner.patch(`/defects/${repaired.id}`, { status: 'resolved', resolution_note: 'New glass' });
    const [{ id: brakes }, { id: lights }] = fleet.template.items;
    const now = new Date().toISOString();
    await fleet.driver.post('/prestarts', {
      client_id: randomUUID(),
      vehicle_id: fleet.vehicle.id,
      template_id: fleet.template.id,
      template_version: 1,
      odometer: 1000,
      started_at: now,
      submitted_at: now,
      repairs_seen: [repaired.id],
      answers: [
        { item_id: lights, value: 'pass' },
        { item_id: brakes, value: 'fail', fault: { client_id: randomUUID(), ...BRAKES.Brakes, photo_count: 2 } },
      ],
    });

    const phone = await officePhone(world, fleet.owner);
    await openList(phone, 'Pre-starts');
    await phone.tap(/^Pre-start · ABC123.*Unfit, Rushed/);
    await phone.see('Not checked', { times: 2 });
    await seeAll(phone, 'No shift started', 'New glass', '2 photos still to come from the driver’s phone');
  },
);

scenario('an admin ends a forgotten shift with a reason', async (world) => {
  const fleet = await world.api.fleet();
  await world.api.prestart(fleet);
  const phone = await officePhone(world, fleet.owner);
  await phone.tap(/^Shift · Sam Lee/);
  await phone.tap('End this shift');
  await phone.tap('End shift now');
  await phone.see('Reason is required.');
  await phone.fill('Reason', 'Went home at five');
  await phone.tap('End shift now');
  await phone.notSee('End shift now');
  await seeAll(phone, 'Ended by Olive Park', 'Went home at five', 'Not given');
  await phone.back();
  await phone.see('Active shifts: 0');
});

scenario('a driver opens a record that is still queued, and sees when the office has its fault', async (world) => {
  const fleet = await world.api.fleet();
  const phone = await driverPhone(world, fleet.driver);
  await phone.goOffline();
  await beginCheck(phone);
  await pass(phone, 'Brakes', 'Lights', 'Tyres');
  await fail(phone, 'Mirrors', { severity: 'Major', description: 'Left mirror cracked', photos: 1 });
  await phone.tap('Submit');
  await phone.see('Saved on this phone, office not told yet');
  await phone.see(/Shift started|On shift/);
  await phone.relaunch();

  await phone.tap(/^Pre-start · ABC123/);
  await seeAll(phone, 'Tyres', 'Photo 1 of Mirrors', 'Running for', 'Saved on this phone, office not told yet');
  await phone.tap('Export PDF');
  await world.eventually(async () => assert.match((await phone.sharedFiles())[0].html, /data:image\/jpeg/));
  await phone.tap(/^Defect · Mirrors/);
  await seeAll(phone, 'Photo 1 of the fault', 'Saved on this phone, office not told yet');

  await phone.goOnline();
  await seeAll(phone, 'Office has it', 'Timeline');
  await phone.notSee('Acknowledge');
  await phone.back();
  await seeAll(phone, 'Tyres', 'Office has it');
  await phone.notSee('End this shift');
});

scenario('a record and its PDF hold each trailer’s check, and a fault from the road', async (world) => {
  const fleet = await world.api.fleet();
  const { owner, driver } = fleet;
  const vehicle = await world.api.vehicle(owner, { registration: 'TRL1', type: 'Trailer', towed: true });
  const template = await world.api.template(owner, { vehicle_type: 'Trailer', items: ['Kingpin', 'Landing legs'] });
  const { shift } = await world.api.prestart(fleet);
  const faults = { 'Landing legs': { severity: 'minor', description: 'Handle is bent' } };
  const { prestart } = await world.api.prestart({ ...fleet, vehicle, template }, { faults, shift: false });
  await driver.post(`/shifts/${shift.id}/trailers`, { client_id: randomUUID(), prestart_id: prestart.id });
  await driver.post('/defects', { client_id: randomUUID(), shift_id: shift.id, ...BRAKES.Brakes });

  const phone = await officePhone(world, owner);
  await openList(phone, 'Pre-starts');
  await phone.tap(/^Pre-start · ABC123/);
  const shown = ['2 faults', 'No brakes', 'Handle is bent', 'Trailer TRL1', 'Answers: TRL1', 'Kingpin'];
  await seeAll(phone, ...shown);
  await phone.tap('Export PDF');
  await world.eventually(async () => assert.equal((await phone.sharedFiles()).length, 1));
  const [{ html }] = await phone.sharedFiles();
  assert.deepEqual(
    shown.filter((text) => !html.includes(text)),
    [],
  );
});

scenario('an open record shows a route that arrives after the end', async (world) => {
  const fleet = await world.api.fleet();
  const { shift } = await world.api.prestart(fleet);
  await world.api.endShift(fleet.driver, shift);
  const phone = await officePhone(world, fleet.owner);
  await openList(phone, 'Shifts');
  await phone.tap(/^Shift · ABC123/);
  await phone.see('No location was recorded.');
  const point = { client_id: randomUUID(), lat: -33.87, lng: 151.21, recorded_at: shift.start_at };
  await fleet.driver.post(`/shifts/${shift.id}/points`, { points: [point] });
  await phone.see('Route map');
  await phone.notSee('No location was recorded.');
});
