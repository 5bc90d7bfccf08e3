const untranspiledPackages = [
  '@?react-native',
  '@?expo',
  '@notifee',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
];

const sharedConfig = {
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/nativeModules.ts'],
  setupFilesAfterEnv: ['./test/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${untranspiledPackages.join('|')})`],
};

module.exports = {
  projects: [
    { ...sharedConfig, displayName: 'ios', preset: 'jest-expo' },
    {
      ...sharedConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/phoneEntry.test.tsx'],
    },
  ],
  // The first test of a file also pays for transforming React Native's lazily required modules.
  testTimeout: 60_000,
};
