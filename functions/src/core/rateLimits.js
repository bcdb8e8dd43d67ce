import { DomainError } from '@dasti/domain/errors';

/**
 * Reads the fixed-window counter `key`. `increment()` counts `useCount` uses when the unit commits.
 * `expiresAt` is a Date because Firestore's TTL policy acts only on timestamps.
 */
export async function readRateCounter(unit, key, { maxCount, windowMs, useCount = 1 }) {
  const path = `rateLimits/${key}`;
  const stored = await unit.get(path);
  const isCurrent = stored !== null && unit.now < stored.resetsAt;
  const { count, resetsAt } = isCurrent ? stored : { count: 0, resetsAt: unit.now + windowMs };
  const setCount = (nextCount) =>
    unit.set(path, { count: nextCount, resetsAt, expiresAt: new Date(resetsAt) });
  return {
    isExhausted: count + useCount > maxCount,
    resetsAt,
    increment: () => setCount(count + useCount),
    decrement: () => setCount(Math.max(count - useCount, 0)),
  };
}

/** Increments the counter `key`, or throws `rate_limited` when that would exceed `limit`. */
export async function consumeRateLimit(unit, key, limit) {
  const counter = await readRateCounter(unit, key, limit);
  if (counter.isExhausted) throw new DomainError('rate_limited', { retryAt: counter.resetsAt });
  counter.increment();
}
