import { toIstDate } from '@dasti/domain/istDates';
import { runTransaction } from '../core/unitOfWork.js';
import { changeTask } from './changeTask.js';
import { loadTask } from './taskStore.js';

function applyAction(context, taskId, action) {
  return runTransaction(context, async (unit) => {
    await changeTask(unit, await loadTask(unit, taskId), { action });
  });
}

export const autoConfirmTasks = {
  buildQuery: ({ db, clock }) =>
    db
      .collection('taskDetails')
      .where('openDisputeCount', '==', 0)
      .where('autoConfirmAt', '<=', clock.now()),
  processRecord: (context, { id }) => applyAction(context, id, 'autoConfirm'),
};

export const expireUnacceptedTasks = {
  buildQuery: ({ db, clock }) =>
    db
      .collection('taskDetails')
      .where('status', '==', 'posted')
      .where('filingDate', '<', toIstDate(clock.now())),
  processRecord: (context, { id }) => applyAction(context, id, 'expire'),
};
