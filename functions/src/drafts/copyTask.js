import { pickDraftContent } from '@dasti/domain/draftContent';
import { calendarDate as calendarDateField } from '@dasti/domain/fields/calendarDate';
import { isCurrentDocument } from '@dasti/domain/fileRules';
import * as z from 'zod/mini';
import { idSchema } from '../core/schemas.js';
import { commitCommand, runTransaction } from '../core/unitOfWork.js';
import {
  generateDocumentKey,
  getDocumentsPath,
  loadDocuments,
  readDocuments,
} from '../files/documentStore.js';
import { copyFile } from '../files/fileStore.js';
import { assertTaskAction, readTaskForAction, reloadTask } from '../tasks/taskStore.js';
import { ensureDraft, toDraftResult } from './ensureDraft.js';

function buildCopiedContent(source, filingDate) {
  const isHearingUpcoming = source.nextHearingDate !== null && source.nextHearingDate >= filingDate;
  const nextHearingDate = isHearingUpcoming ? source.nextHearingDate : null;
  return pickDraftContent({ ...source, filingDate, nextHearingDate });
}

async function copyDocumentFiles(context, source, draft) {
  const documents = await readDocuments(context, source.id);
  return Promise.all(
    documents.filter(isCurrentDocument).map(async (document) => {
      const fileKey = generateDocumentKey(draft);
      await copyFile(context, document.fileKey, fileKey);
      return { ...document, taskId: draft.id, fileKey, replacesDocumentId: null };
    }),
  );
}

/** The later of two concurrent requests finds documents attached, and deletes its own copies. */
async function attachCopies(unit, taskId, copies) {
  if ((await loadDocuments(unit, taskId)).length > 0) {
    const fileKeys = copies.map(({ fileKey }) => fileKey);
    unit.enqueueJob('files.deleteFiles', { taskId, fileKeys });
    return;
  }
  // Lists sort by uploadedAt, so the index keeps the order of the source task.
  copies.forEach(({ id, ...document }, index) =>
    unit.create(`${getDocumentsPath(taskId)}/${id}`, { ...document, uploadedAt: unit.now + index }),
  );
}

/** "Post again": fills the new draft `taskId` from an earlier task. */
export const copyTask = {
  roles: ['advocate'],
  input: z.object({
    sourceTaskId: idSchema,
    taskId: idSchema,
    filingDate: calendarDateField,
    withDocuments: z.boolean('required'),
  }),
  async run(context, { sourceTaskId, taskId, filingDate, withDocuments }) {
    const source = await readTaskForAction(context, sourceTaskId, 'copyToDraft');
    const content = buildCopiedContent(source, filingDate);
    // The draft exists before its files do, so deleting the draft also removes an interrupted copy.
    const draft = await runTransaction(context, (unit) =>
      ensureDraft(unit, { taskId, user: context.user, content }),
    );
    const needsCopies = withDocuments && (await readDocuments(context, taskId)).length === 0;
    const copies = needsCopies ? await copyDocumentFiles(context, source, draft) : [];

    return commitCommand(context, async (unit) => {
      const currentDraft = await reloadTask(unit, draft);
      assertTaskAction(unit, currentDraft, 'editDraft');
      if (needsCopies) await attachCopies(unit, taskId, copies);
      return toDraftResult(currentDraft);
    });
  },
};
