import type { ExpoConfig } from 'expo/config';

const APP_IDENTIFIER = 'app.pijom.reader';
const ICLOUD_CONTAINER = `iCloud.${APP_IDENTIFIER}`;

// Expo does not transpile this file's imports, so it repeats these values. A test compares them with the app's.
const LANGUAGES = ['en', 'ar', 'de', 'fr', 'it', 'nl'];
const COLORS = { icon: '#6B1F2A', light: '#FAF7F2', dark: '#191614' };

/** docs/releasing.md gives the reason for each. `npm run verify:bundles` fails if a library adds another. */
export const ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.WAKE_LOCK',
];

/** Libraries declare these for features that the app does not use. docs/releasing.md names each feature. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.WRITE_SETTINGS',
];

const APP_CONFIG: ExpoConfig = {
  name: 'Pijom',
  slug: 'pijom',
  scheme: 'pijom',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  // The app locks phones to portrait at run time, outside the Reader.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, `./locales/${language}/native.json`])),
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    supportsTablet: true,
    // iOS reports whether there is an iCloud account only to an app with iCloud Documents.
    entitlements: {
      'com.apple.developer.icloud-services': ['CloudDocuments'],
      'com.apple.developer.icloud-container-environment': 'Production',
      'com.apple.developer.icloud-container-identifiers': [ICLOUD_CONTAINER],
      'com.apple.developer.ubiquity-container-identifiers': [ICLOUD_CONTAINER],
    },
  },
  android: {
    package: APP_IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: COLORS.icon,
    },
    permissions: ANDROID_PERMISSIONS,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: [
    // An app built with Xcode 27 crashes at launch without UIKit's scene life cycle. Expo SDK 58 has it by default.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // By default, a release build opens the router's developer page on pijom://_sitemap.
    ['expo-router', { sitemap: false }],
    // The app mirrors its own layout, which lets the language change without a restart.
    ['expo-localization', { supportsRTL: false, supportedLocales: LANGUAGES }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 120,
        backgroundColor: COLORS.light,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: COLORS.dark },
      },
    ],
    './plugins/withBackupRules',
    ['./plugins/withDownloadService', { notificationIcon: './assets/images/notification-icon.png' }],
  ],
};

/** Expo CLI sets NODE_ENV to `production` whenever it bundles a release build. */
export default function getAppConfig(): ExpoConfig {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
  const isHttpsUrl = serverUrl.startsWith('https://') && URL.canParse(serverUrl);
  if (process.env.NODE_ENV === 'production' && !isHttpsUrl) {
    throw new Error(`A release build requires an https URL in EXPO_PUBLIC_SERVER_URL, received "${serverUrl}"`);
  }
  return APP_CONFIG;
}
