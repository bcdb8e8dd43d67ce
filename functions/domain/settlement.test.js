import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { quoteFees } from './fees.js';
import { checkCourtFeeClaim, planSettlement } from './settlement.js';

const task = { runnerId: 'runner' };
const heldPayment = {
  quote: quoteFees({ baseFeePaise: 300_00, courtFeePaise: 50_00 }),
  payoutPaise: 200_00,
  heldPaise: 380_00,
  refundedPaise: 0,
  refundedCourtFeePaise: 0,
  runnerPayoutPaise: 0,
  runnerCourtFeePaise: 0,
};
const earnedPayment = {
  ...heldPayment,
  heldPaise: 0,
  runnerPayoutPaise: 200_00,
  runnerCourtFeePaise: 50_00,
};
const cancelledPayment = {
  ...heldPayment,
  heldPaise: 0,
  refundedPaise: 439_40,
  refundedCourtFeePaise: 50_00,
};
const refundedPayment = { ...earnedPayment, refundedPaise: 439_40, refundedCourtFeePaise: 50_00 };
const PAYMENTS = { heldPayment, earnedPayment, cancelledPayment, refundedPayment };

describe('planSettlement', () => {
  test.each([
    ['heldPayment', { action: 'confirm' }, 0, 250_00, 130_00],
    ['heldPayment', { action: 'cancel' }, 439_40, 0, 0],
    ['heldPayment', { action: 'cancel', refundCourtFee: false }, 389_40, 50_00, 0],
    ['heldPayment', { action: 'cancel', payRunner: true }, 439_40, 200_00, -200_00],
    ['earnedPayment', { action: 'refund' }, 439_40, 0, -380_00],
    ['earnedPayment', { action: 'refund', payRunner: false }, 439_40, -200_00, -180_00],
    ['earnedPayment', { action: 'refund', refundCourtFee: false }, 389_40, 0, -330_00],
    ['refundedPayment', { action: 'refund' }, 0, 0, 0],
    ['earnedPayment', { action: 'settleCourtFee', approvedPaise: 80_00 }, 0, 30_00, -30_00],
    ['earnedPayment', { action: 'settleCourtFee', approvedPaise: 20_00 }, 30_00, -30_00, 0],
    ['refundedPayment', { action: 'settleCourtFee', approvedPaise: 20_00 }, 0, -30_00, 30_00],
    ['cancelledPayment', { action: 'settleCourtFee', approvedPaise: 50_00 }, 0, 50_00, -50_00],
  ])('%s with %j', (paymentName, settlement, advocatePaise, runnerPaise, marginPaise) => {
    const plan = planSettlement({ task, payment: PAYMENTS[paymentName], ...settlement });
    expect(plan).toMatchObject({ advocatePaise, runnerPaise, marginPaise });
  });

  test('refunds a task without a runner in full, whatever the choices', () => {
    const plan = planSettlement({
      action: 'cancel',
      task: { runnerId: null },
      payment: heldPayment,
      payRunner: true,
      refundCourtFee: false,
    });
    expect(plan).toMatchObject({ advocatePaise: 439_40, runnerPaise: 0 });
  });

  test('itemises a court fee refund without GST', () => {
    const settlement = { action: 'settleCourtFee', approvedPaise: 20_00 };
    const { refund } = planSettlement({ task, payment: earnedPayment, ...settlement });
    expect(refund).toMatchObject({ lines: [{ code: 'court', amountPaise: 30_00 }], gstPaise: 0 });
  });

  test('moves amounts that sum to zero', () => {
    const settlements = fc.record({
      action: fc.constantFrom('confirm', 'cancel', 'refund', 'settleCourtFee'),
      payment: fc.constantFrom(...Object.values(PAYMENTS)),
      payRunner: fc.boolean(),
      refundCourtFee: fc.boolean(),
      approvedPaise: fc.nat(100_00),
    });
    fc.assert(
      fc.property(settlements, (settlement) => {
        const plan = planSettlement({ task, ...settlement });
        const { advocatePaise, runnerPaise, gstPaise, marginPaise, heldPaise } = plan;
        expect(advocatePaise + runnerPaise + gstPaise + marginPaise + heldPaise).toBe(0);
      }),
      { seed: 1 },
    );
  });
});

describe('checkCourtFeeClaim', () => {
  test.each([
    [{ status: 'cancelled', updatedAt: 999 }, 'claim_inside_window'],
    [{ status: 'cancelled', updatedAt: 1000 }, null],
    [{ status: 'done', updatedAt: 999 }, null],
  ])('%j with windowEndsAt 1000 gives %s', (fields, expectedCode) => {
    expect(checkCourtFeeClaim({ ...fields, windowEndsAt: 1000 })).toBe(expectedCode);
  });
});
