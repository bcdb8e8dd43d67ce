import { expect, test } from 'vitest';
import { buildTaskSearchTokens, matchesSearch, parseSearchQuery } from './search.js';

const TASK = {
  reference: 'DS-7K3M9Q',
  caseNumber: 'CS DJ/123/2024',
  caseTitle: 'Mehta Traders vs. Kapoor',
};

function isFound(queryText, changes = {}) {
  const searchTokens = buildTaskSearchTokens({ ...TASK, ...changes });
  return matchesSearch({ searchTokens }, parseSearchQuery(queryText));
}

test.each([
  'cs dj 123 2024',
  'CSDJ/123/2024',
  'CS DJ No. 0123 of 2024',
  '१२३/२०२४',
  'kapoor mehta',
  'Mehta v. Kap',
  'DS-7K3M9Q',
  'ds 7k3 m9q',
  '7k3m9q',
])('"%s" finds the task', (queryText) => {
  expect(isFound(queryText)).toBe(true);
});

test.each(['cs dj 124 2024', 'mehta sharma'])('"%s" does not find the task', (queryText) => {
  expect(isFound(queryText)).toBe(false);
});

test.each([
  ['cs comm 88', { caseNumber: 'C.S. (Comm) 88/2026' }],
  ['हजारी', { caseTitle: 'हज़ारी लाल बनाम सरकार' }],
  ['venkataraghavan', { caseTitle: 'Venkataraghavan vs. State' }],
])('"%s" finds %o', (queryText, changes) => {
  expect(isFound(queryText, changes)).toBe(true);
});

test('the database filter is the serial number, not the year', () => {
  expect(parseSearchQuery('cs dj 123 2024').token).toBe('123');
});

test('a query with no word parses to null', () => {
  expect(parseSearchQuery(' / ')).toBeNull();
});
