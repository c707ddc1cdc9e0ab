/** Packages that ship only ES modules or that contain worklets, which Jest must transform. */
const TRANSFORMED_PACKAGES = [
  '@gorhom/bottom-sheet',
  '@iternio/react-native-auto-play',
  '@shopify/flash-list',
  'fast-check',
  'kdbush',
  'make-plural',
  'pure-rand',
  'supercluster',
];

const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const sharedConfig = {
  roots: ['app', 'bench', 'dev', 'plugins', 'scripts', 'src', 'test'].map(
    (name) => `<rootDir>/${name}`,
  ),
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${TRANSFORMED_PACKAGES.join('|')}|`),
  ),
};

module.exports = {
  // The first test of a run transforms React Native, which takes longer than the default timeout.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      transform,
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/platform/native/'],
    },
    {
      ...sharedConfig,
      displayName: 'react-native',
      preset: 'jest-expo',
      resolver: 'react-native-reanimated/jest/resolver',
      // Metro bundles the sheet's source; its CommonJS build makes worklets capture all of React Native.
      moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts' },
      setupFilesAfterEnv: ['<rootDir>/test/setupReactNative.ts'],
      testMatch: ['**/*.test.tsx', '<rootDir>/src/platform/native/**/*.test.ts'],
    },
  ],
};
