const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These packages ship only ES modules, so Jest must transform them as it does React Native's.
const ES_MODULE_PACKAGES = [
  'p-limit',
  'p-retry',
  'yocto-queue',
  'is-network-error',
  'react-error-boundary',
  '@shopify/flash-list',
];

function createProject(platform) {
  const [packagePattern, ...otherPatterns] = transformIgnorePatterns;
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.js'],
    transformIgnorePatterns: [
      `${packagePattern}(?!${ES_MODULE_PACKAGES.join('|')})`,
      ...otherPatterns,
    ],
    clearMocks: true,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // With an empty cache, the first test to open a lazily loaded screen also transforms its modules.
  testTimeout: 120_000,
};
