import { DAY_MS } from '@dasti/domain/durations';
import { isPaidManually } from '@dasti/domain/refunds';
import { sumAmounts } from '@dasti/domain/settlement';
import { queryLines } from '../../earnings/earningLines.js';
import { buildActiveTasksQuery } from '../userTasks.js';

const MAX_BLOCKERS_PER_KIND = 50;

/** Longer than the 10 days after which the refund's notice asks the advocate to report it. */
const MANUAL_REFUND_HOLD_MS = 14 * DAY_MS;

function toBlocker(kind, { id, taskId = null, reference = null, amountPaise = null }) {
  return { kind, id, taskId, reference, amountPaise };
}

async function findActiveTasks(unit, user) {
  const tasks = await unit.query(buildActiveTasksQuery(unit.db, user).limit(MAX_BLOCKERS_PER_KIND));
  return tasks.map(({ id, reference }) => toBlocker('liveTask', { id, taskId: id, reference }));
}

const UNSETTLED_RECORDS = [
  { kind: 'payment', collectionName: 'payments', filter: ['advocateId', '=='], state: 'created' },
  { kind: 'refund', collectionName: 'refunds', filter: ['advocateId', '=='], state: 'pending' },
  { kind: 'payout', collectionName: 'payouts', filter: ['runnerId', '=='], state: 'started' },
  {
    kind: 'dispute',
    collectionName: 'disputes',
    filter: ['partyIds', 'array-contains'],
    state: 'open',
  },
];

async function findUnsettledRecords(unit, user, { kind, collectionName, filter, state }) {
  const records = await unit.query(
    unit.db
      .collection(collectionName)
      .where(...filter, user.id)
      .where('state', '==', state)
      .limit(MAX_BLOCKERS_PER_KIND),
  );
  return records.map((record) => toBlocker(kind, record));
}

/** No gateway confirms a bank transfer, so the advocate stays reachable in case it was not received. */
async function findRecentManualRefunds(unit, user) {
  const refunds = await unit.query(
    unit.db
      .collection('refunds')
      .where('advocateId', '==', user.id)
      .where('completedAt', '>', unit.now - MANUAL_REFUND_HOLD_MS),
  );
  return refunds.filter(isPaidManually).map((refund) => toBlocker('manualRefund', refund));
}

/** A claim concerns the advocate too: settling it can refund part of their court fee. */
async function findOpenClaims(unit, user) {
  const claims = await unit.query(
    unit.db.collection('courtFeeClaims').where('state', '==', 'open'),
  );
  const tasks = await Promise.all(claims.map(({ taskId }) => unit.get(`taskDetails/${taskId}`)));
  return claims
    .filter((claim, index) => [claim.runnerId, tasks[index].advocateId].includes(user.id))
    .map((claim) => toBlocker('courtFeeClaim', claim));
}

/** Lines in a started payout are reported as that payout. A reversal can cancel out an earning. */
async function findOwedEarnings(unit, user) {
  const lines = await queryLines(unit, (collection) =>
    collection.where('runnerId', '==', user.id).where('payoutId', '==', null),
  );
  const amountPaise = sumAmounts(lines);
  return amountPaise > 0 ? [toBlocker('earning', { id: user.id, amountPaise })] : [];
}

/** Lists what must be settled before `user` can be erased. */
export async function findErasureBlockers(unit, user) {
  const blockerLists = await Promise.all([
    findActiveTasks(unit, user),
    ...UNSETTLED_RECORDS.map((recordType) => findUnsettledRecords(unit, user, recordType)),
    findRecentManualRefunds(unit, user),
    findOpenClaims(unit, user),
    findOwedEarnings(unit, user),
  ]);
  return blockerLists.flat();
}
