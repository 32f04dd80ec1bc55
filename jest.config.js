module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['src', 'contract', 'test'],
  testMatch: ['**/*.test.ts?(x)'],
};
