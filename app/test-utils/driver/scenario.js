import { resolve } from 'node:path';

import { Platform } from 'react-native';

import { openNativeDevice } from './device';
import { scenarioOf } from '../../../e2e/support/scenarioOf';
import { openWorld } from '../../../e2e/support/world';

/**
 * The app runs on real timers and real HTTP, as it does on a phone, so its updates come outside act(). Testing Library
 * turns the warning about that back on during each tap, when an answer may happen to arrive.
 */
function letReactScheduleItself() {
  global.IS_REACT_ACT_ENVIRONMENT = false;
  const report = console.error;
  console.error = (message, ...rest) => /not wrapped in act/.test(message) || report(message, ...rest);
}

/** Declares a scenario for Jest, on the real App. In Chromium, '#scenario' is e2e/support/browser/scenario.js. */
export const scenario = scenarioOf((name, story, options) => {
  test(name, async () => {
    letReactScheduleItself();
    jest.clearAllMocks();
    const root = resolve(__dirname, '../../..');
    const world = await openWorld({ platform: Platform.OS, root, openDevice: openNativeDevice }, options);
    try {
      await story(world);
    } finally {
      await world.close();
    }
  });
});
