import { DomainError } from '@dasti/domain/errors';
import { GrpcStatus } from 'firebase-admin/firestore';
import { readTask } from '../../../dev/scenarios/tasks.js';
import * as faults from '../faults.js';
import * as advocate from './advocateActions.js';
import * as operator from './operatorActions.js';
import * as party from './partyActions.js';
import * as refunds from './refundActions.js';
import * as runner from './runnerActions.js';

const MAX_LIVE_TASK_COUNT = 20;
const RECENT_ENDED_TASK_COUNT = 12;

const IN_PROGRESS_ACTIONS = [
  [7, runner.openDocument],
  [2, runner.reportBlocker],
  [3, advocate.cancelTask],
  [1, advocate.attachDocument],
  [1, party.sendMessage],
  [1, party.openDispute],
  [1, operator.cancelTask],
];

/** The weighted actions for a task, by its status or for one with an open blocker. */
const TASK_ACTIONS = {
  draft: [
    [14, advocate.payForDraft],
    [2, advocate.editDraft],
    [1, advocate.attachDocument],
    [1, advocate.discardDraft],
  ],
  posted: [
    [24, runner.acceptTask],
    [1, advocate.cancelTask],
    [1, party.openDispute],
    [1, operator.cancelTask],
  ],
  accepted: [[30, runner.markOnTheWay], ...IN_PROGRESS_ACTIONS],
  on_the_way: [[45, runner.markAtCourt], ...IN_PROGRESS_ACTIONS],
  at_court: [[45, runner.submitReceipt], ...IN_PROGRESS_ACTIONS],
  blocked: [
    [2, party.clearBlocker],
    [2, runner.abandonTask],
    [1, advocate.attachDocument],
  ],
  submitted: [
    [12, advocate.confirmTask],
    [2, party.openDispute],
    [2, operator.confirmTask],
    [1, operator.cancelTask],
    [2, operator.voidReceipt],
    [3, runner.submitReceipt],
    [1, runner.claimCourtFee],
  ],
  done: [
    [4, operator.startPayout],
    [3, operator.refundTask],
    [2, party.openDispute],
    [2, runner.claimCourtFee],
    [1, advocate.postAgain],
  ],
  cancelled: [
    [2, runner.claimCourtFee],
    [1, party.openDispute],
    [2, advocate.postAgain],
  ],
};

/** Refusals and lock timeouts are expected. `invalid_input` would mean that an action is broken. */
async function runAction(simulation, action, task) {
  try {
    await action(simulation, task);
  } catch (error) {
    const isRefusal = error instanceof DomainError && error.code !== 'invalid_input';
    if (!isRefusal && error.code !== GrpcStatus.ABORTED) simulation.violations.push(error.stack);
  }
}

/** Some actions ignore the status, as a request from a stale screen does. */
function pickTaskAction({ random }, task) {
  const situation = task.blockedAt ? 'blocked' : task.status;
  const isStale = random.drawBoolean(0.04);
  return random.pickWeighted(
    isStale ? random.pickItem(Object.values(TASK_ACTIONS)) : TASK_ACTIONS[situation],
  );
}

/** Takes one action on one of `taskIds`, or two that race on the same version. */
async function actOnTask(simulation, taskIds) {
  const { backend, random, liveTaskIds, endedTaskIds } = simulation;
  const taskId = random.pickItem(taskIds);
  if (!taskId) return;
  const task = await readTask(backend, taskId);
  if (!task || task.endedAt) liveTaskIds.delete(taskId);
  if (!task) return;
  if (task.endedAt) endedTaskIds.add(taskId);

  const actionCount = random.drawBoolean(0.04) ? 2 : 1;
  await Promise.all(
    Array.from({ length: actionCount }, () =>
      runAction(simulation, pickTaskAction(simulation, task), task),
    ),
  );
}

function actOnLiveTask(simulation) {
  const { liveTaskIds, random } = simulation;
  const startsDraft = liveTaskIds.size < MAX_LIVE_TASK_COUNT && random.drawBoolean(0.2);
  return startsDraft ? advocate.startDraft(simulation) : actOnTask(simulation, [...liveTaskIds]);
}

function actOnEndedTask(simulation) {
  return actOnTask(simulation, [...simulation.endedTaskIds].slice(-RECENT_ENDED_TASK_COUNT));
}

const ACTIONS = [
  [130, actOnLiveTask],
  [10, actOnEndedTask],
  [1, runner.changeUpiId],
  [2, party.withdrawDispute],
  [4, operator.resolveDispute],
  [4, operator.settleCourtFee],
  [2, refunds.retryRefund],
  [3, refunds.takeOverRefusedRefund],
  [3, refunds.advanceTakenOverRefund],
  [1, refunds.voidReportedTransfer],
  [4, operator.advancePayout],
  [1, operator.changeFee],
  [1, operator.closeCourt],
  [2, operator.toggleSuspension],
  [14, faults.triggerJobs],
  [8, faults.changeFaults],
  [8, faults.jumpClock],
  [5, faults.deliverLateWebhook],
  [4, faults.answerPayment],
  [2, faults.answerRefund],
  [2, faults.runSweep],
];

export function runRandomAction(simulation) {
  return runAction(simulation, simulation.random.pickWeighted(ACTIONS));
}
