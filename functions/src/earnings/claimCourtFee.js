import { DomainError } from '@dasti/domain/errors';
import { checkCourtFeeClaim } from '@dasti/domain/settlement';
import * as z from 'zod/mini';
import { readRecord } from '../core/records.js';
import { idSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { feeAmountSchema } from '../fees/amountSchemas.js';
import { claimUpload } from '../files/claimUpload.js';
import { notifyOperators } from '../notices/recordNotice.js';
import { toTaskLink } from '../tasks/taskLink.js';
import { readTaskForAction } from '../tasks/taskStore.js';

function assertReplaceable(previousClaim) {
  if (previousClaim && previousClaim.state !== 'rejected') throw new DomainError('claim_exists');
}

/** `amountPaise` is all that the counter charged, not the difference from the quoted court fee. */
export const claimCourtFee = {
  roles: ['runner'],
  input: z.object({ taskId: idSchema, amountPaise: feeAmountSchema, proofUploadId: idSchema }),
  async run(context, { taskId, amountPaise, proofUploadId }) {
    const claimPath = `courtFeeClaims/${taskId}`;
    const task = await readTaskForAction(context, taskId, 'claimCourtFee');
    const errorCode = checkCourtFeeClaim(task);
    if (errorCode) throw new DomainError(errorCode);
    assertReplaceable(await readRecord(context.db.doc(claimPath)));

    const fileKey = `tasks/${taskId}/proofs/${proofUploadId}`;
    const proof = await claimUpload(context, { uploadId: proofUploadId, fileKey });

    return commitCommand(context, async (unit) => {
      const previousClaim = await unit.get(claimPath);
      assertReplaceable(previousClaim);
      if (previousClaim?.proofFileKey && previousClaim.proofFileKey !== fileKey) {
        unit.enqueueJob('files.deleteFiles', { taskId, fileKeys: [previousClaim.proofFileKey] });
      }
      unit.set(claimPath, {
        ...toTaskLink(task),
        runnerId: task.runnerId,
        amountPaise,
        quotedPaise: task.courtFeePaise,
        proofFileKey: fileKey,
        proofMime: proof.mime,
        state: 'open',
        approvedPaise: null,
        reason: null,
        createdAt: unit.now,
        closedAt: null,
      });
      notifyOperators(unit, { kind: 'court_fee_claimed', task, params: { amountPaise } });
    });
  },
};
