import { resolve } from 'node:path';

import { Platform } from 'react-native';

import { openWorld } from '../../../e2e/support/world';
import { openNativeDevice } from './device';

/** Declares a scenario for Jest, on the real App. In Chromium, '#scenario' is e2e/support/browser/scenario.js. */
export function scenario(name, story, options) {
  test(name, async () => {
    // The app runs on real timers and real HTTP, so React schedules its own work, as it does on a phone.
    global.IS_REACT_ACT_ENVIRONMENT = false;
    const root = resolve(__dirname, '../../..');
    const world = await openWorld({ platform: Platform.OS, root, openDevice: openNativeDevice }, options);
    try {
      await story(world);
    } finally {
      await world.close();
      global.IS_REACT_ACT_ENVIRONMENT = true;
    }
  });
}
