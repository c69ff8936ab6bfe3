import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR, MINUTE } from '#domain';

import { startFleet } from './support/fleet.js';

const namesOn = ({ registration, vehicle_name, driver_name }) => [registration, vehicle_name, driver_name];
const FIRST = ['ABC123', 'Truck', 'Sam Lee'];

async function rename({ owner, sam, truck, clock }, [registration, name, display_name]) {
  clock.advance(MINUTE);
  await owner.patch(`/vehicles/${truck.id}`, { registration, name });
  await sam.patch('/me', { display_name });
  clock.advance(MINUTE);
}

const readAll = ({ owner }, { prestart, shift, defects }) =>
  Promise.all(
    [`/prestarts/${prestart.id}`, `/shifts/${shift.id}`, `/defects/${defects[0].id}`].map((path) => owner.get(path)),
  );

test('each record keeps the names that it was made under, and filters follow the vehicle and the person', async (t) => {
  const fleet = await startFleet(t);
  const { owner, sam, truck } = fleet;
  const eras = [FIRST, ['XYZ789', '', 'Sam Wu'], ['ABC123', 'Old Faithful', 'Samuel Wu']];
  const made = [];
  for (const names of eras) {
    await rename(fleet, names);
    made.push(await fleet.submit(sam, { faults: { Mirrors: 'minor' } }));
    await fleet.endShift(sam, made.at(-1).shift);
  }
  await rename(fleet, ['NEW001', 'Spare', 'S Wu']);

  for (const [era, records] of made.entries()) {
    for (const record of await readAll(fleet, records)) {
      assert.deepEqual(namesOn(record), eras[era]);
      assert.deepEqual([record.current_registration, record.current_driver_name], ['NEW001', 'S Wu']);
    }
  }
  for (const list of ['prestarts', 'shifts', 'defects']) {
    const { items } = await owner.get(`/${list}?vehicle_id=${truck.id}&driver_id=${sam.member.id}`);
    assert.deepEqual(items.map(namesOn), eras.toReversed());
  }
});

test('a record that waited on a phone through a rename has the earlier names', async (t) => {
  const fleet = await startFleet(t);
  const body = fleet.check({ faults: { Mirrors: 'minor' }, shift: { started_offline: true } });
  await rename(fleet, ['XYZ789', 'Spare', 'Sam Wu']);
  fleet.clock.advance(HOUR);
  const answer = await fleet.sam.post('/prestarts', body);
  assert.deepEqual(namesOn(answer.prestart), FIRST);
  const records = await readAll(fleet, answer);
  assert.deepEqual(records.map(namesOn), [FIRST, FIRST, FIRST]);
  assert.equal(records[0].company_name, 'Test Haulage');

  const [driver] = (await fleet.owner.get('/dashboard')).drivers;
  assert.deepEqual([driver.registration, driver.driver_name], ['XYZ789', 'Sam Wu']);
});

test('a record from a phone whose clock runs ahead is not changed by a rename just after it', async (t) => {
  const fleet = await startFleet(t);
  const made = await fleet.submit(fleet.sam, {
    faults: { Mirrors: 'minor' },
    submitted_at: fleet.clock.iso(4 * MINUTE),
  });
  await rename(fleet, ['XYZ789', 'Spare', 'Sam Wu']);
  assert.deepEqual((await readAll(fleet, made)).map(namesOn), [FIRST, FIRST, FIRST]);
});

test('an admin who acted is named as they were then', async (t) => {
  const fleet = await startFleet(t);
  const { owner, sam, clock } = fleet;
  const made = await fleet.submit(sam, { faults: { Mirrors: 'minor' } });
  await fleet.resolve(made.defects[0]);
  await owner.post(`/shifts/${made.shift.id}/end`, { reason: 'Went home' });
  clock.advance(MINUTE);
  await owner.patch('/me', { display_name: 'Olive Park' });

  const [, shift, defect] = await readAll(fleet, made);
  const onTimeline = defect.timeline.filter(({ step }) => step === 'resolved').map(({ who }) => who);
  const names = [shift.ended_by_name, defect.acknowledged_by_name, defect.resolved_by_name, ...onTimeline];
  assert.deepEqual([...new Set(names)], ['Olive Owner']);
});
