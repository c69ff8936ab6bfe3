import assert from 'node:assert/strict';

import { WORDS } from '#domain';
import { scenario } from '#scenario';

import { beginCheck, describeFault, driverPhone, fail, ITEMS, pass } from '../support/driving.js';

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

scenario('Worse over a saved fault of your own leaves that one saved', async (world) => {
  const { owner, driver } = await withCrackedMirror(world);
  const phone = await driverPhone(world, driver);
  await beginCheck(phone);
  await phone.tap('Mirrors: Still there');
  await fail(phone, 'Mirrors', { severity: 'Major', description: 'Windscreen cracked' });
  await phone.tap('Mirrors: Worse');
  assert.equal(await phone.valueOf('Description'), 'Left mirror cracked');
  await phone.tap('Close');
  await pass(phone, 'Brakes', 'Lights', 'Tyres');
  await phone.see('2 faults to report');
  assert.equal(await phone.count(/not saved/), 0);
  await phone.tap('Submit');

  await phone.see(WORDS.officeHasIt, { times: 2 });
  assert.equal((await officeJobs(owner)).length, 2);
});

scenario('Pass on an item with a known fault asks first, and the outcome lists it as still open', async (world) => {
  const { driver } = await withCrackedMirror(world);
  const phone = await driverPhone(world, driver);
  await beginCheck(phone);
  await pass(phone, ...ITEMS);
  await phone.see('Mirrors has 1 known fault');
  await phone.tap('Look again');
  assert.equal(await phone.isChecked('Mirrors: Pass'), false);
  await pass(phone, 'Mirrors');
  await phone.tap('Pass anyway');
  await phone.see('1 known fault still open');
  await phone.tap('Submit');

  await phone.see('ABC123 has 1 known fault still open. Drive with care.');
  await phone.see('Still open');
  await phone.see('Left mirror cracked');
});

scenario('a draft that is resumed after a repair shows the repair, and asks for the item again', async (world) => {
  const { owner, driver, defect } = await withCrackedMirror(world);
  const phone = await driverPhone(world, driver);
  await beginCheck(phone);
  await phone.tap('Mirrors: Still there');
  await phone.see('25%');
  await phone.back();
  await owner.patch(`/defects/${defect.id}`, { status: 'resolved', resolution_note: 'New glass' });

  await phone.tap('Resume pre-start');
  await phone.see('New glass');
  await phone.see('0%');
  await pass(phone, ...ITEMS);
  await phone.see('Mirrors: Left mirror cracked · Repaired: New glass');
  await phone.see(`${WORDS.declaration} ${WORDS.repairsDeclaration}`);
});

scenario('Home shows a Critical above the Minors that came after it', async (world) => {
  const fleet = await world.api.fleet();
  const report = (faults) => world.api.prestart(fleet, { faults, shift: false });
  await report({ Brakes: { severity: 'critical', description: 'No pedal' } });
  for (const label of ITEMS.slice(1)) await report({ [label]: { severity: 'minor', description: 'Scuffed' } });
  const phone = await driverPhone(world, fleet.driver);
  await phone.see('No pedal');
  const texts = await phone.texts();
  assert.ok(texts.indexOf('No pedal') < texts.indexOf('Scuffed'));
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
  await beginCheck(kim);
  await pass(kim, 'Lights', 'Tyres', 'Mirrors', 'Brakes');
  await kim.tap('Pass anyway');
  await kim.tap('Submit');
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
