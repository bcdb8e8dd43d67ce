import * as z from 'zod/mini';
import { idSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { assertTaskAction, loadTask } from '../tasks/taskStore.js';
import { getDocumentsPath, recordDocumentChange } from './documentStore.js';

/** Removes a document from a draft. After payment a document can only be replaced. */
export const removeDocument = {
  roles: ['advocate'],
  input: z.object({ taskId: idSchema, documentId: idSchema }),
  run: (context, { taskId, documentId }) =>
    commitCommand(context, async (unit) => {
      const task = await loadTask(unit, taskId);
      assertTaskAction(unit, task, 'editDraft');
      const path = `${getDocumentsPath(taskId)}/${documentId}`;
      const document = await unit.get(path);
      if (document) {
        unit.delete(path);
        recordDocumentChange(unit, task);
        unit.enqueueJob('files.deleteFiles', { taskId, fileKeys: [document.fileKey] });
      }
      return { documentId };
    }),
};
