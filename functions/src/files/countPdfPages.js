import { DomainError } from '@dasti/domain/errors';
import { getResolvedPDFJS } from 'unpdf';

/**
 * PDF.js opens some truncated files and shows their lost pages blank. A complete file has no
 * object after its last `startxref` keyword, whatever other bytes follow.
 */
function isTruncated(bytes) {
  const trailerOffset = bytes.lastIndexOf('startxref');
  return trailerOffset === -1 || /\d \d{1,5} obj\b/.test(bytes.toString('latin1', trailerOffset));
}

/** Opens the PDF as a viewer does, so owner restrictions pass and a user password does not. */
export async function countPdfPages(bytes) {
  if (isTruncated(bytes)) throw new DomainError('pdf_damaged');
  const { getDocument, VerbosityLevel } = await getResolvedPDFJS();
  // PDF.js detaches the array that it is given, and its warnings quote file content.
  const loadingTask = getDocument({
    data: new Uint8Array(bytes),
    verbosity: VerbosityLevel.ERRORS,
    isEvalSupported: false,
  });
  try {
    const pdf = await loadingTask.promise;
    await Promise.all([pdf.getPage(1), pdf.getPage(pdf.numPages)]);
    return pdf.numPages;
  } catch (error) {
    const needsPassword = error.name === 'PasswordException';
    throw new DomainError(needsPassword ? 'pdf_password_protected' : 'pdf_damaged');
  } finally {
    await loadingTask.destroy();
  }
}
