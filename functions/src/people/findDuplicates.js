import { DomainError } from '@dasti/domain/errors';
import * as z from 'zod/mini';
import { readRecord, readRecords } from '../core/records.js';
import { idSchema } from '../core/schemas.js';
import { toPersonSummary } from './toPersonSummary.js';

const MAX_MATCH_COUNT = 20;
const UNIQUE_FIELD_BY_KIND = { bar_council: 'enrolmentId', aadhaar: 'phone' };

/** Finds the other accounts that hold the enrolment ID or the phone number of a submission. */
export const findDuplicates = {
  roles: ['operator'],
  input: z.object({ verificationId: idSchema }),
  async run({ db }, { verificationId }) {
    const verification = await readRecord(db.doc(`verifications/${verificationId}`));
    if (!verification) throw new DomainError('verification_replaced');

    const field = UNIQUE_FIELD_BY_KIND[verification.kind];
    const users = await readRecords(
      db.collection('users').where(field, '==', verification[field]).limit(MAX_MATCH_COUNT),
    );
    const otherUsers = users.filter((user) => user.id !== verification.userId);
    return { duplicates: otherUsers.map((user) => ({ field, ...toPersonSummary(user) })) };
  },
};
