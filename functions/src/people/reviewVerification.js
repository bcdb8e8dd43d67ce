import { DomainError } from '@dasti/domain/errors';
import { reason as reasonField } from '@dasti/domain/fields/freeText';
import { makeOptional } from '@dasti/domain/fields/optional';
import * as z from 'zod/mini';
import { deleteReplacedImages } from '../account/accountImages.js';
import { loadUser, updateUser } from '../account/userStore.js';
import { recordAuditEntry } from '../core/auditLog.js';
import { idSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { recordNotice } from '../notices/recordNotice.js';

const inputSchema = z
  .object({
    verificationId: idSchema,
    decision: z.enum(['approved', 'rejected'], 'invalid'),
    reason: makeOptional(reasonField),
  })
  .check(
    z.refine(({ decision, reason }) => decision === 'approved' || reason !== null, {
      path: ['reason'],
      error: 'required',
    }),
  );

async function approveSubmission(unit, user, verification) {
  if (user.approvedVerificationId) {
    const replaced = await unit.get(`verifications/${user.approvedVerificationId}`);
    unit.delete(`verifications/${replaced.id}`);
    deleteReplacedImages(unit, replaced.imageKeys, verification.imageKeys);
  }
  updateUser(unit, user, {
    fullName: verification.fullName,
    verificationState: 'approved',
    approvedVerificationId: verification.id,
  });
  if (user.role === 'runner') {
    unit.update(`runnerProfiles/${user.id}`, { approved: true, courts: verification.courts });
  }
  recordNotice(unit, { userId: user.id, kind: 'verification_approved' });
}

function rejectSubmission(unit, user) {
  updateUser(unit, user, { verificationState: 'rejected' });
  recordNotice(unit, { userId: user.id, kind: 'verification_rejected' });
}

export const reviewVerification = {
  roles: ['operator'],
  input: inputSchema,
  run: (context, { verificationId, decision, reason }) =>
    commitCommand(context, async (unit) => {
      const verificationPath = `verifications/${verificationId}`;
      const verification = await unit.get(verificationPath);
      if (!verification) throw new DomainError('verification_replaced');
      if (verification.state !== 'pending') throw new DomainError('verification_decided');

      const user = await loadUser(unit, verification.userId);
      if (decision === 'approved') await approveSubmission(unit, user, verification);
      else rejectSubmission(unit, user);

      unit.update(verificationPath, {
        state: decision,
        reason,
        reviewedBy: unit.actor.id,
        reviewedAt: unit.now,
      });
      recordAuditEntry(unit, {
        action: 'reviewVerification',
        userId: user.id,
        reason,
        details: { verificationId, decision },
      });
    }),
};
