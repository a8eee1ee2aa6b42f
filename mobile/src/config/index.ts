import Constants from 'expo-constants';
import { Platform } from 'react-native';

function defaultServerUrl(): string {
  if (Platform.OS === 'web') return window.location.origin;
  // A development build finds the demo on the computer that serves its code.
  const computer = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return `http://${computer}:4000`;
}

export const SERVER_URL: string = process.env.EXPO_PUBLIC_SERVER_URL || defaultServerUrl();
export const BUGSNAG_KEY: string | undefined = process.env.EXPO_PUBLIC_BUGSNAG_KEY;
