import { readRecords } from '../core/records.js';
import { runTransaction } from '../core/unitOfWork.js';
import { recordNotice } from './recordNotice.js';

export async function recordOperatorNotices(context, { eventId, kind, taskId, reference, params }) {
  const operators = await readRecords(
    context.db.collection('users').where('role', '==', 'operator').where('state', '==', 'active'),
  );
  const task = taskId && { id: taskId, reference };
  await runTransaction(context, async (unit) => {
    for (const { id: userId } of operators) {
      const id = `${eventId}_${userId}`;
      const isRecorded = (await unit.get(`notices/${id}`)) !== null;
      if (!isRecorded) recordNotice(unit, { id, userId, kind, task, params });
    }
  });
}
