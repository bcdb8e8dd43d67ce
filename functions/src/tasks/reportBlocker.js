import { BLOCKER_REASONS } from '@dasti/domain/blockerReasons';
import { DAY_MS } from '@dasti/domain/durations';
import * as textFields from '@dasti/domain/fields/freeText';
import { makeOptional } from '@dasti/domain/fields/optional';
import * as z from 'zod/mini';
import { consumeRateLimit } from '../core/rateLimits.js';
import { idSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { claimUpload } from '../files/claimUpload.js';
import { notifyOperators } from '../notices/recordNotice.js';
import { changeTask } from './changeTask.js';
import { toTaskResult } from './taskCommand.js';
import { loadTask, readTaskForAction } from './taskStore.js';

const BLOCKER_RATE_LIMIT = { maxCount: 100, windowMs: DAY_MS };

async function claimSlip(context, { taskId, slipUploadId }) {
  await readTaskForAction(context, taskId, 'reportBlocker');
  const fileKey = `tasks/${taskId}/slips/${slipUploadId}`;
  return (await claimUpload(context, { uploadId: slipUploadId, fileKey })).fileKey;
}

export const reportBlocker = {
  roles: ['runner'],
  input: z.object({
    taskId: idSchema,
    reason: z.enum(BLOCKER_REASONS, 'required'),
    note: makeOptional(textFields.reason),
    slipUploadId: z.nullish(idSchema),
  }),
  async run(context, input) {
    const { taskId, reason, note, slipUploadId } = input;
    const slipFileKey = slipUploadId ? await claimSlip(context, input) : null;
    return commitCommand(context, async (unit) => {
      const task = await loadTask(unit, taskId);
      const blocker = { reason, note, slipFileKey, reportedAt: unit.now };
      const changes = { blocker, blockedAt: unit.now };
      const nextTask = await changeTask(unit, task, { action: 'reportBlocker', changes });
      await consumeRateLimit(unit, `blockers_${unit.actor.id}`, BLOCKER_RATE_LIMIT);
      notifyOperators(unit, { kind: 'blocker_reported', task });
      return toTaskResult(nextTask);
    });
  },
};
