import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = 'app.earspan';
const PRIMARY_COLOR = '#1967D2';

/** The required-reason APIs that React Native, AsyncStorage and the Expo modules link. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Earspan',
  slug: 'earspan',
  version,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR,
  icon: './assets/images/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(
        ([category, reasons]) => ({
          NSPrivacyAccessedAPIType: category,
          NSPrivacyAccessedAPITypeReasons: reasons,
        }),
      ),
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-foreground.png',
      monochromeImage: './assets/images/adaptive-monochrome.png',
      backgroundColor: PRIMARY_COLOR,
    },
    // VIBRATE is not blocked: expo-haptics implements impactAsync and notificationAsync with it.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-localization', { supportedLocales: ['en', 'ru'] }],
    [
      'expo-splash-screen',
      {
        // Android masks the splash image with a 192 dp circle.
        imageWidth: 176,
        image: './assets/images/splash-light.png',
        backgroundColor: '#F8F9FA',
        dark: { image: './assets/images/splash-dark.png', backgroundColor: '#202124' },
      },
    ],
    // The default of 6 MB holds about 30,000 attempts.
    ['./plugins/withAsyncStorageSize', { sizeInMegabytes: 64 }],
    './plugins/withFontScaleConfigChange',
  ],
};

export default config;
