import assert from 'node:assert/strict';

import { DAY, MINUTE } from '#domain';
import { scenario } from '#scenario';

import { beginCheck, driverPhone, fail } from '../support/driving.js';
import { managing } from '../support/manage.js';

/** Picks a change for someone, and agrees to it. */
async function change(phone, name, label) {
  await phone.tap(name);
  await phone.tap(label);
  await phone.see('Cancel');
  await phone.tap(label);
}

const accessOf = async (owner, person) => {
  const { role, active } = (await owner.get('/members')).items.find(({ id }) => id === person.member.id);
  return [role, active];
};

scenario('an invite is checked, listed and revoked', async (world) => {
  const { owner, driver } = await world.api.fleet();
  const phone = await managing(world, owner, 'People');
  await phone.tap('Invite someone');
  await phone.fill('Phone number', driver.phone);
  await phone.tap('Invite');
  await phone.see('This phone number is already in the company.');

  await phone.fill('Phone number', '0061 400 111 222');
  await phone.tap('Admin');
  await phone.tap('Invite');
  await phone.see('Invited');
  const [invite] = (await owner.get('/invites')).items;
  assert.deepEqual([invite.phone, invite.role], ['+61400111222', 'admin']);

  await change(phone, '+61 400 111 222', 'Revoke invite');
  await phone.notSee('Invited');
  assert.deepEqual((await owner.get('/invites')).items, []);
});

scenario('a number corrected after a lost answer leaves only the right invite', async (world) => {
  const owner = await world.api.company();
  const phone = await managing(world, owner, 'People');
  await phone.tap('Invite someone');
  await phone.fill('Phone number', '+61400111222');
  phone.link.loseAnswers(/POST \/invites/);
  await phone.tap('Invite');
  await phone.see(/Can't reach the server/);

  phone.link.restore();
  await phone.fill('Phone number', '+61400111333');
  await phone.tap('Invite');
  await phone.see('Invited');
  assert.deepEqual(
    (await owner.get('/invites')).items.map((invite) => invite.phone),
    ['+61400111333'],
  );
});

scenario('an owner promotes, removes and brings back an admin, and stays the last owner', async (world) => {
  const { owner, driver } = await world.api.fleet();
  const phone = await managing(world, owner, 'People');
  await change(phone, 'Sam Lee', 'Make admin');
  await phone.notSee('Drivers');
  await change(phone, 'Sam Lee', 'Deactivate');
  await phone.see('Deactivated');
  assert.deepEqual(await accessOf(owner, driver), ['admin', false]);
  await change(phone, 'Sam Lee', 'Reactivate');
  await phone.notSee('Deactivated');

  await change(phone, 'Olive Park (you)', 'Make driver');
  await phone.see(/Test Haulage needs an owner/);
  await change(phone, 'Sam Lee', 'Make owner');
  await phone.see('Owner', { times: 2 });
  await change(phone, 'Olive Park (you)', 'Make driver');
  await phone.see('Start pre-start');
  await phone.notSee('Manage');
});

scenario('an admin manages drivers, but not owners or other admins', async (world) => {
  const { owner } = await world.api.fleet();
  const admin = await world.api.member(owner, { role: 'admin', name: 'Ada Ng' });
  const phone = await managing(world, admin, 'People');
  await phone.see('Olive Park');
  assert.doesNotMatch(await phone.outline(), /\[[^\]]*(Olive Park|Ada Ng)/);
  await phone.tap('Sam Lee');
  await phone.see('Deactivate');
  assert.equal(await phone.count('Make owner'), 0);
});

scenario('a deactivated driver sees "No access" until they are brought back', async (world) => {
  const { owner, driver } = await world.api.fleet();
  const phone = await world.phone();
  await phone.signIn(driver.phone);
  await phone.see('Start pre-start');
  await owner.patch(`/members/${driver.member.id}`, { active: false });
  await phone.see('No access');
  await phone.tap('Check again');
  await phone.see('Still no access');

  await owner.patch(`/members/${driver.member.id}`, { active: true });
  await phone.relaunch();
  await phone.see('Your access has been restored. Sign in again to carry on.');
  await phone.signIn(driver.phone);
  await phone.see('Start pre-start');
});

scenario('a driver who is deactivated on shift, and then a deleted company, are told what happened', async (world) => {
  const fleet = await world.api.fleet();
  const { owner, driver } = fleet;
  await world.api.prestart(fleet);
  const phone = await world.phone();
  await phone.signIn(driver.phone);
  await phone.see('End shift');
  await owner.patch(`/members/${driver.member.id}`, { active: false });
  await phone.see('No access');
  await phone.tap('Sign out');
  await phone.see('Sign out?');
  await phone.notSee(/keeps running/);
  await phone.tap('Sign out');
  await phone.signIn(driver.phone);
  await phone.see('Test Haulage has deactivated you');
  await phone.notSee('No invite yet');

  await owner.patch(`/members/${driver.member.id}`, { active: true });
  await phone.tap('Check for an invite');
  await phone.tap('Switch to Test Haulage');
  await phone.see('Start pre-start');
  await owner.delete(`/companies/${owner.member.company_id}`, { name: 'Test Haulage' });
  await phone.see('This company was deleted by its owner, with all its records.');
  await world.advance(MINUTE);
  await phone.signIn(driver.phone);
  await phone.see('Your company was deleted');
});

scenario('a driver who has lost access is told that the office lacks their Critical fault', async (world) => {
  const { owner, driver } = await world.api.fleet();
  const phone = await driverPhone(world, driver);
  const warning = /^The office has not been told of a Critical fault on ABC123/;
  phone.link.cut();
  await owner.patch(`/members/${driver.member.id}`, { active: false });
  await beginCheck(phone);
  await fail(phone, 'Brakes', { severity: 'Critical', description: 'Pedal goes to the floor' });
  await phone.tap('Report now');
  phone.link.restore();
  await phone.see('No access');
  await phone.see(warning);
  await phone.tap('Sign out');
  await phone.see(/Work from after your deactivation may wait until an admin brings you back/);
  await phone.tap('Cancel');

  await owner.patch(`/members/${driver.member.id}`, { active: true });
  await phone.tap('Check again');
  await phone.see(/^Your access has been restored/);
  await phone.see(warning);
  await phone.signIn(driver.phone);
  await world.eventually(async () => assert.equal((await owner.get('/vehicles')).items[0].condition, 'unfit'));
});

scenario("a leaver's number is invited as a new person, after a question, in the national form", async (world) => {
  const { owner, driver } = await world.api.fleet({ timezone: 'Australia/Sydney' });
  await owner.patch(`/members/${driver.member.id}`, { active: false });
  const phone = await managing(world, owner, 'People');
  await phone.tap('Invite someone');
  await phone.fill('Phone number', '0412 345 67');
  await phone.tap('Invite');
  await phone.see('Phone number has too few digits for a mobile.');
  await phone.fill('Phone number', driver.phone.replace('+61', '0'));
  await phone.fill('Name', 'Pat New');
  await phone.tap('Invite');
  await phone.see(/^This number was used by Sam Lee/);
  await phone.tap('Invite a new person');
  await phone.tap('Pat New');
  await phone.tap('Share invite');
  await phone.see(/^Test Haulage has invited you .* http.*\/app\/$/);
});

scenario("another admin's invite appears unasked, and is renewed in a tap once it has expired", async (world) => {
  const owner = await world.api.company();
  const phone = await managing(world, owner, 'People');
  await phone.see('Olive Park (you)');
  await owner.post('/invites', { phone: world.api.newNumber(), role: 'admin', display_name: 'Pat New' });
  await phone.see('Pat New');

  await world.advance(8 * DAY);
  await phone.relaunch();
  await phone.tap('Manage');
  await phone.tap('People');
  await phone.tap('Renew Pat New');
  await phone.see(/^Until /);
  assert.deepEqual(
    (await owner.get('/invites')).items.map(({ display_name, role }) => [display_name, role]),
    [['Pat New', 'admin']],
  );
});

scenario("an admin signs out a driver's lost phone, and moves them to a new number", async (world) => {
  const { owner, driver } = await world.api.fleet({ timezone: 'Australia/Sydney' });
  const phone = await managing(world, owner, 'People');
  await change(phone, 'Sam Lee', 'Sign out their devices');
  await phone.see('Sam Lee is signed out');
  await assert.rejects(driver.get('/me'), /401/);

  await phone.tap('Sam Lee');
  await phone.tap('Change number');
  await phone.fill('New number', '0499 111 222');
  await phone.tap('Save number');
  await phone.see(/^\+61 499 111 222\sNumber changed by Olive Park/);
});

scenario('an invite that is replaced while the join screen is open leads on to the new one', async (world) => {
  const owner = await world.api.company();
  const number = world.api.newNumber();
  const invite = (role) => owner.post('/invites', { phone: number, role, display_name: 'Pat New' });
  await invite('admin');
  const phone = await world.phone();
  await phone.signIn(number);
  await phone.see('Invited you as an admin');
  await phone.untilIdle();
  await invite('driver');
  await phone.tap('Accept invite');
  await phone.see('Invited you as a driver');
  await invite('driver');
  await phone.tap('Accept invite');
  await phone.see('Start pre-start');
});

scenario('a deactivated driver is offered only what works, and reaches their other company', async (world) => {
  const other = await world.api.company({ name: 'Other Freight' });
  const owner = await world.api.company();
  const driver = await world.api.signIn(other.phone);
  const invite = await owner.post('/invites', { phone: driver.phone, role: 'driver' });
  const member = await driver.post(`/invites/${invite.id}/accept`, { display_name: 'Sam Lee' });
  const phone = await world.phone();
  await phone.signIn(driver.phone);
  await phone.see('Start pre-start');
  await owner.patch(`/members/${member.id}`, { active: false });
  await phone.see(/^To use another company/);
  assert.equal(await phone.count(/^Switch to|^Delete account/), 0);

  await phone.tap('Sign out');
  await phone.tap('Sign out');
  await phone.signIn(driver.phone);
  await phone.see('Other Freight');
});
