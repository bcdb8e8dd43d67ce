import { checkScreen, expect, test } from './support/fixtures.js';
import { submitSheet } from './support/operatorDesk.js';

test("the operator keeps a court's closures, working days and cut-off", async ({
  backend,
  openDesk,
}) => {
  const page = await openDesk('/calendar');
  const exceptions = page.getByRole('group', { name: 'Closures and extra days' });
  await page.getByRole('tab', { name: 'Rohini' }).click();

  await page.getByRole('button', { name: '26 Jan 2027' }).click();
  await page.getByRole('checkbox', { name: 'Do the same at every court' }).click();
  await submitSheet(page, 'Mark closed', { Note: 'Republic Day' });
  await expect(exceptions).toContainText('26 Jan 2027Republic Day');
  await page.getByRole('button', { name: '17 Jan 2027, Closed' }).click();
  await submitSheet(page, 'Mark open');
  await expect(exceptions).toContainText('17 Jan 2027Extra working day');
  await page.getByRole('button', { name: 'Same-day cut-off' }).click();
  await submitSheet(page, 'Save', { Time: '3:30 pm' });

  expect((await backend.db.doc('courtCalendars/ROHINI').get()).data()).toMatchObject({
    closures: [{ date: '2027-01-26', note: 'Republic Day' }],
    workingDays: ['2027-01-17'],
    cutoffTime: '15:30',
  });
  expect((await backend.db.doc('courtCalendars/PATIALA_HOUSE').get()).data()).toEqual({
    closures: [{ date: '2027-01-26', note: 'Republic Day' }],
    workingDays: [],
    cutoffTime: null,
    version: 1,
  });
  await checkScreen(page, 'operator-calendar');
});
