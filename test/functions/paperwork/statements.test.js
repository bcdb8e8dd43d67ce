import { getIstInstant } from '@dasti/domain/istDates';
import { beforeAll, expect, test } from 'vitest';
import { createAdvocate } from '../../../dev/scenarios/people.js';
import { downloadCsv } from '../../support/downloads.js';
import { setUpFixture } from '../../support/setUpFixture.js';

const month = '2027-01';
const fixture = await setUpFixture();

async function downloadStatement(user, input = { month }) {
  return downloadCsv(await fixture.backend.call(user, 'paperwork.getStatementLink', input));
}

function sumColumnPaise(rows, header) {
  return rows.reduce((totalPaise, row) => totalPaise + Math.round(Number(row[header]) * 100), 0);
}

beforeAll(async () => {
  const { backend } = fixture;
  await fixture.createTask('done', { caseNumber: 'CS 9/2026', courtFeePaise: 12_50 });
  await fixture.createTask('cancelled', { caseNumber: 'EX 1/2027', caseTitle: '=राम बनाम श्याम' });
  backend.clock.set(getIstInstant('2027-02-01') - 1);
  await fixture.createTask('posted', { caseNumber: 'cs-9-2026' });
  backend.clock.advance(1);
  await fixture.createTask('posted', { caseNumber: 'FEB 1/2027' });
  await backend.runJobs();
});

test("the advocate's statement groups entries by case, with a total for each", async () => {
  const rows = await downloadStatement(fixture.advocate);
  expect(rows.map((row) => [row['Case number'], row['Amount (₹)'], row['Case total (₹)']])).toEqual(
    [
      ['CS 9/2026', '401.90', ''],
      ['cs-9-2026', '389.40', '791.30'],
      ['EX 1/2027', '389.40', ''],
      ['EX 1/2027', '-389.40', '0.00'],
    ],
  );
});

test('a payment at midnight IST belongs to the next month', async () => {
  expect(await downloadStatement(fixture.advocate, { month: '2027-02' })).toMatchObject([
    { 'Case number': 'FEB 1/2027', Date: '2027-02-01' },
  ]);
});

test("the advocate's statement agrees with the totals on screen", async () => {
  const totals = await fixture.backend.call(fixture.advocate, 'paperwork.getAdvocateMonth', {
    month,
  });
  expect(totals).toEqual({ paidPaise: 1180_70, refundedPaise: 389_40, netPaise: 791_30 });
  expect(sumColumnPaise(await downloadStatement(fixture.advocate), 'Amount (₹)')).toBe(
    totals.netPaise,
  );
});

test('the invoice register agrees with Books', async () => {
  const rows = await downloadStatement(fixture.operator);
  const { totals } = await fixture.callAsOperator('books.getMonth', { month });
  expect(sumColumnPaise(rows, 'Total (₹)')).toBe(totals.takenPaise - totals.refundedPaise);
  expect(sumColumnPaise(rows, 'CGST (₹)') + sumColumnPaise(rows, 'SGST (₹)')).toBe(totals.gstPaise);
});

test('a month with no entry gives a file with no row', async () => {
  expect(await downloadStatement(fixture.advocate, { month: '2026-12' })).toEqual([]);
});

test("a discarded draft's payment does not show the case of the next draft with its id", async () => {
  const { backend, advocate } = fixture;
  backend.clock.set(getIstInstant('2027-03-01'));
  const draft = await fixture.createTask('draft');
  const { gatewayRef } = await fixture.startPayment(draft);
  await backend.gateway.completePayment(gatewayRef, 'failed');
  await backend.call(advocate, 'drafts.discardDraft', { taskId: draft.id });
  await fixture.createTask('draft', { taskId: draft.id, advocate: await createAdvocate(backend) });
  await backend.gateway.completePayment(gatewayRef, 'paid');

  const rows = await downloadStatement(advocate, { month: '2027-03' });
  expect(rows.map((row) => row['Case title'])).toEqual(['', '']);
});
