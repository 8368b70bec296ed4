const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const [nodeModulesPattern, ...otherPatterns] = transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['src', 'dev', 'packages', 'catalog', 'modules'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './dev/testing/mockNativeModules.js'],
  setupFilesAfterEnv: ['./dev/testing/configureTestingLibrary.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dev/dist', '<rootDir>/packages/food-core/dist'],
  // These packages ship ES modules only.
  transformIgnorePatterns: [
    nodeModulesPattern.replace('(?!(', '(?!(uuid|react-error-boundary|@orama|'),
    ...otherPatterns,
  ],
  // The first render of the whole app compiles React Native when the transform cache is empty.
  testTimeout: 180_000,
};
