import { appendFile, mkdir } from 'node:fs/promises';
import path from 'node:path';
import {
  describeIndex,
  findMissingIndexes,
  MISSING_INDEXES_PATH,
} from '../../dev/deployment/indexes.js';
import { fetchUsedIndexes } from '../../dev/stack/emulatorApi.js';

/** Throws if a query of `projectId` would fail in production, where an index must be declared. */
export async function assertIndexesAreDeclared(projectId) {
  const missingIndexes = findMissingIndexes(await fetchUsedIndexes(projectId));
  if (missingIndexes.length === 0) return;

  await mkdir(path.dirname(MISSING_INDEXES_PATH), { recursive: true });
  const lines = missingIndexes.map((index) => `${JSON.stringify(index)}\n`);
  await appendFile(MISSING_INDEXES_PATH, lines.join(''));
  const descriptions = missingIndexes.map(describeIndex).join('; ');
  throw new Error(`firestore.indexes.json lacks ${descriptions}. Run \`npm run indexes:merge\`.`);
}
