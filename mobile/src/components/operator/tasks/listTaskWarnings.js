import { getWarningDueAt } from '@dasti/domain/deadlineWarnings';
import { toIstDate } from '@dasti/domain/istDates';
import { IN_PROGRESS_STATUSES, isHeldByCourtClosure } from '@dasti/domain/taskStatuses';

/** Returns the kinds of problem that `task` has and that no card of its screen explains. */
export function listTaskWarnings(task, now) {
  const { status, filingDate } = task;
  const today = toIstDate(now);
  const isEnRoute = status === 'accepted' || status === 'on_the_way';
  return [
    status === 'posted' && filingDate === today && 'unaccepted',
    isEnRoute && filingDate === today && getWarningDueAt(task) <= now && 'notAtCourt',
    IN_PROGRESS_STATUSES.includes(status) && filingDate < today && 'overdue',
    status === 'submitted' && !task.receiptId && 'voidedReceipts',
    isHeldByCourtClosure(task) && 'courtClosed',
    Boolean(task.partySuspendedAt) && 'suspended',
  ].filter(Boolean);
}
