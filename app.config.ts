// Lets this file, and the plugins, import other TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import english from './locales/en/native.json';
import { LANGUAGES } from './locales/languages';
import { palettes } from './theme/colors';

const APP_ID = 'app.ribbonbook';

/** What a development build needs to reach Metro and show its overlay. */
const DEVELOPMENT_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const cameraAccess = {
  cameraPermission: english.ios.NSCameraUsageDescription,
  microphonePermission: false,
};

const splashIn = (appearance: keyof typeof palettes) => ({
  image: `./assets/splash-${appearance}.png`,
  backgroundColor: palettes[appearance].page,
});

const config: ExpoConfig = {
  name: 'Ribbonbook',
  slug: 'ribbonbook',
  scheme: 'ribbonbook',
  icon: './assets/icon.png',
  primaryColor: palettes.light.primary,
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(LANGUAGES.map((tag) => [tag, `./locales/${tag}/native.json`])),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: palettes.light.primary,
    },
    // Where the user has not granted it, a reminder still comes, but may be late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      ...DEVELOPMENT_PERMISSIONS,
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { asyncRoutes: false, sitemap: false }],
    ['expo-camera', { ...cameraAccess, recordAudioAndroid: false, barcodeScannerEnabled: false }],
    [
      'expo-image-picker',
      { ...cameraAccess, photosPermission: english.ios.NSPhotoLibraryUsageDescription },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES, supportsRTL: false }],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: palettes.light.primary,
        enableRemoteNotifications: false,
      },
    ],
    ['expo-splash-screen', { ...splashIn('light'), dark: splashIn('dark'), imageWidth: 160 }],
    ['./plugins/withDatabaseLimit', { megabytes: 512 }],
    ['./plugins/withDevelopmentPermissions', DEVELOPMENT_PERMISSIONS],
    './plugins/withoutAndroidBackup',
    './plugins/withoutGoogleScanners',
    './plugins/withoutIosBackup',
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
