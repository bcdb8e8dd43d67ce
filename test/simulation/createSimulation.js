import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { COURT_CODES } from '@dasti/domain/courts';
import { getIstInstant } from '@dasti/domain/istDates';
import { createSampleJpeg } from '../../dev/sampleFiles.js';
import { seedFees } from '../../dev/scenarios/fees.js';
import { createAdvocate, createOperator, createRunner } from '../../dev/scenarios/people.js';
import { createTestBackend } from '../support/createTestBackend.js';
import { createRandom } from './createRandom.js';

/** Shortly before a month and a financial year end, so that a run crosses both. */
const START_AT = getIstInstant('2027-03-30', '09:00');

/** These report current state or sign a new link, so a repeated request may get another result. */
const UNREPLAYED_COMMANDS = [
  'files.getFileLink',
  'files.requestUpload',
  'payments.checkPayment',
  'payouts.getPayoutCsvLink',
];

function createMany(count, createOne) {
  return Promise.all(Array.from({ length: count }, (_, index) => createOne(index)));
}

async function createUsers(backend) {
  const operators = await createMany(2, () => createOperator(backend));
  const advocates = await createMany(5, () => createAdvocate(backend));
  const runners = await createMany(6, async (index) => {
    const courts = COURT_CODES.toSpliced(index % COURT_CODES.length, 1);
    return { ...(await createRunner(backend, { courts, upiId: `runner${index}@upi` })), courts };
  });
  return { operators, advocates, runners };
}

/** A repeated attach is refused when another worker has deleted its document in between. */
async function isDocumentDeleted({ db }, { commandName, input }, errorCode) {
  if (commandName !== 'files.attachDocument') return false;
  if (!['not_found', 'upload_missing'].includes(errorCode)) return false;
  return !(await db.doc(`tasks/${input.taskId}/documents/${input.uploadId}`).get()).exists;
}

/** Repeats a request as after a lost reply. The caller may have been suspended in between. */
async function checkReplay(simulation, sendRequest, { commandName, input, result }) {
  const replayed = await sendRequest().catch((error) => error);
  if (replayed?.code === 'account_suspended') return;
  if (await isDocumentDeleted(simulation.backend, { commandName, input }, replayed?.code)) return;
  if (!isDeepStrictEqual(replayed ?? null, result ?? null)) {
    const [expected, actual] = [result, replayed].map((value) => JSON.stringify(value));
    simulation.violations.push(`Replay of ${commandName}: expected ${expected}, got ${actual}`);
  }
}

function wrapCall(simulation, call) {
  return async (user, commandName, input) => {
    const request = { ...input, requestId: randomUUID() };
    const sendRequest = () => call(user, commandName, request);
    if (commandName !== 'files.requestUpload') simulation.operationCount += 1;

    const result = await sendRequest();
    simulation.history.push({ user, commandName, input, result, latestAt: simulation.latestAt });
    if (!UNREPLAYED_COMMANDS.includes(commandName) && simulation.random.drawBoolean(0.08)) {
      await checkReplay(simulation, sendRequest, { commandName, input, result });
    }
    return result;
  };
}

/**
 * The state of one run. `history` lists the commands that succeeded, and `latestAt` is the highest
 * time that the clock, which also jumps back, has shown. The bank leaves the payments of
 * `unansweredGatewayRefs` pending until they have timed out.
 */
export async function createSimulation(seed) {
  const backend = await createTestBackend({ now: START_AT });
  const users = await createUsers(backend);
  await seedFees(backend);

  const simulation = {
    ...users,
    random: createRandom(seed),
    fileBytes: await createSampleJpeg(),
    liveTaskIds: new Set(),
    endedTaskIds: new Set(),
    unansweredGatewayRefs: new Set(),
    queuedWebhooks: [],
    triggeredOperationIds: new Set(),
    latestAt: START_AT,
    operationCount: 0,
    history: [],
    violations: [],
  };
  simulation.backend = { ...backend, call: wrapCall(simulation, backend.call) };
  return simulation;
}
