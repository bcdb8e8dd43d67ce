import { expect, test } from 'vitest';
import { createTextMask } from './textMask.js';

const maskText = createTextMask({
  fullName: 'Ravi K. Kumar',
  email: 'ravi+court@example.com',
  phone: '+919876543210',
  enrolmentId: 'D/1234/2015',
  upiId: '9876543210@upi',
});

test.each([
  ['Thanks, RAVI ji', 'Thanks, *** ji'],
  ["Ravi Kumar's receipt", "*** ***'s receipt"],
  ['Write to ravi+court@example.com.', 'Write to ***.'],
  ['Call 98765 43210 or +91-9876543210', 'Call *** or ***'],
  ['Paid to 9876543210@upi', 'Paid to ***'],
  ['Enrolled as d/1234/2015', 'Enrolled as ***'],
  ['Kumari Devi, Block K, Pravin Nagar', 'Kumari Devi, Block K, Pravin Nagar'],
  [null, null],
])('masks %j as %j', (text, expected) => {
  expect(maskText(text)).toBe(expected);
});

test('masks whole words of a Devanagari name', () => {
  expect(createTextMask({ fullName: 'रवि कुमार' })('रवि जी रविवार को आएँ')).toBe(
    '*** जी रविवार को आएँ',
  );
});

test('changes nothing when there are no identifiers', () => {
  expect(createTextMask({})('Counter 4, 2 pm.')).toBe('Counter 4, 2 pm.');
});
