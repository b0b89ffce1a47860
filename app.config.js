const fs = require('node:fs');
const path = require('node:path');
const { ios: permissionTexts } = require('./assets/locales/en.json');
const { version } = require('./package.json');

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'org.wardwell.app';
const BRAND_COLOR = '#2563EB';
const LOCALES = ['en', 'es', 'hi'];

function findFile(fileName) {
  return fs.existsSync(path.join(__dirname, fileName)) ? `./${fileName}` : undefined;
}

const androidFirebaseFile = findFile('google-services.json');
const iosFirebaseFile = findFile('GoogleService-Info.plist');

// The Firebase plugins throw when their configuration file is absent.
const firebasePlugins =
  androidFirebaseFile || iosFirebaseFile
    ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
    : [];

module.exports = {
  name: 'Wardwell',
  slug: 'wardwell',
  version,
  scheme: 'hospitalissue',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: Object.fromEntries(LOCALES.map((locale) => [locale, `./assets/locales/${locale}.json`])),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: iosFirebaseFile,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: androidFirebaseFile,
    // Drafts and cached issues must not leave the device in a backup.
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    'expo-background-task',
    // React Native Firebase links only as dynamic frameworks.
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    [
      'expo-camera',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: LOCALES }],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: BRAND_COLOR, defaultChannel: 'updates' },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
    ...firebasePlugins,
  ],
};
