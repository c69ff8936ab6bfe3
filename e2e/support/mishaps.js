// What goes wrong with a phone itself, on either driver. Under Jest these reach the fakes in app/test-utils/native.
import assert from 'node:assert/strict';

import { eventually } from './eventually.js';

const STORE_KEY = 'persist:work';

/** From now on the phone takes no more writes. */
export function fillStorage(phone) {
  if (phone.withFakes) return phone.withFakes(() => void (require('expo-sqlite/kv-store').valueDisk().full = true));
  return phone.page().evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
  });
}

/**
 * From now on the phone's writes hang.
 * @returns {Promise<{reached: () => Promise, end: () => Promise}>} `reached` waits for the store to begin a write
 */
export async function stallStorage(phone) {
  await phone.untilWritten();
  if (!phone.withFakes) {
    const page = phone.page();
    await page.evaluate(() => void (window.stalledKeys = []));
    return {
      reached: () =>
        eventually(async () => assert.ok((await page.evaluate(() => window.stalledKeys)).includes(STORE_KEY))),
      end: () => page.evaluate(() => delete window.stalledKeys),
    };
  }
  const disk = await phone.withFakes(() => require('expo-sqlite/kv-store').valueDisk());
  const keys = [];
  let resume;
  const resumed = new Promise((resolve) => (resume = resolve));
  disk.beforeWrite = (key) => keys.push(key) && resumed;
  return { reached: () => eventually(() => assert.ok(keys.includes(STORE_KEY))), end: async () => resume() };
}

/** Opens the camera from the fault sheet, and never comes back from it. */
export async function leaveCameraOpen(phone) {
  if (!phone.withFakes) {
    await Promise.all([phone.page().waitForEvent('filechooser'), phone.tap('Take photo')]);
    return;
  }
  const picker = await phone.withFakes(() => require('expo-image-picker').picker());
  const opened = new Promise((resolve) => {
    picker.next = { then: () => resolve() };
  });
  await phone.tap('Take photo');
  await opened;
  await phone.setAppState('background');
}
