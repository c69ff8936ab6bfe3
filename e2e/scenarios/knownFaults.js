import assert from 'node:assert/strict';

import { WORDS } from '#domain';
import { scenario } from '#scenario';

import { beginCheck, cleanCheck, describeFault, driverPhone, fail, ITEMS, pass } from '../support/driving.js';

const CRACKED = { Mirrors: { severity: 'minor', description: 'Left mirror cracked' } };

async function withCrackedMirror(world) {
  const fleet = await world.api.fleet();
  const colleague = await world.api.member(fleet.owner, { name: 'Kim Ray' });
  const { defects } = await world.api.prestart({ ...fleet, driver: colleague }, { faults: CRACKED, shift: false });
  return { ...fleet, defect: defects[0] };
}

async function officeJobs(owner) {
  return (await owner.get('/defects')).items.map(({ severity, repeat_count }) => ({ severity, repeat_count }));
}

scenario('Still there takes one tap, and stays one job for the office', async (world) => {
  const { owner, driver } = await withCrackedMirror(world);
  const phone = await driverPhone(world, driver);
  await beginCheck(phone);
  await phone.see('Left mirror cracked');

  await phone.tap('Mirrors: Worse');
  await phone.tap('Close');
  await phone.notSee('Save fault');
  assert.equal(await phone.count('Fault not saved yet'), 0);

  await phone.tap('Mirrors: Still there');
  await pass(phone, 'Brakes', 'Lights', 'Tyres');
  await phone.tap('Submit');
  await phone.see(WORDS.officeHasIt);
  assert.deepEqual(await officeJobs(owner), [{ severity: 'minor', repeat_count: 1 }]);
});

scenario('Worse opens the sheet on the known words, and raises the same job', async (world) => {
  const { owner, driver } = await withCrackedMirror(world);
  const phone = await driverPhone(world, driver);
  await beginCheck(phone);
  await phone.tap('Mirrors: Worse');
  await phone.see('Reported before as Minor');
  assert.equal(await phone.valueOf('Description'), 'Left mirror cracked');
  await describeFault(phone, { severity: 'Major', description: 'Left mirror glass has fallen out' });
  await phone.tap('Save fault');
  await pass(phone, 'Brakes', 'Lights', 'Tyres');
  await phone.tap('Submit');

  await phone.see(WORDS.officeHasIt);
  assert.deepEqual(await officeJobs(owner), [{ severity: 'major', repeat_count: 1 }]);
});

scenario('a repair that a cut-short check never reached waits for the next driver', async (world) => {
  const { owner, driver, defect } = await withCrackedMirror(world);
  await owner.patch(`/defects/${defect.id}`, { status: 'resolved', resolution_note: 'New glass' });
  const phone = await driverPhone(world, driver);
  await beginCheck(phone);
  await fail(phone, 'Brakes', { severity: 'Critical', description: 'No pedal' });
  await phone.tap('Report now');

  await phone.see(WORDS.officeHasIt);
  assert.equal((await owner.get('/vehicles')).items[0].repairs.length, 1);
});

scenario('one fault, from its report through a stopped driver to its repair and the next check', async (world) => {
  const { owner, driver } = await world.api.fleet();
  const sam = await driverPhone(world, driver);
  await beginCheck(sam);
  await fail(sam, 'Brakes', { severity: 'Critical', description: 'Pedal goes to the floor', photos: 1 });
  await sam.tap('Report now');
  await sam.see(WORDS.officeHasIt);
  await sam.tap('Done');
  await sam.see('All sent');

  const kim = await driverPhone(world, await world.api.member(owner, { name: 'Kim Ray' }));
  await kim.tap('Start pre-start');
  await kim.see('Brakes: Pedal goes to the floor');
  await kim.back();
  await cleanCheck(kim);
  await kim.see(WORDS.vehicleUnfit);
  await kim.see('Waiting for repair');
  await kim.tap('Done');
  assert.equal((await owner.get('/shifts')).items.length, 0);

  const office = await world.phone();
  await office.signIn(owner.phone);
  await office.tap(/^Alerts/);
  await office.tap(/Critical: Pedal goes to the floor/);
  await office.tap('Acknowledge');
  await office.see('Acknowledged by Olive Park');
  await office.tap('Resolve');
  await office.see('Resolving this fault returns the vehicle to service.');
  await office.fill('Resolution note', 'Master cylinder replaced');
  await office.tap('Mark resolved');
  await office.see('Resolved by Olive Park');

  await sam.see('Resolved by Olive Park');

  await beginCheck(kim);
  await kim.see('Master cylinder replaced');
  await pass(kim, ...ITEMS);
  await kim.tap('Submit');
  await kim.see('Shift started');
  await world.eventually(async () => {
    const [{ id }] = (await owner.get('/prestarts')).items;
    const { repairs_seen, shift } = await owner.get(`/prestarts/${id}`);
    assert.deepEqual([repairs_seen[0].resolution_note, shift.status], ['Master cylinder replaced', 'active']);
  });
});
