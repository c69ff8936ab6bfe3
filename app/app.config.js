const {
  allowsHttp,
  appId,
  buildNumber,
  firebaseFiles,
  hasFirebase,
  hasIosPush,
  linkHost,
  mapKeys,
  serverUrl,
} = require('./buildSettings');
const { version } = require('./package.json');

const ACCENT = '#0A5A5E';
const ICON_GROUND = '#0A4A4E';
const PAGE = { light: '#F3F5F6', dark: '#0A0D0E' };
const NOTIFICATION_ICON = './assets/notification-icon.png';

const WHY = {
  camera: 'Take photos of vehicle faults, and scan the QR code for your company’s server.',
  photos: 'Attach photos of a vehicle fault to your report.',
  location: 'Your company sees where the vehicle is while you are on a shift. Nothing is recorded between shifts.',
  backgroundLocation:
    'Keep recording your shift’s route while the phone is locked or another app is open. It stops when the shift ends.',
  localNetwork: 'Reach your company’s server when it is on the same network as this phone.',
  // The location library links Apple's motion API, and the App Store wants a sentence for every API that is linked.
  motion: 'Motion data is not used or recorded by this app.',
};

const byPlatform = (values) => ({ android: Boolean(values.android), ios: Boolean(values.ios) });

module.exports = {
  name: 'Pre-Start',
  slug: 'driver-prestart',
  version,
  scheme: 'prestart',
  platforms: ['ios', 'android', 'web'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    associatedDomains: linkHost && [`applinks:${linkHost}`],
    supportsTablet: true,
    googleServicesFile: firebaseFiles.ios,
    entitlements: hasIosPush ? { 'com.apple.developer.usernotifications.time-sensitive': true } : {},
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocalNetworkUsageDescription: WHY.localNetwork },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    googleServicesFile: firebaseFiles.android,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: ICON_GROUND },
    intentFilters: linkHost && [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: [{ scheme: 'https', host: linkHost, pathPrefix: '/app/' }],
      },
    ],
    // Queued records and routes belong to this phone, not to whichever phone restores its backup.
    allowBackup: false,
    // The task manager schedules persisted jobs, which Android refuses without this.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  experiments: { baseUrl: '/app' },
  plugins: [
    './plugins/withConnectionPing',
    './plugins/withoutIosBackup',
    ...(hasIosPush ? [] : ['./plugins/withoutIosPush']),
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: PAGE.light,
        dark: { image: './assets/splash-icon.png', backgroundColor: PAGE.dark },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: WHY.location,
        locationAlwaysPermission: WHY.backgroundLocation,
        locationAlwaysAndWhenInUsePermission: WHY.backgroundLocation,
        motionUsagePermission: WHY.motion,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    ['expo-image-picker', { photosPermission: WHY.photos, cameraPermission: WHY.camera, microphonePermission: false }],
    ['expo-camera', { cameraPermission: WHY.camera, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: ACCENT, defaultChannel: 'faults' }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: mapKeys.android, iosGoogleMapsApiKey: mapKeys.ios }],
    [
      'expo-build-properties',
      {
        android: { usesCleartextTraffic: allowsHttp },
        ios: {
          // Built with Xcode 27, an app with no scene life cycle crashes at launch.
          enableSceneSupport: true,
          ...(hasFirebase && { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] }),
        },
      },
    ],
    '@react-native-community/datetimepicker',
    'expo-background-task',
    'expo-font',
    'expo-image',
    'expo-localization',
    'expo-sqlite',
    // Static frameworks, which Google's map needs, can't be mixed with Firebase's Swift packages.
    ...(hasFirebase
      ? [['@react-native-firebase/app', { ios: { disableSPM: true } }], '@react-native-firebase/crashlytics']
      : []),
  ],
  extra: {
    serverUrl,
    googleMaps: byPlatform(mapKeys),
    crashReports: byPlatform(firebaseFiles),
    push: byPlatform({ android: firebaseFiles.android, ios: hasIosPush }),
  },
};
