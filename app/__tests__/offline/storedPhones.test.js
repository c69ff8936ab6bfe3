import { setOnline } from '@react-native-community/netinfo';
import Sqlite from 'better-sqlite3';
import { fileDisk } from 'expo-file-system';
import { keychain } from 'expo-secure-store';
import { sqliteDisk } from 'expo-sqlite';
import { valueDisk } from 'expo-sqlite/kv-store';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { eventually } from '../../../e2e/support/eventually';
import { pointStore } from '../../services/location/pointStore';
import { holdRuntime } from '../../services/sharedRuntime';
import { draftsOf, recordsOf, templatesOn, vehiclesOn } from '../../test-utils/rig/driving';

// Each fixture is a phone as one released store version left it, out of signal: a finished shift with two faults, a
// photo and three points still to send, and a draft with a half-typed fault. They are never edited.
const FIXTURES = join(__dirname, '../fixtures');
const phones = readdirSync(FIXTURES).flatMap((file) => file.match(/^(phone-\d+)\.json$/)?.[1] ?? []);

function pickUp(name) {
  const stored = JSON.parse(readFileSync(join(FIXTURES, `${name}.json`), 'utf8'));
  valueDisk().values = new Map(Object.entries(stored.values));
  keychain().entries = new Map(Object.entries(stored.keychain));
  for (const [uri, base64] of Object.entries(stored.files)) fileDisk().files.set(uri, Buffer.from(base64, 'base64'));
  sqliteDisk().databases.set('tracking.db', new Sqlite(readFileSync(join(FIXTURES, `${name}.tracking.db`))));
  setOnline(false);
}

test.each(phones)('%s opens whole', async (name) => {
  pickUp(name);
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
    expect([draftsOf(phone).draft.odometer, form.description]).toEqual([1200, 'Left lamp cra']);
    for (const photo of [...form.photos, ...prestarts[0].defects[0].photo_paths]) {
      expect(await app.photos.dataUri(photo)).toMatch(/^data:image\/jpeg;base64,\/9j\//);
    }

    await eventually(() => expect(vehiclesOn(phone)).toMatchObject([{ registration: 'ABC123', condition: 'faulted' }]));
    await eventually(() => expect(templatesOn(phone)[0].items).toHaveLength(4));
  } finally {
    release();
  }
});
