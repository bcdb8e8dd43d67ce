import { createSamplePdf } from '../../dev/sampleFiles.js';
import { seedFees } from '../../dev/scenarios/fees.js';
import { createAdvocate, createRunner } from '../../dev/scenarios/people.js';
import { readRecords } from '../../functions/src/core/records.js';
import { test as baseTest } from './support/fixtures.js';

export const test = baseTest.extend({
  async advocate({ backend }, use) {
    await seedFees(backend);
    await use(await createAdvocate(backend));
  },
  async runner({ backend }, use) {
    await use(await createRunner(backend, { courts: ['ROHINI'], hasPortrait: true }));
  },
});

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' });
}

/** Screens lower in the stack stay in the DOM, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });
}

export function getTaskCard(page, task) {
  return getButton(page, new RegExp(task.reference));
}

export function readCollection(backend, collectionName) {
  return readRecords(backend.db.collection(collectionName).orderBy('createdAt'));
}

export async function openCaseStep(page, { court = 'Rohini', service = 'Certified Copy' } = {}) {
  await getButton(page, 'Post a task').last().click();
  await page.getByRole('radio', { name: court }).click();
  await getButton(page, 'Next').click();
  await page.getByRole('radio', { name: service }).click();
  await getButton(page, 'Next').click();
}

export async function fillCase(page) {
  await page.getByLabel('Case number').fill('CS SCJ/482/2025');
  await page.getByLabel('Case title (parties)').fill('Gupta Textiles v. Northern Carriers');
}

export async function attachPdf(page, buttonName = 'Choose file') {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  const buffer = await createSamplePdf({ pageCount: 3 });
  await (
    await fileChooser
  ).setFiles({ name: 'Application.pdf', mimeType: 'application/pdf', buffer });
}
