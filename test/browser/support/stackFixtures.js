import { test as baseTest, expect } from '@playwright/test';
import { DEV_PROJECT_ID, getUrls } from '../../../dev/addresses.js';
import { createStackBackend } from '../../../dev/stack/createStackBackend.js';
import { clearProjectData } from '../../../dev/stack/emulatorApi.js';
import { readStack } from '../../../dev/stack/stack.js';
import { startStandIns } from '../../../dev/stand-ins/startStandIns.js';
import { TEST_START_AT } from '../../support/testTime.js';
import { acquireNewPage, acquirePooledPage } from './pagePool.js';
import { signIn } from './signIn.js';
import { CLOCK_OFFSET_KEY, storeSession } from './storeSession.js';
import { watchForProblems } from './watchForProblems.js';

/** The app reads the server's time when it returns to the foreground, and stores its offset. */
async function syncServerClock(page, serverTime) {
  if (!(await page.evaluate(() => navigator.onLine))) return;
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await page.waitForFunction(
    ({ key, minTime }) => Date.now() + parseFloat(localStorage.getItem(key)) >= minTime,
    { key: CLOCK_OFFSET_KEY, minTime: serverTime },
  );
}

export const test = baseTest.extend({
  baseURL: ({}, use) => use(getUrls(readStack()).app),

  /** The stack's backend in this process. Each test gets empty data and new stand-ins. */
  async backend({}, use) {
    const stack = readStack();
    await clearProjectData(DEV_PROJECT_ID);
    const standIns = await startStandIns(stack);
    const backend = createStackBackend(stack, standIns);
    backend.clock.set(TEST_START_AT);
    await use(backend);
    await backend.runJobs();
    await Promise.all([backend.close(), standIns.close()]);
  },

  /** Console errors and requests to other hosts. A test that causes one asserts and removes it. */
  async browserProblems({}, use) {
    const problems = [];
    await use(problems);
    expect(problems).toEqual([]);
  },

  appPages: ({}, use) => use([]),

  /**
   * Opens the app as `user`, or signed out when that is null. With `isFirstVisit`, the default of
   * the acceptance checks, the browser context is new and the user types the mailed code. Options
   * of Playwright's `newContext` also give a new context.
   */
  async openApp({ browser, backend, browserProblems, appPages }, use, { title }) {
    const cleanupFunctions = [];
    await use(async (user, options = {}) => {
      const {
        path = '/',
        language = 'en',
        isFirstVisit = title.startsWith('acceptance '),
        ...contextOptions
      } = options;
      const needsNewContext = isFirstVisit || Object.keys(contextOptions).length > 0;
      const acquirePage = needsNewContext ? acquireNewPage : acquirePooledPage;
      const locale = `${language}-IN`;
      const { page, release } = await acquirePage(browser, { locale, ...contextOptions });
      cleanupFunctions.push(watchForProblems(page.context(), browserProblems), release);
      appPages.push(page);
      if (user && !isFirstVisit) await storeSession(page, backend, { ...user, language });
      // The emulator can withhold a job's write from a listener that is starting.
      await backend.runJobs();
      await page.goto(path);
      if (user && isFirstVisit) await signIn(page, backend, { ...user, language });
      return page;
    });
    for (const cleanUp of cleanupFunctions) await cleanUp();
  },

  /** Advances the server's clock, and with it that of every open app that is online. */
  async advanceClock({ backend, appPages }, use) {
    await use(async (durationMs) => {
      await backend.runJobs();
      backend.clock.advance(durationMs);
      await Promise.all(appPages.map((page) => syncServerClock(page, backend.clock.now())));
    });
  },
});
