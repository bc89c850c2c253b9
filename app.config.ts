import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'qa.reminderstoolbox.app';
const FONT_DIRECTORY = './node_modules/@expo-google-fonts/ibm-plex-sans-arabic';
const FONT_DEFINITIONS = [
  { weight: 400, path: `${FONT_DIRECTORY}/400Regular/IBMPlexSansArabic_400Regular.ttf` },
  { weight: 500, path: `${FONT_DIRECTORY}/500Medium/IBMPlexSansArabic_500Medium.ttf` },
  { weight: 600, path: `${FONT_DIRECTORY}/600SemiBold/IBMPlexSansArabic_600SemiBold.ttf` },
];

const config: ExpoConfig = {
  name: 'Reminders Toolbox',
  slug: 'reminders-toolbox',
  scheme: 'reminders-toolbox',
  version: '0.1.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon-foreground.png',
      backgroundImage: './assets/adaptive-icon-background.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
    },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: { CFBundleLocalizations: ['en', 'ar'] },
  },
  locales: { en: './assets/locales/en.json', ar: './assets/locales/ar.json' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-build-properties', { android: { minSdkVersion: 30 } }],
    [
      'expo-font',
      {
        android: {
          fonts: [{ fontFamily: 'IBM Plex Sans Arabic', fontDefinitions: FONT_DEFINITIONS }],
        },
        ios: { fonts: FONT_DEFINITIONS.map(({ path }) => path) },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 160,
        backgroundColor: '#F6F1E9',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#141011' },
      },
    ],
    './plugins/with-delivery.ts',
    './plugins/with-tones.ts',
    './plugins/with-widget.ts',
    './plugins/with-privacy.ts',
    './plugins/with-backend-url.ts',
    './plugins/with-codes.ts',
    './plugins/with-files.ts',
    './plugins/with-installed-apps.ts',
  ],
};

export default config;
