import { MAX_FILE_NAME_LENGTH } from '@dasti/domain/fileRules';
import * as z from 'zod/mini';

/** Removes control characters and bidirectional overrides, which can disguise an extension. */
function normalizeFileName(name) {
  return name
    .toWellFormed()
    .normalize('NFC')
    .replace(/[\p{Cc}\p{Bidi_Control}]/gu, '')
    .replace(/[/\\]/g, '-')
    .trim();
}

export const fileNameSchema = z
  .string('required')
  .check(
    z.maxLength(MAX_FILE_NAME_LENGTH, 'invalid'),
    z.overwrite(normalizeFileName),
    z.minLength(1, 'required'),
  );
