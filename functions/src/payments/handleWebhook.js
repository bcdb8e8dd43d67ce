import { describeError } from '../core/describeError.js';
import { idSchema } from '../core/schemas.js';
import { settlePayment } from './settlePayment.js';
import { settleRefund } from './settleRefund.js';

const isId = (value) => idSchema.safeParse(value).success;

/** Resolves to null for an event about anything that Dasti did not create. */
async function settleEvent(services, { type, report }) {
  if (type === 'payment' && isId(report.paymentId)) return settlePayment(services, report);
  if (type === 'refund' && isId(report.idempotencyKey)) return settleRefund(services, report);
  return null;
}

/** Gateways redeliver on any status but 2xx, so an event that can never match is acknowledged. */
export async function handleWebhook(services, { rawBody, headers }) {
  const { gateway, logger } = services;
  if (!gateway) return { statusCode: 503 };
  try {
    const event = await gateway.parseWebhook({ rawBody, headers });
    if (!event) {
      logger.warn('Webhook signature is invalid');
      return { statusCode: 401 };
    }
    const record = await settleEvent(services, event);
    if (record) logger.info('Webhook applied', { eventType: event.type, taskId: record.taskId });
    else logger.warn('Webhook matches no payment or refund', { eventType: event.type });
    return { statusCode: 200 };
  } catch (error) {
    logger.error('Webhook failed', { error: describeError(error) });
    return { statusCode: 500 };
  }
}
