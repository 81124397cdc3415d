import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Ribbonbook',
  slug: 'ribbonbook',
  scheme: 'ribbonbook',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.ribbonbook', supportsTablet: true },
  android: { package: 'app.ribbonbook', allowBackup: false },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [['expo-router', { asyncRoutes: false }]],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
