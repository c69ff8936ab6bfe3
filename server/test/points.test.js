import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR, LIMITS, MINUTE, SECOND, toIso } from '#domain';

import { POINTS_A_SHIFT } from '../src/shifts/points.js';
import { streamOf } from './support/alerting.js';
import { assertRefused } from './support/client.js';
import { startFleet } from './support/fleet.js';

/** Sam, an hour into a shift that began with no location. A point's latitude is its minute. */
async function onTheRoad(t) {
  const fleet = await startFleet(t);
  const { shift } = await fleet.submit(fleet.sam, { shift: { location_available: false } });
  fleet.clock.advance(HOUR);
  const path = `/shifts/${shift.id}/points`;
  const at = (minute, fields) => {
    const recorded_at = toIso(Date.parse(shift.start_at) + minute * MINUTE);
    return { client_id: `p${minute}`, lat: minute, lng: 151.2, accuracy_m: 7.3, recorded_at, ...fields };
  };
  return {
    ...fleet,
    shift,
    at,
    send: (points) => fleet.sam.try.post(path, { points }),
    track: async () => (await fleet.owner.get(path)).items.map(({ lat }) => lat),
    driver: async () => (await fleet.owner.get('/dashboard')).drivers[0],
  };
}

test('points are stored once and read oldest first, and the newest is the position', async (t) => {
  const { at, send, track, driver } = await onTheRoad(t);
  assert.deepEqual([(await driver()).position, (await driver()).location_available], [null, false]);
  await send([at(59)]);
  await Promise.all([1, 2, 3].map(() => send([at(2), at(0), at(1), at(1)])));
  await send([at(60, { client_id: 'p2' })]);
  assert.deepEqual(await track(), [0, 1, 2, 59]);
  assert.deepEqual((await driver()).position, { lat: 59, lng: 151.2, recorded_at: at(59).recorded_at });
  assert.equal((await driver()).location_available, true);
});

test('a wild fix, or one from before the shift or the future, moves neither marker nor route', async (t) => {
  const { at, send, track, driver } = await onTheRoad(t);
  const { status } = await send([
    at(-1),
    at(5, { accuracy_m: null }),
    at(6, { accuracy_m: 2500 }),
    at(70),
    at(7, { lat: 0, lng: 0 }),
  ]);
  assert.deepEqual([status, await track(), (await driver()).position.lat], [200, [5], 5]);
});

test('no point is kept from after the end, even one that arrived before the end did', async (t) => {
  const { server, sam, shift, at, send, track, endShift } = await onTheRoad(t);
  await send([at(10), at(50)]);
  await endShift(sam, shift, { end_at: at(30).recorded_at });
  const position = await server.db.selectFrom('shifts').select(['last_lat', 'last_point_at']).execute();
  assert.deepEqual(position, [{ last_lat: 10, last_point_at: at(10).recorded_at }]);
  await send([at(20), at(40)]);
  assert.deepEqual(await track(), [10, 20]);
});

test('a batch and a shift each have a limit, and a bad point is named', async (t) => {
  const { server, clock, at, send, track } = await onTheRoad(t);
  const batch = Array.from({ length: LIMITS.pointsPerBatch }, (_, index) =>
    at(1, { client_id: `n${index}`, recorded_at: clock.iso(-index * SECOND) }),
  );
  assertRefused(await send([...batch, at(2)]), 400, 'invalid', 'points');
  assertRefused(await send([at(1), at(2, { lat: 91 })]), 400, 'invalid', 'points[1].lat');
  assert.equal((await send(batch)).body.stored, LIMITS.pointsPerBatch);
  await server.db
    .updateTable('shifts')
    .set('point_count', POINTS_A_SHIFT - 1)
    .execute();
  assert.equal((await send([at(2), at(3)])).body.stored, 1);
  assert.equal((await track()).length, LIMITS.pointsPerBatch + 1);
});

test("open screens hear of a shift's first point, and of a route that arrives after its end", async (t) => {
  const { server, owner, sam, shift, at, send, endShift } = await onTheRoad(t);
  async function isAnnounced(point) {
    await server.jobs.runNow();
    const stream = await streamOf(server, owner);
    await send([point]);
    await server.jobs.runNow();
    await stream.until(() => stream.events.at(-1).event === 'comment');
    return stream.named('changed').length > 0;
  }
  assert.deepEqual([await isAnnounced(at(10)), await isAnnounced(at(20))], [true, false]);
  await endShift(sam, shift);
  assert.deepEqual([await isAnnounced(at(30)), await isAnnounced(at(30))], [true, false]);
});
