const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@notifee',
  '@reduxjs/toolkit',
  'react-redux',
  'immer',
];

const sharedConfig = {
  testEnvironment: '<rootDir>/tests/support/timeZoneEnvironment.js',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(dev|tests)/(.*)$': '<rootDir>/$1/$2',
  },
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

/** Screen tests (`.test.tsx`) and adapter tests run once under each platform's preset. */
function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/services/**/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpPlatform.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/services/'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/setUpFastCheck.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
