import { defineConfig } from 'vitest/config';

const SERVER_TEST_TIMEOUT_MS = 120_000;

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{functions,dev,bench}/**/*.test.js'],
        },
      },
      {
        test: {
          name: 'server',
          include: ['test/**/*.test.js'],
          exclude: ['test/bundles/**'],
          globalSetup: 'test/support/globalSetup.js',
          testTimeout: SERVER_TEST_TIMEOUT_MS,
          hookTimeout: SERVER_TEST_TIMEOUT_MS,
        },
      },
      // Reads the output of `npm run build`, which runs it.
      { test: { name: 'bundles', include: ['test/bundles/*.test.js'] } },
    ],
  },
});
