import { DAY_MS } from '@dasti/domain/durations';
import * as z from 'zod/mini';
import { consumeRateLimit } from '../core/rateLimits.js';
import { commitCommand } from '../core/unitOfWork.js';
import { notifyOperators } from '../notices/recordNotice.js';
import { loadUser, updateUser } from './userStore.js';

const REQUEST_LIMIT = { maxCount: 10, windowMs: DAY_MS };

export const requestDeletion = {
  roles: [null, 'advocate', 'runner'],
  allowSuspended: true,
  input: z.object({}),
  run: (context) =>
    commitCommand(context, async (unit) => {
      const user = await loadUser(unit, unit.actor.id);
      // A repeated request keeps its position in the operator's queue.
      if (user.deletionRequestedAt !== null) return;
      await consumeRateLimit(unit, `deletionRequest_${user.id}`, REQUEST_LIMIT);
      updateUser(unit, user, { deletionRequestedAt: unit.now });
      notifyOperators(unit, { kind: 'deletion_requested' });
    }),
};
