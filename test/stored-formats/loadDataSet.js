import { readFileSync } from 'node:fs';

function reviveTimestamp(_key, value) {
  return value?.$timestamp ? new Date(value.$timestamp) : value;
}

function parseJsonLines(bytes) {
  const lines = bytes.toString().trim().split('\n');
  return lines.map((line) => JSON.parse(line, reviveTimestamp));
}

export function readDataSetFile(dataSetName, relativePath) {
  return readFileSync(new URL(`${dataSetName}/${relativePath}`, import.meta.url));
}

/** Fills the empty database, bucket and gateway of `backend` without running any product code. */
export async function loadDataSet({ db, getBucket, gateway }, dataSetName) {
  const readFile = (relativePath) => readDataSetFile(dataSetName, relativePath);

  const batch = db.batch();
  for (const { path, fields } of parseJsonLines(readFile('firestore.jsonl'))) {
    batch.create(db.doc(path), fields);
  }
  await batch.commit();

  const bucket = await getBucket();
  for (const { fileKey, fileName, ...metadata } of parseJsonLines(readFile('bucket.jsonl'))) {
    await bucket.file(fileKey).save(readFile(`files/${fileName}`), { metadata, resumable: false });
  }

  Object.assign(gateway.records, JSON.parse(readFile('gateway.json')));
}
