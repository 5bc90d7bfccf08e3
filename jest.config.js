const untranspiledPackages = [
  '@?react-native',
  '@?expo',
  '@notifee',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/nativeModules.ts'],
  setupFilesAfterEnv: ['./test/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
  // The first test of a file also pays for transforming React Native's lazily required modules.
  testTimeout: 60_000,
};
