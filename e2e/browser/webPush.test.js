import assert from 'node:assert/strict';
import { test } from 'node:test';

import { SECOND } from '#domain';

import { alertsOf } from '../../server/test/support/alerting.js';
import { newSubscription, startWithWebPush } from '../../server/test/support/mockPushService.js';
import { elsewhere } from '../../server/test/support/otherCompany.js';
import { untilInstalled } from '../support/browser/installed.js';
import { phoneOn } from '../support/browser/ownServer.js';
import { builtWebApp } from '../support/browser/world.js';
import { eventually } from '../support/eventually.js';

const SWITCH = /^Ring when the app is closed/;
const SLOW = { timeout: 300_000 };

/** Stands in for the browser's own call to its push service. `current` is what it is subscribed to, and with which key. */
async function standInForSubscribing(phone) {
  const browser = { current: null, isDown: false };
  const context = phone.page().context();
  await context.exposeFunction('subscribeOutside', (serverKey) => {
    if (browser.isDown) throw new Error('Registration failed - push service error');
    browser.current ??= { ...newSubscription(), serverKey };
    return { endpoint: browser.current.endpoint, keys: browser.current.keys };
  });
  await context.exposeFunction('unsubscribeOutside', () => void (browser.current = null));
  await context.addInitScript(async () => {
    const registration = await navigator.serviceWorker?.getRegistration();
    Object.assign(registration ?? {}, {
      pushManager: {
        getSubscription: async () => ({ unsubscribe: window.unsubscribeOutside }),
        async subscribe({ applicationServerKey }) {
          const json = await window.subscribeOutside(applicationServerKey);
          return { toJSON: () => json };
        },
      },
    });
  });
  await phone.page().reload();
  return browser;
}

async function adminInSettings(t, options) {
  const fleet = await startWithWebPush(t, { env: { WEB_DIR: await builtWebApp(), PUSH_URL: '' } });
  const phone = await phoneOn(t, fleet.server, options);
  if (options?.withWorker) await untilInstalled(phone);
  const browser = await standInForSubscribing(phone);
  await phone.signIn(fleet.owner.phone);
  await phone.untilListening();
  await phone.tap('Settings');
  const endpointOnServer = async () => {
    const browsers = fleet.server.db.selectFrom('tokens').select('push_token').where('push_platform', '=', 'webpush');
    return JSON.parse((await browsers.executeTakeFirst())?.push_token ?? '{}').endpoint;
  };
  async function turnOn() {
    await phone.tap(SWITCH);
    await eventually(async () => assert.equal(await endpointOnServer(), browser.current.endpoint));
    await phone.untilIdle();
  }
  return { ...fleet, phone, browser, endpointOnServer, turnOn };
}

/** Runs in the worker. Headless Chromium has no tray, and lets only a real tap open or focus a window. */
function standInForTheTray() {
  self.shown = [];
  self.registration.showNotification = async (title, options) => self.shown.push({ title, ...options });
  self.WindowClient.prototype.focus = async () => {};
  self.tapLast = async () => {
    const notification = { ...self.shown.at(-1), close() {} };
    let work;
    self.clients.openWindow = async (url) => (self.opened = url);
    self.dispatchEvent(Object.assign(new Event('notificationclick'), { notification, waitUntil: (w) => (work = w) }));
    await work;
    return self.opened;
  };
}

test('with no page open the service worker shows a pushed fault, and its tap opens that fault', SLOW, async (t) => {
  const { phone, browser, turnOn, owner, report, service, texts, pass } = await adminInSettings(t, {
    withWorker: true,
  });
  await turnOn();
  const context = phone.page().context();
  const [worker] = context.serviceWorkers();
  await phone.kill();

  const [defect] = (await report({ Brakes: 'critical' })).defects;
  await pass();
  const data = browser.current.read(service.requests[0], browser.current.serverKey);

  await worker.evaluate(standInForTheTray);
  const devtools = await context.newCDPSession(await context.newPage());
  const listed = new Promise((resolve) => devtools.once('ServiceWorker.workerRegistrationUpdated', resolve));
  await devtools.send('ServiceWorker.enable');
  const [{ registrationId }] = (await listed).registrations;
  await devtools.send('ServiceWorker.deliverPushMessage', { origin: phone.link.url, registrationId, data });
  const [alert] = await alertsOf(owner);
  await eventually(async () => {
    const [{ title, body, tag, requireInteraction }] = await worker.evaluate(() => self.shown);
    assert.deepEqual([title, body, tag, requireInteraction], ['Fault: ABC123', alert.body, alert.id, true]);
  });

  await pass(10 * SECOND);
  assert.equal(texts.bodies().filter(({ text }) => text.includes('Brakes')).length, 1);

  const isAtTheFault = async () => {
    await phone.see('Resolve');
    await eventually(() => assert.equal(phone.page().url(), `${phone.link.url}/app/defects/${defect.id}`));
  };
  await phone.launchAt(await worker.evaluate(() => self.tapLast()));
  await isAtTheFault();
  await eventually(async () => assert.ok((await alertsOf(owner))[0].read_at));

  // With the app open, a tap goes to that window.
  await phone.back();
  await phone.notSee('Resolve');
  await worker.evaluate(() => self.tapLast());
  await isAtTheFault();
});

test('Web Push lasts from its switch until sign-out, through a lapse and a change of company', SLOW, async (t) => {
  const { phone, browser, turnOn, endpointOnServer, server, owner } = await adminInSettings(t);
  assert.deepEqual([await phone.isChecked(SWITCH), browser.current], [false, null]);
  browser.isDown = true;
  await phone.tap(SWITCH);
  await phone.see(/could not reach its push service/);
  await eventually(async () => assert.equal(await phone.isChecked(SWITCH), false));
  browser.isDown = false;

  await turnOn();
  browser.current = null;
  await phone.relaunch();
  await eventually(async () => assert.equal(await endpointOnServer(), browser.current.endpoint));
  await phone.tap('Settings');
  await eventually(async () => assert.equal(await phone.isChecked(SWITCH), true));

  await phone.tap(SWITCH);
  await eventually(async () => assert.deepEqual([await endpointOnServer(), browser.current], [undefined, null]));
  await phone.untilIdle();

  await turnOn();
  const { member } = await elsewhere(server, owner);
  await phone.relaunch();
  await phone.tap('Settings');
  await phone.tap('Switch to Other Freight');
  await phone.tap('Settings');
  const tokens = server.db.selectFrom('tokens').select('push_token').where('member_id', '=', member.id);
  await eventually(async () => assert.ok(JSON.stringify(await tokens.execute()).includes(browser.current.endpoint)));

  await phone.goOffline();
  await phone.tap('Sign out');
  await phone.see('Sign out?');
  await phone.tap('Sign out');
  await eventually(() => assert.equal(browser.current, null));
});
