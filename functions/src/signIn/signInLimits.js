import { DAY_MS, HOUR_MS } from '@dasti/domain/durations';
import { DomainError } from '@dasti/domain/errors';
import ipaddr from 'ipaddr.js';
import { readRateCounter } from '../core/rateLimits.js';
import { computeKeyedHash } from './signInCodes.js';

/**
 * A court's Wi-Fi puts hundreds of users behind one source address. Its counter is sharded by
 * e-mail address, so their requests do not contend for one document.
 */
const SOURCE_SHARD_COUNT = 16;

// `emailAndSource` is below `email`, so that one source cannot exhaust the limit of an address.
export const CODE_REQUEST_LIMITS = {
  name: 'codeRequest',
  windowMs: HOUR_MS,
  errorCode: 'rate_limited',
  maxCounts: { emailAndSource: 10, email: 30, sourceShard: 100 },
};

export const INCORRECT_CODE_LIMITS = {
  name: 'incorrectCode',
  windowMs: DAY_MS,
  errorCode: 'sign_in_locked',
  maxCounts: { emailAndSource: 10, email: 50, sourceShard: 100 },
};

/** One IPv6 subscriber controls a whole /64 prefix. */
function getSourceNetwork(sourceAddress) {
  if (!ipaddr.isValid(sourceAddress)) return sourceAddress;
  return ipaddr.process(sourceAddress).toByteArray().slice(0, 8);
}

export function buildCounterKeys({ settings, sourceAddress }, email) {
  const source = getSourceNetwork(sourceAddress);
  const emailHash = computeKeyedHash(settings, email);
  const shardIndex = parseInt(emailHash.slice(0, 2), 16) % SOURCE_SHARD_COUNT;
  return {
    emailAndSource: computeKeyedHash(settings, email, source),
    email: emailHash,
    sourceShard: computeKeyedHash(settings, source, shardIndex),
  };
}

/** Returns the counters of `limits`, keyed by scope. */
export async function readSignInCounters(unit, { name, windowMs, maxCounts }, counterKeys) {
  const entries = await Promise.all(
    Object.entries(maxCounts).map(async ([scope, maxCount]) => [
      scope,
      await readRateCounter(unit, `${name}_${counterKeys[scope]}`, { maxCount, windowMs }),
    ]),
  );
  return Object.fromEntries(entries);
}

/** Returns the counters of `limits` as a list, or throws `limits.errorCode` if one is exhausted. */
export async function checkSignInLimits(unit, limits, counterKeys) {
  const counters = Object.values(await readSignInCounters(unit, limits, counterKeys));
  const exhaustedCounters = counters.filter((counter) => counter.isExhausted);
  if (exhaustedCounters.length > 0) {
    const retryAt = Math.max(...exhaustedCounters.map((counter) => counter.resetsAt));
    throw new DomainError(limits.errorCode, { retryAt });
  }
  return counters;
}
