import { readProjectJson, resolveFromRoot } from '../stack/paths.js';

/** One JSON index a line. The test suites append to it and `npm run indexes:merge` consumes it. */
export const MISSING_INDEXES_PATH = resolveFromRoot('test-results/missing-indexes.jsonl');

/**
 * The emulator also reports equality-only queries, which Firestore serves by merging single-field
 * indexes. An ordered, range or summed field comes last in an index, and no query has one of those
 * at the end of these suffixes of `describeIndex`.
 */
const EQUALITY_ONLY_SUFFIXES = [
  '[]',
  ', month',
  ', reference',
  ', state',
  ', status',
  ', taskId',
  ', userId',
  ': month, runnerId',
  ': isHeld, payoutId, runnerId',
];

/** Returns, for example, `notices: userId, createdAt desc`. */
export function describeIndex({ collectionGroup, queryScope, fields }) {
  const describeField = ({ fieldPath, order, arrayConfig }) =>
    `${fieldPath}${arrayConfig ? '[]' : ''}${order === 'DESCENDING' ? ' desc' : ''}`;
  const scope = queryScope === 'COLLECTION_GROUP' ? ' (group)' : '';
  return `${collectionGroup}${scope}: ${fields.map(describeField).join(', ')}`;
}

function needsDeclaration(index) {
  const isEqualityOnly = EQUALITY_ONLY_SUFFIXES.some((suffix) =>
    describeIndex(index).endsWith(suffix),
  );
  return index.queryScope === 'COLLECTION_GROUP' || !isEqualityOnly;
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
