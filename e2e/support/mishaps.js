// What goes wrong with a phone itself, on either driver. Under Jest these reach the fakes in app/test-utils/native.

/** From now on the phone takes no more writes. */
export function fillStorage(phone) {
  if (phone.withFakes) return phone.withFakes(() => void (require('expo-sqlite/kv-store').valueDisk().full = true));
  return phone.page().evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
  });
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
