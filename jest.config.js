module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['./test/jest.setup.js'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 120000,
  transform: {'^.+\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@ant-design|react-intl|intl-messageformat|@formatjs|react-redux|@reduxjs|immer|uuid)/)',
  ],
  modulePathIgnorePatterns: ['<rootDir>/out'],
};
