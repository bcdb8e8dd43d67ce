import * as z from 'zod/mini';
import { commitCommand } from '../core/unitOfWork.js';
import { changeTask } from './changeTask.js';
import { taskVersionShape, toTaskResult } from './taskCommand.js';
import { loadTask } from './taskStore.js';

/** Builds the command of an action that takes no input beyond the task and its version. */
function createStatusCommand({ role, action }) {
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

export const markOnTheWay = createStatusCommand({ role: 'runner', action: 'markOnTheWay' });
export const markAtCourt = createStatusCommand({ role: 'runner', action: 'markAtCourt' });
export const confirmTask = createStatusCommand({ role: 'advocate', action: 'confirm' });
export const cancelTask = createStatusCommand({ role: 'advocate', action: 'cancel' });
