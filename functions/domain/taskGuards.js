// Each guard takes `{ task, actor, now }` and returns an error code, or null when it passes.
import { toIstDate } from './istDates.js';
import { PAYMENT_CONFIRMATION_TIMEOUT_MS } from './limits.js';

/**
 * `documentsOpenedAt` closes the window for a server whose clock is behind the one that issued a
 * document link, so no instant allows both a cancellation and a download.
 */
export function isCancellationWindowOpen(task, now) {
  return task.windowEndsAt !== null && now < task.windowEndsAt && !task.documentsOpenedAt;
}

export function isPaymentConfirming(task, now) {
  return (
    Boolean(task.pendingPayment) &&
    now < task.pendingPayment.startedAt + PAYMENT_CONFIRMATION_TIMEOUT_MS
  );
}

export function requireApproval({ actor }) {
  return actor.isApproved ? null : 'not_approved';
}

export function requireNoConfirmingPayment({ task, now }) {
  return isPaymentConfirming(task, now) ? 'payment_confirming' : null;
}

export function requireCurrentFilingDate({ task, now }) {
  return task.filingDate >= toIstDate(now) ? null : 'filing_date_passed';
}

export function requirePastFilingDate({ task, now }) {
  return task.filingDate < toIstDate(now) ? null : 'not_due';
}

export function requireCancellable({ task, now }) {
  const isCancellable = task.status === 'posted' || isCancellationWindowOpen(task, now);
  return isCancellable ? null : 'cancellation_window_closed';
}

export function requireNoOpenDispute({ task }) {
  return task.openDisputeCount > 0 ? 'dispute_open' : null;
}

export function requireReceipt({ task }) {
  return task.receiptId ? null : 'receipt_missing';
}

export function requireNoReceipt({ task }) {
  return task.receiptId ? 'receipt_exists' : null;
}

export function requireAutoConfirmDue({ task, now }) {
  return now >= task.autoConfirmAt ? null : 'not_due';
}

export function requireBlocker({ task }) {
  return task.blocker ? null : 'blocker_missing';
}

export function requireNoBlocker({ task }) {
  return task.blocker ? 'blocker_open' : null;
}
