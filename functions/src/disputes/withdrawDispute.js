import { DomainError } from '@dasti/domain/errors';
import * as z from 'zod/mini';
import { idSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { loadTask } from '../tasks/taskStore.js';
import { closeDispute, notifyParties } from './disputeStore.js';

export const withdrawDispute = {
  roles: ['advocate', 'runner'],
  input: z.object({ disputeId: idSchema }),
  run: (context, { disputeId }) =>
    commitCommand(context, async (unit) => {
      const dispute = await unit.get(`disputes/${disputeId}`);
      if (!dispute?.partyIds.includes(unit.actor.id)) throw new DomainError('not_found');
      if (dispute.raisedBy !== unit.actor.id) throw new DomainError('forbidden');
      const task = await loadTask(unit, dispute.taskId);
      await closeDispute(unit, { dispute, task, outcome: 'withdrawn' });
      notifyParties(unit, task, 'dispute_withdrawn');
    }),
};
