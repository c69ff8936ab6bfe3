import { after, test } from 'node:test';

import { scenarioOf } from '../scenarioOf.js';
import { launchChromium } from './chromium.js';
import { playIn } from './world.js';

let launched;
after(async () => (await launched)?.close());

/** Declares a scenario for node:test and Chromium. Under Jest, '#scenario' is app/test-utils/driver/scenario.js. */
export const scenario = scenarioOf((name, story, options) => {
  test(name, { timeout: 300_000 }, async () => playIn(await (launched ??= launchChromium()), story, options));
});
