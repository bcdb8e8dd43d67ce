import * as z from 'zod/mini';
import { commitCommand } from '../core/unitOfWork.js';
import { updateCallerAccount } from './userStore.js';

export const withdrawDeletion = {
  roles: [null, 'advocate', 'runner'],
  allowSuspended: true,
  input: z.object({}),
  run: (context) =>
    commitCommand(context, async (unit) => {
      await updateCallerAccount(unit, { deletionRequestedAt: null });
    }),
};
