import { CANCELLATION_WINDOW_MS } from '@dasti/domain/limits';
import { createManualRefund, createRefusedRefund } from '../../../dev/scenarios/refunds.js';
import { runTaskCommand } from '../../../dev/scenarios/tasks.js';
import { claimCourtFee, createBlockedTask, createMarkedTask } from './createHistory.js';

/** Adds to a history the unsettled records on which each command can succeed. */
export async function createOpenWork(backend, { advocate, runner, formerRunner, operator }) {
  const createTask = (status, options) =>
    createMarkedTask(backend, { advocate, runner, status, ...options });

  const atCourtTask = await createTask('at_court');
  // Only atCourtTask is past its cancellation window.
  backend.clock.advance(CANCELLATION_WINDOW_MS);

  const claimedTask = await createTask('done');
  await claimCourtFee(backend, { runner, taskId: claimedTask.id });
  const { payoutId } = await backend.call(operator, 'payouts.startPayout', { runnerId: runner.id });

  const blockedTask = await createBlockedTask(backend, { advocate, runner });
  const { disputeId } = await backend.call(advocate, 'disputes.openDispute', {
    taskId: blockedTask.id,
    text: advocate.textMarker,
  });

  const cancelledTaskWithReceipt = await runTaskCommand(backend, operator, 'oversight.cancelTask', {
    taskId: (await createTask('submitted', { runner: formerRunner })).id,
    reason: 'Filed in the wrong court.',
    payRunner: true,
  });
  const refusedRefund = await createRefusedRefund(backend, { advocate, operator });
  const takenOverRefund = await createRefusedRefund(backend, { advocate, operator });
  await backend.call(operator, 'payments.takeOverRefund', { refundId: takenOverRefund.id });
  const manualRefund = await createManualRefund(backend, { advocate, operator });

  return {
    postedTask: await createTask('posted'),
    onTheWayTask: await createTask('on_the_way'),
    submittedTask: await createTask('submitted'),
    atCourtTask,
    claimedTask,
    blockedTask,
    cancelledTaskWithReceipt,
    refusedRefund,
    takenOverRefund,
    manualRefund,
    payoutId,
    disputeId,
  };
}
