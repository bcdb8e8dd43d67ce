import { expect, test } from 'vitest';
import { formatInstant, formatMonth, formatRelativeTime } from './dateFormat.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations.js';
import { getIstInstant } from './istDates.js';

const NOW = getIstInstant('2027-01-07', '14:30');

test('the tests run in a zone that is 8 hours behind UTC', () => {
  expect(new Date(NOW).getTimezoneOffset()).toBe(8 * 60);
});

test.each([
  ['en', '7 Jan 2027, 2:30 pm'],
  ['hi', '7 जनवरी 2027, दोपहर 2:30'],
])('formatInstant in %s is %s', (language, expected) => {
  expect(formatInstant(NOW, language)).toBe(expected);
});

test('formatInstant shows an IST hour that the device zone skips for DST', () => {
  expect(formatInstant(getIstInstant('2027-03-14', '02:30'), 'en')).toBe('14 Mar 2027, 2:30 am');
});

test('formatMonth does not shift the month in a zone behind UTC', () => {
  expect(formatMonth('2027-01', 'en')).toBe('January 2027');
});

test.each([
  [-59_000, 'en', 'just now'],
  [-MINUTE_MS, 'en', '1 minute ago'],
  [2 * HOUR_MS, 'en', 'in 2 hours'],
  [-HOUR_MS, 'hi', '1 घंटा पहले'],
  [-5 * HOUR_MS, 'hi', '5 घंटे पहले'],
  [2 * DAY_MS, 'hi', '2 दिन बाद'],
  [-7 * DAY_MS, 'en', '31 Dec 2026'],
])('formatRelativeTime at an offset of %i ms in %s is %s', (offsetMs, language, expected) => {
  expect(formatRelativeTime(NOW + offsetMs, NOW, language)).toBe(expected);
});
