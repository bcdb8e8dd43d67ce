// The unreliable environment: the gateway, webhook delivery, job triggers and the clock.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@dasti/domain/durations';
import { runOperationJobs } from '../../functions/src/core/jobRunner.js';
import { readRecords } from '../../functions/src/core/records.js';
import { handleWebhook } from '../../functions/src/payments/handleWebhook.js';

const LATE_SUCCESS_MAX_AGE_MS = 7 * DAY_MS;

export class InjectedFault extends Error {
  name = InjectedFault.name;
}

export function deliverWebhook(simulation, webhook) {
  simulation.operationCount += 1;
  return handleWebhook(simulation.backend, webhook);
}

/** Delivers a webhook at once, late, both or never. */
export async function routeWebhook(simulation, webhook) {
  const { random, queuedWebhooks } = simulation;
  if (random.drawBoolean(0.35)) queuedWebhooks.push(webhook);
  if (random.drawBoolean(0.65)) await deliverWebhook(simulation, webhook);
}

export async function deliverLateWebhook(simulation) {
  const { random, queuedWebhooks } = simulation;
  const [webhook] = queuedWebhooks.splice(random.drawInteger(0, queuedWebhooks.length - 1), 1);
  if (webhook) await deliverWebhook(simulation, webhook);
}

export async function changeFaults({ backend, random }) {
  const pickFault = (probability, faults) =>
    random.drawBoolean(probability) ? random.pickItem(faults) : null;
  backend.notifier.setFailure(pickFault(0.25, [new InjectedFault()]));
  backend.mailer.setFailure(pickFault(0.1, [new InjectedFault()]));
  await backend.gateway.setFaults({
    createOrder: pickFault(0.1, ['timeout', 'lostReply']),
    getPayment: pickFault(0.25, ['timeout']),
    refund: pickFault(0.4, ['timeout', 'lostReply']),
    refundStatus: pickFault(0.5, ['pending', 'failed']),
  });
}

/** The bank answers a pending payment, or turns a failed one into a charge. */
export async function answerPayment({
  backend: { gateway, clock },
  random,
  unansweredGatewayRefs,
}) {
  const canChange = ({ gatewayRef, status, createdAt }) =>
    (status === 'pending' && !unansweredGatewayRefs.has(gatewayRef)) ||
    (status === 'failed' && clock.now() < createdAt + LATE_SUCCESS_MAX_AGE_MS);
  const payment = random.pickItem(Object.values(gateway.records.payments).filter(canChange));
  if (!payment) return;
  await gateway.completePayment(payment.gatewayRef, random.pickItem(['paid', 'failed']));
}

export function listPendingRefunds(gateway) {
  return Object.values(gateway.records.refunds).filter(({ status }) => status === 'pending');
}

export async function answerRefund({ backend: { gateway }, random }) {
  const refund = random.pickItem(listPendingRefunds(gateway));
  if (!refund) return;
  await gateway.completeRefund(refund.idempotencyKey, random.pickItem(['succeeded', 'failed']));
}

export function setClock(simulation, instant) {
  simulation.backend.clock.set(instant);
  simulation.latestAt = Math.max(simulation.latestAt, instant);
}

/** A backward jump stands for a server whose clock is behind the others. */
export async function jumpClock(simulation) {
  const { backend, random } = simulation;
  const [minMs, maxMs] = random.pickWeighted([
    [3, [-MINUTE_MS, 0]],
    [22, [MINUTE_MS, 16 * MINUTE_MS]],
    [2, [HOUR_MS, 8 * HOUR_MS]],
    [1, [DAY_MS, 50 * HOUR_MS]],
  ]);
  setClock(simulation, backend.clock.now() + random.drawInteger(minMs, maxMs));
}

export async function runSweep(simulation) {
  const sweepCount = simulation.random.drawBoolean(0.15) ? 2 : 1;
  simulation.operationCount += sweepCount;
  await Promise.all(Array.from({ length: sweepCount }, simulation.backend.runSweep));
}

/** A context whose process dies after its side effect, before it can commit the outcome. */
function createCrashingContext(backend) {
  const runTransaction = () => Promise.reject(new InjectedFault());
  return { ...backend, db: Object.assign(Object.create(backend.db), { runTransaction }) };
}

/** Stands in for the Firestore trigger, which fires once, crashes, never fires or fires twice. */
export async function triggerJobs({ backend, random, triggeredOperationIds }) {
  const operations = await readRecords(backend.db.collection('operations').where('dueAt', '>', 0));
  for (const operation of operations) {
    if (triggeredOperationIds.has(operation.id)) continue;
    triggeredOperationIds.add(operation.id);
    const contexts = random.pickWeighted([
      [14, [backend]],
      [3, [createCrashingContext(backend)]],
      [2, []],
      [1, [backend, backend]],
    ]);
    for (const context of contexts) await runOperationJobs(context, operation);
  }
}
