import { PDFDocument } from '@cantoo/pdf-lib';
import { PDF_MIME } from '@dasti/domain/fileRules';

/**
 * Appends the pages of `appendixBytes`. Copied pages lose a digital signature, so the file is also
 * embedded unchanged under `appendixName`.
 */
export async function appendPdf(documentBytes, appendixBytes, appendixName) {
  const document = await PDFDocument.load(documentBytes, { updateMetadata: false });
  // The empty password opens a PDF that has owner restrictions only.
  const appendix = await PDFDocument.load(appendixBytes, { password: '' });
  const pages = await document.copyPages(appendix, appendix.getPageIndices());
  pages.forEach((page) => document.addPage(page));
  await document.attach(appendixBytes, appendixName, { mimeType: PDF_MIME });
  return Buffer.from(await document.save());
}
