import { getIstInstant } from '@dasti/domain/istDates';
import { expect, test } from 'vitest';
import { createAdvocate } from '../../../dev/scenarios/people.js';
import { issueInvoice } from '../../../functions/src/paperwork/issueTaxDocuments.js';
import { downloadBytes, downloadPdfPages } from '../../support/downloads.js';
import { setUpFixture } from '../../support/setUpFixture.js';

const NOIDA_BILLING = {
  name: 'Sharma Associates',
  address: 'Sector 18, Noida',
  stateCode: '09',
  gstin: '09ZZZFZ0002Z1ZR',
};
const fixture = await setUpFixture();

async function createInvoicedTask(status, options) {
  const task = await fixture.createTask(status, options);
  await fixture.backend.runJobs();
  return task;
}

function getInvoiceLink(advocate, { paymentId }) {
  return fixture.backend.call(advocate, 'paperwork.getTaxDocumentLink', {
    taxDocumentId: paymentId,
  });
}

test('serials have no gap or repeat when jobs run at once and twice', async () => {
  const advocates = await Promise.all(
    Array.from({ length: 4 }, () => createAdvocate(fixture.backend)),
  );
  const tasks = await Promise.all(
    advocates.map((advocate) => fixture.createTask('posted', { advocate })),
  );
  await Promise.all(
    [...tasks, ...tasks].map(({ id, paymentId }) =>
      issueInvoice(fixture.backend, { taskId: id, paymentId }),
    ),
  );
  const invoices = await fixture.findRecords('taxDocuments', { kind: 'invoice', month: '2027-01' });
  const expectedSerials = invoices.map(
    (_invoice, index) => `DI2627-${String(index + 1).padStart(6, '0')}`,
  );
  expect(invoices.length).toBeGreaterThanOrEqual(tasks.length);
  expect(invoices.map(({ serial }) => serial).sort()).toEqual(expectedSerials);
});

test('an invoice across states shows the contents that rule 46 requires', async () => {
  const advocate = await createAdvocate(fixture.backend);
  await fixture.backend.call(advocate, 'account.updateBilling', NOIDA_BILLING);
  const task = await createInvoicedTask('posted', { advocate, courtFeePaise: 50_00 });
  const [text] = await downloadPdfPages(await getInvoiceLink(advocate, task));
  const { supplier } = fixture.backend.settings;
  expect(text.split('\n')).toEqual(
    expect.arrayContaining([
      `GSTIN ${supplier.gstin}`,
      `GSTIN ${NOIDA_BILLING.gstin}`,
      `SAC ${supplier.sac}`,
      'Place of supply Uttar Pradesh (09)',
      'Taxable value ₹330.00',
      'IGST at 18% ₹59.40',
      'Total paid ₹439.40',
    ]),
  );
});

test('an issued invoice ignores later billing details', async () => {
  const advocate = await createAdvocate(fixture.backend);
  const task = await createInvoicedTask('posted', { advocate });
  const firstBytes = await downloadBytes(await getInvoiceLink(advocate, task));
  await fixture.backend.call(advocate, 'account.updateBilling', NOIDA_BILLING);
  await issueInvoice(fixture.backend, { taskId: task.id, paymentId: task.paymentId });
  expect((await fixture.readRecord(`taxDocuments/${task.paymentId}`)).recipient.name).toBe(
    advocate.fullName,
  );
  expect(await downloadBytes(await getInvoiceLink(advocate, task))).toEqual(firstBytes);
});

test('a delayed invoice has the billing details of the time of payment', async () => {
  const advocate = await createAdvocate(fixture.backend);
  const task = await fixture.createTask('posted', { advocate });
  await fixture.backend.call(advocate, 'account.updateBilling', NOIDA_BILLING);
  await fixture.backend.runJobs();
  expect((await fixture.readRecord(`taxDocuments/${task.paymentId}`)).recipient.gstin).toBeNull();
});

test('a refund gets a credit note against its invoice', async () => {
  const task = await createInvoicedTask('cancelled');
  const { serial } = await fixture.readRecord(`taxDocuments/${task.paymentId}`);
  expect(
    await fixture.findRecords('taxDocuments', { taskId: task.id, kind: 'creditNote' }),
  ).toMatchObject([
    {
      serial: 'DC2627-000001',
      originalInvoice: { serial },
      cgstPaise: 29_70,
      sgstPaise: 29_70,
      totalPaise: 389_40,
    },
  ]);
});

test('serials restart on 1 April', async () => {
  fixture.backend.clock.set(getIstInstant('2027-04-01'));
  const task = await createInvoicedTask('posted');
  expect((await fixture.readRecord(`taxDocuments/${task.paymentId}`)).serial).toBe('DI2728-000001');
});
