import assert from 'node:assert/strict';

import { scenario } from '#scenario';

import { cleanCheck, driverPhone } from '../support/driving.js';
import { DEPOT } from '../support/world.js';

/** Just over 100 m north of the depot, which is a believable drive from two seconds on. */
const UP_THE_ROAD = [DEPOT.lat + 0.001, DEPOT.lng];

async function onShift(world, phoneOptions) {
  const fleet = await world.api.fleet();
  const { shift } = await world.api.prestart(fleet);
  const phone = await world.phone(phoneOptions);
  await phone.signIn(fleet.driver.phone);
  // Without the repeats that a minute of standing still adds.
  async function route() {
    const { items } = await fleet.owner.get(`/shifts/${shift.id}/points`);
    return items.map(({ lat }) => lat).filter((lat, index, all) => lat !== all[index - 1]);
  }
  const routeBecomes = (latitudes) => world.eventually(async () => assert.deepEqual(await route(), latitudes));
  return { phone, routeBecomes };
}

scenario.everywhere('a shift is tracked under a badge, and a point made offline survives a kill', async (world) => {
  const { phone, routeBecomes } = await onShift(world);
  await phone.see('Tracking on');
  await routeBecomes([DEPOT.lat]);

  await phone.goOffline();
  await phone.moveTo(...UP_THE_ROAD);
  await phone.tap('Open shift');
  await phone.see('From');
  await phone.kill();
  // A jump too far to be believed, so the second point can only be the one that was saved.
  await phone.moveTo(DEPOT.lat + 5, DEPOT.lng);
  await phone.goOnline();
  await phone.relaunch();
  await routeBecomes([DEPOT.lat, UP_THE_ROAD[0]]);
});

scenario.everywhere(
  'with no background permission, tracking runs while the app is open, under a banner',
  async (world) => {
    const { phone, routeBecomes } = await onShift(world, { location: 'foreground' });
    await phone.see('Tracking only while the app is open');
    await routeBecomes([DEPOT.lat]);
  },
);

scenario.everywhere('with location denied the shift still starts, marked for the office', async (world) => {
  const fleet = await world.api.fleet();
  const phone = await driverPhone(world, fleet.driver, { location: 'denied' });
  await cleanCheck(phone);
  await world.eventually(async () => {
    const { drivers } = await fleet.owner.get('/dashboard');
    assert.deepEqual(
      drivers.map(({ location_available, position }) => ({ location_available, position })),
      [{ location_available: false, position: null }],
    );
  });
  await phone.relaunch();
  await phone.see('Location unavailable');
  await phone.see('Location is not allowed');
});
