// An operation is the durable record of one commit: the command's result and its unfinished jobs.
import { DAY_MS, MINUTE_MS } from '@dasti/domain/durations';

const RETENTION_MS = 7 * DAY_MS;

/** Longer than the timeout of `processOperation`, so the sweep never overlaps a running trigger. */
export const JOB_LEASE_MS = 3 * MINUTE_MS;

/** `expiresAt` is a Date because Firestore's TTL policy acts only on timestamps. */
export function buildFinishedFields(now) {
  return { jobs: [], dueAt: null, expiresAt: new Date(now + RETENTION_MS) };
}

export function buildOperation({ jobs, result = null, now }) {
  const jobFields =
    jobs.length > 0
      ? { jobs, dueAt: now + JOB_LEASE_MS, expiresAt: null }
      : buildFinishedFields(now);
  return { result, createdAt: now, attemptCount: 0, isStuck: false, ...jobFields };
}
