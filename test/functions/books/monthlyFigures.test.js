import { getIstInstant } from '@dasti/domain/istDates';
import { beforeAll, describe, expect, test } from 'vitest';
import { downloadCsv } from '../../support/downloads.js';
import { setUpFixture } from '../../support/setUpFixture.js';

const fixture = await setUpFixture();

// In January's last millisecond: one task paid out, one cancelled and one submitted.
// In February's first: the submitted task is confirmed and another is posted.
beforeAll(async () => {
  const { backend, advocate, runner } = fixture;
  backend.clock.set(getIstInstant('2027-02-01') - 1);
  await fixture.createTask('done', { courtFeePaise: 50_00 });
  const { payoutId } = await fixture.callAsOperator('payouts.startPayout', { runnerId: runner.id });
  await fixture.callAsOperator('payouts.markPayoutPaid', { payoutId, bankReference: 'UTR42' });
  await fixture.createTask('cancelled');
  const submittedTask = await fixture.createTask('submitted');

  backend.clock.advance(1);
  await fixture.runTaskCommand(advocate, 'tasks.confirmTask', submittedTask);
  await fixture.createTask('posted');
});

describe('books.getMonth', () => {
  const getMonth = (month) => fixture.callAsOperator('books.getMonth', { month });

  test('totals the month up to midnight IST', async () => {
    expect((await getMonth('2027-01')).totals).toEqual({
      takenPaise: 1218_20,
      refundedPaise: 389_40,
      heldPaise: 330_00,
      owedPaise: 0,
      paidPaise: 250_00,
      gstPaise: 118_80,
      marginPaise: 130_00,
      courtFeePaise: 50_00,
      surplusPaise: 0,
    });
  });

  test("books a task's margin in the month that it ends", async () => {
    expect((await getMonth('2027-02')).totals).toMatchObject({
      takenPaise: 389_40,
      heldPaise: 0,
      owedPaise: 200_00,
      gstPaise: 59_40,
      marginPaise: 130_00,
    });
  });

  test('reports the current balances for any month', async () => {
    expect((await getMonth('2026-06')).balances).toEqual({
      heldPaise: 330_00,
      owedPaise: 200_00,
      pendingRefundPaise: 389_40,
    });
  });

  test('has a row for each day of the month', async () => {
    const { days } = await getMonth('2027-02');
    expect(days.map(({ takenPaise }) => takenPaise)).toEqual([389_40, ...Array(27).fill(0)]);
    expect(days.at(-1).date).toBe('2027-02-28');
  });
});

describe('earnings.getSummary', () => {
  const getSummary = (month) =>
    fixture.backend.call(fixture.runner, 'earnings.getSummary', { month });

  test("separates the month's figures from what is owed now", async () => {
    expect(await getSummary('2027-01')).toMatchObject({
      earnedPaise: 250_00,
      pendingPaise: 0,
      paidPaise: 250_00,
      paidOutPaise: 250_00,
      owedPaise: 200_00,
      heldPaise: 0,
    });
  });

  test('charts six months', async () => {
    const { months } = await getSummary('2027-02');
    expect(months.map(({ earnedPaise }) => earnedPaise)).toEqual([0, 0, 0, 0, 250_00, 200_00]);
    expect(months[0].month).toBe('2026-09');
  });
});

test("the runner's statement lists the month's earnings and payouts", async () => {
  const { backend, runner } = fixture;
  const link = await backend.call(runner, 'paperwork.getStatementLink', { month: '2027-01' });
  expect(await downloadCsv(link)).toMatchObject([
    { Date: '2027-01-31', Entry: 'Earning', 'Earned (₹)': '250.00', 'Paid to you (₹)': '' },
    { Entry: 'Payout', 'Earned (₹)': '', 'Paid to you (₹)': '250.00', 'Bank reference': 'UTR42' },
  ]);
});
