import assert from 'node:assert/strict';

import { DAY, localDate, spacedPhone } from '@prestart/domain';

import { scenario } from '#scenario';

import { BRAKES, MIRROR, officePhone, openList, reportFault, seeRows } from '../support/office.js';

async function pickDate(world, phone, label, date) {
  if (world.platform === 'web') return phone.fill(label, date);
  await phone.tap(label);
  await phone.fill('Calendar', date);
  if (world.platform === 'ios') await phone.tap(/^Use \d/);
}

scenario('each list says what it will hold while it is empty', async (world) => {
  const phone = await officePhone(world, await world.api.company());
  for (const list of ['Shifts', 'Pre-starts', 'Defects']) {
    await openList(phone, list);
    await phone.see(`No ${list.toLowerCase()} yet`);
  }
});

scenario('lists are narrowed by status, driver, vehicle and dates, and all but status carry over', async (world) => {
  const fleet = await world.api.fleet();
  const driver = await world.api.member(fleet.owner, { name: 'Kim Wu' });
  const vehicle = await world.api.vehicle(fleet.owner, { registration: 'XYZ789' });
  const first = await world.api.prestart(fleet, { faults: MIRROR });
  await world.api.endShift(fleet.driver, first.shift);
  await world.advance(3 * DAY);
  await world.api.prestart({ ...fleet, driver });
  await reportFault(world, { ...fleet, driver, vehicle }, BRAKES);

  const phone = await officePhone(world, fleet.owner);
  await openList(phone, 'Shifts');
  await seeRows(phone, 'Shift', 2);
  await phone.tap('Ended');
  await phone.see(/^Shift · ABC123, Sam Lee/);
  await seeRows(phone, 'Shift', 1);

  await phone.tap('Pre-starts');
  await seeRows(phone, 'Pre-start', 3);
  await phone.tap('Driver');
  await phone.tap('Kim Wu');
  await seeRows(phone, 'Pre-start', 2);
  await phone.tap('Vehicle');
  await phone.tap('XYZ789');
  await seeRows(phone, 'Pre-start', 1);
  await phone.tap('Defects');
  await phone.see('No brakes');
  await seeRows(phone, 'Defect', 1);
  await phone.tap('Resolved');
  await phone.see('No defects match');
  await phone.tap('Clear filters');
  await seeRows(phone, 'Defect', 2);

  await phone.tap('Dates');
  await phone.tap('Today');
  await seeRows(phone, 'Defect', 1);
  await phone.see('No brakes');
  const { company } = await fleet.owner.get('/me');
  const day = localDate(company.utc_offsets, first.prestart.submitted_at);
  await phone.tap(/^Dates: /);
  await pickDate(world, phone, 'From', day);
  await pickDate(world, phone, 'To', day);
  await phone.tap('Show these dates');
  await phone.see('Left mirror cracked');
  await seeRows(phone, 'Defect', 1);
});

scenario('two drivers of one name are told apart by their numbers', async (world) => {
  const fleet = await world.api.fleet();
  const namesake = await world.api.member(fleet.owner, { name: 'Sam Lee' });
  await world.api.prestart(fleet, { shift: false });
  await world.api.prestart({ ...fleet, driver: namesake }, { shift: false });

  const phone = await officePhone(world, fleet.owner);
  await openList(phone, 'Pre-starts');
  await phone.tap('Driver');
  await phone.tap(spacedPhone(namesake.phone));
  await phone.see(`Driver: Sam Lee · ${spacedPhone(namesake.phone)}`);
  await seeRows(phone, 'Pre-start', 1);
});

scenario.everywhere('a long list comes 30 at a time', async (world) => {
  const fleet = await world.api.fleet();
  for (let count = 1; count <= 35; count += 1) {
    await reportFault(world, fleet, { Lights: { severity: 'minor', description: `Lamp ${count}` } });
  }
  const phone = await officePhone(world, fleet.owner);
  await openList(phone, 'Defects');
  await phone.see('Lamp 35');
  const laterPages = () => phone.link.requests.filter((line) => /^GET \/defects\?.*cursor=/.test(line));
  assert.deepEqual(laterPages(), []);

  // In a browser, scrolling to the button loads the page by itself.
  if (world.platform === 'web') await phone.page().getByText('Show more').scrollIntoViewIfNeeded();
  else await phone.tap('Show more');
  await phone.notSee('Show more');
  assert.notDeepEqual(laterPages(), []);
});
