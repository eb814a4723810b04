module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/release'],
  testEnvironment: 'node',
  testTimeout: 120_000,
  globalSetup: '<rootDir>/test/release/support/globalSetup.ts',
  globalTeardown: '<rootDir>/test/release/support/globalTeardown.ts',
};
