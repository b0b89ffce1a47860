/** Packages that publish ES modules or JSX, which Babel must transform for Jest. */
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@gorhom',
  'color',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: ['<rootDir>/*.test.js', '<rootDir>/{src,dev}/**/*.test.js'],
    modulePathIgnorePatterns: ['<rootDir>/build/'],
    setupFilesAfterEnv: [
      '<rootDir>/src/testing/mockMediaModules.js',
      '<rootDir>/src/testing/setup.js',
    ],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // React Native loads its components lazily, so a file's first render includes their transform.
  testTimeout: 60_000,
};
