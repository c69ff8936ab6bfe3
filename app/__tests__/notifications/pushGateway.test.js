import { Platform } from 'react-native';

import { createLocalGateway } from '../../services/notifications/localGateway';
import { pushGateway } from '../../services/notifications/pushGateway';

const { AndroidImportance, centre, relayPush, tapNotification, tray } = require('expo-notifications');

const isAndroid = Platform.OS === 'android';
const FAULT = {
  id: 'a1',
  member_id: 'm1',
  kind: 'fault',
  defect_id: 'd1',
  title: 'Fault: ABC123',
  body: 'Major: Leak',
};
const SHIFT = { id: 'a2', member_id: 'm1', kind: 'shift_start', shift_id: 's1', title: 'Shift started', body: 'Sam' };

const pushOf = ({ id, title, body, ...about }) => ({ title, body, data: { alert_id: id, ...about } });

test('register gives one lasting install id, or the platform’s token where the build can push', async () => {
  const first = await pushGateway.register();
  expect(first).toEqual({ token: expect.stringMatching(/^[\da-f-]{36}$/), platform: 'install' });
  expect(await pushGateway.register()).toEqual(first);

  centre().pushToken = 'device-token';
  expect(await pushGateway.register()).toEqual({ token: 'device-token', platform: Platform.OS });
});

test('faults and shifts ring on separate channels on Android', async () => {
  await pushGateway.register();
  expect([await pushGateway.show(FAULT), await pushGateway.show(SHIFT)]).toEqual([true, true]);
  expect(tray().map(({ title, channel }) => [title, channel])).toEqual([
    ['Fault: ABC123', isAndroid ? 'faults' : undefined],
    ['Shift started', isAndroid ? 'shifts' : undefined],
  ]);
});

test('an alert that the tray will not take is reported as not shown', async () => {
  centre().answer = 'denied';
  expect(await pushGateway.permission()).toBe('askable');
  await pushGateway.register();
  expect([await pushGateway.permission(), await pushGateway.show(FAULT), tray()]).toEqual(['refused', false, []]);

  centre().permission = 'granted';
  if (isAndroid) centre().channels.faults.importance = AndroidImportance.NONE;
  expect(await pushGateway.show(FAULT)).toBe(!isAndroid);
});

test('an alert that a push has put in the tray does not ring again', async () => {
  await pushGateway.register();
  await relayPush(pushOf(FAULT));
  expect([await pushGateway.show(FAULT), centre().rings]).toEqual([true, 1]);
});

test('a push that arrives in front is handed over, and not shown by the system', async () => {
  await pushGateway.register();
  const received = jest.fn();
  const stop = pushGateway.onReceive(received);
  await relayPush(pushOf(FAULT));
  await pushGateway.show(SHIFT);
  stop();
  expect(received.mock.calls).toEqual([[FAULT]]);
  expect(tray().map(({ title }) => title)).toEqual(['Shift started']);
});

test('the tap that launched the app is heard once', async () => {
  await pushGateway.register();
  await pushGateway.show(FAULT);
  tapNotification(0);
  const opened = jest.fn();
  pushGateway.onOpen(opened)();
  pushGateway.onOpen(opened)();
  expect(opened.mock.calls).toEqual([[FAULT]]);
});

test('the local gateway logs each alert once, and claims no tray', async () => {
  const gateway = createLocalGateway();
  expect((await gateway.register()).platform).toBe('install');
  expect([await gateway.show(FAULT), await gateway.show(FAULT)]).toEqual([false, false]);
  expect(gateway.log).toEqual([FAULT]);
  await gateway.clear();
  expect(gateway.log).toEqual([]);
});
