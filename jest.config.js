const ES_MODULE_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'react-error-boundary',
  'immer',
  'standard-navigation',
  'lucide-react-native',
  'expo[^/]*',
];

const cacheDirectory = '<rootDir>/node_modules/.cache/jest';

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'core',
      cacheDirectory,
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/(corpus|browser)/'],
    },
    {
      displayName: 'ui',
      cacheDirectory,
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setupUi.js'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`],
    },
    {
      displayName: 'corpus',
      cacheDirectory,
      testMatch: ['<rootDir>/__tests__/corpus/**/*.test.ts'],
    },
    {
      displayName: 'browser',
      cacheDirectory,
      testMatch: ['<rootDir>/__tests__/browser/**/*.test.ts'],
    },
  ],
};
