import assert from 'node:assert/strict';
import { test } from 'node:test';

import { SECOND } from '#domain';

import { startAlerting } from '../../server/test/support/alerting.js';
import { axeFindings } from '../support/browser/axe.js';
import { phoneOn } from '../support/browser/ownServer.js';
import { builtWebApp } from '../support/browser/world.js';

// The stand-in has no gateway, so this plays on a test server with loopback ones.
test('the dashboard, the timeline and Settings say that texts are failing, until a test goes', async (t) => {
  const env = { WEB_DIR: await builtWebApp(), PUSH_URL: '' };
  const { server, owner, report, texts, pass } = await startAlerting(t, { env });
  texts.answer = () => ({ status: 402 });
  await report({ Brakes: 'critical' });
  await pass(40 * SECOND);

  const phone = await phoneOn(t, server);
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
  assert.equal((await owner.get('/me')).member.text_min_severity, 'critical');
});
