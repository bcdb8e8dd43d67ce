import { phoneSchema } from '@dasti/domain/accountForms';
import { commitCommand } from '../core/unitOfWork.js';
import { updateCallerAccount } from './userStore.js';

export const updatePhone = {
  roles: ['runner'],
  input: phoneSchema,
  run: (context, { phone }) =>
    commitCommand(context, async (unit) => {
      await updateCallerAccount(unit, { phone });
    }),
};
