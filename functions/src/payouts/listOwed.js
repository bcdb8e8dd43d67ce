import * as z from 'zod/mini';
import { readRecord, readRecords } from '../core/records.js';
import { idSchema } from '../core/schemas.js';
import { countLines, LINE_COLLECTIONS, sumLines } from '../earnings/earningLines.js';
import { selectUnreservedLines } from './payoutStore.js';

const PAGE_SIZE = 20;

/** Firestore cannot group, so this seeks from runner to runner and reads one line of each. */
async function scanRunnerIds(collection, cursor) {
  const query = collection.where('payoutId', '==', null).orderBy('runnerId').limit(1);
  const runnerIds = [];
  while (runnerIds.length <= PAGE_SIZE) {
    const [line] = await readRecords(query.startAfter(runnerIds.at(-1) ?? cursor));
    if (!line) break;
    runnerIds.push(line.runnerId);
  }
  return runnerIds;
}

async function describeRunner(db, runnerId) {
  const payableLines = selectUnreservedLines({ runnerId, isHeld: false });
  const [user, profile, payablePaise, lineCount, heldPaise] = await Promise.all([
    readRecord(db.doc(`users/${runnerId}`)),
    readRecord(db.doc(`runnerProfiles/${runnerId}`)),
    sumLines(db, payableLines),
    countLines(db, payableLines),
    sumLines(db, selectUnreservedLines({ runnerId, isHeld: true })),
  ]);
  return {
    runnerId,
    runnerName: user.fullName,
    isSuspended: user.state === 'suspended',
    upiId: profile?.upiId ?? null,
    upiIdChangedAt: profile?.upiIdChangedAt ?? null,
    payablePaise,
    lineCount,
    heldPaise,
  };
}

export const listOwed = {
  roles: ['operator'],
  input: z.object({ cursor: z.nullish(idSchema) }),
  async run({ db }, { cursor }) {
    const idsByCollection = await Promise.all(
      LINE_COLLECTIONS.map((name) => scanRunnerIds(db.collection(name), cursor ?? '')),
    );
    const runnerIds = [...new Set(idsByCollection.flat())].sort();
    const pageIds = runnerIds.slice(0, PAGE_SIZE);
    const runners = await Promise.all(pageIds.map((runnerId) => describeRunner(db, runnerId)));
    return {
      runners: runners.filter(({ payablePaise, heldPaise }) => payablePaise || heldPaise),
      nextCursor: runnerIds.length > PAGE_SIZE ? pageIds.at(-1) : null,
    };
  },
};
