import { pickRecord } from './pickRecord.js';
import { createTaskAction } from './taskCommands.js';

const PARTY_ROLES = ['advocate', 'runner'];
const buildText = () => ({ text: 'Please call me.' });

export const sendMessage = createTaskAction(PARTY_ROLES, 'tasks.sendMessage', buildText);
export const clearBlocker = createTaskAction(PARTY_ROLES, 'tasks.clearBlocker');
export const openDispute = createTaskAction(PARTY_ROLES, 'disputes.openDispute', buildText);

export async function withdrawDispute(simulation) {
  const dispute = await pickRecord(simulation, 'disputes', 'open');
  if (!dispute) return;
  const author = { id: dispute.raisedBy, role: dispute.raisedByRole };
  await simulation.backend.call(author, 'disputes.withdrawDispute', { disputeId: dispute.id });
}
