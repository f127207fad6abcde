/** Packages that publish ES modules, which Jest needs Babel to read. */
const ES_MODULES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@sayem314',
  'immer',
  'react-redux',
];

const projectFor = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  testEnvironment: '<rootDir>/test/environment.js',
  testMatch: ['<rootDir>/**/*.test.js'],
  // An adapter for one platform is tested as that platform only.
  testPathIgnorePatterns: ['/node_modules/', `\\.(?!${platform})(ios|android)\\.test\\.js$`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/nativeModules.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
  transformIgnorePatterns: [`node_modules/(?!${ES_MODULES.join('|')})`],
  clearMocks: true,
});

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  testTimeout: 120_000,
};
