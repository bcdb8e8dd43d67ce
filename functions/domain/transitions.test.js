import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { SYSTEM_ACTOR } from './actor.js';
import { getIstInstant } from './istDates.js';
import { STATUS_SEQUENCE } from './taskStatuses.js';
import { checkTaskAction, TASK_ACTIONS } from './transitions.js';

const NOW = getIstInstant('2027-01-11', '10:00');
const ADVOCATE = { id: 'advocate', role: 'advocate', isApproved: true, courts: [] };
const RUNNER = { id: 'runner', role: 'runner', isApproved: true, courts: ['ROHINI'] };
const POSTED_TASK = {
  status: 'posted',
  court: 'ROHINI',
  filingDate: '2027-01-11',
  advocateId: ADVOCATE.id,
  runnerId: null,
  windowEndsAt: null,
  openDisputeCount: 0,
};
const ACCEPTED_TASK = {
  ...POSTED_TASK,
  status: 'accepted',
  runnerId: RUNNER.id,
  windowEndsAt: NOW,
};
const SUBMITTED_TASK = {
  ...ACCEPTED_TASK,
  status: 'submitted',
  receiptId: 'receipt',
  autoConfirmAt: NOW,
};

test('no action skips or reverts a status', () => {
  const sequence = ['draft', ...STATUS_SEQUENCE];
  const forwardActions = Object.values(TASK_ACTIONS).filter(({ to }) => to && to !== 'cancelled');
  for (const { from, to } of forwardActions)
    expect(from).toEqual([sequence[sequence.indexOf(to) - 1]]);
});

test('no action changes the status of an ended task', () => {
  const sourceStatuses = Object.values(TASK_ACTIONS).flatMap(({ from, to }) => (to ? from : []));
  expect(sourceStatuses.filter((status) => ['done', 'cancelled'].includes(status))).toEqual([]);
});

describe('accept', () => {
  test.each([
    ['an approved runner of the court', RUNNER, null],
    ['a runner under review', { ...RUNNER, isApproved: false }, 'not_approved'],
    ['a runner of another court', { ...RUNNER, courts: ['TIS_HAZARI'] }, 'not_found'],
    ['the advocate', ADVOCATE, 'forbidden'],
  ])('by %s', (_description, actor, expectedCode) => {
    expect(checkTaskAction('accept', { task: POSTED_TASK, actor, now: NOW })).toBe(expectedCode);
  });

  test('by a second runner is already_taken', () => {
    const actor = { ...RUNNER, id: 'second' };
    expect(checkTaskAction('accept', { task: ACCEPTED_TASK, actor, now: NOW })).toBe(
      'already_taken',
    );
  });
});

test('cancel is allowed exactly before windowEndsAt, in every assigned status', () => {
  const statuses = fc.constantFrom('accepted', 'on_the_way', 'at_court', 'submitted');
  const property = fc.property(statuses, fc.integer({ min: -3, max: 3 }), (status, offsetMs) => {
    const request = { task: { ...ACCEPTED_TASK, status }, actor: ADVOCATE, now: NOW + offsetMs };
    expect(checkTaskAction('cancel', request)).toBe(
      offsetMs < 0 ? null : 'cancellation_window_closed',
    );
  });
  fc.assert(property, { seed: 1 });
});

test('cancel is refused once a document was opened, even by a clock that is behind', () => {
  const task = { ...ACCEPTED_TASK, documentsOpenedAt: NOW };
  expect(checkTaskAction('cancel', { task, actor: ADVOCATE, now: NOW - 5 })).toBe(
    'cancellation_window_closed',
  );
});

test.each([
  ['2027-01-11', '23:59', 'not_due'],
  ['2027-01-12', '00:00', null],
])('expire on %s at %s IST gives %s', (date, time, expectedCode) => {
  const request = { task: POSTED_TASK, actor: SYSTEM_ACTOR, now: getIstInstant(date, time) };
  expect(checkTaskAction('expire', request)).toBe(expectedCode);
});

test.each([
  [{}, null],
  [{ autoConfirmAt: NOW + 1 }, 'not_due'],
  [{ openDisputeCount: 1 }, 'dispute_open'],
  [{ receiptId: null, autoConfirmAt: null }, 'receipt_missing'],
])('autoConfirm with %o gives %s', (changes, expectedCode) => {
  const request = { task: { ...SUBMITTED_TASK, ...changes }, actor: SYSTEM_ACTOR, now: NOW };
  expect(checkTaskAction('autoConfirm', request)).toBe(expectedCode);
});
