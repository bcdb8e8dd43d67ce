import { DomainError } from '@dasti/domain/errors';
import * as z from 'zod/mini';
import { buildUser, getEmailAddressPath, loadUser } from '../account/userStore.js';
import { recordAuditEntry } from '../core/auditLog.js';
import { idSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { findErasureBlockers } from './erasure/erasureBlockers.js';
import { ERASED_TEXT } from './erasure/textMask.js';

/** `identifiers` is what the job masks in other users' text. The job clears it when it finishes. */
async function scheduleErasure(unit, { id: userId, fullName, email, phone, enrolmentId }) {
  const upiId = (await unit.get(`runnerProfiles/${userId}`))?.upiId ?? null;
  unit.create(`erasures/${userId}`, {
    identifiers: { fullName, email, phone, enrolmentId, upiId },
    finalPassDueAt: null,
  });
  unit.enqueueJob('people.runErasure', { userId });
}

function closeAccount(unit, { id: userId, email, role, createdAt }) {
  unit.set(`users/${userId}`, {
    ...buildUser({ role, createdAt, state: 'erased', erasedAt: unit.now }),
    fullName: ERASED_TEXT,
  });
  unit.delete(`runnerProfiles/${userId}`);
  unit.delete(getEmailAddressPath(email));
}

/** Ends the user's access in one transaction. A job erases the rest, however long their history. */
export const eraseUser = {
  roles: ['operator'],
  input: z.object({ userId: idSchema }),
  run: (context, { userId }) =>
    commitCommand(context, async (unit) => {
      const user = await loadUser(unit, userId);
      if (user.deletionRequestedAt === null) throw new DomainError('deletion_not_requested');
      const blockers = await findErasureBlockers(unit, user);
      if (blockers.length > 0) throw new DomainError('erasure_blocked');

      await scheduleErasure(unit, user);
      closeAccount(unit, user);
      recordAuditEntry(unit, { action: 'eraseUser', userId });
    }),
};
