import { DAY_MS, HOUR_MS } from '@dasti/domain/durations';
import { completeManualRefunds } from './actions/refundActions.js';
import { runRandomAction } from './actions/runRandomAction.js';
import { createSimulation } from './createSimulation.js';
import { deliverWebhook, listPendingRefunds, routeWebhook, setClock } from './faults.js';
import { findViolations } from './invariants/findViolations.js';

const WORKER_COUNT = 6;

/**
 * The first delay covers the longest recheck interval. Then a refund can still need one sweep to
 * learn that its key failed and one to send the next.
 */
const RECOVERY_SWEEP_DELAYS_MS = [DAY_MS, HOUR_MS, HOUR_MS];

/** The first sweep flags an unanswered payment, and the second one times it out. */
const PAYMENT_TIMEOUT_SWEEP_DELAYS_MS = [DAY_MS, 3 * DAY_MS];

async function runSweepsAfter(simulation, delaysMs) {
  for (const delayMs of delaysMs) {
    setClock(simulation, simulation.latestAt + delayMs);
    await simulation.backend.runSweep();
    await simulation.backend.runJobs();
  }
}

/** Charges half of the timed-out payments without a webhook. The others stay pending for ever. */
async function chargeTimedOutPayments({ backend: { gateway }, random }) {
  for (const { gatewayRef } of await gateway.listPendingPayments()) {
    if (random.drawBoolean()) {
      await gateway.completePayment(gatewayRef, 'paid', { isWebhookLost: true });
    }
  }
}

/** Ends the faults, lets the bank answer what is pending, and leaves the rest to the sweep. */
async function recoverFromFaults(simulation) {
  const { backend, random, queuedWebhooks, unansweredGatewayRefs } = simulation;
  const { gateway } = backend;
  await gateway.setFaults({});
  backend.notifier.setFailure(null);
  backend.mailer.setFailure(null);

  for (const { gatewayRef } of await gateway.listPendingPayments()) {
    if (unansweredGatewayRefs.has(gatewayRef)) continue;
    await gateway.completePayment(gatewayRef, random.pickItem(['paid', 'failed']));
  }
  for (const { idempotencyKey } of listPendingRefunds(gateway)) {
    await gateway.completeRefund(idempotencyKey, random.pickItem(['succeeded', 'failed']));
  }
  for (const webhook of queuedWebhooks) await deliverWebhook(simulation, webhook);
  await completeManualRefunds(simulation);
  await runSweepsAfter(simulation, PAYMENT_TIMEOUT_SWEEP_DELAYS_MS);
  await chargeTimedOutPayments(simulation);
  await runSweepsAfter(simulation, RECOVERY_SWEEP_DELAYS_MS);
}

/**
 * Runs at least `operationCount` operations (commands, webhook deliveries and sweeps) on an emulator
 * project of its own, checks the invariants and deletes the project's data.
 */
export async function runSimulation({ seed, operationCount }) {
  const simulation = await createSimulation(seed);
  const { backend } = simulation;
  backend.gateway.setWebhookHandler((webhook) => routeWebhook(simulation, webhook));

  async function runWorker() {
    while (simulation.operationCount < operationCount) await runRandomAction(simulation);
  }

  const { violations, history } = simulation;
  const recordError = (error) => violations.push(error.stack);
  try {
    await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
    await recoverFromFaults(simulation);
    violations.push(...(await findViolations(simulation)));
  } catch (error) {
    recordError(error);
  }
  await backend.close().catch(recordError);
  const commandNames = history.map(({ commandName }) => commandName);
  return { operationCount: simulation.operationCount, commandNames, violations };
}
