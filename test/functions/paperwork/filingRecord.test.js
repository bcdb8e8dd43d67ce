import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { getDocumentProxy } from 'unpdf';
import { beforeAll, describe, expect, test } from 'vitest';
import { createSampleJpeg, createSamplePdf } from '../../../dev/sampleFiles.js';
import { downloadBytes, downloadPdfPages } from '../../support/downloads.js';
import { setUpFixture } from '../../support/setUpFixture.js';

const fixture = await setUpFixture();

function getRecordLink(task, user = fixture.advocate) {
  return fixture.backend.call(user, 'paperwork.getFilingRecordLink', { taskId: task.id });
}

async function downloadRecordPages(options) {
  return downloadPdfPages(await getRecordLink(await fixture.createTask('submitted', options)));
}

test('the record lists the case, the steps in IST and each document', async () => {
  const bytes = await createSamplePdf({ pageCount: 3 });
  const [text] = await downloadRecordPages({
    documents: [{ name: 'Plaint.pdf', bytes }],
    receipt: { filingNumber: '4471/2027' },
  });
  expect(text.split('\n')).toEqual(
    expect.arrayContaining([
      expect.stringContaining('not the court’s record'),
      'Case number CS DJ/123/2024',
      'Filing or diary number 4471/2027',
      'Runner Ravi',
      'Submitted 11 Jan 2027, 9:00 am IST',
      'Plaint.pdf',
      expect.stringContaining('3 pages'),
      `SHA-256 ${createHash('sha256').update(bytes).digest('hex')}`,
    ]),
  );
});

test.each([
  ['a plain PDF', {}, ''],
  ['a PDF with owner restrictions', { ownerPassword: 'registry', pdfVersion: '1.7' }, ''],
  ['a PDF with leading bytes', {}, '\r\n\r\n'],
])('the last pages are the receipt when it is %s', async (_description, pdfOptions, prefix) => {
  const pdfBytes = await createSamplePdf({ pageCount: 2, text: 'Stamped receipt', ...pdfOptions });
  const pages = await downloadRecordPages({
    receipt: { bytes: Buffer.concat([Buffer.from(prefix), pdfBytes]) },
  });
  expect(pages.slice(-2)).toEqual(['Stamped receipt\nPage 1 of 2', 'Stamped receipt\nPage 2 of 2']);
});

function createTransparentPng(width, height) {
  const create = { width, height, channels: 4, background: 'transparent' };
  return sharp({ create }).png({ compressionLevel: 1 }).toBuffer();
}

/** Viewers open a page object that has no `/Type` entry, and pdf-lib does not. */
async function createPdfWithUntypedPages() {
  const text = (await createSamplePdf()).toString('latin1');
  return Buffer.from(text.replace('/Type /Page\n', '/Kind /Page\n'), 'latin1');
}

test.each([
  ['a photo', createSampleJpeg],
  ['a transparent PNG larger than the page', () => createTransparentPng(300, 20_000)],
])('a receipt that is %s gets a page of its own', async (_description, createBytes) => {
  expect(await downloadRecordPages({ receipt: { bytes: await createBytes() } })).toHaveLength(2);
});

describe.each([
  ['a plain PDF', createSamplePdf, 'reproduced on the last pages'],
  ['a PDF whose pages cannot be copied', createPdfWithUntypedPages, 'attached to this PDF'],
  ['a PNG of 56 megapixels', () => createTransparentPng(7000, 8000), 'attached to this PDF'],
])('a receipt that is %s', (_description, createBytes, expectedText) => {
  let bytes;
  let link;

  beforeAll(async () => {
    bytes = await createBytes();
    link = await getRecordLink(await fixture.createTask('submitted', { receipt: { bytes } }));
  });

  test(`is described as ${expectedText}`, async () => {
    expect((await downloadPdfPages(link)).join()).toContain(`Receipt, ${expectedText}`);
  });

  test('is attached byte for byte', async () => {
    const pdf = await getDocumentProxy(new Uint8Array(await downloadBytes(link)));
    const [{ content }] = Object.values(await pdf.getAttachments());
    expect(bytes.equals(content)).toBe(true);
  });
});

test('ten documents and a long title run over pages without loss', async () => {
  const documents = Array.from({ length: 10 }, (_item, index) => ({
    name: `Annexure ${index}.pdf`,
  }));
  const pages = await downloadRecordPages({ documents, caseTitle: 'Party and others '.repeat(17) });
  expect(pages).toHaveLength(3);
  expect(pages.join('\n').match(/Annexure \d/g)).toHaveLength(10);
});

test('a task without a receipt has no record', async () => {
  await expect(getRecordLink(await fixture.createTask('at_court'))).rejects.toMatchObject({
    code: 'wrong_status',
  });
});

test("an operator's export is logged", async () => {
  const task = await fixture.createTask('done');
  await getRecordLink(task, fixture.operator);
  expect(await fixture.findRecords('auditLog', { taskId: task.id })).toMatchObject([
    { action: 'exportFilingRecord' },
  ]);
});
