import assert from 'node:assert/strict';
import { test } from 'node:test';

import { alertKinds, makeFleet, startFleet } from './support/fleet.js';

/** Sends `[driver, body]` pairs with no socket between, so that they reach the server in one turn and share a batch. */
const sendTogether = ({ app }, submits) =>
  Promise.all(
    submits.map(async ([{ token }, payload]) => {
      const headers = { authorization: `Bearer ${token}` };
      const response = await app.inject({ method: 'POST', url: '/prestarts', headers, payload });
      return { status: response.statusCode, ...response.json() };
    }),
  );

/** Two companies that have each submitted once, and a count of the transactions since. */
async function startTwoFleets(t) {
  const one = await startFleet(t);
  const other = await makeFleet(one.server);
  for (const { submit, owner } of [one, other]) await submit(owner, { shift: null });
  return { one, other, server: one.server, transactions: t.mock.method(one.server.db, 'transact').mock };
}

test('submits that arrive together share a transaction, and each company gets its own records and alerts', async (t) => {
  const { one, other, server, transactions } = await startTwoFleets(t);
  const known = (await one.submit(one.owner, { faults: { Tyres: 'minor' }, shift: null })).defects[0];
  transactions.resetCalls();
  const storedBefore = new Map(server.db.storedBytes);
  const outcomes = await sendTogether(server, [
    [other.sam, other.check({ shift: null })],
    [one.sam, one.check({ faults: { Tyres: { severity: 'minor', repeat_of: known.id } } })],
    [one.kim, one.check({ vehicle: one.van, faults: { Mirrors: 'major' } })],
    [other.kim, other.check({ vehicle: other.van, faults: { Mirrors: 'major' } })],
  ]);
  assert.equal(transactions.callCount(), 1);
  assert.deepEqual(
    outcomes.map(({ status, prestart, shift }) => [status, prestart.driver_name, shift?.registration]),
    [
      [201, 'Sam Lee', undefined],
      [201, 'Sam Lee', 'ABC123'],
      [201, 'Kim Wu', 'VAN456'],
      [201, 'Kim Wu', 'VAN456'],
    ],
  );
  assert.equal((await one.owner.get(`/defects/${known.id}`)).repeat_count, 1);
  assert.deepEqual(await alertKinds(one.owner), ['fault', 'fault', 'shift_start', 'fault', 'shift_start']);
  assert.deepEqual(await alertKinds(other.owner), ['fault', 'shift_start']);
  for (const { company } of [one, other])
    assert.ok(server.db.storedBytes.get(company.id) > (storedBefore.get(company.id) ?? 0));
});

test('of those in one batch for one vehicle or one driver, only the first starts a shift', async (t) => {
  const { one, server } = await startTwoFleets(t);
  const outcomes = await sendTogether(server, [
    [one.sam, one.check()],
    [one.kim, one.check()],
    [one.sam, one.check({ vehicle: one.van })],
  ]);
  assert.deepEqual(
    outcomes.map((outcome) => outcome.shift_refused),
    [null, 'vehicle_in_use', 'driver_on_shift'],
  );
});

test('a submit that fails its batch is the only one refused, and nothing is stored twice', async (t) => {
  const { one, other, server } = await startTwoFleets(t);
  const { shift } = await one.submit(one.sam);
  const outcomes = await sendTogether(server, [
    [other.sam, other.check({ faults: { Tyres: 'major' } })],
    [one.kim, one.check({ vehicle: one.van, shift: { client_id: shift.id } })],
    [other.kim, { ...other.check({ vehicle: other.van }), odometer: null }],
  ]);
  assert.deepEqual(
    outcomes.map((outcome) => outcome.status),
    [201, 409, 400],
  );
  assert.deepEqual(await alertKinds(other.owner), ['fault', 'shift_start']);
  assert.deepEqual(await alertKinds(one.owner), ['shift_start']);
  assert.equal((await other.vehicleNow(other.van)).last_checked_at, null);
});

test('a check sent twice in one batch is stored once, and two that repeat one fault both count', async (t) => {
  const { one, server } = await startTwoFleets(t);
  const known = (await one.submit(one.owner, { faults: { Tyres: 'minor' }, shift: null })).defects[0];
  const repeating = () => one.check({ faults: { Tyres: { severity: 'minor', repeat_of: known.id } }, shift: null });
  const twice = one.check({ vehicle: one.van, faults: { Mirrors: 'major' } });
  const outcomes = await sendTogether(server, [
    [one.sam, twice],
    [one.kim, repeating()],
    [one.sam, twice],
    [one.owner, repeating()],
  ]);
  assert.deepEqual(
    outcomes.map((outcome) => outcome.status),
    [201, 201, 200, 201],
  );
  assert.equal(outcomes[2].shift.id, outcomes[0].shift.id);
  assert.equal((await one.owner.get(`/defects/${known.id}`)).repeat_count, 2);
  const numbers = (await one.owner.get('/alerts')).items.map((alert) => alert.seq);
  assert.deepEqual(numbers.sort(), [1, 2, 3, 4, 5]);
});

test('a batch starts no shift on an unfit vehicle, for a deactivated driver or in another company', async (t) => {
  const { one, other, server } = await startTwoFleets(t);
  await one.submit(one.owner, { faults: { Brakes: 'critical' }, shift: null });
  await one.owner.patch(`/members/${one.kim.member.id}`, { active: false });
  const outcomes = await sendTogether(server, [
    [one.sam, one.check()],
    [one.kim, one.check({ vehicle: one.van })],
    [other.sam, other.check({ vehicle: await one.addVehicle('UTE789') })],
    [other.kim, other.check()],
  ]);
  assert.deepEqual(
    outcomes.map(({ status, shift, shift_refused }) => [status, Boolean(shift), shift_refused]),
    [
      [201, false, 'vehicle_unfit'],
      [201, false, null],
      [404, false, undefined],
      [201, true, null],
    ],
  );
});
