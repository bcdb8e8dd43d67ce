import { GrpcStatus } from 'firebase-admin/firestore';

const GRPC_INVALID_ARGUMENT = 3;

/**
 * Takes the result of `describeError`. When a transaction's query times out on a lock, the SDK's
 * stream layer resends it, and the emulator rejects the closed transaction as an invalid argument.
 */
export function isLockTimeout(description) {
  const isResentQuery =
    description?.code === GRPC_INVALID_ARGUMENT &&
    description.stackFrames.some((frame) => /_onTimeout.*retry-request/.test(frame));
  return description?.code === GrpcStatus.ABORTED || isResentQuery;
}
