import { DomainError } from '@dasti/domain/errors';
import { countRecords, readPages } from '../core/records.js';

const MAX_ROW_COUNT = 100_000;
const PAGE_SIZE = 2000;

/** Reads every record of a statement's query, after refusing one that would not fit in memory. */
export async function readStatementRecords(query) {
  if ((await countRecords(query)) > MAX_ROW_COUNT) {
    throw new DomainError('statement_too_large', { maxRowCount: MAX_ROW_COUNT });
  }

  const records = [];
  for await (const page of readPages(query, PAGE_SIZE)) records.push(...page);
  return records;
}
