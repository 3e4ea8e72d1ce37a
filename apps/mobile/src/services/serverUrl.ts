import Constants from 'expo-constants';

// In development the server runs on the computer that serves the bundle.
const developmentHost =
  Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

export const SERVER_URL =
  (process.env.EXPO_PUBLIC_API_URL as string | undefined) ??
  `http://${developmentHost}:3000`;
