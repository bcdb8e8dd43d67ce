import { defineConfig } from 'vitest/config';

const SERVER_TEST_TIMEOUT_MS = 120_000;

export default defineConfig({
  test: {
    // Race tests wait on the emulator's locks, so even two cores keep three workers busy.
    maxWorkers: 3,
    // With a lower minimum, the pool terminates an idle worker twice, which fails the run.
    minWorkers: 3,
    // A server test file has an emulator project of its own, so files can share the loaded SDKs.
    poolOptions: { forks: { isolate: false } },
    projects: [
      {
        test: {
          name: 'unit',
          pool: 'threads',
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
