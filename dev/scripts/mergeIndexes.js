import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';
import {
  describeIndex,
  findMissingIndexes,
  mergeIndexes,
  MISSING_INDEXES_PATH,
} from '../deployment/indexes.js';
import { readProjectJson, resolveFromRoot } from '../stack/paths.js';

if (!existsSync(MISSING_INDEXES_PATH)) {
  console.log('No test run has reported a missing index.');
  process.exit();
}

const reportedLines = new Set(readFileSync(MISSING_INDEXES_PATH, 'utf8').trim().split('\n'));
const addedIndexes = findMissingIndexes([...reportedLines].map((line) => JSON.parse(line)));
const config = readProjectJson('firestore.indexes.json');
const configJson = JSON.stringify({
  ...config,
  indexes: mergeIndexes(config.indexes, addedIndexes),
});

const filepath = resolveFromRoot('firestore.indexes.json');
writeFileSync(filepath, await format(configJson, { ...(await resolveConfig(filepath)), filepath }));
rmSync(MISSING_INDEXES_PATH);
for (const index of addedIndexes) console.log(`Added ${describeIndex(index)}`);
