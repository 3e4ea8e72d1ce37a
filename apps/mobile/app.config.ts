import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidStyles,
  withGradleProperties,
  type ConfigPlugin,
} from 'expo/config-plugins';

const { GOOGLE_MAPS_API_KEY, WEB_BASE_PATH } = process.env as Record<
  string,
  string | undefined
>;

const APP_ID = 'com.cotiza.negocios';
const BRAND_RED = '#e5383b';

// Motion is never asked for, but expo-location links it in, and the App Store then demands its text.
const PERMISSION_TEXTS = {
  es: {
    NSLocationWhenInUseUsageDescription:
      'Usamos tu ubicación para mostrarte las solicitudes cercanas y ubicar tu negocio en el mapa.',
    NSCameraUsageDescription:
      'Usamos la cámara para las fotos de una visita o de un problema que reportas.',
    NSPhotoLibraryUsageDescription:
      'Elige las fotos de una visita o de un problema que reportas.',
    NSMotionUsageDescription: 'Cotiza no usa tus datos de movimiento.',
  },
  en: {
    NSLocationWhenInUseUsageDescription:
      'We use your location to show requests near you and to place your business on the map.',
    NSCameraUsageDescription:
      'We use the camera for photos of a visit, or of a problem that you report.',
    NSPhotoLibraryUsageDescription:
      'Choose the photos of a visit, or of a problem that you report.',
    NSMotionUsageDescription: 'Cotiza does not use your motion data.',
  },
};

const config: ExpoConfig = {
  name: 'Cotiza',
  slug: 'cotiza',
  scheme: 'cotiza',
  orientation: 'portrait',
  icon: './assets/icon.png',
  locales: {
    es: { ios: PERMISSION_TEXTS.es },
    en: { ios: PERMISSION_TEXTS.en },
  },
  ios: {
    bundleIdentifier: APP_ID,
    userInterfaceStyle: 'light',
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: 'es', ...PERMISSION_TEXTS.es },
  },
  android: {
    package: APP_ID,
    // What the phone stores includes the session and customers' addresses.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: BRAND_RED,
    },
    // Expo's template and libraries ask for these, and nothing here uses them.
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'ACCESS_WIFI_STATE',
      // From androidx.biometric, under expo-secure-store.
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      // From androidx.work, under react-native-maps.
      'WAKE_LOCK',
      'RECEIVE_BOOT_COMPLETED',
      'FOREGROUND_SERVICE',
    ].map(name => `android.permission.${name}`),
  },
  web: {
    bundler: 'metro',
    output: 'single',
    lang: 'es',
    favicon: './assets/favicon.png',
  },
  plugins: [
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 240,
        backgroundColor: BRAND_RED,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
  ],
  // Set for the web build alone: Expo would put it in the path of a phone's fonts too.
  experiments: { baseUrl: WEB_BASE_PATH },
  extra: { hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY) },
};

/** AsyncStorage's own limit on Android is 6 MB, which a busy month of quotes would fill. */
const withLargerStorage: ConfigPlugin = app =>
  withGradleProperties(app, gradle => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradle.modResults = [
      ...gradle.modResults.filter(line => !('key' in line) || line.key !== key),
      { type: 'property', key, value: '50' },
    ];
    return gradle;
  });

/** Expo's theme follows Android's dark mode, which puts a pale caret in white fields and a dark window behind them. */
const withLightTheme: ConfigPlugin = app =>
  withAndroidStyles(app, styles => {
    const { assignStylesValue, getAppThemeGroup, getStyleParent } =
      AndroidConfig.Styles;
    const parent = getAppThemeGroup();
    for (const [name, value] of Object.entries({
      colorAccent: BRAND_RED,
      // Some phones invert a light app's colours unless told not to.
      'android:forceDarkAllowed': 'false',
    }))
      assignStylesValue(styles.modResults, { add: true, parent, name, value });
    const theme = getStyleParent(styles.modResults, parent);
    if (theme) theme.$.parent = 'Theme.AppCompat.Light.NoActionBar';
    return styles;
  });

export default withLightTheme(withLargerStorage(config));
