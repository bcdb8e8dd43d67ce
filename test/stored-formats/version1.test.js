// version1/ holds what the first release stored, and each task's id names its state. Never edit or
// regenerate it: a release that fails here needs a default or a migration. See docs/data.md.
import { AUTO_CONFIRM_DELAY_MS, CANCELLATION_WINDOW_MS } from '@dasti/domain/limits';
import { sumAmounts } from '@dasti/domain/settlement';
import { beforeAll, describe, expect, test } from 'vitest';
import { signUp } from '../../dev/scenarios/people.js';
import { advanceTask, readTask, startPayment, submitReceipt } from '../../dev/scenarios/tasks.js';
import { readDocuments } from '../../functions/src/files/documentStore.js';
import { downloadBytes, downloadPdfPages } from '../support/downloads.js';
import { setUpBackend } from '../support/setUpFixture.js';
import { findRecords, listFileKeys, readUser } from '../support/storedRecords.js';
import { loadDataSet, readDataSetFile } from './loadDataSet.js';

const SAVED_AT = Date.parse('2027-01-11T09:00:00+05:30');
const UNFILED_TASK_IDS = [
  'draft',
  'payment-pending',
  'webhook-lost',
  'posted',
  'accepted',
  'on-the-way',
  'at-court',
  'blocked',
];

const backend = await setUpBackend({ now: SAVED_AT + CANCELLATION_WINDOW_MS });
await loadDataSet(backend, 'version1');

async function findRecord(collectionPath, filters) {
  return (await findRecords(backend, collectionPath, filters))[0];
}

const advocate = await findRecord('users', { email: 'advocate@dasti.test' });
const runner = await findRecord('users', { email: 'runner@dasti.test' });
const operator = await findRecord('users', { email: 'operator@dasti.test' });

const callAsOperator = (commandName, input) => backend.call(operator, commandName, input);

describe('the saved data', () => {
  test('signs an address in to its account', async () => {
    expect((await signUp(backend, { email: advocate.email })).id).toBe(advocate.id);
  });

  test("gives the runner a task's document byte for byte", async () => {
    const [{ id: documentId }] = await readDocuments(backend, 'accepted');
    const input = { kind: 'document', taskId: 'accepted', documentId };
    const link = await backend.call(runner, 'files.getFileLink', input);
    expect(await downloadBytes(link)).toEqual(readDataSetFile('version1', 'files/petition.pdf'));
  });

  test('answers a repeated request with its first result', async () => {
    const { id: messageId, taskId, text } = await findRecord('tasks/accepted/messages');
    const input = { taskId, text, requestId: 'saved-request' };
    expect(await backend.call(advocate, 'tasks.sendMessage', input)).toEqual({ messageId });
  });

  test('makes a filing record', async () => {
    const input = { taskId: 'submitted' };
    const link = await backend.call(advocate, 'paperwork.getFilingRecordLink', input);
    expect(await downloadPdfPages(link)).toEqual([
      expect.stringContaining('4471/2027'),
      expect.stringContaining('Acknowledgement receipt'),
    ]);
  });

  test('makes the PDF of an invoice', async () => {
    const { id: taxDocumentId } = await findRecord('taxDocuments', { taskId: 'fee-claimed' });
    const link = await backend.call(advocate, 'paperwork.getTaxDocumentLink', { taxDocumentId });
    expect(await downloadPdfPages(link)).toEqual([expect.stringContaining('Total paid ₹439.40')]);
  });

  test('lets the operator approve the pending verification', async () => {
    const { id: verificationId, userId } = await findRecord('verifications', { state: 'pending' });
    await callAsOperator('people.reviewVerification', { verificationId, decision: 'approved' });
    expect((await readUser(backend, { id: userId })).verificationState).toBe('approved');
  });
});

async function payForDrafts() {
  const { gateway } = backend;
  const [pendingPayment] = await gateway.listPendingPayments();
  const task = await readTask(backend, 'draft');
  const newPayment = await startPayment(backend, { advocate, task });
  await gateway.completePayment(pendingPayment.gatewayRef, 'paid');
  await gateway.completePayment(newPayment.gatewayRef, 'paid');
}

async function submitReceipts() {
  await backend.call(advocate, 'tasks.clearBlocker', { taskId: 'blocked' });
  for (const id of UNFILED_TASK_IDS) {
    await advanceTask(backend, { task: { id }, status: 'submitted', runner });
  }
  await submitReceipt(backend, { runner, taskId: 'receipt-voided' });
}

async function payRunner() {
  const claim = { taskId: 'fee-claimed', approvedPaise: 80_00, reason: 'The proof shows ₹80.' };
  await callAsOperator('oversight.settleCourtFee', claim);
  await callAsOperator('payouts.startPayout', { runnerId: runner.id });
  for (const { id: payoutId } of await findRecords(backend, 'payouts')) {
    await callAsOperator('payouts.markPayoutPaid', { payoutId, bankReference: 'UTR42' });
  }
}

// Each of the 15 tasks costs ₹389.40 with a payout of ₹200, and one has a court fee of ₹50.
describe('once its live tasks are finished', () => {
  beforeAll(async () => {
    await backend.runSweep();
    await payForDrafts();
    await submitReceipts();
    const { id: disputeId } = await findRecord('disputes');
    await callAsOperator('disputes.resolveDispute', { disputeId, reason: 'The stamp is there.' });
    backend.clock.advance(AUTO_CONFIRM_DELAY_MS);
    await backend.runJobs();
    await backend.runSweep();
    await payRunner();
    await backend.runJobs();
  });

  test('every task is done, except the two cancelled ones', async () => {
    const tasks = await findRecords(backend, 'taskDetails');
    expect(tasks.filter(({ status }) => status !== 'done')).toMatchObject([
      { id: 'expiring', status: 'cancelled' },
      { id: 'refund-pending', status: 'cancelled' },
    ]);
  });

  test('the saved mail job was sent', async () => {
    const { reference } = await readTask(backend, 'posted');
    const subjects = backend.mailer.messages.map(({ subject }) => subject);
    expect(subjects).toContain(`Dasti: Task posted (${reference})`);
  });

  test('Books accounts for every paisa', async () => {
    const { totals, balances } = await callAsOperator('books.getMonth', { month: '2027-01' });
    expect(totals).toMatchObject({
      takenPaise: 15 * 389_40 + 50_00,
      refundedPaise: 2 * 389_40,
      // The runner is also paid for one cancelled task, and repaid a court fee of ₹80.
      paidPaise: 14 * 200_00 + 80_00,
      gstPaise: 13 * 59_40,
      marginPaise: 13 * 130_00 - 200_00 - 30_00,
    });
    expect(balances).toEqual({ heldPaise: 0, owedPaise: 0, pendingRefundPaise: 0 });
  });

  test('the gateway charged and refunded each task once', () => {
    const { payments, refunds } = backend.gateway.records;
    expect(sumAmounts(Object.values(payments))).toBe(15 * 389_40 + 50_00);
    expect(sumAmounts(Object.values(refunds))).toBe(2 * 389_40);
  });

  test('invoice serials continue without a gap or a repeat', async () => {
    const invoices = await findRecords(backend, 'taxDocuments', { kind: 'invoice' });
    expect(invoices.map(({ serial }) => serial).sort()).toEqual(
      Array.from({ length: 15 }, (_item, index) => `DI2627-${String(index + 1).padStart(6, '0')}`),
    );
  });

  test('the interrupted erasure has finished', async () => {
    expect(await findRecords(backend, 'erasures')).toEqual([]);
    expect(await listFileKeys(backend, 'incoming/')).toEqual([]);
  });

  test('no job failed or is left waiting', async () => {
    const operations = await findRecords(backend, 'operations');
    expect(operations.flatMap(({ jobs }) => jobs)).toEqual([]);
    expect(backend.logs.filter(({ severity }) => severity !== 'info')).toEqual([]);
  });
});
