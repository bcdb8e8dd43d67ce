import { filterBy, sumBy } from './collections.js';
import { getExpectedShares } from './expectedShares.js';

function sumTaxField(taxDocuments, fieldName) {
  const sumKind = (kind) => sumBy(filterBy(taxDocuments, { kind }), fieldName);
  return sumKind('invoice') - sumKind('creditNote');
}

function sumGst(taxDocuments) {
  return ['cgstPaise', 'sgstPaise', 'igstPaise']
    .map((fieldName) => sumTaxField(taxDocuments, fieldName))
    .reduce((total, amountPaise) => total + amountPaise);
}

/** What the operators paid at the bank: the amounts that they were told when starting a payout. */
function sumBankTransfers(history) {
  const startedPayouts = filterBy(history, { commandName: 'payouts.startPayout' }).map(
    ({ result }) => result,
  );
  const transfers = filterBy(history, { commandName: 'payouts.markPayoutPaid' }).flatMap(
    ({ input: { payoutId } }) => filterBy(startedPayouts, { payoutId }),
  );
  return sumBy(transfers);
}

/** Each figure from a source other than the ledger. */
function computeExpectedTotals(snapshot) {
  const shares = snapshot.paidTasks.map(getExpectedShares);
  return {
    takenPaise: sumBy(snapshot.gatewayCharges),
    refundedPaise: sumBy(snapshot.receivedRefunds),
    heldPaise: sumBy(shares, 'heldPaise'),
    owedPaise: sumBy(filterBy(snapshot.lines, { state: 'pending' })),
    paidPaise: sumBankTransfers(snapshot.history),
    gstPaise: sumGst(snapshot.taxDocuments),
    marginPaise: sumBy(shares, 'marginPaise'),
  };
}

function sumUses({ refundedPaise, heldPaise, owedPaise, paidPaise, gstPaise, marginPaise }) {
  return refundedPaise + heldPaise + owedPaise + paidPaise + gstPaise + marginPaise;
}

function* checkTotals(snapshot) {
  const expected = computeExpectedTotals(snapshot);
  yield ['refunded + held + owed + paid + GST + margin', sumUses(expected), expected.takenPaise];

  const monthlyTotals = snapshot.monthlyReports.map(({ totals }) => totals);
  for (const [name, expectedPaise] of Object.entries(expected)) {
    yield [`Books ${name} of all months`, sumBy(monthlyTotals, name), expectedPaise];
  }
  const { heldPaise, owedPaise } = expected;
  for (const { month, balances } of snapshot.monthlyReports) {
    yield [`Books ${month} balances`, balances, { heldPaise, owedPaise, pendingRefundPaise: 0 }];
  }
}

function* checkMonths({ monthlyReports, taxDocuments }) {
  for (const { month, totals, days, runnerSummaries } of monthlyReports) {
    const { takenPaise, refundedPaise, owedPaise, paidPaise, gstPaise } = totals;
    const register = filterBy(taxDocuments, { month });
    yield [`${month} sum of Books figures`, sumUses(totals), takenPaise];
    yield [`${month} sum of Books days`, sumBy(days, 'takenPaise'), takenPaise];
    yield [`${month} invoiced GST`, sumGst(register), gstPaise];
    yield [
      `${month} invoiced total`,
      sumTaxField(register, 'totalPaise'),
      takenPaise - refundedPaise,
    ];
    yield [
      `${month} Earnings earned`,
      sumBy(runnerSummaries, 'earnedPaise'),
      owedPaise + paidPaise,
    ];
    yield [`${month} Earnings paid out`, sumBy(runnerSummaries, 'paidOutPaise'), paidPaise];
  }
}

/** A charge pays for one task or is refunded in full. */
function* checkCharges({ gatewayCharges, receivedRefunds, paidTasks, payments }) {
  for (const { paymentId, gatewayRef, amountPaise } of gatewayCharges) {
    const [task] = filterBy(paidTasks, { paymentId });
    const [payment] = filterBy(payments, { id: paymentId });
    const expectedPaise = task ? getExpectedShares(task).refundedPaise : amountPaise;
    const refundedPaise = sumBy(filterBy(receivedRefunds, { gatewayRef }));
    yield [`Received refunds of payment ${paymentId}`, refundedPaise, expectedPaise];
    yield [
      `Confirmed refunds of payment ${paymentId}`,
      payment.confirmedRefundPaise,
      expectedPaise,
    ];
    const expectedState = expectedPaise === amountPaise ? 'refunded' : 'paid';
    yield [`State of payment ${paymentId}`, payment.state, expectedState];
  }
}

function* checkTaskShares({ paidTasks, gatewayCharges, lines }) {
  for (const task of paidTasks) {
    const { id: taskId, paymentId, runnerId, payment } = task;
    const chargedPaise = sumBy(filterBy(gatewayCharges, { paymentId }));
    yield [`Charge of task ${taskId}`, chargedPaise, payment.quote.totalPaise];
    const runnerPaise = sumBy(filterBy(lines, { taskId, runnerId }));
    yield [`Runner's share of task ${taskId}`, runnerPaise, getExpectedShares(task).runnerPaise];
  }
}

function* checkPayouts({ payouts, lines }) {
  for (const { id: payoutId, runnerId, state, amountPaise } of payouts) {
    const lineState = state === 'paid' ? 'paid' : 'pending';
    const linePaise = sumBy(filterBy(lines, { payoutId, runnerId, state: lineState }));
    yield [
      `Lines of ${state} payout ${payoutId}`,
      linePaise,
      state === 'released' ? 0 : amountPaise,
    ];
  }
}

function* checkTaxSerials({ taxDocuments }) {
  const serials = taxDocuments.map(({ serial }) => {
    const [series, number] = serial.split('-');
    return { series, number: Number(number) };
  });
  for (const series of new Set(serials.map((serial) => serial.series))) {
    const numbers = filterBy(serials, { series }).map(({ number }) => number);
    numbers.sort((left, right) => left - right);
    yield [`Serials of ${series}`, numbers, numbers.map((_, index) => index + 1)];
  }
}

export const MONEY_INVARIANTS = [
  checkTotals,
  checkMonths,
  checkCharges,
  checkTaskShares,
  checkPayouts,
  checkTaxSerials,
];
