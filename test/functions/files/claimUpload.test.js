import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { MAX_FILE_BYTES } from '@dasti/domain/limits';
import { describe, expect, test } from 'vitest';
import { createSampleJpeg, createSamplePdf } from '../../../dev/sampleFiles.js';
import { uploadFile } from '../../../dev/scenarios/uploads.js';
import { claimUpload } from '../../../functions/src/files/claimUpload.js';
import {
  getBucketFile,
  getIncomingKey,
  readFile,
  saveFile,
} from '../../../functions/src/files/fileStore.js';
import { setUpFixture } from '../../support/setUpFixture.js';
import { listFileKeys } from '../../support/storedRecords.js';

const { backend, advocate, runner } = await setUpFixture();
const context = { ...backend, actor: advocate };
const pdf = await createSamplePdf({ pageCount: 2 });
const otherPdf = await createSamplePdf({ pageCount: 5 });
const locatedPhoto = await sharp(await createSampleJpeg())
  .withExif({ IFD3: { GPSMapDatum: 'Chamber 12' } })
  .toBuffer();

async function createUpload(bytes = pdf) {
  const uploadId = await uploadFile(backend, advocate, bytes);
  return { uploadId, fileKey: `tasks/task-1/receipts/${uploadId}` };
}

function replaceUpload({ uploadId }, bytes = otherPdf) {
  return saveFile(backend, { fileKey: getIncomingKey(advocate.id, uploadId), bytes });
}

/** A context whose bucket runs `beforeCopy` between the check and the copy. */
async function interceptCopy(beforeCopy) {
  const bucket = await backend.getBucket();
  function createFile(...fileArguments) {
    const file = bucket.file(...fileArguments);
    const copyFile = file.copy.bind(file);
    file.copy = (...copyArguments) => beforeCopy().then(() => copyFile(...copyArguments));
    return file;
  }
  return { ...context, getBucket: async () => ({ file: createFile }) };
}

test('moves the upload byte for byte', async () => {
  const upload = await createUpload();
  await claimUpload(context, upload);

  expect(await readFile(backend, upload.fileKey)).toEqual(pdf);
  expect(await listFileKeys(backend, getIncomingKey(advocate.id, upload.uploadId))).toEqual([]);
});

test('concurrent and later claims return one description', async () => {
  const upload = await createUpload();
  const [first, second] = await Promise.all([
    claimUpload(context, upload),
    claimUpload(context, upload),
  ]);

  expect(first).toMatchObject({ mime: 'application/pdf', pageCount: 2, sizeBytes: pdf.length });
  expect([second, await claimUpload(context, upload)]).toEqual([first, first]);
});

test('uploading other bytes under the same id does not replace a checked file', async () => {
  const upload = await createUpload();
  const claimedFile = await claimUpload(context, upload);
  await replaceUpload(upload);

  expect(await claimUpload(context, upload)).toEqual(claimedFile);
  expect(await readFile(backend, upload.fileKey)).toEqual(pdf);
});

test('bytes that arrive after the check are not stored', async () => {
  const upload = await createUpload();
  const racedContext = await interceptCopy(() => replaceUpload(upload));

  await expect(claimUpload(racedContext, upload)).rejects.toMatchObject({ code: 'upload_missing' });
  expect(await listFileKeys(backend, upload.fileKey)).toEqual([]);
});

test('a claim succeeds when its upload cannot be deleted', async () => {
  const upload = await createUpload();
  const bucket = await backend.getBucket();
  const createFile = (...fileArguments) =>
    Object.assign(bucket.file(...fileArguments), {
      delete: () => Promise.reject(new Error('Connection refused.')),
    });
  const failingContext = { ...context, getBucket: async () => ({ file: createFile }) };

  expect(await claimUpload(failingContext, upload)).toMatchObject({ pageCount: 2 });
});

test("another user's upload cannot be claimed", async () => {
  const claim = claimUpload({ ...backend, actor: runner }, await createUpload());
  await expect(claim).rejects.toMatchObject({ code: 'upload_missing' });
});

describe('a photo with a location', () => {
  test('is stored without it', async () => {
    const { fileKey } = await claimUpload(context, await createUpload(locatedPhoto));
    expect((await readFile(backend, fileKey)).includes('Chamber 12')).toBe(false);
  });

  test('is described by its stored bytes on every claim', async () => {
    const upload = await createUpload(locatedPhoto);
    const descriptions = [await claimUpload(context, upload), await claimUpload(context, upload)];

    const storedBytes = await readFile(backend, upload.fileKey);
    const expected = {
      fileKey: upload.fileKey,
      mime: 'image/jpeg',
      pageCount: 1,
      sizeBytes: storedBytes.length,
      sha256: createHash('sha256').update(storedBytes).digest('hex'),
    };
    expect(descriptions).toEqual([expected, expected]);
  });

  test('does not replace a checked file', async () => {
    const upload = await createUpload();
    await claimUpload(context, upload);
    await replaceUpload(upload, locatedPhoto);
    await claimUpload(context, upload);

    expect(await readFile(backend, upload.fileKey)).toEqual(pdf);
  });
});

test.each([
  [0, 'file_empty'],
  [MAX_FILE_BYTES + 1, 'file_too_large'],
  [2 * MAX_FILE_BYTES, 'file_too_large'],
])('a stored upload of %i bytes is refused with %s', async (sizeBytes, code) => {
  const uploadId = `size-${sizeBytes}`;
  await saveFile(backend, {
    fileKey: getIncomingKey(advocate.id, uploadId),
    bytes: Buffer.alloc(sizeBytes),
  });

  await expect(claimUpload(context, { uploadId, fileKey: uploadId })).rejects.toMatchObject({
    code,
  });
});

test('refusing an oversized upload does not interrupt another download', async () => {
  const bytes = Buffer.alloc(2 * MAX_FILE_BYTES);
  const fileKey = getIncomingKey(advocate.id, 'oversized');
  await saveFile(backend, { fileKey, bytes });
  const otherDownload = (await getBucketFile(backend, fileKey)).createReadStream({
    validation: false,
  });
  await once(otherDownload, 'readable');

  await expect(
    claimUpload(context, { uploadId: 'oversized', fileKey: 'oversized' }),
  ).rejects.toMatchObject({ code: 'file_too_large' });

  expect((await buffer(otherDownload)).length).toBe(bytes.length);
});
