import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';
import { promisify } from 'node:util';

const ROOT = join(import.meta.dirname, '..');
const CONFIG = ['package.json', 'app.config.js', 'buildSettings.js', 'react-native.config.js', 'assets', 'plugins'];
const BUILD_SETTING = /^(GOOGLE_|SERVER_URL$|ALLOW_HTTP$|APP_ID$|APP_LINKS$|BUILD_NUMBER$|IOS_PUSH$)/;

/** Generates the native projects in a scratch copy of the app's configuration, with only these settings and files. */
function prebuilt(settings = {}, files = {}) {
  const project = {};
  let dir;

  before(async () => {
    dir = await mkdtemp(join(tmpdir(), 'prestart-prebuild-'));
    for (const name of CONFIG) await cp(join(ROOT, 'app', name), join(dir, name), { recursive: true });
    for (const [name, text] of Object.entries(files)) await writeFile(join(dir, name), text);
    await symlink(join(ROOT, 'node_modules'), join(dir, 'node_modules'));

    const inherited = Object.entries(process.env).filter(([name]) => !BUILD_SETTING.test(name));
    const env = { ...Object.fromEntries(inherited), CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
    const run = async (bin, ...args) =>
      (await promisify(execFile)(join(ROOT, 'node_modules/.bin', bin), args, { cwd: dir, env })).stdout;
    const read = (path) => readFile(join(dir, path), 'utf8');

    await run('expo', 'prebuild', '--no-install');
    project.manifest = await read('android/app/src/main/AndroidManifest.xml');
    project.gradle = await read('android/app/build.gradle');
    project.application = await read('android/app/src/main/java/app/driverprestart/MainApplication.kt');
    project.delegate = await read('ios/PreStart/AppDelegate.swift');
    project.plist = await read('ios/PreStart/Info.plist');
    project.entitlements = await read('ios/PreStart/PreStart.entitlements');
    project.extra = JSON.parse(await run('expo', 'config', '--type', 'public', '--json')).extra;
    const linking = await run('expo-modules-autolinking', 'react-native-config', '--platform', 'android', '--json');
    project.linked = Object.keys(JSON.parse(linking).dependencies);
  });

  after(() => rm(dir, { recursive: true, force: true }));
  return project;
}

/** A blocked permission is listed too, marked for removal from every library's manifest. */
const permissions = (manifest, { blocked }) =>
  [...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g)]
    .filter(([, , rest]) => rest.includes('tools:node="remove"') === blocked)
    .map(([, name]) => name);

describe('a phone build with no keys', () => {
  const project = prebuilt();

  it('may track in the background on Android', () => {
    const asked = permissions(project.manifest, { blocked: false });
    const needed = ['ACCESS_FINE_LOCATION', 'ACCESS_BACKGROUND_LOCATION', 'FOREGROUND_SERVICE_LOCATION'];
    for (const name of [...needed, 'RECEIVE_BOOT_COMPLETED', 'CAMERA']) assert.ok(asked.includes(name), name);
  });

  it('may track in the background on iOS, and says why', () => {
    assert.match(project.plist.match(/UIBackgroundModes<\/key>(.*?)<\/array>/s)[1], /<string>location<\/string>/);
    assert.match(project.plist, /NSLocationAlwaysAndWhenInUseUsageDescription<\/key>\s*<string>[^<]*shift/);
    assert.doesNotMatch(project.plist, /Allow \$\(PRODUCT_NAME\)/);
  });

  it('never asks for the microphone', () => {
    assert.ok(!permissions(project.manifest, { blocked: false }).includes('RECORD_AUDIO'));
    assert.ok(permissions(project.manifest, { blocked: true }).includes('RECORD_AUDIO'));
    assert.doesNotMatch(project.plist, /NSMicrophoneUsageDescription/);
  });

  it('leaves out Firebase and Google’s map, and tells the app so', () => {
    const neither = { android: false, ios: false };
    assert.deepEqual(project.extra, { googleMaps: neither, crashReports: neither, push: neither });
    assert.ok(project.linked.includes('react-native-svg'));
    assert.ok(!project.linked.some((name) => name.includes('firebase')));
    assert.doesNotMatch(project.manifest, /geo\.API_KEY/);
  });

  it('opens prestart:// links, and claims no web address', () => {
    assert.match(project.manifest, /android:scheme="prestart"/);
    assert.match(project.plist, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>prestart</);
    assert.doesNotMatch(project.manifest, /autoVerify/);
    assert.doesNotMatch(project.entitlements, /applinks/);
  });

  it('starts from a scene on iOS, as Xcode 27 requires', () => {
    assert.match(project.plist, /UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/);
    assert.match(project.delegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
    assert.doesNotMatch(project.delegate, /startReactNative/);
  });

  it('pings its connections on Android, from before React Native loads', () => {
    assert.match(project.application, /setOkHttpClientFactory \{.*pingInterval\(15, .*loadReactNative\(this\)/s);
  });

  it('keeps the queue and routes out of both platforms’ backups', () => {
    assert.match(project.manifest, /allowBackup="false"/);
    assert.match(project.delegate, /didFinishLaunching.*\.documentDirectory.*isExcludedFromBackup = true/s);
  });

  it('needs no capability to be signed for iOS', () => {
    assert.doesNotMatch(project.entitlements, /<key>/);
  });

  it('refuses plain HTTP on Android', () => {
    assert.match(project.manifest, /usesCleartextTraffic="false"/);
  });
});

describe('a phone build with keys, Firebase files and a server on the local network', () => {
  const project = prebuilt(
    {
      GOOGLE_MAPS_ANDROID_KEY: 'android-key',
      GOOGLE_MAPS_IOS_KEY: 'ios-key',
      SERVER_URL: 'http://fleet.local:4000/',
      IOS_PUSH: '1',
    },
    { 'google-services.json': '{}', 'GoogleService-Info.plist': '<plist version="1.0"><dict/></plist>' },
  );

  it('gives each platform its map key', () => {
    assert.match(project.manifest, /geo\.API_KEY" android:value="android-key"/);
    assert.match(project.plist, /GMSApiKey<\/key>\s*<string>ios-key/);
  });

  it('still starts Firebase and Google’s map on iOS, once the scene has taken over the launch', () => {
    assert.match(project.delegate, /FirebaseApp\.configure\(\)/);
    assert.match(project.delegate, /GMSServices\.provideAPIKey\("ios-key"\)/);
    assert.doesNotMatch(project.delegate, /startReactNative/);
  });

  it('takes pushes: on the Faults channel unless told otherwise, and through an iPhone’s Focus', () => {
    assert.match(project.manifest, /default_notification_channel_id" android:value="faults"/);
    assert.match(project.entitlements, /aps-environment/);
    assert.match(project.entitlements, /usernotifications\.time-sensitive<\/key>\s*<true\/>/);
  });

  it('links Crashlytics', () => {
    assert.ok(project.linked.includes('@react-native-firebase/crashlytics'));
    assert.match(project.gradle, /com\.google\.firebase\.crashlytics/);
  });

  it('allows plain HTTP, and tells the app what it has', () => {
    const both = { android: true, ios: true };
    assert.match(project.manifest, /usesCleartextTraffic="true"/);
    assert.deepEqual(project.extra, {
      serverUrl: 'http://fleet.local:4000',
      googleMaps: both,
      crashReports: both,
      push: both,
    });
  });
});

describe('a phone build that opens its server’s links', () => {
  const project = prebuilt({ SERVER_URL: 'https://fleet.example.com', APP_LINKS: '1' });

  it('claims the web app’s addresses on both platforms', () => {
    assert.match(project.manifest, /android:host="fleet\.example\.com" android:pathPrefix="\/app\/"/);
    assert.match(project.entitlements, /applinks:fleet\.example\.com/);
  });
});
