import assert from 'node:assert/strict';

import { HOUR } from '@prestart/domain';

import { scenario } from '#scenario';

import { driverPhone } from '../support/driving.js';
import { BRAKES, MIRROR, officePhone, receiptsOf, reportFault } from '../support/office.js';

const minor = (description) => ({ Lights: { severity: 'minor', description } });
const bodies = async (phone) => (await phone.notifications()).map(({ body }) => body);

scenario.everywhere('alerts arrive live, are confirmed, open their records and are marked as read', async (world) => {
  const fleet = await world.api.fleet();
  const phone = await officePhone(world, fleet.owner);
  await phone.tap('Alerts');
  await phone.see('No alerts yet');

  const { defects, shift } = await world.api.prestart(fleet, { faults: MIRROR });
  await world.api.endShift(fleet.driver, shift);
  await phone.see('3 unread');
  await phone.see(/^1 shift started, 1 ended/);
  await phone.see('Today');
  await phone.notified('Sam Lee ended shift on ABC123');
  assert.deepEqual((await bodies(phone)).sort(), [
    'Major: Left mirror cracked',
    'Sam Lee ended shift on ABC123',
    'Sam Lee started shift on ABC123',
  ]);
  await world.eventually(async () => assert.equal(await receiptsOf(fleet.owner, defects[0]), 1));

  await phone.tap(/^Unread, Fault: ABC123/);
  await phone.see('Delivered in the app');
  await phone.back();
  await phone.see('2 unread');
  await phone.openNotification('Sam Lee started shift on ABC123');
  await phone.see('Start odometer');
  await phone.back();
  await phone.see('1 unread');
  await phone.tap('Mark all as read');
  await phone.notSee(/^Unread/);
  await phone.back();
  await phone.see('Alerts');
});

scenario('a toast shows on any screen, and opens the fault', async (world) => {
  const fleet = await world.api.fleet();
  const phone = await officePhone(world, fleet.owner);
  await phone.tap('Manage');
  await reportFault(world, fleet, BRAKES);
  await phone.tap('Fault: ABC123');
  await phone.see('ABC123 is unfit to drive');
});

scenario.everywhere('a sheet steps aside for a tapped alert, and comes back with what was typed', async (world) => {
  const fleet = await world.api.fleet();
  const phone = await officePhone(world, fleet.owner);
  await phone.tap('Settings');
  await phone.tap('Olive Park');
  await phone.fill('Your name', 'Olive Par');
  await reportFault(world, fleet, BRAKES);
  await phone.openNotification('Fault: ABC123');
  await phone.tap('Acknowledge');
  await phone.see('Acknowledged by Olive Park');
  await phone.back();
  assert.equal(await phone.valueOf('Your name'), 'Olive Par');
});

scenario(
  'no alert is missed or repeated across lost signal, an app restart and a server restart',
  async (world) => {
    const fleet = await world.api.fleet();
    await reportFault(world, fleet, minor('before signing in'));
    const phone = await officePhone(world, fleet.owner);
    const interruptions = {
      offline: [phone.goOffline, phone.goOnline],
      closed: [phone.kill, phone.relaunch],
      restarted: [world.restartServer, () => {}],
    };
    for (const [name, [interrupt, resume]] of Object.entries(interruptions)) {
      await interrupt();
      const defect = await reportFault(world, fleet, minor(name));
      await resume();
      await phone.notified(`Minor: ${name}`);
      await world.eventually(async () => assert.equal(await receiptsOf(fleet.owner, defect), 1));
    }
    await phone.see('Alerts, 4 unread');
    assert.deepEqual(await bodies(phone), ['Minor: offline', 'Minor: closed', 'Minor: restarted']);
  },
  { crashes: true },
);

scenario(
  'after a long absence the most urgent ring, the rest make one summary, and only those shown are confirmed',
  async (world) => {
    const fleet = await world.api.fleet();
    const phone = await officePhone(world, fleet.owner);
    await phone.kill();
    let last;
    for (let count = 1; count <= 20; count += 1) last = await reportFault(world, fleet, minor(`Lamp ${count}`));
    const critical = await reportFault(world, fleet, BRAKES);

    await phone.relaunch();
    await phone.notified('18 more alerts');
    assert.deepEqual(await bodies(phone), [
      'Critical: No brakes',
      'Minor: Lamp 1',
      'Minor: Lamp 2',
      'Including Fault: ABC123',
    ]);
    await world.eventually(async () => assert.equal(await receiptsOf(fleet.owner, critical), 1));
    assert.equal(await receiptsOf(fleet.owner, last), 0);
    await phone.openNotification('18 more alerts');
    await phone.see('21 unread');
  },
);

scenario('an alert that waited for signal says when it really happened', async (world) => {
  const fleet = await world.api.fleet();
  const created_at = new Date(Date.now() - 3 * HOUR).toISOString();
  const phone = await officePhone(world, fleet.owner);
  await reportFault(world, fleet, { Mirrors: { ...MIRROR.Mirrors, created_at } });
  await phone.see(/Happened 3 h ago/);
  await phone.tap(/^Alerts/);
  await phone.see(/^Happened (Yesterday, )?\d\d:\d\d$/);
  await phone.see(/^Arrived \d\d:\d\d$/);
});

scenario('Settings says which routes are on, and sends a test alert', async (world) => {
  const phone = await officePhone(world, await world.api.company());
  await phone.tap('Settings');
  await phone.see('Not set up on this server', { times: 2 });
  await phone.see('A closed app gets no alerts');
  await phone.tap('Send a test alert');
  await phone.notified('Test alert');
  await phone.see('The test reached only this app');
});

scenario('a driver is warned that their vehicle is unfit, and hears who acknowledged their fault', async (world) => {
  const fleet = await world.api.fleet();
  const { defects } = await world.api.prestart(fleet, { faults: MIRROR });
  const phone = await driverPhone(world, fleet.driver);
  await reportFault(world, { ...fleet, driver: await world.api.member(fleet.owner, { name: 'Kim Wu' }) }, BRAKES);
  await phone.openNotification('Vehicle unfit: ABC123');
  await phone.see('1 unread');

  await fleet.owner.patch(`/defects/${defects[0].id}`, { status: 'acknowledged' });
  await phone.openNotification('Fault acknowledged: ABC123');
  await phone.see('Acknowledged by Olive Park');
  await phone.notSee('Resolve');
});

scenario('an open app follows a demotion, and then a deactivation, with no tap', async (world) => {
  const fleet = await world.api.fleet();
  const admin = await world.api.member(fleet.owner, { role: 'admin', name: 'Ada Cole' });
  const phone = await officePhone(world, admin);
  await fleet.owner.patch(`/members/${admin.member.id}`, { role: 'driver' });
  await phone.see('Start pre-start');
  await reportFault(world, fleet);
  await fleet.owner.patch(`/members/${admin.member.id}`, { active: false });
  await phone.see('No access');
  assert.deepEqual(await bodies(phone), []);
});
