// A model of who should get what, from the operators' successful commands. It deliberately shares
// no code with the product's settlement rules.
import { filterBy } from './collections.js';

function listDecisions({ commands }, action) {
  return commands
    .filter(
      ({ commandName, input }) =>
        commandName === `oversight.${action}Task` || input.action === action,
    )
    .map(({ input }) => input);
}

function getCancelledOutcome(task) {
  const [decision] = task.runnerId ? listDecisions(task, 'cancel') : [];
  const isCourtFeeRefunded = decision?.refundCourtFee ?? true;
  return {
    areFeesRefunded: true,
    isCourtFeeRefunded,
    isCourtFeeRepaid: !isCourtFeeRefunded,
    isRunnerPaid: decision?.payRunner ?? false,
  };
}

function getDoneOutcome(task) {
  const refunds = listDecisions(task, 'refund');
  return {
    areFeesRefunded: refunds.length > 0,
    isCourtFeeRefunded: refunds.some(({ refundCourtFee }) => refundCourtFee),
    isCourtFeeRepaid: true,
    isRunnerPaid: refunds.every(({ payRunner }) => payRunner),
  };
}

/** Splits the total of a paid task, less the GST that it keeps. */
export function getExpectedShares(task) {
  const { courtFeePaise, payoutPaise, commands } = task;
  const { totalPaise, gstPaise } = task.payment.quote;
  if (!task.endedAt) {
    return { heldPaise: totalPaise - gstPaise, refundedPaise: 0, runnerPaise: 0, marginPaise: 0 };
  }

  const outcome = task.status === 'done' ? getDoneOutcome(task) : getCancelledOutcome(task);
  const approvedPaise = filterBy(commands, { commandName: 'oversight.settleCourtFee' })
    .map(({ input }) => input.approvedPaise)
    .find((amountPaise) => amountPaise !== null);
  const unspentCourtFeePaise = Math.max(0, courtFeePaise - (approvedPaise ?? courtFeePaise));

  const refundedPaise =
    (outcome.areFeesRefunded ? totalPaise - courtFeePaise : 0) +
    (outcome.isCourtFeeRefunded ? courtFeePaise : unspentCourtFeePaise);
  const runnerPaise =
    (outcome.isRunnerPaid ? payoutPaise : 0) +
    (approvedPaise ?? (outcome.isCourtFeeRepaid ? courtFeePaise : 0));
  const keptGstPaise = outcome.areFeesRefunded ? 0 : gstPaise;
  const marginPaise = totalPaise - refundedPaise - runnerPaise - keptGstPaise;
  return { heldPaise: 0, refundedPaise, runnerPaise, marginPaise };
}
