import { beforeEach, expect, test } from 'vitest';
import { collectOutcomes } from '../../support/collectOutcomes.js';
import { downloadCsv } from '../../support/downloads.js';
import { setUpFixture } from '../../support/setUpFixture.js';

const fixture = await setUpFixture();
let runner, task;

beforeEach(async () => {
  runner = await fixture.createRunner();
  task = await fixture.createTask('done', { runner });
});

const startPayout = (input) =>
  fixture.callAsOperator('payouts.startPayout', { runnerId: runner.id, ...input });
const markPaid = ({ payoutId }) =>
  fixture.callAsOperator('payouts.markPayoutPaid', { payoutId, bankReference: 'UTR42' });
const releasePayout = ({ payoutId }) =>
  fixture.callAsOperator('payouts.releasePayout', { payoutId });
const getCsvLink = ({ payoutId }) =>
  fixture.callAsOperator('payouts.getPayoutCsvLink', { payoutIds: [payoutId, payoutId] });
const openDispute = () =>
  fixture.backend.call(fixture.advocate, 'disputes.openDispute', { taskId: task.id, text: 'Late' });

async function findOwedRow() {
  const { runners } = await fixture.callAsOperator('payouts.listOwed');
  return runners.find(({ runnerId }) => runnerId === runner.id);
}

test('lists what a runner is owed, apart from what a dispute holds', async () => {
  await fixture.createTask('done', { runner, courtFeePaise: 50_00 });
  await openDispute();
  expect(await findOwedRow()).toMatchObject({
    runnerName: 'Ravi Kumar',
    upiId: 'ravi@okbank',
    payablePaise: 250_00,
    lineCount: 1,
    heldPaise: 200_00,
  });
});

test('reserves the earnings for one of two concurrent operators', async () => {
  expect(await collectOutcomes([startPayout(), startPayout()])).toEqual(['nothing_owed', 'ok']);
  expect(await findOwedRow()).toBeUndefined();
});

test('reserves the amount that the operator was shown', async () => {
  const expected = await findOwedRow();
  expect(await startPayout({ expected })).toMatchObject({ amountPaise: 200_00 });
});

test('refuses an amount that has changed since the operator saw it', async () => {
  const expected = await findOwedRow();
  await fixture.createTask('done', { runner });
  await expect(startPayout({ expected })).rejects.toMatchObject({
    code: 'payee_changed',
    details: { payee: { payablePaise: 400_00, lineCount: 2 } },
  });
});

test('refuses a UPI ID that has changed since the operator saw it', async () => {
  const expected = await findOwedRow();
  await fixture.backend.call(runner, 'earnings.setUpiId', { upiId: 'other@okbank' });
  await expect(startPayout({ expected })).rejects.toMatchObject({
    code: 'payee_changed',
    details: { payee: { upiId: 'other@okbank' } },
  });
});

test('returns the first payout to a repeated request', async () => {
  const payout = await startPayout({ requestId: 'repeated' });
  expect(await startPayout({ requestId: 'repeated' })).toEqual(payout);
});

test('exports a payout once, with the UPI ID that was frozen at its start', async () => {
  const payout = await startPayout();
  await fixture.backend.call(runner, 'earnings.setUpiId', { upiId: 'other@okbank' });
  expect(await downloadCsv(await getCsvLink(payout))).toMatchObject([
    { Name: 'Ravi Kumar', 'UPI ID': 'ravi@okbank', 'Amount (INR)': '200.00' },
  ]);
});

test("marks the earnings paid with the bank's reference", async () => {
  await markPaid(await startPayout());
  expect(await fixture.readRecord(`earnings/${task.id}`)).toMatchObject({
    state: 'paid',
    paidAt: fixture.backend.clock.now(),
    bankReference: 'UTR42',
  });
});

test('owes the earnings again after a release', async () => {
  await releasePayout(await startPayout());
  expect((await findOwedRow()).payablePaise).toBe(200_00);
});

test('refuses every command on a paid payout', async () => {
  const payout = await startPayout();
  await markPaid(payout);
  for (const runCommand of [markPaid, releasePayout, getCsvLink]) {
    await expect(runCommand(payout)).rejects.toMatchObject({ code: 'payout_closed' });
  }
});

test('leaves a disputed earning out', async () => {
  await openDispute();
  await expect(startPayout()).rejects.toMatchObject({ code: 'nothing_owed' });
});

test('refuses to export a payout whose task was disputed after its start', async () => {
  const payout = await startPayout();
  await openDispute();
  await expect(getCsvLink(payout)).rejects.toMatchObject({ code: 'payout_disputed' });
});

test('deducts a paid earning that was taken back from the next payout', async () => {
  await markPaid(await startPayout());
  await fixture.runOversight('refundTask', task, { payRunner: false });
  await fixture.createTask('done', { runner, service: 'EF_FRESH' });
  expect((await startPayout()).amountPaise).toBe(400_00);
});

test('refuses a runner without a UPI ID', async () => {
  runner = await fixture.createRunner({ upiId: null });
  await fixture.createTask('done', { runner });
  await expect(startPayout()).rejects.toMatchObject({ code: 'upi_id_missing' });
});
