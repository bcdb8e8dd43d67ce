import { email } from '@dasti/domain/fields/email';
import { enrolmentId } from '@dasti/domain/fields/enrolmentId';
import { phone } from '@dasti/domain/fields/phone';
import { matchesSearch, parseSearchQuery } from '@dasti/domain/search';
import * as z from 'zod/mini';
import { readPages, readRecords } from '../core/records.js';
import { toPersonSummary } from './toPersonSummary.js';

const MAX_QUERY_LENGTH = 300;
const MAX_RESULT_COUNT = 25;
const MAX_SCANNED_COUNT = 500;
const IDENTIFIER_SCHEMAS = { email, enrolmentId, phone };

/** Parses `query` with the field's own schema, so every accepted spelling finds the stored value. */
async function findByIdentifier(users, query) {
  for (const [field, schema] of Object.entries(IDENTIFIER_SCHEMAS)) {
    const { success, data } = schema.safeParse(query);
    if (success) return readRecords(users.where(field, '==', data).limit(MAX_RESULT_COUNT));
  }
  return [];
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
