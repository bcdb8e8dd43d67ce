import { onTestFinished } from 'vitest';
import { getPorts, getUrls, LOOPBACK_HOST } from '../../dev/addresses.js';
import { reservePortBlock } from '../../dev/stack/ports.js';
import { startHttpServer } from '../../dev/stack/startHttpServer.js';
import { createRecordingNotifier } from '../../dev/stand-ins/createRecordingNotifier.js';
import { createRemoteStandIns } from '../../dev/stand-ins/createRemoteStandIns.js';
import { createStandInApp } from '../../dev/stand-ins/createStandInApp.js';
import { describeNotifierContract } from './notifierContract.js';

function createHarness() {
  const notifier = createRecordingNotifier();
  const listCalls = (userId) =>
    notifier.calls
      .filter((call) => call.userId === userId)
      .map(({ kind, taskId }) => ({ kind, taskId }));
  return {
    notifier,
    registerDevice: (userId) => () => listCalls(userId),
    setProviderDown: (isDown) =>
      notifier.setFailure(isDown ? new Error('Provider is down.') : null),
  };
}

async function createRemoteHarness() {
  const harness = createHarness();
  const stack = { host: LOOPBACK_HOST, basePort: await reservePortBlock() };
  const app = createStandInApp({
    targets: { notifier: harness.notifier },
    appUrls: [getUrls(stack).app],
  });
  const server = await startHttpServer(app, {
    host: stack.host,
    port: getPorts(stack.basePort).devPage,
  });
  onTestFinished(server.close);
  return { ...harness, notifier: createRemoteStandIns(stack).notifier };
}

describeNotifierContract('stand-in in the same process', createHarness);
describeNotifierContract('stand-in over HTTP', createRemoteHarness);
