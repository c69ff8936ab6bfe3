import { HOUR, MINUTE, SECOND, SPANS } from '@prestart/domain';
import { setOnline } from '@react-native-community/netinfo';
import { gps, reportFixes, restartPhone } from 'expo-location';
import { centre, tray } from 'expo-notifications';
import { keychain } from 'expo-secure-store';
import { sqliteDisk } from 'expo-sqlite';
import { runTask } from 'expo-task-manager';
import { getDistance } from 'geolib';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { resolve } from 'node:path';
import { Platform } from 'react-native';
import { moveAppTo } from 'react-native/Libraries/AppState/AppState';

import { DEPOT, openWorld } from '../../../e2e/support/world';
import { secrets } from '../../services/device/secrets';
import { TRACKING_TASK } from '../../services/location/fixSource';
import { pointStore } from '../../services/location/pointStore';
import { tracker } from '../../services/location/tracker';
import { trackingOrder } from '../../services/location/trackingOrder';
import '../../services/location/trackingTask';
import { uploadWithoutApp } from '../../services/outbox/pointUpload';
import { createTokenVault } from '../../services/session/tokenVault';

const root = resolve(__dirname, '../../..');
const FIX_EVERY = 3 * SECOND;

let world;
let trip;

/** Starts a shift and its tracking, then leaves only the background task on a locked phone: no React tree, no store. */
async function startTrip({ clockError = 0 } = {}) {
  world = await openWorld({ root });
  const fleet = await world.api.fleet();
  const { shift } = await world.api.prestart(fleet);
  await world.advance(HOUR);

  const startAt = Date.parse(shift.start_at);
  const order = { shiftId: shift.id, account: 'sam', server: world.serverUrl(), clockOffset: -clockError, startAt };
  await createTokenVault(secrets).write('sam', fleet.driver.token);
  await tracker.follow({ ...order, stopAt: startAt + SPANS.longestShift });
  await tracker.listen('always');
  moveAppTo('background');
  keychain().locked = true;

  trip = { shift, fleet, startAt, now: startAt, place: DEPOT };
  jest.spyOn(Date, 'now').mockImplementation(() => trip.now + clockError);
}

/** Drives north at a speed in metres a second. `change` may alter each fix. */
async function drive(ms, speed, change = () => {}) {
  for (const until = trip.now + ms; trip.now < until;) {
    trip.now += FIX_EVERY;
    trip.place = { ...trip.place, lat: trip.place.lat + (speed * FIX_EVERY) / SECOND / 111_320 };
    await reportFixes([{ ...trip.place, ...change(trip.now - trip.startAt) }]);
  }
}

const route = async () => (await trip.fleet.owner.get(`/shifts/${trip.shift.id}/points`)).items;
const sinceStart = (point) => Date.parse(point.recorded_at) - trip.startAt;

const legs = (points) =>
  points.slice(1).map((point, index) => ({
    ms: sinceStart(point) - sinceStart(points[index]),
    metres: getDistance(point, points[index]),
  }));

afterEach(async () => {
  jest.restoreAllMocks();
  await world.close();
});

test('a drive with a 20-minute stop reaches the server as a point every 100 m or 60 s', async () => {
  await startTrip();
  await drive(3 * MINUTE, 12);
  await drive(20 * MINUTE, 0);
  await drive(4 * MINUTE, 12);

  const points = await route();
  const parked = points.filter((point) => sinceStart(point) > 3 * MINUTE && sinceStart(point) <= 23 * MINUTE);
  expect(parked).toHaveLength(20);
  expect(legs(parked)).toEqual(Array(19).fill({ ms: MINUTE, metres: 0 }));
  expect(legs(points).filter(({ ms, metres }) => ms < MINUTE && metres < 100)).toEqual([]);
  expect(legs(points).filter(({ ms, metres }) => ms > MINUTE || metres > 100 + 36)).toEqual([]);
  expect(getDistance(points[0], points.at(-1))).toBeGreaterThan(4000);
  expect(await pointStore.pending()).toEqual([]);

  const { drivers } = await trip.fleet.owner.get('/dashboard');
  expect(drivers[0].position.recorded_at).toBe(points.at(-1).recorded_at);
});

test('wild fixes move nothing, even when a point is due', async () => {
  await startTrip();
  const wild = { [63 * SECOND]: { lat: -31, accuracy: 5 }, [66 * SECOND]: { lat: -33.866, accuracy: 900 } };
  await drive(3 * MINUTE, 0, (at) => wild[at]);
  expect((await route()).map(({ lat }) => lat)).toEqual(Array(3).fill(DEPOT.lat));
});

test('points wait out a dead spot, and each arrives once', async () => {
  await startTrip();
  setOnline(false);
  await drive(5 * MINUTE, 0);
  expect(await pointStore.pending()).toEqual([{ account: 'sam', shift_id: trip.shift.id, count: 5 }]);

  setOnline(true);
  await drive(5 * MINUTE, 0);
  expect(await route()).toHaveLength(10);
});

/** Points the task at a server of the test's own for as long as `story` runs. */
async function withServerThat(answer, story) {
  const server = createServer(answer);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  await tracker.note(trip.shift.id, { server: `http://127.0.0.1:${server.address().port}` });
  await story().finally(() => server.close().closeAllConnections());
}

test('failed uploads are tried ever less often, and one that works ends the pause', async () => {
  await startTrip();
  const tries = [];
  const refuse = (_, answer) => tries.push(trip.now) && answer.writeHead(502).end();
  await withServerThat(refuse, () => drive(18 * MINUTE, 12));
  expect(tries.slice(1).map((at, index) => (at - tries[index]) / MINUTE)).toEqual([1, 2, 4, 5, 5]);

  await tracker.note(trip.shift.id, { server: world.serverUrl() });
  await drive(5 * MINUTE, 12);
  expect(await pointStore.pending()).toEqual([]);
  expect(await trackingOrder.read()).not.toHaveProperty('uploadPause');
});

test('an upload that gets no answer gives up at its time limit, and keeps its points', async () => {
  await startTrip();
  setOnline(false);
  await drive(MINUTE, 0);
  setOnline(true);
  await withServerThat(
    () => {},
    async () =>
      expect(await uploadWithoutApp(await trackingOrder.read(), 50)).toEqual({ sentAny: false, isOver: false }),
  );
  expect(await pointStore.pending()).toMatchObject([{ count: 1 }]);
});

test('after a restart, Android asks once for the app to be opened, and opening it takes that back', async () => {
  await startTrip();
  centre().permission = 'granted';
  await drive(MINUTE, 12);
  expect(tray()).toEqual([]);

  restartPhone();
  await drive(3 * MINUTE, 12);
  const asked = Platform.OS === 'android' ? ['Open Pre-Start when you are parked'] : [];
  expect([tray().map(({ title }) => title), centre().rings]).toEqual([asked, asked.length]);

  moveAppTo('active');
  await tracker.listen('always');
  expect(tray()).toEqual([]);
});

test('while the app is running, the task only saves', async () => {
  await startTrip();
  const wakeOutbox = jest.fn();
  const unsubscribe = pointStore.subscribe(wakeOutbox);
  await drive(MINUTE, 0);
  unsubscribe();
  expect(wakeOutbox).toHaveBeenCalledTimes(1);
  expect(await route()).toEqual([]);
});

test.each([
  ['the phone’s clock', () => {}],
  ['satellite time', () => ({ time: trip.now })],
])('a phone that is years out records true times from fixes stamped with %s', async (_, stamp) => {
  await startTrip({ clockError: -3 * 365 * 24 * HOUR });
  await drive(2 * MINUTE, 0, stamp);
  expect((await route()).map(sinceStart)).toEqual([FIX_EVERY, MINUTE + FIX_EVERY]);
});

test('keeps nothing from before the start or after 16 hours, and then stops by itself', async () => {
  await startTrip();
  await reportFixes([{ ...DEPOT, time: trip.startAt - MINUTE }]);
  trip.now += SPANS.longestShift - 30 * SECOND;
  await drive(2 * MINUTE, 0);

  const kept = await pointStore.recent(trip.shift.id, 10);
  expect(kept.map(sinceStart)).toEqual([SPANS.longestShift - 27 * SECOND]);
  expect(gps().tasks.size).toBe(0);
});

test('a task left running with no shift records nothing and stops', async () => {
  await startTrip();
  await tracker.follow(null);
  await drive(MINUTE, 12);
  expect(await pointStore.recent(trip.shift.id, 10)).toEqual([]);
  expect(gps().tasks.size).toBe(0);
});

test('a shift that starts with the phone already in a pocket is tracked too', async () => {
  await startTrip();
  await tracker.listen(null);
  await tracker.listen('always');
  await drive(MINUTE, 0);
  expect(await route()).toHaveLength(1);
});

test('goes on after a location error and a failing disk', async () => {
  await startTrip();
  await runTask(TRACKING_TASK, { error: { code: 0, message: 'kCLErrorDomain error 0' } });
  sqliteDisk().failure = new Error('disk I/O error');
  await drive(MINUTE, 0);
  sqliteDisk().failure = null;
  await drive(30 * SECOND, 0);
  expect(await route()).toHaveLength(1);
});
