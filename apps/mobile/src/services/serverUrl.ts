import Constants from 'expo-constants';

const address = process.env.EXPO_PUBLIC_API_URL;

// Expo Go knows the computer that serves the bundle, and so the server. Any other build needs the address.
const developmentHost =
  Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const developmentPort = process.env.EXPO_PUBLIC_API_PORT ?? 3000;

/** A release build always has an https address: metro.config.js refuses to make one without. */
export const SERVER_URL = address
  ? address.replace(/\/+$/, '')
  : `http://${developmentHost}:${developmentPort}`;
