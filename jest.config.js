const modulePathIgnorePatterns = ['<rootDir>/.data/', '<rootDir>/android/', '<rootDir>/ios/'];

module.exports = {
  testTimeout: 60_000,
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
    },
  ],
};
