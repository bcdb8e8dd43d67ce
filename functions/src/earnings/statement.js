import { toIstDate } from '@dasti/domain/istDates';
import { readStatementRecords } from '../paperwork/statementRecords.js';

const COLUMN_KEYS = [
  'date',
  'entry',
  'reference',
  'service',
  'court',
  'payoutPaise',
  'courtFeePaise',
  'amountPaise',
  'paidOutPaise',
  'state',
  'paidDate',
  'bankReference',
];

function buildPaymentCells({ state, paidAt, bankReference }, t) {
  return {
    state: t(`earnings:state.${state}`),
    paidDate: paidAt && toIstDate(paidAt),
    bankReference,
  };
}

function buildLineRow(line, t) {
  const { createdAt, kind = 'earning', reference, payoutPaise, courtFeePaise, amountPaise } = line;
  return {
    at: createdAt,
    entry: t(`earnings:entry.${kind}`),
    reference,
    service: t(`terms:service.${line.service}`),
    court: t(`terms:court.${line.court}`),
    payoutPaise,
    courtFeePaise,
    amountPaise,
    ...buildPaymentCells(line, t),
  };
}

function buildPayoutRow(payout, t) {
  return {
    at: payout.paidAt,
    entry: t('earnings:entry.payout'),
    paidOutPaise: payout.amountPaise,
    ...buildPaymentCells(payout, t),
  };
}

/**
 * The caller's lines and paid payouts of `month`, oldest first. The `amountPaise` column sums to the
 * summary's `earnedPaise`, and the `paidOutPaise` column to its `paidOutPaise`.
 */
export async function readRunnerStatement({ db, actor }, month, t) {
  const [earnings, adjustments, payouts] = await Promise.all(
    ['earnings', 'adjustments', 'payouts'].map((name) =>
      readStatementRecords(
        db.collection(name).where('runnerId', '==', actor.id).where('month', '==', month),
      ),
    ),
  );
  const rows = [
    ...[...earnings, ...adjustments].map((line) => buildLineRow(line, t)),
    ...payouts.map((payout) => buildPayoutRow(payout, t)),
  ];
  return {
    columns: COLUMN_KEYS.map((key) => ({ key, header: t(`earnings:column.${key}`) })),
    rows: rows
      .sort((left, right) => left.at - right.at)
      .map(({ at, ...cells }) => ({ date: toIstDate(at), ...cells })),
  };
}
