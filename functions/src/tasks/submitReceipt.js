import { DomainError } from '@dasti/domain/errors';
import { calendarDate as calendarDateField } from '@dasti/domain/fields/calendarDate';
import * as textFields from '@dasti/domain/fields/freeText';
import { makeOptional } from '@dasti/domain/fields/optional';
import { ensureFileExtension } from '@dasti/domain/fileRules';
import { getIstInstant, toIstDate, toIstMonth } from '@dasti/domain/istDates';
import { AUTO_CONFIRM_DELAY_MS, AUTO_CONFIRM_REMINDER_LEAD_MS } from '@dasti/domain/limits';
import { getServiceCategory } from '@dasti/domain/services';
import * as z from 'zod/mini';
import { idSchema } from '../core/schemas.js';
import { commitOptimistically } from '../core/unitOfWork.js';
import { copyCheckedUpload } from '../files/claimUpload.js';
import { getIncomingKey } from '../files/fileStore.js';
import { deleteBlockerSlip, NO_BLOCKER_FIELDS } from './blockerStore.js';
import { changeTask } from './changeTask.js';
import { taskVersionShape, toTaskResult } from './taskCommand.js';
import { assertCallerAction, loadTask, readTask } from './taskStore.js';

const COPY_REMINDER_TIME = '09:00';

function getReceiptAction({ status }) {
  return status === 'submitted' ? 'replaceReceipt' : 'submitReceipt';
}

/** The lower bound is the acceptance date, because a receipt kept offline can be sent days late. */
function assertCopyReadyDate(task, copyReadyDate) {
  if (copyReadyDate === null) return;
  if (getServiceCategory(task.service) !== 'certifiedCopy') {
    throw new DomainError('invalid_input', { field: 'copyReadyDate', cause: 'invalid' });
  }
  if (copyReadyDate < toIstDate(task.acceptedAt)) {
    throw new DomainError('copy_ready_date_passed', { field: 'copyReadyDate' });
  }
}

function buildSubmissionFields(task, now, { uploadId, filingNumber, copyReadyDate }) {
  const submittedAt = task.submittedAt ?? now;
  const autoConfirmAt = now + AUTO_CONFIRM_DELAY_MS;
  return {
    receiptId: uploadId,
    receiptVoidReason: null,
    filingNumber,
    copyReadyDate,
    copyReminderDueAt: copyReadyDate && getIstInstant(copyReadyDate, COPY_REMINDER_TIME),
    submittedAt,
    submittedMonth: toIstMonth(submittedAt),
    autoConfirmAt,
    confirmReminderDueAt: autoConfirmAt - AUTO_CONFIRM_REMINDER_LEAD_MS,
    ...NO_BLOCKER_FIELDS,
  };
}

function commitReceipt(context, input, { snapshot, action, file }) {
  const { taskId, version, uploadId } = input;
  return commitOptimistically(context, snapshot, async (unit) => {
    const receiptPath = `tasks/${taskId}/receipts/${uploadId}`;
    const task = await loadTask(unit, taskId);
    const changes = buildSubmissionFields(task, unit.now, input);
    const nextTask = await changeTask(unit, task, { action, version, changes });
    if (action === 'replaceReceipt' && (await unit.get(receiptPath))) {
      throw new DomainError('receipt_voided', { field: 'uploadId' });
    }
    unit.create(receiptPath, {
      ...file,
      taskId,
      name: ensureFileExtension(`Receipt ${task.reference}`, file.mime),
      uploadedBy: unit.actor.id,
      uploadedAt: unit.now,
      voidedAt: null,
    });
    const fileKeys = [getIncomingKey(unit.actor.id, uploadId)];
    unit.enqueueJob('files.deleteFiles', { taskId, fileKeys });
    deleteBlockerSlip(unit, task);
    return toTaskResult(nextTask);
  });
}

export const submitReceipt = {
  roles: ['runner'],
  input: z.object({
    ...taskVersionShape,
    uploadId: idSchema,
    filingNumber: makeOptional(textFields.filingNumber),
    copyReadyDate: makeOptional(calendarDateField),
  }),
  async run(context, input) {
    const { taskId, uploadId } = input;
    const { task, snapshot } = await readTask(context, taskId);
    const action = getReceiptAction(task);
    assertCallerAction(context, task, action);
    assertCopyReadyDate(task, input.copyReadyDate);

    const fileKey = `tasks/${taskId}/receipts/${uploadId}`;
    const file = await copyCheckedUpload(context, { uploadId, fileKey });
    return commitReceipt(context, input, { snapshot, action, file });
  },
};
