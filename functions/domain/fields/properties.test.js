import fc from 'fast-check';
import { expect, test } from 'vitest';
import * as z from 'zod/mini';
import { fields } from '../fields.js';
import { getIstInstant } from '../istDates.js';
import { formatRupees } from '../money.js';
import { countGraphemes, isBlank, normalizeText } from '../text.js';
import { createEnrolmentIdField } from './enrolmentId.js';
import { makeOptional } from './optional.js';

fc.configureGlobal({ seed: 20270108, numRuns: 200 });

const anyText = fc.string({ unit: 'binary', maxLength: 60, size: 'max' });
const zeroCodePoint = fc.constantFrom(0x30, 0x0660, 0x0966, 0x09e6, 0x0a66, 0x0be6, 0xff10);
const separator = fc.constantFrom('', ' ', '\u00a0', '-', '\u2013', '\u200b', '\u200e', '\ufeff');

function convertDigits(text, zero) {
  return text.replace(/\d/g, (digit) => String.fromCodePoint(zero + Number(digit)));
}

test.each(Object.keys(fields))('fields.%s returns a value or a cause key for any input', (name) => {
  fc.assert(
    fc.property(fc.oneof(anyText, fc.string(), fc.jsonValue()), (input) => {
      const { success, error } = fields[name].safeParse(input);
      expect(success || /^[a-z_]+$/.test(error.issues[0].message)).toBe(true);
    }),
  );
});

test('rupees parses every formatted amount in any digit script', () => {
  fc.assert(
    fc.property(fc.nat(), zeroCodePoint, (amountPaise, zero) => {
      expect(fields.rupees.parse(convertDigits(formatRupees(amountPaise), zero))).toBe(amountPaise);
    }),
  );
});

test('phone ignores the prefix style, separators and digit script', () => {
  const mobileNumber = fc.integer({ min: 6_000_000_000, max: 9_999_999_999 });
  const prefix = fc.constantFrom('', '0', '91', '+91', '0091');
  fc.assert(
    fc.property(mobileNumber, prefix, separator, zeroCodePoint, (number, start, gap, zero) => {
      const typed = convertDigits([start, ...String(number)].join(gap), zero);
      expect(fields.phone.parse(typed)).toBe(`+91${number}`);
    }),
  );
});

test('a text limit rejects exactly the texts whose counter exceeds it', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      fc.pre(!isBlank(text));
      const counterValue = countGraphemes(normalizeText(text));
      expect(fields.caseNumber.safeParse(text).success).toBe(counterValue <= 40);
    }),
  );
});

test('normalizeText is idempotent', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      expect(normalizeText(normalizeText(text))).toBe(normalizeText(text));
    }),
  );
});

test.each(['a', 'कि', 'क्षि', '👍🏽', '👨‍👩‍👧‍👦', '🇮🇳'])(
  'instructions holds exactly 500 of %s',
  (grapheme) => {
    expect(fields.instructions.parse(grapheme.repeat(500))).toBe(grapheme.repeat(500));
    expect(fields.instructions.safeParse(grapheme.repeat(501)).error.issues).toMatchObject([
      { message: 'too_long', params: { maxLength: 500 } },
    ]);
  },
);

test('one grapheme with thousands of combining marks is too long', () => {
  const { error } = fields.caseNumber.safeParse(`a${'\u0301'.repeat(5000)}`);
  expect(error.issues[0].message).toBe('too_long');
});

test('an enrolment year becomes valid at midnight IST on 1 January', () => {
  const newYear = getIstInstant('2040-01-01');
  const parseAt = (now) => createEnrolmentIdField(() => now).safeParse('D/5/2040');
  expect(parseAt(newYear - 1).error.issues[0].message).toBe('year_in_future');
  expect(parseAt(newYear).data).toBe('D/5/2040');
});

test.each([{}, { cnr: null }, { cnr: ' \u200b' }])('makeOptional parses %j to null', (input) => {
  expect(z.object({ cnr: makeOptional(fields.cnr) }).parse(input)).toEqual({ cnr: null });
});

test('makeOptional keeps the cause of an invalid value', () => {
  expect(makeOptional(fields.cnr).safeParse('DL').error.issues[0].message).toBe('character_count');
});
