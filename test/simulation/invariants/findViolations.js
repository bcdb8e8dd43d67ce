import { isDeepStrictEqual } from 'node:util';
import { MONEY_INVARIANTS } from './moneyInvariants.js';
import { readSnapshot } from './readSnapshot.js';
import { RECOVERY_INVARIANTS } from './recoveryInvariants.js';
import { TASK_INVARIANTS } from './taskInvariants.js';

/** An invariant is a generator over the snapshot that yields `[description, actual, expected]`. */
const INVARIANTS = [...MONEY_INVARIANTS, ...TASK_INVARIANTS, ...RECOVERY_INVARIANTS];

export async function findViolations(simulation) {
  const snapshot = await readSnapshot(simulation);
  return INVARIANTS.flatMap((checkInvariant) => [...checkInvariant(snapshot)])
    .filter(([, actual, expected]) => !isDeepStrictEqual(actual, expected))
    .map(
      ([description, actual, expected]) =>
        `${description}: expected ${JSON.stringify(expected)}, got ${JSON.stringify(actual)}`,
    );
}
