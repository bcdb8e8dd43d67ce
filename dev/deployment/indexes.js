import { readProjectJson, resolveFromRoot } from '../stack/paths.js';

/** One JSON index a line. The test suites append to it and `npm run indexes:merge` consumes it. */
export const MISSING_INDEXES_PATH = resolveFromRoot('test-results/missing-indexes.jsonl');

/**
 * No query orders by, takes a range of or sums these fields. An index lists such a field after its
 * equality fields, so one that ends in a field below is for an equality-only query. The emulator
 * reports those too, but Firestore serves them by merging single-field indexes.
 */
const EQUALITY_ONLY_FIELDS = [
  'approved',
  'month',
  'reference',
  'state',
  'status',
  'taskId',
  'userId',
];

/** Returns, for example, `notices: userId, createdAt desc`. */
export function describeIndex({ collectionGroup, queryScope, fields }) {
  const describeField = ({ fieldPath, order, arrayConfig }) =>
    `${fieldPath}${arrayConfig ? '[]' : ''}${order === 'DESCENDING' ? ' desc' : ''}`;
  const scope = queryScope === 'COLLECTION_GROUP' ? ' (group)' : '';
  return `${collectionGroup}${scope}: ${fields.map(describeField).join(', ')}`;
}

function needsDeclaration({ queryScope, fields }) {
  const { fieldPath, order } = fields.at(-1);
  const isEqualityOnly = EQUALITY_ONLY_FIELDS.includes(fieldPath) && order === 'ASCENDING';
  return queryScope === 'COLLECTION_GROUP' || !isEqualityOnly;
}

/** Returns those of `usedIndexes` that production needs and `firestore.indexes.json` lacks. */
export function findMissingIndexes(usedIndexes) {
  const declaredIndexes = readProjectJson('firestore.indexes.json').indexes.map(describeIndex);
  return usedIndexes
    .filter(needsDeclaration)
    .filter((index) => !declaredIndexes.includes(describeIndex(index)));
}

export function mergeIndexes(indexes, addedIndexes) {
  const entries = [...indexes, ...addedIndexes].map((index) => [describeIndex(index), index]);
  const indexesByDescription = new Map(entries);
  return [...indexesByDescription.keys()].sort().map((key) => indexesByDescription.get(key));
}
