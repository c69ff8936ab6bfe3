import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { MINUTE } from '#domain';

import { assertRefused } from './support/client.js';
import { alertKinds, startFleet } from './support/fleet.js';

const ITEMS = [
  { section: 'Outside', label: 'Tread', kind: 'number', unit: 'mm', min: 1.5, allow_na: true },
  { section: 'Outside', label: 'Coupling', photo_required: true },
  { section: 'Cab', label: 'Brakes', min_severity: 'critical' },
];

async function fleetWithKinds(t) {
  const fleet = await startFleet(t);
  const path = `/templates/${fleet.template.id}`;
  await fleet.owner.put(path, { name: 'Measured', items: ITEMS });
  return { ...fleet, path, template: await fleet.owner.post(`${path}/publish`) };
}

test('an item’s settings reach drivers, and a change to any of them is a new revision', async (t) => {
  const { owner, sam, path, template } = await fleetWithKinds(t);
  const [{ items }] = (await sam.get('/templates')).items;
  assert.deepEqual(
    items.map((item) => [item.kind, item.unit, item.min, item.max, item.min_severity, item.photo_required]),
    [
      ['number', 'mm', 1.5, null, null, false],
      ['pass_fail', null, null, null, null, true],
      ['pass_fail', null, null, null, 'critical', false],
    ],
  );
  const revisionWith = async (change) =>
    (await owner.put(path, { name: 'Measured', items: items.with(0, { ...items[0], ...change }) })).revision;
  assert.equal(await revisionWith({ min: '1,5' }), template.revision);
  for (const change of [{ min: 0 }, { max: 20 }, { unit: 'in' }, { min_severity: 'major' }, { photo_required: true }]) {
    assert.notEqual(await revisionWith(change), template.revision);
  }
});

test('a bad range or kind is refused by the name of its field', async (t) => {
  const { owner, path } = await fleetWithKinds(t);
  const bad = [
    ['min', { max: 1 }],
    ['max', { max: '1,500' }],
    ['min', { min: {} }],
    ['kind', { kind: 'signature' }],
    ['min', { kind: 'pass_fail' }],
    ['min_severity', { min_severity: 'severe' }],
  ];
  for (const [field, change] of bad) {
    const answer = await owner.try.put(path, { name: 'Measured', items: [{ ...ITEMS[0], ...change }] });
    assertRefused(answer, 400, 'invalid', `items[0].${field}`);
  }
});

/** Submits a check whose answers are all that the items ask for, but for the changes given by label. */
function submitter({ sam, check, template }) {
  const whole = { Tread: { reading: 6.25 }, Coupling: { photo_count: 1 } };
  return (changes, fields) => {
    const body = check({ template, ...fields });
    const answers = template.items.map(({ label }, at) => ({
      ...body.answers[at],
      ...whole[label],
      ...changes[label],
    }));
    return sam.try.post('/prestarts', { ...body, answers });
  };
}

test('a reading is kept with the range that it was judged by, and a Pass outside it is refused', async (t) => {
  const fleet = await fleetWithKinds(t);
  const submit = submitter(fleet);
  assertRefused(await submit({ Tread: { reading: 1.4 } }), 400, 'invalid', 'answers[0].reading');
  assertRefused(await submit({ Tread: { reading: 'deep' } }), 400, 'invalid', 'answers[0].reading');
  assertRefused(await submit({ Brakes: { reading: 2 } }), 400, 'invalid', 'answers[2].reading');

  const { prestart } = (await submit({ Tread: { reading: 0 } }, { faults: { Tread: 'major' } })).body;
  await fleet.owner.put(fleet.path, { name: 'Measured', items: [{ ...ITEMS[0], unit: 'in', min: 0 }] });
  await fleet.owner.post(`${fleet.path}/publish`);
  const [{ value, reading, unit, min }] = (await fleet.owner.get(`/prestarts/${prestart.id}`)).answers;
  assert.deepEqual([value, reading, unit, min], ['fail', 0, 'mm', 1.5]);
});

/** A fault on the brakes, whose lowest severity is Critical, that the office has graded Minor. */
async function withSqueal(t) {
  const fleet = await fleetWithKinds(t);
  const submit = async (fault, fields) =>
    (await submitter(fleet)({}, { faults: { Brakes: { severity: 'minor', ...fault } }, ...fields })).body;
  const [{ id }] = (await submit()).defects;
  const regrade = { client_id: randomUUID(), kind: 'regrade', severity: 'minor', note: 'A squeal' };
  const squeal = await fleet.owner.post(`/defects/${id}/events`, regrade);
  fleet.clock.advance(MINUTE);
  return { ...fleet, submit, squeal };
}

test('a severity below its item’s lowest is raised, but Still there keeps the office’s grading', async (t) => {
  const { submit, squeal, truck, vehicleNow } = await withSqueal(t);
  assert.equal(squeal.reported_severity, 'critical');
  assert.equal((await submit({ repeat_of: squeal.id }, { shift: null })).prestart.status, 'failed');
  assert.equal((await vehicleNow(truck)).condition, 'faulted');
  const { prestart, shift_refused } = await submit({ repeat_of: squeal.id, worse: true });
  assert.deepEqual([prestart.status, shift_refused], ['unfit', 'vehicle_unfit']);
});

const NOT_STILL_THERE = {
  'names nothing': () => ({ repeat_of: randomUUID() }),
  'is more serious': ({ squeal }) => ({ repeat_of: squeal.id, severity: 'major' }),
  'was seen after the repair': async ({ squeal, resolve, clock }) => {
    await resolve(squeal);
    clock.advance(MINUTE);
    return { repeat_of: squeal.id };
  },
};

for (const [how, arrange] of Object.entries(NOT_STILL_THERE)) {
  test(`a repeat that ${how} is raised to its item’s lowest`, async (t) => {
    const fleet = await withSqueal(t);
    const { prestart, defects, shift_refused } = await fleet.submit(await arrange(fleet));
    assert.deepEqual(
      [prestart.status, prestart.worst_severity, defects[0].severity, shift_refused],
      ['unfit', 'critical', 'critical', 'vehicle_unfit'],
    );
  });

  test(`a repeat on the road that ${how} is raised too, and its driver is told`, async (t) => {
    const fleet = await withSqueal(t);
    const { sam, squeal } = fleet;
    const { shift } = await fleet.submit({ repeat_of: squeal.id });
    const report = { client_id: randomUUID(), shift_id: shift.id, item_key: squeal.item_key, description: 'Squeals' };
    const defect = await sam.post('/defects', { ...report, severity: 'minor', ...(await arrange(fleet)) });
    assert.deepEqual([defect.severity, (await alertKinds(sam)).at(-1)], ['critical', 'vehicle_unfit']);
  });
}

test('a shift that a phone started is recorded, and flagged, if only a raised severity made its check unfit', async (t) => {
  const { submit, sam, clock } = await withSqueal(t);
  async function startOffline(severity) {
    const { prestart } = await submit({ severity }, { shift: null });
    const start = { client_id: randomUUID(), prestart_id: prestart.id, start_at: clock.iso() };
    assertRefused(await sam.try.post('/shifts', start), 409, 'vehicle_unfit');
    return sam.try.post('/shifts', { ...start, started_offline: true });
  }
  assert.deepEqual((await startOffline('major')).body.flags, ['unfit_vehicle']);
  assertRefused(await startOffline('critical'), 409, 'vehicle_unfit');
});

test('a check without a reading or a photo that it owes is stored, and flagged', async (t) => {
  const submit = submitter(await fleetWithKinds(t));
  const flagsOf = async (changes) => (await submit(changes, { shift: null })).body.prestart.flags;
  assert.deepEqual(await flagsOf({}), []);
  assert.deepEqual(await flagsOf({ Tread: { value: 'na', reading: null } }), []);
  assert.deepEqual(await flagsOf({ Tread: { reading: null } }), ['incomplete']);
  assert.deepEqual(await flagsOf({ Coupling: { photo_count: 0 } }), ['incomplete']);
});

test('a record says that its driver signed for repairs only if they declared it', async (t) => {
  const { owner, sam, submit, resolve } = await startFleet(t);
  const [fault] = (await submit(sam, { faults: { Mirrors: 'minor' }, shift: null })).defects;
  await resolve(fault);
  async function signed(fields) {
    const { prestart } = await submit(sam, { repairs_seen: [fault.id], repairs_signed: true, shift: null, ...fields });
    return (await owner.get(`/prestarts/${prestart.id}`)).repairs_signed;
  }
  assert.equal(await signed({}), true);
  for (const fields of [{ repairs_signed: undefined }, { declared: false }, { repairs_seen: [] }]) {
    assert.equal(await signed(fields), false);
  }
});
