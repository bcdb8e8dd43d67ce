import { MAX_PAGE_SIZE } from '@dasti/domain/limits';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createActiveRecords, createCallers } from '../access/support/accessFixture.js';
import { readAllDocuments } from '../access/support/storedData.js';
import { createTestBackend } from '../support/createTestBackend.js';
import { COLLECTION_ROWS } from './collectionTable.js';
import { createRulesEnvironment, isPermitted, RULES_SOURCE } from './rulesEnvironment.js';

let backend;
let records;
let callers;
let rulesEnvironment;

beforeAll(async () => {
  backend = await createTestBackend();
  rulesEnvironment = await createRulesEnvironment(backend);
  records = await createActiveRecords(backend);
  callers = (await createCallers(backend, records)).map((caller) => ({
    ...caller,
    db: rulesEnvironment.connect(caller.user),
  }));
  await backend.runSweep();
});
afterAll(() => Promise.all([rulesEnvironment.close(), backend.close()]));

/** `db` is the Firestore of either the client SDK or the server SDK. */
function buildQuery(db, { path, where }) {
  return where.reduce((query, filter) => query.where(...filter), db.collection(path));
}

async function findDocument(row, rowRecords) {
  const [path, ...where] = row.select(rowRecords);
  return (await buildQuery(backend.db, { path, where }).limit(1).get()).docs[0];
}

/** A suspended or erased caller addresses their own document, unless an erasure deleted it. */
async function findOwnDocument(row, caller) {
  return caller.records === records ? null : findDocument(row, caller.records);
}

/** Maps each operation on `snapshot` to whether the rules let the caller perform it. */
async function probeOperations(row, { db, records: callerRecords }, snapshot) {
  const reference = db.doc(snapshot.ref.path);
  const canList = (where) =>
    isPermitted(buildQuery(db, { path: reference.parent.path, where }).limit(1).get());
  const queries = row.buildQueries?.(callerRecords) ?? [];
  return {
    get: await isPermitted(reference.get()),
    list: (await Promise.all(queries.map(canList))).includes(true),
    listAll: await canList([]),
    create: await isPermitted(reference.parent.add(row.changes ?? toPlainData(snapshot))),
    update: await isPermitted(reference.update(row.changes ?? toPlainData(snapshot))),
    delete: await isPermitted(reference.delete()),
  };
}

/** The client SDK rejects the server SDK's Timestamp class. */
function toPlainData(snapshot) {
  return JSON.parse(JSON.stringify(snapshot.data()));
}

function listExpectedGrants({
  get,
  buildQueries,
  list = get,
  listAll = ['operator'],
  update = [],
}) {
  return Object.entries({ get, list: buildQueries ? list : [], listAll, update }).flatMap(
    ([operation, names]) => names.map((name) => `${operation}: ${name}`),
  );
}

async function listActualGrants(row, caller, defaultSnapshot) {
  const snapshot = (await findOwnDocument(row, caller)) ?? defaultSnapshot;
  return Object.entries(await probeOperations(row, caller, snapshot))
    .filter(([, isGranted]) => isGranted)
    .map(([operation]) => `${operation}: ${caller.name}`);
}

test.each(COLLECTION_ROWS.map((row) => [row.title, row]))('%s', async (_title, row) => {
  const snapshot = await findDocument(row, records);
  const grants = await Promise.all(
    callers.map((caller) => listActualGrants(row, caller, snapshot)),
  );
  expect(grants.flat().sort()).toEqual(listExpectedGrants(row).sort());
});

function listCollectionPaths() {
  return [...new Set(COLLECTION_ROWS.map((row) => row.select(records)[0]))];
}

test('every collection in the database or the rules has a row', async () => {
  const storedNames = (await readAllDocuments(backend)).map(({ path }) => path.split('/').at(-2));
  const ruleNames = [...RULES_SOURCE.matchAll(/match \/(?!databases)([^/ ]+)/g)].map(
    ([, name]) => name,
  );
  const rowNames = listCollectionPaths().map((path) => path.split('/').at(-1));

  expect(new Set([...storedNames, ...ruleNames])).toEqual(new Set(rowNames));
});

test('not even the operator can list more than MAX_PAGE_SIZE documents', async () => {
  const db = rulesEnvironment.connect(records.operator);
  for (const path of listCollectionPaths()) {
    const collection = db.collection(path);
    expect(await isPermitted(collection.get()), path).toBe(false);
    expect(await isPermitted(collection.limit(MAX_PAGE_SIZE + 1).get()), path).toBe(false);
  }
});

test.each(['documents', 'messages', 'receipts', 'statusEvents'])(
  'a collection group query on %s is denied',
  async (collectionName) => {
    const db = rulesEnvironment.connect(records.runner);
    expect(await isPermitted(db.collectionGroup(collectionName).limit(1).get())).toBe(false);
  },
);
