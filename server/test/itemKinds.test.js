import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { assertRefused } from './support/client.js';
import { startFleet } from './support/fleet.js';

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

test('a severity below its item’s lowest is raised, but Still there keeps the office’s grading', async (t) => {
  const fleet = await fleetWithKinds(t);
  const submit = async (fault) =>
    (await submitter(fleet)({}, { faults: { Brakes: { severity: 'minor', ...fault } } })).body;
  const first = await submit();
  assert.deepEqual(
    [first.prestart.status, first.defects[0].severity, first.shift_refused],
    ['unfit', 'critical', 'vehicle_unfit'],
  );

  const [{ id }] = first.defects;
  await fleet.owner.post(`/defects/${id}/events`, {
    client_id: randomUUID(),
    kind: 'regrade',
    severity: 'minor',
    note: 'A squeal',
  });
  assert.equal((await submit({ repeat_of: id })).prestart.status, 'failed');
  assert.equal((await fleet.vehicleNow(fleet.truck)).condition, 'faulted');
  assert.equal((await submit({ repeat_of: id, worse: true })).prestart.status, 'unfit');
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
