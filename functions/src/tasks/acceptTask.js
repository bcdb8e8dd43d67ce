import { DomainError } from '@dasti/domain/errors';
import { getFirstName } from '@dasti/domain/firstName';
import * as z from 'zod/mini';
import { commitOptimistically } from '../core/unitOfWork.js';
import { changeTask } from './changeTask.js';
import { taskVersionShape, toTaskResult } from './taskCommand.js';
import { loadTask, readTask, readTaskForAction } from './taskStore.js';

/** Optimistic, because the read locks of competing runners would block each other's commits. */
async function commitAcceptance(context, { taskId, version }) {
  const { user, runnerProfile } = context;
  const { snapshot } = await readTask(context, taskId);
  return commitOptimistically(context, snapshot, async (unit) => {
    // This read conflicts with a concurrent suspension, which therefore sees every accepted task.
    const { state } = await unit.get(`users/${user.id}`);
    if (state !== 'active') {
      throw new DomainError(state === 'erased' ? 'account_erased' : 'account_suspended');
    }
    const task = await loadTask(unit, taskId);
    // The winner can retry under a new requestId, as after a restart of the app.
    if (task.runnerId === user.id) {
      if (task.status === 'cancelled') throw new DomainError('task_cancelled');
      return toTaskResult(task);
    }

    const changes = {
      runnerId: user.id,
      runnerFirstName: getFirstName(user.fullName ?? ''),
      runnerHasPortrait: Boolean(runnerProfile?.portraitFileKey),
    };
    return toTaskResult(await changeTask(unit, task, { action: 'accept', version, changes }));
  });
}

export const acceptTask = {
  roles: ['runner'],
  needsRunnerProfile: true,
  input: z.object(taskVersionShape),
  async run(context, input) {
    try {
      return await commitAcceptance(context, input);
    } catch (error) {
      // A loser's transaction can end in a lock timeout; a fresh read turns it into already_taken.
      if (!(error instanceof DomainError)) await readTaskForAction(context, input.taskId, 'accept');
      throw error;
    }
  },
};
