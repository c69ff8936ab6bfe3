import { MINUTE, SPANS } from '@prestart/domain';
import { setOnline } from '@react-native-community/netinfo';
import { build } from 'expo-constants';
import { gps, reportFixes } from 'expo-location';
import { randomUUID } from 'node:crypto';
import { moveAppTo } from 'react-native/Libraries/AppState/AppState';

import { PASSCODE } from '../../../e2e/support/phone';
import { DEPOT } from '../../../e2e/support/world';
import { selectActiveShift } from '../../redux/selectors';
import { pointStore } from '../../services/location/pointStore';
import { tracker } from '../../services/location/tracker';
import '../../services/location/trackingTask';
import { withServer } from '../../test-utils/rig/rig';
import { withApp } from '../../test-utils/rig/withApp';

const isTracking = () => gps().tasks.size > 0;

/** A driver on shift, with tracking on and the phone in a pocket. The app is closed, and has never had a React tree. */
async function onShift(world) {
  const fleet = await world.api.fleet();
  const { shift } = await world.api.prestart(fleet);
  build().serverUrl = world.serverUrl();
  await withApp(async (app) => {
    await app.session.verifyCode(fleet.driver.phone, PASSCODE);
    await app.refresh();
    await app.save();
  });

  const startAt = Date.parse(shift.start_at);
  const order = { account: fleet.driver.member.id, server: world.serverUrl(), clockOffset: 0, startAt };
  const follow = (shiftId) => tracker.follow({ ...order, shiftId, stopAt: startAt + SPANS.longestShift });
  await follow(shift.id);
  await tracker.listen('always');
  let time = startAt;
  await reportFixes([{ ...DEPOT, time }]);
  moveAppTo('background');

  return {
    ...fleet,
    shift,
    follow,
    aMinutePasses: () => reportFixes([{ ...DEPOT, time: (time += MINUTE) }]),
    endByAdmin: () => fleet.owner.post(`/shifts/${shift.id}/end`, { reason: 'Left running' }),
  };
}

const tripTest = (name, story) => test(name, () => withServer(async (world) => story(await onShift(world), world)));

tripTest('a closed app stops tracking at its first point after an admin ends the shift', async (trip) => {
  await trip.aMinutePasses();
  expect(isTracking()).toBe(true);
  await trip.endByAdmin();
  await trip.aMinutePasses();
  expect(isTracking()).toBe(false);
  expect(await pointStore.pending()).toEqual([]);

  setOnline(false);
  expect(await withApp((app) => selectActiveShift(app.store.getState()))).toBeNull();
});

tripTest('with no signal it tracks on, and stops once the server can tell it', async (trip) => {
  setOnline(false);
  await trip.endByAdmin();
  await trip.aMinutePasses();
  expect(isTracking()).toBe(true);
  setOnline(true);
  const afterPause = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + MINUTE);
  await trip.aMinutePasses().finally(() => afterPause.mockRestore());
  expect(isTracking()).toBe(false);
});

tripTest('it stops when its driver is deactivated', async ({ owner, driver, aMinutePasses }) => {
  await owner.patch(`/members/${driver.member.id}`, { active: false });
  await aMinutePasses();
  expect(isTracking()).toBe(false);
});

tripTest('it stops when its driver deletes their account on another phone', async ({ driver, aMinutePasses }) => {
  await driver.delete('/me');
  await aMinutePasses();
  expect(isTracking()).toBe(false);
});

tripTest('it tracks on for a shift that the server has not heard of yet', async ({ follow, aMinutePasses }) => {
  await follow(randomUUID());
  await aMinutePasses();
  expect(await pointStore.pending()).toMatchObject([{ count: 1 }]);
  expect(isTracking()).toBe(true);
});

tripTest("word of an earlier shift's end leaves the next one's tracking alone", async ({ shift, follow }) => {
  await follow(randomUUID());
  await tracker.finish(shift.id);
  expect(isTracking()).toBe(true);
});

tripTest('an app that is alive in a pocket, with no alert stream, learns of the end from its upload', (trip, world) =>
  withApp(async (app) => {
    await app.refresh();
    await trip.endByAdmin();
    expect(selectActiveShift(app.store.getState())).not.toBeNull();
    await trip.aMinutePasses();
    await world.eventually(() => expect(selectActiveShift(app.store.getState())).toBeNull());
  }),
);
