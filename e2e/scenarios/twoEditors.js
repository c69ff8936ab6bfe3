import assert from 'node:assert/strict';

import { scenario } from '#scenario';

import { managing } from '../support/manage.js';

const CLASH = 'Someone else changed this checklist';

const newestOf = async (owner) => (await owner.get('/templates')).items[0];
const labelsOf = ({ items }) => items.map(({ label }) => label);

async function rename(phone, label, to) {
  await phone.tap(`Edit ${label}`);
  await phone.fill('Item', to);
  await phone.tap('Done');
  await phone.see(`Edit ${to}`);
}

/** The owner has renamed Brakes and not yet saved. `rivalSaves(changes)` is another admin's save. */
async function editing(world) {
  const { owner, template } = await world.api.fleet();
  const rival = await world.api.member(owner, { role: 'admin', name: 'Ada Bell' });
  const phone = await managing(world, owner, 'Checklists');
  await phone.tap('Daily check');
  await rename(phone, 'Brakes', 'Service brakes');
  const path = `/templates/${template.id}`;
  const withHorn = [...template.items.slice(0, 3), { section: 'Cab', label: 'Horn' }];
  return {
    owner,
    phone,
    rivalSaves: (changes) => rival.put(path, { name: template.name, items: withHorn, ...changes }),
    rivalPublishes: () => rival.post(`${path}/publish`, {}),
  };
}

scenario('the second admin to save is told, keeps their edits, and may save over the first', async (world) => {
  const { owner, phone, rivalSaves, rivalPublishes } = await editing(world);
  await rivalSaves();
  const theirs = await rivalPublishes();
  await phone.tap('Publish');
  await phone.see('They published version 2');
  await phone.see(/^Added Horn\sRemoved Mirrors$/);
  await phone.tap('Keep editing');
  await phone.see('Edit Service brakes');
  assert.deepEqual(await newestOf(owner), theirs);

  await phone.tap('Publish');
  await phone.see(CLASH);
  await rivalSaves({ name: 'Yard check' });
  await phone.tap('Publish mine over theirs');
  await phone.see('Renamed the checklist to Yard check');
  await phone.tap('Publish mine over theirs');
  await phone.see('Version 3');
  assert.deepEqual(labelsOf(await newestOf(owner)), ['Service brakes', 'Lights', 'Tyres', 'Mirrors']);
});

scenario("the second admin may carry on from the first's draft instead", async (world) => {
  const { owner, phone, rivalSaves } = await editing(world);
  await rivalSaves();
  await phone.tap('Save draft');
  await phone.see('They saved a draft');
  await phone.tap('Discard mine, open theirs');
  await rename(phone, 'Horn', 'Air horn');
  await phone.tap('Publish');
  await phone.see('Version 2');
  assert.deepEqual(labelsOf(await newestOf(owner)), ['Brakes', 'Lights', 'Tyres', 'Air horn']);
});

scenario("an admin's own lost answers are no clash, even after more edits, and make one version", async (world) => {
  const { owner, phone } = await editing(world);
  async function publishUnanswered(lost, hasLanded) {
    phone.link.loseAnswers(lost);
    await phone.tap('Publish');
    await world.eventually(async () => assert.ok(hasLanded(await newestOf(owner))));
    await phone.untilIdle();
    await phone.see(/^Can't reach the server/);
    phone.link.restore();
  }

  await publishUnanswered(/^PUT /, ({ version }) => version === 2);
  await rename(phone, 'Lights', 'Lamps');
  await publishUnanswered(/publish$/, ({ published }) => published);
  await phone.tap('Publish');
  await phone.see('Version 2');
  const { items } = await owner.get('/templates');
  assert.deepEqual(items.map(labelsOf), [['Service brakes', 'Lamps', 'Tyres', 'Mirrors']]);
});

scenario("two admins' edits to different fields of a vehicle both hold", async (world) => {
  const { owner, vehicle } = await world.api.fleet();
  const phone = await managing(world, owner, 'Vehicles');
  await phone.tap('ABC123');
  await phone.fill('Name', 'Big Red');
  await owner.patch(`/vehicles/${vehicle.id}`, { registration: 'XYZ789', type: 'Tipper', archived: true });
  await phone.see('Restore vehicle');
  await phone.tap('Save vehicle');
  await phone.see('XYZ789 saved');
  const [{ registration, name, type, archived }] = (await owner.get('/vehicles')).items;
  assert.deepEqual([registration, name, type, archived], ['XYZ789', 'Big Red', 'Tipper', true]);
});

scenario("another admin's draft and retirement reach an open list and editor", async (world) => {
  const { owner, template } = await world.api.fleet();
  const phone = await managing(world, owner, 'Checklists');
  await phone.see('Daily check');
  await owner.post('/templates', { name: 'Weekly check', items: [] });
  await phone.see('Weekly check');
  await phone.tap('Daily check');
  await phone.see('Version 1 is published');
  await owner.delete(`/templates/${template.id}`);
  await phone.see(/^This checklist has been retired/);
});
