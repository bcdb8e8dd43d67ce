import { DomainError } from '@dasti/domain/errors';
import { sumAmounts } from '@dasti/domain/settlement';
import * as z from 'zod/mini';
import { idSchema, nonNegativeIntSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { queryLines } from '../earnings/earningLines.js';
import { auditPayout, selectUnreservedLines } from './payoutStore.js';

/** Bounds the size of the transactions that start and end a payout. */
const MAX_LINES_PER_COLLECTION = 200;

/** What the operator was shown, as in a row of `listOwed`. */
const expectedSchema = z.object(
  { payablePaise: nonNegativeIntSchema, upiId: z.string('required') },
  'invalid',
);

function assertPayeeIsUnchanged(expected, payee) {
  if (expected.payablePaise !== payee.payablePaise || expected.upiId !== payee.upiId) {
    throw new DomainError('payee_changed', { payee });
  }
}

export const startPayout = {
  roles: ['operator'],
  input: z.object({ runnerId: idSchema, expected: z.optional(expectedSchema) }),
  run: (context, { runnerId, expected }) =>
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
      const { upiId, upiIdChangedAt } = profile;
      const lineCount = lines.length;
      if (expected) {
        assertPayeeIsUnchanged(expected, {
          payablePaise: amountPaise,
          lineCount,
          upiId,
          upiIdChangedAt,
        });
      }

      const payoutId = unit.generateId();
      unit.create(`payouts/${payoutId}`, {
        runnerId,
        runnerName: user.fullName,
        upiId,
        upiIdChangedAt,
        amountPaise,
        lineCount,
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
