import { phoneState } from '../phoneState';

const actual = jest.requireActual('expo-constants');

/** What app.config.js put in `extra` when this phone's app was built. */
const build = () => phoneState('build', () => ({ serverUrl: undefined, googleMaps: {}, crashReports: {}, push: {} }));

const constants = Object.create(actual.default, { expoConfig: { get: () => ({ extra: build() }) } });

module.exports = { ...actual, __esModule: true, default: constants, build };
