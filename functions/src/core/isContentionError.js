const GRPC_ABORTED = 10;

/** True when Firestore exhausted a transaction's retries on lock contention. */
export function isContentionError(error) {
  return error?.code === GRPC_ABORTED;
}
