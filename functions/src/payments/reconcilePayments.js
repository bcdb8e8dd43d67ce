import { reconcilePayment } from './settlePayment.js';

export const reconcilePayments = {
  buildQuery: ({ db, clock }) => db.collection('payments').where('nextCheckAt', '<=', clock.now()),
  processRecord: reconcilePayment,
};
