import assert from 'node:assert/strict';

import { scenario } from '#scenario';

import { beginCheck, driverPhone, fail, pass } from '../support/driving.js';

/** What the browser's print dialog would be given. */
const printedPage = (phone) =>
  phone.page().evaluate(() => {
    const page = document.querySelector('iframe[title="Pre-start report"]').contentWindow;
    return {
      isStyled: page.getComputedStyle(page.document.querySelector('header')).display === 'flex',
      photoEdges: [...page.document.images].map((image) => Math.max(image.naturalWidth, image.naturalHeight)),
    };
  });

async function exportLatest(world, phone) {
  await phone.tap('History');
  await phone.tap(/^Pre-start/, { index: 0 });
  await phone.tap('Export PDF');
  await world.eventually(async () => assert.equal((await phone.sharedFiles()).length, 1));
  assert.deepEqual(await printedPage(phone), { isStyled: true, photoEdges: [320] });
}

scenario('the report prints with its styles and photos, under the content security policy', async (world) => {
  const fleet = await world.api.fleet();
  const faults = { Mirrors: { severity: 'major', description: 'Cracked', photo_count: 1 } };
  await world.api.prestart(fleet, { faults, shift: false });
  await exportLatest(world, await driverPhone(world, fleet.driver));
});

scenario('a pre-start that is still queued prints too', async (world) => {
  const phone = await driverPhone(world, (await world.api.fleet()).driver);
  await phone.goOffline();
  await beginCheck(phone);
  await pass(phone, 'Brakes', 'Lights', 'Tyres');
  await fail(phone, 'Mirrors', { severity: 'Major', description: 'Cracked', photos: 1 });
  await phone.tap('Submit');
  await phone.see(/office not told/);
  await phone.relaunch();
  await exportLatest(world, phone);
  assert.match((await phone.sharedFiles())[0].html, /the office has not received all of this record/);
});
