export const FEE_CONFIG_PATH = 'config/fees';
export const SWEEP_STATUS_PATH = 'systemStatus/sweep';

export function getUserPath(userId) {
  return `users/${userId}`;
}

export function getRunnerProfilePath(userId) {
  return `runnerProfiles/${userId}`;
}

export function getVerificationPath(verificationId) {
  return `verifications/${verificationId}`;
}

export function getPreferencesPath(userId) {
  return `preferences/${userId}`;
}

/** The fields that the feed may show. */
export function getFeedTaskPath(taskId) {
  return `tasks/${taskId}`;
}

export function getTaskDetailsPath(taskId) {
  return `taskDetails/${taskId}`;
}

export function getReceiptPath({ id, receiptId }) {
  return `tasks/${id}/receipts/${receiptId}`;
}

export function getFeeQuotePath(taskId) {
  return `feeQuotes/${taskId}`;
}

export function getPaymentPath(paymentId) {
  return `payments/${paymentId}`;
}

export function getRefundPath(refundId) {
  return `refunds/${refundId}`;
}

export function getCourtCalendarPath(court) {
  return `courtCalendars/${court}`;
}

export function getEarningPath(taskId) {
  return `earnings/${taskId}`;
}
