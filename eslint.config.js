const reactNativeConfig = require('@react-native/eslint-config/flat');

module.exports = [
  { ignores: ['android/', 'ios/', 'dist/', 'src/api/', 'server/.venv/', 'playwright-report/'] },
  ...reactNativeConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['src/**/*.ts', 'src/**/*.tsx'],
    ignores: ['**/*.test.ts', '**/*.test.tsx'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['**/dev/**', '**/test/**'] }],
      // These exist in the browser preview and in Jest, but not on a phone.
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', '__DEV__'],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(property => ({
          object: 'Intl',
          property,
        })),
        { property: 'formatToParts' },
      ],
    },
  },
  {
    // The scripts of the server's web pages; tsc checks their globals against the DOM types.
    files: ['server/**/static/**/*.js'],
    rules: { 'no-undef': 'off' },
  },
];
