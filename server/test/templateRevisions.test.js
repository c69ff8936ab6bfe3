import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertRefused } from './support/client.js';
import { ITEMS, startFleet } from './support/fleet.js';

async function twoAdmins(t) {
  const { owner, template, join } = await startFleet(t);
  return {
    owner,
    template,
    ada: await join('admin', 'Ada Bell'),
    path: `/templates/${template.id}`,
    adding: (label, base_revision = template.revision) => ({
      name: template.name,
      items: [{ section: 'Cab', label }, ...ITEMS],
      base_revision,
    }),
    newest: async () => (await owner.get('/templates')).items[0],
  };
}

test('of two saves from one revision, one is stored and the other is refused', async (t) => {
  const { owner, ada, path, adding, newest } = await twoAdmins(t);
  const answers = await Promise.all([owner.try.put(path, adding('Horn')), ada.try.put(path, adding('Seat'))]);
  const [won, lost] = answers.sort((a, b) => a.status - b.status);
  assertRefused(lost, 409, 'checklist_changed');
  assert.deepEqual(await newest(), won.body);
  assert.equal((await ada.put(path, adding('Wipers', won.body.revision))).items[0].label, 'Wipers');
});

test('a repeated save or publish is no clash, and makes nothing new', async (t) => {
  const { owner, path, adding } = await twoAdmins(t);
  const draft = await owner.put(path, adding('Horn'));
  assert.deepEqual(await owner.put(path, adding('Horn')), draft);
  const publish = () => owner.post(`${path}/publish`, { base_revision: draft.revision });
  const published = await publish();
  assert.deepEqual([await publish(), await owner.put(path, adding('Horn'))], [published, published]);
});

test("a publish doesn't release wording that its sender hasn't seen", async (t) => {
  const { owner, ada, path, adding, newest } = await twoAdmins(t);
  const { revision } = await owner.put(path, adding('Horn'));
  await ada.put(path, adding('Half a thought', revision));
  assertRefused(await owner.try.post(`${path}/publish`, { base_revision: revision }), 409, 'checklist_changed');
  assert.equal((await newest()).published, false);
});

test('a write that names no revision always stands, and a new checklist has one', async (t) => {
  const { owner, ada, path, adding } = await twoAdmins(t);
  await owner.put(path, adding('Horn'));
  await ada.put(path, adding('Seat', null));
  assert.equal((await owner.post(`${path}/publish`)).items[0].label, 'Seat');

  const { id, revision } = await owner.post('/templates', { name: 'Van check', items: [] });
  await ada.put(`/templates/${id}`, adding('Horn', revision));
  assertRefused(await owner.try.put(`/templates/${id}`, adding('Seat', revision)), 409, 'checklist_changed');
});
