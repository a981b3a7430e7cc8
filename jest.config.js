const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/output/'],
  // These packages ship untranspiled source or ES modules only.
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|@gorhom|@noble|@scure))',
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** Screens, hooks and native adapters run on each platform's preset. */
function createPlatformProject(displayName, { watchPlugins: _watchPlugins, ...preset }) {
  return {
    ...preset,
    ...sharedOptions,
    displayName,
    testMatch: ['<rootDir>/{components,context,hooks,native,test/screens}/**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/test/support/platformEnvironment.js',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      ...sharedOptions.moduleNameMapper,
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/platformSetup.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{constants,dev,lib,locales,plugins,test/contract}/**/*.test.ts'],
    },
    createPlatformProject('ios', iosPreset),
    createPlatformProject('android', androidPreset),
  ],
};
