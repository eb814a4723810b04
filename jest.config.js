// These directories import nothing from React Native, so one run under Node covers them.
const PLATFORM_INDEPENDENT = '/test/(domain|assets|store|theme|i18n|services/storage)/';
const SEPARATE_COMMANDS = '<rootDir>/test/(e2e|release)/';

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: [PLATFORM_INDEPENDENT, SEPARATE_COMMANDS],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/support/setupNativeModules.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupProperties.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testRegex: `${PLATFORM_INDEPENDENT}.*\\.test\\.ts$`,
      setupFilesAfterEnv: ['<rootDir>/test/support/setupProperties.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
