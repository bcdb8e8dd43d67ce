import { DAY_MS } from '@dasti/domain/durations';
import { DomainError } from '@dasti/domain/errors';
import { upiId as upiIdField } from '@dasti/domain/fields/upiId';
import * as z from 'zod/mini';
import { consumeRateLimit } from '../core/rateLimits.js';
import { commitCommand } from '../core/unitOfWork.js';
import { recordNotice } from '../notices/recordNotice.js';

const UPI_CHANGE_RATE_LIMIT = { maxCount: 10, windowMs: DAY_MS };

export const setUpiId = {
  roles: ['runner'],
  input: z.object({ upiId: upiIdField }),
  run: (context, { upiId }) =>
    commitCommand(context, async (unit) => {
      const userId = unit.actor.id;
      const profilePath = `runnerProfiles/${userId}`;
      const profile = await unit.get(profilePath);
      if (!profile) throw new DomainError('not_approved');
      if (profile.upiId === upiId) return;
      await consumeRateLimit(unit, `upiChanges_${userId}`, UPI_CHANGE_RATE_LIMIT);
      unit.update(profilePath, { upiId, upiIdChangedAt: unit.now });
      recordNotice(unit, { userId, kind: 'upi_changed' });
    }),
};
