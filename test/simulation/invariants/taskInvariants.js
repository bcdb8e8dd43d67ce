import { TASK_ACTIONS } from '@dasti/domain/transitions';
import { hashDraft } from '../../../functions/src/payments/draftHash.js';
import { filterBy } from './collections.js';

function* checkEventChains({ paidTasks }) {
  for (const { id, status, events } of paidTasks) {
    const sourceStatuses = events.map(({ from }) => from);
    const targetStatuses = events.map(({ to }) => to);
    yield [`Event chain of task ${id}`, [...sourceStatuses, status], ['draft', ...targetStatuses]];
    const illegalEvents = events.filter(
      ({ action, from, to }) =>
        !TASK_ACTIONS[action].from.includes(from) || TASK_ACTIONS[action].to !== to,
    );
    yield [`Events of task ${id} outside the transition table`, illegalEvents, []];
  }
}

function* checkPaidContent({ paidTasks }) {
  for (const task of paidTasks) {
    const contentHash = hashDraft(task, task.documentsAtPosting);
    yield [`Content hash of posted task ${task.id}`, contentHash, task.payment.contentHash];
  }
}

function* checkRunners({ paidTasks }) {
  for (const { id, runnerId, commands } of paidTasks) {
    const acceptances = filterBy(commands, { commandName: 'tasks.acceptTask' });
    const winnerIds = [...new Set(acceptances.map(({ user }) => user.id))];
    yield [`Runners who won task ${id}`, winnerIds, runnerId ? [runnerId] : []];
  }
}

function* checkReceiptsAndEarnings({ paidTasks, earnings }) {
  for (const { id: taskId, status, receiptId, receipts } of paidTasks) {
    const isDone = status === 'done';
    const validIds = filterBy(receipts, { voidedAt: null }).map(({ id }) => id);
    yield [`Valid receipts of task ${taskId}`, validIds, isDone || receiptId ? [receiptId] : []];
    yield [`Earnings of task ${taskId}`, filterBy(earnings, { taskId }).length, isDone ? 1 : 0];
  }
}

function* checkDocumentLinks({ paidTasks }) {
  for (const { id, windowEndsAt, endedBy, commands } of paidTasks) {
    const earlyLinks = filterBy(commands, { commandName: 'files.getFileLink' }).filter(
      ({ latestAt }) => latestAt < (windowEndsAt ?? Infinity) || endedBy === 'cancel',
    );
    yield [`Document links of task ${id} while it could be cancelled`, earlyLinks.length, 0];
  }
}

function* checkDisputeHolds({ paidTasks, disputes, lines }) {
  for (const { id: taskId, openDisputeCount } of paidTasks) {
    const openDisputes = filterBy(disputes, { taskId, state: 'open' });
    yield [`openDisputeCount of task ${taskId}`, openDisputeCount, openDisputes.length];
    for (const { id, isHeld } of filterBy(lines, { taskId, state: 'pending' })) {
      yield [`isHeld of line ${id}`, isHeld, openDisputes.length > 0];
    }
  }
}

export const TASK_INVARIANTS = [
  checkEventChains,
  checkPaidContent,
  checkRunners,
  checkReceiptsAndEarnings,
  checkDocumentLinks,
  checkDisputeHolds,
];
