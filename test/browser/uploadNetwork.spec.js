import { createSamplePdf } from '../../dev/sampleFiles.js';
import { findRecords } from '../support/storedRecords.js';
import { buildFile, chooseFiles } from './support/files.js';
import { checkScreen, expect, test } from './support/fixtures.js';
import { getButton, getDocumentRows } from './support/locators.js';

const BUCKET_UPLOAD_URL = /\/incoming\//;
const FILE_CALLABLE_URL = /\/file$/;

const plaint = buildFile('Plaint.pdf', await createSamplePdf({ pageCount: 2 }));
const annexure = buildFile('Annexure.pdf', await createSamplePdf({ pageCount: 5 }));

/** An upload link is signed for its file's exact size, which identifies the file. */
function isUploadOf(request, { buffer }) {
  return request.headers()['x-goog-content-length-range'] === `${buffer.length},${buffer.length}`;
}

/** Chooses `file` and resolves to the route of its transfer, which stays pending. */
async function startPendingUpload(page, file) {
  const routes = [];
  await page.route(BUCKET_UPLOAD_URL, (route) =>
    routes.length === 0 ? routes.push(route) : route.continue(),
  );
  await chooseFiles(page, file);
  await expect.poll(() => routes.length).toBe(1);
  return routes[0];
}

test('offline, picking is disabled and a cut upload resumes on reconnecting', async ({
  openDocumentsStep,
}) => {
  const page = await openDocumentsStep();
  const route = await startPendingUpload(page, plaint);
  await expect(page.getByRole('progressbar', { name: 'Upload of Plaint.pdf' })).toBeVisible();
  await checkScreen(page, 'upload-progress');

  await page.context().setOffline(true);
  await route.abort('internetdisconnected');
  await expect(page.getByText('It uploads when the signal is back')).toBeVisible();
  await expect(getButton(page, 'Choose file')).toBeDisabled();
  await checkScreen(page, 'upload-offline');

  await page.context().setOffline(false);
  await expect(getDocumentRows(page)).toHaveText([/Plaint\.pdf/]);
});

test('one file fails after three retries, alone, and is retried by a tap', async ({
  openDocumentsStep,
}) => {
  const page = await openDocumentsStep();
  let attemptCount = 0;
  await page.route(BUCKET_UPLOAD_URL, (route) => {
    if (!isUploadOf(route.request(), annexure)) return route.continue();
    attemptCount += 1;
    return route.abort('connectionreset');
  });
  await chooseFiles(page, [annexure, plaint]);

  const retryButton = getButton(page, 'Upload failed – retry');
  await expect(retryButton).toBeVisible();
  expect(attemptCount).toBe(4);
  await expect(getDocumentRows(page)).toHaveText([/Plaint\.pdf/]);
  await expect(getButton(page, 'Review fees')).toBeDisabled();
  await checkScreen(page, 'upload-failed');

  await page.unroute(BUCKET_UPLOAD_URL);
  await retryButton.click();
  await expect(getDocumentRows(page)).toHaveText([/Plaint\.pdf/, /Annexure\.pdf/]);
});

test('lost replies of the transfer and of the attach command attach the file once', async ({
  backend,
  draft,
  openDocumentsStep,
}) => {
  const page = await openDocumentsStep();
  const isAttachRequest = (request) => Boolean(request.postData()?.includes('attachDocument'));
  let isAttachReplyLost = false;
  await page.route(FILE_CALLABLE_URL, async (route) => {
    if (isAttachReplyLost || !isAttachRequest(route.request())) return route.continue();
    isAttachReplyLost = true;
    await route.fetch();
    return route.abort('connectionreset');
  });
  const transfer = await startPendingUpload(page, plaint);
  const repeatedTransfer = page.waitForResponse(BUCKET_UPLOAD_URL);
  await transfer.fetch({ postData: plaint.buffer });
  await transfer.abort('connectionreset');

  expect((await repeatedTransfer).status()).toBe(412);
  await expect(getButton(page, 'Review fees')).toBeEnabled();
  await page.unrouteAll({ behavior: 'wait' });
  expect(await findRecords(backend, `tasks/${draft.id}/documents`)).toHaveLength(1);
});

test('an unfinished upload continues after a restart', async ({ openDocumentsStep }) => {
  const page = await openDocumentsStep();
  await startPendingUpload(page, plaint);
  await page.reload();

  await expect(getDocumentRows(page)).toHaveText([/Plaint\.pdf/]);
});

test('a cancelled upload is not attached', async ({ openDocumentsStep }) => {
  const page = await openDocumentsStep();
  await startPendingUpload(page, annexure);
  await getButton(page, 'Cancel upload of Annexure.pdf').click();
  await chooseFiles(page, plaint);

  await expect(getButton(page, 'Review fees')).toBeEnabled();
  await expect(getDocumentRows(page)).toHaveText([/Plaint\.pdf/]);
});
