const UNTRANSPILED = '(jest-)?react-native|@react-native|expo|@expo|standard-navigation|@noble|@exodus|saxen';
const transformIgnorePatterns = [`/node_modules/(?!${UNTRANSPILED})`];

const moduleNameMapper = {
  '^expo-document-picker$': '<rootDir>/tests/support/documentPicker.js',
  '^expo-sqlite$': '<rootDir>/tests/support/sqlite.js',
  '^expo-file-system$': '<rootDir>/tests/support/fileSystem.js',
  '^expo-image-manipulator$': '<rootDir>/tests/support/imageManipulator.js',
  '^expo-image-picker$': '<rootDir>/tests/support/imagePicker.js',
  '^expo-local-authentication$': '<rootDir>/tests/support/localAuthentication.js',
  '^expo-notifications$': '<rootDir>/tests/support/notifications.js',
  '^expo-secure-store$': '<rootDir>/tests/support/secureStore.js',
};

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/screens/**/*.test.js'],
  testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test'] : [],
  // Metro turns `import()` into a late `require`, and Jest does not.
  transform: {
    'app/settings/import\\.js$': ['babel-jest', { plugins: ['@babel/plugin-transform-dynamic-import'] }],
  },
  setupFilesAfterEnv: ['<rootDir>/tests/support/phoneSetup.js'],
  transformIgnorePatterns,
  moduleNameMapper,
});

module.exports = {
  testTimeout: 180000,
  projects: [
    {
      displayName: 'rules',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tests/rules/**/*.test.js'],
      transformIgnorePatterns,
      moduleNameMapper,
    },
    phone('ios'),
    phone('android'),
  ],
};
