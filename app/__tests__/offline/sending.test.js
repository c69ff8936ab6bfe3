import { HOUR, MINUTE, SECOND } from '@prestart/domain';

import { SHIFT_FORM } from '../../redux/draftsSlice';
import { photoFiles } from '../../services/device/photoFiles';
import { answerAll, beginCheck, doCheck, recordsOf, saveFault, shiftOf } from '../../test-utils/rig/driving';
import { rigTest } from '../../test-utils/rig/rig';

const MIRROR = { Mirrors: { severity: 'major', description: 'Left mirror cracked', photos: 2 } };
const writes = (phone) => phone.line.log.filter(({ line }) => line.startsWith('POST') && !line.includes('/auth/'));
const shapeOf = ({ line }) => line.replace(/[\da-f-]{36}/, ':id');

async function wholeShift(rig, phone) {
  await doCheck(phone, { faults: MIRROR });
  await rig.pass(MINUTE);
  await phone.record(shiftOf(phone), 3);
  await saveFault(phone, SHIFT_FORM, { severity: 'minor', photos: 1 });
  await rig.pass(MINUTE);
  await phone.app.shifts.end('1,200');
}

async function expectOneWholeShift({ fleet, list, phone }) {
  expect(phone.state().outbox).toEqual([]);
  expect(await list('/prestarts')).toHaveLength(1);
  expect((await list('/defects')).map((defect) => defect.photo_paths.length)).toEqual([1, 2]);
  const shifts = await list('/shifts');
  expect(shifts).toMatchObject([{ status: 'ended', end_odometer: 1200, flags: [] }]);
  expect((await fleet.owner.get(`/shifts/${shifts[0].id}/points`)).items).toHaveLength(3);
  expect((await list('/alerts')).map((alert) => alert.kind).sort()).toEqual([
    'fault',
    'fault',
    'shift_end',
    'shift_start',
  ]);
}

rigTest('five taps on Submit file one pre-start', async ({ rig, phone, list }) => {
  await beginCheck(phone);
  await answerAll(phone, MIRROR);
  const filed = await Promise.all([1, 2, 3, 4, 5].map(() => phone.app.checklist.submit({ locationAvailable: true })));
  await rig.quiet();
  expect(filed.filter(Boolean)).toHaveLength(1);
  expect((await list('/alerts')).map((alert) => alert.kind).sort()).toEqual(['fault', 'shift_start']);
});

rigTest('when the first answer to every write is lost, each is stored once, and no body changes', async (context) => {
  const { rig, phone } = context;
  const seen = new Set();
  phone.line.fate = (line, { data }) => {
    const write = line + (typeof data === 'string' ? data : data?.getParts()[0].string);
    return line.startsWith('POST') && !seen.has(write) && seen.add(write) ? 'lose' : undefined;
  };
  await wholeShift(rig, phone);
  await rig.pass(2 * MINUTE, 12);
  await expectOneWholeShift(context);
  const submits = writes(phone).filter(({ line }) => line === 'POST /prestarts');
  expect(submits.map(({ body }) => body)).toEqual([submits[0].body, submits[0].body]);
});

for (const [place, fate] of [
  ['Wi-Fi with no internet', 'drop'],
  ['a Wi-Fi login page', 'portal'],
]) {
  rigTest(`an hour behind ${place} costs no retries, and the queue then drains with no tap`, async (context) => {
    const { rig, phone } = context;
    phone.line.fate = () => fate;
    await wholeShift(rig, phone);
    await rig.pass(HOUR, 30);
    expect(phone.state().outbox.map((item) => item.failures)).toEqual(Array(7).fill(undefined));
    phone.line.fate = () => undefined;
    await rig.pass(5 * SECOND);
    await expectOneWholeShift(context);
  });
}

rigTest("faults go first, then the running shift's newest point, photos and older points", async ({ rig, phone }) => {
  phone.setSignal(false);
  await rig.quiet();
  await doCheck(phone, { faults: { Mirrors: { severity: 'minor' } } });
  await rig.pass(MINUTE);
  await phone.record(shiftOf(phone), 30);
  await saveFault(phone, SHIFT_FORM, { severity: 'major', photos: 1 });
  phone.setSignal(true);
  await rig.quiet();
  const [events, bulk] = [false, true].map((isBulk) =>
    writes(phone).filter(({ line }) => /points|photos/.test(line) === isBulk),
  );
  expect(events.map(shapeOf)).toEqual(['POST /prestarts', 'POST /shifts', 'POST /defects']);
  expect(bulk.map(shapeOf)).toEqual(['POST /shifts/:id/points', 'POST /defects/:id/photos', 'POST /shifts/:id/points']);
  expect([bulk[0], bulk[2]].map(({ body }) => JSON.parse(body).points.length)).toEqual([1, 29]);
});

rigTest('a fault does not wait for a photo that hangs', async ({ rig, phone, list }) => {
  phone.line.fate = (line) => (line.endsWith('/photos') ? 'hang' : undefined);
  await doCheck(phone, { faults: MIRROR });
  await rig.quiet();
  await saveFault(phone, SHIFT_FORM, { severity: 'critical' });
  await rig.quiet();
  expect(await list('/defects')).toHaveLength(2);
  expect(recordsOf(phone).defects.map((defect) => [defect.sync, defect.photos_pending])).toEqual([
    ['sent', 0],
    ['sent', 2],
  ]);
});

rigTest(
  'five retries, then "Needs attention"; one more try at launch; then a manual retry',
  async ({ rig, phone, list }) => {
    phone.line.fate = (line) => (line === 'POST /prestarts' ? 500 : undefined);
    await doCheck(phone, { faults: { Brakes: { severity: 'critical' } } });
    await rig.pass(SECOND);
    expect(writes(phone)).toHaveLength(1);
    await rig.pass(10 * MINUTE, 10);
    expect(writes(phone)).toHaveLength(6);
    expect(recordsOf(phone).defects[0].sync).toBe('attention');

    await phone.relaunch();
    await rig.pass(10 * MINUTE, 3);
    expect(writes(phone)).toHaveLength(7);
    expect(phone.state().outbox[0].problem).toEqual({
      message: expect.stringMatching(/server had a problem/),
      retryable: true,
    });

    phone.line.fate = () => undefined;
    await phone.app.outbox.retry(phone.state().outbox[0].id);
    expect(await list('/prestarts')).toMatchObject([{ status: 'unfit' }]);
  },
);

rigTest('what failed while the server was down goes by itself when it is back', async (context) => {
  const { rig, phone } = context;
  phone.line.fate = () => 502;
  await wholeShift(rig, phone);
  await rig.pass(10 * MINUTE, 10);
  expect(recordsOf(phone).prestarts[0].sync).toBe('attention');
  phone.line.fate = () => undefined;
  await rig.pass(5 * SECOND);
  await expectOneWholeShift(context);
});

rigTest(
  'a refused item holds back only what needs it, never its faults, and leaves only when discarded',
  async ({ rig, phone, list }) => {
    phone.setSignal(false);
    await rig.quiet();
    const refused = await doCheck(phone, { faults: MIRROR, odometer: -1 });
    await phone.app.shifts.end(5);
    await doCheck(phone);
    phone.setSignal(true);
    await rig.pass(HOUR, 3);
    await phone.relaunch();
    await rig.quiet();

    expect(await list('/shifts')).toMatchObject([{ status: 'active', start_odometer: 1000 }]);
    const [head, ...held] = phone.state().outbox;
    expect(head).toMatchObject({
      subject: refused.id,
      failures: 1,
      problem: { message: expect.stringMatching(/^Odometer/) },
    });
    expect(held.map((item) => item.kind)).toEqual(['shift_start', 'shift_end']);
    const { photo_paths } = refused.defects[0];
    expect(await list('/defects')).toMatchObject([
      { item_label: 'Mirrors', prestart_id: null, photo_paths: photo_paths.map(() => expect.any(String)) },
    ]);

    await phone.app.outbox.discard(head.id);
    expect(phone.state().outbox).toEqual([]);
    expect(recordsOf(phone)).toMatchObject({
      prestarts: [{ odometer: 1000 }],
      shifts: [{ status: 'active' }],
      defects: [{ sync: 'sent' }],
    });
  },
);

rigTest('a photo whose file is gone says so, and the other one still goes', async ({ rig, phone, list }) => {
  phone.setSignal(false);
  const { defects } = await doCheck(phone, { faults: MIRROR });
  await photoFiles.remove(defects[0].kept_photos[0]);
  phone.setSignal(true);
  await rig.pass(MINUTE);
  expect((await list('/defects'))[0].photo_paths).toHaveLength(1);
  expect(phone.state().outbox).toMatchObject([{ problem: { message: 'This photo is no longer on the phone.' } }]);
});

rigTest('a week with no signal drains unattended, faults first', async ({ rig, fleet, phone, list }) => {
  phone.setSignal(false);
  await rig.quiet();
  for (let shift = 0; shift < 14; shift += 1) {
    await doCheck(phone, { faults: shift < 10 ? { Tyres: { severity: 'minor', photos: 4 } } : {} });
    await rig.pass(11 * HOUR);
    await phone.record(shiftOf(phone), 715);
    await phone.app.shifts.end(1000);
    await rig.pass(HOUR);
  }
  phone.setSignal(true);
  await rig.quiet();

  const sent = writes(phone).map(shapeOf);
  expect(sent.lastIndexOf('POST /prestarts')).toBeLessThan(sent.findIndex((line) => /photos|points/.test(line)));
  expect((await list('/defects')).flatMap((defect) => defect.photo_paths)).toHaveLength(40);
  const tracks = await Promise.all((await list('/shifts')).map(({ id }) => fleet.owner.get(`/shifts/${id}/points`)));
  expect(tracks.map((track) => track.items.length)).toEqual(Array(14).fill(715));
});
