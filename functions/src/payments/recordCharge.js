import { toIstMonth } from '@dasti/domain/istDates';
import { checkTaskAction } from '@dasti/domain/transitions';
import { recordLedgerEntry } from '../books/ledger.js';
import { loadDocuments } from '../files/documentStore.js';
import { toSale } from '../paperwork/toSale.js';
import { changeTask } from '../tasks/changeTask.js';
import { fromTaskLink, toTaskLink } from '../tasks/taskLink.js';
import { updateTaskDetails } from '../tasks/taskStore.js';
import { recordSurplusRefund } from './recordRefund.js';

/** Every edit raises the version of a draft with a pending payment, so an equal one needs no hash. */
async function isDraftUnchanged(unit, task, payment) {
  const { pendingPayment } = task;
  if (pendingPayment?.id === payment.id && pendingPayment.taskVersion === task.version) return true;
  // Imported on use, because it loads every field schema of a draft.
  const { hashDraft } = await import('./draftHash.js');
  return hashDraft(task, await loadDocuments(unit, task.id)) === payment.contentHash;
}

/** Returns why the charge has no task to pay for, or null when it pays for `task`. */
async function findSurplusCause(unit, { payment, task, advocate, chargedPaise }) {
  if (chargedPaise !== payment.quote.totalPaise) return 'amount_mismatch';
  if (task?.advocateId !== payment.advocateId) return 'draft_discarded';
  if (task.status !== 'draft') return 'duplicate_payment';
  if (!(await isDraftUnchanged(unit, task, payment))) return 'draft_changed';
  if (advocate.state !== 'active') return 'account_inactive';
  return checkTaskAction('post', { task, actor: unit.actor, now: unit.now });
}

function refundSurplus(unit, { payment, task, chargedPaise, surplusCause }) {
  if (task?.pendingPayment?.id === payment.id) {
    updateTaskDetails(unit, task, { pendingPayment: null });
  }
  recordSurplusRefund(unit, payment, { amountPaise: chargedPaise, cause: surplusCause });
  recordLedgerEntry(unit, {
    kind: 'surplus',
    task: fromTaskLink(payment),
    takenPaise: chargedPaise,
    refundedPaise: chargedPaise,
    surplusPaise: chargedPaise,
  });
  return { surplusCause, amountPaise: chargedPaise, refundedPaise: chargedPaise };
}

async function postTask(unit, { payment, task, advocate }) {
  const { id: paymentId, advocateId, payoutPaise, quote } = payment;
  const { totalPaise, gstPaise } = quote;
  const heldPaise = totalPaise - gstPaise;
  await changeTask(unit, task, { action: 'post', changes: { paymentId, payoutPaise } });
  unit.create(`feeQuotes/${task.id}`, { ...toTaskLink(task), advocateId, paymentId, ...quote });
  recordLedgerEntry(unit, { kind: 'payment', task, takenPaise: totalPaise, heldPaise, gstPaise });
  const sale = toSale({ payment: { ...payment, paidAt: unit.now }, task, advocate });
  unit.enqueueJob('paperwork.issueInvoice', { taskId: task.id, paymentId, sale });
  return { heldPaise };
}

/** Posts the task that a charge pays for, or refunds the charge. Returns the payment's changes. */
export async function recordCharge(unit, payment, chargedPaise) {
  const [task, advocate] = await Promise.all([
    unit.get(`taskDetails/${payment.taskId}`),
    unit.get(`users/${payment.advocateId}`),
  ]);
  const surplusCause = await findSurplusCause(unit, { payment, task, advocate, chargedPaise });
  const changes = surplusCause
    ? refundSurplus(unit, { payment, task, chargedPaise, surplusCause })
    : await postTask(unit, { payment, task, advocate });
  return {
    ...changes,
    state: 'paid',
    paidAt: unit.now,
    month: toIstMonth(unit.now),
    unansweredAt: null,
    nextCheckAt: null,
  };
}
