// A locator finds what a file belongs to (`task` or `ownerId`). Its `loadFile` runs only after the
// access check and resolves to `{ fileKey, name, mime? }`, where `fileKey` may be absent.
import { DomainError } from '@dasti/domain/errors';
import { loadRecord } from '../core/records.js';
import { loadTask } from '../tasks/taskStore.js';
import { getDocumentsPath } from './documentStore.js';

function requireField(input, field) {
  const value = input[field] ?? null;
  if (value === null) throw new DomainError('invalid_input', { field, cause: 'required' });
  return value;
}

async function locateDocument(unit, input) {
  const documentId = requireField(input, 'documentId');
  const task = await loadTask(unit, requireField(input, 'taskId'));
  return { task, loadFile: () => loadRecord(unit, `${getDocumentsPath(task.id)}/${documentId}`) };
}

async function locateReceipt(unit, input) {
  const task = await loadTask(unit, requireField(input, 'taskId'));
  const receiptId = input.receiptId ?? task.receiptId;
  const loadFile = () => {
    if (!receiptId) throw new DomainError('receipt_missing');
    return loadRecord(unit, `tasks/${task.id}/receipts/${receiptId}`);
  };
  return { task, loadFile };
}

async function locateSlip(unit, input) {
  const task = await loadTask(unit, requireField(input, 'taskId'));
  const file = { fileKey: task.blocker?.slipFileKey, name: `Objection slip ${task.reference}` };
  return { task, loadFile: () => file };
}

async function locateProof(unit, input) {
  const claim = await loadRecord(unit, `courtFeeClaims/${requireField(input, 'taskId')}`);
  const name = `Court fee proof ${claim.reference}`;
  const file = { fileKey: claim.proofFileKey, name, mime: claim.proofMime };
  return { ownerId: claim.runnerId, loadFile: () => file };
}

async function locateIdImage(unit, input) {
  const imageIndex = requireField(input, 'imageIndex');
  const verificationId = requireField(input, 'verificationId');
  const { userId, imageKeys } = await loadRecord(unit, `verifications/${verificationId}`);
  const file = { fileKey: imageKeys[imageIndex], name: `ID image ${imageIndex + 1}` };
  return { ownerId: userId, loadFile: () => file };
}

async function loadPortrait(unit, runnerId) {
  const profile = runnerId ? await unit.get(`runnerProfiles/${runnerId}`) : null;
  return { fileKey: profile?.portraitFileKey, name: 'Portrait' };
}

async function locatePortrait(unit, input) {
  if (input.taskId) {
    const task = await loadTask(unit, input.taskId);
    return { task, loadFile: () => loadPortrait(unit, task.runnerId) };
  }
  const ownerId = input.verificationId
    ? (await loadRecord(unit, `verifications/${input.verificationId}`)).userId
    : requireField(input, 'userId');
  return { ownerId, loadFile: () => loadPortrait(unit, ownerId) };
}

export const FILE_LOCATORS = {
  document: locateDocument,
  receipt: locateReceipt,
  slip: locateSlip,
  proof: locateProof,
  portrait: locatePortrait,
  idImage: locateIdImage,
};
