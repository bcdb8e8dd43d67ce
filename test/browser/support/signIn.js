import { expect } from '@playwright/test';
import { readProjectJson } from '../../../dev/stack/paths.js';

/** Returns the app's texts of one i18next namespace. */
export function readTexts(language, namespace) {
  return readProjectJson(`mobile/src/locales/${language}/${namespace}.json`);
}

/** Returns the code in the newest sign-in mail that the SMTP server received for `email`. */
export function readSignInCode(backend, email) {
  return backend.mailer.messages
    .filter(({ to }) => to === email)
    .map(({ text }) => text.match(/(?<![\w/-])\d{6}(?![\w/-])/)?.[0])
    .findLast(Boolean);
}

/** Signs in from the sign-in screen, which `page` must be showing. */
export async function signIn(page, backend, { email, language = 'en' }) {
  const texts = readTexts(language, 'signIn');
  await page.getByRole('textbox', { name: texts.emailLabel }).fill(email);
  await page.getByRole('button', { name: texts.sendCode }).click();
  const codeField = page.getByRole('textbox', { name: texts.codeLabel });
  await expect(codeField).toBeVisible();
  await codeField.fill(readSignInCode(backend, email));
  await expect(codeField).toBeHidden();
}
