import { MINUTE_MS } from '@dasti/domain/durations';
import { DomainError } from '@dasti/domain/errors';
import pLimit from 'p-limit';
import { findAreaMember, listAreaMemberNames } from '../areas.js';
import { describeError } from './describeError.js';
import { countStuckOperations, retryDueOperations } from './jobRunner.js';
import { readPages } from './records.js';

const RECORD_CONCURRENCY = 10;

/** A step with a backlog yields to the later steps and continues in the next sweep. */
const STEP_TIMEOUT_MS = MINUTE_MS;

async function loadSweepSteps() {
  const stepNames = await listAreaMemberNames('sweepSteps');
  const areaSteps = await Promise.all(
    stepNames.map(async (name) => [name, await findAreaMember('sweepSteps', name)]),
  );
  return [...areaSteps, ['retryDueOperations', retryDueOperations]];
}

async function processMatches(context, step, reportFailure) {
  const deadline = performance.now() + STEP_TIMEOUT_MS;
  const limit = pLimit(RECORD_CONCURRENCY);
  for await (const records of readPages(step.buildQuery(context))) {
    await limit.map(records, async (record) => {
      try {
        await step.processRecord(context, record);
      } catch (error) {
        // A refusal means that a user or a concurrent sweep changed the record after the query.
        if (!(error instanceof DomainError)) reportFailure(error, record);
      }
    });
    if (performance.now() > deadline) return;
  }
}

/**
 * Runs every area's sweep steps. A step is `{ buildQuery(context), processRecord(context, record) }`,
 * or `{ run(context) }` when it reads no query. Steps re-check their record in a transaction, so
 * concurrent sweeps are safe. `failureCount` covers failed records and stuck operations.
 */
export async function runSweep(context) {
  let failureCount = 0;
  for (const [stepName, step] of await loadSweepSteps()) {
    const reportFailure = (error, record) => {
      failureCount += 1;
      context.logger.error('Sweep step failed', {
        step: stepName,
        recordId: record?.id,
        taskId: record?.taskId,
        error: describeError(error),
      });
    };
    try {
      await (step.run ? step.run(context) : processMatches(context, step, reportFailure));
    } catch (error) {
      reportFailure(error);
    }
  }
  failureCount += await countStuckOperations(context);
  await context.db.doc('systemStatus/sweep').set({ finishedAt: context.clock.now(), failureCount });
  return { failureCount };
}
