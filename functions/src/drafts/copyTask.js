import { pickDraftContent } from '@dasti/domain/draftContent';
import { calendarDate as calendarDateField } from '@dasti/domain/fields/calendarDate';
import { isCurrentDocument } from '@dasti/domain/fileRules';
import * as z from 'zod/mini';
import { readRecords } from '../core/records.js';
import { idSchema } from '../core/schemas.js';
import { commitCommand, runTransaction } from '../core/unitOfWork.js';
import { copyFile } from '../files/fileStore.js';
import { assertTaskAction, loadTask, readTaskForAction } from '../tasks/taskStore.js';
import { assertDraftContent } from './assertDraftContent.js';
import { createDraft, toDraftResult } from './createDraft.js';

function buildCopiedContent(source, filingDate) {
  const isHearingAhead = source.nextHearingDate !== null && source.nextHearingDate >= filingDate;
  const nextHearingDate = isHearingAhead ? source.nextHearingDate : null;
  return pickDraftContent({ ...source, filingDate, nextHearingDate });
}

/** The draft exists before its files do, so deleting the draft also removes an interrupted copy. */
function ensureDraft(context, taskId, content) {
  return runTransaction(context, async (unit) => {
    await assertDraftContent(unit, content);
    const draft = await unit.get(`taskDetails/${taskId}`);
    if (draft) assertTaskAction(unit, draft, 'editDraft');
    else await createDraft(unit, { taskId, user: context.user, content });
  });
}

async function copyDocumentFiles(context, sourceTaskId, taskId) {
  const documents = await readRecords(
    context.db.collection(`tasks/${sourceTaskId}/documents`).orderBy('uploadedAt'),
  );
  const currentDocuments = documents.filter(isCurrentDocument);
  return Promise.all(
    currentDocuments.map(async (document) => {
      const fileKey = `tasks/${taskId}/documents/${document.id}`;
      await copyFile(context, document.fileKey, fileKey);
      return { ...document, taskId, fileKey, replacesDocumentId: null };
    }),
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
    await ensureDraft(context, taskId, buildCopiedContent(source, filingDate));
    const copies = withDocuments ? await copyDocumentFiles(context, sourceTaskId, taskId) : [];

    return commitCommand(context, async (unit) => {
      const draft = await loadTask(unit, taskId);
      assertTaskAction(unit, draft, 'editDraft');
      const documentsPath = `tasks/${taskId}/documents`;
      const attachedDocuments = await unit.query(unit.db.collection(documentsPath).limit(1));
      if (attachedDocuments.length === 0) {
        // Lists sort by uploadedAt, so the index keeps the order of the source task.
        copies.forEach(({ id, ...document }, index) =>
          unit.create(`${documentsPath}/${id}`, { ...document, uploadedAt: unit.now + index }),
        );
      }
      return toDraftResult(draft);
    });
  },
};
