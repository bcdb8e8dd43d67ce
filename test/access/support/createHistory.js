import { randomInt } from 'node:crypto';
import { toIstMonth } from '@dasti/domain/istDates';
import { createSamplePdf } from '../../../dev/sampleFiles.js';
import { createAdvocate, createRunner } from '../../../dev/scenarios/people.js';
import { advanceTask, createTaskInStatus, runTaskCommand } from '../../../dev/scenarios/tasks.js';
import { uploadFile } from '../../../dev/scenarios/uploads.js';
import { readRecords } from '../../../functions/src/core/records.js';

/** A random word that is valid in every text field and short enough to be one search token. */
function createMarker() {
  return String.fromCharCode(...Array.from({ length: 10 }, () => randomInt(97, 123)));
}

/** The marker is a trailing PDF comment, because page content is compressed. */
async function createMarkedPdf(marker) {
  return Buffer.concat([await createSamplePdf(), Buffer.from(`\n%${marker}\n`)]);
}

async function createMarkedAdvocate(backend) {
  const [fullName, mailbox, textMarker] = Array.from({ length: 3 }, createMarker);
  // The year differs from that of the default enrolment IDs, so no other advocate has this marker.
  const enrolmentId = `D/${randomInt(10_000, 100_000)}/2009`;
  const email = `${mailbox}@example.com`;
  const advocate = await createAdvocate(backend, { fullName, email, enrolmentId });
  const billing = { name: fullName, address: textMarker, stateCode: '07' };
  await backend.call(advocate, 'account.updateBilling', billing);
  return { ...advocate, textMarker, markers: [fullName, mailbox, textMarker, enrolmentId] };
}

async function createMarkedRunner(backend) {
  const [firstName, lastName, mailbox, textMarker] = Array.from({ length: 4 }, createMarker);
  const phone = `98${randomInt(10_000_000, 100_000_000)}`;
  const runner = await createRunner(backend, {
    fullName: `${firstName} ${lastName}`,
    email: `${mailbox}@example.com`,
    upiId: `${mailbox}@okbank`,
    phone,
    hasPortrait: true,
  });
  return { ...runner, textMarker, markers: [firstName, lastName, mailbox, textMarker, phone] };
}

/** A task whose every free-text field, file name and file holds the advocate's `textMarker`. */
export async function createMarkedTask(backend, options) {
  const { textMarker } = options.advocate;
  const textFields = [
    'caseNumber',
    'caseTitle',
    'courtRoom',
    'instructions',
    'papersToCopy',
    'partyToServe',
  ];
  const task = await createTaskInStatus(backend, {
    ...Object.fromEntries(textFields.map((field) => [field, textMarker])),
    documents: [{ name: `${textMarker}.pdf`, bytes: await createMarkedPdf(textMarker) }],
    courtFeePaise: 50_00,
    ...options,
  });
  const [document] = await readRecords(backend.db.collection(`tasks/${task.id}/documents`));
  return { ...task, documentId: document.id };
}

async function uploadMarkedFile(backend, user) {
  return uploadFile(backend, user, await createMarkedPdf(user.textMarker));
}

export async function claimCourtFee(backend, { runner, taskId }) {
  const proofUploadId = await uploadMarkedFile(backend, runner);
  await backend.call(runner, 'earnings.claimCourtFee', {
    taskId,
    amountPaise: 60_00,
    proofUploadId,
  });
}

/** Both parties and the operator write text that names the others. */
async function createDoneTask(backend, { advocate, runner, operator }) {
  const task = await createMarkedTask(backend, { advocate, runner, status: 'accepted' });
  const taskId = task.id;
  const reason = `Agreed with ${advocate.fullName} and ${runner.fullName}`;
  for (const [author, recipient] of [
    [advocate, runner],
    [runner, advocate],
  ]) {
    const text = `${author.textMarker} for ${recipient.fullName}`;
    await backend.call(author, 'tasks.sendMessage', { taskId, text });
    const { disputeId } = await backend.call(author, 'disputes.openDispute', { taskId, text });
    await backend.call(operator, 'disputes.resolveDispute', { disputeId, reason });
  }
  const receipt = { filingNumber: advocate.textMarker };
  const doneTask = await advanceTask(backend, { task, status: 'done', advocate, runner, receipt });
  await claimCourtFee(backend, { runner, taskId });
  await backend.call(operator, 'oversight.settleCourtFee', {
    taskId,
    approvedPaise: 60_00,
    reason,
  });
  return { ...task, ...doneTask };
}

export async function createBlockedTask(backend, { advocate, runner }) {
  const task = await createMarkedTask(backend, {
    advocate,
    runner,
    status: 'accepted',
    service: 'PF',
  });
  const blockedTask = await runTaskCommand(backend, runner, 'tasks.reportBlocker', {
    taskId: task.id,
    reason: 'registry_objection',
    note: `${runner.textMarker} for ${advocate.fullName}`,
    slipUploadId: await uploadMarkedFile(backend, runner),
  });
  return { ...task, ...blockedTask };
}

async function createAbandonedTask(backend, { advocate, runner }) {
  const task = await createBlockedTask(backend, { advocate, runner });
  const taskId = task.id;
  await backend.call(advocate, 'tasks.sendMessage', { taskId, text: advocate.textMarker });
  return { ...task, ...(await runTaskCommand(backend, runner, 'tasks.abandonTask', { taskId })) };
}

async function payRunner(backend, { runner, operator }) {
  const { payoutId } = await backend.call(operator, 'payouts.startPayout', { runnerId: runner.id });
  await backend.call(operator, 'payouts.getPayoutCsvLink', { payoutIds: [payoutId] });
  await backend.call(operator, 'payouts.markPayoutPaid', { payoutId, bankReference: 'UTR123456' });
}

async function exportPaperwork(backend, { advocate, operator, task }) {
  const month = toIstMonth(backend.clock.now());
  await backend.call(advocate, 'paperwork.getStatementLink', { month });
  await backend.call(operator, 'paperwork.getStatementLink', { month });
  await backend.call(advocate, 'paperwork.getTaxDocumentLink', { taxDocumentId: task.paymentId });
}

/**
 * Three new users with a settled record in every collection, written by the real use cases.
 * Each user's `markers` occur only in their own personal data and in the text that they wrote.
 */
export async function createHistory(backend, operator) {
  const advocate = await createMarkedAdvocate(backend);
  const runner = await createMarkedRunner(backend);
  const formerRunner = await createMarkedRunner(backend);
  const doneTask = await createDoneTask(backend, { advocate, runner, operator });
  const cancelledTask = await createAbandonedTask(backend, { advocate, runner: formerRunner });
  const draft = await createMarkedTask(backend, { advocate, status: 'draft' });
  await payRunner(backend, { runner, operator });
  await backend.runJobs();
  await exportPaperwork(backend, { advocate, operator, task: doneTask });
  const strayUploadId = await uploadMarkedFile(backend, advocate);
  // No use case writes preferences: the app does.
  await backend.db.doc(`preferences/${advocate.id}`).set({ language: 'en' });

  const [refund] = await readRecords(
    backend.db.collection('refunds').where('taskId', '==', cancelledTask.id),
  );
  return { advocate, runner, formerRunner, doneTask, cancelledTask, draft, refund, strayUploadId };
}
