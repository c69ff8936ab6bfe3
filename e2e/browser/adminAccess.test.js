import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { HOUR } from '#domain';
import { scenario } from '#scenario';

import { axeFindings } from '../support/browser/axe.js';
import { doubleText, misfits } from '../support/browser/largeText.js';
import { BRAKES, officePhone, openList, startShifts } from '../support/office.js';

const ITEMS = ['Brakes', 'Mirrors', { label: 'Radio', hint: 'Call the depot.', required: false, allow_na: true }];

/** A company with one of everything that an admin's screens can show. */
async function busyFleet(world) {
  const { api, advance } = world;
  const fleet = await api.fleet({ items: ITEMS });
  const { owner, driver } = fleet;
  const faults = { Mirrors: { severity: 'major', description: 'Left mirror cracked', photo_count: 1 } };
  const { shift } = await api.prestart(fleet, { faults });
  // This one's alert arrives late, so its row shows two times.
  await advance(HOUR);
  const rattle = { severity: 'minor', description: 'Rattle', created_at: shift.start_at };
  await driver.post('/defects', { client_id: randomUUID(), shift_id: shift.id, ...rattle });
  await api.point(driver, shift, -33.8688, 151.2093);
  const van = await api.vehicle(owner, { registration: 'VAN456', name: 'Transit', type: 'Van' });
  await api.prestart(
    { ...fleet, driver: await api.member(owner, { name: 'Kim Ray' }), vehicle: van },
    { faults: BRAKES },
  );
  await api.vehicle(owner, { registration: 'UTE789', name: 'Hilux', type: 'Ute' });
  await startShifts(world, fleet, 2);
  await owner.post('/invites', { phone: api.newNumber(), role: 'driver', display_name: 'Jo Chen' });
  return fleet;
}

/** Declares a scan of the screens and sheets that `walk` opens. It calls `at(text)` on each, with a text that it shows. */
function scan(name, walk) {
  scenario(`axe finds nothing serious on ${name}`, async (world) => {
    const fleet = await busyFleet(world);
    const phone = await officePhone(world, fleet.owner);
    const found = [];
    async function at(text) {
      await phone.see(text);
      found.push(...(await axeFindings(phone)).map((line) => `At ${text}, ${line}`));
    }
    await walk(phone, at, fleet);
    assert.deepEqual(found, []);
  });
}

async function walkDashboard(phone, at) {
  await phone.see('Latest alerts');
  await at('Fleet readiness');
  await phone.tap(/^Alerts/);
  await at('Mark all as read');
  await phone.tap(/^\d shifts started/);
  await at(/Driver 2 started/);
  await phone.tap('Faults');
  await at('Mark these as read');
  await phone.tap(/Major: Left mirror cracked/, { index: 0 });
  await at('Acknowledge');
  for (const [action, button] of [
    ['Resolve', 'Mark resolved'],
    ['Add note', 'Save note'],
    ['Change severity', 'Save severity'],
    ['Defer', 'Defer fault'],
  ]) {
    await phone.tap(action);
    await at(button);
    await phone.tap('Close');
  }
  await phone.back();
  await phone.back();
  await phone.tap(/^Vehicle · VAN456/);
  await at(/No brakes/);
  await phone.back();
  await phone.tap('1 not checked');
  await at('Not checked (1)');
  await phone.tap('Checks due');
  await phone.tap('Monday');
  await at('Alerts at 07:00 on Mon');
  await phone.tap('Due by 07:00');
  await at('04:30');
  await phone.tap('Close');
  await phone.back();
  await phone.back();
  await phone.tap('Settings');
  await phone.tap('Send a test alert');
  await at('The test reached only this app');
}

scan('the dashboard and what it opens', walkDashboard);

scenario('the dashboard and what it opens work, and fit, at 320 points wide with text at 200%', async (world) => {
  const phone = await officePhone(world, (await busyFleet(world)).owner, { viewport: { width: 320, height: 640 } });
  await phone.page().evaluate(doubleText);
  const found = [];
  await walkDashboard(phone, async (text) => {
    await phone.see(text);
    found.push(...(await phone.page().evaluate(misfits, 0)).map((misfit) => `At ${text}: ${misfit}`));
  });
  assert.deepEqual(found, []);
});

scan('the lists and their records', async (phone, at) => {
  await openList(phone, 'Defects');
  await at(/^Defect · /);
  await phone.tap('Pre-starts');
  await at(/^Pre-start · /);
  await phone.tap('Shifts');
  await at(/^Shift · /);
  await phone.tap(/^Driver/);
  await at('Kim Ray');
  await phone.tap('Sam Lee');
  await phone.tap('Dates');
  await at('From');
  await phone.tap('Close');
  await phone.tap(/^Shift · /);
  await at('Export PDF');
  await phone.tap('End this shift');
  await at('End shift now');
});

scan('the set-up screens and Settings', async (phone, at, { owner, template }) => {
  await phone.tap('Settings');
  await at('In the app');
  await phone.tap('Manage');
  await at('Checklists');
  await phone.tap('Connect a phone');
  await at('QR code of the server address');
  await phone.back();

  await phone.tap('Vehicles');
  await at('UTE789');
  await phone.tap('UTE789');
  await at('Save vehicle');
  await phone.back();
  await phone.back();

  await phone.tap('People');
  await at('Jo Chen');
  await phone.tap('Invite someone');
  await at('Phone number');
  await phone.back();
  await phone.back();

  await phone.tap('Checklists');
  await at('Daily check');
  await phone.tap('Daily check');
  await at('Add section');
  await phone.tap('Edit Brakes');
  await phone.fill('Item', 'Service brakes');
  await phone.tap('Number');
  await phone.fill('Lowest that passes', '850');
  await phone.fill('Highest that passes', '650');
  await phone.tap('Done');
  await at('Lowest (850) must not be above highest (650).');
  await phone.fill('Highest that passes', '');
  await phone.tap('Photo required');
  await phone.tap('Done');
  await at('850 or more');
  await owner.put(`/templates/${template.id}`, { name: 'Yard check', items: template.items });
  await phone.tap('Publish');
  await at('Keep editing');
});
