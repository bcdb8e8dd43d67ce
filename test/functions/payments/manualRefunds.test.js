import { HOUR_MS } from '@dasti/domain/durations';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createAdvocate } from '../../../dev/scenarios/people.js';
import { createManualRefund, createRefusedRefund } from '../../../dev/scenarios/refunds.js';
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
const releaseRefund = () => runRefundCommand('releaseRefund', { reason: 'The card works again' });
const voidTransfer = (bankReference = 'UTR42') =>
  runRefundCommand('voidManualRefund', { bankReference, reason: 'Wrong row' });
const readRefund = () => fixture.readRecord(`refunds/${refund.id}`);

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

test("a gateway's refund cannot be voided", async () => {
  await runRefundCommand('retryRefund');
  const { refundRef } = await readRefund();
  await expect(voidTransfer(refundRef)).rejects.toMatchObject({ code: 'refund_not_manual' });
});

describe('after a takeover', () => {
  beforeEach(takeOverRefund);

  test('the job ends without calling the gateway', async () => {
    backend.clock.advance(HOUR_MS);
    await backend.runSweep();

    const jobs = (await fixture.findRecords('operations')).flatMap((operation) => operation.jobs);
    expect(jobs.filter(({ payload }) => payload.refundId === refund.id)).toEqual([]);
    expect(await readRefund()).toEqual({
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
    expect(await readRefund()).toMatchObject({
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

  test('every step is audited', async () => {
    await recordTransfer();
    await voidTransfer();
    await releaseRefund();
    const entries = await fixture.findRecords('auditLog', { taskId: refund.taskId });
    expect(entries.map(({ action }) => action)).toEqual(
      expect.arrayContaining([
        'takeOverRefund',
        'recordManualRefund',
        'voidManualRefund',
        'releaseRefund',
      ]),
    );
  });

  test("the advocate is mailed the transfer's reference", async () => {
    await recordTransfer();
    await backend.runJobs();
    expect(backend.mailer.messages).toContainEqual({
      to: advocate.email,
      subject: expect.stringContaining(refund.reference),
      text: expect.stringContaining('UTR42'),
    });
  });

  test("the reference of another advocate's transfer is refused", async () => {
    const { refundRef } = await createManualRefund(backend, {
      advocate: await createAdvocate(backend),
      operator,
    });
    await expect(
      runRefundCommand('recordManualRefund', { bankReference: refundRef }),
    ).rejects.toMatchObject({ code: 'bank_reference_used' });
  });

  test.each([
    ['has ended', HOUR_MS],
    ['is still scheduled', 0],
  ])('a release has the gateway pay once when the first job %s', async (_title, delayMs) => {
    backend.clock.advance(delayMs);
    await backend.runSweep();
    await releaseRefund();
    backend.clock.advance(HOUR_MS);
    await backend.runSweep();

    const gatewayRefunds = Object.values(backend.gateway.records.refunds).filter(
      ({ gatewayRef, status }) => gatewayRef === refund.gatewayRef && status === 'succeeded',
    );
    expect(gatewayRefunds).toMatchObject([{ refundRef: (await readRefund()).refundRef }]);
  });

  test('a release is refused after the transfer', async () => {
    await recordTransfer();
    await expect(releaseRefund()).rejects.toMatchObject({ code: 'refund_closed' });
  });
});

describe('after a transfer is voided', () => {
  beforeEach(async () => {
    await takeOverRefund();
    await recordTransfer();
    await voidTransfer();
  });

  test('the refund is stuck again and withheld from the gateway', async () => {
    expect(await readRefund()).toEqual({ ...refund, takenOverBy: operator.id });
  });

  test('the payment is no longer refunded', async () => {
    expect(await fixture.readRecord(`payments/${refund.paymentId}`)).toMatchObject({
      state: 'paid',
      confirmedRefundPaise: 0,
    });
  });

  test('a stale request cannot void the corrected transfer', async () => {
    await runRefundCommand('recordManualRefund', { bankReference: 'UTR43' });
    await expect(voidTransfer()).rejects.toMatchObject({ code: 'refund_not_manual' });
  });

  test('the advocate is notified', async () => {
    expect(await fixture.listRecipientIds({ id: refund.taskId }, 'refund_stuck')).toContain(
      advocate.id,
    );
  });
});
