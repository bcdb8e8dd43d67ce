import { ROLES } from '@dasti/domain/actor';
import { DomainError } from '@dasti/domain/errors';
import * as z from 'zod/mini';
import { runTransaction } from '../core/unitOfWork.js';
import { syncAuthUser } from './syncAuthUser.js';
import { loadUser, updateUser } from './userStore.js';

export const chooseRole = {
  roles: [null, ...ROLES],
  input: z.object({ role: z.enum(['advocate', 'runner'], 'invalid') }),
  async run(context, { role }) {
    const userId = context.actor.id;
    await runTransaction(context, async (unit) => {
      const user = await loadUser(unit, userId);
      if (user.role === role) return;
      if (user.role !== null) throw new DomainError('role_already_chosen');
      updateUser(unit, user, { role });
      // Sets the claim if this process exits between the commit and the call below.
      unit.enqueueJob('account.syncAuthUser', { userId });
    });
    await syncAuthUser(context, { userId });
    return { role };
  },
};
