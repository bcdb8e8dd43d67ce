import { afterAll } from 'vitest';
import { seedFees } from '../../../dev/scenarios/fees.js';
import { createAdvocate, createRunner, ensureOperator } from '../../../dev/scenarios/people.js';
import { readRecords } from '../../../functions/src/core/records.js';
import { createTestBackend } from '../../support/createTestBackend.js';

/** One backend and one person of each role for a whole test file. */
export async function setUpFileBackend() {
  const backend = await createTestBackend();
  afterAll(backend.close);
  await seedFees(backend);
  return {
    backend,
    operator: await ensureOperator(backend),
    advocate: await createAdvocate(backend),
    runner: await createRunner(backend, { hasPortrait: true }),
  };
}

export function readDocuments(backend, taskId) {
  return readRecords(backend.db.collection(`tasks/${taskId}/documents`).orderBy('uploadedAt'));
}

export async function listFileKeys(backend, prefix) {
  const [files] = await (await backend.getBucket()).getFiles({ prefix });
  return files.map(({ name }) => name);
}

export async function downloadBytes({ url }) {
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

/** Resolves to the HTTP status. */
export async function putBytes({ url, headers }, body) {
  return (await fetch(url, { method: 'PUT', headers, body })).status;
}
