import { test as baseTest, expect } from '@playwright/test';
import { DEV_PROJECT_ID, getUrls } from '../../../dev/addresses.js';
import { createStackBackend } from '../../../dev/stack/createStackBackend.js';
import { clearProjectData } from '../../../dev/stack/emulatorApi.js';
import { readStack } from '../../../dev/stack/stack.js';
import { startStandIns } from '../../../dev/stand-ins/startStandIns.js';
import { TEST_START_AT } from '../../support/testTime.js';
import { signIn } from './signIn.js';
import { watchForProblems } from './watchForProblems.js';

/** The app reads the server's time when it returns to the foreground. */
async function syncServerClock(page) {
  if (!(await page.evaluate(() => navigator.onLine))) return;
  const healthResponse = page.waitForResponse('**/health');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await (await healthResponse).finished();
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

  /** Opens the app in a browser context of its own, and signs in unless `user` is null. */
  async openApp({ browser, backend, browserProblems, appPages }, use) {
    await use(async (user, { path = '/', language = 'en', ...contextOptions } = {}) => {
      const context = await browser.newContext({ locale: `${language}-IN`, ...contextOptions });
      watchForProblems(context, browserProblems);
      const page = await context.newPage();
      appPages.push(page);
      await page.goto(path);
      if (user) await signIn(page, backend, { email: user.email, language });
      return page;
    });
    await Promise.all(appPages.map((page) => page.context().close()));
  },

  /** Advances the server's clock, and with it that of every open app that is online. */
  async advanceClock({ backend, appPages }, use) {
    await use(async (durationMs) => {
      await backend.runJobs();
      backend.clock.advance(durationMs);
      await Promise.all(appPages.filter((page) => !page.isClosed()).map(syncServerClock));
    });
  },
});
