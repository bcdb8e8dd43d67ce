import { PDFDocument } from '@cantoo/pdf-lib';

/** Appends the pages of `appendix.bytes`, or throws unless all `appendix.pageCount` are found. */
export async function appendPdf(documentBytes, appendix) {
  // The empty password opens a PDF that has owner restrictions only.
  const source = await PDFDocument.load(appendix.bytes, { password: '' });
  if (source.getPageCount() !== appendix.pageCount) {
    throw new Error(`pdf-lib found ${source.getPageCount()} of ${appendix.pageCount} pages.`);
  }
  const document = await PDFDocument.load(documentBytes, { updateMetadata: false });
  const pages = await document.copyPages(source, source.getPageIndices());
  pages.forEach((page) => document.addPage(page));
  return Buffer.from(await document.save());
}
