import { BLOCKER_REASONS } from '@dasti/domain/blockerReasons';
import { setClock } from '../faults.js';
import { pickDocumentId } from './advocateActions.js';
import { createTaskAction, uploadSampleFile } from './taskCommands.js';

const createRunnerAction = (commandName, buildInput) =>
  createTaskAction(['runner'], commandName, buildInput);

export const acceptTask = createRunnerAction('tasks.acceptTask');
export const markOnTheWay = createRunnerAction('tasks.markOnTheWay');
export const markAtCourt = createRunnerAction('tasks.markAtCourt');
export const abandonTask = createRunnerAction('tasks.abandonTask');

export const submitReceipt = createRunnerAction(
  'tasks.submitReceipt',
  async (simulation, _task, user) => ({ uploadId: await uploadSampleFile(simulation, user) }),
);

export const reportBlocker = createRunnerAction('tasks.reportBlocker', ({ random }) => ({
  reason: random.pickItem(BLOCKER_REASONS),
}));

export const claimCourtFee = createRunnerAction(
  'earnings.claimCourtFee',
  async (simulation, _task, user) => ({
    amountPaise: simulation.random.drawInteger(0, 500_00),
    proofUploadId: await uploadSampleFile(simulation, user),
  }),
);

const getDocumentLink = createRunnerAction('files.getFileLink', async (simulation, task) => ({
  kind: 'document',
  documentId: await pickDocumentId(simulation, task),
}));

/** Half of the attempts inside the window move to its last millisecond or to its end. */
export function openDocument(simulation, task) {
  const { backend, random } = simulation;
  if (backend.clock.now() < task.windowEndsAt && random.drawBoolean()) {
    setClock(simulation, task.windowEndsAt - random.drawInteger(0, 1));
  }
  return getDocumentLink(simulation, task);
}

export function changeUpiId({ backend, random, runners }) {
  const upiId = `account${random.drawInteger(1, 999)}@upi`;
  return backend.call(random.pickItem(runners), 'earnings.setUpiId', { upiId });
}
