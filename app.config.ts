// Lets this file import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { PURPOSE_STRINGS } from './plugins/purposeStrings';
import { readBuildSettings } from './plugins/readBuildSettings';
import { withAndroidAuto } from './plugins/withAndroidAuto';
import { withBackgroundModes } from './plugins/withBackgroundModes';
import { withCarPlay } from './plugins/withCarPlay';
import { withMapKit } from './plugins/withMapKit';
import { withStorageSize } from './plugins/withStorageSize';
import { COLORS } from './src/theme/colors';
import { LANGUAGES } from './src/types/settings';

const APPLICATION_ID = 'app.roadcue';
const NOTIFICATION_ICON = './assets/images/notification-icon.png';

const settings = readBuildSettings(process.env);

/** Google returns to the app through a URL scheme that is the reversed iOS client id. */
const googleSchemes = settings.googleIosClientId
  ? [settings.googleIosClientId.split('.').reverse().join('.')]
  : [];

let config: ExpoConfig = {
  name: 'Roadcue',
  slug: 'roadcue',
  scheme: 'roadcue',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: { en: { ios: PURPOSE_STRINGS.en }, ru: { ios: PURPOSE_STRINGS.ru } },
  experiments: { typedRoutes: true },
  extra: settings,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    scheme: googleSchemes,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    infoPlist: { ...PURPOSE_STRINGS.en },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy saved places and the last position off the phone.
    allowBackup: false,
    adaptiveIcon: {
      backgroundImage: './assets/images/adaptive-icon-background.png',
      foregroundImage: './assets/images/adaptive-icon-foreground.png',
      monochromeImage: './assets/images/adaptive-icon-foreground.png',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-router',
    [
      'expo-audio',
      // Background playback here means a media player service, which alerts do not use.
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-build-properties',
      {
        android: {
          // MapKit's minimum.
          minSdkVersion: 26,
          // The car library looks its classes up by name.
          extraProguardRules:
            '-keep class com.margelo.nitro.swe.iternio.reactnativeautoplay.** { *; }',
        },
      },
    ],
    ['expo-localization', { supportedLocales: [...LANGUAGES] }],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: NOTIFICATION_ICON,
        color: COLORS.light.brand,
        sounds: ['./assets/sounds/alert.wav'],
        enableRemoteNotifications: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 160,
        backgroundColor: COLORS.light.background,
        dark: { backgroundColor: COLORS.dark.background },
      },
    ],
  ],
};

// Plugins that are applied here edit the native files after those in `config.plugins`.
config = withAndroidAuto(config);
config = withBackgroundModes(config, ['audio', 'location']);
config = withCarPlay(config);
config = withMapKit(config);
config = withStorageSize(config, { sizeMb: 128 });

export default config;
