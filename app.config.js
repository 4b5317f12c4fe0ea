const { readdirSync } = require('node:fs');
const path = require('node:path');

const { version } = require('./package.json');
const { colors } = require('./src/styles/tokens');

const APPLICATION_ID = 'app.bleibe';
const PROMPT_DIRECTORY = path.join(__dirname, 'assets/permissionPrompts');

const promptsByLanguage = Object.fromEntries(
  readdirSync(PROMPT_DIRECTORY).map((fileName) => [
    path.basename(fileName, '.json'),
    require(path.join(PROMPT_DIRECTORY, fileName)),
  ]),
);

module.exports = {
  name: 'Bleibe',
  slug: 'bleibe',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    Object.entries(promptsByLanguage).map(([language, ios]) => [language, { ios }]),
  ),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // The permission plugins below keep these texts instead of their generic ones.
    infoPlist: { ...promptsByLanguage.en },
  },
  android: {
    package: APPLICATION_ID,
    // The offline cache holds the applicant's income and letters.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: colors.brand,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      // The system's event form needs neither.
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
    ],
  },
  plugins: [
    [
      'expo-calendar',
      { writeOnlyAccess: true, writeOnlyCalendarPermission: false, remindersPermission: false },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    // The app sets the direction on its views. `I18nManager` must not follow the phone's language.
    ['expo-localization', { supportedLocales: Object.keys(promptsByLanguage), supportsRTL: false }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 112, backgroundColor: colors.brand },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
  ],
  extra: { apiUrl: process.env.API_URL },
};
