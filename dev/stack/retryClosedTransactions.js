import { GrpcStatus } from 'firebase-admin/firestore';

function rethrowAsRetryable(error) {
  if (error.details === 'Transaction is invalid or closed.') error.code = GrpcStatus.ABORTED;
  throw error;
}

/**
 * Makes `db` retry on the emulator what it retries on Firestore. When a read times out on a lock,
 * the SDK resends it into the closed transaction, and it recognises only Firestore's refusal of that.
 */
export function retryClosedTransactions(db) {
  const runTransaction = db.runTransaction.bind(db);
  db.runTransaction = (body, options) =>
    runTransaction((transaction) => body(transaction).catch(rethrowAsRetryable), options);
}
