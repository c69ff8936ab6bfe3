import { phoneState } from '../phoneState';

/** Records each share sheet in the `shared` slot. Like the real one, it takes only a local file that exists. */
export async function shareAsync(uri, { mimeType } = {}) {
  if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
  const { File } = require('expo-file-system');
  const text = Buffer.from(await new File(uri).bytes()).toString();
  phoneState('shared', () => []).push({ uri, name: decodeURIComponent(uri.split('/').pop()), mimeType, text });
}
