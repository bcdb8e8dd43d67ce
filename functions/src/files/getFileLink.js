import { DomainError } from '@dasti/domain/errors';
import { checkFileAccess, FILE_KINDS } from '@dasti/domain/fileAccess';
import { ensureFileExtension } from '@dasti/domain/fileRules';
import * as z from 'zod/mini';
import { recordAuditEntry } from '../core/auditLog.js';
import { idSchema, nonNegativeIntSchema } from '../core/schemas.js';
import { runTransaction } from '../core/unitOfWork.js';
import { updateTaskDetails } from '../tasks/taskStore.js';
import { FILE_LOCATORS } from './fileLocators.js';
import { createDownloadLink, getBucketFile } from './fileStore.js';

async function authorizeDownload(unit, input) {
  const { actor, now } = unit;
  const { kind } = input;
  const { task, ownerId, loadFile } = await FILE_LOCATORS[kind](unit, input);
  const errorCode = checkFileAccess(kind, { task, ownerId, actor, now });
  if (errorCode) throw new DomainError(errorCode);
  const file = await loadFile();
  if (!file.fileKey) throw new DomainError('not_found');

  // This write conflicts with a concurrent cancellation, so only one of the two commits.
  if (kind === 'document' && actor.role === 'runner' && !task.documentsOpenedAt) {
    updateTaskDetails(unit, task, { documentsOpenedAt: now });
  }
  return { file, ownerId };
}

function recordFileOpening(context, { kind, taskId = null, documentId = null }, ownerId) {
  const entry = { action: 'openFile', taskId, userId: ownerId, details: { kind, documentId } };
  return runTransaction(context, (unit) => recordAuditEntry(unit, entry));
}

async function readMime(context, fileKey) {
  const [{ contentType }] = await (await getBucketFile(context, fileKey)).getMetadata();
  return contentType;
}

export const getFileLink = {
  roles: ['advocate', 'runner', 'operator'],
  input: z.object({
    kind: z.enum(FILE_KINDS, 'invalid'),
    taskId: z.nullish(idSchema),
    documentId: z.nullish(idSchema),
    receiptId: z.nullish(idSchema),
    userId: z.nullish(idSchema),
    verificationId: z.nullish(idSchema),
    imageIndex: z.nullish(nonNegativeIntSchema),
  }),
  async run(context, input) {
    const { file, ownerId } = await runTransaction(context, (unit) =>
      authorizeDownload(unit, input),
    );
    const mime = file.mime ?? (await readMime(context, file.fileKey));
    const name = ensureFileExtension(file.name, mime);
    const link = await createDownloadLink(context, { fileKey: file.fileKey, name, mime });
    // Logged last: no link leaves without an entry, and a request that failed earlier leaves none.
    if (context.actor.role === 'operator' && input.kind !== 'portrait') {
      await recordFileOpening(context, input, ownerId);
    }
    return link;
  },
};
