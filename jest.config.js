const shared = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['**/*.test.ts?(x)'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'unit',
      roots: ['src', 'contract', 'test'],
      testPathIgnorePatterns: ['test/builds/'],
    },
    // These read the exported bundles and the generated native projects.
    { ...shared, displayName: 'builds', roots: ['test/builds'] },
  ],
};
