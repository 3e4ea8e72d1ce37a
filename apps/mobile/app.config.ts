import type { ExpoConfig } from 'expo/config';

const googleMapsKey = process.env.GOOGLE_MAPS_API_KEY as string | undefined;

const config: ExpoConfig = {
  name: 'Cotiza',
  slug: 'cotiza',
  version: '1.0.0',
  scheme: 'cotiza',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  web: { bundler: 'metro', output: 'single', lang: 'es' },
  experiments: { baseUrl: '/app' },
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
};

export default config;
