import { draftContentShape, pickDraftContent } from '@dasti/domain/draftContent';
import { makeOptional } from '@dasti/domain/fields/optional';
import { rupees } from '@dasti/domain/fields/rupees';
import { formatRupees } from '@dasti/domain/money';
import * as z from 'zod/mini';

/** A text field holds the text as typed. A choice is null until it is made. */
export const EMPTY_FORM_VALUES = {
  court: null,
  service: null,
  caseNumber: '',
  isCaseNumberPending: false,
  caseTitle: '',
  courtRoom: '',
  cnr: '',
  filingDate: null,
  instructions: '',
  courtFee: '',
  partyToServe: '',
  nextHearingDate: null,
  papersToCopy: '',
  copyCount: '',
  copyUrgency: null,
};

export const draftFormSchema = z.object({ ...draftContentShape, courtFee: makeOptional(rupees) });

/** Converts the output of `draftFormSchema` to the content that `drafts.saveDraft` takes. */
export function toDraftContent(parsedValues) {
  return pickDraftContent({ ...parsedValues, courtFeePaise: parsedValues.courtFee });
}

export function toFormValues(task) {
  const entries = Object.entries(EMPTY_FORM_VALUES).map(([name, emptyValue]) => [
    name,
    task[name] ?? emptyValue,
  ]);
  return {
    ...Object.fromEntries(entries),
    copyCount: String(task.copyCount ?? ''),
    courtFee: task.courtFeePaise > 0 ? formatRupees(task.courtFeePaise).replace(/[₹,]/g, '') : '',
  };
}
