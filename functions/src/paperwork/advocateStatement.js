import { toIstDate } from '@dasti/domain/istDates';
import { sumAmounts } from '@dasti/domain/settlement';
import { toRecord } from '../core/records.js';
import { readStatementRecords } from './statementRecords.js';

const COLUMN_KEYS = [
  'caseNumber',
  'caseTitle',
  'court',
  'service',
  'reference',
  'date',
  'entry',
  'serial',
  'serviceFeePaise',
  'platformFeePaise',
  'gstPaise',
  'courtFeePaise',
  'amountPaise',
  'caseTotalPaise',
];
const TASK_FIELDS = [
  'advocateId',
  'reference',
  'caseNumber',
  'isCaseNumberPending',
  'caseTitle',
  'court',
  'service',
];

export function queryAdvocateMonth({ db, actor }, collectionName, month) {
  return db
    .collection(collectionName)
    .where('advocateId', '==', actor.id)
    .where('month', '==', month);
}

function toPaymentEntry({ quote, surplusCause, paidAt, ...payment }) {
  const { lines, gstPaise } = surplusCause ? { lines: [], gstPaise: 0 } : quote;
  const entryKind = surplusCause ? 'unusedPayment' : 'payment';
  return { ...payment, lines, gstPaise, entryKind, at: paidAt, sign: 1 };
}

function toRefundEntry(refund) {
  return { ...refund, entryKind: 'refund', at: refund.createdAt, sign: -1 };
}

/** Omits a discarded draft, whose id may since have been reused, even by another advocate. */
async function readTasksByReference({ db, actor }, entries) {
  const taskIds = [...new Set(entries.map(({ taskId }) => taskId))];
  if (taskIds.length === 0) return new Map();
  const references = taskIds.map((taskId) => db.doc(`taskDetails/${taskId}`));
  const snapshots = await db.getAll(...references, { fieldMask: TASK_FIELDS });
  const ownTasks = snapshots.map(toRecord).filter((task) => task?.advocateId === actor.id);
  return new Map(ownTasks.map((task) => [task.reference, task]));
}

/** "CS DJ/123/2024" and "cs dj 123 2024" are one case. A case with no number goes by its title. */
function getCaseKey(task) {
  if (!task) return '';
  const label = task.isCaseNumberPending ? task.caseTitle : task.caseNumber;
  const words = label.toLowerCase().match(/[\p{L}\p{M}]+|\p{N}+/gu) ?? [];
  return [...words, task.court].join(' ');
}

function buildRow(entry, { task, serial }, t) {
  const { sign, lines } = entry;
  const getLinePaise = (lineCode) =>
    sign * sumAmounts(lines.filter(({ code }) => code === lineCode));
  return {
    caseNumber: task?.caseNumber,
    caseTitle: task?.caseTitle,
    court: task && t(`terms:court.${task.court}`),
    service: task && t(`terms:service.${task.service}`),
    reference: entry.reference,
    date: toIstDate(entry.at),
    entry: t(`paperwork:entry.${entry.entryKind}`),
    serial,
    serviceFeePaise: getLinePaise('service'),
    platformFeePaise: getLinePaise('platform'),
    gstPaise: sign * entry.gstPaise,
    courtFeePaise: getLinePaise('court'),
    amountPaise: sign * entry.amountPaise,
  };
}

/** One row for each payment and refund, grouped by case. A case's last row carries its total. */
export async function readAdvocateStatement(context, month, t) {
  const [payments, refunds, taxDocuments] = await Promise.all([
    readStatementRecords(queryAdvocateMonth(context, 'payments', month)),
    readStatementRecords(queryAdvocateMonth(context, 'refunds', month)),
    readStatementRecords(queryAdvocateMonth(context, 'taxDocuments', month).select('serial')),
  ]);
  const entries = [...payments.map(toPaymentEntry), ...refunds.map(toRefundEntry)];
  entries.sort((left, right) => left.at - right.at);
  const tasksByReference = await readTasksByReference(context, entries);
  const serialsById = new Map(taxDocuments.map(({ id, serial }) => [id, serial]));

  const rowsByCase = new Map();
  for (const entry of entries) {
    const task = tasksByReference.get(entry.reference);
    const caseKey = getCaseKey(task);
    if (!rowsByCase.has(caseKey)) rowsByCase.set(caseKey, []);
    rowsByCase.get(caseKey).push(buildRow(entry, { task, serial: serialsById.get(entry.id) }, t));
  }
  for (const caseRows of rowsByCase.values()) caseRows.at(-1).caseTotalPaise = sumAmounts(caseRows);

  return {
    columns: COLUMN_KEYS.map((key) => ({ key, header: t(`paperwork:column.${key}`) })),
    rows: [...rowsByCase.keys()].sort().flatMap((caseKey) => rowsByCase.get(caseKey)),
  };
}
