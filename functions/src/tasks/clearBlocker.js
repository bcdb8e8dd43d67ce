import * as z from 'zod/mini';
import { idSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { changeTask } from './changeTask.js';
import { toTaskResult } from './taskCommand.js';
import { loadTask } from './taskStore.js';

export const clearBlocker = {
  roles: ['advocate', 'runner'],
  input: z.object({ taskId: idSchema }),
  run: (context, { taskId }) =>
    commitCommand(context, async (unit) => {
      const task = await loadTask(unit, taskId);
      const changes = { blocker: null, blockedAt: null };
      const nextTask = await changeTask(unit, task, { action: 'clearBlocker', changes });
      const { slipFileKey } = task.blocker;
      if (slipFileKey) unit.enqueueJob('files.deleteFiles', { taskId, fileKeys: [slipFileKey] });
      return toTaskResult(nextTask);
    }),
};
