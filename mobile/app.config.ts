// Expo compiles only this file, so tsx compiles the TypeScript that it imports.
import 'tsx/cjs';
import { existsSync } from 'node:fs';
import { LANGUAGES } from '@hitohi/core/enums';
import { BRAND, COLOURS } from '@hitohi/core/theme';
import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';
import { PERMISSION_TEXTS } from './release/permissionTexts';
import { readBuildSettings } from './release/settings';
import { NOTICE_CHANNEL } from './src/device/native/channels';

// `expo export` reads this file before it has loaded `.env`.
const envFile = `${__dirname}/.env`;
if (existsSync(envFile)) process.loadEnvFile(envFile);

const settings = readBuildSettings(process.env);

/** The stores want a number that grows with each upload: 1.2.3 gives 1002003. */
const buildNumber = version.split('.').reduce((sum, part) => sum * 1000 + Number(part), 0);

const config: ExpoConfig = {
  name: 'Hitohi',
  slug: 'hitohi',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: { ios: PERMISSION_TEXTS.en }, ja: { ios: PERMISSION_TEXTS.ja } },
  extra: { apiUrl: settings.apiUrl },
  ios: {
    bundleIdentifier: settings.appId,
    buildNumber: String(buildNumber),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: !settings.release,
      },
    },
  },
  android: {
    package: settings.appId,
    versionCode: buildNumber,
    googleServicesFile: settings.googleServicesFile ?? undefined,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: BRAND.sky,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
    },
    // Expo's template and expo-file-system ask for these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: settings.androidMapsKey,
        iosGoogleMapsApiKey: settings.iosMapsKey,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
        motionUsagePermission: PERMISSION_TEXTS.en.NSMotionUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: BRAND.sky,
        defaultChannel: NOTICE_CHANNEL.id,
        mode: settings.release ? 'production' : 'development',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: [...LANGUAGES] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 96,
        backgroundColor: COLOURS.light.page,
        dark: { backgroundColor: COLOURS.dark.page },
      },
    ],
  ],
};

export default config;
