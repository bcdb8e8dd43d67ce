import { expect, test } from 'vitest';
import { findNextOpenDate, getClosureReason } from './courtCalendar.js';
import { getIstInstant } from './istDates.js';

const FRIDAY = '2027-08-13';
const CUTOFF_AT = getIstInstant(FRIDAY, '15:00');
const calendar = {
  closures: [{ date: '2027-08-16', note: 'Bar election' }],
  workingDays: ['2027-09-11'],
  cutoffTime: '15:00',
};

test.each([
  ['2027-08-07', null],
  ['2027-08-08', { code: 'sunday' }],
  ['2027-08-14', { code: 'second_saturday' }],
  ['2027-05-08', { code: 'second_saturday' }],
  ['2027-05-15', null],
])('without a calendar, the reason on %s is %j', (date, expected) => {
  expect(getClosureReason({ calendar: null, date, now: CUTOFF_AT })).toEqual(expected);
});

test("a closure carries the operator's note", () => {
  expect(getClosureReason({ calendar, date: '2027-08-16', now: CUTOFF_AT })).toEqual({
    code: 'closure',
    note: 'Bar election',
  });
});

test('a working day opens a second Saturday', () => {
  expect(getClosureReason({ calendar, date: '2027-09-11', now: CUTOFF_AT })).toBeNull();
});

test('the current date closes at the cut-off time', () => {
  expect(getClosureReason({ calendar, date: FRIDAY, now: CUTOFF_AT - 1 })).toBeNull();
  expect(getClosureReason({ calendar, date: FRIDAY, now: CUTOFF_AT })).toEqual({
    code: 'cutoff_passed',
    cutoffTime: '15:00',
  });
});

test('findNextOpenDate skips a cut-off, a weekend and a closure', () => {
  expect(findNextOpenDate({ calendar, fromDate: FRIDAY, now: CUTOFF_AT })).toBe('2027-08-17');
});
