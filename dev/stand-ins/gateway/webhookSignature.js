import { createHmac, timingSafeEqual } from 'node:crypto';

const SIGNATURE_HEADER = 'x-gateway-signature';

function computeSignature(secret, rawBody) {
  return createHmac('sha256', secret).update(rawBody).digest('hex');
}

export function signWebhook(secret, event) {
  const rawBody = JSON.stringify(event);
  return { rawBody, headers: { [SIGNATURE_HEADER]: computeSignature(secret, rawBody) } };
}

export function hasValidSignature(secret, { rawBody, headers }) {
  const expected = Buffer.from(computeSignature(secret, rawBody));
  const received = Buffer.from(headers[SIGNATURE_HEADER] ?? '');
  return received.length === expected.length && timingSafeEqual(received, expected);
}
