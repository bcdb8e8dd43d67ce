export function sumBy(records, fieldName = 'amountPaise') {
  return records.reduce((total, record) => total + record[fieldName], 0);
}

/** The records that have every value of `fields`. */
export function filterBy(records, fields) {
  const entries = Object.entries(fields);
  return records.filter((record) => entries.every(([name, value]) => record[name] === value));
}
