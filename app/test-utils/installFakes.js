import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';

// Each file in native/ stands in for the module that it is named after, with __ for a slash.
const folder = join(__dirname, 'native');
for (const file of readdirSync(folder)) {
  jest.doMock(parse(file).name.replaceAll('__', '/'), () => jest.requireActual(join(folder, file)));
}

// A phone's FormData takes {uri, name, type} parts, which Node's would turn into text.
global.FormData = require('react-native/Libraries/Network/FormData').default;

// React reads the clock for every component, and the preset's is a mock that records each call.
performance.now = Date.now;

// React records a stack for each element until it has made 10,000 in a second, which is a third of a render's time.
const reactInternals = require('react').__CLIENT_INTERNALS_DO_NOT_USE_OR_WARN_USERS_THEY_CANNOT_UPGRADE;
Object.defineProperty(reactInternals, 'recentlyCreatedOwnerStacks', { get: () => Infinity, set() {} });

// Each export of React Native is a getter that calls Jest's slow `require`, at every use in every render.
const reactNative = require('react-native');
for (const [name, { get, configurable }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  let value;
  if (get && configurable) Object.defineProperty(reactNative, name, { get: () => (value ??= get()) });
}
