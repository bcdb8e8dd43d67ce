import { DomainError } from '@dasti/domain/errors';
import { assertDocumentFits } from '@dasti/domain/fileRules';
import * as z from 'zod/mini';
import { readRecord } from '../core/records.js';
import { idSchema } from '../core/schemas.js';
import { runTransaction } from '../core/unitOfWork.js';
import { recordNotice } from '../notices/recordNotice.js';
import { assertCallerAction, assertTaskAction, readTask, reloadTask } from '../tasks/taskStore.js';
import { copyCheckedUpload, deleteUpload } from './claimUpload.js';
import { createUploadListSchema } from './createUploadListSchema.js';
import {
  generateDocumentKey,
  getDocumentsPath,
  loadDocuments,
  recordDocumentChange,
} from './documentStore.js';
import { fileNameSchema } from './fileNameSchema.js';
import { deleteFile } from './fileStore.js';

const uploadShape = {
  uploadId: idSchema,
  name: fileNameSchema,
  replacesDocumentId: z.nullish(idSchema),
};

function getAction(task, { replacesDocumentId }) {
  return task.status === 'draft' && !replacesDocumentId ? 'editDraft' : 'addCorrectedDocument';
}

/** Adds the checked `upload` after the task's `documents`, and returns the new document. */
function recordDocument(unit, { task, documents }, upload) {
  const { uploadId, name, replacesDocumentId = null, file } = upload;
  assertTaskAction(unit, task, getAction(task, upload));
  assertDocumentFits(documents, replacesDocumentId);

  const documentsPath = getDocumentsPath(task.id);
  const document = {
    ...file,
    taskId: task.id,
    name,
    // Lists sort by uploadedAt, so it must increase even when two servers' clocks disagree.
    uploadedAt: Math.max(unit.now, ...documents.map(({ uploadedAt }) => uploadedAt + 1)),
    replacesDocumentId,
    replacedByDocumentId: null,
  };
  unit.create(`${documentsPath}/${uploadId}`, document);
  if (replacesDocumentId) {
    unit.update(`${documentsPath}/${replacesDocumentId}`, { replacedByDocumentId: uploadId });
  }
  return { ...document, id: uploadId };
}

/** A unit does not read its own writes, so the next upload is checked against this list. */
function appendDocument(documents, newDocument) {
  const markReplaced = (document) =>
    document.id === newDocument.replacesDocumentId
      ? { ...document, replacedByDocumentId: newDocument.id }
      : document;
  return [...documents.map(markReplaced), newDocument];
}

/** Skips an upload that a concurrent request has attached. Resolves to all the task's documents. */
function recordDocuments(context, checkedTask, checkedUploads) {
  return runTransaction(context, async (unit) => {
    const task = await reloadTask(unit, checkedTask);
    let documents = await loadDocuments(unit, task.id);
    const attachedIds = documents.map(({ id }) => id);
    const newUploads = checkedUploads.filter(({ uploadId }) => !attachedIds.includes(uploadId));
    if (newUploads.length === 0) return documents;

    for (const upload of newUploads) {
      documents = appendDocument(documents, recordDocument(unit, { task, documents }, upload));
    }
    recordDocumentChange(unit, task);
    if (task.runnerId) {
      recordNotice(unit, { userId: task.runnerId, kind: 'document_corrected', task });
    }
    return documents;
  });
}

function deleteCopies(context, checkedUploads) {
  return Promise.all(checkedUploads.map(({ file }) => deleteFile(context, file.fileKey)));
}

/** Resolves to the document of each of `uploads`. */
async function attachUploads(context, task, uploads) {
  const checkedUploads = [];
  try {
    for (const upload of uploads) {
      assertCallerAction(context, task, getAction(task, upload));
      const fileKey = generateDocumentKey(task);
      const file = await copyCheckedUpload(context, { uploadId: upload.uploadId, fileKey });
      checkedUploads.push({ ...upload, file });
    }
    const documents = await recordDocuments(context, task, checkedUploads);
    const isUnused = ({ file }) => documents.every(({ fileKey }) => fileKey !== file.fileKey);
    await deleteCopies(context, checkedUploads.filter(isUnused));
    return uploads.map(({ uploadId }) => documents.find(({ id }) => id === uploadId));
  } catch (error) {
    // Any other error leaves it unknown whether the transaction committed.
    if (error instanceof DomainError) await deleteCopies(context, checkedUploads);
    throw error;
  }
}

/** A repeated request is refused, because its uploads are gone. It gets the first one's documents. */
async function attachOrReplay(context, { taskId, uploads }) {
  const { task } = await readTask(context, taskId);
  if (task.advocateId !== context.actor.id) throw new DomainError('not_found');
  try {
    return await attachUploads(context, task, uploads);
  } catch (error) {
    const collection = context.db.collection(getDocumentsPath(taskId));
    const documents = await Promise.all(
      uploads.map(({ uploadId }) => readRecord(collection.doc(uploadId))),
    );
    if (documents.includes(null)) throw error;
    return documents;
  }
}

function toDocumentResult({ id, name, mime, sizeBytes, pageCount, sha256 }) {
  return { documentId: id, name, mime, sizeBytes, pageCount, sha256 };
}

/**
 * Attaches all of `uploads` in their order, or none. The id of a document is its `uploadId`, so no
 * retry can attach a file twice.
 */
export const attachDocuments = {
  roles: ['advocate'],
  input: z.object({ taskId: idSchema, uploads: createUploadListSchema(uploadShape) }),
  async run(context, input) {
    const documents = await attachOrReplay(context, input);
    await Promise.all(input.uploads.map(({ uploadId }) => deleteUpload(context, uploadId)));
    return { documents: documents.map(toDocumentResult) };
  },
};

export const attachDocument = {
  roles: attachDocuments.roles,
  input: z.object({ taskId: idSchema, ...uploadShape }),
  async run(context, { taskId, ...upload }) {
    const { documents } = await attachDocuments.run(context, { taskId, uploads: [upload] });
    return documents[0];
  },
};
