import { randomUUID } from 'node:crypto';
import { runOperationJobs } from '../../functions/src/core/jobRunner.js';
import { readRecords } from '../../functions/src/core/records.js';
import { runCommand } from '../../functions/src/core/runCommand.js';
import { runSweep } from '../../functions/src/core/runSweep.js';

/** The `request.auth` that a callable receives for `user`. */
function buildAuth(user) {
  if (!user) return undefined;
  return { uid: user.id, token: { role: user.role, firebase: { sign_in_provider: 'custom' } } };
}

/** Stands in for the `processOperation` trigger: attempts each new job once, and the jobs it adds. */
async function runNewJobs(services) {
  const newOperationsQuery = services.db.collection('operations').where('dueAt', '>', 0);
  for (;;) {
    const operations = await readRecords(newOperationsQuery);
    const newOperations = operations.filter(({ attemptCount }) => attemptCount === 0);
    if (newOperations.length === 0) return;
    for (const operation of newOperations) await runOperationJobs(services, operation);
  }
}

/** Runs the real use cases in this process. `user` is `{ id, role }`, or null when signed out. */
export function createBackend(services) {
  return {
    ...services,
    call: (user, commandName, input = {}, { sourceAddress = '127.0.0.1' } = {}) =>
      runCommand(services, {
        commandName,
        data: { requestId: randomUUID(), ...input },
        auth: buildAuth(user),
        sourceAddress,
      }),
    runJobs: () => runNewJobs(services),
    runSweep: () => runSweep(services),
  };
}
