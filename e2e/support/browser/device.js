import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { ROOT } from '../../../scripts/lib/run.js';
import { PHOTO } from '../api.js';
import { stretchTimeouts } from '../stretchTimeouts.js';
import { DEPOT } from '../world.js';
import { readPage } from './readPage.js';
import { watchPage } from './watchPage.js';
import { watchStorage } from './watchStorage.js';

/** The browser's own notes on a refused or cut request, or on plain HTTP, which scenarios cause on purpose. */
const NETWORK_NOTE = /^(Failed to load resource|The Cross-Origin-Opener-Policy header has been ignored)/;
const ONE_TRY = { timeout: 5000 };
const SETTLE_MS = 600;
const WRITE_MS = Number(process.env.E2E_WRITE_MS ?? 0);

/** A phone in Chromium: a browser profile of its own, with the app in one tab. Trouble is added to `problems`. */
export async function openBrowserDevice(browser, link, problems, options) {
  const { colorScheme = 'light', viewport = { width: 390, height: 844 }, location = 'granted', withWorker } = options;
  const context = await browser.newContext({
    viewport,
    colorScheme,
    deviceScaleFactor: options.scale ?? 1,
    locale: 'en-AU',
    timezoneId: 'Australia/Sydney',
    geolocation: { latitude: DEPOT.lat, longitude: DEPOT.lng, accuracy: 5 },
  });
  await context.grantPermissions(location === 'denied' ? [] : ['geolocation']);
  const told = { problem: problems, printed: [], notified: [] };
  context.on('page', (opened) =>
    opened.on('download', async (file) => {
      told.printed.push({ name: file.suggestedFilename(), html: await readFile(await file.path(), 'utf8') });
    }),
  );
  await context.exposeFunction('tellDriver', (kind, detail) => void told[kind].push(detail));
  await context.exposeFunction('isServerWorking', () => !link.isIdle());
  await context.addInitScript(`(${stretchTimeouts})(() => window.isServerWorking())`);
  await context.addInitScript(watchPage, { withWorker });
  await context.addInitScript(watchStorage, WRITE_MS);
  context.on('weberror', (event) => problems.push(event.error().stack));
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_NOTE.test(message.text())) problems.push(message.text());
  });

  let page = null;
  let online = true;

  /** With no worker, the browser gets its network back for as long as it takes to fetch the app. */
  async function launch(path = '') {
    page = await context.newPage();
    if (!withWorker) await context.setOffline(false);
    await page.goto(new URL(path, `${link.url}/app/`).href);
    await context.setOffline(!online);
  }

  const untilWritten = () => page.evaluate(() => window.untilWritten());
  const elementOf = ({ index }) => page.evaluateHandle((at) => window.thingsOnScreen[at], index);

  return {
    launch,
    untilWritten,
    pickUp: async () => page ?? launch(),
    read: () => page.evaluate(readPage),
    tap: async (thing) => (await elementOf(thing)).click(ONE_TRY),

    async fill(thing, text) {
      const field = await elementOf(thing);
      if (await field.evaluate((element) => element.matches('select'))) await field.selectOption(text, ONE_TRY);
      else await field.fill(text, ONE_TRY);
      await field.evaluate((element) => element.blur());
    },

    async pickPhoto(openPicker) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
      await chooser.setFiles(join(ROOT, PHOTO));
    },

    async pickFile(openPicker, file) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
      await chooser.setFiles({ mimeType: 'application/octet-stream', ...file });
    },

    async setOnline(isOnline) {
      online = isOnline;
      await context.setOffline(!online);
    },

    // A closing tab tells the app that it is hidden, which a phone's kill doesn't. With scripts off it can't hear.
    async kill() {
      if (!page) return;
      await untilWritten();
      const session = await context.newCDPSession(page);
      await session.send('Emulation.setScriptExecutionDisabled', { value: true });
      await page.close();
      page = null;
    },

    moveTo: (latitude, longitude) => context.setGeolocation({ latitude, longitude, accuracy: 5 }),
    notifications: async () => told.notified.map(({ title, body }) => ({ title, body })),
    openNotification: (index) => page.evaluate((place) => window.tapNotification(place), told.notified[index].place),
    sharedFiles: async () => told.printed,
    close: () => context.close(),

    extras: {
      page: () => page,
      /** Opens the app, which must be closed, at an address under /app/. */
      launchAt: launch,
      setColorScheme: (scheme) => page.emulateMedia({ colorScheme: scheme }),
      /** Waits a moment for animations to end, then saves a PNG. */
      async screenshot(path) {
        await sleep(SETTLE_MS);
        await page.screenshot({ path });
      },
    },
  };
}
