import * as z from 'zod/mini';
import { recordAuditEntry } from '../core/auditLog.js';
import { commitCommand } from '../core/unitOfWork.js';
import { wholeRupeesSchema } from './amountSchemas.js';

export const setCourtFeeCap = {
  roles: ['operator'],
  input: z.object({ courtFeeCapPaise: wholeRupeesSchema }),
  run: (context, { courtFeeCapPaise }) =>
    commitCommand(context, async (unit) => {
      unit.set('config/fees', { courtFeeCapPaise, updatedAt: unit.now });
      recordAuditEntry(unit, { action: 'setCourtFeeCap', details: { courtFeeCapPaise } });
    }),
};
