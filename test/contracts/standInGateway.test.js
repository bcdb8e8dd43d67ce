import { createMovableClock } from '../../dev/stand-ins/createMovableClock.js';
import { createStandInGateway } from '../../dev/stand-ins/gateway/createStandInGateway.js';
import { describeGatewayContract } from './gatewayContract.js';

async function createHarness(refundStatus) {
  const gateway = createStandInGateway({ clock: createMovableClock(0) });
  await gateway.setFaults({ refundStatus });
  const webhooks = [];
  gateway.setWebhookHandler((webhook) => webhooks.push(webhook));

  async function completePayment(gatewayRef, outcome) {
    await gateway.completePayment(gatewayRef, outcome);
    return webhooks.at(-1);
  }

  return {
    gateway,
    payOrder: (gatewayRef) => completePayment(gatewayRef, 'paid'),
    failOrder: (gatewayRef) => completePayment(gatewayRef, 'failed'),
    async completeRefund({ idempotencyKey }) {
      await gateway.completeRefund(idempotencyKey, 'succeeded');
      return webhooks.at(-1);
    },
  };
}

describeGatewayContract('stand-in with immediate refunds', () => createHarness('succeeded'));
describeGatewayContract('stand-in with asynchronous refunds', () => createHarness('pending'));
