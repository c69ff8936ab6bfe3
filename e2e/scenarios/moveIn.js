import assert from 'node:assert/strict';

import { scenario } from '#scenario';

import { workbook } from '../../server/test/support/workbook.js';
import { MIRROR, officePhone, openList } from '../support/office.js';

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

const FLEET = [['Rego', 'Type'], ...times(66, (n) => [`XY${100 + n}`, n < 44 ? 'Truck' : 'Trailer'])];
const DRIVERS = ['Name\tMobile', ...times(55, (n) => `Driver ${n}\t${498_765_000 + n}`)].join('\n');
const CHECKLIST = times(3, (section) => [`Part ${section}:`, ...times(15, (n) => `Item ${n}`)]).flat();

async function paste(phone, rows) {
  await phone.fill('Or paste rows', rows);
  await phone.tap('Preview');
}

scenario.everywhere('66 vehicles, 55 drivers and a 45-line checklist move in within 25 taps', async (world) => {
  const owner = await world.api.company({ timezone: 'Australia/Brisbane' });
  const phone = await world.phone();
  await phone.signIn(owner.phone);
  const before = phone.taps;

  await phone.tap('Manage');
  await phone.tap('Vehicles');
  await phone.tap('Import vehicles');
  await phone.pickFile('Choose a CSV or xlsx file', { name: 'fleet.xlsx', buffer: workbook({ Fleet: FLEET }) });
  await phone.tap('Add 66 vehicles');
  await phone.see('66 vehicles added');
  await phone.back();

  await phone.tap('People');
  await phone.tap('Import people');
  await paste(phone, DRIVERS);
  await phone.tap('Add 55 invites');
  await phone.see('55 invites added');
  await phone.back();

  await phone.tap('Checklists');
  await phone.tap('New checklist');
  await phone.fill('Checklist name', 'Daily check');
  await phone.tap('Import items');
  await paste(phone, CHECKLIST.join('\n'));
  await phone.tap('Add 45 items');
  await phone.tap('Publish');
  await phone.see('Version 1 published');

  // Reaching each of three fields takes a tap, pasting into two takes another each, and so does picking the file.
  const taps = phone.taps - before + 6;
  assert.ok(taps <= 25, `It took ${taps} taps.`);
  const stored = async (path) => (await owner.get(path)).items;
  const [vehicles, invites, [{ items }]] = await Promise.all(['/vehicles', '/invites', '/templates'].map(stored));
  assert.deepEqual([vehicles.length, vehicles.filter(({ towed }) => towed).length, invites.length], [66, 22, 55]);
  assert.deepEqual(
    items.map(({ section, label }) => `${section}/${label}`),
    times(45, (n) => `Part ${Math.floor(n / 15)}/Item ${n % 15}`),
  );
});

scenario('a preview names problems and what is there, and going back keeps what was pasted', async (world) => {
  const { owner } = await world.api.fleet();
  const phone = await world.phone();
  await phone.signIn(owner.phone);
  await phone.tap('Manage');
  await phone.tap('Vehicles');
  await phone.tap('Import vehicles');
  const rows = 'Rego;Name\nabc 123;Old\nNEW1;New\n;Škoda';
  await paste(phone, rows);
  for (const words of ['Line 4', 'Registration is required.', '1 to add', '1 already there']) await phone.see(words);
  await phone.notSee('Add 1 vehicle');
  await phone.tap('Change rows');
  assert.equal(await phone.valueOf('Or paste rows'), rows);
});

scenario.everywhere('a list is exported under its filters, and a fault and its vehicle as PDFs', async (world) => {
  const fleet = await world.api.fleet();
  await world.api.prestart(fleet, { shift: false });
  const faults = { Mirrors: { ...MIRROR.Mirrors, photo_count: 1 } };
  const [defect] = (await world.api.prestart(fleet, { faults, shift: false })).defects;
  await fleet.owner.patch(`/defects/${defect.id}`, {
    status: 'resolved',
    resolution_note: '<New> glass',
    job_ref: 'J7',
  });
  const phone = await officePhone(world, fleet.owner);
  async function shared(count, name) {
    await world.eventually(async () => assert.equal((await phone.sharedFiles()).length, count));
    const file = (await phone.sharedFiles()).at(-1);
    assert.match(file.name, name);
    return file.html;
  }

  await openList(phone, 'Pre-starts');
  await phone.see('2 pre-starts');
  await phone.tap('Failed');
  await phone.see('1 pre-start');
  await phone.tap('Export CSV');
  const csv = await shared(1, /^prestarts_[\d-]+\.csv$/);
  assert.match(csv, /^\uFEFF"Submitted".*\r\n.*"Failed".*Left mirror cracked.*\r\n$/);

  await phone.tap('Defects');
  await phone.tap(/^Defect · Left mirror/);
  await phone.tap('Export PDF');
  const wholeFault =
    /Left mirror cracked.*<img src="data:image\/jpeg.*Resolved: Repaired · Olive Park · job J7.*&lt;New&gt; glass/s;
  assert.match(await shared(2, /^fault_ABC123_/), wholeFault);

  await phone.tap(/^Open the vehicle/);
  await phone.tap('Export history');
  await phone.tap('30 days');
  const history = await shared(3, /^history_ABC123_/);
  assert.match(history, /2 checks, 1 fault.*Passed.*Fault 1.*Failed.*Fault 1: Mirrors/s);
  assert.match(history, wholeFault);
});
