import { getUrls } from '../addresses.js';
import { readBucketAccess } from './bucket/sharedAccess.js';
import { callStandIn } from './devPage/callStandIn.js';

/** The gateway, Notifier and bucket of a function process, which `startStandIns` serves by HTTP. */
export function createRemoteStandIns(stack) {
  const callMethod = (methodPath, ...args) =>
    callStandIn(getUrls(stack).devPage, methodPath, ...args);
  return {
    gateway: {
      createOrder: (request) => callMethod('gateway/createOrder', request),
      getPayment: (request) => callMethod('gateway/getPayment', request),
      refund: (request) => callMethod('gateway/refund', request),
      parseWebhook: (webhook) => callMethod('gateway/parseWebhook', webhook),
    },
    notifier: {
      notify: (userId, kind, taskId) => callMethod('notifier/notify', userId, kind, taskId),
    },
    async getBucket() {
      const { createStandInBucket } = await import('./bucket/createStandInBucket.js');
      return createStandInBucket(readBucketAccess(stack));
    },
  };
}
