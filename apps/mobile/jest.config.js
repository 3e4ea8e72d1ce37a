const TRANSFORMED = [
  'expo',
  '@expo',
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'immer',
  'standard-navigation',
];

function project(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [, babelOptions] = transform['\\.[jt]sx?$'];
  return {
    preset: `jest-expo/${platform}`,
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { ...babelOptions, presets: ['babel-preset-expo'] },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED.join('|')})`],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/standIns.js'],
  };
}

// There is no phone for Expo's fetch to call, so Node's stays in place.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/__tests__/support/startServer.mjs',
  globalTeardown: '<rootDir>/__tests__/support/stopServer.mjs',
  testTimeout: 180_000,
  maxWorkers: 2,
};
