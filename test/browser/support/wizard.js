import { createSamplePdf } from '../../../dev/sampleFiles.js';
import { buildFile, chooseFiles } from './files.js';
import { getButton } from './locators.js';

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

export async function attachPdf(page, buttonName) {
  const file = buildFile('Application.pdf', await createSamplePdf({ pageCount: 3 }));
  await chooseFiles(page, file, buttonName);
}
