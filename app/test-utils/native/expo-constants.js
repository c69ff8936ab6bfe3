import { phoneState } from '../phoneState';

const actual = jest.requireActual('expo-constants');

/** What app.config.js put in `extra` when this phone's app was built. */
const build = () => phoneState('build', () => ({ serverUrl: undefined, googleMaps: {}, crashReports: {} }));

module.exports = {
  ...actual,
  __esModule: true,
  default: {
    ...actual.default,
    get expoConfig() {
      return { version: require('../../package.json').version, extra: build() };
    },
  },
  build,
};
