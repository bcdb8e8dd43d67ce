import { expect, test } from 'vitest';
import { assertDocumentFits, ensureFileExtension } from './fileRules.js';

function buildDocuments({ currentCount, replacedCount = 0 }) {
  return Array.from({ length: currentCount + replacedCount }, (_, index) => ({
    id: `document-${index}`,
    replacedByDocumentId: index < currentCount ? null : 'document-0',
  }));
}

test.each([
  ['SCAN.PDF', 'application/pdf', 'SCAN.PDF'],
  ['order.jpeg', 'image/jpeg', 'order.jpeg'],
  ['vakalatnama', 'application/pdf', 'vakalatnama.pdf'],
  ['order dt. 12.03.2026', 'application/pdf', 'order dt. 12.03.2026.pdf'],
  ['screenshot.jpg', 'image/png', 'screenshot.png'],
  ['IMG_0042.HEIC', 'image/jpeg', 'IMG_0042.jpg'],
])('ensureFileExtension(%j, %j) is %j', (name, mime, expectedName) => {
  expect(ensureFileExtension(name, mime)).toBe(expectedName);
});

test('replaced documents do not count towards the ten', () => {
  const documents = buildDocuments({ currentCount: 9, replacedCount: 5 });
  expect(() => assertDocumentFits(documents, null)).not.toThrow();
});

test('one of ten documents can be replaced', () => {
  const documents = buildDocuments({ currentCount: 10 });
  expect(() => assertDocumentFits(documents, 'document-3')).not.toThrow();
});

test('a thirty-first replacement is refused', () => {
  const documents = buildDocuments({ currentCount: 1, replacedCount: 30 });
  expect(() => assertDocumentFits(documents, 'document-0')).toThrow(
    expect.objectContaining({ code: 'too_many_corrections' }),
  );
});
