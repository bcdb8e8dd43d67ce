import { HOUR_MS } from '@dasti/domain/durations';
import * as textFields from '@dasti/domain/fields/freeText';
import * as z from 'zod/mini';
import { consumeRateLimit } from '../core/rateLimits.js';
import { idSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { recordNotice } from '../notices/recordNotice.js';
import { assertTaskAction, loadTask } from './taskStore.js';

const MESSAGE_RATE_LIMIT = { maxCount: 300, windowMs: HOUR_MS };

export const sendMessage = {
  roles: ['advocate', 'runner'],
  input: z.object({ taskId: idSchema, text: textFields.message }),
  run: (context, { taskId, text }) =>
    commitCommand(context, async (unit) => {
      const senderId = unit.actor.id;
      const task = await loadTask(unit, taskId);
      assertTaskAction(unit, task, 'sendMessage');
      await consumeRateLimit(unit, `messages_${senderId}`, MESSAGE_RATE_LIMIT);

      const messageId = unit.generateId();
      unit.create(`tasks/${taskId}/messages/${messageId}`, {
        taskId,
        senderId,
        text,
        sentAt: unit.now,
      });
      const userId = senderId === task.advocateId ? task.runnerId : task.advocateId;
      // One notice a thread and recipient: each message marks it unread again.
      recordNotice(unit, {
        id: `message_${taskId}_${userId}`,
        userId,
        kind: 'message_received',
        task,
      });
      return { messageId };
    }),
};
