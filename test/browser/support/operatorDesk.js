import { expect } from '@playwright/test';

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
