import { DAY_MS } from '@dasti/domain/durations';
import { toIstDate } from '@dasti/domain/istDates';
import { GrpcStatus } from 'firebase-admin/firestore';
import { InjectedFault } from '../faults.js';
import { filterBy } from './collections.js';

/** Delivery of an older notice may have been given up. */
const NOTICE_DELIVERY_TIMEOUT_MS = 7 * DAY_MS;

const listIds = (records) => records.map(({ id }) => id);

function* checkNothingIsPending({ payments, refunds, operations, paidTasks, now }) {
  yield ['Unsettled payments', listIds(filterBy(payments, { state: 'created' })), []];
  yield ['Pending refunds', listIds(filterBy(refunds, { state: 'pending' })), []];
  yield ['Unfinished jobs', operations.flatMap(({ jobs }) => jobs), []];

  const expiredTasks = filterBy(paidTasks, { status: 'posted' }).filter(
    ({ filingDate }) => filingDate < toIstDate(now),
  );
  yield ['Posted tasks past their filing date', listIds(expiredTasks), []];
  const overdueTasks = filterBy(paidTasks, { status: 'submitted', openDisputeCount: 0 }).filter(
    ({ receiptId, autoConfirmAt }) => receiptId && autoConfirmAt <= now,
  );
  yield ['Submitted tasks past autoConfirmAt', listIds(overdueTasks), []];
}

function* checkTimedOutPayments({ pendingGatewayPayments, payments, now }) {
  for (const { paymentId } of pendingGatewayPayments) {
    const [{ state, unansweredAt, nextCheckAt }] = filterBy(payments, { id: paymentId });
    yield [
      `Timed-out payment ${paymentId}`,
      { state, unansweredAt, isPolled: nextCheckAt > now },
      { state: 'failed', unansweredAt: null, isPolled: true },
    ];
  }
}

function* checkNoticeDelivery({ notices, notifierCalls, now }) {
  const undeliveredNotices = notices
    .filter(({ createdAt }) => now <= createdAt + NOTICE_DELIVERY_TIMEOUT_MS)
    .filter(
      ({ userId, kind, taskId }) => filterBy(notifierCalls, { userId, kind, taskId }).length === 0,
    );
  yield ['Notices that never reached the Notifier', listIds(undeliveredNotices), []];
}

function* checkAuditLog({ history, auditLog }) {
  const commandNames = history
    .map(({ commandName }) => commandName)
    .filter((name) => /^oversight\.|resolveDispute|(start|release|mark)Payout|Refund$/.test(name));
  for (const commandName of new Set(commandNames)) {
    const entries = filterBy(auditLog, { action: commandName.split('.')[1] });
    yield [
      `Audit entries of ${commandName}`,
      entries.length,
      filterBy(history, { commandName }).length,
    ];
  }
}

function* checkErrorLogs({ logs }) {
  const unexpectedErrors = filterBy(logs, { severity: 'error' }).filter(
    ({ error }) => error?.name !== InjectedFault.name && error?.code !== GrpcStatus.ABORTED,
  );
  yield ['Logged errors', unexpectedErrors, []];
}

export const RECOVERY_INVARIANTS = [
  checkNothingIsPending,
  checkTimedOutPayments,
  checkNoticeDelivery,
  checkAuditLog,
  checkErrorLogs,
];
