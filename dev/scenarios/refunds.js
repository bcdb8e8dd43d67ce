import { readRecord, readRecords } from '../../functions/src/core/records.js';
import { createTaskInStatus } from './tasks.js';

/** Cancels a new task and retries its refund, which the gateway fails, until the refund is stuck. */
export async function createRefusedRefund(backend, { advocate, operator }) {
  await backend.gateway.setFaults({ refundStatus: 'failed' });
  const task = await createTaskInStatus(backend, { advocate, status: 'cancelled' });
  await backend.runJobs();

  const refundsQuery = backend.db.collection('refunds').where('taskId', '==', task.id);
  let [refund] = await readRecords(refundsQuery);
  while (refund.stuckAt === null) {
    await backend.call(operator, 'payments.retryRefund', { refundId: refund.id });
    [refund] = await readRecords(refundsQuery);
  }
  await backend.gateway.setFaults({});
  return refund;
}

/** Takes a refused refund over and records its bank transfer. */
export async function createManualRefund(backend, { advocate, operator }) {
  const { id: refundId } = await createRefusedRefund(backend, { advocate, operator });
  const bankReference = `UTR${refundId}`;
  await backend.call(operator, 'payments.takeOverRefund', { refundId });
  await backend.call(operator, 'payments.recordManualRefund', { refundId, bankReference });
  return readRecord(backend.db.doc(`refunds/${refundId}`));
}
