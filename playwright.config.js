import { defineConfig } from '@playwright/test';
import { CHROMIUM_ARGUMENTS } from './dev/loopback.js';
import { findPrerequisite } from './dev/stack/prerequisites.js';
import { PHONE_VIEWPORT } from './test/browser/support/viewports.js';

// Playwright empties its output directory, so each concurrent run needs its own. Workers load this
// file again and inherit the value.
process.env.DASTI_TEST_RUN_ID ??= String(process.pid);

// A step can wait for the emulator to start a function's process, while other suites share the CPU.
const STEP_TIMEOUT_MS = 45_000;

// A test's page runs too briefly to repay optimizing compilers and parallel garbage collection.
const V8_ARGUMENT =
  '--js-flags=--max-lazy --no-maglev --no-turbofan --single-threaded-gc --min-semi-space-size=32';

const launchOptions = {
  executablePath: process.env.DASTI_CHROMIUM_PATH ?? findPrerequisite('chromium'),
  args: CHROMIUM_ARGUMENTS,
};

export default defineConfig({
  testDir: 'test/browser',
  outputDir: `test-results/${process.env.DASTI_TEST_RUN_ID}`,
  globalSetup: './test/browser/support/globalSetup.js',
  workers: 1,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 150_000,
  expect: { timeout: STEP_TIMEOUT_MS },
  use: {
    actionTimeout: STEP_TIMEOUT_MS,
    viewport: PHONE_VIEWPORT,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    screenshot: 'only-on-failure',
    launchOptions,
  },
  // The benchmark launches Chromium with `use.launchOptions`, so it keeps V8's defaults.
  projects: [
    { use: { launchOptions: { ...launchOptions, args: [...CHROMIUM_ARGUMENTS, V8_ARGUMENT] } } },
  ],
});
