import * as z from 'zod/mini';
import { idSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { assertTaskAction, loadTask } from '../tasks/taskStore.js';
import { deleteDraft } from './deleteDraft.js';

export const discardDraft = {
  roles: ['advocate'],
  input: z.object({ taskId: idSchema }),
  run: (context, { taskId }) =>
    commitCommand(context, async (unit) => {
      const task = await loadTask(unit, taskId);
      assertTaskAction(unit, task, 'discardDraft');
      await deleteDraft(unit, task);
      return { taskId };
    }),
};
