import { DAY_MS, HOUR_MS } from '@dasti/domain/durations';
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

/** Ends the faults, lets the bank answer what is pending, and leaves the rest to the sweep. */
async function recoverFromFaults(simulation) {
  const { backend, random, queuedWebhooks } = simulation;
  const { gateway } = backend;
  await gateway.setFaults({});
  backend.notifier.setFailure(null);
  backend.mailer.setFailure(null);

  for (const { gatewayRef } of await gateway.listPendingPayments()) {
    await gateway.completePayment(gatewayRef, random.pickItem(['paid', 'failed']));
  }
  for (const { idempotencyKey } of listPendingRefunds(gateway)) {
    await gateway.completeRefund(idempotencyKey, random.pickItem(['succeeded', 'failed']));
  }
  for (const webhook of queuedWebhooks) await deliverWebhook(simulation, webhook);
  for (const delayMs of RECOVERY_SWEEP_DELAYS_MS) {
    setClock(simulation, simulation.latestAt + delayMs);
    await backend.runSweep();
    await backend.runJobs();
  }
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
