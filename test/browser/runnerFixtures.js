import { readFile } from 'node:fs/promises';
import { createSampleJpeg, createSamplePdf } from '../../dev/sampleFiles.js';
import { seedFees } from '../../dev/scenarios/fees.js';
import { createAdvocate, createRunner, ensureOperator } from '../../dev/scenarios/people.js';
import { createTaskInStatus } from '../../dev/scenarios/tasks.js';
import { test as baseTest, expect } from './support/fixtures.js';

export const test = baseTest.extend({
  async operator({ backend }, use) {
    await seedFees(backend);
    await use(await ensureOperator(backend));
  },
  advocate: async ({ backend, operator }, use) => use(await createAdvocate(backend, { operator })),
  runner: async ({ backend, operator }, use) =>
    use(await createRunner(backend, { operator, courts: ['TIS_HAZARI', 'ROHINI'] })),

  /** Creates a task of `advocate` in `status`, assigned to `runner` unless it is posted. */
  createTask: ({ backend, advocate, runner }, use) =>
    use((status, options) => createTaskInStatus(backend, { advocate, runner, status, ...options })),

  openTask: ({ openApp }, use) =>
    use((user, task, options) => openApp(user, { path: `/tasks/${task.id}`, ...options })),
});

/** Screens below the focused one stay in the DOM, so text locators must exclude them. */
export function getVisibleText(page, text, options) {
  return page
    .getByText(text, options)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getTaskCard(page, { reference }) {
  return page.getByRole('button', { name: reference });
}

export function getCurrentStep(page) {
  return page.getByRole('listitem').and(page.locator('[aria-current="step"]'));
}

export function openTab(page, name) {
  return page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

/** FlashList recycles its rows, so the DOM order is not the order on screen. */
export function readTextsFromTop(locator) {
  return locator.evaluateAll((elements) =>
    elements
      .sort(
        (first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top,
      )
      .map((element) => element.textContent),
  );
}

export async function chooseFile(page, button, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await button.click();
  await (await fileChooser).setFiles(file);
}

/** Picks `file` in a FileField, which then replaces its source buttons with the file. */
export async function fillFileField(page, button, file) {
  await chooseFile(page, button, file);
  await expect(button).toBeHidden();
}

export async function downloadBytes(page, button) {
  const download = page.waitForEvent('download');
  await button.click();
  return readFile(await (await download).path());
}

export async function createPdfFile(text) {
  return {
    name: `${text}.pdf`,
    mimeType: 'application/pdf',
    buffer: await createSamplePdf({ text }),
  };
}

export async function createPhotoFile(text) {
  return { name: `${text}.jpg`, mimeType: 'image/jpeg', buffer: await createSampleJpeg({ text }) };
}

/**
 * Unlike `setOffline`, this lets the app's own files load, as they do from a phone's disk.
 * Firestore's requests are left unanswered, because its SDK probes google.com when one fails.
 */
export async function blockBackend(page, appUrl) {
  await page.route(
    (url) => url.origin !== new URL(appUrl).origin,
    (route) => route.abort(),
  );
  await page.route(/google\.firestore\.v1/, () => {});
}
