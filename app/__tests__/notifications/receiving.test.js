import { build } from 'expo-constants';
import { Linking, Platform } from 'react-native';

import { BRAKES, officePhone, receiptsOf, reportFault } from '../../../e2e/support/office';
import { scenario } from '../../test-utils/driver/scenario';
import { relayPush } from '../../test-utils/relay';

const { centre, issuePushToken } = require('expo-notifications');

const titles = async (phone) => (await phone.notifications()).map(({ title }) => title);
const confirmed = (world, admin, defect) =>
  world.eventually(async () => expect(await receiptsOf(admin, defect)).toBe(1));

/** The app asks only once its stream is open, which may be after the Dashboard has loaded. */
const untilAllowed = (world) => world.eventually(() => expect(centre().permission).toBe('granted'));

const latestPush = async ({ get, member }) => ({ ...(await get('/alerts')).items[0], member_id: member.id });

async function signOut(phone) {
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.tap('Sign out');
  await phone.see('Send code');
}

scenario('the device’s token is saved to the member, after a failure to get it and when it changes', async (world) => {
  const { owner } = await world.api.fleet();
  const phone = await world.phone();
  const saved = async () => (await owner.get('/me')).member.push_token;
  const saves = () => phone.link.requests.filter((line) => line === 'PATCH /me').length;
  build().push = { [Platform.OS]: true };
  await phone.signIn(owner.phone);
  await untilAllowed(world);
  await phone.see('Fleet readiness');
  await phone.notSee('Notifications are off');
  expect(await saved()).toBeNull();

  centre().pushToken = 'device-token';
  await phone.setAppState('active');
  await world.eventually(async () => expect(await saved()).toBe('device-token'));
  issuePushToken('next-token');
  await world.eventually(async () => expect(await saved()).toBe('next-token'));
  expect(saves()).toBe(2);
});

scenario('behind other apps an alert rings in the tray and is confirmed', async (world) => {
  const fleet = await world.api.fleet();
  const phone = await officePhone(world, fleet.owner);
  await untilAllowed(world);
  await phone.setAppState('background');
  await confirmed(world, fleet.owner, await reportFault(world, fleet));
  expect(centre().shown[0].request.trigger?.channelId).toBe(Platform.select({ android: 'faults' }));
  await phone.setAppState('active');
  await reportFault(world, fleet, BRAKES);
  await phone.notified('Critical: No brakes');
  expect(centre().rings).toBe(2);
});

scenario('with notifications refused, an alert is confirmed only once the app is on screen', async (world) => {
  const fleet = await world.api.fleet();
  const phone = await world.phone();
  centre().answer = 'denied';
  await phone.signIn(fleet.owner.phone);
  await phone.tap('Settings');
  await phone.tap('Open phone settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  await phone.setAppState('background');
  const defect = await reportFault(world, fleet);
  await phone.tap('Dashboard');
  await phone.see('Alerts, 1 unread');
  expect(await receiptsOf(fleet.owner, defect)).toBe(0);

  await phone.setAppState('active');
  await confirmed(world, fleet.owner, defect);

  centre().permission = 'granted';
  await phone.tap('Settings');
  await phone.setAppState('active');
  await phone.notSee('Notifications are off');
});

scenario('an alert that arrives by push and by stream shows once, whichever is first', async (world) => {
  const fleet = await world.api.fleet();
  const phone = await officePhone(world, fleet.owner);
  await confirmed(world, fleet.owner, await reportFault(world, fleet));
  await relayPush(await latestPush(fleet.owner));

  await phone.kill();
  const whileClosed = await reportFault(world, fleet, BRAKES);
  const push = await latestPush(fleet.owner);
  await phone.withFakes(() => relayPush(push));
  await phone.relaunch();
  await confirmed(world, fleet.owner, whileClosed);
  expect([await titles(phone), centre().rings]).toEqual([['Fault: ABC123', 'Fault: ABC123'], 2]);
});

scenario('a receipt that could not be sent goes later, after a restart too', async (world) => {
  const fleet = await world.api.fleet();
  const phone = await officePhone(world, fleet.owner);
  await untilAllowed(world);
  await phone.goOffline();
  const defect = await reportFault(world, fleet);
  await relayPush(await latestPush(fleet.owner));
  await phone.notified('Fault: ABC123');
  await phone.see('Offline');
  await phone.relaunch();
  expect(await receiptsOf(fleet.owner, defect)).toBe(0);
  await phone.goOnline();
  await confirmed(world, fleet.owner, defect);
  expect(centre().rings).toBe(1);
});

scenario('a push rings a closed phone, and a tap on it opens the defect', async (world) => {
  const fleet = await world.api.fleet();
  const phone = await officePhone(world, fleet.owner);
  await untilAllowed(world);
  await phone.kill();
  await reportFault(world, fleet);
  const push = await latestPush(fleet.owner);
  await phone.withFakes(() => relayPush(push));
  await phone.openNotification('Fault: ABC123');
  await phone.tap('Acknowledge');
  await phone.see('Acknowledged by Olive Park');
  await phone.back();
  await phone.see('Alerts');
});

scenario(
  'signing out empties the tray and ends the alerts, and the next user can’t open one that slips in',
  async (world) => {
    const fleet = await world.api.fleet();
    const phone = await officePhone(world, fleet.owner);
    await reportFault(world, fleet);
    await phone.notified('Fault: ABC123');
    await signOut(phone);
    await world.eventually(async () => expect(await titles(phone)).toEqual([]));

    const defect = await reportFault(world, fleet, BRAKES);
    const other = await world.api.member(fleet.owner, { role: 'admin', name: 'Ada Cole' });
    const push = await latestPush(fleet.owner);
    expect(await titles(phone)).toEqual([]);
    await phone.kill();
    await phone.withFakes(() => relayPush(push));
    await phone.openNotification('Fault: ABC123');
    await phone.signIn(other.phone);
    await phone.see('Fleet readiness');
    await relayPush(push);

    await other.post('/alerts/test', {});
    await phone.notified('Test alert');
    await phone.see('Fleet readiness');
    expect([await titles(phone), await receiptsOf(fleet.owner, defect)]).toEqual([['Test alert'], 0]);
  },
);
