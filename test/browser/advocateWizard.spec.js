import { HOUR_MS } from '@dasti/domain/durations';
import { createDraft, postTask, readTask } from '../../dev/scenarios/tasks.js';
import { findRecords } from '../support/storedRecords.js';
import { checkScreen, expect, test } from './support/fixtures.js';
import { getButton, getExactText } from './support/locators.js';
import { attachPdf, fillCase, openCaseStep } from './support/wizard.js';

const DISCLAIMER = /no legal advice or representation/;

test('acceptance 2: the review itemises the fees before payment', async ({ advocate, openApp }) => {
  const page = await openApp(advocate);
  await expect(getExactText(page, 'No tasks yet')).toBeVisible();
  await checkScreen(page, 'home-empty');

  await getButton(page, 'Post a task').first().click();
  await page.getByRole('radio', { name: 'Rohini' }).click();
  await expect(getExactText(page, DISCLAIMER)).toBeInViewport();
  await checkScreen(page, 'wizard-court');
  await getButton(page, 'Next').click();
  await page.getByRole('radio', { name: 'Certified Copy' }).click();
  await getButton(page, 'Next').click();
  await fillCase(page);
  await expect(getExactText(page, DISCLAIMER)).toBeInViewport();
  await getButton(page, 'Next').click();
  await expect(getButton(page, 'Review fees')).toBeDisabled();
  await attachPdf(page);
  await expect(getButton(page, 'Review fees')).toBeEnabled();
  await checkScreen(page, 'wizard-documents');
  await getButton(page, 'Review fees').click();

  const getLines = (name) => page.getByRole('list', { name }).getByRole('listitem');
  await expect(getLines('Itemised fees')).toHaveText([
    'Service fee₹300',
    'Platform fee₹30',
    'GST (18%)₹59.40',
    'Total₹389.40',
  ]);
  await expect(getLines('with GST included')).toHaveText([
    'Service fee₹354.00',
    'Platform fee₹35.40',
  ]);
  await expect(getButton(page, 'Pay ₹389.40')).toBeEnabled();
  await checkScreen(page, 'fee-review');
});

test('step 3 names each invalid field and saves the corrected values', async ({
  backend,
  advocate,
  openApp,
}) => {
  const page = await openApp(advocate);
  await openCaseStep(page, { service: 'Processing Fee' });
  await getButton(page, 'Back').click();
  await page.getByRole('switch', { name: 'With RC' }).click();
  await checkScreen(page, 'wizard-service');
  await getButton(page, 'Next').click();

  await page.getByRole('checkbox', { name: 'Not yet allotted' }).click();
  await page.getByLabel('CNR number').fill('DLWT02');
  await page.getByLabel('Instructions').fill('कि'.repeat(501));
  await getButton(page, 'Next').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Fill this in.',
    'Enter 16 characters. This has 6.',
    'Too long: use 500 characters or fewer.',
  ]);
  await expect(getExactText(page, '501/500')).toBeVisible();

  await page.getByLabel('Case title (parties)').fill('सीमा देवी बनाम स्टेट');
  await page.getByLabel('CNR number').fill('dlwt02-009876-2021');
  await page.getByLabel('Instructions').fill('Counter 4');
  await page.getByLabel('Who is to be served').fill('Respondent 2');
  await page.getByLabel('Court fee (₹)').fill('10,001');
  await getButton(page, 'Next').click();
  await expect(page.getByRole('alert')).toHaveText(['The most you can enter is ₹10,000.']);
  await checkScreen(page, 'wizard-case-error');

  await page.getByLabel('Court fee (₹)').fill('Rs. ७५/-');
  await getButton(page, 'Next').click();
  await expect(page.getByRole('heading', { name: 'Attach documents' })).toBeVisible();
  expect(await findRecords(backend, 'taskDetails')).toMatchObject([
    {
      service: 'PF_RC',
      caseNumber: 'Not yet allotted',
      isCaseNumberPending: true,
      caseTitle: 'सीमा देवी बनाम स्टेट',
      cnr: 'DLWT020098762021',
      partyToServe: 'Respondent 2',
      courtFeePaise: 75_00,
      filingDate: '2027-01-11',
    },
  ]);
});

test("typed text survives the browser's Back and a restart", async ({ advocate, openApp }) => {
  const page = await openApp(advocate);
  await openCaseStep(page);
  await page.getByLabel('Case number').fill('CS 9');

  await page.goBack();
  await expect(page.getByRole('radio', { name: 'Certified Copy' })).toBeChecked();
  await page.goBack();
  await expect(page.getByRole('radio', { name: 'Rohini' })).toBeChecked();

  await page.goto('/');
  await getButton(page, /^CS 9/).click();
  await expect(page.getByLabel('Case number')).toHaveValue('CS 9');

  // The resumed draft has no earlier step in the browser's history.
  await page.goBack();
  await expect(page.getByRole('radio', { name: 'Certified Copy' })).toBeChecked();
  await expect(page).toHaveURL(/\/service$/);
});

test('an earlier case is offered while typing and fills the form', async ({
  backend,
  advocate,
  openApp,
}) => {
  await postTask(backend, { advocate, courtRoom: 'Room 214' });
  const page = await openApp(advocate);
  await openCaseStep(page);

  await page.getByLabel('Case number').fill('cs dj 12');
  const suggestion = page.getByRole('group', { name: 'Your earlier cases' }).getByRole('button');
  await expect(suggestion).toBeVisible();
  await checkScreen(page, 'wizard-case');
  await suggestion.click();

  await expect(page.getByLabel('Case number')).toHaveValue('CS DJ/123/2024');
  await expect(page.getByLabel('Case title (parties)')).toHaveValue(
    'Mehta Traders vs. Kapoor & Sons',
  );
  await expect(page.getByLabel('Court room or judge')).toHaveValue('Room 214');
});

test('a closed day or a missed cut-off is explained and needs a confirmation', async ({
  backend,
  advocate,
  operator,
  openApp,
  advanceClock,
}) => {
  await backend.call(operator, 'courts.saveCourtCalendar', {
    court: 'ROHINI',
    closures: [{ date: '2027-01-12', note: 'Bar election' }],
    workingDays: [],
    cutoffTime: '14:00',
  });
  await advanceClock(6 * HOUR_MS);
  const page = await openApp(advocate);
  await openCaseStep(page);
  await fillCase(page);

  await getButton(page, 'Filing date: 13 Jan 2027').click();
  await expect(getButton(page, '17 Jan 2027, Court closed')).toBeVisible();
  await checkScreen(page, 'wizard-calendar');
  await getButton(page, '11 Jan 2027, Court closed').click();
  await expect(getExactText(page, /same-day cut-off at Rohini passed/)).toBeVisible();
  await getButton(page, 'Use 13 Jan 2027').click();

  await getButton(page, 'Filing date: 13 Jan 2027').click();
  await getButton(page, '12 Jan 2027, Court closed').click();
  await expect(getExactText(page, /Bar election/)).toBeVisible();
  await expect(getButton(page, 'Next')).toBeDisabled();
  await checkScreen(page, 'wizard-closure');
  await page.getByRole('checkbox', { name: 'Keep this date anyway' }).click();
  await getButton(page, 'Next').click();

  await expect(page.getByRole('heading', { name: 'Attach documents' })).toBeVisible();
  expect(await findRecords(backend, 'taskDetails')).toMatchObject([{ filingDate: '2027-01-12' }]);
});

test('a draft is sent to the server only after a change', async ({
  backend,
  advocate,
  openApp,
}) => {
  const draft = await createDraft(backend, { advocate, courtFeePaise: 1250_50, copyCount: 2 });
  const page = await openApp(advocate, { path: `/drafts/${draft.id}/case` });
  let saveCount = 0;
  page.on('request', (request) => {
    if (request.postData()?.includes('drafts.saveDraft')) saveCount += 1;
  });

  await getButton(page, 'Next').click();
  await expect(getButton(page, 'Review fees')).toBeEnabled();
  expect(saveCount).toBe(0);

  await getButton(page, 'Back').click();
  await page.getByLabel('Court room or judge').fill('Room 7');
  await getButton(page, 'Next').click();
  await expect(getButton(page, 'Review fees')).toBeEnabled();
  expect(saveCount).toBe(1);
  expect(await readTask(backend, draft.id)).toMatchObject({
    courtRoom: 'Room 7',
    courtFeePaise: 1250_50,
    copyCount: 2,
  });
});
