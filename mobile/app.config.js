const { version } = require('../package.json');

const APP_ID = 'ba.kvadrat.app';

module.exports = {
  name: 'Kvadrat',
  slug: 'kvadrat',
  scheme: 'kvadrat',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: { package: APP_ID },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    'expo-router',
    'expo-secure-store',
    'expo-localization',
    // notifee ships its Android library inside its package.
    [
      'expo-build-properties',
      {
        android: { extraMavenRepos: ['../../../node_modules/@notifee/react-native/android/libs'] },
      },
    ],
    ['expo-splash-screen', { image: './assets/icon.png', imageWidth: 96 }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Kvadrat koristi fotografije koje odaberete za svoj oglas.',
        cameraPermission: 'Kvadrat koristi kameru da fotografišete svoju nekretninu.',
      },
    ],
    [
      'expo-location',
      { locationWhenInUsePermission: 'Kvadrat koristi vašu lokaciju da je pokaže na karti.' },
    ],
  ],
};
