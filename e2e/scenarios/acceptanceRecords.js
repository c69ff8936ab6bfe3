import assert from 'node:assert/strict';

import { scenario } from '#scenario';

const FAULTS = {
  Mirrors: { severity: 'major', description: 'Left mirror cracked', photo_count: 1 },
  Lights: { severity: 'minor', description: 'Marker lamp out' },
};

async function recordsOfTwoFaults(world, list) {
  const fleet = await world.api.fleet();
  const { defects } = await world.api.prestart(fleet, { faults: FAULTS });
  const lamp = defects.find(({ severity }) => severity === 'minor');
  await fleet.owner.patch(`/defects/${lamp.id}`, { status: 'resolved', resolution_note: 'New bulb' });

  const phone = await world.phone();
  await phone.signIn(fleet.owner.phone);
  await phone.tap('Records');
  await phone.tap(list);
  return phone;
}

scenario.everywhere('check 11: status filters', async (world) => {
  const phone = await recordsOfTwoFaults(world, 'Defects');
  await phone.see(/^Defect · /, { times: 2 });
  await phone.tap('Open');
  await phone.see(/^Defect · /, { times: 1 });
  await phone.see(/^Defect · Left mirror cracked/);
});

scenario.everywhere('check 12: PDF export', async (world) => {
  const phone = await recordsOfTwoFaults(world, 'Pre-starts');
  await phone.tap(/^Pre-start · ABC123/);
  await phone.tap('Export PDF');

  await world.eventually(async () => assert.equal((await phone.sharedFiles()).length, 1));
  const [{ name, html }] = await phone.sharedFiles();
  assert.match(name, /^prestart_ABC123_\d{4}-\d\d-\d\d\.pdf$/);
  assert.match(html, /<img[^>]+src="data:image\/jpeg;base64,/);
  const text = html.replace(/<style.*?<\/style>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');
  const answers = [/Brakes\W+Pass/, /Lights\W+Fail/, /Tyres\W+Pass/, /Mirrors\W+Fail/];
  const faults = [/Left mirror cracked/, /Major/, /Open/, /Marker lamp out/, /Minor/, /Resolved/];
  for (const expected of [/Test Haulage/, /Sam Lee/, /ABC123/, ...answers, ...faults]) assert.match(text, expected);
});
