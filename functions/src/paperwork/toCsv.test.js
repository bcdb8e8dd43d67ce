import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { toCsv } from './toCsv.js';

function writeAndReadCell(key, value) {
  const csv = toCsv({ columns: [{ key, header: 'Cell' }], rows: [{ [key]: value }] });
  return parse(csv, { bom: true, columns: true })[0].Cell;
}

test('the file starts with a byte order mark', () => {
  expect(toCsv({ columns: [{ key: 'title', header: 'केस' }], rows: [] })).toBe('\ufeffकेस\r\n');
});

test.each(['=SUM(A1)', '+91 vs State', '-A vs B', '@home'])('"%s" stays text', (title) => {
  expect(writeAndReadCell('title', title)).toBe(`'${title}`);
});

test('Hindi, quotes, commas and line breaks survive', () => {
  const title = 'राम "लाल", बनाम\nसरकार';
  expect(writeAndReadCell('title', title)).toBe(title);
});

test('a negative paise amount is a rupee number', () => {
  expect(writeAndReadCell('amountPaise', -389_40)).toBe('-389.40');
});
