import { CANCELLATION_WINDOW_MS } from '@dasti/domain/limits';
import { createAdvocate } from '../../dev/scenarios/people.js';
import { advanceTask } from '../../dev/scenarios/tasks.js';
import { createPhotoFile, fillFileField } from './support/files.js';
import { checkScreen, expect, readTexts, test } from './support/fixtures.js';
import {
  getButton,
  getCurrentStep,
  getTaskCard,
  getVisibleText,
  openTab,
} from './support/locators.js';

/** Abbreviations and references are upper case, so a lower-case run is untranslated text. */
const ENGLISH_WORD_PATTERN = /(?<![.\w])[A-Z]?[a-z]{2,}/;

async function checkHindiScreen(page, name) {
  await checkScreen(page, `hi-${name}`);
  expect.soft(await page.locator('body').innerText(), name).not.toMatch(ENGLISH_WORD_PATTERN);
}

test("a runner's whole journey runs in Hindi with no clipped text", async ({
  backend,
  runner,
  createTask,
  openApp,
  advanceClock,
}) => {
  const advocate = await createAdvocate(backend, { fullName: 'अनीता शर्मा' });
  const task = await createTask('posted', {
    advocate,
    service: 'EF_MISC',
    caseTitle: 'मेहता ट्रेडर्स बनाम कपूर एंड संस',
    courtFeePaise: 1250_00,
    documents: [{ name: 'अर्ज़ी.pdf' }],
  });
  const page = await openApp(runner, { language: 'hi' });
  await expect(getTaskCard(page, task)).toContainText('₹1,250 कोर्ट फीस');
  await checkHindiScreen(page, 'feed');

  await getTaskCard(page, task).click();
  await expect(getButton(page, 'काम लें')).toBeEnabled();
  await checkHindiScreen(page, 'task-open');
  await getButton(page, 'काम लें').click();
  await expect(page.getByRole('dialog')).toContainText('₹1,250');
  await checkHindiScreen(page, 'accept-sheet');
  await getButton(page, 'हाँ, काम लें').click();
  await expect(getVisibleText(page, 'अभी कोई खर्च न करें')).toBeVisible();
  await checkHindiScreen(page, 'task-accepted');

  await getButton(page, 'मैसेज').click();
  await expect(getVisibleText(page, readTexts('hi', 'task').messages.emptyTitle)).toBeVisible();
  await page.getByRole('textbox', { name: 'मैसेज लिखें' }).fill('कौन सा कोर्ट रूम है?');
  await getButton(page, 'भेजें').click();
  await expect(getVisibleText(page, /^आप · 11 जनवरी 2027/)).toBeVisible();
  await checkHindiScreen(page, 'messages');
  await getButton(page, readTexts('hi', 'ui').back).click();

  await advanceClock(CANCELLATION_WINDOW_MS);
  for (const stepName of ['मैं रास्ते में हूँ', 'मैं कोर्ट में हूँ']) {
    await getButton(page, stepName).click();
    await getButton(page, 'हाँ, वकील को बताएँ').click();
  }
  await getButton(page, /^काम नहीं हो पा रहा/).click();
  await expect(getButton(page, 'वकील को बताएँ')).toBeVisible();
  await checkHindiScreen(page, 'blocker-sheet');
  await page.keyboard.press('Escape');
  await fillFileField(
    page,
    getButton(page, readTexts('hi', 'files').source.camera),
    await createPhotoFile('रसीद'),
  );
  await expect(page.getByRole('group', { name: 'रसीद' })).toContainText('तैयार ·');
  await checkHindiScreen(page, 'receipt-form');
  await getButton(page, 'जमा हो गया: रसीद भेजें').click();
  await expect(getCurrentStep(page)).toContainText('जमा हो गया');
  await checkHindiScreen(page, 'task-submitted');

  await getButton(page, readTexts('hi', 'ui').back).click();
  await openTab(page, 'मेरे काम');
  await expect(page.getByRole('heading', { name: 'कन्फ़र्म होना बाकी' })).toBeVisible();
  await checkHindiScreen(page, 'my-tasks');

  await advanceTask(backend, { task, status: 'done', advocate });
  await openTab(page, 'इनबॉक्स');
  await expect(getTaskCard(page, task)).toContainText('₹1,530');
  await checkHindiScreen(page, 'inbox');
  await openTab(page, 'कमाई');
  await expect(getVisibleText(page, 'जनवरी 2027 की कमाई')).toBeVisible();
  await expect(getTaskCard(page, task)).toContainText(/₹1,530.*बकाया/);
  await checkHindiScreen(page, 'earnings');
});
