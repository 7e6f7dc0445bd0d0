import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';
import { version } from './package.json';

const DARK_BACKGROUND = '#050505';
const STORAGE_SIZE_PROPERTY = 'AsyncStorage_db_size_in_MB';

// A development build needs INTERNET to reach Metro.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

const config: ExpoConfig = {
  name: 'Tallymark',
  slug: 'tallymark',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.tallymark',
    buildNumber: '3',
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: 'app.tallymark',
    versionCode: 3,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: DARK_BACKGROUND,
    },
    blockedPermissions: [
      ...(isDevelopmentBuild ? [] : ['android.permission.INTERNET']),
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-asset',
    'expo-font',
    'expo-localization',
    // `NavigationBar.setStyle` requires this option.
    ['expo-navigation-bar', { enforceContrast: false }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: DARK_BACKGROUND },
    ],
  ],
};

/** Raises AsyncStorage's total size on Android from its default of 6 MB to 50 MB. */
export default withGradleProperties(config, (gradleConfig) => {
  gradleConfig.modResults = [
    ...gradleConfig.modResults.filter(
      (item) => item.type !== 'property' || item.key !== STORAGE_SIZE_PROPERTY,
    ),
    { type: 'property', key: STORAGE_SIZE_PROPERTY, value: '50' },
  ];
  return gradleConfig;
});
