import { readFile, writeFile } from 'node:fs/promises';
import { MAX_FILE_BYTES } from '@dasti/domain/limits';
import sharp from 'sharp';
import {
  createSampleJpeg,
  createSamplePdf,
  createSamplePdfOfSize,
  createSampleWordFile,
} from '../../dev/sampleFiles.js';
import { buildFile, chooseFiles } from './support/files.js';
import { checkScreen, expect, readTexts, test } from './support/fixtures.js';
import { getButton, getDocumentRows, getVisibleText } from './support/locators.js';

const pdf = await createSamplePdf({ pageCount: 2 });
const lockedPdf = await createSamplePdf({ userPassword: 'secret' });

test('files with any name are attached and download byte for byte', async ({
  openDocumentsStep,
}) => {
  const jpeg = await createSampleJpeg();
  const png = await sharp(jpeg).png().toBuffer();
  const cases = [
    [buildFile('SCAN.PDF', pdf), 'SCAN.PDF'],
    [buildFile('order.jpeg', jpeg, 'image/jpeg'), 'order.jpeg'],
    [buildFile('DOC-20270111-WA0003', pdf, 'application/octet-stream'), 'DOC-20270111-WA0003.pdf'],
    [buildFile('screenshot.jpg', png, 'image/jpeg'), 'screenshot.png'],
    [buildFile('वकालतनामा.pdf', pdf), 'वकालतनामा.pdf'],
    // Chromium replaces quotes in a saved file's name.
    [buildFile('Reply, "final".pdf', pdf), 'Reply, _final_.pdf'],
  ];
  const page = await openDocumentsStep();
  await chooseFiles(
    page,
    cases.map(([file]) => file),
  );

  for (const [{ name, buffer }, expectedName] of cases) {
    const downloadEvent = page.waitForEvent('download');
    await getDocumentRows(page, name).click();
    const download = await downloadEvent;
    expect(download.suggestedFilename()).toBe(expectedName);
    expect(await readFile(await download.path())).toEqual(buffer);
  }
  await expect(page.getByText('Total pages: 10')).toBeVisible();
  await checkScreen(page, 'documents-attached');
});

test('each unusable file is refused with its cause', async ({ openDocumentsStep }) => {
  const page = await openDocumentsStep();
  await chooseFiles(page, [
    buildFile('Locked.pdf', lockedPdf),
    buildFile('Truncated.pdf', pdf.subarray(0, 900)),
    buildFile('Empty.pdf', Buffer.alloc(0)),
    buildFile('Renamed.pdf', createSampleWordFile()),
  ]);

  await expect(page.getByRole('alert')).toHaveText([
    /needs a password/,
    /is damaged/,
    /is empty/,
    /is a Word document/,
  ]);
  await expect(getButton(page, 'Review fees')).toBeDisabled();
  await checkScreen(page, 'documents-refused');
});

test('exactly 15 MB is attached and one byte more is refused', async ({
  openDocumentsStep,
}, testInfo) => {
  const filePaths = [testInfo.outputPath('Limit.pdf'), testInfo.outputPath('Over.pdf')];
  await writeFile(filePaths[0], await createSamplePdfOfSize(MAX_FILE_BYTES));
  await writeFile(filePaths[1], await createSamplePdfOfSize(MAX_FILE_BYTES + 1));
  const page = await openDocumentsStep();
  await chooseFiles(page, filePaths);

  await expect(page.getByRole('alert')).toHaveText(/larger than 15 MB/);
  await expect(getDocumentRows(page)).toHaveText(/Limit\.pdf1 page · 15 MB/);
});

test('an eleventh file is refused until one of the ten is removed', async ({
  openDocumentsStep,
}) => {
  const page = await openDocumentsStep();
  await chooseFiles(page, Array(11).fill(buildFile('Annexure.pdf', pdf)));
  await expect(page.getByRole('alert')).toHaveText(/at most 10 documents/);
  await expect(getDocumentRows(page, 'Annexure.pdf')).toHaveCount(10);
  await expect(getButton(page, 'Choose file')).toBeDisabled();

  await getButton(page, 'Remove Annexure.pdf').first().click();
  await getButton(page, 'Remove document').click();

  await expect(getButton(page, 'Choose file')).toBeEnabled();
  await expect(getDocumentRows(page)).toHaveCount(9);
});

test('a corrected document marks the old one for both sides', async ({
  advocate,
  runner,
  createTask,
  openTask,
}) => {
  const task = await createTask('accepted');
  const page = await openTask(advocate, task);
  await getButton(page, 'Add a corrected document').click();
  await page.getByRole('radio', { name: 'Petition.pdf' }).click();
  await getButton(page, 'Choose file').scrollIntoViewIfNeeded();
  await checkScreen(page, 'documents-correction');
  await chooseFiles(page, buildFile('Amended.pdf', pdf));
  await expect(getVisibleText(page, 'Replaced: do not file')).toBeVisible();

  const runnerPage = await openTask(runner, task, { language: 'hi' });
  const { documents: texts } = readTexts('hi', 'files');
  await runnerPage.getByRole('button', { name: 'Amended.pdf' }).click();
  await expect(getVisibleText(runnerPage, texts.replaced)).toBeVisible();
  await expect(getVisibleText(runnerPage, texts.opensIn)).toHaveCount(2);
  await checkScreen(runnerPage, 'documents-locked-hi');
});

test('the documents step fits in Hindi', async ({ openDocumentsStep }) => {
  const page = await openDocumentsStep({ language: 'hi' });
  const files = [
    buildFile(`${'Written_statement_'.repeat(6)}.pdf`, pdf),
    buildFile('शपथ पत्र.pdf', lockedPdf),
  ];
  await chooseFiles(page, files, readTexts('hi', 'files').source.files);

  await expect(page.getByRole('alert')).toContainText(
    readTexts('hi', 'errors/file').pdf_password_protected,
  );
  await expect(page.getByText('कुल पेज: 2')).toBeVisible();
  await checkScreen(page, 'documents-hi');
});
