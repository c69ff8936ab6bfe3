import assert from 'node:assert/strict';

import { WORDS } from '#domain';
import { scenario } from '#scenario';

import { beginCheck, driverPhone, fail, pass } from '../support/driving.js';

const TREAD = { label: 'Tread', kind: 'number', unit: 'mm', min: 1.5, min_severity: 'major' };
const PRESSURE = { label: 'Pressure', kind: 'number', unit: 'kPa', min: 650, max: 1850 };

async function atChecklist(world, items) {
  const { owner, driver } = await world.api.fleet({ items });
  const phone = await driverPhone(world, driver);
  await beginCheck(phone);
  const record = async () => owner.get(`/prestarts/${(await owner.get('/prestarts')).items[0].id}`);
  return { phone, record };
}

async function enter(phone, label, typed) {
  await phone.fill(`${label}: Reading`, typed);
  await phone.tap(`${label}: Enter`);
}

scenario('a reading decides its item, and one that fails opens the sheet at the lowest severity', async (world) => {
  const { phone, record } = await atChecklist(world, [TREAD, PRESSURE]);
  await enter(phone, 'Pressure', 'about 700');
  await phone.see('Type the reading as a number, like 12 or 1.5.');
  await enter(phone, 'Pressure', '1,200');
  await phone.see('Which do you mean by 1,200?');
  await phone.tap('1200 kPa');
  await enter(phone, 'Tread', '1,5');
  await phone.see('No faults found');

  await phone.fill('Tread: Reading', '1,2');
  await phone.see('1 left · Tread');
  await phone.tap('Tread: Enter');
  assert.equal(await phone.valueOf('Description'), 'Reads 1.2 mm, and must be 1.5 mm or more.');
  assert.equal(await phone.count('Minor'), 0);
  await phone.tap('Close');
  await phone.tap('Tread: Report the fault');
  await phone.tap('Major');
  await phone.tap('Save fault');
  await enter(phone, 'Tread', '1.1');
  assert.equal(await phone.valueOf('Description'), 'Reads 1.1 mm, and must be 1.5 mm or more.');
  await phone.tap('Save fault');
  await phone.tap('Submit');

  await phone.see(WORDS.officeHasIt);
  const { answers, flags } = await record();
  assert.deepEqual(
    answers.map(({ value, reading }) => `${value} ${reading}`),
    ['fail 1.1', 'pass 1200'],
  );
  assert.ok(!flags.includes('incomplete'));
});

scenario('a Fail with no reading asks for one, and without it is sent as incomplete', async (world) => {
  const { phone, record } = await atChecklist(world, [PRESSURE]);
  await fail(phone, 'Pressure', { severity: 'Major', description: 'Gauge is smashed' });
  await phone.see('Enter the reading too, or this check is marked incomplete.');
  await phone.tap('Submit');
  await phone.see(WORDS.officeHasIt);
  assert.ok((await record()).flags.includes('incomplete'));
});

scenario('a required photo and a note go on a Pass, and outlast a restart with no signal', async (world) => {
  const { phone, record } = await atChecklist(world, [{ label: 'Load', photo_required: true }, 'Horn']);
  await phone.goOffline();
  await phone.tap('Horn: Add a note');
  await phone.fill('Note', ' Quieter than last week ');
  await phone.tap('Done');
  await pass(phone, 'Load', 'Horn');
  await phone.see('Add a photo to finish this item.');
  assert.equal(await phone.isDisabled('Submit'), true);
  await phone.pickPhoto('Load: Take photo');
  await phone.see('Photo 1');

  await phone.relaunch();
  await phone.tap('Resume pre-start');
  await phone.tap('Submit');
  await phone.tap('Done');
  await phone.goOnline();
  await phone.see('All sent');
  const { answers, flags } = await record();
  assert.deepEqual(
    answers.map(({ note, photo_paths }) => [note, photo_paths.length]),
    [
      [null, 1],
      ['Quieter than last week', 0],
    ],
  );
  assert.ok(!flags.includes('incomplete'));
});
