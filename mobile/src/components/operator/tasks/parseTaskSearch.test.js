import { buildTaskSearchTokens } from '@dasti/domain/search';

import { parseTaskSearch } from './parseTaskSearch';

function isFound(text, overrides) {
  const task = {
    status: 'posted',
    reference: 'DS-ABC3M9',
    caseTitle: 'Sharma vs. State',
    ...overrides,
  };
  const searchTokens = buildTaskSearchTokens(task);
  const { query, isMatch } = parseTaskSearch(text);
  const [[, , queryTokens]] = query.where;
  return (
    queryTokens.some((token) => searchTokens.includes(token)) && isMatch({ ...task, searchTokens })
  );
}

test.each(['DS-ABC3M9', 'ds abc 3m9', 'a b c 3 m 9', ' abc3m9 '])(
  'finds a reference typed as "%s"',
  (text) => {
    expect(isFound(text)).toBe(true);
  },
);

test('finds a title word that is also a well-formed reference', () => {
  expect(isFound('Sharma')).toBe(true);
});

test('does not find a draft by its title', () => {
  expect(isFound('Sharma', { status: 'draft' })).toBe(false);
});

test('normalises the case and spacing of a task id', () => {
  const { query } = parseTaskSearch(' 3F2504E0 4F89 41D3 9A0C 0305E82C3301');
  expect(query.where).toEqual([['__name__', '==', '3f2504e0-4f89-41d3-9a0c-0305e82c3301']]);
});

test('returns null for text without a word', () => {
  expect(parseTaskSearch(' / ')).toBeNull();
});
