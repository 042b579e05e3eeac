const UNTRANSPILED = '(jest-)?react-native|@react-native|expo|@expo|standard-navigation|@noble';
const transformIgnorePatterns = [`/node_modules/(?!${UNTRANSPILED})`];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/screens/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/phoneSetup.js'],
  transformIgnorePatterns,
});

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'rules',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/rules/**/*.test.js'],
      transformIgnorePatterns,
    },
    phone('ios'),
    phone('android'),
  ],
};
