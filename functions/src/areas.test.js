import { expect, test } from 'vitest';
import { findAreaMember, listAreaMemberNames } from './areas.js';

const IMPORT_TIMEOUT_MS = 60_000;

test.each(['commands', 'jobs', 'sweepSteps'])(
  'every name in %s is exported by its module',
  async (tableName) => {
    for (const name of await listAreaMemberNames(tableName)) {
      expect(await findAreaMember(tableName, name), name).toBeDefined();
    }
  },
  IMPORT_TIMEOUT_MS,
);
