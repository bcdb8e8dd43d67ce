import { createBackend } from '../../../dev/scenarios/createBackend.js';
import { readRecords, toRecord } from '../../../functions/src/core/records.js';
import { isRealTransfer } from '../actions/refundActions.js';
import { filterBy } from './collections.js';

const COLLECTION_NAMES = [
  'adjustments',
  'auditLog',
  'disputes',
  'earnings',
  'ledgerEntries',
  'notices',
  'operations',
  'payments',
  'payouts',
  'refunds',
  'taskDetails',
  'taxDocuments',
];

/** Lists the refund of each transfer that the bank made, whatever state is stored for it. */
function listBankRefunds(history, refunds) {
  return filterBy(history, { commandName: 'payments.recordManualRefund' })
    .filter(({ input }) => isRealTransfer(input.bankReference))
    .flatMap(({ input }) => filterBy(refunds, { id: input.refundId }));
}

/** Compares commit times, because the simulated clock also jumps back. */
async function readDocumentsAtPosting({ db }, taskId) {
  const { createTime: postedTime } = await db.doc(`feeQuotes/${taskId}`).get();
  const { docs } = await db.collection(`tasks/${taskId}/documents`).get();
  return docs.filter(({ createTime }) => createTime < postedTime).map(toRecord);
}

/** Reads the final state of a run: every collection by name, with what the outside world saw. */
export async function readSnapshot({ backend, operators, runners, history }) {
  const { call } = createBackend(backend);
  const readCollection = (path) => readRecords(backend.db.collection(path));
  const collections = Object.fromEntries(
    await Promise.all(COLLECTION_NAMES.map(async (name) => [name, await readCollection(name)])),
  );

  const paidTasks = await Promise.all(
    collections.taskDetails
      .filter(({ status }) => status !== 'draft')
      .map(async (task) => ({
        ...task,
        payment: collections.payments.find(({ id }) => id === task.paymentId),
        documentsAtPosting: await readDocumentsAtPosting(backend, task.id),
        events: await readCollection(`tasks/${task.id}/statusEvents`),
        receipts: await readCollection(`tasks/${task.id}/receipts`),
        commands: history.filter(({ input }) => input.taskId === task.id),
      })),
  );
  const months = [...new Set(collections.ledgerEntries.map(({ month }) => month))];
  const monthlyReports = await Promise.all(
    months.map(async (month) => ({
      ...(await call(operators[0], 'books.getMonth', { month })),
      runnerSummaries: await Promise.all(
        runners.map((runner) => call(runner, 'earnings.getSummary', { month })),
      ),
    })),
  );

  const { payments, refunds } = backend.gateway.records;
  return {
    ...collections,
    lines: [...collections.earnings, ...collections.adjustments],
    paidTasks,
    monthlyReports,
    history,
    now: backend.clock.now(),
    logs: backend.logs,
    notifierCalls: backend.notifier.calls,
    gatewayCharges: filterBy(Object.values(payments), { status: 'paid' }),
    pendingGatewayPayments: filterBy(Object.values(payments), { status: 'pending' }),
    receivedRefunds: [
      ...filterBy(Object.values(refunds), { status: 'succeeded' }),
      ...listBankRefunds(history, collections.refunds),
    ],
  };
}
