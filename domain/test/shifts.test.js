import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { decideShift, HOUR, toIso } from '../src/index.js';
import { holds } from './support.js';

const hour = (hours) => toIso(Date.UTC(2027, 0, 4) + hours * HOUR);
const prestart = { status: 'passed', submitted_at: hour(0) };
const start = (facts) => decideShift(null, { type: 'start', at: hour(0), now: hour(0), prestart, ...facts });
const after = (shift, event) => ({ ...shift, ...decideShift(shift, event).change });
const active = start().change;

test('a start is refused for the first reason that applies', () => {
  const reasons = [
    ['vehicle_unfit', { vehicleUnfit: true }],
    ['driver_on_shift', { driverBusy: true }],
    ['vehicle_in_use', { vehicleBusy: true }],
    ['prestart_used', { prestartUsed: true }],
    ['prestart_expired', { at: hour(12.01) }],
    ['prestart_superseded', { vehicleDrivenSince: true }],
  ];
  reasons.forEach(([reason], index) => {
    assert.equal(start(Object.assign({}, ...reasons.slice(index).map(([, facts]) => facts))).refused, reason);
  });
  assert.deepEqual(start({ at: hour(12) }).alerts, ['shift_start']);
});

test('an unfit pre-start never starts a shift, even offline', () => {
  assert.equal(start({ startedOffline: true, prestart: { ...prestart, status: 'unfit' } }).refused, 'vehicle_unfit');
});

test('a shift that the phone started is always recorded, and never as a second active one', () => {
  const facts = fc.record({
    vehicleUnfit: fc.boolean(),
    driverBusy: fc.boolean(),
    vehicleBusy: fc.boolean(),
    overlapped: fc.boolean(),
    prestartUsed: fc.boolean(),
    now: fc.nat(40).map(hour),
    end: fc.option(
      fc.integer({ min: -5, max: 30 }).map((at) => ({ at: hour(at), odometer: 5 })),
      { nil: undefined },
    ),
  });
  holds(facts, (given) => {
    const { refused, change, alerts } = start({ ...given, startedOffline: true });
    assert.equal(refused, undefined);
    assert.equal(change.status === 'active', !given.end && !given.driverBusy && !given.vehicleBusy);
    assert.equal(change.flags.includes('unfit_vehicle'), given.vehicleUnfit);
    assert.equal(alerts[0], 'shift_start');
  });
});

test('a clash waits as ended with no end, and becomes active when it clears', () => {
  const { change, alerts } = start({ startedOffline: true, vehicleBusy: true });
  assert.deepEqual([change.status, change.end_at, change.flags], ['ended', null, ['conflict']]);
  assert.deepEqual(alerts, ['shift_start', 'shift_conflict']);
  assert.equal(after(change, { type: 'clash_cleared', now: hour(1) }).status, 'active');
  assert.equal(after(change, { type: 'clash_cleared', now: hour(17) }).status, 'auto_closed');
});

test('a shift that was over before it arrived, and overlapped nothing, is an ordinary one', () => {
  const { change, alerts } = start({ now: hour(30), vehicleBusy: true, end: { at: hour(8), odometer: 90 } });
  assert.deepEqual(change, { status: 'ended', start_at: hour(0), end_at: hour(8), end_odometer: 90, flags: [] });
  assert.deepEqual(alerts, ['shift_start', 'shift_end']);
});

test('a late end supplies the odometer, and the time too if it happened first', () => {
  assert.equal(decideShift(active, { type: 'auto_close', now: hour(15.99) }).change, undefined);
  const closed = after(active, { type: 'auto_close', now: hour(40) });
  assert.deepEqual([closed.status, closed.end_at], ['auto_closed', hour(16)]);
  assert.deepEqual(after(closed, { type: 'driver_end', at: hour(20), odometer: 7 }), { ...closed, end_odometer: 7 });
  assert.deepEqual(after(closed, { type: 'driver_end', at: hour(9), odometer: 7 }), {
    ...closed,
    status: 'ended',
    end_at: hour(9),
    end_odometer: 7,
  });
});

test('whatever happens in whatever order, a shift lasts 0 to 16 hours and no alert repeats', () => {
  const at = fc.integer({ min: -50, max: 50 }).map(hour);
  const event = fc.oneof(
    fc.record({ type: fc.constant('driver_end'), at, odometer: fc.nat() }),
    fc.record({ type: fc.constant('admin_end'), at }),
    fc.record({ type: fc.constantFrom('auto_close', 'clash_cleared'), now: at }),
  );
  holds(fc.boolean(), fc.array(event), (vehicleBusy, events) => {
    let shift = start({ startedOffline: true, vehicleBusy }).change;
    const alerts = [];
    for (const next of events) {
      alerts.push(...decideShift(shift, next).alerts);
      shift = after(shift, next);
      if (shift.end_at) assert.ok(shift.end_at >= hour(0) && shift.end_at <= hour(16) && shift.status !== 'active');
    }
    assert.equal(new Set(alerts).size, alerts.length);
  });
});
