import { getWarningDueAt, getWarningKind } from '@dasti/domain/deadlineWarnings';
import { DomainError } from '@dasti/domain/errors';
import { CANCELLATION_WINDOW_MS } from '@dasti/domain/limits';
import { TASK_ACTIONS } from '@dasti/domain/transitions';
import { readCalendarFields } from '../courts/calendarFields.js';
import { shareOpenDisputes } from '../disputes/disputeStore.js';
import { settleCancelledTask, settleCompletedTask } from '../payments/settleEndedTask.js';
import { recordActionNotices } from './actionNotices.js';
import { assertTaskAction, updateTask } from './taskStore.js';

async function buildStatusFields(unit, task, action) {
  const status = TASK_ACTIONS[action].to;
  switch (status) {
    case undefined:
      return {};
    case 'posted': {
      const calendarFields = await readCalendarFields(unit, task);
      return { status, postedAt: unit.now, pendingPayment: null, ...calendarFields };
    }
    case 'accepted':
      return { status, acceptedAt: unit.now, windowEndsAt: unit.now + CANCELLATION_WINDOW_MS };
    case 'done':
    case 'cancelled':
      return {
        status,
        endedAt: unit.now,
        endedBy: action,
        autoConfirmAt: null,
        confirmReminderDueAt: null,
        blockedAt: null,
        partySuspendedAt: null,
      };
    default:
      return { status };
  }
}

/** Each kind of warning is scheduled once, when the task enters the first status that has it. */
function buildWarningFields(task, nextTask) {
  const isSameWarning = getWarningKind(task) === getWarningKind(nextTask);
  return isSameWarning ? {} : { warningDueAt: getWarningDueAt(nextTask) };
}

/** The id is the zero-padded version, so events with equal `at` values still sort in order. */
function recordStatusEvent(unit, { task, nextTask, action }) {
  const eventId = String(nextTask.version).padStart(6, '0');
  unit.create(`tasks/${task.id}/statusEvents/${eventId}`, {
    taskId: task.id,
    from: task.status,
    to: nextTask.status,
    action,
    byUserId: unit.actor.id,
    at: unit.now,
  });
}

/**
 * The one path of a task action. It asks the transition table, checks `version` when one is given,
 * and writes the task with its StatusEvent, its notices and the money that it now owes.
 * `settlement` holds the operator's options for a cancellation. Returns the changed task.
 */
export async function changeTask(unit, task, { action, version, changes = {}, settlement = {} }) {
  assertTaskAction(unit, task, action);
  if ((version ?? task.version) !== task.version) throw new DomainError('task_changed');

  const fields = { ...changes, ...(await buildStatusFields(unit, task, action)) };
  const warningFields = buildWarningFields(task, { ...task, ...fields });
  const nextTask = updateTask(unit, task, { ...fields, ...warningFields });
  recordActionNotices(unit, nextTask, action);
  if (nextTask.status === task.status) return nextTask;

  recordStatusEvent(unit, { task, nextTask, action });
  if (nextTask.status === 'posted') unit.enqueueJob('notices.announceTask', { taskId: task.id });
  if (nextTask.status === 'accepted') await shareOpenDisputes(unit, nextTask);
  if (nextTask.status === 'done') await settleCompletedTask(unit, nextTask);
  if (nextTask.status === 'cancelled') await settleCancelledTask(unit, nextTask, settlement);
  return nextTask;
}
