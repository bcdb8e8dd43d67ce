import { MINUTE_MS } from '@dasti/domain/durations';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { runOperationJobs } from './jobRunner.js';

vi.mock('../areas.js', () => {
  const jobs = { finishing: async () => {}, hanging: () => new Promise(() => {}) };
  return { findAreaMember: async (_exportName, name) => jobs[name] };
});

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test('a job that hangs times out, and is the only one left to retry', async () => {
  const update = vi.fn();
  const context = { db: { doc: () => ({ update }) }, clock: Date, logger: { error: vi.fn() } };
  const jobs = ['finishing', 'hanging'].map((name) => ({ name, payload: {} }));

  const run = runOperationJobs(context, { id: 'operation', attemptCount: 0, jobs });
  await vi.advanceTimersByTimeAsync(2 * MINUTE_MS);
  await run;

  expect(update).toHaveBeenCalledWith(expect.objectContaining({ jobs: [jobs[1]] }));
});
