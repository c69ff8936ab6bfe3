import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { HOUR, MINUTE } from '#domain';

import { assertRefused } from './support/client.js';
import { alertKinds, startFleet } from './support/fleet.js';

const OFFLINE = { started_offline: true };

/** The fleet with five trailers. `tow` checks one and asks for it to join a shift. */
async function startWithTrailers(t) {
  const fleet = await startFleet(t);
  const { clock, owner, submit } = fleet;
  const trailers = [];
  for (const number of [1, 2, 3, 4, 5]) {
    trailers.push(await owner.post('/vehicles', { registration: `TRL${number}`, towed: true }));
  }
  const checkTrailer = async (driver, vehicle, more) =>
    (await submit(driver, { vehicle, odometer: undefined, shift: null, ...more })).prestart;
  const attach = (driver, shift, prestart, more) =>
    driver.try.post(`/shifts/${shift.id}/trailers`, {
      client_id: randomUUID(),
      prestart_id: prestart.id,
      attached_at: clock.iso(),
      ...more,
    });
  return {
    ...fleet,
    trailers,
    checkTrailer,
    attach,
    tow: async (driver, shift, trailer, more) => attach(driver, shift, await checkTrailer(driver, trailer), more),
    drop: (driver, shift, trailer, more) =>
      driver.try.post(`/shifts/${shift.id}/trailers/${trailer.id}/detach`, {
        client_id: randomUUID(),
        detached_at: clock.iso(),
        ...more,
      }),
    bodiesOf: async (person, kind) =>
      (await person.get('/alerts')).items.filter((alert) => alert.kind === kind).map((alert) => alert.body),
  };
}

test('a trailer joins a shift once, shows who has it, and is freed by a drop or by the end', async (t) => {
  const { clock, owner, sam, kim, truck, trailers, submit, checkTrailer, attach, tow, drop, endShift, vehicleNow } =
    await startWithTrailers(t);
  const [first, second] = trailers;
  assert.deepEqual([first.towed, first.meter, truck.towed, truck.meter], [true, 'none', false, null]);
  const { shift } = await submit(sam);
  const [prestart, once] = [await checkTrailer(sam, first), { client_id: randomUUID() }];
  assert.deepEqual([prestart.odometer, prestart.meter, prestart.towed], [null, 'none', true]);
  assert.equal((await attach(sam, shift, prestart, once)).status, 201);
  assert.equal((await attach(sam, shift, prestart, once)).status, 200);
  await tow(sam, shift, second);

  const { in_use, in_use_by, towed_by } = await vehicleNow(first);
  assert.deepEqual([in_use, in_use_by, towed_by.registration], [true, 'Sam Lee', 'ABC123']);
  assert.equal((await vehicleNow(first, kim)).in_use_by, null);
  const registrations = (units) => units.map((unit) => unit.registration);
  assert.deepEqual(registrations((await vehicleNow(truck)).towing), ['TRL1', 'TRL2']);
  assert.deepEqual(registrations((await owner.get('/dashboard')).drivers[0].trailers), ['TRL1', 'TRL2']);
  assert.equal((await owner.get(`/prestarts/${prestart.id}`)).shift.id, shift.id);

  clock.advance(HOUR);
  await drop(sam, shift, first);
  clock.advance(HOUR);
  assert.equal((await drop(sam, shift, first)).status, 200);
  assert.deepEqual([(await vehicleNow(first)).in_use, (await vehicleNow(second)).in_use], [false, true]);
  assertRefused(await attach(sam, shift, prestart), 409, 'prestart_used');
  const ended = await endShift(sam, shift);
  assert.deepEqual(
    ended.trailers.map(({ vehicle_id, attached_at, detached_at }) => [vehicle_id, attached_at, detached_at]),
    [
      [first.id, shift.start_at, clock.iso(-HOUR)],
      [second.id, shift.start_at, clock.iso()],
    ],
  );
  assert.equal((await vehicleNow(second)).in_use, false);
});

test('a start takes the trailers that can join, and its alert names them', async (t) => {
  const { owner, sam, trailers, submit, checkTrailer, bodiesOf } = await startWithTrailers(t);
  const checks = [
    await checkTrailer(sam, trailers[0]),
    await checkTrailer(sam, trailers[1], { faults: { Brakes: 'critical' } }),
    await checkTrailer(sam, trailers[2], { faults: { Tyres: 'minor' } }),
  ];
  const { shift } = await submit(sam, {
    shift: { trailers: checks.map(({ id }) => ({ client_id: id, prestart_id: id })) },
  });
  assert.deepEqual([shift.trailers.length, shift.flags], [2, []]);
  assert.deepEqual(await bodiesOf(owner, 'shift_start'), ['Sam Lee started shift on ABC123, towing TRL1 and TRL3']);
});

test('bad input is refused with its cause', async (t) => {
  const { owner, sam, kim, van, trailers, submit, checkTrailer, attach, tow, drop, endShift } =
    await startWithTrailers(t);
  const onTrailer = await submit(sam, { vehicle: trailers[0], odometer: undefined });
  assert.deepEqual([onTrailer.shift, onTrailer.shift_refused], [null, 'vehicle_towed']);
  const { shift } = await submit(sam);
  const refusedAs = (answer, status, code, words) => {
    assertRefused(answer, status, code);
    assert.match(answer.error.message, words);
  };
  const vanCheck = (await submit(sam, { vehicle: van, shift: null })).prestart;
  refusedAs(await attach(sam, shift, vanCheck), 409, 'not_a_trailer', /not a trailer/);
  const kims = await checkTrailer(kim, trailers[0]);
  refusedAs(await attach(sam, shift, kims), 403, 'no_access', /Someone else did that pre-start/);
  assertRefused(await attach(kim, shift, kims), 403, 'no_access');
  assertRefused(await attach(owner, shift, kims), 403, 'no_access');
  refusedAs(await drop(sam, shift, trailers[0]), 404, 'not_found', /not on this shift/);

  await tow(sam, shift, trailers[0]);
  refusedAs(await tow(sam, shift, trailers[0]), 409, 'trailer_attached', /already on your shift/);
  for (const trailer of trailers.slice(1, 4)) await tow(sam, shift, trailer);
  refusedAs(await tow(sam, shift, trailers[4]), 409, 'too_many_trailers', /at most 4/);
  assertRefused(await drop(owner, shift, trailers[0]), 403, 'no_access');
  await endShift(sam, shift);
  refusedAs(await tow(sam, shift, trailers[4]), 409, 'shift_ended', /has ended/);
});

test('of drivers racing for one trailer exactly one gets it', async (t) => {
  const { sam, kim, van, trailers, submit, checkTrailer, attach } = await startWithTrailers(t);
  const racers = [];
  for (const [driver, vehicle] of [[sam], [kim, van]]) {
    racers.push([driver, (await submit(driver, { vehicle })).shift, await checkTrailer(driver, trailers[0])]);
  }
  const answers = await Promise.all(racers.map((racer) => attach(...racer)));
  assert.deepEqual(answers.map(({ error }) => error?.code ?? 'attached').sort(), ['attached', 'vehicle_in_use']);
});

test("a trailer's Critical grounds only the trailer, and tells whoever tows it", async (t) => {
  const { clock, owner, sam, kim, truck, van, trailers, submit, tow, drop, vehicleNow } = await startWithTrailers(t);
  const { shift } = await submit(sam);
  await tow(sam, shift, trailers[0]);
  clock.advance(HOUR);
  const fault = { client_id: randomUUID(), vehicle_id: trailers[0].id, description: 'No brakes', severity: 'critical' };
  await owner.post('/defects', fault);
  assert.deepEqual(
    (await sam.get('/alerts')).items.map(({ title }) => title),
    ['Vehicle unfit: TRL1'],
  );
  assert.deepEqual([(await vehicleNow(truck)).condition, (await vehicleNow(trailers[0])).condition], ['fit', 'unfit']);
  assert.deepEqual((await drop(sam, shift, trailers[0])).body.flags, []);

  const kims = (await submit(kim, { vehicle: van })).shift;
  assertRefused(await tow(kim, kims, trailers[0]), 409, 'vehicle_unfit');
  const { flags, unfit_vehicle_ids } = (await tow(kim, kims, trailers[0], OFFLINE)).body;
  assert.deepEqual([flags, unfit_vehicle_ids], [['unfit_vehicle'], [trailers[0].id]]);
});

test('a Critical that arrives late flags the shift that picked the trailer up since', async (t) => {
  const { clock, owner, sam, kim, trailers, submit, tow, bodiesOf } = await startWithTrailers(t);
  const { shift } = await submit(sam);
  clock.advance(HOUR);
  const seen = { vehicle_id: trailers[0].id, description: 'No brakes', severity: 'critical', created_at: clock.iso() };
  clock.advance(HOUR);
  await tow(sam, shift, trailers[0]);
  await kim.post('/defects', { client_id: randomUUID(), ...seen });
  assert.deepEqual((await owner.get(`/shifts/${shift.id}`)).flags, ['unfit_vehicle']);
  assert.deepEqual(await bodiesOf(owner, 'shift_unfit_vehicle'), ['Sam Lee set off with TRL1 while it was unfit']);
});

test('an unfit trailer is flagged though it was picked up after the office had ended the shift', async (t) => {
  const { clock, owner, sam, trailers, submit, tow, bodiesOf } = await startWithTrailers(t);
  const { shift } = await submit(sam);
  clock.advance(HOUR);
  await owner.post(`/shifts/${shift.id}/end`, { client_id: randomUUID(), reason: 'No word from Sam' });
  const fault = { client_id: randomUUID(), vehicle_id: trailers[0].id, description: 'No brakes', severity: 'critical' };
  await owner.post('/defects', fault);
  clock.advance(HOUR);
  assert.deepEqual((await tow(sam, shift, trailers[0], OFFLINE)).body.flags, ['unfit_vehicle']);
  assert.deepEqual(await bodiesOf(owner, 'shift_unfit_vehicle'), ['Sam Lee set off with TRL1 while it was unfit']);
});

test('two shifts clash over a trailer until a late drop shows that they did not', async (t) => {
  const { clock, owner, sam, kim, van, trailers, submit, tow, drop, bodiesOf } = await startWithTrailers(t);
  const [sams, kims] = [(await submit(sam)).shift, (await submit(kim, { vehicle: van })).shift];
  await tow(sam, sams, trailers[0]);
  clock.advance(HOUR);
  const detached_at = clock.iso();
  clock.advance(MINUTE);
  const { status, clashes_with } = (await tow(kim, kims, trailers[0], OFFLINE)).body;
  assert.deepEqual([status, clashes_with], ['active', [sams.id]]);
  assert.deepEqual(await bodiesOf(owner, 'shift_conflict'), [
    "Kim Wu's shift on VAN456 overlaps Sam Lee's shift on ABC123: both have TRL1",
  ]);
  await drop(sam, sams, trailers[0], { detached_at });
  assert.deepEqual(
    (await owner.get('/shifts')).items.map(({ flags }) => flags),
    [[], []],
  );
  assert.deepEqual(await alertKinds(kim), ['shift_conflict', 'shift_conflict_cleared']);
});

test('filtering shifts by a trailer finds those that towed it', async (t) => {
  const { clock, owner, sam, kim, van, trailers, submit, tow, endShift } = await startWithTrailers(t);
  const sams = (await submit(sam)).shift;
  await tow(sam, sams, trailers[0]);
  clock.advance(HOUR);
  await endShift(sam, sams);
  const kims = (await submit(kim, { vehicle: van })).shift;
  await tow(kim, kims, trailers[0]);
  await submit(sam);
  const found = async (person, query = '') =>
    (await person.get(`/shifts?vehicle_id=${trailers[0].id}${query}`)).items.map(({ id }) => id);
  assert.deepEqual(await found(owner), [kims.id, sams.id]);
  assert.deepEqual(await found(owner, '&shown_as=active'), [kims.id]);
  assert.deepEqual(await found(owner, '&status=ended'), [sams.id]);
  assert.deepEqual(await found(owner, `&driver_id=${kim.member.id}`), [kims.id]);
  assert.deepEqual(await found(sam), [sams.id]);
});

test('a trailer that was dropped and taken again keeps both spells when its moves overtake each other', async (t) => {
  const { clock, owner, sam, trailers, submit, checkTrailer, attach, drop, endShift } = await startWithTrailers(t);
  for (const order of ['0 1 2 3', '0 2 1 3', '0 2 3 1', '2 0 1 3', '2 0 3 1']) {
    const { shift } = await submit(sam);
    const checks = [await checkTrailer(sam, trailers[0]), await checkTrailer(sam, trailers[0])];
    const times = [0, 1, 2, 3].map(() => (clock.advance(HOUR), clock.iso()));
    for (const move of order.split(' ').map(Number)) {
      if (move % 2 === 1) await drop(sam, shift, trailers[0], { detached_at: times[move] });
      else await attach(sam, shift, checks[move / 2], { ...OFFLINE, attached_at: times[move] });
    }
    const stored = await owner.get(`/shifts/${shift.id}`);
    const spells = stored.trailers.flatMap((spell) => [spell.attached_at, spell.detached_at]);
    assert.deepEqual([order, spells, stored.flags], [order, times, []]);
    await endShift(sam, shift);
  }
});

test('a clock that was set back never puts a trailer’s move before the one that it follows', async (t) => {
  const { clock, owner, sam, trailers, submit, tow, drop } = await startWithTrailers(t);
  const { shift } = await submit(sam);
  const earlier = clock.iso();
  clock.advance(HOUR);
  await tow(sam, shift, trailers[0]);
  await drop(sam, shift, trailers[0], { detached_at: earlier });
  await tow(sam, shift, trailers[0], { ...OFFLINE, attached_at: earlier });
  const stored = await owner.get(`/shifts/${shift.id}`);
  const spells = stored.trailers.flatMap((spell) => [spell.attached_at, spell.detached_at]);
  assert.deepEqual([spells, stored.flags], [[clock.iso(), clock.iso(), clock.iso(), null], ['clock']]);
});
