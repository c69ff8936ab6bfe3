import { build } from 'expo-constants';
import { Platform } from 'react-native';
import { moveAppTo } from 'react-native/Libraries/AppState/AppState';

import { createLocalGateway } from '../../services/notifications/localGateway';
import { pushGateway } from '../../services/notifications/pushGateway';
import { relayPush } from '../../test-utils/relay';

const { AndroidImportance, centre, receiveFcm, tapNotification, tray } = require('expo-notifications');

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

beforeEach(() => moveAppTo('background'));

test('register gives one lasting install id, or the platform’s token where the build can push', async () => {
  const first = await pushGateway.register();
  expect(first).toEqual({ token: expect.stringMatching(/^[\da-f-]{36}$/), platform: 'install' });
  expect(await pushGateway.register()).toEqual(first);

  build().push = { [Platform.OS]: true };
  await expect(pushGateway.register()).rejects.toThrow('Fetching the token failed');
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
  await relayPush(FAULT);
  expect([await pushGateway.show(FAULT), centre().rings]).toEqual([true, 1]);
});

test('a push that arrives in front is handed over, and not shown by the system', async () => {
  await pushGateway.register();
  moveAppTo('active');
  const received = jest.fn();
  const stop = pushGateway.onReceive(received);
  await relayPush(FAULT);
  await pushGateway.show(SHIFT);
  stop();
  expect(received.mock.calls).toEqual([[FAULT]]);
  expect(tray().map(({ title }) => title)).toEqual(['Shift started']);
});

test('in front, a fault rings with no banner to cover its toast', async () => {
  await pushGateway.register();
  moveAppTo('active');
  const stop = pushGateway.onReceive(() => {});
  await pushGateway.show(FAULT);
  stop();
  expect(centre()).toMatchObject({ rings: 1, banners: 0 });
});

test('a relayed push shows its words, gets through as its severity asks, and says what a tap opens', async () => {
  await pushGateway.register();
  await relayPush({ ...FAULT, severity: 'major' });
  await relayPush(SHIFT);
  const urgency = Platform.select({
    android: [{ channel: 'faults' }, { channel: 'shifts' }],
    ios: [{ interruptionLevel: 'time-sensitive', sound: 'default' }, { interruptionLevel: 'active' }],
  });
  expect(tray()).toMatchObject([FAULT, SHIFT].map(({ title, body }, at) => ({ title, body, ...urgency[at] })));

  const opened = jest.fn();
  tapNotification(0);
  pushGateway.onOpen(opened)();
  expect(opened.mock.calls).toEqual([[FAULT]]);
});

test('a push takes the place of the app’s own notification of the same alert', async () => {
  await pushGateway.register();
  await pushGateway.show({ ...FAULT, severity: 'critical' });
  expect(tray()).toMatchObject([{ interruptionLevel: 'timeSensitive' }]);
  await relayPush(FAULT);
  expect(tray()).toHaveLength(1);
});

test('a push that Firebase showed by itself is known by its tag, and does not ring again', async () => {
  await pushGateway.register();
  await receiveFcm({ message: { notification: { title: FAULT.title }, android: { notification: { tag: FAULT.id } } } });
  expect([await pushGateway.show(FAULT), centre().rings]).toEqual([true, 1]);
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
