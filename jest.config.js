const modulePathIgnorePatterns = ['<rootDir>/.data/', '<rootDir>/android/', '<rootDir>/ios/'];

/** These packages ship ES modules, JSX or TypeScript, which Metro would compile. */
const UNCOMPILED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify',
];

module.exports = {
  testTimeout: 120_000,
  // Each screen test file leaves a copy of React Native in its worker's heap.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      modulePathIgnorePatterns,
    },
    {
      displayName: 'native',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.tsx'],
      modulePathIgnorePatterns,
      resolver: '<rootDir>/test/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/jest/setupScreenTests.js'],
      transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGE_PREFIXES.join('|')})`],
    },
  ],
};
