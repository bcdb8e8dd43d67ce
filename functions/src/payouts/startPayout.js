import { DomainError } from '@dasti/domain/errors';
import { sumAmounts } from '@dasti/domain/settlement';
import * as z from 'zod/mini';
import { idSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { queryLines } from '../earnings/earningLines.js';
import { auditPayout, selectUnreservedLines } from './payoutStore.js';

/** Bounds the size of the transactions that start and end a payout. */
const MAX_LINES_PER_COLLECTION = 200;

export const startPayout = {
  roles: ['operator'],
  input: z.object({ runnerId: idSchema }),
  run: (context, { runnerId }) =>
    commitCommand(context, async (unit) => {
      const selectPayable = selectUnreservedLines({ runnerId, isHeld: false });
      const [user, profile, lines] = await Promise.all([
        unit.get(`users/${runnerId}`),
        unit.get(`runnerProfiles/${runnerId}`),
        queryLines(unit, (collection) => selectPayable(collection).limit(MAX_LINES_PER_COLLECTION)),
      ]);
      if (user?.role !== 'runner') throw new DomainError('not_found');
      const amountPaise = sumAmounts(lines);
      if (amountPaise <= 0) throw new DomainError('nothing_owed');
      if (!profile?.upiId) throw new DomainError('upi_id_missing');

      const payoutId = unit.generateId();
      unit.create(`payouts/${payoutId}`, {
        runnerId,
        runnerName: user.fullName,
        upiId: profile.upiId,
        upiIdChangedAt: profile.upiIdChangedAt,
        amountPaise,
        lineCount: lines.length,
        state: 'started',
        disputedTaskIds: [],
        startedBy: unit.actor.id,
        createdAt: unit.now,
        releasedAt: null,
        paidAt: null,
        month: null,
        bankReference: null,
      });
      lines.forEach(({ path }) => unit.update(path, { payoutId }));
      auditPayout(unit, { id: payoutId, runnerId, amountPaise }, { action: 'startPayout' });
      return { payoutId, amountPaise };
    }),
};
