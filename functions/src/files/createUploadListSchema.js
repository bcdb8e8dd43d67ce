import { MAX_DOCUMENT_COUNT } from '@dasti/domain/limits';
import * as z from 'zod/mini';

function hasUniqueIds(uploads) {
  return new Set(uploads.map(({ uploadId }) => uploadId)).size === uploads.length;
}

export function createUploadListSchema(uploadShape) {
  return z
    .array(z.object(uploadShape, 'invalid'), 'required')
    .check(
      z.minLength(1, 'required'),
      z.maxLength(MAX_DOCUMENT_COUNT, 'invalid'),
      z.refine(hasUniqueIds, 'invalid'),
    );
}
