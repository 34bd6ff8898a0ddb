const BACKGROUND_COLOR = '#0A0F1E';
const APPLICATION_ID = 'com.levelkick.app';

// A development build loads its JavaScript from Metro, so it alone keeps the network permission.
const isDevelopmentBuild = process.env.LEVELKICK_DEVELOPMENT_BUILD === '1';

// `eas init` prints this id, but cannot write it into a JavaScript config. Put it here.
const EAS_PROJECT_ID = undefined;

const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];
const NETWORK_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
];

/** The system APIs that React Native, Expo and AsyncStorage call, with Apple's reason codes. */
const ACCESSED_API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

export default {
  name: 'Levelkick',
  slug: 'levelkick',
  version: '1.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  experiments: { reactCompiler: true },
  extra: { eas: { projectId: EAS_PROJECT_ID } },
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      RCTAsyncStorageExcludeFromBackup: true,
      // "Save Image" in the share sheet needs this entry.
      NSPhotoLibraryAddUsageDescription: 'Saves the image of your teams to your photos.',
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([name, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${name}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: [...UNUSED_PERMISSIONS, ...(isDevelopmentBuild ? [] : NETWORK_PERMISSIONS)],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  plugins: [
    // An app that Xcode 27 builds without the scene life cycle crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // Android picks the bar's style before userInterfaceStyle applies. 'light' is the buttons' color.
    ['expo-navigation-bar', { style: 'light', enforceContrast: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 180, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};
