import assert from 'node:assert/strict';

import { scenario } from '#scenario';

async function inSettings(world, person) {
  const phone = await world.phone();
  await phone.signIn(person.phone);
  await phone.tap('Settings');
  return phone;
}

scenario.everywhere('a name and an appearance are changed, and kept', async (world) => {
  const { driver } = await world.api.fleet();
  const phone = await inSettings(world, driver);
  await phone.tap('Sam Lee');
  await phone.fill('Your name', 'Samira Lee');
  await phone.tap('Save name');
  await phone.see('Samira Lee');
  await phone.tap('Dark');
  assert.equal(await phone.count('Fault alerts'), 0);
  assert.equal(await phone.count('Delete company'), 0);

  await phone.relaunch();
  await phone.tap('Settings');
  await phone.see('Samira Lee');
  assert.equal(await phone.isChecked('Dark'), true);
});

scenario('alert toggles are saved, and turning off the last fault toggle warns', async (world) => {
  const owner = await world.api.company();
  const toggles = (expected) =>
    world.eventually(async () => {
      await phone.untilIdle();
      const { member } = await owner.get('/me');
      assert.deepEqual([member.notify_fault, member.notify_shift], expected);
      assert.deepEqual([await phone.isChecked('Fault alerts'), await phone.isChecked('Shift alerts')], expected);
    });
  const phone = await inSettings(world, owner);
  await phone.tap('Shift alerts');
  await toggles([true, false]);

  await phone.tap('Fault alerts');
  await phone.see('Nobody would hear about faults');
  await phone.tap('Keep them on');
  await toggles([true, false]);

  await world.api.member(owner, { role: 'admin' });
  await phone.tap('Fault alerts');
  await toggles([false, false]);

  phone.link.cut();
  await phone.tap('Shift alerts');
  await phone.see(/Can't reach the server/);
  await toggles([false, false]);
});

scenario('one number joins a second company, creates a third and switches between them', async (world) => {
  const { driver } = await world.api.fleet();
  const other = await world.api.company({ name: 'Night Freight' });
  await other.post('/invites', { phone: driver.phone, role: 'admin' });
  const phone = await inSettings(world, driver);
  await phone.see('1 invite');
  await phone.tap('Join or create another');
  await phone.tap('Accept invite');
  await phone.see('Dashboard');

  await phone.tap('Settings');
  await phone.tap('Join or create another');
  await phone.fill('Company name', 'Lee Couriers');
  await phone.tap('Create company');
  await phone.tap('Settings');
  await phone.see('Switch to Night Freight');
  await phone.tap('Switch to Test Haulage');
  await phone.see('Start pre-start');
  await phone.notSee('Manage');
});

scenario('signing out says what is still to be sent', async (world) => {
  const fleet = await world.api.fleet();
  await world.api.prestart(fleet);
  const phone = await world.phone();
  await phone.signIn(fleet.driver.phone);
  await phone.tap('End shift');
  await phone.goOffline();
  await phone.fill('End odometer', '1200');
  await phone.tap('End shift');
  await phone.tap('End shift now');
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.see(/The office does not have \d items? of yours yet/);
  await phone.tap('Sign out');
  await phone.see('Send code');
});

scenario('a driver deletes their account, and the company keeps their name', async (world) => {
  const { owner, driver } = await world.api.fleet();
  const phone = await inSettings(world, driver);
  await phone.tap('Delete account');
  await phone.see(/stay in company records under your name/);
  await phone.tap('Delete my account');
  await phone.see('Send code');
  const kept = (await owner.get('/members')).items.find(({ id }) => id === driver.member.id);
  assert.deepEqual([kept.display_name, kept.phone], ['Sam Lee', null]);
});

scenario('the last owner must delete the company first, by typing its name', async (world) => {
  const owner = await world.api.company();
  const phone = await inSettings(world, owner);
  await phone.tap('Delete account');
  await phone.tap('Delete my account');
  await phone.see(/Test Haulage needs an owner/);
  await phone.tap('OK');

  await phone.tap('Delete company');
  await phone.fill('Company name', 'Test');
  await phone.tap('Delete everything');
  await phone.see(/must be typed in full/);
  await phone.fill('Company name', 'Test Haulage');
  await phone.tap('Delete everything');
  await phone.see('Test Haulage deleted');
  assert.deepEqual((await (await world.api.signIn(owner.phone)).get('/me')).memberships, []);
});

scenario('an admin shows the server address as a QR code', async (world) => {
  const phone = await inSettings(world, await world.api.company());
  await phone.tap('Server');
  await phone.see('QR code of the server address');
  await phone.see(phone.link.url);
});

scenario('an owner corrects the company, moves to a new number and signs out their other devices', async (world) => {
  const owner = await world.api.company({ timezone: 'Australia/Sydney' });
  const phone = await inSettings(world, owner);
  await phone.tap('Test Haulage');
  await phone.fill('Company name', 'Best Haulage');
  await phone.tap('Save company');
  await phone.see('Best Haulage');

  const driver = await world.api.member(owner);
  await phone.tap('Change your number');
  await phone.fill('New number', driver.phone);
  await phone.tap('Send code');
  await phone.fill('Code', '123456');
  await phone.tap('Change number');
  await phone.see('This phone number is already in the company.');
  await phone.tap('Start again');
  await phone.fill('New number', '0499 111 222');
  await phone.tap('Send code');
  await phone.fill('Code', '123456');
  await phone.tap('Change number');
  await phone.see('+61 499 111 222');
  assert.equal((await owner.get('/me')).phone, '+61499111222');

  await phone.tap('Sign out other devices');
  await phone.tap('Sign them out');
  await phone.see('Your other devices are signed out');
  await assert.rejects(owner.get('/me'), /401/);
});
