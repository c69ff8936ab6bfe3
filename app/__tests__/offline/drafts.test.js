import { DAY, HOUR, MINUTE, SECOND } from '@prestart/domain';

import { photoFiles } from '../../services/device/photoFiles';
import {
  answerAll,
  beginCheck,
  draftsOf,
  doCheck,
  itemOf,
  recordsOf,
  saveFault,
  typeFault,
} from '../../test-utils/rig/driving';
import { rigTest } from '../../test-utils/rig/rig';

const CRITICAL = { severity: 'critical', description: 'Pedal goes to the floor' };
const submit = (phone) => phone.app.checklist.submit({ locationAvailable: true });
const openCamera = (phone, key) => void phone.app.faults.addPhotos(key, () => new Promise(() => {}));

rigTest('an answer or a change of section that comes after Submit changes nothing', async ({ phone }) => {
  await beginCheck(phone);
  const brakes = itemOf(phone, 'Brakes').id;
  answerAll(phone);
  const filing = submit(phone);
  phone.app.checklist.showSection(1);
  phone.app.checklist.answer(brakes, 'na');
  await (
    await filing
  ).settled;
  expect(draftsOf(phone).draft).toBeNull();
  expect(recordsOf(phone).prestarts.map(({ status }) => status)).toEqual(['passed']);
});

rigTest('answers, fault text and photos survive a kill while the camera is open', async ({ rig, phone }) => {
  await beginCheck(phone);
  const [brakes, lights] = ['Brakes', 'Lights'].map((label) => itemOf(phone, label).id);
  phone.app.checklist.answer(brakes, 'pass');
  await typeFault(phone, lights, { photos: 1 });
  phone.app.faults.edit(lights, { description: 'Left lamp cra' });
  await new Promise((cameraOpened) => phone.app.faults.addPhotos(lights, () => new Promise(() => cameraOpened())));
  await phone.relaunch();
  await rig.pass(MINUTE);

  const { draft, forms, openForm } = draftsOf(phone);
  expect([draft.answers[brakes].value, openForm, forms[lights].description]).toEqual(['pass', lights, 'Left lamp cra']);
  expect(await photoFiles.names()).toEqual(forms[lights].photos);
});

rigTest('a draft submits with its own items after a new version is published', async ({ rig, fleet, phone }) => {
  await beginCheck(phone);
  await fleet.owner.put(`/templates/${fleet.template.id}`, { name: 'New', items: [{ section: 'Cab', label: 'Horn' }] });
  await fleet.owner.post(`/templates/${fleet.template.id}/publish`, {});
  await rig.pass(5 * MINUTE);
  await answerAll(phone);
  const { id, settled } = await submit(phone);
  await settled;
  const stored = await fleet.owner.get(`/prestarts/${id}`);
  expect([stored.template_version, ...stored.answers.map(({ label }) => label)]).toEqual([
    1,
    'Brakes',
    'Lights',
    'Tyres',
    'Mirrors',
  ]);
});

rigTest('a draft over 12 hours old keeps its faults and asks for its passes again', async ({ rig, phone }) => {
  await beginCheck(phone);
  await answerAll(phone, { Tyres: { severity: 'minor' } });
  await rig.pass(12 * HOUR + SECOND);
  expect(await submit(phone)).toBeNull();
  expect(Object.keys(draftsOf(phone).draft.answers)).toEqual([itemOf(phone, 'Tyres').id]);
});

const LEAVING = {
  'the app goes behind': (phone) => phone.setForeground(false),
  'the app is killed': (phone) => phone.relaunch(),
  'the draft is discarded': (phone) => phone.app.checklist.discard(),
  'another check begins': (phone) => beginCheck(phone),
  'the driver signs out': (phone) => phone.app.session.signOut(),
};
for (const [event, leave] of Object.entries(LEAVING)) {
  rigTest(`a saved Critical fault is filed when ${event}`, async ({ rig, phone, list }) => {
    await beginCheck(phone);
    await saveFault(phone, itemOf(phone, 'Brakes').id, CRITICAL);
    await leave(phone);
    await rig.pass(SECOND);
    expect(await list('/prestarts')).toMatchObject([{ status: 'unfit', fault_count: 1, shift: null }]);
  });
}

rigTest('taking a photo does not file it, and filing it keeps a half-typed fault', async ({ rig, phone, list }) => {
  await beginCheck(phone);
  const lights = itemOf(phone, 'Lights').id;
  await saveFault(phone, itemOf(phone, 'Brakes').id, CRITICAL);
  await typeFault(phone, lights, { description: 'Left lamp cra' });
  openCamera(phone, lights);
  phone.setForeground(false);
  await rig.quiet();
  expect(await list('/prestarts')).toEqual([]);

  await phone.relaunch();
  await rig.quiet();
  expect(await list('/prestarts')).toHaveLength(1);
  const { draft, forms } = draftsOf(phone);
  expect([draft, ...Object.values(forms)]).toMatchObject([
    null,
    { item_label: 'Lights', description: 'Left lamp cra' },
  ]);
});

rigTest('a fifth photo is refused and the four stay', async ({ phone }) => {
  await beginCheck(phone);
  const { id } = itemOf(phone, 'Tyres');
  await typeFault(phone, id, { photos: 4 });
  await expect(typeFault(phone, id, { photos: 1 })).rejects.toThrow('Photos: a fault holds at most 4.');
  expect(draftsOf(phone).forms[id].photos).toHaveLength(4);
});

rigTest('a full phone says "not saved", and saves by itself once there is room', async ({ rig, phone }) => {
  phone.setSignal(false);
  await beginCheck(phone);
  await answerAll(phone);
  phone.disk.full = true;
  expect((await submit(phone)).saved).toBe(false);
  expect(recordsOf(phone).prestarts[0].sync).toBe('unsaved');
  await rig.pass(MINUTE, 3);
  phone.disk.full = false;
  await rig.pass(5 * SECOND);
  await phone.relaunch();
  expect(recordsOf(phone).prestarts).toMatchObject([{ sync: 'pending' }]);
});

rigTest('a full phone with signal still tells the office', async ({ phone, list }) => {
  phone.disk.full = true;
  await doCheck(phone, { faults: { Brakes: CRITICAL } });
  expect(await list('/defects')).toMatchObject([CRITICAL]);
});

rigTest('a store that cannot be read or understood is never overwritten', async ({ rig, phone }) => {
  phone.setSignal(false);
  await doCheck(phone);
  const stored = phone.disk.values.get('persist:work');

  phone.disk.unreadable = true;
  await expect(phone.relaunch()).rejects.toThrow('disk I/O error');
  phone.disk.unreadable = false;
  await rig.quiet();
  expect(phone.disk.values.get('persist:work')).toBe(stored);

  const warning = jest.spyOn(console, 'error').mockImplementation();
  phone.disk.values.set('persist:work', stored.slice(0, -9));
  await expect(phone.relaunch()).rejects.toThrow(/JSON/);
  await rig.quiet();
  expect(phone.disk.values.get('persist:work')).toBe(stored.slice(0, -9));
  warning.mockRestore();
});

rigTest(
  'sent records leave the store after three days, and their photos the phone after seven; unsent ones never do',
  async ({ rig, phone }) => {
    await doCheck(phone, { faults: { Brakes: { ...CRITICAL, photos: 1 } } });
    await rig.quiet();
    phone.line.fate = (line) => (line.endsWith('/photos') ? 413 : undefined);
    const held = await doCheck(phone, { faults: { Tyres: { severity: 'minor', photos: 1 } } });
    await rig.pass(4 * DAY);
    await rig.pass(MINUTE);
    expect(recordsOf(phone)).toMatchObject({ prestarts: [], defects: [{ id: held.defects[0].id }] });
    await rig.pass(4 * DAY);
    await rig.pass(MINUTE);
    expect(await photoFiles.names()).toEqual(held.defects[0].kept_photos);
  },
);

rigTest('one failed read does not cost a phone with no signal its vehicles', async ({ rig, phone }) => {
  phone.setSignal(false);
  await phone.relaunch();
  phone.disk.unreadable = true;
  await rig.quiet();
  phone.app.queryClient.clear();
  await phone.app.refresh();
  phone.disk.unreadable = false;
  await phone.relaunch();
  await rig.quiet();
  expect(await doCheck(phone)).toMatchObject({ status: 'passed' });
});
