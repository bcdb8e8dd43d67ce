import { checkPayment } from './checkPayment.js';
import { createPayment } from './createPayment.js';
import { recordManualRefund } from './recordManualRefund.js';
import { releaseRefund } from './releaseRefund.js';
import { retryRefund } from './retryRefund.js';
import { sendRefund } from './sendRefund.js';
import { reconcilePayment } from './settlePayment.js';
import { takeOverRefund } from './takeOverRefund.js';
import { voidManualRefund } from './voidManualRefund.js';

export const commands = {
  checkPayment,
  createPayment,
  retryRefund,
  takeOverRefund,
  releaseRefund,
  recordManualRefund,
  voidManualRefund,
};

export const jobs = { sendRefund };

export const sweepSteps = {
  reconcilePayments: {
    buildQuery: ({ db, clock }) =>
      db.collection('payments').where('nextCheckAt', '<=', clock.now()),
    processRecord: reconcilePayment,
  },
};
