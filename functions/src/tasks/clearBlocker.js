import * as z from 'zod/mini';
import { idSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { deleteBlockerSlip, NO_BLOCKER_FIELDS } from './blockerStore.js';
import { changeTask } from './changeTask.js';
import { toTaskResult } from './taskCommand.js';
import { loadTask } from './taskStore.js';

export const clearBlocker = {
  roles: ['advocate', 'runner'],
  input: z.object({ taskId: idSchema }),
  run: (context, { taskId }) =>
    commitCommand(context, async (unit) => {
      const task = await loadTask(unit, taskId);
      const nextTask = await changeTask(unit, task, {
        action: 'clearBlocker',
        changes: NO_BLOCKER_FIELDS,
      });
      deleteBlockerSlip(unit, task);
      return toTaskResult(nextTask);
    }),
};
