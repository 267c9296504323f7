const project = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.jsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  // Node's builds of these, so that the app reaches the real server.
  moduleNameMapper: {
    '^axios$': require.resolve('axios'),
    '^ws$': require.resolve('ws'),
  },
  transformIgnorePatterns: [
    'node_modules/(?!(.*react-native|.*expo|@react-navigation|standard-navigation|@shopify|@noble|@reduxjs|react-redux|immer|nativewind|any-ascii|uuid|partysocket|supercluster|kdbush|p-limit|yocto-queue|linkify-it|uc.micro|react-error-boundary))',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/testing/globalSetup.js',
  testTimeout: 300_000,
};
