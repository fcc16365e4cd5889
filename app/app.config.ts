import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.notesort';
const PAPER = { light: '#F0F3EC', dark: '#111613' };

const config: ExpoConfig = {
  name: 'Notesort',
  slug: 'notesort',
  scheme: 'notesort',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    blockedPermissions: ['android.permission.READ_EXTERNAL_STORAGE'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#18211B',
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-sqlite',
    [
      'expo-image-picker',
      {
        cameraPermission: 'Notesort uses the camera when you take a photo for a note.',
        photosPermission: 'Notesort reads only the photos that you choose for a note.',
        microphonePermission: false,
      },
    ],
    './plugins/with-only-local-reminders.ts',
    ['expo-notifications', { icon: './assets/monochrome-icon.png', color: '#C23F2C' }],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Notesort shows your events beside your notes. It never changes or keeps them.',
        remindersPermission: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: PAPER.light,
        dark: { backgroundColor: PAPER.dark },
      },
    ],
  ],
};

export default config;
