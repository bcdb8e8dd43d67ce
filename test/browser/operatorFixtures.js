import { seedFees } from '../../dev/scenarios/fees.js';
import { createAdvocate, createRunner, ensureOperator } from '../../dev/scenarios/people.js';
import { test as baseTest, expect } from './support/fixtures.js';

export const test = baseTest.extend({
  /** An approved advocate and runner, with the fee table filled. */
  async parties({ backend }, use) {
    await seedFees(backend);
    const advocate = await createAdvocate(backend);
    const runner = await createRunner(backend, { upiId: 'ravi@okbank' });
    await use({ advocate, runner });
  },

  /** Signs the operator in at `path`. */
  async openDesk({ backend, openApp }, use) {
    await use(async (path, options) =>
      openApp(await ensureOperator(backend), { path, ...options }),
    );
  },
});

export function getMenuItem(page, name) {
  return page.getByRole('navigation').getByRole('button', { name });
}

export async function openSection(page, name) {
  await page.getByRole('button', { name: 'Open menu' }).click();
  await getMenuItem(page, name).click();
  await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
}

/** Fills the open sheet's fields by label, presses `buttonName` and waits for the sheet to close. */
export async function submitSheet(page, buttonName, valuesByLabel = {}) {
  const sheet = page.getByRole('dialog');
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await sheet.getByRole('textbox', { name }).fill(value);
  }
  await sheet.getByRole('button', { name: buttonName, exact: true }).click();
  await expect(sheet).toBeHidden();
}

/** Screens under the current one stay in the DOM, hidden. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
