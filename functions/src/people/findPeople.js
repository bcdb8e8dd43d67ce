import { fields } from '@dasti/domain/fields';
import { matchesSearch, parseSearchQuery } from '@dasti/domain/search';
import * as z from 'zod/mini';
import { readPages, readRecords } from '../core/records.js';
import { toPersonSummary } from './toPersonSummary.js';

const MAX_QUERY_LENGTH = 300;
const MAX_RESULT_COUNT = 25;
const MAX_SCANNED_COUNT = 500;
const IDENTIFIER_FIELDS = ['email', 'enrolmentId', 'phone'];

/** Parses `query` with the field's own schema, so every accepted spelling finds the stored value. */
async function findByIdentifier(users, query) {
  const field = IDENTIFIER_FIELDS.find((name) => fields[name].safeParse(query).success);
  if (!field) return [];
  return readRecords(users.where(field, '==', fields[field].parse(query)).limit(MAX_RESULT_COUNT));
}

async function findByWords(users, query) {
  const search = parseSearchQuery(query);
  if (!search) return [];

  const candidates = users.where('searchTokens', 'array-contains', search.token);
  const matches = [];
  let scannedCount = 0;
  for await (const page of readPages(candidates, MAX_RESULT_COUNT)) {
    matches.push(...page.filter((user) => matchesSearch(user, search)));
    scannedCount += page.length;
    if (matches.length >= MAX_RESULT_COUNT || scannedCount >= MAX_SCANNED_COUNT) break;
  }
  return matches.slice(0, MAX_RESULT_COUNT);
}

export const findPeople = {
  roles: ['operator'],
  input: z.object({ query: z.string('invalid').check(z.maxLength(MAX_QUERY_LENGTH, 'invalid')) }),
  async run({ db }, { query }) {
    const users = db.collection('users');
    const exactMatches = await findByIdentifier(users, query);
    const matches = exactMatches.length > 0 ? exactMatches : await findByWords(users, query);
    return { people: matches.map(toPersonSummary) };
  },
};
