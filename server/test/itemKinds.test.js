import assert from 'node:assert/strict';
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
