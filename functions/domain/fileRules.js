import { DomainError } from './errors.js';
import { MAX_DOCUMENT_COUNT, MAX_FILE_BYTES } from './limits.js';

export const PDF_MIME = 'application/pdf';
export const JPEG_MIME = 'image/jpeg';
export const IMAGE_MIMES = [JPEG_MIME, 'image/png'];
export const MAX_FILE_MEGABYTES = MAX_FILE_BYTES / 1024 / 1024;
export const MAX_FILE_NAME_LENGTH = 255;
export const MAX_REPLACED_DOCUMENT_COUNT = 30;

const EXTENSIONS_BY_MIME = {
  'application/pdf': ['.pdf'],
  'image/jpeg': ['.jpg', '.jpeg'],
  'image/png': ['.png'],
};

export const FILE_MIMES = Object.keys(EXTENSIONS_BY_MIME);

export function assertFileSize(sizeBytes) {
  if (sizeBytes === 0) throw new DomainError('file_empty');
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new DomainError('file_too_large', { maxMegabytes: MAX_FILE_MEGABYTES });
  }
}

/** Returns `name` with an extension that matches `mime`, because viewers choose by extension. */
export function ensureFileExtension(name, mime) {
  const extensions = EXTENSIONS_BY_MIME[mime];
  if (extensions.some((extension) => name.toLowerCase().endsWith(extension))) return name;
  return name.replace(/\.(pdf|jpe?g|png|hei[cf]|webp)$/i, '') + extensions[0];
}

export function isCurrentDocument(document) {
  return !document.replacedByDocumentId;
}

/** A replacement leaves the count of current documents unchanged, so it has a limit of its own. */
export function assertDocumentFits(documents, replacesDocumentId) {
  const currentCount = documents.filter(isCurrentDocument).length;
  if (!replacesDocumentId) {
    if (currentCount < MAX_DOCUMENT_COUNT) return;
    throw new DomainError('too_many_documents', { maxCount: MAX_DOCUMENT_COUNT });
  }
  const replaced = documents.find(({ id }) => id === replacesDocumentId);
  if (!replaced) throw new DomainError('not_found');
  if (!isCurrentDocument(replaced)) throw new DomainError('document_already_replaced');
  if (documents.length - currentCount >= MAX_REPLACED_DOCUMENT_COUNT) {
    throw new DomainError('too_many_corrections', { maxCount: MAX_REPLACED_DOCUMENT_COUNT });
  }
}
