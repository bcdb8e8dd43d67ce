import { AUTO_CONFIRM_DELAY_MS } from '@dasti/domain/limits';
import { describe, expect, test } from 'vitest';
import { submitReceipt } from '../../../dev/scenarios/tasks.js';
import { collectOutcomes } from '../../support/collectOutcomes.js';
import { setUpFixture } from '../../support/setUpFixture.js';

const fixture = await setUpFixture();

const createTask = (status) => fixture.createTask(status, { courtFeePaise: 50_00 });

async function listAmounts(collectionName, task) {
  const records = await fixture.findRecords(collectionName, { taskId: task.id });
  return records.map(({ amountPaise }) => amountPaise).sort((left, right) => left - right);
}

describe('voidReceipt', () => {
  test('stops the automatic confirmation', async () => {
    const task = await createTask('submitted');
    await fixture.runOversight('voidReceipt', task);
    fixture.backend.clock.advance(AUTO_CONFIRM_DELAY_MS);
    await fixture.backend.runSweep();
    expect(await fixture.readTask(task)).toMatchObject({ status: 'submitted', receiptId: null });
  });

  test('stores the reason on the task', async () => {
    const task = await createTask('submitted');
    await fixture.runOversight('voidReceipt', task, { reason: 'The stamp is cut off.' });
    expect((await fixture.readTask(task)).receiptVoidReason).toBe('The stamp is cut off.');
  });

  test("leaves one valid receipt after the runner's replacement", async () => {
    const { backend, runner } = fixture;
    const task = await createTask('submitted');
    await fixture.runOversight('voidReceipt', task);
    const { receiptId } = await submitReceipt(backend, { runner, taskId: task.id });
    expect(
      await fixture.findRecords(`tasks/${task.id}/receipts`, { voidedAt: null }),
    ).toMatchObject([{ id: receiptId }]);
  });
});

describe('confirmTask', () => {
  test('creates an earning of the payout and the court fee', async () => {
    const task = await createTask('submitted');
    await fixture.runOversight('confirmTask', task);
    expect(await fixture.readRecord(`earnings/${task.id}`)).toMatchObject({
      runnerId: fixture.runner.id,
      state: 'pending',
      amountPaise: 250_00,
    });
  });

  test('refuses a blank reason', async () => {
    const input = { taskId: 'any', version: 1, reason: '  ' };
    await expect(fixture.callAsOperator('oversight.confirmTask', input)).rejects.toMatchObject({
      code: 'invalid_input',
      details: { field: 'reason' },
    });
  });
});

describe('cancelTask', () => {
  test('refunds in full and audits the reason and the amounts', async () => {
    const task = await createTask('at_court');
    await fixture.runOversight('cancelTask', task);
    expect(await listAmounts('refunds', task)).toEqual([439_40]);
    expect(await fixture.findRecords('auditLog', { taskId: task.id })).toMatchObject([
      {
        action: 'cancelTask',
        reason: 'Agreed by phone',
        details: { advocatePaise: 439_40, runnerPaise: 0 },
      },
    ]);
  });

  test('repays the court fee to the runner by default when the task has a receipt', async () => {
    const task = await createTask('submitted');
    await fixture.runOversight('cancelTask', task);
    expect(await listAmounts('refunds', task)).toEqual([389_40]);
    expect(await listAmounts('adjustments', task)).toEqual([50_00]);
  });

  test('refunds the court fee by default when the receipt is void', async () => {
    const task = await createTask('submitted');
    await fixture.runOversight('voidReceipt', task);
    await fixture.runOversight('cancelTask', task);
    expect(await listAmounts('refunds', task)).toEqual([439_40]);
  });

  test('refunds the court fee despite a receipt when refundCourtFee is true', async () => {
    const task = await createTask('submitted');
    await fixture.runOversight('cancelTask', task, { refundCourtFee: true });
    expect(await listAmounts('refunds', task)).toEqual([439_40]);
  });

  test('pays the runner by an adjustment, without an earning', async () => {
    const task = await createTask('at_court');
    await fixture.runOversight('cancelTask', task, { payRunner: true, refundCourtFee: false });
    expect(await listAmounts('refunds', task)).toEqual([389_40]);
    expect(await listAmounts('adjustments', task)).toEqual([250_00]);
    expect(await listAmounts('earnings', task)).toEqual([]);
  });
});

describe('refundTask', () => {
  test('can leave the earning standing', async () => {
    const task = await createTask('done');
    await fixture.runOversight('refundTask', task, { payRunner: true });
    expect(await listAmounts('refunds', task)).toEqual([439_40]);
    expect(await listAmounts('adjustments', task)).toEqual([]);
  });

  test('takes back the payout but never the court fee', async () => {
    const task = await createTask('done');
    await fixture.runOversight('refundTask', task, { payRunner: false });
    expect(await listAmounts('adjustments', task)).toEqual([-200_00]);
  });

  test('leaves a partly refunded payment paid', async () => {
    const task = await createTask('done');
    await fixture.runOversight('refundTask', task, { refundCourtFee: false });
    await fixture.backend.runJobs();
    expect(await fixture.readRecord(`payments/${task.paymentId}`)).toMatchObject({
      state: 'paid',
      confirmedRefundPaise: 389_40,
    });
  });

  test('refunds only the remainder, then refuses', async () => {
    const task = await createTask('done');
    await fixture.runOversight('refundTask', task, { refundCourtFee: false });
    await fixture.runOversight('refundTask', task);
    await expect(fixture.runOversight('refundTask', task)).rejects.toMatchObject({
      code: 'nothing_to_refund',
    });
    expect(await listAmounts('refunds', task)).toEqual([50_00, 389_40]);
  });

  test('refunds once when two operators act concurrently', async () => {
    const task = await createTask('done');
    const refundTask = () => fixture.runOversight('refundTask', task, { version: task.version });
    expect(await collectOutcomes([refundTask(), refundTask()])).toEqual(['ok', 'task_changed']);
    expect(await listAmounts('refunds', task)).toEqual([439_40]);
  });
});
