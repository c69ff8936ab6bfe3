import { ROOT } from '../../../scripts/lib/run.js';
import { ensureWebBuild } from '../../../scripts/lib/webBuild.js';
import { openWorld } from '../world.js';
import { launchChromium } from './chromium.js';
import { openBrowserDevice } from './device.js';

/** The web build in WEB_DIR, or else app/dist, brought up to date. */
export const builtWebApp = async () => process.env.WEB_DIR ?? ensureWebBuild();

/**
 * Plays `story(world)` in Chromium, on the web build or a copy of it in `options.webDir`.
 * A page error, a console.error or a breach of the content security policy makes it fail.
 */
export async function playIn(browser, story, options) {
  const webDir = options?.webDir ?? (await builtWebApp());
  const problems = [];
  const openDevice = (link, phoneOptions) => openBrowserDevice(browser, link, problems, phoneOptions);
  let world;
  let failure;
  try {
    world = await openWorld({ platform: 'web', root: ROOT, webDir, openDevice }, options);
    await story(world);
  } catch (error) {
    failure = error;
  }
  const reported = [...new Set(problems)];
  await world?.close();
  if (reported.length > 0) throw new Error(`The page reported:\n\n${reported.join('\n\n')}`, { cause: failure });
  if (failure) throw failure;
}

/** Plays a story in a Chromium of its own. */
export async function playInBrowser(story, options) {
  const browser = await launchChromium();
  await playIn(browser, story, options).finally(() => browser.close());
}
