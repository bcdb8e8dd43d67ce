import { DAY_MS } from '@dasti/domain/durations';
import { DomainError } from '@dasti/domain/errors';
import { message as messageField } from '@dasti/domain/fields/freeText';
import * as z from 'zod/mini';
import { consumeRateLimit } from '../core/rateLimits.js';
import { idSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { notifyOperators } from '../notices/recordNotice.js';
import { toTaskLink } from '../tasks/taskLink.js';
import { assertTaskAction, getPartyIds, loadTask } from '../tasks/taskStore.js';
import { changeOpenDisputeCount, loadTaskDisputes, notifyParties } from './disputeStore.js';

const MAX_DISPUTES_PER_PARTY = 5;
const DISPUTE_RATE_LIMIT = { maxCount: 30, windowMs: DAY_MS };

async function enforceLimits(unit, taskId) {
  const disputes = await loadTaskDisputes(unit, taskId);
  const ownDisputes = disputes.filter(({ raisedBy }) => raisedBy === unit.actor.id);
  if (ownDisputes.some(({ state }) => state === 'open')) {
    throw new DomainError('dispute_already_open');
  }
  if (ownDisputes.length >= MAX_DISPUTES_PER_PARTY) {
    throw new DomainError('too_many_disputes', { maxCount: MAX_DISPUTES_PER_PARTY });
  }
  await consumeRateLimit(unit, `disputes_${unit.actor.id}`, DISPUTE_RATE_LIMIT);
}

export const openDispute = {
  roles: ['advocate', 'runner'],
  input: z.object({ taskId: idSchema, text: messageField }),
  run: (context, { taskId, text }) =>
    commitCommand(context, async (unit) => {
      const task = await loadTask(unit, taskId);
      assertTaskAction(unit, task, 'openDispute');
      await enforceLimits(unit, taskId);

      const disputeId = unit.generateId();
      unit.create(`disputes/${disputeId}`, {
        ...toTaskLink(task),
        partyIds: getPartyIds(task),
        raisedBy: unit.actor.id,
        raisedByRole: unit.actor.role,
        text,
        state: 'open',
        createdAt: unit.now,
        resolvedAt: null,
        outcome: null,
        resolution: null,
      });
      await changeOpenDisputeCount(unit, task, 1);
      notifyParties(unit, task, 'dispute_opened');
      notifyOperators(unit, { kind: 'dispute_opened', task });
      return { disputeId };
    }),
};
