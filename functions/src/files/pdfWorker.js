// The worker thread of countPdfPages.js. It answers each message of PDF bytes with one result.
import { parentPort } from 'node:worker_threads';
import { getResolvedPDFJS } from 'unpdf';

// PDF.js prefetches page objects and leaves the rejection for a damaged one unhandled. The page's
// own request reports the same failure. This handler covers only this thread.
process.on('unhandledRejection', () => {});

const { getDocument, VerbosityLevel } = await getResolvedPDFJS();

async function openPdf(data) {
  // The warnings of PDF.js quote file content, so they stay out of the logs.
  const loadingTask = getDocument({ data, verbosity: VerbosityLevel.ERRORS });
  try {
    const pdf = await loadingTask.promise;
    await pdf.getPage(1);
    await pdf.getPage(pdf.numPages);
    return { pageCount: pdf.numPages };
  } catch (error) {
    const needsPassword = error.name === 'PasswordException';
    return { errorCode: needsPassword ? 'pdf_password_protected' : 'pdf_damaged' };
  } finally {
    await loadingTask.destroy();
  }
}

parentPort.on('message', async (data) => parentPort.postMessage(await openPdf(data)));
