import assert from 'node:assert/strict';

import { templateFor } from '@prestart/domain';

import { scenario } from '#scenario';

async function createCompany(world, number) {
  const phone = await world.phone();
  await phone.signIn(number);
  await phone.fill('Company name', 'Test Haulage');
  await phone.fill('Your name', 'Olive Park');
  return phone;
}

async function invite(phone, number) {
  await phone.fill('Phone number', number);
  await phone.fill('Name', 'Sam Lee');
  await phone.tap('Invite');
  await phone.see('Sam Lee invited');
}

scenario('a time zone other than the phone’s can be picked', async (world) => {
  const number = world.api.newNumber();
  const phone = await createCompany(world, number);
  await phone.fill('Time zone', 'Australia/Perth');
  await phone.tap('Create company');
  await phone.see('Dashboard');
  assert.equal((await (await world.api.signIn(number)).get('/me')).company.timezone, 'Australia/Perth');
});

for (const type of ['Truck', 'Tipper', '']) {
  scenario(`a new owner is set up within 20 taps, with a checklist for a vehicle of type "${type}"`, async (world) => {
    const number = world.api.newNumber();
    const phone = await createCompany(world, number);
    await phone.tap('Create company');

    await phone.tap('Add a vehicle');
    await phone.fill('Registration', 'ABC123');
    await phone.fill('Type', type);
    await phone.tap('Save vehicle');
    await phone.tap('Choose a checklist');
    await phone.tap('Heavy truck pre-start');
    await phone.tap('Invite a driver');
    await invite(phone, world.api.newNumber());
    await phone.see('Dashboard');
    await phone.notSee('Get ready for the first pre-start');

    // Eight fields were typed in, and reaching each takes a tap too.
    assert.ok(phone.taps + 8 <= 20, `It took ${phone.taps} taps.`);
    const owner = await world.api.signIn(number);
    assert.equal(templateFor((await owner.get('/templates')).items, type).name, 'Heavy truck pre-start');
    assert.equal((await owner.get('/me')).company.timezone, 'Australia/Sydney');
    assert.equal((await owner.get('/invites')).items.length, 1);
  });
}

scenario('creating a company again after a lost answer makes one company', async (world) => {
  const number = world.api.newNumber();
  const phone = await createCompany(world, number);
  await phone.untilIdle();
  phone.link.loseAnswers(/POST \/companies/);
  await phone.tap('Create company');
  await phone.see(/Can't reach the server/);
  phone.link.restore();
  await phone.tap('Create company');
  await phone.see('Get ready for the first pre-start');
  assert.equal((await (await world.api.signIn(number)).get('/me')).memberships.length, 1);
});

scenario('a driver who signed in before being invited finds the invite', async (world) => {
  const owner = await world.api.company();
  const number = world.api.newNumber();
  const phone = await world.phone();
  await phone.signIn(number);
  await phone.tap('Check for an invite');
  await phone.see('Still no invite');

  await owner.post('/invites', { phone: number, role: 'driver' });
  await phone.tap('Check for an invite');
  await phone.tap('Accept invite');
  await phone.see('Name is required.');
  await phone.fill('Your name', 'Sam Lee');
  await phone.tap('Accept invite');
  await phone.see('Start pre-start');
});
