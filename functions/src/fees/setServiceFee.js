import { DomainError } from '@dasti/domain/errors';
import terms from '@dasti/domain/locales/en/terms';
import { SERVICE_CODES } from '@dasti/domain/services';
import * as z from 'zod/mini';
import { recordAuditEntry } from '../core/auditLog.js';
import { replaceVersionedRecord } from '../core/replaceVersionedRecord.js';
import { nonNegativeIntSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { wholeRupeesSchema } from './amountSchemas.js';

export const setServiceFee = {
  roles: ['operator'],
  input: z.object({
    code: z.enum(SERVICE_CODES, 'choice_required'),
    version: z.optional(nonNegativeIntSchema),
    baseFeePaise: wholeRupeesSchema,
    runnerPayoutPaise: wholeRupeesSchema,
    active: z.boolean('invalid'),
  }),
  async run(context, { code, version, baseFeePaise, runnerPayoutPaise, active }) {
    if (runnerPayoutPaise > baseFeePaise) {
      throw new DomainError('payout_exceeds_fee', { field: 'runnerPayoutPaise' });
    }
    const fee = { code, baseFeePaise, runnerPayoutPaise, active: active && baseFeePaise > 0 };
    return commitCommand(context, async (unit) => {
      const fields = { ...fee, label: terms.service[code], updatedAt: unit.now };
      await replaceVersionedRecord(unit, `serviceTypes/${code}`, { fields, version });
      recordAuditEntry(unit, { action: 'setServiceFee', details: fee });
    });
  },
};
