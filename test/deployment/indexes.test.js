import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { AggregateField, getFirestore } from 'firebase-admin/firestore';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { describeIndex, findMissingIndexes } from '../../dev/deployment/indexes.js';
import { clearProjectData, fetchUsedIndexes } from '../../dev/stack/emulatorApi.js';
import { readProjectJson } from '../../dev/stack/paths.js';

let projectId, app, db;

async function listMissingIndexes() {
  return findMissingIndexes(await fetchUsedIndexes(projectId)).map(describeIndex);
}

beforeEach(() => {
  projectId = `demo-${randomUUID().slice(0, 8)}`;
  app = initializeApp({ projectId }, projectId);
  db = getFirestore(app);
});

afterEach(() => deleteApp(app));

test('a query with a declared index is not reported', async () => {
  await db.collection('notices').where('userId', '==', 'a').orderBy('createdAt', 'desc').get();

  expect(await listMissingIndexes()).toEqual([]);
});

test('the same query in the other direction is reported, also after its data is cleared', async () => {
  await db.collection('notices').where('userId', '==', 'a').orderBy('createdAt').get();
  await clearProjectData(projectId);

  expect(await listMissingIndexes()).toEqual(['notices: userId, createdAt']);
});

test("a listener's query is reported", async () => {
  const query = db.collection('notices').where('userId', '==', 'a').orderBy('readAt', 'desc');
  let unsubscribe;
  await new Promise((resolve, reject) => (unsubscribe = query.onSnapshot(resolve, reject)));
  unsubscribe();

  expect(await listMissingIndexes()).toEqual(['notices: userId, readAt desc']);
});

test('a sum is reported with the summed field', async () => {
  const query = db.collection('tasks').where('status', '==', 'done');
  await query.aggregate({ totalPaise: AggregateField.sum('payoutPaise') }).get();

  expect(await listMissingIndexes()).toEqual(['tasks: status, payoutPaise']);
});

test('an equality-only query is not reported', async () => {
  await db.collection('users').where('role', '==', 'runner').where('state', '==', 'active').get();

  expect(await listMissingIndexes()).toEqual([]);
});

test('operations, rate limits and sign-in codes expire', () => {
  const ttlFields = readProjectJson('firestore.indexes.json')
    .fieldOverrides.filter(({ ttl }) => ttl)
    .map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`);

  expect(ttlFields).toEqual([
    'operations.expiresAt',
    'rateLimits.expiresAt',
    'signInCodes.expiresAt',
  ]);
});
