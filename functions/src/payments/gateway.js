// The Gateway interface, which a deployment implements for its payment provider. Every method is
// asynchronous. docs/integrations.md describes it and test/contracts/ checks an implementation.
//
//   createOrder({ paymentId, amountPaise }) -> { gatewayRef }
//   getPayment({ gatewayRef }) -> PaymentReport
//   refund({ gatewayRef, amountPaise, idempotencyKey }) -> RefundReport
//   parseWebhook({ rawBody, headers }) -> { type, report }, or null for an invalid signature
//
//   PaymentReport: { paymentId, gatewayRef, amountPaise, status: unattempted|pending|paid|failed }
//   RefundReport: { idempotencyKey, refundRef, status: pending|succeeded|failed }
import { DomainError } from '@dasti/domain/errors';
import { describeError } from '../core/describeError.js';

export function assertGateway(gateway) {
  if (!gateway) throw new DomainError('payments_unavailable');
}

/** Resolves to the gateway's reply, or to null when the call failed and its effect is unknown. */
export async function callGateway({ gateway, logger }, { method, request, taskId }) {
  assertGateway(gateway);
  try {
    return await gateway[method](request);
  } catch (error) {
    logger.warn('Gateway call failed', { method, taskId, error: describeError(error) });
    return null;
  }
}
