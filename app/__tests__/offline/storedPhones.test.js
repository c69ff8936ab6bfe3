import { DAY, MINUTE } from '@prestart/domain';
import { setOnline } from '@react-native-community/netinfo';
import Sqlite from 'better-sqlite3';
import { fileDisk } from 'expo-file-system';
import { keychain } from 'expo-secure-store';
import { sqliteDisk } from 'expo-sqlite';
import { valueDisk } from 'expo-sqlite/kv-store';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { eventually } from '../../../e2e/support/eventually';
import { STORE_VERSION } from '../../redux/migrations';
import { NewerStoreError, openStore } from '../../redux/store';
import { keyValueStore } from '../../services/device/keyValueStore';
import { pointStore } from '../../services/location/pointStore';
import { holdRuntime } from '../../services/sharedRuntime';
import { draftsOf, recordsOf, templatesOn, vehiclesOn } from '../../test-utils/rig/driving';
import { withRig } from '../../test-utils/rig/rig';

// Each fixture is a phone as one released store version left it, out of signal: a finished shift with two faults, a
// photo and three points still to send, and a draft with a half-typed fault. They are never edited.
const FIXTURES = join(__dirname, '../fixtures');
const phones = readdirSync(FIXTURES).flatMap((file) => file.match(/^(phone-\d+)\.json$/)?.[1] ?? []);

const textOf = (name) => readFileSync(join(FIXTURES, `${name}.json`), 'utf8');

function pickUp(name, text = textOf(name)) {
  const stored = JSON.parse(text);
  valueDisk().values = new Map(Object.entries(stored.values));
  keychain().entries = new Map(Object.entries(stored.keychain));
  for (const [uri, base64] of Object.entries(stored.files)) fileDisk().files.set(uri, Buffer.from(base64, 'base64'));
  sqliteDisk().databases.set('tracking.db', new Sqlite(readFileSync(join(FIXTURES, `${name}.tracking.db`))));
  return stored;
}

test.each(phones)('%s opens whole', async (name) => {
  pickUp(name);
  setOnline(false);
  const { starting, release } = holdRuntime();
  const app = await starting;
  const phone = { app, state: app.store.getState };
  try {
    expect(await app.token()).toEqual(expect.any(String));
    expect(phone.state().outbox.map(({ kind }) => kind)).toEqual([
      'prestart',
      'photo',
      'shift_start',
      'fault',
      'shift_end',
    ]);
    const { prestarts, shifts } = recordsOf(phone);
    expect(prestarts).toMatchObject([
      { status: 'failed', sync: 'pending', defects: [{ description: 'Left mirror cracked' }] },
    ]);
    expect(prestarts[0].answers.map(({ value }) => value)).toEqual(['pass', 'pass', 'pass', 'fail']);
    expect(shifts).toMatchObject([{ status: 'ended', end_odometer: 1200, defects: [{ description: 'Wiper smears' }] }]);
    expect(await pointStore.oldest(shifts[0].id, 10)).toHaveLength(3);

    const [form] = Object.values(draftsOf(phone).forms);
    expect([draftsOf(phone).draft.units[0].odometer, form.description]).toEqual([1200, 'Left lamp cra']);
    for (const photo of [...form.photos, ...prestarts[0].defects[0].photo_paths]) {
      expect(await app.photos.dataUri(photo)).toMatch(/^data:image\/jpeg;base64,\/9j\//);
    }

    await eventually(() => expect(vehiclesOn(phone)).toMatchObject([{ registration: 'ABC123', condition: 'faulted' }]));
    await eventually(() => expect(templatesOn(phone)[0].items).toHaveLength(4));
  } finally {
    release();
  }
});

/** The fixture's text with its company's ids, token and address changed to those of a fleet on the rig. */
function movedTo(text, { driver, vehicle, template }, address) {
  const { values, keychain: secrets } = JSON.parse(text);
  const kept = (resource) => JSON.parse(Object.entries(values).find(([key]) => key.includes(resource))[1]).state.data;
  const [[oldVehicle], [oldTemplate]] = [kept('vehicles').items, kept('templates')];
  const { current, accounts } = JSON.parse(JSON.parse(values['persist:work']).session);
  return [
    [current, driver.member.id],
    [accounts[current].server, address],
    [secrets[`token.${current}`].value, driver.token],
    [oldVehicle.company_id, vehicle.company_id],
    [oldVehicle.id, vehicle.id],
    [oldTemplate.id, template.id],
    ...oldTemplate.items.map(({ id }, index) => [id, template.items[index].id]),
  ].reduce((moved, [from, to]) => moved.replaceAll(from, to), text);
}

test.each(phones)('what %s had queued is sent', (name) =>
  withRig(async (rig) => {
    await rig.pass(Date.parse(textOf(name).match(/\d{4}-\d\d-\d\dT[\d:.]+Z/)[0]) + DAY - Date.now());
    const [fleet, phone] = [await rig.api.fleet(), await rig.phone()];
    phone.kill();
    const stored = pickUp(name, movedTo(textOf(name), fleet, phone.line.address));
    for (const [key, value] of Object.entries(stored.values)) phone.disk.values.set(key, value);
    for (const [key, { value }] of Object.entries(stored.keychain)) phone.disk.secrets.set(key, value);
    sqliteDisk().databases.get('tracking.db').prepare('update points set account = ?').run(fleet.driver.member.id);
    for (const { shift_id } of await pointStore.pending()) phone.disk.shifts.add(shift_id);
    await phone.launch();
    await rig.pass(MINUTE);

    const list = (path) => rig.all(fleet.owner, path);
    expect([phone.state().outbox, phone.reported, await pointStore.pending()]).toEqual([[], [], []]);
    expect(await list('/prestarts')).toMatchObject([{ status: 'failed' }]);
    expect(await list('/shifts')).toMatchObject([{ status: 'ended', end_odometer: 1200, flags: [] }]);
    expect(await list('/defects')).toMatchObject([
      { description: 'Wiper smears' },
      { description: 'Left mirror cracked', photo_paths: [expect.any(String)] },
    ]);
    expect(recordsOf(phone).shifts).toMatchObject([{ sync: 'sent', facts: [{ kind: 'driver_end' }] }]);
  }),
);

test('a store from a newer release is refused, and left as it is', async () => {
  pickUp(phones[0]);
  const { values } = valueDisk();
  const _persist = JSON.stringify({ version: STORE_VERSION + 1, rehydrated: true });
  values.set('persist:work', JSON.stringify({ ...JSON.parse(values.get('persist:work')), _persist }));
  const before = new Map(values);
  // redux-persist logs the refusal in development.
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await expect(openStore(keyValueStore)).rejects.toThrow(NewerStoreError);
  logged.mockRestore();
  expect(values).toEqual(before);
});
