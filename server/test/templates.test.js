import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { LIMITS } from '#domain';

import { CAPS } from '../src/db/caps.js';
import { insertRows } from '../src/db/prepared.js';
import { assertRefused } from './support/client.js';
import { ITEMS, startFleet } from './support/fleet.js';

const versionsSeenBy = async (person) =>
  (await person.get('/templates')).items.map(({ version, published }) => [version, published]);

test('a draft is seen only by admins, and publishing makes it the next version', async (t) => {
  const { owner, sam, template } = await startFleet(t);
  const path = `/templates/${template.id}`;
  await owner.put(path, { name: 'First try', items: [] });
  const draft = await owner.put(path, { name: 'Better check', vehicle_type: ' Truck ', items: ITEMS.slice(1) });
  assert.deepEqual([draft.id, draft.version, draft.vehicle_type], [template.id, 2, 'Truck']);
  assert.deepEqual(await versionsSeenBy(owner), [
    [2, false],
    [1, true],
  ]);
  assert.deepEqual((await sam.get('/templates')).items, [template]);

  const published = await Promise.all([owner.post(`${path}/publish`), owner.post(`${path}/publish`)]);
  assert.deepEqual(published[0], published[1]);
  assert.deepEqual(await versionsSeenBy(owner), [[2, true]]);
});

test('an item keeps its key across versions, whether the key is sent or not', async (t) => {
  const { owner, template } = await startFleet(t);
  const [mirrors, tyres] = template.items;
  const items = [
    { section: 'Cab', label: 'Horn' },
    { ...mirrors, label: 'All mirrors' },
    ITEMS[1],
    ITEMS[1],
    { section: 'Cab', label: 'Seat' },
  ];
  const draft = await owner.put(`/templates/${template.id}`, { name: 'Daily check', items });
  assert.deepEqual(
    draft.items.map(({ label }) => label),
    ['Horn', 'Seat', 'All mirrors', 'Tyres', 'Tyres'],
  );
  assert.deepEqual([draft.items[2].key, draft.items[3].key], [mirrors.key, tyres.key]);
  assert.equal(new Set(draft.items.map(({ key }) => key)).size, 5);

  const twice = await owner.try.put(`/templates/${template.id}`, { name: 'X', items: [mirrors, mirrors] });
  assertRefused(twice, 400, 'invalid', 'items[1].key');
  assert.deepEqual((await owner.get('/templates')).items[0], draft);
});

test('publishing needs a required item, and a bad item is named', async (t) => {
  const { owner } = await startFleet(t);
  const draft = await owner.post('/templates', { name: 'Optional', items: [ITEMS[4]] });
  assertRefused(await owner.try.post(`/templates/${draft.id}/publish`), 400, 'invalid', 'items');
  const blank = await owner.try.post('/templates', { name: 'X', items: [ITEMS[0], { section: 'Cab', label: ' ' }] });
  assertRefused(blank, 400, 'invalid', 'items[1].label');
});

test('the largest checklist saves, publishes and takes a pre-start with every item failed', async (t) => {
  const { owner, sam, submit } = await startFleet(t);
  const items = Array.from({ length: LIMITS.templateItems }, (_, index) => ({
    section: 'All',
    label: `Item ${index}`,
  }));
  assertRefused(
    await owner.try.post('/templates', { name: 'X', items: [...items, ...items] }),
    400,
    'invalid',
    'items',
  );
  const draft = await owner.post('/templates', { name: 'Long', items });
  const template = await owner.post(`/templates/${draft.id}/publish`);
  const fault = { severity: 'minor', description: '裂'.repeat(LIMITS.description) };
  const { prestart } = await submit(sam, {
    template,
    faults: Object.fromEntries(items.map(({ label }) => [label, fault])),
  });
  const { answers, defects } = await owner.get(`/prestarts/${prestart.id}`);
  assert.deepEqual(
    defects.map((defect) => defect.item_label),
    answers.map((answer) => answer.label),
  );
  assert.equal(defects.length, LIMITS.templateItems);
});

test('a company has a limited number of checklists in use, and retiring one makes room', async (t) => {
  const { server, company, owner, template } = await startFleet(t);
  const row = () => ({ id: randomUUID(), company_id: company.id, retired: false });
  await insertRows(server.db, 'templates', Array.from({ length: CAPS.checklists - 1 }, row));
  const create = () => owner.try.post('/templates', { name: 'One more', items: ITEMS });
  assertRefused(await create(), 409, 'limit_reached');
  await owner.delete(`/templates/${template.id}`);
  assert.equal((await create()).status, 201);
});

test('a draft takes no pre-start; a replaced or retired version still does, with its own items', async (t) => {
  const { owner, sam, template, check, submit } = await startFleet(t);
  const draft = await owner.put(`/templates/${template.id}`, {
    name: 'New',
    items: [{ section: 'New', label: 'Horn' }],
  });
  assertRefused(await sam.try.post('/prestarts', check({ template: draft })), 404, 'not_found');
  await owner.post(`/templates/${template.id}/publish`);
  await owner.delete(`/templates/${template.id}`);
  assert.deepEqual(await versionsSeenBy(owner), []);

  const record = await owner.get(`/prestarts/${(await submit(sam)).prestart.id}`);
  assert.deepEqual([record.template_version, record.template_name], [1, 'Daily check']);
  assert.deepEqual(
    record.answers.map(({ label }) => label),
    ['Mirrors', 'Tyres', 'Brakes', 'Trailer lines'],
  );
});

test("a published checklist's draft is discarded, unless it holds words that the admin has not seen", async (t) => {
  const { owner, template } = await startFleet(t);
  const path = `/templates/${template.id}`;
  const discard = ({ id, revision }) => owner.try.delete(`/templates/${id}/draft?base_revision=${revision}`);
  const seen = await owner.put(path, { name: 'First try', items: ITEMS });
  const newest = await owner.put(path, { name: 'Second try', items: ITEMS });
  assertRefused(await discard(seen), 409, 'checklist_changed');

  assert.deepEqual([(await discard(newest)).body, (await discard(newest)).body], [template, template]);
  assert.deepEqual((await owner.get('/templates')).items, [template]);
  assertRefused(await discard(await owner.post('/templates', { name: 'New', items: ITEMS })), 409, 'never_published');
});
