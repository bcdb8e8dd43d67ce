import { defineConfig } from 'vitest/config';

// A zone behind UTC with DST exposes code that uses local time. Worker threads cannot set their own.
process.env.TZ = 'America/Los_Angeles';

// The suites share the CPU with each other, and a server test can wait on the emulator's locks.
const TEST_TIMEOUT_MS = 120_000;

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
          testTimeout: TEST_TIMEOUT_MS,
          hookTimeout: TEST_TIMEOUT_MS,
        },
      },
      {
        test: {
          name: 'server',
          include: ['test/**/*.test.js'],
          exclude: ['test/bundles/**'],
          globalSetup: 'test/support/globalSetup.js',
          testTimeout: TEST_TIMEOUT_MS,
          hookTimeout: TEST_TIMEOUT_MS,
        },
      },
      // Reads the output of `npm run build`, which runs it.
      {
        test: {
          name: 'bundles',
          include: ['test/bundles/*.test.js'],
          testTimeout: TEST_TIMEOUT_MS,
        },
      },
    ],
  },
});
