import { HOUR, MINUTE } from '@prestart/domain';

import { stillToAnswer } from '../../services/checklist/draftView';
import {
  answerAll,
  beginCheck,
  draftsOf,
  itemOf,
  saveFault,
  templatesOn,
  typeFault,
  vehiclesOn,
} from '../../test-utils/rig/driving';
import { rigTest } from '../../test-utils/rig/rig';

const CRACKED = { severity: 'minor', description: 'Left mirror cracked' };
const LOOSE = { severity: 'major', description: 'Right mirror loose' };

/** Has a colleague report each of `faults` on the mirrors, and gives them as the phone then knows them. */
async function withKnown({ rig, fleet, phone }, ...faults) {
  const driver = await rig.api.member(fleet.owner, { name: 'Kim Ray' });
  for (const fault of faults)
    await rig.api.prestart({ ...fleet, driver }, { faults: { Mirrors: fault }, shift: false });
  await phone.app.refresh();
  return faults.map(({ description }) =>
    vehiclesOn(phone)[0].faults.find((known) => known.description === description),
  );
}

async function update(phone) {
  await phone.app.refresh();
  phone.app.checklist.update({ vehicles: vehiclesOn(phone), templates: templatesOn(phone) });
}

async function finish({ rig, phone }) {
  await answerAll(phone);
  const { id, settled } = await phone.app.checklist.submit({ locationAvailable: true });
  await settled;
  await rig.quiet();
  return id;
}

async function sayWorse(phone, known, changes) {
  phone.app.faults.openWorse(itemOf(phone, 'Mirrors'), known);
  const { openForm } = draftsOf(phone);
  phone.app.faults.edit(openForm, changes);
  await phone.app.faults.save(openForm);
}

const jobsOf = (defects) =>
  defects.map(({ worst_description, severity, revision }) => [worst_description, severity, revision]).sort();

rigTest('each known fault is answered on its own, and a new one on the same item is a third', async (test) => {
  const { phone, list } = test;
  const [cracked, loose] = await withKnown(test, CRACKED, LOOSE);
  await beginCheck(phone);
  const item = itemOf(phone, 'Mirrors');
  await phone.app.faults.stillThere(cracked, { item });
  await sayWorse(phone, loose, { severity: 'major', description: 'Right mirror hangs by its wire' });
  await saveFault(phone, item.id, { severity: 'minor', description: 'Windscreen cracked' });
  await finish(test);

  expect(jobsOf(await list('/defects'))).toEqual([
    ['Left mirror cracked', 'minor', 1],
    ['Right mirror hangs by its wire', 'major', 2],
    ['Windscreen cracked', 'minor', 1],
  ]);
});

rigTest('a resumed draft drops Still there on a fault that was repaired, and keeps Worse', async (test) => {
  const { phone, fleet, list } = test;
  const [cracked, loose] = await withKnown(test, CRACKED, LOOSE);
  await beginCheck(phone);
  await phone.app.faults.stillThere(cracked, { item: itemOf(phone, 'Mirrors') });
  await sayWorse(phone, loose, { severity: 'major', description: 'Hangs by its wire' });
  await test.rig.pass(MINUTE);
  for (const { id } of [cracked, loose]) {
    await fleet.owner.patch(`/defects/${id}`, { status: 'resolved', resolution_note: 'Fixed' });
  }
  await update(phone);

  const record = await fleet.owner.get(`/prestarts/${await finish(test)}`);
  expect([record.fault_count, record.repairs_seen.length, record.repairs_signed]).toEqual([1, 2, true]);
  expect(await list('/defects?status=open')).toMatchObject([{ description: 'Hangs by its wire' }]);
});

rigTest('a draft takes a new checklist until its first Pass, and again once it has aged', async (test) => {
  const { rig, phone, fleet } = test;
  const labelsLeft = () => stillToAnswer(draftsOf(phone).draft).map(({ label }) => label);
  async function republish(...labels) {
    const items = labels.map((label) => ({ section: 'Walk-around', label }));
    await fleet.owner.put(`/templates/${fleet.template.id}`, { name: 'Daily check', items });
    await fleet.owner.post(`/templates/${fleet.template.id}/publish`, {});
    await update(phone);
  }

  await beginCheck(phone);
  await republish('Brakes', 'Mirrors', 'Horn');
  expect(labelsLeft()).toEqual(['Brakes', 'Mirrors', 'Horn']);

  phone.app.checklist.answer(itemOf(phone, 'Brakes').id, 'pass');
  await saveFault(phone, itemOf(phone, 'Mirrors').id, CRACKED);
  await republish('Mirrors', 'Wipers');
  expect(labelsLeft()).toEqual(['Horn']);

  await rig.pass(13 * HOUR);
  phone.app.checklist.expireDraftAnswers();
  await update(phone);
  expect(labelsLeft()).toEqual(['Wipers']);
  const record = await fleet.owner.get(`/prestarts/${await finish(test)}`);
  expect(record).toMatchObject({ template_version: 3, defects: [CRACKED] });
});

const ABANDONING = {
  'its faults are sent': (phone) => phone.app.checklist.sendFaults(),
  'another check replaces it': (phone) => beginCheck(phone),
};
for (const [event, abandon] of Object.entries(ABANDONING)) {
  rigTest(`an abandoned check's faults reach the office once, with no signal, when ${event}`, async (test) => {
    const { rig, phone, list } = test;
    phone.setSignal(false);
    await beginCheck(phone);
    await saveFault(phone, itemOf(phone, 'Mirrors').id, { ...CRACKED, photos: 1 });
    await typeFault(phone, itemOf(phone, 'Lights').id, { description: 'Left lamp cra' });
    await abandon(phone);
    await phone.relaunch();
    phone.setSignal(true);
    await rig.pass(MINUTE, 3);

    expect(await list('/defects')).toMatchObject([
      { ...CRACKED, item_label: 'Mirrors', photo_paths: [expect.any(String)] },
    ]);
    expect(await list('/prestarts')).toEqual([]);
    expect(Object.values(draftsOf(phone).forms)).toMatchObject([{ description: 'Left lamp cra' }]);
  });
}
