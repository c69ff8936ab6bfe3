import assert from 'node:assert/strict';

import { scenario } from '#scenario';

import { beginCheck, describeFault, driverPhone } from '../support/driving.js';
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

scenario(
  'a sheet taller than a small screen still reaches its bottom edge once a field has the focus',
  async (world) => {
    const viewport = { width: 320, height: 568 };
    const phone = await driverPhone(world, (await world.api.fleet()).driver, { viewport });
    await beginCheck(phone);
    await phone.tap('Brakes: Fail');
    await describeFault(phone, { severity: 'Major', description: 'Pulls left' });
    const last = phone.page().getByLabel('Discard', { exact: true });
    await world.eventually(async () => {
      await last.evaluate((button) => button.scrollIntoView());
      const { y, height } = await last.boundingBox();
      assert.equal(Math.round(viewport.height - y - height), 16);
    });
  },
);
