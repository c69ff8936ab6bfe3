import assert from 'node:assert/strict';

import { scenario } from '#scenario';

import { axeFindings } from '../support/browser/axe.js';
import { DRIVER_TOURS } from '../support/browser/driverTours.js';
import { doubleText, misfits } from '../support/browser/largeText.js';
import { beginCheck, driverPhone, pass } from '../support/driving.js';
import { officePhone } from '../support/office.js';

const GLOVE = 56;

for (const [rig, tour] of Object.entries(DRIVER_TOURS)) {
  scenario(`axe finds nothing serious on the driver's screens for ${rig}`, async (world) => {
    const found = [];
    await tour(world, {}, async (phone, name) => {
      found.push(...(await axeFindings(phone)).map((line) => `${name}, ${line}`));
    });
    assert.deepEqual(found, []);
  });
}

const LARGE_TEXT_RIGS = process.env.E2E_SHORT ? ['a truck'] : Object.keys(DRIVER_TOURS);

for (const rig of LARGE_TEXT_RIGS) {
  const tour = DRIVER_TOURS[rig];
  scenario(`each step for ${rig} works, and fits, at 320 points wide with text at 200%`, async (world) => {
    const found = [];
    await tour(world, { viewport: { width: 320, height: 640 } }, async (phone, name) => {
      if (name === 'Home') await phone.page().evaluate(doubleText);
      found.push(...(await phone.page().evaluate(misfits, GLOVE)).map((text) => `${name}: ${text}`));
    });
    assert.deepEqual(found, []);
  });
}

scenario('answers fit a glove, the next item scrolls into view, and so does one that was skipped', async (world) => {
  const items = Array.from({ length: 30 }, (_, index) => `Item ${index + 1}`);
  const phone = await driverPhone(world, (await world.api.fleet({ items })).driver);
  await beginCheck(phone);
  const page = phone.page();
  assert.deepEqual(await page.evaluate(misfits, GLOVE), []);

  const isUnderThumb = (label) =>
    page.waitForFunction((name) => {
      const answer = document.querySelector(`[aria-label="${name}: Pass"]`);
      const { left, bottom } = answer.getBoundingClientRect();
      return answer.contains(document.elementFromPoint(left + 20, bottom - 5));
    }, label);

  for (let item = 2; item < 10; item += 1) {
    await pass(phone, `Item ${item}`);
    await isUnderThumb(`Item ${item + 1}`);
  }
  await pass(phone, 'Item 25');
  await isUnderThumb('Item 26');
  await phone.tap('21 left. Go to Item 1');
  await isUnderThumb('Item 1');
});

/** From now on, the second item of the phone's first checklist is of a kind from a later release. */
async function serveUnknownKind(phone) {
  await phone.page().route(/\/templates(\?|$)/, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    json.items[0].items[1].kind = 'signature';
    await route.fulfill({ response, json });
  });
  await phone.page().reload();
  await phone.untilIdle();
}

scenario('an item of an unknown kind asks for an update, and holds back Submit and the editor', async (world) => {
  const { owner, driver } = await world.api.fleet({ items: ['Brakes', 'Signature'] });
  const phone = await driverPhone(world, driver);
  await serveUnknownKind(phone);
  await beginCheck(phone);
  await phone.see('Update the app');
  await pass(phone, 'Brakes');
  await phone.see('1 left · Signature');
  assert.equal(await phone.count('Signature: Pass'), 0);

  const office = await officePhone(world, owner);
  await serveUnknownKind(office);
  await office.tap('Manage');
  await office.tap(/^Checklists/);
  await office.tap('Daily check');
  await office.see('Update the app to edit this checklist');
});
