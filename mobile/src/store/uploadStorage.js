// The device's copy of picked files that are not yet part of a task or a submission.
import {
  assertFileSize,
  ensureFileExtension,
  FILE_MIMES,
  JPEG_MIME,
} from '@dasti/domain/fileRules';
import { deleteAccountFiles, findAccountFile, storeAccountFile } from '../device/accountFiles';
import { normalizePhoto } from '../device/normalizePhoto';
import { deleteTemporaryFile, getFileSize } from '../device/temporaryFiles';
import { accountStorage } from './accountStorage';
import { logStorageError } from './deviceStorage';

const getListKey = (groupKey) => `uploads/${groupKey}`;
const getFileKey = ({ groupKey, id }) => `${getListKey(groupKey)}/${id}`;

/** Normalizes a photo, checks the size and moves the file out of the picker's cache. */
export async function storePickedFile(upload, pickedFile) {
  let { uri } = pickedFile;
  try {
    if (pickedFile.isPhoto) uri = await normalizePhoto(uri);
    const sizeBytes = await getFileSize(uri);
    assertFileSize(sizeBytes);
    const mime = pickedFile.isPhoto ? JPEG_MIME : pickedFile.mime;
    // iOS needs the extension to preview the file.
    const name = FILE_MIMES.includes(mime) ? ensureFileExtension('upload', mime) : 'upload';
    return { uri: await storeAccountFile(getFileKey(upload), { uri, name }), mime, sizeBytes };
  } catch (error) {
    deleteTemporaryFile(uri);
    throw error;
  }
}

export function deleteStoredFile(upload) {
  return deleteAccountFiles(getFileKey(upload)).catch(logStorageError);
}

function toStoredRecord({ id, name, mime, sizeBytes, attachment, uploadedAt }) {
  return { id, name, mime, sizeBytes, attachment, uploadedAt };
}

export function saveUploadList(groupKey, uploads) {
  const records = uploads.length > 0 ? uploads.map(toStoredRecord) : null;
  return accountStorage.setItem(getListKey(groupKey), records).catch(logStorageError);
}

/** Resolves to the saved uploads of `groupKey` whose files still exist. */
export async function loadUploadList(groupKey) {
  const records = (await accountStorage.getItem(getListKey(groupKey))) ?? [];
  const uploads = await Promise.all(
    records.map(async (record) => {
      const uri = await findAccountFile(getFileKey({ groupKey, id: record.id }));
      return { ...record, groupKey, uri };
    }),
  );
  return uploads.filter(({ uri }) => uri !== null);
}
