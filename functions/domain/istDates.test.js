import { expect, test } from 'vitest';
import {
  addDaysToDate,
  addMonthsToMonth,
  getIstInstant,
  toIstDate,
  toIstMonth,
} from './istDates.js';

const APRIL_START = Date.parse('2027-03-31T18:30:00Z');

test('the date changes at midnight IST', () => {
  expect([APRIL_START - 1, APRIL_START].map(toIstDate)).toEqual(['2027-03-31', '2027-04-01']);
});

test('the month changes at midnight IST', () => {
  expect([APRIL_START - 1, APRIL_START].map(toIstMonth)).toEqual(['2027-03', '2027-04']);
});

test('getIstInstant interprets the time in IST', () => {
  expect(getIstInstant('2027-04-01', '15:30')).toBe(Date.parse('2027-04-01T10:00:00Z'));
});

test.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('addDaysToDate(%s, %i) is %s', (date, dayCount, expected) => {
  expect(addDaysToDate(date, dayCount)).toBe(expected);
});

test.each([
  ['2027-12', 1, '2028-01'],
  ['2027-01', -13, '2025-12'],
])('addMonthsToMonth(%s, %i) is %s', (month, monthCount, expected) => {
  expect(addMonthsToMonth(month, monthCount)).toBe(expected);
});
