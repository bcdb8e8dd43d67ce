import { MINUTE_MS } from '@dasti/domain/durations';
import { readRecord } from '../../core/records.js';
import { eraseUserData } from './eraseUserData.js';
import { createTextMask } from './textMask.js';

/** Longer than an upload link's lifetime plus a slow upload, and than any callable's timeout. */
const FINAL_PASS_DELAY_MS = 30 * MINUTE_MS;

async function runErasurePass(context, { id: userId, identifiers }) {
  const user = await readRecord(context.db.doc(`users/${userId}`));
  await eraseUserData({ ...context, user, maskText: createTextMask(identifiers) });
}

/** The job that `eraseUser` enqueues. The job runner repeats it until one pass completes. */
export async function runErasure(context, { userId }) {
  const reference = context.db.doc(`erasures/${userId}`);
  const record = await readRecord(reference);
  if (!record) return;
  await runErasurePass(context, record);
  await reference.set({
    identifiers: {},
    finalPassDueAt: context.clock.now() + FINAL_PASS_DELAY_MS,
  });
}

/** Erases what was stored by requests and uploads that were in flight during the first pass. */
export const runFinalErasurePasses = {
  buildQuery: ({ db, clock }) =>
    db.collection('erasures').where('finalPassDueAt', '<=', clock.now()),
  async processRecord(context, record) {
    await runErasurePass(context, record);
    await context.db.doc(`erasures/${record.id}`).delete();
  },
};
