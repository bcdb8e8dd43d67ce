import { draftContentShape, pickDraftContent } from '@dasti/domain/draftContent';
import { makeOptional } from '@dasti/domain/fields/optional';
import { rupees } from '@dasti/domain/fields/rupees';
import * as z from 'zod/mini';

export const draftFormSchema = z.object({ ...draftContentShape, courtFee: makeOptional(rupees) });

/** Converts the output of `draftFormSchema` to the content that `drafts.saveDraft` takes. */
export function toDraftContent(parsedValues) {
  return pickDraftContent({ ...parsedValues, courtFeePaise: parsedValues.courtFee });
}
