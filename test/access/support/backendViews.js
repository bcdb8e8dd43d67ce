import { randomUUID } from 'node:crypto';
import { getCallableName } from '@dasti/domain/callables';
import { WriteBatch } from 'firebase-admin/firestore';
import { vi } from 'vitest';
import { handleCallable } from '../../../functions/src/core/handleCallable.js';
import { listFileKeys } from '../../support/storedRecords.js';
import { buildTokenClaims } from './accessFixture.js';

export function buildCallableRequest(user, data, headers = {}) {
  return {
    data,
    auth: user ? { uid: user.id, token: buildTokenClaims(user) } : undefined,
    rawRequest: { rawBody: Buffer.from(JSON.stringify({ data })), headers, ip: '127.0.0.1' },
  };
}

/** Routes `call` through the callable wrapper, which logs and maps errors as in production. */
export function routeThroughCallables(backend) {
  const callCommand = (user, command, input) => {
    const request = buildCallableRequest(user, { command, requestId: randomUUID(), ...input });
    return handleCallable(backend, getCallableName(command), request);
  };
  return { ...backend, call: callCommand };
}

/** Rolls back each transaction that would commit, so that one fixture serves every command. */
export function rollBackTransactions(backend) {
  const rollback = new Error('Rollback requested by the test.');
  async function runTransaction(body) {
    let result;
    try {
      await backend.db.runTransaction(async (transaction) => {
        result = await body(transaction);
        throw rollback;
      });
    } catch (error) {
      if (error !== rollback) throw error;
    }
    return result;
  }
  return { ...backend, db: Object.assign(Object.create(backend.db), { runTransaction }) };
}

export const NO_SIDE_EFFECTS = { writtenPaths: [], changedFileKeys: [], mailCount: 0 };

/** Runs `action` and describes its side effects. Every Firestore write goes through a WriteBatch. */
export async function captureSideEffects(backend, action) {
  const previousFileKeys = await listFileKeys(backend);
  const previousMailCount = backend.mailer.messages.length;
  const writeSpies = ['create', 'set', 'update', 'delete'].map((method) =>
    vi.spyOn(WriteBatch.prototype, method),
  );
  try {
    await action();
    const fileKeys = await listFileKeys(backend);
    return {
      writtenPaths: writeSpies.flatMap((spy) => spy.mock.calls.map(([{ path }]) => path)),
      changedFileKeys: [...previousFileKeys, ...fileKeys].filter(
        (key) => previousFileKeys.includes(key) !== fileKeys.includes(key),
      ),
      mailCount: backend.mailer.messages.length - previousMailCount,
    };
  } finally {
    writeSpies.forEach((spy) => spy.mockRestore());
  }
}
