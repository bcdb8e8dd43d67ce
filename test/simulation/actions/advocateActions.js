import { randomUUID } from 'node:crypto';
import { COURT_CODES } from '@dasti/domain/courts';
import { addDaysToDate, toIstDate } from '@dasti/domain/istDates';
import { SERVICE_CODES } from '@dasti/domain/services';
import { buildDraftInput, createDraft, startPayment } from '../../../dev/scenarios/tasks.js';
import { readRecords } from '../../../functions/src/core/records.js';
import { createTaskAction, pickUser, uploadSampleFile } from './taskCommands.js';

export function drawUpcomingDate({ backend, random }) {
  return addDaysToDate(toIstDate(backend.clock.now()), random.drawInteger(0, 3));
}

function drawContent(simulation) {
  const { random } = simulation;
  return {
    court: random.pickItem(COURT_CODES),
    service: random.pickItem(SERVICE_CODES),
    filingDate: drawUpcomingDate(simulation),
    courtFeePaise: random.drawBoolean(0.7) ? random.drawInteger(1, 500_00) : 0,
  };
}

export async function pickDocumentId({ backend, random }, task) {
  const documents = await readRecords(backend.db.collection(`tasks/${task.id}/documents`));
  return random.pickItem(documents)?.id ?? 'missing';
}

export async function startDraft(simulation) {
  const { backend, random, advocates, liveTaskIds } = simulation;
  const task = await createDraft(backend, {
    advocate: random.pickItem(advocates),
    documents: [],
    ...drawContent(simulation),
  });
  await attachDocument(simulation, task);
  liveTaskIds.add(task.id);
}

/** Each entry is what the gateway did (null: no attempt) and what the sheet told the app. */
const SHEET_RESULTS = [
  [12, ['paid', 'paid']],
  [2, ['paid', 'unknown']],
  [3, ['unknown', 'unknown']],
  [2, ['failed', 'failed']],
  [1, [null, 'failed']],
  [1, [null, 'unknown']],
];

export async function payForDraft(simulation, task) {
  const { backend, random } = simulation;
  const advocate = pickUser(simulation, task, 'advocate');
  const { paymentId, gatewayRef, amountPaise } = await startPayment(backend, { advocate, task });
  const [gatewayOutcome, sheetOutcome] = random.pickWeighted(SHEET_RESULTS);
  const charge = { amountPaise: random.drawBoolean(0.02) ? amountPaise - 1 : amountPaise };
  if (gatewayOutcome === 'unknown' && random.drawBoolean(0.4)) {
    simulation.unansweredGatewayRefs.add(gatewayRef);
  }
  if (gatewayOutcome) await backend.gateway.completePayment(gatewayRef, gatewayOutcome, charge);
  const isAppOpen = random.drawBoolean(0.7);
  if (isAppOpen) await backend.call(advocate, 'payments.checkPayment', { paymentId, sheetOutcome });
}

export const editDraft = createTaskAction(['advocate'], 'drafts.saveDraft', (simulation, task) =>
  buildDraftInput(simulation.backend, { taskId: task.id, ...drawContent(simulation) }),
);

export const discardDraft = createTaskAction(['advocate'], 'drafts.discardDraft');
export const cancelTask = createTaskAction(['advocate'], 'tasks.cancelTask');
export const confirmTask = createTaskAction(['advocate'], 'tasks.confirmTask');

export const attachDocument = createTaskAction(
  ['advocate'],
  'files.attachDocument',
  async (simulation, task, user) => ({
    name: 'Corrected.jpg',
    uploadId: await uploadSampleFile(simulation, user),
    replacesDocumentId: task.status === 'draft' ? null : await pickDocumentId(simulation, task),
  }),
);

const copyTask = createTaskAction(['advocate'], 'drafts.copyTask', (simulation, task) => ({
  sourceTaskId: task.id,
  taskId: randomUUID(),
  filingDate: drawUpcomingDate(simulation),
  withDocuments: simulation.random.drawBoolean(0.9),
}));

export async function postAgain(simulation, task) {
  const { taskId } = await copyTask(simulation, task);
  simulation.liveTaskIds.add(taskId);
}
