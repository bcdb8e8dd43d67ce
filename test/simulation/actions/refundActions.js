// A transfer's reference states whether the bank made it or an operator recorded it by mistake.
import { randomUUID } from 'node:crypto';
import { findRecords } from '../../support/storedRecords.js';
import { callAsOperator } from './operatorActions.js';
import { pickRecord } from './pickRecord.js';

const REAL_TRANSFER_PREFIX = 'UTR';
const MISTAKEN_TRANSFER_PREFIX = 'ERR';
const FAILURE_COUNT_UNTIL_STUCK = 3;
const reason = 'Checked against the bank statement';

export const isRealTransfer = (bankReference) => bankReference.startsWith(REAL_TRANSFER_PREFIX);

function createTransferAction(referencePrefix) {
  return (simulation, { id: refundId }) =>
    callAsOperator(simulation, 'payments.recordManualRefund', {
      refundId,
      bankReference: referencePrefix + randomUUID(),
    });
}

const recordRealTransfer = createTransferAction(REAL_TRANSFER_PREFIX);
const recordMistakenTransfer = createTransferAction(MISTAKEN_TRANSFER_PREFIX);

function releaseRefund(simulation, { id: refundId }) {
  return callAsOperator(simulation, 'payments.releaseRefund', { refundId, reason });
}

function voidTransfer(simulation, { id: refundId, refundRef: bankReference }) {
  return callAsOperator(simulation, 'payments.voidManualRefund', {
    refundId,
    bankReference,
    reason,
  });
}

/** Reads only what Needs Attention lists. */
async function listTakenOverRefunds({ backend }) {
  const refunds = await findRecords(backend, 'refunds', { state: 'pending' });
  return refunds.filter(({ stuckAt, takenOverBy }) => stuckAt !== null && takenOverBy !== null);
}

/** An advocate reports a missing transfer only when a notice has told them of it. */
async function listReportedRefunds({ backend }) {
  const notices = await findRecords(backend, 'notices', { kind: 'refund_completed' });
  const refunds = await findRecords(backend, 'refunds', { state: 'succeeded' });
  return refunds
    .filter(({ refundRef }) => refundRef.startsWith(MISTAKEN_TRANSFER_PREFIX))
    .filter(({ advocateId, refundRef }) =>
      notices.some(({ userId, params }) => userId === advocateId && params.refundRef === refundRef),
    );
}

export async function retryRefund(simulation) {
  const refund = await pickRecord(simulation, 'refunds', 'pending');
  if (refund) await callAsOperator(simulation, 'payments.retryRefund', { refundId: refund.id });
}

/** Other workers change the faults meanwhile, so the takeover races with the gateway's payment. */
export async function takeOverRefusedRefund(simulation) {
  const refund = await pickRecord(simulation, 'refunds', 'pending');
  if (!refund) return;
  const input = { refundId: refund.id };
  await simulation.backend.gateway.setFaults({ refundStatus: 'failed' });
  for (let count = refund.failureCount; count < FAILURE_COUNT_UNTIL_STUCK; count += 1) {
    await callAsOperator(simulation, 'payments.retryRefund', input);
  }
  await callAsOperator(simulation, 'payments.takeOverRefund', input);
}

export async function advanceTakenOverRefund(simulation) {
  const { random } = simulation;
  const refund = random.pickItem(await listTakenOverRefunds(simulation));
  const runAction = random.pickItem([recordRealTransfer, recordMistakenTransfer, releaseRefund]);
  if (refund) await runAction(simulation, refund);
}

export async function voidReportedTransfer(simulation) {
  const refund = simulation.random.pickItem(await listReportedRefunds(simulation));
  if (refund) await voidTransfer(simulation, refund);
}

/** Voids every reported transfer, then pays or releases every refund that is taken over. */
export async function completeManualRefunds(simulation) {
  for (const refund of await listReportedRefunds(simulation))
    await voidTransfer(simulation, refund);
  for (const refund of await listTakenOverRefunds(simulation)) {
    await simulation.random.pickItem([recordRealTransfer, releaseRefund])(simulation, refund);
  }
}
