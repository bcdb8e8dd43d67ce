import * as z from 'zod/mini';
import { COURT_CODES } from './courts.js';
import { calendarDate as calendarDateField } from './fields/calendarDate.js';
import { cnr as cnrField } from './fields/cnr.js';
import { copyCount as copyCountField } from './fields/copyCount.js';
import * as textFields from './fields/freeText.js';
import { makeOptional } from './fields/optional.js';
import { getDetailFields, SERVICE_CATEGORIES, SERVICE_CODES } from './services.js';

export const COPY_URGENCIES = ['ordinary', 'urgent'];

/** The fields that the advocate enters in the wizard. */
export const draftContentShape = {
  court: z.enum(COURT_CODES, 'required'),
  service: z.enum(SERVICE_CODES, 'required'),
  caseNumber: textFields.caseNumber,
  isCaseNumberPending: z.pipe(z.nullish(z.boolean('invalid')), z.transform(Boolean)),
  caseTitle: textFields.caseTitle,
  courtRoom: makeOptional(textFields.courtRoom),
  instructions: makeOptional(textFields.instructions),
  cnr: makeOptional(cnrField),
  filingDate: calendarDateField,
  courtFeePaise: z.pipe(
    z.nullish(z.int('invalid').check(z.nonnegative('invalid'))),
    z.transform((paise) => paise ?? 0),
  ),
  partyToServe: makeOptional(textFields.partyToServe),
  nextHearingDate: makeOptional(calendarDateField),
  papersToCopy: makeOptional(textFields.papersToCopy),
  copyCount: makeOptional(copyCountField),
  copyUrgency: makeOptional(z.enum(COPY_URGENCIES, 'invalid')),
};

const ALL_DETAIL_FIELDS = Object.values(SERVICE_CATEGORIES).flatMap(
  ({ detailFields }) => detailFields,
);

/** The wizard's fields of `source`, with null for details that its service does not ask for. */
export function pickDraftContent(source) {
  const ownDetailFields = getDetailFields(source.service);
  const isRelevant = (name) => ownDetailFields.includes(name) || !ALL_DETAIL_FIELDS.includes(name);
  return Object.fromEntries(
    Object.keys(draftContentShape).map((name) => [
      name,
      isRelevant(name) ? (source[name] ?? null) : null,
    ]),
  );
}
