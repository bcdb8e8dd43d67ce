import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createFakeConnection } from './createFakeConnection';

/** Documents that the real use cases wrote, with a task in every state. */
const DATA_SET_PATH = path.resolve(
  __dirname,
  '../../../test/stored-formats/version1/firestore.jsonl',
);

const FILTER_OPERATORS = {
  '==': (value, operand) => value === operand,
  '<': (value, operand) => value < operand,
  '<=': (value, operand) => value <= operand,
  '>': (value, operand) => value > operand,
  '>=': (value, operand) => value >= operand,
  in: (value, operand) => operand.includes(value),
  'array-contains': (value, operand) => value.includes(operand),
};

const documents = readFileSync(DATA_SET_PATH, 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

function toRecord(document) {
  return { id: path.posix.basename(document.path), ...document.fields };
}

export function readRecord(documentPath) {
  const document = documents.find((candidate) => candidate.path === documentPath);
  return document ? toRecord(document) : null;
}

/** Applies the filters of a query descriptor. Its order is ignored. */
export function queryRecords({ path: collectionPath, where = [] }) {
  return documents
    .filter((document) => path.posix.dirname(document.path) === collectionPath)
    .map(toRecord)
    .filter((record) =>
      where.every(([field, operator, operand]) =>
        FILTER_OPERATORS[operator](record[field], operand),
      ),
    );
}

/** A fake connection whose listeners receive one snapshot of the saved data set. */
export function createDataSetConnection(recordOverridesByPath) {
  const connection = createFakeConnection();
  Object.assign(connection.firestoreClient, {
    watchDocument(documentPath, { onData }) {
      onData({ data: recordOverridesByPath[documentPath] ?? readRecord(documentPath) });
      return () => {};
    },
    watchQuery(descriptor, _range, { onData }) {
      onData({ data: queryRecords(descriptor) });
      return () => {};
    },
  });
  return connection;
}
