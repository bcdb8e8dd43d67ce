import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@dasti/domain/durations';
import pTimeout from 'p-timeout';
import { findAreaMember } from '../areas.js';
import { describeError } from './describeError.js';
import { buildFinishedFields, JOB_LEASE_MS } from './operations.js';
import { countRecords } from './records.js';
import { runTransaction } from './unitOfWork.js';

/** A job returns this when its work is pending elsewhere, to run again without logging an error. */
export const RETRY_LATER = Symbol('RETRY_LATER');

/** An operation is stuck, and reported to the operator, when this attempt or a later one throws. */
const STUCK_ATTEMPT_COUNT = 3;

/**
 * Shorter than the timeout of `processOperation`. A job that hung until then would leave the other
 * jobs of its operation unrecorded, and every sweep would repeat them.
 */
const JOB_TIMEOUT_MS = 100 * SECOND_MS;

function getRetryDelayMs(attemptCount) {
  return Math.min(2 ** (attemptCount - 1) * MINUTE_MS, HOUR_MS);
}

/** Resolves to 'finished', 'pending' or 'failed'. */
async function runJob(context, { name, payload }, attemptCount) {
  try {
    const job = await findAreaMember('jobs', name);
    const result = await pTimeout(job(context, payload), { milliseconds: JOB_TIMEOUT_MS });
    return result === RETRY_LATER ? 'pending' : 'finished';
  } catch (error) {
    context.logger.error('Job failed', {
      job: name,
      taskId: payload.taskId,
      attemptCount,
      error: describeError(error),
    });
    return 'failed';
  }
}

/** Runs each job of `operation` once and schedules the unfinished ones with exponential backoff. */
export async function runOperationJobs(context, operation) {
  if (operation.jobs.length === 0) return;
  const attemptCount = operation.attemptCount + 1;
  const outcomes = await Promise.all(
    operation.jobs.map((job) => runJob(context, job, attemptCount)),
  );
  const jobs = operation.jobs.filter((_job, index) => outcomes[index] !== 'finished');
  const isStuck = attemptCount >= STUCK_ATTEMPT_COUNT && outcomes.includes('failed');
  const now = context.clock.now();
  const jobFields =
    jobs.length > 0
      ? { jobs, dueAt: now + getRetryDelayMs(attemptCount), expiresAt: null }
      : buildFinishedFields(now);
  await context.db
    .doc(`operations/${operation.id}`)
    .update({ attemptCount, isStuck, ...jobFields });
}

export function countStuckOperations({ db }) {
  return countRecords(db.collection('operations').where('isStuck', '==', true));
}

function leaseOperation(context, operationId) {
  const path = `operations/${operationId}`;
  return runTransaction(context, async (unit) => {
    const operation = await unit.get(path);
    if (operation.dueAt === null || operation.dueAt > unit.now) return null;
    unit.update(path, { dueAt: unit.now + JOB_LEASE_MS });
    return operation;
  });
}

/** The sweep step that retries failed jobs and runs those whose trigger never fired. */
export const retryDueOperations = {
  buildQuery: ({ db, clock }) => db.collection('operations').where('dueAt', '<=', clock.now()),
  async processRecord(context, { id }) {
    const operation = await leaseOperation(context, id);
    if (operation) await runOperationJobs(context, operation);
  },
};
