import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE } from '#domain';

import { assertRefused } from './support/client.js';
import { makeFleet, startFleet } from './support/fleet.js';

test('shown_as lists a clashing shift as active until it ends, and status goes by what is stored', async (t) => {
  const { server, clock, owner, sam, kim, truck, van, submit, endShift } = await startFleet(t);
  async function drive(driver, shift) {
    clock.advance(MINUTE);
    return (await submit(driver, { shift })).shift;
  }
  const finished = await drive(sam);
  await endShift(sam, finished);
  const active = await drive(kim);
  const clashing = await drive(sam, { started_offline: true });

  async function assertListed(person, query, shifts) {
    const idsOf = (records) => records.map(({ id }) => id);
    assert.deepEqual(idsOf((await person.get(`/shifts?${query}`)).items), idsOf(shifts), query);
  }
  await assertListed(owner, 'status=active', [active]);
  await assertListed(owner, 'status=ended', [clashing, finished]);
  await assertListed(owner, 'shown_as=active', [clashing, active]);
  await assertListed(owner, 'shown_as=ended', [finished]);
  await assertListed(owner, 'shown_as=auto_closed', []);
  await assertListed(owner, `shown_as=active&driver_id=${kim.member.id}&vehicle_id=${truck.id}`, [active]);
  await assertListed(owner, `shown_as=active&vehicle_id=${van.id}`, []);
  await assertListed(owner, 'shown_as=active&to=2027-01-01', []);
  await assertListed(sam, 'shown_as=active', [clashing]);
  await assertListed(sam, `shown_as=active&driver_id=${kim.member.id}`, []);
  await assertListed((await makeFleet(server)).owner, `shown_as=active&vehicle_id=${truck.id}`, []);
  assertRefused(await owner.try.get('/shifts?shown_as=parked'), 400, 'invalid', 'shown_as');

  await endShift(sam, clashing);
  await assertListed(owner, 'shown_as=ended', [clashing, finished]);
});
