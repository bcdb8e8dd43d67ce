import { afterAll, expect, test, vi } from 'vitest';
import { createTestBackend } from '../support/createTestBackend.js';

const GRPC_INVALID_ARGUMENT = 3;

const { db, close } = await createTestBackend();
afterAll(close);

function createBodyThatFailsOnce(details) {
  const error = Object.assign(new Error(details), { code: GRPC_INVALID_ARGUMENT, details });
  return vi.fn().mockRejectedValueOnce(error).mockResolvedValue('committed');
}

test('a transaction that the emulator has closed is retried', async () => {
  const body = createBodyThatFailsOnce('Transaction is invalid or closed.');

  expect(await db.runTransaction(body)).toBe('committed');
});

test('another invalid argument is not retried', async () => {
  const body = createBodyThatFailsOnce('The query is invalid.');

  await expect(db.runTransaction(body)).rejects.toMatchObject({ code: GRPC_INVALID_ARGUMENT });
});
