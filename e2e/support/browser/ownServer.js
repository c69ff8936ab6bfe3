import assert from 'node:assert/strict';

import { openLink } from '../link.js';
import { createPhone } from '../phone.js';
import { launchChromium } from './chromium.js';
import { openBrowserDevice } from './device.js';

/** A phone for a test that starts its own server, as the scenarios' has no gateways. Page errors fail the test. */
export async function phoneOn(t, server, options = {}) {
  const [browser, link, problems] = [await launchChromium(), await openLink(() => server.url, options), []];
  t.after(async () => {
    await browser.close().then(link.close);
    assert.deepEqual(problems, []);
  });
  const device = await openBrowserDevice(browser, link, problems, options);
  await device.launch();
  return createPhone(device, link);
}
