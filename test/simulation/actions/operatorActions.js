import { COURT_CODES } from '@dasti/domain/courts';
import { PAISE_PER_RUPEE } from '@dasti/domain/money';
import { SERVICE_CODES } from '@dasti/domain/services';
import { readTask } from '../../../dev/scenarios/tasks.js';
import { drawUpcomingDate } from './advocateActions.js';
import { pickRecord } from './pickRecord.js';
import { createTaskAction } from './taskCommands.js';

const reason = 'Agreed by phone';

const SETTLEMENT_ACTIONS_BY_STATUS = {
  submitted: ['confirm', 'cancel'],
  done: ['refund'],
  cancelled: [],
};

export function callAsOperator({ backend, random, operators }, commandName, input) {
  return backend.call(random.pickItem(operators), commandName, input);
}

function drawDecision({ random }) {
  return { reason, payRunner: random.drawBoolean(), refundCourtFee: random.drawBoolean() };
}

export const confirmTask = createTaskAction(['operator'], 'oversight.confirmTask', drawDecision);
export const cancelTask = createTaskAction(['operator'], 'oversight.cancelTask', drawDecision);
export const refundTask = createTaskAction(['operator'], 'oversight.refundTask', drawDecision);
export const voidReceipt = createTaskAction(['operator'], 'oversight.voidReceipt', drawDecision);

export async function resolveDispute(simulation) {
  const dispute = await pickRecord(simulation, 'disputes', 'open');
  if (!dispute) return;
  const { id: taskId, status, version } = await readTask(simulation.backend, dispute.taskId);
  const actions = SETTLEMENT_ACTIONS_BY_STATUS[status] ?? ['cancel'];
  await callAsOperator(simulation, 'disputes.resolveDispute', {
    ...drawDecision(simulation),
    disputeId: dispute.id,
    taskId,
    version,
    action: simulation.random.pickItem([null, ...actions]),
  });
}

export async function settleCourtFee(simulation) {
  const claim = await pickRecord(simulation, 'courtFeeClaims', 'open');
  if (!claim) return;
  const approvedPaise = simulation.random.drawBoolean(0.8) ? claim.amountPaise : null;
  const input = { taskId: claim.taskId, approvedPaise, reason };
  await callAsOperator(simulation, 'oversight.settleCourtFee', input);
}

export async function startPayout(simulation, { runnerId }) {
  if (runnerId) await callAsOperator(simulation, 'payouts.startPayout', { runnerId });
}

export async function advancePayout(simulation) {
  const payout = await pickRecord(simulation, 'payouts', 'started');
  if (!payout) return;
  const payoutId = payout.id;
  const [commandName, input] = simulation.random.pickWeighted([
    [3, ['payouts.markPayoutPaid', { payoutId, bankReference: `UTR${payoutId}` }]],
    [1, ['payouts.releasePayout', { payoutId }]],
    [1, ['payouts.getPayoutCsvLink', { payoutIds: [payoutId] }]],
  ]);
  await callAsOperator(simulation, commandName, input);
}

export function changeFee(simulation) {
  const { random } = simulation;
  const baseFeeRupees = random.drawInteger(50, 999);
  return callAsOperator(simulation, 'fees.setServiceFee', {
    code: random.pickItem(SERVICE_CODES),
    baseFeePaise: baseFeeRupees * PAISE_PER_RUPEE,
    runnerPayoutPaise: random.drawInteger(1, baseFeeRupees) * PAISE_PER_RUPEE,
    active: random.drawBoolean(0.95),
  });
}

export function closeCourt(simulation) {
  return callAsOperator(simulation, 'courts.saveCourtCalendar', {
    court: simulation.random.pickItem(COURT_CODES),
    closures: [{ date: drawUpcomingDate(simulation) }],
    workingDays: [],
  });
}

/** Restores the suspended user, or suspends one when there is none. */
export async function toggleSuspension(simulation) {
  const { random, advocates, runners } = simulation;
  const suspendedUser = await pickRecord(simulation, 'users', 'suspended');
  const user = suspendedUser ?? random.pickItem([...advocates, ...runners]);
  const commandName = suspendedUser ? 'people.restoreUser' : 'people.suspendUser';
  await callAsOperator(simulation, commandName, { userId: user.id, reason });
}
