import { settleCourtFee } from './settleCourtFee.js';
import { createSettlementCommand } from './settlementCommand.js';
import { voidReceipt } from './voidReceipt.js';

export const commands = {
  confirmTask: createSettlementCommand({ action: 'confirm', auditAction: 'confirmTask' }),
  cancelTask: createSettlementCommand({ action: 'cancel', auditAction: 'cancelTask' }),
  refundTask: createSettlementCommand({ action: 'refund', auditAction: 'refundTask' }),
  settleCourtFee,
  voidReceipt,
};
