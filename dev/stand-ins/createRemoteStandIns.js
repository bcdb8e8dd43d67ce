import { getUrls } from '../addresses.js';
import { readBucketAccess } from './bucket/sharedAccess.js';
import { callStandIn } from './devPage/callStandIn.js';

/** The gateway, Notifier and bucket of a function process, which `startStandIns` serves by HTTP. */
export function createRemoteStandIns(stack) {
  const call = (methodPath, ...args) => callStandIn(getUrls(stack).devPage, methodPath, ...args);
  return {
    gateway: {
      createOrder: (request) => call('gateway/createOrder', request),
      getPayment: (request) => call('gateway/getPayment', request),
      refund: (request) => call('gateway/refund', request),
      parseWebhook: (webhook) => call('gateway/parseWebhook', webhook),
    },
    notifier: { notify: (userId, kind, taskId) => call('notifier/notify', userId, kind, taskId) },
    async getBucket() {
      const { createStandInBucket } = await import('./bucket/createStandInBucket.js');
      return createStandInBucket(readBucketAccess(stack));
    },
  };
}
