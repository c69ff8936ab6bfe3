import assert from 'node:assert/strict';

import { streamOf } from './alerting.js';
import { clientOf } from './client.js';

// The safety rules under concurrency. Each takes a fleet and its servers, and spreads its requests over them.

const range = (count) => Array.from({ length: count }, (_, index) => index);
const via = (servers, index, person) => clientOf(servers[index % servers.length], person.token);

async function crewOf({ join, addVehicle }, size) {
  const crew = [];
  for (const n of range(size))
    crew.push({ driver: await join('driver', `Driver ${n}`), vehicle: await addVehicle(`RACE${n}`) });
  return crew;
}

export const RACES = {
  async 'of drivers racing for one vehicle, and one driver for many, one starts and every check is kept'(
    fleet,
    servers,
  ) {
    const crew = await crewOf(fleet, 6);
    const outcomes = await Promise.all([
      ...crew.map(({ driver }, n) => fleet.submit(via(servers, n, driver))),
      ...crew.map(({ vehicle }, n) => fleet.submit(via(servers, n, fleet.sam), { vehicle })),
    ]);
    const refusals = outcomes.map((outcome) => outcome.shift_refused ?? 'started');
    assert.deepEqual(refusals.slice(0, 6).sort(), ['started', ...Array(5).fill('vehicle_in_use')]);
    assert.deepEqual(refusals.slice(6).sort(), [...Array(5).fill('driver_on_shift'), 'started']);
    assert.equal((await fleet.owner.get('/prestarts')).items.length, 12);
  },

  async 'a start racing a Critical on its vehicle is refused, or its driver is told to stop'(fleet, servers) {
    const crew = await crewOf(fleet, 8);
    await Promise.all(
      crew.map(async ({ driver, vehicle }, n) => {
        const report = () =>
          fleet.submit(via(servers, n, fleet.kim), { vehicle, faults: { Brakes: 'critical' }, shift: null });
        const start = () => fleet.submit(via(servers, n + 1, driver), { vehicle });
        const outcome =
          n % 4 < 2 ? (await Promise.all([start(), report()]))[0] : (await Promise.all([report(), start()]))[1];
        const told = (await driver.get('/alerts')).items.some(({ kind }) => kind === 'vehicle_unfit');
        assert.deepEqual([outcome.shift_refused, told], outcome.shift ? [null, true] : ['vehicle_unfit', false]);
      }),
    );
  },

  async 'a start racing its driver’s deactivation leaves no shift under way'(fleet, servers) {
    const crew = await crewOf(fleet, 8);
    await Promise.all(
      crew.flatMap(({ driver, vehicle }, n) => [
        via(servers, n, driver).try.post('/prestarts', fleet.check({ vehicle })),
        via(servers, n + 1, fleet.owner).patch(`/members/${driver.member.id}`, { active: false }),
      ]),
    );
    assert.deepEqual((await fleet.owner.get('/shifts?status=active')).items, []);
  },

  async 'a start racing its vehicle’s archiving is refused, or set off before it'(fleet, servers) {
    const crew = await crewOf(fleet, 6);
    await Promise.all(
      crew.map(async ({ driver, vehicle }, n) => {
        const [{ shift, shift_refused }] = await Promise.all([
          fleet.submit(via(servers, n, driver), { vehicle }),
          via(servers, n + 1, fleet.owner).patch(`/vehicles/${vehicle.id}`, { archived: true }),
        ]);
        assert.deepEqual([shift_refused, shift?.flags], shift ? [null, []] : ['vehicle_archived', undefined]);
      }),
    );
  },

  async 'a start racing an offline start of its vehicle is refused, or both are flagged'(fleet, servers) {
    const crew = await crewOf(fleet, 8);
    for (let n = 0; n < crew.length; n += 2) {
      const [{ driver, vehicle }, { driver: offline }] = crew.slice(n);
      const outcomes = await Promise.all([
        fleet.submit(via(servers, n / 2, driver), { vehicle }),
        fleet.submit(via(servers, n / 2 + 1, offline), { vehicle, shift: { started_offline: true } }),
      ]);
      const { items } = await fleet.owner.get(`/shifts?vehicle_id=${vehicle.id}`);
      assert.deepEqual(
        [outcomes[0].shift_refused, items.map((shift) => shift.clashes_with.length)],
        outcomes[0].shift ? [null, [1, 1]] : ['vehicle_in_use', [0]],
      );
    }
  },

  async 'a depot’s submits, ends and repairs at once reach every stream whole, each cause before its effect'(
    fleet,
    servers,
  ) {
    const crew = await crewOf(fleet, 10);
    const admins = [fleet.owner, await fleet.join('admin', 'Ada Admin')];
    const streams = await Promise.all(
      admins.flatMap((admin) => servers.map((server) => streamOf(server, admin, { lastEventId: 0 }))),
    );
    const shifts = await Promise.all(
      crew.map(async ({ driver, vehicle }, n) => {
        const { shift, defects } = await fleet.submit(via(servers, n, driver), { vehicle, faults: { Tyres: 'major' } });
        await fleet.endShift(via(servers, n + 1, driver), shift);
        await fleet.resolve(defects[0], via(servers, n, fleet.owner));
        return shift;
      }),
    );
    for (const [index, stream] of streams.entries()) {
      const { last_seq } = await admins[Math.floor(index / servers.length)].get('/alerts');
      const alerts = await stream.received(last_seq);
      assert.deepEqual(
        alerts.map(({ seq }) => seq - 1),
        range(last_seq),
      );
      for (const { vehicle_id } of shifts) {
        const kinds = alerts.filter((alert) => alert.vehicle_id === vehicle_id).map(({ kind }) => kind);
        assert.deepEqual(kinds.slice(0, 3), ['fault', 'shift_start', 'shift_end']);
      }
    }
  },
};
