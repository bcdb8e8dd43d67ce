// Keeps pages, each in a browser context of its own, between the tests of a worker. A reused page
// has the bundle compiled, which halves the cost of opening the app.
import { PHONE_VIEWPORT } from './viewports.js';

/** A document of the app's origin that runs none of its code. */
const BLANK_PAGE_PATH = '/metadata.json';

const idlePagesByLocale = { 'en-IN': [], 'hi-IN': [] };

async function createBlankPage(browser, contextOptions) {
  const context = await browser.newContext(contextOptions);
  const page = await context.newPage();
  await page.goto(BLANK_PAGE_PATH);
  return page;
}

async function resetPage(page) {
  await page.context().setOffline(false);
  await page.goto(BLANK_PAGE_PATH);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.setViewportSize(PHONE_VIEWPORT);
  await page.evaluate(async () => {
    localStorage.clear();
    for (const cacheName of await caches.keys()) await caches.delete(cacheName);
  });
}

/** Resolves to `{ page, release }`: a page on the app's origin, in a new browser context. */
export async function acquireNewPage(browser, contextOptions) {
  const page = await createBlankPage(browser, contextOptions);
  return { page, release: () => page.context().close() };
}

/** Like `acquireNewPage`, but reuses a released page, whose storage and routes were cleared. */
export async function acquirePooledPage(browser, { locale }) {
  const idlePages = idlePagesByLocale[locale];
  const page = idlePages.pop() ?? (await createBlankPage(browser, { locale }));
  async function releasePage() {
    await resetPage(page);
    idlePages.push(page);
  }
  return { page, release: releasePage };
}
