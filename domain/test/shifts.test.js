import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  correctionSchema,
  deriveShifts,
  HOUR,
  latestReading,
  shiftNotes,
  startRefusal,
  toIso,
  withShiftFacts,
} from '../src/index.js';
import { holds, messageOf } from './support.js';

const hour = (hours) => toIso(Date.UTC(2027, 0, 4) + hours * HOUR);
const prestart = { status: 'passed', submitted_at: hour(0) };
const start = { id: 'a', driver_name: 'Sam', start_at: hour(0), start_odometer: 1000, flags: [], facts: [] };
const fact = (kind, at, more) => ({ id: `${kind} ${at}`, kind, at: hour(at), ...more });
const shiftWith = (...facts) => withShiftFacts(start, facts);
const endOf = ({ status, end_at, end_odometer, ended_by_name }) => [status, end_at, end_odometer, ended_by_name];

test('a start is refused for the first reason that applies', () => {
  const reasons = [
    ['vehicle_towed', { vehicleTowed: true }],
    ['vehicle_unfit', { vehicleUnfit: true }],
    ['driver_on_shift', { driverBusy: true }],
    ['vehicle_in_use', { vehicleBusy: true }],
    ['vehicle_archived', { vehicleArchived: true }],
    ['prestart_used', { prestartUsed: true }],
    ['prestart_expired', { at: hour(12.01) }],
    ['prestart_superseded', { vehicleDrivenSince: true }],
  ];
  reasons.forEach(([reason], index) => {
    const given = Object.assign({ at: hour(0), prestart }, ...reasons.slice(index).map(([, checks]) => checks));
    assert.equal(startRefusal(given), reason);
    assert.equal(startRefusal({ ...given, hasHappened: true }), null);
  });
  assert.equal(startRefusal({ at: hour(12), prestart }), null);
});

test('an unfit pre-start never starts a shift, even offline', () => {
  assert.equal(startRefusal({ hasHappened: true, prestart: { ...prestart, status: 'unfit' } }), 'vehicle_unfit');
});

test('the earliest end counts, and the others are shown beside it', () => {
  const byOlive = fact('admin_end', 10, { by_name: 'Olive', reason: 'In the yard' });
  const bySam = (at) => fact('driver_end', at, { end_odometer: 1200 });
  const cases = [
    [[byOlive, bySam(11)], ['ended', hour(10), 1200, 'Olive'], 'Sam ended this shift on their phone, reading 1,200'],
    [[byOlive, bySam(10)], ['ended', hour(10), 1200, 'Olive'], 'Sam gave the end reading later: 1,200'],
    [[byOlive, bySam(9)], ['ended', hour(9), 1200, null], 'Olive also ended this shift: In the yard'],
    [[bySam(18)], ['auto_closed', hour(16), 1200, null], 'Sam ended this shift on their phone, reading 1,200'],
    [
      [fact('auto_close', 16), bySam(9)],
      ['ended', hour(9), 1200, null],
    ],
  ];
  for (const [facts, end, ...notes] of cases) {
    const shift = shiftWith(...facts);
    assert.deepEqual([endOf(shift), shiftNotes(shift).map(({ text }) => text)], [end, notes]);
  }
});

test('an end before the start is flagged, and makes no negative shift', () => {
  const shift = shiftWith(fact('driver_end', -1, { end_odometer: 1200 }));
  assert.deepEqual([shift.end_at, shift.flags], [hour(0), ['clock']]);
});

test('a correction replaces a reading, and says what it was', () => {
  const shift = shiftWith(
    fact('correction', 1, { start_odometer: 100, by_name: 'Sam', reason: 'Extra zero' }),
    fact('driver_end', 8, { end_odometer: 2500 }),
    fact('correction', 9, { start_odometer: 110, end_odometer: 250, by_name: 'Olive', reason: 'Fuel docket' }),
  );
  assert.deepEqual([shift.given_start_odometer, shift.start_odometer, shift.end_odometer], [1000, 110, 250]);
  assert.deepEqual(latestReading(shift), { odometer: 250, at: hour(8) });
  assert.deepEqual(
    shiftNotes(shift).map(({ text }) => text),
    [
      'Sam corrected the start reading from 1,000 to 100: Extra zero',
      'Olive corrected the start reading from 100 to 110 and the end reading from 2,500 to 250: Fuel docket',
    ],
  );
  assert.deepEqual(withShiftFacts(shift, shift.facts), shift);

  const refusalOf = (of, readings) => messageOf(correctionSchema(of), { reason: 'Typo', ...readings });
  assert.equal(refusalOf(shift, {}), 'Give the right reading.');
  assert.match(refusalOf(shift, { start_odometer: '251' }), /at most the end reading, 250/);
  assert.match(refusalOf(shift, { end_odometer: 109 }), /at least the start reading, 110/);
  assert.match(refusalOf(shiftWith(), { end_odometer: 1100 }), /has not ended/);
  assert.equal(refusalOf(shift, { start_odometer: '1,000', end_odometer: '1 200' }), null);
});

// A day in a small yard, in whole hours so that starts, ends and faults often fall on the same instant.
const at = fc.integer({ min: 0, max: 30 });
const aShift = fc.record({
  driver: fc.constantFrom('ana', 'bob', 'cy', 'di'),
  truck: fc.constantFrom('T1', 'T2', 'T3', 'T4'),
  from: at,
  ends: fc.array(fc.tuple(fc.constantFrom('driver_end', 'admin_end'), fc.integer({ min: 1, max: 20 })), {
    maxLength: 2,
  }),
  tows: fc.option(fc.tuple(fc.constantFrom('R1', 'R2'), fc.nat(3), fc.integer({ min: 1, max: 20 }))),
});
const aCritical = fc.record({ unit: fc.constantFrom('T1', 'T2', 'R1'), from: at, lasts: fc.option(fc.nat(8)) });

/** The flags that the real hours call for, worked out hour by hour. */
function expectedFlags(shifts, criticals) {
  const until = (shift) => shift.from + Math.min(16, ...shift.ends.map(([, hours]) => hours));
  const hasAt = (shift, time) => {
    if (time < shift.from || time >= until(shift)) return [];
    const [trailer, after, lasts] = shift.tows ?? [];
    const isTowing = time >= shift.from + after && time < shift.from + after + lasts;
    return [shift.driver, shift.truck, ...(isTowing ? [trailer] : [])];
  };
  const hours = Array.from({ length: 50 }, (_, time) => time);
  const isUnfit = (unit, time) =>
    criticals.some((each) => each.unit === unit && each.from <= time && time < each.from + (each.lasts ?? Infinity));
  return shifts.map((shift) => {
    const shares = (other) => hours.some((time) => hasAt(shift, time).some((one) => hasAt(other, time).includes(one)));
    const clashes_with = shifts.flatMap((other, id) => (other !== shift && shares(other) ? [String(id)] : []));
    const [trailer, after] = shift.tows ?? [];
    const setOffUnfit = isUnfit(shift.truck, shift.from) || isUnfit(trailer, shift.from + after);
    const flags = [clashes_with.length > 0 && 'conflict', setOffUnfit && 'unfit_vehicle'].filter(Boolean);
    return { flags, clashes_with, end_at: shift.ends.length > 0 ? hour(until(shift)) : null };
  });
}

function arrivalsOf(shifts, criticals) {
  const ofShift = ({ driver, truck, from, ends, tows }, index) => {
    const id = String(index);
    const facts = ends.map(([kind, hours]) => fact(kind, from + hours));
    if (tows) {
      const [vehicle_id, after, lasts] = tows;
      facts.push(fact('attach', from + after, { vehicle_id, started_offline: true }));
      facts.push(fact('detach', from + after + lasts, { vehicle_id }));
    }
    const begun = { ...start, id, driver_id: driver, vehicle_id: truck, start_at: hour(from), started_offline: true };
    return [{ id, begun }, ...facts.map((each) => ({ id, fact: each }))];
  };
  const spanOf = ({ unit, from, lasts }) => ({
    span: { vehicle_id: unit, from: hour(from), until: lasts === null ? null : hour(from + lasts) },
  });
  return [...shifts.flatMap(ofShift), ...criticals.map(spanOf)];
}

test('flags match the real hours, in every order of arrival', () => {
  const yard = fc
    .tuple(fc.array(aShift, { minLength: 2, maxLength: 6 }), fc.array(aCritical, { maxLength: 3 }))
    .chain(([shifts, criticals]) => {
      const arrivals = arrivalsOf(shifts, criticals);
      const order = fc.shuffledSubarray(arrivals, { minLength: arrivals.length });
      return order.map((shuffled) => ({ expected: expectedFlags(shifts, criticals), shuffled }));
    });

  holds(yard, ({ expected, shuffled }) => {
    // After each arrival the state is derived from the last state, as the server's cache is.
    let stored = [];
    shuffled.forEach(({ begun }, index) => {
      const arrived = shuffled.slice(0, index + 1);
      const factsOf = (id) => arrived.flatMap((each) => (each.id === id && each.fact) || []);
      if (begun) stored.push({ ...begun, status: 'ended', received_at: hour(40 + index) });
      stored = deriveShifts(
        stored.map((shift) => withShiftFacts(shift, factsOf(shift.id))),
        arrived.flatMap((each) => each.span ?? []),
      );
      const inUse = stored
        .filter(({ status }) => status === 'active')
        .flatMap((one) => [one.driver_id, one.vehicle_id]);
      assert.equal(new Set(inUse).size, inUse.length);
    });
    const inOrder = stored.sort((a, b) => a.id - b.id);
    assert.deepEqual(
      inOrder.map(({ flags, clashes_with, end_at }) => ({ flags, clashes_with, end_at })),
      expected,
    );
  });
});
