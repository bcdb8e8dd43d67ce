import { AggregateField } from 'firebase-admin/firestore';

/** Firestore's limit for one aggregation query. */
const MAX_AGGREGATION_COUNT = 5;

function buildSumQuery(query, fieldNames) {
  const sums = fieldNames.map((name) => [name, AggregateField.sum(name)]);
  return query.aggregate(Object.fromEntries(sums));
}

export async function sumField(query, fieldName) {
  return (await buildSumQuery(query, [fieldName]).get()).data()[fieldName];
}

/** Resolves to the sum of each field over the matches of `query`, keyed by field name. */
export async function sumFields(transaction, query, fieldNames) {
  const requests = [];
  for (let index = 0; index < fieldNames.length; index += MAX_AGGREGATION_COUNT) {
    const batch = fieldNames.slice(index, index + MAX_AGGREGATION_COUNT);
    requests.push(transaction.get(buildSumQuery(query, batch)));
  }
  const snapshots = await Promise.all(requests);
  return Object.assign({}, ...snapshots.map((snapshot) => snapshot.data()));
}
