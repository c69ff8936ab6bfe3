import assert from 'node:assert/strict';

import { templateFor } from '#domain';
import { scenario } from '#scenario';

import { managing } from '../support/manage.js';

const stored = async (owner) => (await owner.get('/templates')).items;
const order = ({ items }) => items.map(({ section, label }) => `${section}/${label}`);

scenario('a checklist is written, reordered and published', async (world) => {
  const owner = await world.api.company();
  const phone = await managing(world, owner, 'Checklists');
  await phone.tap('New checklist');
  await phone.tap('Publish');
  await phone.see('Checklist name is required.');
  await phone.fill('Checklist name', 'Yard check');
  await phone.tap('Van');
  await phone.tap('Publish');
  await phone.see(/needs at least one required item/);

  await phone.tap('Add item to Walk-around');
  await phone.fill('Item', 'Tyres');
  await phone.fill('What to look for', 'No cuts');
  await phone.tap('Add another');
  await phone.see('Tyres added');
  await phone.fill('Item', 'Roof rack');
  await phone.tap('Required');
  await phone.tap('Allow N/A');
  await phone.tap('Done');
  await phone.tap('Move Roof rack up');
  await phone.notSee(/needs at least one required item/);

  await phone.tap('Add section');
  await phone.fill('Section name', 'walk-around');
  await phone.tap('Done');
  await phone.see('Another section has this name.');
  await phone.fill('Section name', 'Cab');
  await phone.tap('Done');
  await phone.tap('Add item to Cab');
  await phone.fill('Item', 'Horn');
  await phone.tap('Done');
  await phone.tap('Options for Cab');
  await phone.tap('Move section up');
  await phone.tap('Publish');
  await phone.see('Version 1');

  const [template, ...others] = await stored(owner);
  assert.deepEqual([template.name, template.vehicle_type, others], ['Yard check', 'Van', []]);
  assert.deepEqual(order(template), ['Cab/Horn', 'Walk-around/Roof rack', 'Walk-around/Tyres']);
  assert.deepEqual(
    template.items.map(({ required, allow_na, hint }) => [required, allow_na, hint]),
    [
      [true, false, null],
      [false, true, null],
      [true, false, 'No cuts'],
    ],
  );
});

scenario('edits stay a draft until they are published as a new version, and items keep their keys', async (world) => {
  const { owner, driver, template } = await world.api.fleet();
  const phone = await managing(world, owner, 'Checklists');
  await phone.tap('Daily check');
  assert.equal(await phone.isDisabled('Publish'), true);
  await phone.tap('Edit Brakes');
  await phone.fill('Item', 'Service brakes');
  await phone.tap('Done');
  await phone.tap('Edit Lights');
  await phone.tap('Remove item');
  await phone.tap('Remove');
  await phone.tap('Save draft');
  await phone.see('Draft');
  assert.deepEqual((await stored(driver)).map(order), [order(template)]);

  await phone.tap('Daily check');
  await phone.tap('Publish');
  await phone.see('Version 2');
  const [{ items }] = await stored(driver);
  assert.deepEqual(
    items.map(({ label }) => label),
    ['Service brakes', 'Tyres', 'Mirrors'],
  );
  assert.equal(items[0].key, template.items[0].key);
});

scenario('a second checklist asks before it replaces the first, which can be put back as it was', async (world) => {
  const { owner, driver, template } = await world.api.fleet();
  const inUse = async () => templateFor(await stored(driver), 'Truck');
  await owner.post('/templates', { name: 'Weekly check', items: [{ section: 'Cab', label: 'Horn' }] });
  await owner.put(`/templates/${template.id}`, { name: 'Daily check', items: [] });
  const phone = await managing(world, owner, 'Checklists');
  await phone.tap('Daily check');
  await phone.tap('Discard draft');
  await phone.tap('Discard');
  await phone.see('Draft discarded');

  await phone.tap('Weekly check');
  await phone.tap('Publish');
  await phone.see('Replace Daily check?');
  await phone.tap('Cancel');
  assert.equal((await inUse()).name, 'Daily check');
  await phone.tap('Publish');
  await phone.tap('Replace');
  await phone.see('Replaced by a newer one');

  await phone.tap('Daily check');
  await phone.see(/^Drivers get Weekly check instead/);
  await phone.tap('Publish');
  await phone.tap('Replace');
  await phone.see('Version 2');
  assert.deepEqual(order(await inUse()), order(template));
});

scenario('unsaved edits survive a failed save, and are dropped only after a question', async (world) => {
  const { owner } = await world.api.fleet();
  const phone = await managing(world, owner, 'Checklists');
  await phone.tap('Daily check');
  await phone.tap('Edit Brakes');
  await phone.fill('Item', 'Air brakes');
  await phone.tap('Close');
  await phone.tap('Keep editing');
  await phone.tap('Done');
  await phone.see('Unsaved changes');

  phone.link.cut();
  await phone.tap('Publish');
  await phone.see(/Can't reach the server/);
  await phone.back();
  await phone.tap('Keep editing');
  await phone.see('Air brakes');

  phone.link.restore();
  await phone.tap('Publish');
  await phone.see('Version 2');
});

scenario('a starter is published in a tap, and can then be edited', async (world) => {
  const owner = await world.api.company();
  const phone = await managing(world, owner, 'Checklists');
  await phone.tap('Use Forklift pre-start');
  await phone.see('Version 1');
  await phone.notSee('Use Forklift pre-start');

  await phone.tap('Forklift pre-start');
  await phone.tap('Move Mast up');
  await phone.tap('Publish');
  await phone.see('Version 2');
  const [{ items }] = await stored(owner);
  assert.deepEqual([items[0].label, items[1].label], ['Mast', 'Forks']);
  assert.ok(items.every(({ hint }) => hint));
});

scenario('retiring a checklist warns of the vehicles that it leaves without one', async (world) => {
  const { owner } = await world.api.fleet();
  const phone = await managing(world, owner, 'Checklists');
  await phone.tap('Daily check');
  await phone.tap('Retire checklist');
  await phone.tap('Retire');
  await phone.see('ABC123 has no checklist');
  await phone.tap('Choose one for ABC123');
  await phone.tap('Van pre-start');
  await phone.see('Version 1');
  await phone.notSee('ABC123 has no checklist');
});

scenario('a checklist of 200 items draws only what is in view, and saves them all', async (world) => {
  const { owner } = await world.api.fleet({ items: Array.from({ length: 200 }, (_, n) => `Point ${n + 1}`) });
  const phone = await managing(world, owner, 'Checklists');
  await phone.tap('Daily check');
  await phone.tap('Move Point 2 up');
  assert.ok((await phone.count(/^Point \d+$/)) < 100);
  await phone.tap('Publish');
  await phone.see('Version 2');
  const [{ items }] = await stored(owner);
  assert.deepEqual([items.length, items[0].label, items[199].label], [200, 'Point 2', 'Point 200']);
});

scenario('an item asks for a reading, a photo and a lowest severity, and a bad range loses nothing', async (world) => {
  const { owner } = await world.api.fleet({ items: ['Tyres', 'Air'] });
  const phone = await managing(world, owner, 'Checklists');
  await phone.tap('Daily check');
  await phone.tap('Edit Tyres');
  await phone.tap('Number');
  await phone.fill('Unit', 'mm');
  await phone.fill('Lowest that passes', '20');
  await phone.fill('Highest that passes', '12,5 mm');
  await phone.tap('Photo required');
  await phone.tap('Major');
  await phone.tap('Done');
  await phone.see('Lowest (20) must not be above highest (12.5).');
  await phone.fill('Lowest that passes', '1,125');
  await phone.see('Lowest could be 1.1250 or 1125. Type the one that you mean.');
  await phone.fill('Lowest that passes', '1.1250');
  await phone.tap('Done');
  await phone.see('1.125 to 12.5 mm');

  await phone.tap(/^Edit Tyres/);
  await phone.fill('Item', 'Tread');
  await phone.tap('Done');
  await phone.tap('Edit Air');
  await phone.tap('Number');
  await phone.fill('Lowest that passes', 'plenty');
  await phone.tap('Pass or fail');
  await phone.tap('Allow N/A');
  await phone.tap('Done');
  await phone.tap('Publish');
  await phone.see('Version 2');

  const [{ items }] = await stored(owner);
  assert.deepEqual(
    items.map((item) => [item.label, item.kind, item.unit, item.min, item.max, item.min_severity, item.photo_required]),
    [
      ['Tread', 'number', 'mm', 1.125, 12.5, 'major', true],
      ['Air', 'pass_fail', null, null, null, null, false],
    ],
  );
});
