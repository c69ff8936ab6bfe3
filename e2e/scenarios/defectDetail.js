import assert from 'node:assert/strict';

import { scenario } from '#scenario';

import { atDefect, BRAKES, MIRROR, officePhone, openList, reportFault, seeRows } from '../support/office.js';

scenario('a Critical fault goes from Open to Acknowledged to Resolved, which needs a note', async (world) => {
  const fleet = await world.api.fleet();
  await reportFault(world, fleet, { Brakes: { ...BRAKES.Brakes, photo_count: 2 } });
  const phone = await atDefect(world, fleet.owner, 'No brakes');
  await phone.see('Resolving this fault returns the vehicle to service.');
  await phone.see('Photo 2 of the fault');
  await phone.see('Call Sam Lee');
  await phone.tap('Acknowledge');
  await phone.see('Acknowledged by Olive Park');

  await phone.tap('Resolve');
  await phone.fill('Resolution note', '  ');
  await phone.tap('Mark resolved');
  await phone.see('Resolution note is required.');
  await phone.fill('Resolution note', 'Replaced the air line');
  await phone.tap('Mark resolved');
  await phone.see('ABC123 is back in service');
  await phone.see('Resolved by Olive Park');
  await phone.see('Replaced the air line');
  const steps = ['Reported', 'Alerted', 'Acknowledged', 'Resolved: Repaired'];
  const texts = await phone.texts();
  assert.deepEqual(
    texts.slice(texts.indexOf('Timeline')).filter((text) => steps.includes(text)),
    steps,
  );

  await phone.back();
  await phone.see(/^Defect · No brakes.*Resolved/);
  await phone.tap('Dashboard');
  await phone.see('1 fit');
  await phone.see('Alerts');
});

scenario('one of two Critical faults does not return the vehicle to service', async (world) => {
  const fleet = await world.api.fleet();
  await reportFault(world, fleet, { ...BRAKES, Tyres: { severity: 'critical', description: 'Flat tyre' } });
  const phone = await atDefect(world, fleet.owner, 'Flat tyre');
  await phone.see('It stays unfit until this and its other Critical faults are resolved.');
  await phone.tap('Resolve');
  await phone.fill('Resolution note', 'New tyre');
  await phone.tap('Mark resolved');
  await phone.see('Fault resolved');
});

scenario('a fault and its repeats are one job, and an alert about a repeat opens all of it', async (world) => {
  const fleet = await world.api.fleet();
  const first = await reportFault(world, fleet, {
    Mirrors: { severity: 'minor', description: 'Chipped', photo_count: 1 },
  });
  const phone = await officePhone(world, fleet.owner);
  const driver = await world.api.member(fleet.owner, { name: 'Kim Wu' });
  await reportFault(
    world,
    { ...fleet, driver },
    { Mirrors: { ...MIRROR.Mirrors, photo_count: 1, repeat_of: first.id } },
  );

  await phone.openNotification('Major: Left mirror cracked');
  for (const text of [
    '2 reports',
    'Chipped',
    'Photo 1 of report 1',
    'Photo 1 of report 2',
    'Reported worse, as Major',
    'Call Kim Wu',
  ]) {
    await phone.see(text);
  }
  await phone.back();
  await openList(phone, 'Defects');
  await phone.see(/^Defect · Left mirror cracked.*Major, Open, 2 reports/);
  await seeRows(phone, 'Defect', 1);
});

scenario('a note survives no signal, and the admin who loses the race sees who won', async (world) => {
  const fleet = await world.api.fleet();
  const rival = await world.api.member(fleet.owner, { role: 'admin', name: 'Ada Cole' });
  const defect = await reportFault(world, fleet);
  const phone = await atDefect(world, fleet.owner, 'Left mirror cracked');
  await phone.tap('Resolve');
  await phone.fill('Resolution note', 'Taped it');
  await phone.goOffline();
  await phone.tap('Mark resolved');
  await phone.see(/^Can't reach the server/);

  await phone.tap('Close');
  await phone.back();
  await phone.tap('Keep editing');
  await phone.tap('Resolve');
  await rival.patch(`/defects/${defect.id}`, { status: 'resolved', resolution_note: 'New glass' });
  await phone.goOnline();
  await phone.see('Ada Cole has already resolved it');
  assert.equal(await phone.valueOf('Resolution note'), 'Taped it');
  assert.equal(await phone.isDisabled('Mark resolved'), true);
  await phone.tap('Close');
  await phone.see('Resolved by Ada Cole');
});
