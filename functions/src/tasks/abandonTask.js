import { FieldValue } from 'firebase-admin/firestore';
import * as z from 'zod/mini';
import { commitCommand } from '../core/unitOfWork.js';
import { changeTask } from './changeTask.js';
import { taskVersionShape, toTaskResult } from './taskCommand.js';
import { loadTask } from './taskStore.js';

export const abandonTask = {
  roles: ['runner'],
  input: z.object(taskVersionShape),
  run: (context, { taskId, version }) =>
    commitCommand(context, async (unit) => {
      const task = await loadTask(unit, taskId);
      const nextTask = await changeTask(unit, task, { action: 'abandon', version });
      unit.update(`runnerProfiles/${unit.actor.id}`, {
        abandonedTaskCount: FieldValue.increment(1),
      });
      return toTaskResult(nextTask);
    }),
};
