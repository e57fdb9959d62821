import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withEntitlementsPlist,
} from 'expo/config-plugins';

// A development build has an id of its own, so that it installs beside the released app.
const isDevelopment = process.env.APP_VARIANT === 'development';
const appId = isDevelopment ? 'app.feenote.mobile.dev' : 'app.feenote.mobile';

// The address is fixed when the app is built, so no release can hold one that is not HTTPS.
const apiUrl = process.env.API_URL;
if (apiUrl && !isDevelopment && !/^https:\/\//i.test(apiUrl)) {
  throw new Error(`API_URL must start with https://, but it is ${apiUrl}`);
}

const config: ExpoConfig = {
  name: isDevelopment ? 'Feenote Dev' : 'Feenote',
  slug: 'feenote',
  version: '0.3.1',
  scheme: 'feenote',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    infoPlist: {
      NSAppTransportSecurity: {
        NSAllowsArbitraryLoads: false,
        NSAllowsLocalNetworking: isDevelopment,
      },
    },
  },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: '#1C56BE' },
    // A backup would bring the encrypted store back without its key.
    allowBackup: false,
    // Without it, Android may hold a reminder back to save power.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Expo's template asks to draw over other apps.
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-localization',
    '@react-native-community/datetimepicker',
    [
      'expo-calendar',
      {
        calendarPermission:
          'Feenote adds the events that you choose to your calendar, and keeps them up to date.',
        remindersPermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/icon-notification.png', color: '#1C56BE' }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Feenote uses the camera to photograph receipts for your expenses.',
        photosPermission: 'Feenote attaches the photos that you choose to your expenses.',
        microphonePermission: false,
      },
    ],
    // Its rules keep all files out of a transfer to a new phone, which ignores `allowBackup`.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: '#F4F6F9',
        dark: { image: './assets/splash.png', backgroundColor: '#080C16' },
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { apiUrl },
};

const withCleartextRule: ConfigPlugin = (app) =>
  withAndroidManifest(app, (android) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(android.modResults);
    application.$['android:usesCleartextTraffic'] = isDevelopment ? 'true' : 'false';
    return android;
  });

// Reminders are local, but their library also claims the right to receive push messages.
const withoutPush: ConfigPlugin = (app) =>
  withEntitlementsPlist(app, (ios) => {
    delete ios.modResults['aps-environment'];
    return ios;
  });

export default withoutPush(withCleartextRule(config));
