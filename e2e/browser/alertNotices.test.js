import assert from 'node:assert/strict';
import { test } from 'node:test';

import { SECOND } from '#domain';
import { scenario } from '#scenario';

import { startAlerting } from '../../server/test/support/alerting.js';
import { phoneOn } from '../support/browser/ownServer.js';
import { builtWebApp } from '../support/browser/world.js';
import { reportFault } from '../support/office.js';

const CAPPED = 'Today’s text limit was reached';
const OFF = 'Notifications are off';

// The scenarios' server has no gateway, so this test brings its own.
test('an admin is told when the text limit is reached', { timeout: 300_000 }, async (t) => {
  const env = { WEB_DIR: await builtWebApp(), TEXTS_PER_COMPANY: '1' };
  const { server, owner, report, pass } = await startAlerting(t, { env });
  const phone = await phoneOn(t, server);

  /** The app is closed meanwhile, since a fault that reaches it needs no text. */
  async function openSettingsAfterAFault() {
    await phone.kill();
    await report({ Brakes: 'critical' });
    await pass(10 * SECOND);
    await phone.tap('Settings');
    await phone.see('For a fault that reaches no device in 10 s');
  }

  await phone.signIn(owner.phone);
  await phone.see(/^Active shifts/);
  await openSettingsAfterAFault();
  assert.equal(await phone.count(CAPPED), 0);
  await openSettingsAfterAFault();
  await phone.see(CAPPED);
  await phone.see('Some fault texts were not sent. The limit resets at midnight UTC.');
});

scenario('a browser that refuses notifications says how to allow them, and alerts still show', async (world) => {
  const fleet = await world.api.fleet();
  const phone = await world.phone();
  await phone.page().evaluate(() => {
    Notification.permission = 'default';
    Notification.requestPermission = async () => (Notification.permission = 'denied');
  });
  await phone.signIn(fleet.owner.phone);
  await phone.tap('Turn on notifications');
  await phone.notSee(OFF);

  await phone.tap('Settings');
  await phone.see(OFF);
  await phone.see(/Allow notifications in this site’s settings/);
  assert.equal(await phone.count('Turn on notifications'), 0);

  await phone.tap('Dashboard');
  await reportFault(world, fleet);
  await phone.see('1 serious fault not acknowledged');
  assert.deepEqual(await phone.notifications(), []);
});
