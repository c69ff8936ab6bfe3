import { nodeGlobals } from '../../../e2e/support/nodeGlobals';
import { phoneState } from '../phoneState';

/** Node's own fetch, which streams as Expo's does. */
export async function fetch(url, options) {
  if (!phoneState('network', () => ({ online: true })).online) throw new TypeError('fetch failed: no network');
  return nodeGlobals.fetch(String(url), options);
}
