import * as z from 'zod/mini';
import { loadUser, updateUser } from '../account/userStore.js';
import { recordAuditEntry } from '../core/auditLog.js';
import { idSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { recordNotice } from '../notices/recordNotice.js';
import { unflagActiveTasks } from './suspendedTasks.js';

export const restoreUser = {
  roles: ['operator'],
  input: z.object({ userId: idSchema }),
  run: (context, { userId }) =>
    commitCommand(context, async (unit) => {
      const user = await loadUser(unit, userId);
      if (user.state === 'active') return;

      updateUser(unit, user, { state: 'active', suspendedAt: null });
      await unflagActiveTasks(unit, user);
      recordNotice(unit, { userId, kind: 'account_restored' });
      recordAuditEntry(unit, { action: 'restoreUser', userId });
    }),
};
