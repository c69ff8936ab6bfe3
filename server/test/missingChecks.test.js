import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY, HOUR, MINUTE } from '#domain';

import { alertsOf, startAlerting } from './support/alerting.js';
import { assertRefused } from './support/client.js';
import { makeFleet, startFleet } from './support/fleet.js';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const schedule = (admin, change) => admin.patch('/alerts/schedule', change);
const missed = async (admin) => (await alertsOf(admin)).filter(({ kind }) => kind === 'checks_missing');

// The clock starts at 04:30 on Wednesday 6 January 2027, in Sydney.

test('one alert at the set time lists the vehicles that are due and have had no check', async (t) => {
  const { server, owner, sam, van, addVehicle, vehicleNow, report, texts, pass } = await startAlerting(t);
  const [spare, sold] = [await addVehicle('SPARE1'), await addVehicle('SOLD1'), await addVehicle('BUS777')];
  await owner.patch(`/vehicles/${sold.id}`, { archived: true });
  const stranger = await makeFleet(server);
  await schedule(owner, { weekdays: [3], time: '07:00', not_due: [spare.id, van.id, stranger.van.id] });
  await schedule(owner, { due: [van.id] });
  assert.deepEqual(
    [(await vehicleNow(spare)).check_due, (await stranger.vehicleNow(stranger.van)).check_due],
    [false, true],
  );
  await report({});

  await pass(2.5 * HOUR - 1);
  assert.deepEqual(await missed(owner), []);
  for (const wait of [1, MINUTE, HOUR]) await pass(wait);
  assert.deepEqual(
    (await missed(owner)).map(({ title, body, group }) => [title, body, group]),
    [['Not checked: 2 of 3 due', 'No pre-start received by 07:00: BUS777, VAN456', 'shifts']],
  );
  assert.deepEqual([await missed(sam), await missed(stranger.owner), texts.requests], [[], [], []]);
});

test('there is none on other weekdays, when all are checked, or for a time that had passed when it was set', async (t) => {
  const { owner, van, report, pass } = await startAlerting(t);
  assert.deepEqual(await owner.get('/alerts/schedule'), { weekdays: [], time: '07:00' });
  await schedule(owner, { weekdays: [6, 3, 5], time: '04:00' });
  await pass(MINUTE);
  await pass(DAY);
  assert.deepEqual(await owner.get('/alerts/schedule'), { weekdays: [3, 5, 6], time: '04:00' });
  await pass(23 * HOUR);
  await report({});
  await report({}, { vehicle: van });
  await pass(HOUR);
  assert.deepEqual(await missed(owner), []);
  await pass(DAY);
  assert.deepEqual(
    (await missed(owner)).map(({ title }) => title),
    ['Not checked: 2 of 2 due'],
  );
  for (const [field, value] of [
    ['time', '7am'],
    ['time', '24:00'],
  ]) {
    assertRefused(await owner.try.patch('/alerts/schedule', { [field]: value }), 400, 'invalid', field);
  }
});

for (const [change, from, expected] of [
  ['go back', '2027-04-03T00:00+11:00', ['04-03T02:30+11:00', '04-04T02:30+11:00', '04-05T02:30+10:00']],
  ['go forward', '2027-10-02T00:00+10:00', ['10-02T02:30+10:00', '10-03T03:00+11:00', '10-04T02:30+11:00']],
]) {
  test(`it comes once a day by the company's clocks when they ${change}`, async (t) => {
    const { server, owner, clock } = await startFleet(t);
    clock.advance(Date.parse(from) - clock.now());
    const admin = await server.signIn(owner.phone);
    await schedule(admin, { weekdays: EVERY_DAY, time: '02:30' });
    for (let step = 0; step < 2 * 54; step += 1) {
      clock.advance(30 * MINUTE);
      await server.jobs.runNow();
    }
    assert.deepEqual(
      (await missed(admin)).map(({ created_at }) => Date.parse(created_at)),
      expected.map((time) => Date.parse(`2027-${time}`)),
    );
  });
}
