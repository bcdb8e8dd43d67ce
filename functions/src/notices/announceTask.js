import { NEW_TASK_ALERT_KIND } from '@dasti/domain/notices';
import pLimit from 'p-limit';
import { readPages, readRecord, readRecords } from '../core/records.js';

const NOTIFY_CONCURRENCY = 20;

/** Two queries for the exceptions cost fewer reads than two documents for every runner. */
async function readExcludedUserIds(db) {
  const queries = [
    db.collection('preferences').where('newTaskAlerts', '==', false),
    db.collection('users').where('role', '==', 'runner').where('state', '==', 'suspended'),
  ];
  const results = await Promise.all(queries.map((query) => readRecords(query.select())));
  return new Set(results.flat().map(({ id }) => id));
}

/**
 * Alerts the court's approved runners to a posted task, with no write. The job is retried only
 * when every call failed, since a retry would alert the other runners again.
 */
export async function announceTask({ db, notifier }, { taskId }) {
  if (!notifier) return;
  const task = await readRecord(db.doc(`tasks/${taskId}`));
  if (task.status !== 'posted') return;

  const excludedUserIds = await readExcludedUserIds(db);
  const runnersQuery = db
    .collection('runnerProfiles')
    .where('approved', '==', true)
    .where('courts', 'array-contains', task.court)
    .select();
  const limit = pLimit(NOTIFY_CONCURRENCY);
  const outcomes = [];
  for await (const runners of readPages(runnersQuery)) {
    const calls = runners
      .filter(({ id }) => !excludedUserIds.has(id))
      .map(({ id }) => limit(() => notifier.notify(id, NEW_TASK_ALERT_KIND, taskId)));
    outcomes.push(...(await Promise.allSettled(calls)));
  }
  const failures = outcomes.filter(({ status }) => status === 'rejected');
  if (failures.length > 0 && failures.length === outcomes.length) throw failures[0].reason;
}
