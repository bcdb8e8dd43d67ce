import * as z from 'zod/mini';
import { COURT_CODES } from './courts.js';
import { fields } from './fields.js';
import { makeOptional } from './fields/optional.js';
import { ID_PATTERN } from './ids.js';

const uploadIdSchema = z
  .string('required')
  .check(z.minLength(1, 'required'), z.regex(ID_PATTERN, 'invalid'));

const homeCourtsSchema = z.pipe(
  z
    .array(z.enum(COURT_CODES, 'invalid'), 'choice_required')
    .check(z.minLength(1, 'choice_required')),
  z.transform((courts) => COURT_CODES.filter((court) => courts.includes(court))),
);

export const advocateVerificationSchema = z.object({
  fullName: fields.fullName,
  enrolmentId: fields.enrolmentId,
  stateBar: fields.stateBar,
  idCardUploadId: uploadIdSchema,
});

export const runnerVerificationSchema = z.object({
  fullName: fields.fullName,
  phone: fields.phone,
  aadhaarLast4: fields.aadhaarLast4,
  frontUploadId: uploadIdSchema,
  backUploadId: uploadIdSchema,
  portraitUploadId: makeOptional(uploadIdSchema),
  courts: homeCourtsSchema,
  consent: z.literal(true, 'required'),
});

export const phoneSchema = z.object({ phone: fields.phone });

export const billingSchema = z.object({
  name: fields.fullName,
  address: fields.billingAddress,
  stateCode: fields.stateCode,
  gstin: makeOptional(fields.gstin),
});
