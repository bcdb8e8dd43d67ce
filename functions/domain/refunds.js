/**
 * Returns the error code that refuses an operator's takeover of `refund`, or null. `isKeyFailed`
 * means that the gateway failed the latest idempotency key for good, so it cannot pay as well.
 */
export function checkRefundTakeover({ state, takenOverBy, stuckAt, isKeyFailed }) {
  if (state !== 'pending') return 'refund_closed';
  if (takenOverBy !== null) return 'refund_taken_over';
  return stuckAt !== null && isKeyFailed ? null : 'refund_not_refused';
}

export function isPaidManually({ state, takenOverBy }) {
  return state === 'succeeded' && takenOverBy !== null;
}
