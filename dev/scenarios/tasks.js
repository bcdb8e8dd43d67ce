import { randomUUID } from 'node:crypto';
import { quoteFees } from '@dasti/domain/fees';
import { toIstDate } from '@dasti/domain/istDates';
import { readRecord } from '../../functions/src/core/records.js';
import { createSamplePdf } from '../sampleFiles.js';
import { uploadFile } from './uploads.js';

const petitionPromise = createSamplePdf();
const receiptPromise = createSamplePdf({ text: 'Acknowledgement receipt' });

export function readTask(backend, taskId) {
  return readRecord(backend.db.doc(`taskDetails/${taskId}`));
}

/** The input of `drafts.saveDraft` for a certified copy at Rohini, due today. */
export function buildDraftInput(backend, content = {}) {
  return {
    taskId: randomUUID(),
    court: 'ROHINI',
    service: 'CC',
    caseNumber: 'CS DJ/123/2024',
    caseTitle: 'Mehta Traders vs. Kapoor & Sons',
    filingDate: toIstDate(backend.clock.now()),
    ...content,
  };
}

export async function attachDocument(
  backend,
  { advocate, taskId, name = 'Petition.pdf', bytes, replacesDocumentId },
) {
  const uploadId = await uploadFile(backend, advocate, bytes ?? (await petitionPromise));
  await backend.call(advocate, 'files.attachDocument', {
    taskId,
    uploadId,
    name,
    replacesDocumentId,
  });
  return uploadId;
}

/** `documents` is a list of `{ name?, bytes? }`. Other options are the draft's content. */
export async function createDraft(backend, { advocate, documents = [{}], ...content }) {
  const { taskId } = await backend.call(
    advocate,
    'drafts.saveDraft',
    buildDraftInput(backend, content),
  );
  for (const document of documents)
    await attachDocument(backend, { advocate, taskId, ...document });
  return readTask(backend, taskId);
}

/** Calls `createPayment` at the current price and returns its result. */
export async function startPayment(backend, { advocate, task }) {
  const { baseFeePaise } = await readRecord(backend.db.doc(`serviceTypes/${task.service}`));
  const { totalPaise } = quoteFees({ baseFeePaise, courtFeePaise: task.courtFeePaise });
  return backend.call(advocate, 'payments.createPayment', {
    taskId: task.id,
    expectedTotalPaise: totalPaise,
  });
}

export async function postTask(backend, options) {
  const task = await createDraft(backend, options);
  const { paymentId, gatewayRef } = await startPayment(backend, {
    advocate: options.advocate,
    task,
  });
  // Asking instead of waiting for the webhook makes the task posted when this function returns.
  await backend.gateway.completePayment(gatewayRef, 'paid', { isWebhookLost: true });
  await backend.call(options.advocate, 'payments.checkPayment', { paymentId });
  return readTask(backend, task.id);
}

/** Runs a task command at the task's current version and returns the changed task. */
export async function runTaskCommand(backend, user, commandName, { taskId, ...input }) {
  const { version } = await readTask(backend, taskId);
  await backend.call(user, commandName, { taskId, version, ...input });
  return readTask(backend, taskId);
}

export async function submitReceipt(backend, { runner, taskId, bytes, ...input }) {
  const receiptBytes = bytes ?? (await receiptPromise);
  const uploadId = await uploadFile(backend, runner, receiptBytes);
  return runTaskCommand(backend, runner, 'tasks.submitReceipt', { taskId, uploadId, ...input });
}

function takeNextStep(backend, { id: taskId, status }, { advocate, runner, receipt }) {
  if (status === 'at_court') return submitReceipt(backend, { runner, taskId, ...receipt });
  const [user, commandName] = {
    posted: [runner, 'tasks.acceptTask'],
    accepted: [runner, 'tasks.markOnTheWay'],
    on_the_way: [runner, 'tasks.markAtCourt'],
    submitted: [advocate, 'tasks.confirmTask'],
  }[status];
  return runTaskCommand(backend, user, commandName, { taskId });
}

/** Takes a paid task forward to `status`. `receipt` holds the options of `submitReceipt`. */
export async function advanceTask(backend, { task, status, ...options }) {
  let currentTask = await readTask(backend, task.id);
  while (currentTask.status !== status)
    currentTask = await takeNextStep(backend, currentTask, options);
  return currentTask;
}

/** The clock stays, so the window is still open. A cancelled task is accepted first if `runner` is given. */
export async function createTaskInStatus(backend, { status, runner, receipt, ...draftOptions }) {
  if (status === 'draft') return createDraft(backend, draftOptions);
  const { advocate } = draftOptions;
  const task = await postTask(backend, draftOptions);
  if (status !== 'cancelled')
    return advanceTask(backend, { task, status, advocate, runner, receipt });

  if (runner) await advanceTask(backend, { task, status: 'accepted', runner });
  return runTaskCommand(backend, advocate, 'tasks.cancelTask', { taskId: task.id });
}
