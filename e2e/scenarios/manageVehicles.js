import assert from 'node:assert/strict';

import { scenario } from '#scenario';

import { managing } from '../support/manage.js';

scenario('a vehicle is added, edited, archived and restored', async (world) => {
  const owner = await world.api.company();
  const phone = await managing(world, owner, 'Vehicles');
  await phone.see('No vehicles yet');

  await phone.tap('Add vehicle');
  await phone.tap('Save vehicle');
  await phone.see('Registration is required.');
  await phone.fill('Registration', ' VAN-01 ');
  await phone.tap('Van');
  await phone.tap('Save vehicle');
  await phone.see('No checklist');

  await phone.tap('VAN-01');
  await phone.fill('Name', 'Transit');
  await phone.tap('Save vehicle');
  await phone.see('Transit · Van');

  await phone.tap('VAN-01');
  await phone.tap('Archive vehicle');
  await phone.tap('Archive');
  await phone.see('Archived');
  assert.equal((await owner.get('/vehicles')).items[0].archived, true);

  await phone.tap('VAN-01');
  await phone.tap('Restore vehicle');
  await phone.see('Active');
});

scenario('a taken registration is named beside its field, and leaving asks before dropping the form', async (world) => {
  const { owner } = await world.api.fleet();
  const phone = await managing(world, owner, 'Vehicles');
  await phone.tap('Add vehicle');
  await phone.fill('Registration', 'abc 123');
  await phone.tap('Save vehicle');
  await phone.see('Another vehicle already has this registration.');

  await phone.back();
  await phone.tap('Keep editing');
  assert.equal(await phone.valueOf('Registration'), 'abc 123');
  await phone.back();
  await phone.tap('Discard');
  await phone.see('Add vehicle');
});

scenario('saving again after a lost answer makes one vehicle, with what was corrected meanwhile', async (world) => {
  const owner = await world.api.company();
  const phone = await managing(world, owner, 'Vehicles');
  await phone.tap('Add vehicle');
  await phone.fill('Registration', 'ABC124');
  phone.link.loseAnswers(/POST \/vehicles/);
  await phone.tap('Save vehicle');
  await phone.see(/Can't reach the server/);

  phone.link.restore();
  await phone.fill('Registration', 'ABC123');
  await phone.tap('Save vehicle');
  await phone.see('ABC123 saved');
  assert.deepEqual(
    (await owner.get('/vehicles')).items.map((vehicle) => vehicle.registration),
    ['ABC123'],
  );
});

scenario('a long list of vehicles is searched as people type', async (world) => {
  const owner = await world.api.company();
  for (let n = 1; n <= 6; n += 1) await world.api.vehicle(owner, { registration: `TRK-00${n}` });
  const phone = await managing(world, owner, 'Vehicles');
  await phone.fill('Search vehicles', 'trk 004');
  await phone.notSee('TRK-001');
  await phone.see('TRK-004');
  await phone.fill('Search vehicles', 'bus');
  await phone.see('No vehicle matches');
  await phone.fill('Search vehicles', 'kenworth 002');
  await phone.see('TRK-002');
});
