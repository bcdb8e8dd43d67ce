import { expect, test } from 'vitest';
import { hashDraft } from './draftHash.js';

const task = { reference: 'DS-7K3M9Q', service: 'CC', version: 1 };
const documents = [{ id: 'petition', sha256: 'a1' }];

test('changes when a document id is reused for other bytes', () => {
  expect(hashDraft(task, [{ id: 'petition', sha256: 'b2' }])).not.toBe(hashDraft(task, documents));
});

test('ignores fields that the advocate does not enter', () => {
  expect(hashDraft({ ...task, version: 2 }, documents)).toBe(hashDraft(task, documents));
});
