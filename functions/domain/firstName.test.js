import { expect, test } from 'vitest';
import { getFirstName } from './firstName.js';

test.each([
  ['Ravi Kumar', 'Ravi'],
  ['Ravi', 'Ravi'],
  ['Sh. R.K. Mohan Lal', 'Mohan'],
  ['R. K. Sharma', 'R. K.'],
  ['श्री सुरेश यादव', 'सुरेश'],
])('the first name of "%s" is "%s"', (fullName, expectedName) => {
  expect(getFirstName(fullName)).toBe(expectedName);
});
