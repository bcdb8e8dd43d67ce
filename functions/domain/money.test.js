import { expect, test } from 'vitest';
import { formatRupees } from './money.js';

test.each([
  [0, '₹0'],
  [5, '₹0.05'],
  [999_00, '₹999'],
  [1000_00, '₹1,000'],
  [123456_50, '₹1,23,456.50'],
  [123456789_00, '₹12,34,56,789'],
  [-59_40, '−₹59.40'],
])('formatRupees(%i) is %s', (amountPaise, expected) => {
  expect(formatRupees(amountPaise)).toBe(expected);
});

test('alwaysShowPaise adds decimals to a whole amount', () => {
  expect(formatRupees(354_00, { alwaysShowPaise: true })).toBe('₹354.00');
});
