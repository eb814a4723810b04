// These directories import nothing from React Native, so one run under Node covers them.
const PLATFORM_INDEPENDENT = '<rootDir>/test/(domain|assets|store|services/storage)/';
const SEPARATE_COMMANDS = '<rootDir>/test/(e2e|release)/';
const TEST_FILES = '.*\\.test\\.tsx?$';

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
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testRegex: `/test/(domain|assets|store|services/storage)/${TEST_FILES}`,
      setupFilesAfterEnv: ['<rootDir>/test/support/setupProperties.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
