import { DomainError } from '@dasti/domain/errors';
import { assertDocumentFits, MAX_FILE_NAME_LENGTH } from '@dasti/domain/fileRules';
import * as z from 'zod/mini';
import { readRecord } from '../core/records.js';
import { idSchema } from '../core/schemas.js';
import { runTransaction } from '../core/unitOfWork.js';
import { recordNotice } from '../notices/recordNotice.js';
import { assertTaskAction, readTask, reloadTask } from '../tasks/taskStore.js';
import { copyCheckedUpload, deleteUpload } from './claimUpload.js';
import { generateDocumentKey, getDocumentsPath, loadDocuments } from './documentStore.js';
import { deleteFile } from './fileStore.js';

/** Removes control characters and bidirectional overrides, which can disguise an extension. */
function normalizeFileName(name) {
  return name
    .toWellFormed()
    .normalize('NFC')
    .replace(/[\p{Cc}\p{Bidi_Control}]/gu, '')
    .replace(/[/\\]/g, '-')
    .trim();
}

const fileNameSchema = z
  .string('required')
  .check(
    z.maxLength(MAX_FILE_NAME_LENGTH, 'invalid'),
    z.overwrite(normalizeFileName),
    z.minLength(1, 'required'),
  );

function getAction(task, { replacesDocumentId }) {
  return task.status === 'draft' && !replacesDocumentId ? 'editDraft' : 'addCorrectedDocument';
}

function recordDocument(context, input, { checkedTask, file }) {
  const { taskId, uploadId, name, replacesDocumentId = null } = input;
  const documentsPath = getDocumentsPath(taskId);
  return runTransaction(context, async (unit) => {
    const task = await reloadTask(unit, checkedTask);
    const documents = await loadDocuments(unit, taskId);
    const duplicate = documents.find(({ id }) => id === uploadId);
    if (duplicate) return duplicate;
    assertTaskAction(unit, task, getAction(task, input));
    assertDocumentFits(documents, replacesDocumentId);

    const document = {
      ...file,
      taskId,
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
    if (task.runnerId) {
      recordNotice(unit, { userId: task.runnerId, kind: 'document_corrected', task });
    }
    return document;
  });
}

async function attachUpload(context, task, input) {
  const { actor, clock } = context;
  assertTaskAction({ actor, now: clock.now() }, task, getAction(task, input));
  const fileKey = generateDocumentKey(task);
  const file = await copyCheckedUpload(context, { uploadId: input.uploadId, fileKey });
  try {
    const document = await recordDocument(context, input, { checkedTask: task, file });
    if (document.fileKey !== fileKey) await deleteFile(context, fileKey);
    return document;
  } catch (error) {
    // Any other error leaves it unknown whether the transaction committed.
    if (error instanceof DomainError) await deleteFile(context, fileKey);
    throw error;
  }
}

/** A repeated request is refused, because its upload is gone. It gets the first one's document. */
async function attachOrReplay(context, input) {
  const task = await readTask(context, input.taskId);
  if (task.advocateId !== context.actor.id) throw new DomainError('not_found');
  try {
    return await attachUpload(context, task, input);
  } catch (error) {
    const document = await readRecord(
      context.db.doc(`${getDocumentsPath(task.id)}/${input.uploadId}`),
    );
    if (!document) throw error;
    return document;
  }
}

/** The id of a document is its `uploadId`, so no retry can attach a file twice. */
export const attachDocument = {
  roles: ['advocate'],
  input: z.object({
    taskId: idSchema,
    uploadId: idSchema,
    name: fileNameSchema,
    replacesDocumentId: z.nullish(idSchema),
  }),
  async run(context, input) {
    const { name, mime, sizeBytes, pageCount, sha256 } = await attachOrReplay(context, input);
    await deleteUpload(context, input.uploadId);
    return { documentId: input.uploadId, name, mime, sizeBytes, pageCount, sha256 };
  },
};
