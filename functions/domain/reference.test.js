import { expect, test } from 'vitest';
import { generateReference, parseReference } from './reference.js';

test('a generated reference has six characters after its prefix', () => {
  expect(generateReference((max) => max - 1)).toBe('DS-ZZZZZZ');
});

test.each(['DS-7K3M9Q', ' ds 7k3 m9q ', '7k3m9q', '#DS–7K3M9Q.'])('"%s" parses', (text) => {
  expect(parseReference(text)).toBe('DS-7K3M9Q');
});

test('a code that starts with DS keeps those characters', () => {
  expect(parseReference('ds2345')).toBe('DS-DS2345');
});

test.each(['', 'DS-7K3', 'CS DJ/123/2024'])('"%s" is not a reference', (text) => {
  expect(parseReference(text)).toBeNull();
});
