import { billingSchema } from '@dasti/domain/accountForms';
import { DomainError } from '@dasti/domain/errors';
import { commitCommand } from '../core/unitOfWork.js';
import { updateCallerAccount } from './userStore.js';

export const updateBilling = {
  roles: ['advocate'],
  input: billingSchema,
  async run(context, billing) {
    // A GSTIN starts with its state's code, and that state decides between CGST + SGST and IGST.
    if (billing.gstin && !billing.gstin.startsWith(billing.stateCode)) {
      throw new DomainError('gstin_state_mismatch', { field: 'gstin' });
    }
    return commitCommand(context, async (unit) => {
      await updateCallerAccount(unit, { billing });
    });
  },
};
