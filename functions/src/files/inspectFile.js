import { createHash } from 'node:crypto';
import { DomainError } from '@dasti/domain/errors';
import { IMAGE_MIMES, PDF_MIME } from '@dasti/domain/fileRules';
import { fileTypeFromBuffer } from 'file-type';
import { countPdfPages } from './countPdfPages.js';
import { isCompleteImage } from './imageSegments.js';
import { removeImageLocation } from './removeImageLocation.js';

/** `cfb` is the container of the binary `.doc` format. */
const WORD_PROCESSOR_EXTENSIONS = ['docx', 'docm', 'dotx', 'cfb', 'rtf', 'odt'];

/** Viewers accept a PDF header anywhere in this many leading bytes. */
const PDF_HEADER_SEARCH_BYTES = 1024;

async function detectFileType(bytes) {
  const fileType = await fileTypeFromBuffer(bytes);
  if (fileType) return fileType;
  return bytes.subarray(0, PDF_HEADER_SEARCH_BYTES).includes('%PDF-') ? { mime: PDF_MIME } : {};
}

async function countPages(bytes, { mime, ext }) {
  if (mime === PDF_MIME) return countPdfPages(bytes);
  if (WORD_PROCESSOR_EXTENSIONS.includes(ext)) throw new DomainError('file_is_word_document');
  if (!IMAGE_MIMES.includes(mime)) throw new DomainError('file_type_unsupported');
  if (!isCompleteImage(bytes, mime)) throw new DomainError('image_damaged');
  return 1;
}

/**
 * Describes a PDF, JPEG or PNG from its bytes alone, or throws the cause of its refusal. For an
 * image with a location, `rewrittenBytes` is the file to store and `sha256` is its hash.
 */
export async function inspectFile(bytes, { imagesOnly = false } = {}) {
  const fileType = await detectFileType(bytes);
  if (imagesOnly && !IMAGE_MIMES.includes(fileType.mime)) throw new DomainError('file_not_image');
  const { mime } = fileType;
  const pageCount = await countPages(bytes, fileType);
  const storedBytes = mime === PDF_MIME ? bytes : removeImageLocation(bytes, mime);
  return {
    mime,
    pageCount,
    sha256: createHash('sha256').update(storedBytes).digest('hex'),
    ...(storedBytes !== bytes && { rewrittenBytes: storedBytes }),
  };
}
