const expo = require('jest-expo/jest-preset');

const shared = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['**/*.test.ts?(x)'],
};

const SOURCE = '\\.[jt]sx?$';
const [transformer, babel] = expo.transform[SOURCE];

/** The whole app, from the files that Metro picks for this platform. */
const phone = (platform) => ({
  ...shared,
  displayName: platform,
  roots: ['test/phone'],
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  setupFilesAfterEnv: ['<rootDir>/test/phone/nativeModules.ts'],
  transform: {
    [SOURCE]: [
      transformer,
      {
        ...babel,
        caller: { ...babel.caller, platform },
        plugins: [require.resolve('./test/phone/importAsRequire')],
      },
    ],
  },
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'unit',
      roots: ['src', 'contract', 'test'],
      testPathIgnorePatterns: ['test/builds/', 'test/phone/'],
    },
    phone('ios'),
    phone('android'),
    // These read the exported bundles and the generated native projects.
    { ...shared, displayName: 'builds', roots: ['test/builds'] },
  ],
};
