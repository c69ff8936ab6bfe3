import assert from 'node:assert/strict';

import { scenario } from '#scenario';

import { managing } from '../support/manage.js';

scenario('typing in a sheet keeps its cursor, and Escape closes the top layer only', async (world) => {
  const { owner } = await world.api.fleet();
  const phone = await managing(world, owner, 'Checklists');
  await phone.tap('Daily check');
  await phone.tap('Edit Brakes');
  const page = phone.page();
  await page.getByLabel('Item', { exact: true }).click();
  await page.keyboard.press('Home');
  await page.keyboard.type('Air ');
  assert.equal(await phone.valueOf('Item'), 'Air Brakes');

  await page.keyboard.press('Escape');
  await phone.see('Discard your changes?');
  await page.keyboard.press('Escape');
  await phone.notSee('Discard your changes?');
  assert.equal(await phone.valueOf('Item'), 'Air Brakes');
});
