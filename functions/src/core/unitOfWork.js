import { GrpcStatus } from 'firebase-admin/firestore';
import { buildOperation } from './operations.js';
import { generateId, toRecord } from './records.js';

const STALE_SNAPSHOT_CODES = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND];

/**
 * One attempt at a transaction. Firestore requires all reads before the first write, so writes are
 * buffered until the body returns. A read therefore never sees a write of the same unit.
 */
function createUnit({ db, actor, clock }, transaction) {
  const writes = [];
  const jobs = [];
  const unit = {
    db,
    actor,
    now: clock.now(),
    get: async (path) => toRecord(await transaction.get(db.doc(path))),
    query: async (query) => (await transaction.get(query)).docs.map(toRecord),
    generateId: () => generateId(db),
    create: (path, data) => writes.push(() => transaction.create(db.doc(path), data)),
    set: (path, data) => writes.push(() => transaction.set(db.doc(path), data)),
    update: (path, data, precondition = { exists: true }) =>
      writes.push(() => transaction.update(db.doc(path), data, precondition)),
    delete: (path) => writes.push(() => transaction.delete(db.doc(path))),
    enqueueJob: (name, payload) => jobs.push({ name, payload }),
  };
  return { unit, writes, jobs };
}

function runUnit(context, body, operationId) {
  return context.db.runTransaction(async (transaction) => {
    const { unit, writes, jobs } = createUnit(context, transaction);
    const result = await body(unit);
    if (operationId) {
      unit.create(`operations/${operationId}`, buildOperation({ jobs, result, now: unit.now }));
    } else if (jobs.length > 0) {
      unit.create(`operations/${unit.generateId()}`, buildOperation({ jobs, now: unit.now }));
    }
    writes.forEach((applyWrite) => applyWrite());
    return result;
  });
}

/**
 * Runs `body(unit)` in a transaction. The body can run more than once, so it calls no gateway,
 * mailer or bucket: it enqueues a job, which is stored by the same commit.
 */
export function runTransaction(context, body) {
  return runUnit(context, body, null);
}

/**
 * `runTransaction` for the one transaction that completes a command. It also stores the result
 * under the caller's `requestId`, so a repeated request returns it and changes nothing.
 */
export function commitCommand(context, body) {
  return runUnit(context, body, context.operationId);
}

/** A `unit` that reads one document from `snapshot`, and updates it only if it has not changed. */
function bindSnapshot(unit, snapshot) {
  const isSnapshotPath = (path) => path === snapshot.ref.path;
  const precondition = { lastUpdateTime: snapshot.updateTime };
  return {
    ...unit,
    get: async (path) => (isSnapshotPath(path) ? toRecord(snapshot) : unit.get(path)),
    update: (path, data) =>
      unit.update(path, data, isSnapshotPath(path) ? precondition : undefined),
  };
}

/**
 * `commitCommand` for a command that read `snapshot` before slow work. `body` must update that
 * document, which is read again only when it has changed since.
 */
export async function commitOptimistically(context, snapshot, body) {
  try {
    return await commitCommand(context, (unit) => body(bindSnapshot(unit, snapshot)));
  } catch (error) {
    if (!STALE_SNAPSHOT_CODES.includes(error.code)) throw error;
    return commitCommand(context, body);
  }
}
