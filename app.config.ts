import type { ConfigContext, ExpoConfig } from 'expo/config';

import { version } from './package.json';

const ACCENT_COLOR = '#FFC94A';
const RINGTONE_FILES = [1, 2, 3, 4].map((id) => `./assets/sounds/ringtone_${id}.wav`);

// The App Store requires a purpose string for each API that a library links, even if it is never requested.
const MICROPHONE_PURPOSE = 'Pandawn never records sound and does not need your microphone.';
const PHOTO_LIBRARY_PURPOSE = 'Pandawn only adds the photos you choose to save. It never reads your library.';

const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_SETTINGS',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** Apple's reason codes for the APIs that React Native and the Expo libraries call on the app's own data. */
const REQUIRED_REASON_APIS = {
  NSPrivacyAccessedAPICategoryDiskSpace: 'E174.1',
  NSPrivacyAccessedAPICategoryFileTimestamp: 'C617.1',
  NSPrivacyAccessedAPICategorySystemBootTime: '35F9.1',
  NSPrivacyAccessedAPICategoryUserDefaults: 'CA92.1',
};

/** Extends app.json, which holds the identity that the dev entry point shares. */
export default function buildAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    version,
    platforms: ['ios', 'android'],
    icon: './assets/icons/icon.png',
    ios: {
      ...config.ios,
      config: { usesNonExemptEncryption: false },
      entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
      infoPlist: {
        NSAlarmKitUsageDescription: 'Pandawn sets alarms that wake you even in silent mode or a Focus.',
      },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        NSPrivacyCollectedDataTypes: [],
        NSPrivacyAccessedAPITypes: Object.entries(REQUIRED_REASON_APIS).map(([category, reason]) => ({
          NSPrivacyAccessedAPIType: category,
          NSPrivacyAccessedAPITypeReasons: [reason],
        })),
      },
    },
    android: {
      ...config.android,
      adaptiveIcon: {
        foregroundImage: './assets/icons/adaptive-foreground.png',
        monochromeImage: './assets/icons/adaptive-monochrome.png',
        backgroundColor: ACCENT_COLOR,
      },
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    experiments: { inlineModules: { watchedDirectories: ['modules/system-alarm/ios'] } },
    plugins: [
      './plugins/withDebugNetworkAccess.ts',
      './plugins/withWeakAlarmKit.ts',
      './plugins/withoutDataExtraction.ts',
      './plugins/withoutPush.ts',
      [
        'expo-audio',
        {
          microphonePermission: MICROPHONE_PURPOSE,
          recordAudioAndroid: false,
          enableBackgroundPlayback: false,
        },
      ],
      [
        'expo-build-properties',
        {
          // java.time, which resolves daylight-saving changes as JavaScript does, needs API 26.
          android: { minSdkVersion: 26 },
          // An app built with the iOS 27 SDK crashes at launch unless it uses the UIScene life cycle.
          ios: { enableSceneSupport: true },
        },
      ],
      [
        'expo-camera',
        {
          cameraPermission:
            'Pandawn looks for your face and V-sign to stop the alarm, then takes your wake-up photo. Nothing leaves your phone.',
          microphonePermission: MICROPHONE_PURPOSE,
          recordAudioAndroid: false,
          // Removes ML Kit, together with `expo.autolinking.android.buildFromSource` in package.json.
          barcodeScannerEnabled: false,
        },
      ],
      // The text is English only. Android would otherwise mirror the layout under a right-to-left language.
      ['expo-localization', { supportsRTL: false }],
      [
        'expo-media-library',
        {
          photosPermission: PHOTO_LIBRARY_PURPOSE,
          savePhotosPermission: 'Pandawn adds the wake-up photos and collages you choose to save.',
          granularPermissions: [],
        },
      ],
      [
        'expo-notifications',
        { icon: './assets/icons/notification.png', color: ACCENT_COLOR, sounds: RINGTONE_FILES },
      ],
      [
        'expo-splash-screen',
        {
          image: './assets/icons/splash.png',
          imageWidth: 180,
          backgroundColor: '#FBF5E9',
          dark: { image: './assets/icons/splash.png', backgroundColor: '#121212' },
        },
      ],
    ],
  };
}
