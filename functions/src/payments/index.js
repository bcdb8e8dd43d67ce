import { checkPayment } from './checkPayment.js';
import { createPayment } from './createPayment.js';
import { retryRefund } from './retryRefund.js';
import { sendRefund } from './sendRefund.js';
import { reconcilePayment } from './settlePayment.js';

export const commands = { checkPayment, createPayment, retryRefund };

export const jobs = { sendRefund };

export const sweepSteps = {
  reconcilePayments: {
    buildQuery: ({ db, clock }) =>
      db.collection('payments').where('nextCheckAt', '<=', clock.now()),
    processRecord: reconcilePayment,
  },
};
