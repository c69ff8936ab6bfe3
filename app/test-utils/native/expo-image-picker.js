import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

import { phoneState } from '../phoneState';

/**
 * `next` is what the user will pick: images as `{width, height, format?, orientation?}`, or `{text}` for another file.
 * None cancels; an Error is thrown; a promise keeps the picker open until it settles. `pending` is what they
 * picked after Android had killed the app behind the picker.
 */
export const picker = () => phoneState('picker', () => ({ camera: 'granted', next: [{ width: 2000, height: 1500 }] }));

function drawImage({ width, height, format = 'jpeg', orientation = 1 }) {
  const sharp = require('sharp');
  return sharp({ create: { width, height, channels: 3, background: '#5b7c8d' } })
    .withMetadata({ orientation })
    .toFormat(format)
    .toBuffer();
}

async function asAsset(pick) {
  const { File, Paths } = require('expo-file-system');
  const file = new File(Paths.cache, `picked-${randomUUID()}`);
  await file.write(pick.text ? Buffer.from(pick.text) : await drawImage(pick));
  return { uri: file.uri, type: 'image', width: pick.width ?? 0, height: pick.height ?? 0 };
}

async function launch(multiple, picking = picker().next) {
  const picks = await picking;
  if (picks instanceof Error) throw picks;
  if (picks.length === 0) return { canceled: true, assets: null };
  return { canceled: false, assets: await Promise.all((multiple ? picks : picks.slice(0, 1)).map(asAsset)) };
}

export async function requestCameraPermissionsAsync() {
  const status = picker().camera;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied', expires: 'never' };
}

export async function launchCameraAsync() {
  if (picker().camera !== 'granted') throw new Error('Missing camera or camera roll permission');
  return launch(false);
}

/** Ignores `selectionLimit`, as older Android pickers do. */
export const launchImageLibraryAsync = (options) => launch(options.allowsMultipleSelection);

/** Gives its result once, and only on Android. */
export async function getPendingResultAsync() {
  const { pending } = picker();
  picker().pending = null;
  return pending && Platform.OS === 'android' ? launch(true, pending) : null;
}
