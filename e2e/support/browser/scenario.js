import { test } from 'node:test';

import { playInBrowser } from './world.js';

/** Declares a scenario for node:test and Chromium. Under Jest, '#scenario' is app/test-utils/driver/scenario.js. */
export function scenario(name, story, options) {
  test(name, { timeout: 300_000 }, () => playInBrowser(story, options));
}
