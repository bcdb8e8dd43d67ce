import { countRecords } from '../core/records.js';
import { sumField } from '../core/sumFields.js';

// A line is an earning or an adjustment. Both have the same fields and are paid out together.
// `buildQuery(collection)` selects the same lines from each of the two collections.

export const LINE_COLLECTIONS = ['earnings', 'adjustments'];

/** Reads the matching lines in a transaction, each with its document `path`. */
export async function queryLines(unit, buildQuery) {
  const linesByCollection = await Promise.all(
    LINE_COLLECTIONS.map(async (name) => {
      const lines = await unit.query(buildQuery(unit.db.collection(name)));
      return lines.map((line) => ({ ...line, path: `${name}/${line.id}` }));
    }),
  );
  return linesByCollection.flat();
}

async function aggregateLines(db, buildQuery, aggregate) {
  const [earningsTotal, adjustmentsTotal] = await Promise.all(
    LINE_COLLECTIONS.map((name) => aggregate(buildQuery(db.collection(name)))),
  );
  return earningsTotal + adjustmentsTotal;
}

export function sumLines(db, buildQuery) {
  return aggregateLines(db, buildQuery, (query) => sumField(query, 'amountPaise'));
}

export function countLines(db, buildQuery) {
  return aggregateLines(db, buildQuery, countRecords);
}
