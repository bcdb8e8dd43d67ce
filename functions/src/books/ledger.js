import { toIstDate, toIstMonth } from '@dasti/domain/istDates';

/** `takenPaise` equals the sum of the next six. The last two are parts of other figures. */
export const LEDGER_FIGURES = [
  'takenPaise',
  'refundedPaise',
  'heldPaise',
  'owedPaise',
  'paidPaise',
  'gstPaise',
  'marginPaise',
  'courtFeePaise',
  'surplusPaise',
];

/** Every figure is stored, because an aggregation skips a document that lacks one of its fields. */
export function recordLedgerEntry(unit, { kind, task, ...figures }) {
  unit.create(`ledgerEntries/${unit.generateId()}`, {
    kind,
    taskId: task?.id ?? null,
    reference: task?.reference ?? null,
    at: unit.now,
    date: toIstDate(unit.now),
    month: toIstMonth(unit.now),
    ...Object.fromEntries(LEDGER_FIGURES.map((name) => [name, figures[name] ?? 0])),
  });
}
