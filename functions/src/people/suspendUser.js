import { DomainError } from '@dasti/domain/errors';
import { reason as reasonField } from '@dasti/domain/fields/freeText';
import * as z from 'zod/mini';
import { loadUser, updateUser } from '../account/userStore.js';
import { recordAuditEntry } from '../core/auditLog.js';
import { idSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { recordNotice } from '../notices/recordNotice.js';
import { flagActiveTasks } from './suspendedTasks.js';

export const suspendUser = {
  roles: ['operator'],
  input: z.object({ userId: idSchema, reason: reasonField }),
  run: (context, { userId, reason }) =>
    commitCommand(context, async (unit) => {
      if (userId === unit.actor.id) throw new DomainError('own_account');
      const user = await loadUser(unit, userId);
      if (user.state === 'suspended') return;

      updateUser(unit, user, { state: 'suspended', suspendedAt: unit.now });
      await flagActiveTasks(unit, user);
      recordNotice(unit, { userId, kind: 'account_suspended' });
      recordAuditEntry(unit, { action: 'suspendUser', userId, reason });
    }),
};
