// Who gets what when a paid task ends or is corrected afterwards.

/** The task action that each of the operator's settlement actions performs. */
export const OPERATOR_TASK_ACTIONS = {
  confirm: 'operatorConfirm',
  cancel: 'operatorCancel',
  refund: 'operatorRefund',
};

const isCourtFeeLine = (line) => line.code === 'court';

export function sumAmounts(records) {
  return records.reduce((totalPaise, { amountPaise }) => totalPaise + amountPaise, 0);
}

export function sumCourtFee(lines) {
  return sumAmounts(lines.filter(isCourtFeeLine));
}

function getQuotedCourtFee(payment) {
  return sumCourtFee(payment.quote.lines);
}

/** The operator's default `refundCourtFee`. A submitted task's receipt shows that the fee is spent. */
export function shouldRefundCourtFee({ status, receiptId }) {
  return status !== 'submitted' || !receiptId;
}

/** The cumulative shares of a payment that the advocate and the runner have received. */
function getAllocation(payment) {
  return {
    areFeesRefunded: payment.refundedPaise > payment.refundedCourtFeePaise,
    refundedCourtFeePaise: payment.refundedCourtFeePaise,
    runnerPayoutPaise: payment.runnerPayoutPaise,
    runnerCourtFeePaise: payment.runnerCourtFeePaise,
  };
}

/**
 * Each action returns the cumulative shares that it changes. A plan is the difference from the
 * current allocation, so no sequence of actions can move the same amount twice.
 */
const TARGET_ALLOCATIONS = {
  confirm: ({ payment }) => ({
    runnerPayoutPaise: payment.payoutPaise,
    runnerCourtFeePaise: getQuotedCourtFee(payment),
  }),
  cancel({ task, payment, payRunner, refundCourtFee }) {
    const isCourtFeeSpent = Boolean(task.runnerId) && refundCourtFee === false;
    return {
      areFeesRefunded: true,
      refundedCourtFeePaise: isCourtFeeSpent ? 0 : getQuotedCourtFee(payment),
      runnerPayoutPaise: task.runnerId && payRunner ? payment.payoutPaise : 0,
      runnerCourtFeePaise: isCourtFeeSpent ? getQuotedCourtFee(payment) : 0,
    };
  },
  refund: ({ payment, payRunner, refundCourtFee }) => ({
    areFeesRefunded: true,
    refundedCourtFeePaise:
      refundCourtFee === false ? payment.refundedCourtFeePaise : getQuotedCourtFee(payment),
    runnerPayoutPaise: payRunner === false ? 0 : payment.runnerPayoutPaise,
  }),
  settleCourtFee: ({ payment, approvedPaise }) => ({
    refundedCourtFeePaise: Math.max(
      payment.refundedCourtFeePaise,
      getQuotedCourtFee(payment) - approvedPaise,
    ),
    runnerCourtFeePaise: approvedPaise,
  }),
};

function planRefund(quote, current, target) {
  const refundsFees = target.areFeesRefunded && !current.areFeesRefunded;
  const courtFeePaise = target.refundedCourtFeePaise - current.refundedCourtFeePaise;
  const lines = quote.lines
    .filter((line) => (isCourtFeeLine(line) ? courtFeePaise > 0 : refundsFees))
    .map((line) => (isCourtFeeLine(line) ? { ...line, amountPaise: courtFeePaise } : line));
  return { lines, courtFeePaise, gstPaise: refundsFees ? quote.gstPaise : 0 };
}

/**
 * Returns the signed amounts that `action` moves. `advocatePaise`, `runnerPaise`, `gstPaise`,
 * `marginPaise` and `heldPaise` sum to zero. `refund` itemises `advocatePaise`.
 */
export function planSettlement({ action, task, payment, ...choices }) {
  const current = getAllocation(payment);
  const target = { ...current, ...TARGET_ALLOCATIONS[action]({ task, payment, ...choices }) };
  const refund = planRefund(payment.quote, current, target);
  const runnerPayoutPaise = target.runnerPayoutPaise - current.runnerPayoutPaise;
  const runnerCourtFeePaise = target.runnerCourtFeePaise - current.runnerCourtFeePaise;
  const runnerPaise = runnerPayoutPaise + runnerCourtFeePaise;
  return {
    refund,
    advocatePaise: sumAmounts(refund.lines) + refund.gstPaise,
    runnerPayoutPaise,
    runnerCourtFeePaise,
    runnerPaise,
    marginPaise: payment.heldPaise - sumAmounts(refund.lines) - runnerPaise,
    // Unary minus would turn 0 into -0, which Firestore stores as a double.
    gstPaise: 0 - refund.gstPaise,
    heldPaise: 0 - payment.heldPaise,
  };
}

/**
 * Returns the error code that refuses a court fee claim on a task that the transition table allows
 * it for, or null. A runner is told to spend nothing inside the cancellation window.
 */
export function checkCourtFeeClaim(task) {
  const endedAt = task.endedAt ?? task.updatedAt;
  const endedInWindow = task.status === 'cancelled' && endedAt < task.windowEndsAt;
  return endedInWindow ? 'claim_inside_window' : null;
}
