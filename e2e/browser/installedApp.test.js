import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';

import sharp from 'sharp';

import { WORDS } from '#domain';
import { scenario } from '#scenario';

import { writeServiceWorker } from '../../scripts/lib/webFiles.js';
import { INSECURE_HOST } from '../support/browser/chromium.js';
import { installedPhone, shutDown, untilInstalled } from '../support/browser/installed.js';
import { builtWebApp } from '../support/browser/world.js';
import { beginCheck, cleanCheck, endShift, fail, pass, signInToDrive } from '../support/driving.js';

const ADD = 'Add Pre-Start to your Home Screen';
const NEW_VERSION = 'A new version is ready';
const MIRROR = { severity: 'Major', description: 'Left mirror cracked', photos: 1 };

async function checkWithAPhoto(phone) {
  await beginCheck(phone);
  await pass(phone, 'Brakes', 'Lights', 'Tyres');
  await fail(phone, 'Mirrors', MIRROR);
  await phone.tap('Submit');
  await phone.see('Started on this phone');
  await phone.tap('Done');
}

async function storedCounts(owner) {
  const [prestarts, shifts, defects] = await Promise.all(
    ['/prestarts', '/shifts', '/defects'].map(async (path) => (await owner.get(path)).items),
  );
  const photos = defects.flatMap((defect) => defect.photo_paths);
  return { prestarts: prestarts.length, shifts: shifts.length, defects: defects.length, photos: photos.length };
}

scenario('with no network at all, the app starts at any address and a day’s work arrives once', async (world) => {
  const { owner, driver } = await world.api.fleet();
  const phone = await installedPhone(world);
  await signInToDrive(phone, driver);
  await phone.tap('Settings');
  await phone.see('Ready to open with no signal');
  await phone.goOffline();
  await shutDown(phone);
  const { length: requestsBefore } = phone.link.requests;

  await phone.see(WORDS.offline);
  await checkWithAPhoto(phone);
  await phone.tap('History');
  await phone.tap(/^Pre-start · ABC123/);
  await phone.see(MIRROR.description);
  const roadside = await world.eventually(() => /record\?.+/.exec(phone.page().url())[0]);

  for (const [path, words] of [
    [roadside, MIRROR.description],
    ['my-history', /^Pre-start · ABC123/],
    ['no/such/screen', 'End shift'],
  ]) {
    await shutDown(phone);
    await phone.launchAt(path);
    await phone.see(words);
  }
  await endShift(phone, 1200);
  assert.equal(phone.link.requests.length, requestsBefore);

  await phone.goOnline();
  await phone.see('All sent');
  await phone.relaunch();
  await phone.see('All sent');
  await phone.untilIdle();
  assert.deepEqual(await storedCounts(owner), { prestarts: 1, shifts: 1, defects: 1, photos: 1 });
});

const webDir = mkdtempSync(join(tmpdir(), 'prestart-release-'));
after(() => rmSync(webDir, { recursive: true }));

const scriptIn = (html) => /_expo[^"]+\.js/.exec(html)[0];
const runningScript = async (phone) => scriptIn(await phone.page().content());

/** Replaces the served app with another release, whose script has a new name. The old script is gone. */
async function release(digit) {
  const html = readFileSync(join(webDir, 'index.html'), 'utf8');
  const script = scriptIn(html).replace(/[0-9a-f]{32}/, digit.repeat(32));
  renameSync(join(webDir, scriptIn(html)), join(webDir, script));
  writeFileSync(join(webDir, 'index.html'), html.replace(scriptIn(html), script));
  await writeServiceWorker(webDir);
  return script;
}

/** Headless Chromium never hides a page by itself. */
const setHidden = (phone, hidden) =>
  phone.page().evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);

/** For a second, has requests restart the old worker whenever the browser stops it for a takeover. */
const keepWorkerBusy = (phone) =>
  phone.page().evaluate(() => {
    const fetching = setInterval(() => fetch('/app/icons/badge.png').catch(() => {}), 3);
    setTimeout(() => clearInterval(fetching), 1000);
  });

const isWorkerWaiting = (phone) =>
  phone.page().evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting));

scenario(
  'a new release waits for the check to end, and keeps the queue and a draft',
  async (world) => {
    cpSync(await builtWebApp(), webDir, { recursive: true });
    const { owner, driver } = await world.api.fleet();
    const phone = await installedPhone(world);
    await signInToDrive(phone, driver);
    phone.link.refuse(/^POST /, { status: 503, message: 'Down for an upgrade.' });
    await checkWithAPhoto(phone);
    await endShift(phone, 1200);
    const first = await runningScript(phone);

    await beginCheck(phone, { odometer: 1200 });
    await pass(phone, 'Brakes');
    const second = await release('2');
    await setHidden(phone, false);
    await world.eventually(async () => assert.ok(await isWorkerWaiting(phone)));
    await setHidden(phone, true);
    assert.equal(await phone.count(NEW_VERSION), 0);
    await phone.back();
    await phone.see('1 of 4 answered');
    await setHidden(phone, true);
    await phone.untilWritten();
    assert.deepEqual([await runningScript(phone), await isWorkerWaiting(phone)], [first, true]);

    // Once the app has been closed, the browser starts the new release by itself, even with no network.
    await phone.goOffline();
    await world.eventually(async () => {
      await phone.relaunch();
      assert.equal(await runningScript(phone), second);
    });
    await phone.see('1 of 4 answered');

    async function update(digit, takeOver) {
      const script = await release(digit);
      await setHidden(phone, false);
      await phone.see(NEW_VERSION);
      await takeOver();
      await world.eventually(async () => assert.equal(await runningScript(phone), script));
      await phone.see(/^\d pending$/);
    }
    await phone.goOnline();
    await update('3', () => phone.tap('Update now'));
    await phone.see('1 of 4 answered');
    await phone.tap('Discard draft');
    await phone.tap('Discard');
    await phone.see('Start pre-start');
    await update('4', () => keepWorkerBusy(phone).then(() => setHidden(phone, true)));

    phone.link.refuse(null);
    await phone.relaunch();
    await phone.see('All sent');
    assert.deepEqual(await storedCounts(owner), { prestarts: 1, shifts: 1, defects: 1, photos: 1 });
  },
  { webDir },
);

scenario('the app can be installed, with its icons, and asks the browser to keep its storage', async (world) => {
  const phone = await world.phone();
  const page = phone.page();
  const devtools = await page.context().newCDPSession(page);
  const { url, errors, data } = await devtools.send('Page.getAppManifest');
  const manifest = JSON.parse(data);
  assert.deepEqual([errors, manifest.display, manifest.start_url], [[], 'standalone', '/app/']);
  const forIphone = { src: await page.getAttribute('[rel=apple-touch-icon]', 'href'), sizes: '180x180' };
  for (const { src, sizes } of [...manifest.icons, forIphone]) {
    const { width, height } = await sharp(await (await fetch(new URL(src, url))).arrayBuffer()).metadata();
    assert.equal(`${width}x${height}`, sizes);
  }

  await phone.see('Send code');
  await page.evaluate(() => {
    window.asked = [];
    navigator.storage.persist = async () => window.asked.push('storage');
    dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt: () => window.asked.push('install') }));
  });
  await phone.tap('Install');
  await phone.notSee(ADD);
  await signInToDrive(phone, (await world.api.fleet()).driver);
  assert.deepEqual(await page.evaluate(() => window.asked), ['install', 'storage']);
});

scenario('an iPhone is told how to install it, until it has', async (world) => {
  const phone = await world.phone();
  for (const standalone of [false, true]) {
    const traits = { standalone: { value: standalone, configurable: true }, maxTouchPoints: { value: 5 } };
    await phone.page().addInitScript((each) => Object.defineProperties(navigator, each), traits);
    await phone.page().reload();
    await phone.see('Send code');
    assert.equal(await phone.count(/then Add to Home Screen, and sign in there/), standalone ? 0 : 1);
  }
});

scenario('over plain HTTP it says what won’t work, and a check still does', async (world) => {
  const { owner, driver } = await world.api.fleet();
  const phone = await world.phone();
  await phone.page().goto(`${phone.link.url.replace('127.0.0.1', INSECURE_HOST)}/app/`);
  await phone.see(/^Without https, the app can’t open with no signal/);
  await signInToDrive(phone, driver);
  await phone.tap('Settings');
  await phone.see('This address is not secure');
  await phone.see(/Browsers show notifications only for an https address/);
  await phone.tap('Home');
  await cleanCheck(phone);
  await phone.see('Shift started');
  assert.equal((await storedCounts(owner)).prestarts, 1);
});

scenario('a first download that breaks is tried again, with nothing done by the driver', async (world) => {
  const phone = await installedPhone(world);
  const { clock } = phone.page().context();
  await phone.page().evaluate(async () => {
    await (await navigator.serviceWorker.ready).unregister();
    for (const name of await caches.keys()) await caches.delete(name);
  });
  await phone.kill();
  phone.link.refuse(/badge\.png/, { status: 503, message: 'No signal.' });
  await clock.install();
  const { length: requestsBefore } = phone.link.requests;
  await phone.launchAt('');
  await world.eventually(async () => {
    assert.match(JSON.stringify(phone.link.requests.slice(requestsBefore)), /badge\.png/);
    const states = await phone.page().evaluate(async () => {
      const registrations = await navigator.serviceWorker.getRegistrations();
      return registrations.map((each) => (each.installing ?? each.active)?.state).filter(Boolean);
    });
    assert.deepEqual(states, []);
  });
  phone.link.refuse(null);
  await clock.fastForward('00:30');
  await untilInstalled(phone);
});

scenario('screens that could not be fetched say so, and can be tried again', async (world) => {
  const { driver } = await world.api.fleet();
  const phone = await world.phone();
  await phone.page().route('**/screens-*.js', (request) => request.abort());
  await phone.page().reload();
  await phone.signIn(driver.phone);
  await phone.see('Not on this phone yet');
  await phone.page().unrouteAll();
  await phone.tap('Try again');
  await phone.see('Start pre-start');
});
