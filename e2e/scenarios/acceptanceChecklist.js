import assert from 'node:assert/strict';

import { scenario } from '#scenario';

import { beginCheck, cleanCheck, driverPhone, fail, pass } from '../support/driving.js';
import { officePhone } from '../support/office.js';

const statusesOf = async (owner, list) => (await owner.get(list)).items.map(({ status }) => status);

scenario.everywhere('check 4: progress bar', async (world) => {
  const { driver } = await world.api.fleet();
  const phone = await driverPhone(world, driver);
  await beginCheck(phone);
  await pass(phone, 'Brakes', 'Lights');

  await phone.see('50%');
  assert.equal(await phone.valueOf('Progress'), 50);
  assert.equal(await phone.isDisabled('Submit'), true);
});

scenario.everywhere('check 5: passed pre-start', async (world) => {
  const { owner, driver } = await world.api.fleet();
  const office = await officePhone(world, owner);
  await office.see('Active shifts: 0');
  const phone = await driverPhone(world, driver);
  await cleanCheck(phone);

  await phone.see('Passed');
  await phone.see('Shift started');
  await phone.tap('Done');
  await phone.see('End shift');
  await phone.see('All sent');
  assert.deepEqual(await statusesOf(owner, '/prestarts'), ['passed']);
  assert.deepEqual(await statusesOf(owner, '/shifts'), ['active']);
  assert.equal((await office.notified('Shift started')).body, 'Sam Lee started shift on ABC123');
  await office.see('Active shifts: 1');
});

scenario.everywhere('check 6: major fault', async (world) => {
  const { owner, driver } = await world.api.fleet();
  const office = await officePhone(world, owner);
  const phone = await driverPhone(world, driver);
  await beginCheck(phone);
  await pass(phone, 'Brakes', 'Lights', 'Tyres');
  await fail(phone, 'Mirrors', { severity: 'Major', description: 'Left mirror cracked', photos: 1 });
  await phone.tap('Submit');

  await phone.see('Shift started');
  await world.eventually(async () => {
    const defects = (await owner.get('/defects')).items;
    assert.deepEqual(
      defects.map(({ status, severity, photo_paths }) => [status, severity, photo_paths.length]),
      [['open', 'major', 1]],
    );
    assert.deepEqual(await statusesOf(owner, '/prestarts'), ['failed']);
    assert.deepEqual(await statusesOf(owner, '/shifts'), ['active']);
  });

  assert.equal((await office.notified('Fault: ABC123')).body, 'Major: Left mirror cracked');
  await office.openNotification('Fault: ABC123');
  await office.see('Acknowledge');
  await office.see('Left mirror cracked');
  await office.see('Open');
});

scenario.everywhere('check 7: critical fault', async (world) => {
  const { owner, driver } = await world.api.fleet();
  const phone = await driverPhone(world, driver);
  await beginCheck(phone);
  await pass(phone, 'Lights', 'Tyres', 'Mirrors');
  await fail(phone, 'Brakes', { severity: 'Critical', description: 'Pedal goes to the floor' });
  await phone.see('Vehicle unfit: contact admin');
  await phone.tap('Submit');

  await phone.see('Office has it');
  await phone.see('Unfit');
  await phone.see('Vehicle unfit: contact admin');
  assert.deepEqual(await statusesOf(owner, '/prestarts'), ['unfit']);
  assert.deepEqual(await statusesOf(owner, '/shifts'), []);
  await phone.tap('Done');
  await phone.see('Start pre-start');
});
