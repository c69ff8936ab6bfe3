import { HOUR } from '@prestart/domain';
import { gps } from 'expo-location';
import { moveAppTo } from 'react-native/Libraries/AppState/AppState';

import { trackingOrder } from '../../services/location/trackingOrder';
import { scenario } from '../../test-utils/driver/scenario';

const listening = () => ({ tasks: gps().tasks.size, watches: gps().watches.size });
const NOT_LISTENING = { tasks: 0, watches: 0 };

async function onShift(world, location) {
  const fleet = await world.api.fleet();
  const { shift } = await world.api.prestart(fleet);
  const phone = await world.phone({ location });
  await phone.signIn(fleet.driver.phone);
  return {
    fleet,
    shift,
    phone,
    becomes: (expected) => world.eventually(() => expect(listening()).toEqual(expected)),
    async leaveAndReturn(meanwhile) {
      moveAppTo('background');
      await meanwhile();
      moveAppTo('active');
    },
  };
}

scenario('tracking follows the permission as it is changed in Settings', async (world) => {
  const { phone, becomes, leaveAndReturn } = await onShift(world, 'denied');
  await phone.see('Location unavailable');
  expect(listening()).toEqual(NOT_LISTENING);

  await leaveAndReturn(() => (gps().foreground = 'granted'));
  await becomes({ tasks: 0, watches: 1 });
  await leaveAndReturn(() => (gps().background = 'granted'));
  await becomes({ tasks: 1, watches: 0 });
  await leaveAndReturn(() => (gps().foreground = 'denied'));
  await becomes(NOT_LISTENING);
});

scenario('a task that the system dropped starts again on return and at launch', async (world) => {
  const { phone, becomes, leaveAndReturn } = await onShift(world);
  await becomes({ tasks: 1, watches: 0 });
  await leaveAndReturn(() => gps().tasks.clear());
  await becomes({ tasks: 1, watches: 0 });

  await phone.kill();
  await phone.withFakes(() => gps().tasks.clear());
  await phone.relaunch();
  await becomes({ tasks: 1, watches: 0 });
});

scenario('tracking stops when the shift ends', async (world) => {
  const { fleet, shift, becomes, leaveAndReturn } = await onShift(world);
  await becomes({ tasks: 1, watches: 0 });
  await leaveAndReturn(() => world.api.endShift(fleet.driver, shift));
  await becomes(NOT_LISTENING);
  expect(await trackingOrder.read()).toBeNull();
});

scenario('tracking stops at 16 hours, with no word from the server', async (world) => {
  const { phone, becomes, leaveAndReturn } = await onShift(world);
  await becomes({ tasks: 1, watches: 0 });
  await phone.goOffline();
  const realNow = Date.now;
  const clock = jest.spyOn(Date, 'now');
  try {
    await leaveAndReturn(() => clock.mockImplementation(() => realNow() + 16 * HOUR));
    await becomes(NOT_LISTENING);
  } finally {
    clock.mockRestore();
  }
});

scenario('tracking stops at sign-out', async (world) => {
  const { phone, becomes } = await onShift(world);
  await becomes({ tasks: 1, watches: 0 });
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.tap('Sign out');
  await becomes(NOT_LISTENING);
  expect(await trackingOrder.read()).toBeNull();
});
