import { build } from 'expo-constants';
import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, keychain } from 'expo-secure-store';
import { valueDisk } from 'expo-sqlite/kv-store';

import { PASSCODE } from '../../../e2e/support/phone';
import { withServer } from '../../test-utils/rig/rig';
import { withApp } from '../../test-utils/rig/withApp';

test('the token is only in secure storage, works from there on a locked phone, and leaves at sign-out', () =>
  withServer(async (world) => {
    const { driver } = await world.api.fleet();
    build().serverUrl = world.serverUrl();
    await withApp(async (app) => {
      await app.session.verifyCode(driver.phone, PASSCODE);
      await app.refresh();
      await app.save();
    });

    const entries = [...keychain().entries.values()];
    expect(entries).toEqual([{ value: expect.any(String), keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }]);
    const stored = [...valueDisk().values.values()].join();
    expect(stored).toContain(driver.member.id);
    expect(stored).not.toContain(entries[0].value);

    keychain().locked = true;
    await withApp(async (app) => {
      expect((await app.api.get('/me')).data.member.id).toBe(driver.member.id);
      await app.session.signOut();
      await world.eventually(() => expect(keychain().entries.size).toBe(0));
    });
  }));
