const BACKGROUND_COLOR = '#211D1D';
const ACCENT_COLOR = '#FFB267';
const APPLICATION_ID = 'app.inglenook.mobile';
// The stores refuse an upload that repeats a build number.
const BUILD_NUMBER = 1;

// Checked here so that a build without the address fails, not the installed app.
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!/^https?:\/\/\S+$/.test(serverUrl)) {
  throw new Error(`EXPO_PUBLIC_SERVER_URL must be an HTTP or HTTPS URL, received ${serverUrl}`);
}

// Passkeys need HTTPS, so a build for a development server declares no associated domain.
const { protocol, hostname } = new URL(serverUrl);
const associatedDomains = protocol === 'https:' ? [`webcredentials:${hostname}`] : undefined;

module.exports = {
  name: 'Inglenook',
  slug: 'inglenook',
  scheme: 'inglenook',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: ACCENT_COLOR,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    associatedDomains,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // The cache shows when a home is empty, so it stays out of cloud backups.
    allowBackup: false,
    // Declared by notifee or by Expo's template, and unused.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
  },
  plugins: [
    './plugins/withAccentColor',
    './plugins/withNotificationIcon',
    '@react-native-vector-icons/material-design-icons',
    // react-native-passkeys queries Face ID, for which iOS requires a usage description.
    ['expo-secure-store', { faceIDPermission: 'Face ID signs you in with your passkey.' }],
    // A right-to-left layout would mirror the dial's thumb and the axis labels, but not their SVG.
    ['expo-localization', { supportedLocales: ['en', 'fr'], supportsRTL: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 180, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-build-properties',
      {
        // An app built with Xcode 27 must use the scene lifecycle, which is opt-in in Expo SDK 57.
        ios: { enableSceneSupport: true },
        // notifee has no config plugin and ships its Android library in a local Maven repository.
        android: { extraMavenRepos: ['../../../node_modules/@notifee/react-native/android/libs'] },
      },
    ],
  ],
};
