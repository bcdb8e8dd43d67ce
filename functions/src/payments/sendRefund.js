import { RETRY_LATER } from '../core/jobRunner.js';
import { readRecord } from '../core/records.js';
import { reconcileRefund } from './settleRefund.js';

/** The job that repeats until the gateway confirms the refund. */
export async function sendRefund(context, { refundId }) {
  const refund = await readRecord(context.db.doc(`refunds/${refundId}`));
  const { state } = await reconcileRefund(context, refund);
  return state === 'pending' ? RETRY_LATER : null;
}
