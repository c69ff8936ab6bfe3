const { existsSync } = require('node:fs');
const path = require('node:path');

const { env } = process;

const besideApp = (name) => (existsSync(path.join(module.path, name)) ? `./${name}` : undefined);

const firebaseFiles = {
  android: env.GOOGLE_SERVICES_JSON || besideApp('google-services.json'),
  ios: env.GOOGLE_SERVICES_PLIST || besideApp('GoogleService-Info.plist'),
};

const serverUrl = env.SERVER_URL?.trim().replace(/\/+$/, '') || undefined;
if (serverUrl && !(/^https?:\/\//.test(serverUrl) && URL.canParse(serverUrl))) {
  throw new Error(`SERVER_URL must be an address such as https://fleet.example.com, not "${serverUrl}".`);
}

const opensLinks = env.APP_LINKS === '1';
if (opensLinks && !serverUrl?.startsWith('https:')) throw new Error('APP_LINKS needs an https:// SERVER_URL.');

/** What an operator may choose for a build; all of it is optional. docs/phone-builds.md describes each. */
module.exports = {
  appId: env.APP_ID || 'app.driverprestart',
  buildNumber: env.BUILD_NUMBER || '1',
  serverUrl,
  allowsHttp: env.ALLOW_HTTP === '1' || Boolean(serverUrl?.startsWith('http:')),
  linkHost: opensLinks ? new URL(serverUrl).hostname : undefined,
  mapKeys: { android: env.GOOGLE_MAPS_ANDROID_KEY || undefined, ios: env.GOOGLE_MAPS_IOS_KEY || undefined },
  hasIosPush: env.IOS_PUSH === '1',
  firebaseFiles,
  hasFirebase: Boolean(firebaseFiles.android || firebaseFiles.ios),
};
