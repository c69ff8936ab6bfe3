import assert from 'node:assert/strict';

import { WORDS } from '#domain';
import { scenario } from '#scenario';

import { beginCheck, describeFault, driverPhone, fail, ITEMS, pass } from '../support/driving.js';

const NO_BRAKES = { severity: 'Critical', description: 'Pedal goes to the floor' };

async function atChecklist(world) {
  const fleet = await world.api.fleet();
  const phone = await driverPhone(world, fleet.driver);
  await beginCheck(phone);
  return { ...fleet, phone };
}

scenario.everywhere('a fault needs a severity and words, and holds four photos that can be removed', async (world) => {
  const { phone, owner } = await atChecklist(world);
  await phone.tap('Mirrors: Fail');
  await phone.see('Not safe. Nobody may drive it.');
  await phone.tap('Save fault');
  await phone.see('Severity is required.');
  await phone.see('Description is required.');

  await describeFault(phone, { severity: 'Major', description: '  Left <b>mirror</b> 裂了 ', photos: 3 });
  await phone.pickPhoto('Choose photo');
  await phone.see('4 of 4');
  await phone.notSee('Take photo');
  await phone.tap('Photo 2');
  await phone.tap('Remove photo');
  await phone.tap('Remove');
  await phone.see('3 of 4');
  await phone.tap('Save fault');
  await pass(phone, 'Brakes', 'Lights', 'Tyres');
  await phone.tap('Submit');

  await world.eventually(async () => {
    const [defect] = (await owner.get('/defects')).items;
    assert.deepEqual([defect.description, defect.photo_paths.length], ['Left <b>mirror</b> 裂了', 3]);
  });
});

scenario('nothing removes a fault without a question, saved or half typed', async (world) => {
  const { phone, owner } = await atChecklist(world);
  await fail(phone, 'Tyres', { severity: 'Major', description: 'Deep cut' });
  await phone.tap('Tyres: Pass');
  await phone.tap('Keep the fault');
  assert.equal(await phone.isChecked('Tyres: Fail'), true);
  await phone.tap('Tyres: Pass');
  await phone.tap('Change to Pass');
  await phone.notSee('Deep cut');

  await pass(phone, 'Brakes', 'Lights', 'Mirrors');
  await phone.tap('Lights: Fail');
  await phone.fill('Description', 'Left indicator is');
  await phone.tap('Close');
  await phone.see('Fault not saved yet');
  await phone.tap('Submit');
  await phone.see('The fault on Lights is not saved');
  await phone.tap('Finish the fault');
  assert.equal(await phone.valueOf('Description'), 'Left indicator is');
  await phone.tap('Close');
  await phone.tap('Submit');
  await phone.tap('Submit without it');

  await phone.see('Shift started');
  await world.eventually(async () => assert.equal((await owner.get('/prestarts')).items[0].status, 'passed'));
});

scenario('closing the sheet says what is saved and what is not', async (world) => {
  const { phone, owner } = await atChecklist(world);
  await pass(phone, 'Brakes', 'Lights', 'Mirrors');
  await phone.tap('Brakes: Fail');
  await phone.tap('Critical');
  await phone.tap('Close');
  await phone.see('Fault not saved yet');

  await fail(phone, 'Tyres', { severity: 'Major', description: 'Deep cut' });
  await phone.tap('Tap to edit');
  await phone.fill('Description', 'Deep cut, and');
  await phone.tap('Close');
  await phone.see('Changes not saved yet');

  await phone.tap('Submit');
  await phone.see('The fault on Brakes is not saved');
  await phone.tap('Submit without it');
  await phone.see('The office will get the fault as you last saved it.');
  await phone.tap('Submit without the changes');
  await phone.see(WORDS.officeHasIt);
  assert.deepEqual(
    (await owner.get('/defects')).items.map(({ description }) => description),
    ['Deep cut'],
  );
});

scenario('Report now files a Critical fault without the rest of the checklist', async (world) => {
  const { phone, owner } = await atChecklist(world);
  await fail(phone, 'Brakes', NO_BRAKES);
  await phone.see(WORDS.vehicleUnfit);
  await phone.tap('Report now');
  await phone.see(/^Do not drive ABC123/);
  await phone.see(WORDS.officeHasIt);

  const [{ id }] = (await owner.get('/prestarts')).items;
  const { status, shift, unanswered } = await owner.get(`/prestarts/${id}`);
  assert.deepEqual([status, shift, unanswered.length], ['unfit', null, ITEMS.length - 1]);
});

scenario('going back with a Critical fault files it, and keeps a half-typed one to report later', async (world) => {
  const { phone, owner } = await atChecklist(world);
  await fail(phone, 'Brakes', NO_BRAKES);
  await phone.tap('Lights: Fail');
  await phone.fill('Description', 'Tail lamp');
  await phone.tap('Close');
  await phone.back();

  await phone.see(/^Do not drive ABC123/);
  await phone.see(WORDS.officeHasIt);
  assert.equal((await owner.get('/vehicles')).items[0].condition, 'unfit');
  await phone.tap('Done');
  await phone.tap('ABC123, Lights: Finish the fault');
  await phone.tap('Minor');
  await phone.tap('Report fault');
  await phone.see('ABC123 · Lights');
  await phone.see(WORDS.officeHasIt, { times: 2 });
});

scenario('a Critical fault left by a dead battery is filed at the next launch', async (world) => {
  const { phone, owner } = await atChecklist(world);
  await fail(phone, 'Brakes', NO_BRAKES);
  await phone.see('Report now');
  await phone.relaunch();

  await phone.see('Nobody may drive ABC123 until this is resolved.');
  await phone.see(WORDS.officeHasIt);
  assert.equal((await owner.get('/prestarts')).items[0].status, 'unfit');
});
