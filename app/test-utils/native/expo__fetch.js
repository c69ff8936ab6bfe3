import { nodeGlobals } from '../../../server/test/support/nodeGlobals';
import { network } from '../phoneState';

/** Node's own fetch, which streams as Expo's does. */
export async function fetch(url, options) {
  if (!network().online) throw new TypeError('fetch failed: no network');
  return nodeGlobals.fetch(String(url), options);
}
