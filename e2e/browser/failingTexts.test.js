import assert from 'node:assert/strict';
import { test } from 'node:test';

import { SECOND } from '#domain';

import { startAlerting } from '../../server/test/support/alerting.js';
import { axeFindings } from '../support/browser/axe.js';
import { launchChromium } from '../support/browser/chromium.js';
import { openBrowserDevice } from '../support/browser/device.js';
import { builtWebApp } from '../support/browser/world.js';
import { openLink } from '../support/link.js';
import { createPhone } from '../support/phone.js';

// The stand-in has no gateway, so this plays on a test server with loopback ones.
test('the dashboard, the timeline and Settings say that texts are failing, until a test goes', async (t) => {
  const env = { WEB_DIR: await builtWebApp(), PUSH_URL: '' };
  const [browser, problems] = [await launchChromium(), []];
  t.after(() => browser.close());
  const { server, owner, report, texts, pass } = await startAlerting(t, { env });
  const link = await openLink(() => server.url);
  t.after(link.close);
  texts.answer = () => ({ status: 402 });
  await report({ Brakes: 'critical' });
  await pass(40 * SECOND);

  const device = await openBrowserDevice(browser, link, problems, {});
  await device.launch();
  const phone = createPhone(device, link);
  await phone.signIn(owner.phone);
  await phone.see('Texts are failing');
  await phone.tap(/^Not acknowledged · Brakes/);
  await phone.see('Text failed');
  await phone.back();

  await phone.tap('Settings');
  await phone.see('Failing');
  await phone.tap('Text me about');
  await phone.tap('Critical faults only');
  await phone.tap('Send a test alert');
  await phone.see(/Text: failed\. The gateway answered 402\./);
  assert.deepEqual(await axeFindings(phone), []);
  texts.answer = () => ({});
  await phone.tap('Send a test alert');
  await phone.see('The test was sent');
  await phone.notSee(/failing/i);
  assert.deepEqual([(await owner.get('/me')).member.text_min_severity, problems], ['critical', []]);
});
