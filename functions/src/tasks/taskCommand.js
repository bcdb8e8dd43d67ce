import * as z from 'zod/mini';
import { idSchema, nonNegativeIntSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { changeTask } from './changeTask.js';
import { loadTask } from './taskStore.js';

export const taskVersionShape = { taskId: idSchema, version: nonNegativeIntSchema };

export function toTaskResult({ id, status, version }) {
  return { taskId: id, status, version };
}

/** Builds the command of an action that takes no input beyond the task and its version. */
export function createTaskCommand({ role, action }) {
  return {
    roles: [role],
    input: z.object(taskVersionShape),
    run: (context, { taskId, version }) =>
      commitCommand(context, async (unit) => {
        const task = await loadTask(unit, taskId);
        return toTaskResult(await changeTask(unit, task, { action, version }));
      }),
  };
}
