import { AggregateField } from 'firebase-admin/firestore';

/** Firestore's limit for one aggregation query. */
const MAX_AGGREGATION_COUNT = 5;

/** Resolves to the sum of each field over the matches of `query`, without fetching a document. */
export async function sumFields(query, fieldNames) {
  const requests = [];
  for (let index = 0; index < fieldNames.length; index += MAX_AGGREGATION_COUNT) {
    const sums = fieldNames
      .slice(index, index + MAX_AGGREGATION_COUNT)
      .map((name) => [name, AggregateField.sum(name)]);
    requests.push(query.aggregate(Object.fromEntries(sums)).get());
  }
  const snapshots = await Promise.all(requests);
  return Object.assign({}, ...snapshots.map((snapshot) => snapshot.data()));
}

export async function sumField(query, fieldName) {
  return (await sumFields(query, [fieldName]))[fieldName];
}
