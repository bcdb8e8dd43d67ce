import { expect, test } from 'vitest';
import { checkFileAccess } from './fileAccess.js';
import { isTaskActionAllowed } from './transitions.js';

const WINDOW_ENDS_AT = 600_000;
const advocate = { id: 'advocate-1', role: 'advocate', courts: [] };
const runner = { id: 'runner-1', role: 'runner', courts: ['ROHINI'] };
const ACTORS = {
  advocate,
  runner,
  otherAdvocate: { ...advocate, id: 'advocate-2' },
  otherRunner: { ...runner, id: 'runner-2' },
  operator: { id: 'operator-1', role: 'operator', courts: [] },
};
const task = {
  advocateId: advocate.id,
  runnerId: runner.id,
  court: 'ROHINI',
  status: 'at_court',
  windowEndsAt: WINDOW_ENDS_AT,
  documentsOpenedAt: null,
};

function listAllowedActors(kind, subject) {
  return Object.keys(ACTORS).filter(
    (name) => !checkFileAccess(kind, { ...subject, actor: ACTORS[name], now: WINDOW_ENDS_AT }),
  );
}

test.each([
  ['document', 'at_court', ['advocate', 'runner', 'operator']],
  ['document', 'submitted', ['advocate', 'runner', 'operator']],
  ['document', 'done', ['advocate', 'operator']],
  ['document', 'cancelled', ['advocate', 'operator']],
  ['receipt', 'done', ['advocate', 'runner', 'operator']],
  ['slip', 'at_court', ['advocate', 'runner', 'operator']],
  ['slip', 'cancelled', ['advocate', 'operator']],
  ['portrait', 'accepted', ['advocate', 'runner', 'operator']],
])('the %s of a task in status %s opens for %j', (kind, status, expectedActors) => {
  expect(listAllowedActors(kind, { task: { ...task, status } })).toEqual(expectedActors);
});

test.each([
  ['idImage', ['operator']],
  ['proof', ['runner', 'operator']],
  ['portrait', ['runner', 'operator']],
])("a runner's own %s opens for %j", (kind, expectedActors) => {
  expect(listAllowedActors(kind, { ownerId: runner.id })).toEqual(expectedActors);
});

test.each([
  [-1, { canCancel: true, refusalCode: 'documents_locked' }],
  [0, { canCancel: false, refusalCode: null }],
])('%i ms from windowEndsAt allows either cancelling or opening', (offsetMs, expected) => {
  const now = WINDOW_ENDS_AT + offsetMs;
  expect({
    canCancel: isTaskActionAllowed('cancel', { task, actor: advocate, now }),
    refusalCode: checkFileAccess('document', { task, actor: runner, now }),
  }).toEqual(expected);
});
