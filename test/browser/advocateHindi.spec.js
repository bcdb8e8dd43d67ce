import { createAdvocate } from '../../dev/scenarios/people.js';
import { seedFees } from '../../dev/scenarios/fees.js';
import { checkScreen, completePaymentSheet, expect, readTexts, test } from './support/fixtures.js';
import { getButton, getExactText } from './support/locators.js';
import { attachPdf } from './support/wizard.js';

const LONG_CASE_TITLE = 'श्रीमती सीमा देवी और अन्य बनाम दिल्ली विकास प्राधिकरण '.repeat(4);

test('an advocate posts a task with a long title in Hindi, with no clipped text', async ({
  backend,
  openApp,
}) => {
  await seedFees(backend);
  const page = await openApp(await createAdvocate(backend, { language: 'hi' }), { language: 'hi' });
  const wizardTexts = readTexts('hi', 'wizard');
  const nextButton = getButton(page, wizardTexts.next);

  await getButton(page, readTexts('hi', 'advocate').postTask).last().click();
  await page.getByRole('radio', { name: 'पटियाला हाउस' }).click();
  await nextButton.click();
  await page.getByRole('radio', { name: 'ई-फाइलिंग' }).click();
  await page.getByRole('radio', { name: wizardTexts.service.subType.EF_MISC }).click();
  await checkScreen(page, 'hindi-wizard-service');
  await nextButton.click();
  await page.getByRole('checkbox', { name: readTexts('hi', 'task').case.numberPending }).click();
  await page.getByLabel(wizardTexts.case.caseTitle).fill(LONG_CASE_TITLE);
  await checkScreen(page, 'hindi-wizard-case');
  await nextButton.click();
  await attachPdf(page, readTexts('hi', 'files').source.files);
  await getButton(page, wizardTexts.documents.next).click();
  await expect(getButton(page, /₹519\.20/)).toBeEnabled();
  await checkScreen(page, 'hindi-fee-review');
  await getButton(page, /₹519\.20/).click();
  await completePaymentSheet(page, 'paid');

  await expect(getExactText(page, /^पेमेंट हो गया/)).toBeVisible();
  await checkScreen(page, 'hindi-task');
  await getButton(page, readTexts('hi', 'ui').back).click();
  await expect(getExactText(page, 'आज 1 फाइलिंग है')).toBeVisible();
  await checkScreen(page, 'hindi-home');
});
