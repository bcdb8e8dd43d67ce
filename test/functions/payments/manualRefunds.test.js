import { HOUR_MS } from '@dasti/domain/durations';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createRefusedRefund } from '../../../dev/scenarios/refunds.js';
import { collectOutcomes } from '../../support/collectOutcomes.js';
import { setUpFixture } from '../../support/setUpFixture.js';

const fixture = await setUpFixture();
const { backend, advocate, operator } = fixture;
let refund;

beforeEach(async () => {
  refund = await createRefusedRefund(backend, { advocate, operator });
});

const runRefundCommand = (name, input) =>
  fixture.callAsOperator(`payments.${name}`, { refundId: refund.id, ...input });
const takeOverRefund = () => runRefundCommand('takeOverRefund');
const recordTransfer = () => runRefundCommand('recordManualRefund', { bankReference: 'UTR42' });

test('a takeover is refused while a new key is in flight', async () => {
  const sendRefund = backend.gateway.refund;
  let outcomes;
  vi.spyOn(backend.gateway, 'refund').mockImplementationOnce(async (request) => {
    outcomes = await collectOutcomes([takeOverRefund()]);
    return sendRefund(request);
  });
  await runRefundCommand('retryRefund');
  expect(outcomes).toEqual(['refund_not_refused']);
});

test('a transfer cannot be recorded before a takeover', async () => {
  await expect(recordTransfer()).rejects.toMatchObject({ code: 'refund_not_taken_over' });
});

describe('after a takeover', () => {
  beforeEach(takeOverRefund);

  test('the job ends without calling the gateway', async () => {
    backend.clock.advance(HOUR_MS);
    await backend.runSweep();

    const jobs = (await fixture.findRecords('operations')).flatMap((operation) => operation.jobs);
    expect(jobs.filter(({ payload }) => payload.refundId === refund.id)).toEqual([]);
    expect(await fixture.readRecord(`refunds/${refund.id}`)).toEqual({
      ...refund,
      takenOverBy: operator.id,
    });
  });

  test.each(['retryRefund', 'takeOverRefund'])('%s is refused', async (commandName) => {
    await expect(runRefundCommand(commandName)).rejects.toMatchObject({
      code: 'refund_taken_over',
    });
  });

  test("the transfer settles the refund with the bank's reference", async () => {
    await recordTransfer();
    expect(await fixture.readRecord(`refunds/${refund.id}`)).toMatchObject({
      state: 'succeeded',
      refundRef: 'UTR42',
      stuckAt: null,
    });
    expect((await fixture.readRecord(`payments/${refund.paymentId}`)).state).toBe('refunded');
  });

  test('a second transfer is refused', async () => {
    await recordTransfer();
    await expect(recordTransfer()).rejects.toMatchObject({ code: 'refund_closed' });
  });

  test('both steps are audited', async () => {
    await recordTransfer();
    const entries = await fixture.findRecords('auditLog', { taskId: refund.taskId });
    expect(entries.map(({ action }) => action)).toEqual(
      expect.arrayContaining(['takeOverRefund', 'recordManualRefund']),
    );
  });
});
