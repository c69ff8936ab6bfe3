import assert from 'node:assert/strict';

import { scenario } from '#scenario';

scenario.everywhere('check 1: first sign-in', async (world) => {
  const phone = await world.phone();
  await phone.fill('Phone number', '+61 412 345 678');
  await phone.tap('Send code');
  await phone.fill('Code', '123456');
  await phone.see('Join a company');
  await phone.see('Create a company');

  await phone.relaunch();
  await phone.see('Create a company');
});

scenario.everywhere('check 2: create company', async (world) => {
  const number = world.api.newNumber();
  const phone = await world.phone();
  await phone.signIn(number);
  await phone.fill('Company name', 'Test Haulage');
  await phone.fill('Your name', 'Olive Park');
  await phone.fill('Time zone', 'Australia/Perth');
  await phone.tap('Create company');

  await phone.see('Active shifts: 0');
  await phone.see('Open defects: 0');
  await phone.see('Pre-starts today: 0');
  await phone.see('No active shifts');
  await phone.see('No vehicles yet');
  const { member, company } = await (await world.api.signIn(number)).get('/me');
  assert.deepEqual(
    [member.role, member.display_name, company.name, company.timezone],
    ['owner', 'Olive Park', 'Test Haulage', 'Australia/Perth'],
  );
});

scenario.everywhere('check 3: invite a driver', async (world) => {
  const owner = await world.api.company();
  await world.api.vehicle(owner);
  await world.api.template(owner);
  const number = world.api.newNumber();

  const office = await world.phone();
  await office.signIn(owner.phone);
  await office.tap('Invite a driver');
  await office.fill('Phone number', number);
  await office.fill('Name', 'Sam Lee');
  await office.tap('Invite');
  await office.see('Sam Lee invited');

  const phone = await world.phone();
  await phone.signIn(number);
  await phone.see('Test Haulage');
  await phone.see('Invited you as a driver');
  assert.equal(await phone.valueOf('Your name'), 'Sam Lee');
  await phone.tap('Accept invite');
  await phone.see('Start pre-start');
  await phone.see('No shifts yet');
});
